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

interface NotificationSchedule {
  /** Makes the system's schedule equal `notifications`. Calls must not overlap. */
  apply(notifications: readonly ReminderNotification[]): Promise<void>;
}

export function createNotificationSchedule(): NotificationSchedule {
  const scheduledById = new Map<string, ReminderNotification>();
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

  async function addNotification(notification: ReminderNotification): Promise<void> {
    const { id, dueAtMs, title, body, isAudible } = notification;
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
    scheduledById.set(id, notification);
  }

  return {
    // A failed step leaves scheduledById unchanged, so the next call retries it.
    async apply(notifications) {
      if (!isInitialized) await initialize();
      for (const [id, scheduled] of scheduledById) {
        if (notifications.some((notification) => isEqual(notification, scheduled))) continue;
        await removeNotification(id).catch((error: unknown) =>
          logFailure(`Removing notification ${id}`, error),
        );
      }
      for (const notification of notifications) {
        if (isEqual(notification, scheduledById.get(notification.id))) continue;
        await addNotification(notification).catch((error: unknown) =>
          logFailure(`Scheduling notification ${notification.id}`, error),
        );
      }
    },
  };
}
