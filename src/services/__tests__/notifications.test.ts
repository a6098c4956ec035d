import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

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

const library = jest.mocked(ExpoNotifications);

const NOW_MS = Date.UTC(2027, 0, 10, 14);
const RHYTHM_CHECK: ReminderNotification = {
  id: 'rhythm-check',
  dueAtMs: NOW_MS + 120_000,
  title: 'Rhythm check',
  body: 'Switch compressor',
  isAudible: true,
};
const EPINEPHRINE: ReminderNotification = { ...RHYTHM_CHECK, id: 'epinephrine' };

const createResponse = (status: string, granted: boolean, canAskAgain: boolean) =>
  ({ status, granted, canAskAgain }) as ExpoNotifications.NotificationPermissionsStatus;
const GRANTED = createResponse('granted', true, true);
const DENIED = createResponse('denied', false, false);

/** The system's pending requests, by identifier. */
const pendingRequests = new Map<string, ExpoNotifications.NotificationRequestInput>();
let notifications: Notifications;

const getPendingIds = () => [...pendingRequests.keys()];

async function applySchedule(...schedule: ReminderNotification[]) {
  notifications.replaceSchedule(schedule);
  await jest.runAllTimersAsync();
}

function createLongSchedule(prefix: string) {
  return Array.from({ length: 60 }, (_, index) => ({
    ...RHYTHM_CHECK,
    id: `${prefix}-${index}`,
    dueAtMs: NOW_MS + (index + 1) * 60_000,
  }));
}

