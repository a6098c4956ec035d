import isEqual from 'fast-deep-equal';

import { getReminderSchedule } from '@/lib/rules/reminders';
import type { ReminderNotification, Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';
import { i18n } from '@/translations';

import {
  combineSubscriptions,
  type RunningSession,
  subscribeToSession,
} from './subscribe-to-session';

function getNotifications({ context, settings }: RunningSession): ReminderNotification[] {
  if (!context) return [];
  const { isPractice, clockOffsetMs } = context.state;
  return getReminderSchedule(context).map(({ key, dueAtMs, text }) => ({
    id: key,
    dueAtMs: dueAtMs - clockOffsetMs,
    title: isPractice ? i18n.t('notification.practiceTitle', { text }) : text,
    body: i18n.t('notification.body'),
    isAudible: settings.reminderSoundOn,
  }));
}

/** Mirrors the reminder schedule as local notifications, for a suspended or killed app. */
export function connectNotifications(app: App): Unsubscribe {
  const { notifications, appLifecycle } = app.services;
  const { readNotificationPermission } = app.deviceStore.getState();
  let scheduled: ReminderNotification[] | null = null;

  void readNotificationPermission();
  return combineSubscriptions(
    subscribeToSession(app, (session) => {
      const expected = getNotifications(session);
      if (isEqual(expected, scheduled)) return;
      scheduled = expected;
      notifications.replaceSchedule(expected);
    }),
    appLifecycle.subscribe((isActive) => {
      if (isActive) void readNotificationPermission();
    }),
    app.deviceStore.subscribe(({ notificationPermission }, previous) => {
      const isNewlyGranted =
        notificationPermission === 'granted' && previous.notificationPermission !== 'granted';
      if (isNewlyGranted && scheduled) notifications.replaceSchedule(scheduled);
    }),
  );
}
