import {
  getPermissionsAsync,
  type NotificationPermissionsStatus,
  requestPermissionsAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { getDeviceSupport } from './device-support';
import { logFailure } from './log-failure';
import { createChannels } from './notification-channels';
import { createNotificationSchedule } from './notification-schedule';
import type { NotificationPermission, Notifications, ReminderNotification } from './types';

const EXACT_ALARM_MIN_API_LEVEL = 31;

// Android 13+ reports `denied` before the first prompt, so only canAskAgain identifies that state.
function toPermission(response: NotificationPermissionsStatus): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  try {
    return toPermission(await getPermissionsAsync());
  } catch (error) {
    logFailure('Reading the notification permission', error);
    return 'denied';
  }
}

async function requestPermission(): Promise<NotificationPermission> {
  try {
    // Android 13+ shows the prompt only after a channel exists.
    await createChannels();
    return toPermission(
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
    );
  } catch (error) {
    logFailure('Requesting the notification permission', error);
    return 'denied';
  }
}

function canScheduleExactAlarms(): boolean {
  try {
    return getDeviceSupport().canScheduleExactAlarms?.() ?? true;
  } catch (error) {
    logFailure('Reading the exact alarm permission', error);
    return false;
  }
}

function openSystemSettings(): void {
  Linking.openSettings().catch((error: unknown) => logFailure('Opening system settings', error));
}

function openExactAlarmSettings(): void {
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch((error: unknown) =>
    logFailure('Opening exact alarm settings', error),
  );
}

export function createNotifications(): Notifications {
  const schedule = createNotificationSchedule();
  let latestNotifications: readonly ReminderNotification[] = [];
  let updateQueue = Promise.resolve();

  // In the foreground the app shows and sounds the reminder itself.
  setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function updateSchedule(notifications: readonly ReminderNotification[]): Promise<void> {
    const isSuperseded = (): boolean => notifications !== latestNotifications;
    if (isSuperseded()) return;
    const isGranted = toPermission(await getPermissionsAsync()) === 'granted';
    const isExact = canScheduleExactAlarms();
    const requests = notifications.map((notification) => ({ ...notification, isExact }));
    await schedule.apply(isGranted ? requests : [], isSuperseded);
  }

  const hasExactAlarmPage =
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARM_MIN_API_LEVEL;

  return {
    getPermission,
    requestPermission,
    canScheduleExactAlarms,
    replaceSchedule(notifications) {
      latestNotifications = notifications;
      updateQueue = updateQueue
        .then(() => updateSchedule(notifications))
        .catch((error: unknown) => logFailure('Updating the notification schedule', error));
    },
    openSystemSettings,
    openExactAlarmSettings: hasExactAlarmPage ? openExactAlarmSettings : null,
  };
}
