import isEqual from 'fast-deep-equal';

import { getUpcomingAlerts } from '@/lib/rules/alerts';
import type { ReminderNotification, Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';
import { isSoundAudible } from '@/stores/device/store';
import { t } from '@/translations';

import {
  combineSubscriptions,
  getRunningSession,
  type RunningSession,
  subscribeToSession,
} from './subscribe-to-session';

/** iOS holds 64 at most. At the highest rate of alerts, these reach over 30 minutes ahead. */
const MAX_NOTIFICATION_COUNT = 60;

function getNotifications({ context, settings }: RunningSession): ReminderNotification[] {
  if (!context) return [];
  const { isPractice, clockOffsetMs } = context.state;
  const body = t('notification.body');
  return getUpcomingAlerts(context, MAX_NOTIFICATION_COUNT).map(({ key, dueAtMs, text }) => ({
    id: key,
    dueAtMs: dueAtMs - clockOffsetMs,
    title: isPractice ? t('notification.practiceTitle', { text }) : text,
    body,
    isAudible: settings.reminderSoundOn,
  }));
}

/** True while the app is not visible and the room cannot hear its tone. */
function isReminderImperceptible({ services, deviceStore, settingsStore }: App): boolean {
  const isToneAudible =
    settingsStore.getState().settings.reminderSoundOn && isSoundAudible(deviceStore.getState());
  return !services.appLifecycle.isActive() && !isToneAudible;
}

/** Schedules each reminder as a local notification, for a suspended or killed app. */
export function connectNotifications(app: App): Unsubscribe {
  const { notifications, appLifecycle, clock } = app.services;
  const { readNotificationPermission } = app.deviceStore.getState();
  let scheduled: ReminderNotification[] | null = null;
  let lastSession: RunningSession | null = null;
  let nextDueAtMs = Infinity;

  function getRaisedNotifications(upcoming: ReminderNotification[]): ReminderNotification[] {
    const wallMs = clock.getWallTimeMs();
    return (scheduled ?? []).filter(
      ({ id, dueAtMs }) => dueAtMs <= wallMs && !upcoming.some((other) => other.id === id),
    );
  }

  function syncSchedule(session: RunningSession): void {
    const upcoming = getNotifications(session);
    nextDueAtMs = upcoming[0]?.dueAtMs ?? Infinity;
    // Raising a reminder cancels its notification, unless that is the only way to notice it.
    const keepsRaised = session.record !== null && isReminderImperceptible(app);
    const expected = keepsRaised ? [...getRaisedNotifications(upcoming), ...upcoming] : upcoming;
    if (isEqual(expected, scheduled)) return;
    scheduled = expected;
    notifications.replaceSchedule(expected);
  }

  /** A tick changes the schedule only when it passes a notification's time. */
  function handleSessionChange(session: RunningSession): void {
    const isUnchanged =
      session.record?.state === lastSession?.record?.state &&
      session.settings === lastSession?.settings &&
      clock.getWallTimeMs() < nextDueAtMs;
    lastSession = session;
    if (!isUnchanged) syncSchedule(session);
  }

  void readNotificationPermission();
  return combineSubscriptions(
    subscribeToSession(app, handleSessionChange),
    appLifecycle.subscribe((isActive) => {
      if (!isActive) return;
      syncSchedule(getRunningSession(app));
      void readNotificationPermission();
    }),
    app.deviceStore.subscribe((device, previous) => {
      const hasPermissionChanged =
        device.notificationPermission !== previous.notificationPermission ||
        device.canScheduleExactAlarms !== previous.canScheduleExactAlarms;
      if (hasPermissionChanged && scheduled) notifications.replaceSchedule(scheduled);
    }),
  );
}
