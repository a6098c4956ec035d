import type * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import {
  applySchedule,
  createResponse,
  getNotifications,
  GRANTED,
  launchAdapter,
  library,
} from './notifications-harness';

const DENIED = createResponse('denied', false, false);

function setPlatform(os: 'ios' | 'android', version: number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

describe('permission', () => {
  it.each([
    ['granted', 'granted', GRANTED],
    ['denied', 'denied', DENIED],
    ['not yet requested on iOS', 'undetermined', createResponse('undetermined', false, true)],
    ['not yet requested on Android 13', 'undetermined', createResponse('denied', false, true)],
    ['granted but disabled on Android', 'denied', createResponse('denied', true, true)],
  ])('reports a permission that is %s as %s', async (_description, expected, response) => {
    library.getPermissionsAsync.mockResolvedValue(response);

    await expect(getNotifications().getPermission()).resolves.toBe(expected);
  });

  it.each(['getPermission', 'requestPermission'] as const)(
    'resolves %s to denied when the library rejects',
    async (method) => {
      library.getPermissionsAsync.mockRejectedValue(new Error('Native call failed'));
      library.requestPermissionsAsync.mockRejectedValue(new Error('Native call failed'));

      await expect(getNotifications()[method]()).resolves.toBe('denied');
    },
  );

  it('allows exact alarms on iOS, where the module has no canScheduleExactAlarms', () => {
    expect(getNotifications().canScheduleExactAlarms()).toBe(true);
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

    getNotifications().openSystemSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the exact alarm page on Android 12', () => {
    setPlatform('android', 31);
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

    launchAdapter();
    getNotifications().openExactAlarmSettings?.();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  it.each([
    ['android', 30],
    ['ios', 31],
  ] as const)('has no exact alarm page on %s version %d', (os, version) => {
    setPlatform(os, version);

    launchAdapter();

    expect(getNotifications().openExactAlarmSettings).toBeNull();
  });
});