function setPlatform(os: 'ios' | 'android', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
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
  notifications = createNotifications();
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('replaceSchedule', () => {
  it('schedules a time-sensitive notification 2 s after the due time', async () => {
    await applySchedule(RHYTHM_CHECK);

    expect(pendingRequests.get('rhythm-check')).toMatchObject({
      content: {
        title: 'Rhythm check',
        body: 'Switch compressor',
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: NOW_MS + 122_000, channelId: 'reminders-audible' },
    });
  });

  it('only vibrates for an inaudible reminder', async () => {
    await applySchedule({ ...RHYTHM_CHECK, isAudible: false });

    expect(pendingRequests.get('rhythm-check')).toMatchObject({
      content: { sound: false, vibrate: expect.any(Array) },
      trigger: { channelId: 'reminders-silent' },
    });
  });

  it('skips a trigger that is less than 2 s away', async () => {
    await applySchedule({ ...RHYTHM_CHECK, dueAtMs: NOW_MS - 1 }, EPINEPHRINE);

    expect(getPendingIds()).toEqual(['epinephrine']);
  });

  it('does not reschedule an unchanged notification', async () => {
    await applySchedule(RHYTHM_CHECK);
    await applySchedule({ ...RHYTHM_CHECK });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(getPendingIds()).toEqual(['rhythm-check']);
  });

  it('moves a notification whose due time changed', async () => {
    await applySchedule(RHYTHM_CHECK);
    await applySchedule({ ...RHYTHM_CHECK, dueAtMs: NOW_MS + 60_000 });

    expect(pendingRequests.get('rhythm-check')?.trigger).toMatchObject({ date: NOW_MS + 62_000 });
  });

  it('cancels a notification whose due time moved into the past', async () => {
    await applySchedule(RHYTHM_CHECK);
    await applySchedule({ ...RHYTHM_CHECK, dueAtMs: NOW_MS - 60_000 });

    expect(getPendingIds()).toEqual([]);
  });

  it('cancels and dismisses a notification that left the list', async () => {
    await applySchedule(RHYTHM_CHECK, EPINEPHRINE);
    await applySchedule(EPINEPHRINE);

    expect(getPendingIds()).toEqual(['epinephrine']);
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['rhythm-check']]);
  });

  it('removes the notifications of an earlier launch', async () => {
    await applySchedule(RHYTHM_CHECK);
    library.dismissAllNotificationsAsync.mockClear();

    notifications = createNotifications();
    await applySchedule();

    expect(getPendingIds()).toEqual([]);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('cancels a notification that was still being scheduled', async () => {
    notifications.replaceSchedule([RHYTHM_CHECK]);
    await jest.advanceTimersByTimeAsync(5);

    await applySchedule();

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(getPendingIds()).toEqual([]);
  });

  it('schedules the nearest notification first', async () => {
    await applySchedule(RHYTHM_CHECK, { ...EPINEPHRINE, dueAtMs: NOW_MS + 60_000 });

    expect(getPendingIds()).toEqual(['epinephrine', 'rhythm-check']);
  });

  it('abandons a superseded update after the request in progress', async () => {
    notifications.replaceSchedule(createLongSchedule('first'));
    await jest.advanceTimersByTimeAsync(5);

    await applySchedule(RHYTHM_CHECK);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it("stays within iOS's 64 pending requests while it replaces 60", async () => {
    await applySchedule(...createLongSchedule('first'));

    notifications.replaceSchedule(createLongSchedule('second'));
    await jest.advanceTimersByTimeAsync(15);

    expect(getPendingIds()).toEqual(['second-0']);
  });

  it('schedules an inexact notification again once exact alarms are allowed', async () => {
    mockDeviceSupport({ canScheduleExactAlarms: () => false });
    await applySchedule(RHYTHM_CHECK);

    mockDeviceSupport({ canScheduleExactAlarms: () => true });
    await applySchedule(RHYTHM_CHECK);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('schedules the remaining notifications when one fails', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));

    await applySchedule(RHYTHM_CHECK, EPINEPHRINE);

    expect(getPendingIds()).toEqual(['epinephrine']);
  });

  it.each([
    'getPermissionsAsync',
    'cancelAllScheduledNotificationsAsync',
    'scheduleNotificationAsync',
  ] as const)('recovers on the next call after %s rejects', async (functionName) => {
    library[functionName].mockRejectedValueOnce(new Error('Native call failed'));

    await applySchedule(RHYTHM_CHECK);
    await applySchedule(RHYTHM_CHECK);

    expect(getPendingIds()).toEqual(['rhythm-check']);
  });

  it('retries a failed cancellation on the next call', async () => {
    await applySchedule(RHYTHM_CHECK);
    library.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error('Cancel failed'));

    await applySchedule();
    await applySchedule();

    expect(getPendingIds()).toEqual([]);
  });

  it('neither schedules nor prompts without permission', async () => {
    library.getPermissionsAsync.mockResolvedValue(createResponse('undetermined', false, true));

    await applySchedule(RHYTHM_CHECK);

    expect(getPendingIds()).toEqual([]);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it.each([
    ['granted', 'granted', GRANTED],
    ['denied', 'denied', DENIED],
    ['not yet requested on iOS', 'undetermined', createResponse('undetermined', false, true)],
    ['not yet requested on Android 13', 'undetermined', createResponse('denied', false, true)],
    ['granted but disabled on Android', 'denied', createResponse('denied', true, true)],
  ])('reports a permission that is %s as %s', async (_description, expected, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    await expect(notifications.getPermission()).resolves.toBe(expected);
  });

  it.each(['getPermission', 'requestPermission'] as const)(
    'resolves %s to denied when the library rejects',
    async (method) => {
      library.getPermissionsAsync.mockRejectedValue(new Error('Native call failed'));
      library.requestPermissionsAsync.mockRejectedValue(new Error('Native call failed'));

      await expect(notifications[method]()).resolves.toBe('denied');
    },
  );

  it('allows exact alarms on iOS, where the module has no canScheduleExactAlarms', () => {
    expect(notifications.canScheduleExactAlarms()).toBe(true);
  });
});

describe('presentation', () => {
  it('is suppressed in the foreground', async () => {
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    await expect(
      handler?.handleNotification({} as ExpoNotifications.Notification),
    ).resolves.toMatchObject({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
    });
  });

  it('uses one audible and one silent Android channel', async () => {
    setPlatform('android', 34);

    await applySchedule();

    expect(library.setNotificationChannelAsync.mock.calls).toEqual([
      ['reminders-audible', expect.not.objectContaining({ sound: null })],
      ['reminders-silent', expect.objectContaining({ sound: null })],
    ]);
  });
});

describe('system pages', () => {
  it("opens the app's settings", () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();

    notifications.openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the exact alarm page on Android 12', () => {
    setPlatform('android', 31);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    createNotifications().openExactAlarmSettings?.();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  it.each([
    ['android', 30],
    ['ios', 31],
  ] as const)('has no exact alarm page on %s version %d', (os, version) => {
    setPlatform(os, version);

    expect(createNotifications().openExactAlarmSettings).toBeNull();
  });
});
