import { formatTimer } from '@/lib/time';

import { START_TIME_MS } from '../support/fake-services';
import { type SessionDriver, startArrest } from '../support/session-driver';

const CUE_KINDS = ['precharge', 'resume_compressions'];

/** The first notification of each logged kind of reminder, as in '2:20 Rhythm check / switch compressor', by the device's clock. */
function getSchedule({ services }: SessionDriver) {
  const { scheduled } = services.notifications;
  const getKind = (id: string) => id.split(':')[0];
  return scheduled
    .filter(
      ({ id }, index) =>
        !CUE_KINDS.includes(getKind(id)) &&
        scheduled.findIndex((other) => getKind(other.id) === getKind(id)) === index,
    )
    .map(({ dueAtMs, title }) => `${formatTimer((dueAtMs - START_TIME_MS) / 1000)} ${title}`);
}

const RHYTHM_CHECK = '2:20 Rhythm check / switch compressor';
const DOSE_REMINDERS = [
  '3:20 If no pulse: epinephrine 1 mg IV/IO due',
  '5:20 If no pulse: epinephrine 1 mg IV/IO not logged. If given, log it. If not, give it now.',
];

const startAfterShock = (options = {}) => startArrest(options).deliverShocks('0:20');

test('each press replaces the schedule', () => {
  const driver = startArrest();
  expect(getSchedule(driver)[0]).toBe('1:00 Check rhythm');

  driver.waitUntil('0:20').press('shockable');
  expect(getSchedule(driver)).toEqual([
    '0:50 No shock logged. If given, log it. If not, shock now.',
    RHYTHM_CHECK,
  ]);

  driver.press('shock_delivered', 'epinephrine_iv');
  expect(getSchedule(driver)).toEqual([RHYTHM_CHECK, ...DOSE_REMINDERS]);
});

test('an undo restores the earlier schedule, with the same identifiers', () => {
  const driver = startAfterShock();
  const { scheduled } = driver.services.notifications;

  driver.press('epinephrine_iv').undoLast();

  expect(driver.services.notifications.scheduled).toEqual(scheduled);
});

test('a correction moves its notifications', () => {
  const driver = startAfterShock().press('epinephrine_iv').retimeEntry('Epinephrine', '0:10');

  expect(getSchedule(driver)).toContain('3:10 If no pulse: epinephrine 1 mg IV/IO due');
});

test('a reminder that the app has raised is cancelled', () => {
  const driver = startAfterShock().press('epinephrine_iv').waitUntil('2:20');

  expect(getSchedule(driver)).not.toContain(RHYTHM_CHECK);
});

test('a tick leaves the schedule alone', () => {
  const driver = startAfterShock();
  const replaceSchedule = jest.spyOn(driver.services.notifications, 'replaceSchedule');

  driver.wait(60);

  expect(replaceSchedule).not.toHaveBeenCalled();
});

test('ROSC leaves only the pulse check', () => {
  expect(getSchedule(startAfterShock().press('epinephrine_iv', 'rosc'))).toEqual([
    '5:20 Check pulse and pressure',
  ]);
});

test('the end cancels them all, and a delete brings none back', () => {
  const driver = startAfterShock().endSession('terminated');
  expect(getSchedule(driver)).toEqual([]);

  driver.app.historyStore.getState().deleteSession(driver.sessionId);

  expect(getSchedule(driver)).toEqual([]);
});

test('deleting an earlier session leaves those of the active one', () => {
  const driver = startArrest().endSession('terminated');
  driver.store.startSession({ protocolId: 'acls', isPractice: false });
  driver.waitUntil('0:20').store.dispatch({ type: 'log_event', optionId: 'shock', agoSec: 0 });

  driver.app.historyStore.getState().deleteSession(driver.sessionId);

  expect(getSchedule(driver)).toEqual([RHYTHM_CHECK]);
});

test('reopening a session schedules them again', () => {
  const driver = startAfterShock()
    .endSession('rosc')
    .waitUntil('1:00')
    .reopenSession({ isPulseLost: true });

  expect(getSchedule(driver)[0]).toBe('2:00 Check rhythm');
});

test('a relaunch schedules the same notifications', () => {
  const driver = startAfterShock().press('epinephrine_iv');
  const { scheduled } = driver.services.notifications;

  expect(driver.relaunch(30).services.notifications.scheduled).toEqual(scheduled);
});

test('a change to the device clock moves them with it', () => {
  const driver = startAfterShock();

  driver.services.clock.wallMs += 3_600_000;

  expect(getSchedule(driver.wait(1))).toEqual(['62:20 Rhythm check / switch compressor']);
});

test('a practice marks them, and "Skip ahead" brings them forward', () => {
  const driver = startAfterShock({ isPractice: true }).press('epinephrine_iv');

  driver.tryCommand({ type: 'skip_ahead' });

  expect(getSchedule(driver)[0]).toBe('0:35 Practice: Rhythm check / switch compressor');
});

test('"Reminder sound" off makes them silent at once', () => {
  const driver = startAfterShock();

  driver.app.settingsStore.getState().updateSettings({ reminderSoundOn: false });

  expect(
    new Set(driver.services.notifications.scheduled.map(({ isAudible }) => isAudible)),
  ).toEqual(new Set([false]));
});

test('a permission granted during a session schedules them again', async () => {
  const driver = startAfterShock();
  const { notifications } = driver.services;
  const { readNotificationPermission } = driver.app.deviceStore.getState();
  notifications.permission = 'denied';
  await readNotificationPermission();
  notifications.scheduled = [];

  notifications.permission = 'granted';
  await readNotificationPermission();

  expect(getSchedule(driver)).toEqual([RHYTHM_CHECK]);
});
