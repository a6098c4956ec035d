import type { Settings } from '@/models/settings';

import type { FakeServices } from '../support/fake-services';
import { startArrest } from '../support/session-driver';

/** Runs in the background to the rhythm check, which the app raises at 2:20. */
function raiseInBackground(
  settings: Partial<Settings>,
  configureDevice: (services: FakeServices) => unknown = () => undefined,
) {
  const driver = startArrest({ settings }).deliverShocks('0:20');
  const { appLifecycle, notifications } = driver.services;
  const [rhythmCheck] = notifications.scheduled.filter(
    ({ dueAtMs }) => dueAtMs === driver.getTimeMs('2:20'),
  );
  appLifecycle.setActive(false);
  configureDevice(driver.services);
  driver.waitUntil('2:21');
  return {
    driver,
    isScheduled: () => notifications.scheduled.some(({ id }) => id === rhythmCheck.id),
  };
}

describe('the notification of a reminder that is raised in the background', () => {
  test('is cancelled when the tone can be heard', () => {
    expect(raiseInBackground({}).isScheduled()).toBe(false);
  });

  test('stays scheduled with "Reminder sound" off', () => {
    expect(raiseInBackground({ reminderSoundOn: false }).isScheduled()).toBe(true);
  });

  test.each([
    ['at volume 0', { level: 0 }],
    ['with earbuds', { hasEarbuds: true }],
  ])('stays scheduled %s', (_description, output) => {
    const { isScheduled } = raiseInBackground({}, ({ volume }) => Object.assign(volume, output));

    expect(isScheduled()).toBe(true);
  });

  test('is removed on the return to the foreground', () => {
    const { driver, isScheduled } = raiseInBackground({ reminderSoundOn: false });

    driver.services.appLifecycle.setActive(true);

    expect(isScheduled()).toBe(false);
  });
});

test('allowing exact alarms schedules the notifications again, once', async () => {
  const driver = startArrest();
  const { notifications } = driver.services;
  const { readNotificationPermission } = driver.app.deviceStore.getState();
  notifications.areExactAlarmsAllowed = false;
  await readNotificationPermission();
  const replaceSchedule = jest.spyOn(notifications, 'replaceSchedule');

  notifications.areExactAlarmsAllowed = true;
  await readNotificationPermission();

  expect(replaceSchedule).toHaveBeenCalledTimes(1);
});
