import * as ExpoNotifications from 'expo-notifications';

import { createNotifications } from '@/services/notifications';
import type { Notifications, ReminderNotification } from '@/services/types';

import { mockDeviceSupport } from './mock-device-support';

jest.mock('@/services/device-support');
jest.mock('@/services/log-failure');
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

export const library = jest.mocked(ExpoNotifications);

export const NOW_MS = Date.UTC(2027, 0, 10, 14);

export const createResponse = (status: string, granted: boolean, canAskAgain: boolean) =>
  ({ status, granted, canAskAgain }) as ExpoNotifications.NotificationPermissionsStatus;
export const GRANTED = createResponse('granted', true, true);

/** The system's pending requests, by identifier. */
export const pendingRequests = new Map<string, ExpoNotifications.NotificationRequestInput>();
let notifications: Notifications;

export const getNotifications = () => notifications;

/** Replaces the adapter, as a launch does. The system keeps its pending requests. */
export function launchAdapter() {
  notifications = createNotifications();
}

export async function applySchedule(...schedule: ReminderNotification[]) {
  notifications.replaceSchedule(schedule);
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.resetAllMocks();
  pendingRequests.clear();
  mockDeviceSupport({});
  library.getPermissionsAsync.mockResolvedValue(GRANTED);
  library.scheduleNotificationAsync.mockImplementation(async (request) => {
    await new Promise((resolve) => setTimeout(resolve, 10));
    const identifier = String(request.identifier);
    pendingRequests.set(identifier, request);
    return identifier;
  });
  library.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    pendingRequests.delete(identifier);
  });
  library.cancelAllScheduledNotificationsAsync.mockImplementation(async () =>
    pendingRequests.clear(),
  );
  launchAdapter();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});
