import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
} from 'expo-notifications';
import isEqual from 'fast-deep-equal';

import { logFailure } from './log-failure';
import { createChannels, getChannelId } from './notification-channels';
import type { ReminderNotification } from './types';

/** Gives a running app time to fire the reminder itself and cancel the notification. */
const TRIGGER_DELAY_MS = 2_000;
/** iOS rejects a trigger date that is nearer than this. */
const MIN_LEAD_TIME_MS = 2_000;
/** Android shows no heads-up banner for content with neither a sound nor a vibration pattern. */
const VIBRATION_PATTERN_MS = [0, 250, 250, 250];

/** `isExact` is part of the comparison: Android fixes an alarm's precision when it is scheduled. */
type NotificationRequest = ReminderNotification & { isExact: boolean };

interface NotificationSchedule {
  /**
   * Makes the system's schedule equal `requests`, and adds the nearest first. Stops adding once
   * `isSuperseded` returns true. Calls must not overlap.
   */
  apply(requests: NotificationRequest[], isSuperseded: () => boolean): Promise<void>;
}

export function createNotificationSchedule(): NotificationSchedule {
  const scheduledById = new Map<string, NotificationRequest>();
  let isInitialized = false;

  async function initialize(): Promise<void> {
    await createChannels();
    // Whatever the system holds at this point is from an earlier launch.
    await cancelAllScheduledNotificationsAsync();
    await dismissAllNotificationsAsync();
    isInitialized = true;
  }

  async function removeNotification(id: string): Promise<void> {
    await cancelScheduledNotificationAsync(id);
    scheduledById.delete(id);
    await dismissNotificationAsync(id);
  }

  async function addNotification(request: NotificationRequest): Promise<void> {
    const { id, dueAtMs, title, body, isAudible } = request;
    const triggerAtMs = dueAtMs + TRIGGER_DELAY_MS;
    if (triggerAtMs - Date.now() < MIN_LEAD_TIME_MS) return;
    await scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: isAudible,
        vibrate: VIBRATION_PATTERN_MS,
        interruptionLevel: 'timeSensitive',
      },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
        channelId: getChannelId(isAudible),
      },
    });
    scheduledById.set(id, request);
  }

  return {
    // A failed step leaves scheduledById unchanged, so the next call retries it.
    async apply(requests, isSuperseded) {
      if (!isInitialized) await initialize();
      // Removals are concurrent and come first: an outdated notification is a wrong prompt, and iOS
      // holds 64 at most.
      const removals = [...scheduledById.values()]
        .filter((scheduled) => !requests.some((request) => isEqual(request, scheduled)))
        .map(({ id }) =>
          removeNotification(id).catch((error: unknown) =>
            logFailure(`Removing notification ${id}`, error),
          ),
        );
      await Promise.all(removals);

      const missingRequests = requests
        .filter((request) => !isEqual(request, scheduledById.get(request.id)))
        .sort((left, right) => left.dueAtMs - right.dueAtMs);
      for (const request of missingRequests) {
        if (isSuperseded()) return;
        await addNotification(request).catch((error: unknown) =>
          logFailure(`Scheduling notification ${request.id}`, error),
        );
      }
    },
  };
}
