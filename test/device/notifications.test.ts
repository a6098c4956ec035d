import { formatTimer } from '@/lib/time';

import { START_TIME_MS } from '../support/fake-services';
import { type SessionDriver, startArrest } from '../support/session-driver';

/** As in '2:20 Rhythm check / switch compressor', by the device's clock. */
function getSchedule({ services }: SessionDriver) {
  return services.notifications.scheduled.map(
    ({ dueAtMs, title }) => `${formatTimer((dueAtMs - START_TIME_MS) / 1000)} ${title}`,
  );
}

const RHYTHM_CHECK = '2:20 Rhythm check / switch compressor';
const DOSE_REMINDERS = ['3:20 Epinephrine 1 mg IV/IO due', '5:20 Epinephrine 1 mg IV/IO overdue'];

const startAfterShock = (options = {}) => startArrest(options).deliverShocks('0:20');

test('each press replaces the schedule', () => {
  const code = startArrest();
  expect(getSchedule(code)[0]).toBe('1:00 Check rhythm');

  code.waitUntil('0:20').press('shockable');
  expect(getSchedule(code)).toEqual(['0:50 No shock logged', RHYTHM_CHECK]);

  code.press('shock_delivered', 'epinephrine_iv');
  expect(getSchedule(code)).toEqual([RHYTHM_CHECK, ...DOSE_REMINDERS]);
});

test('an undo restores the earlier schedule, with the same identifiers', () => {
  const code = startAfterShock();
  const { scheduled } = code.services.notifications;

  code.press('epinephrine_iv').undoLast();

  expect(code.services.notifications.scheduled).toEqual(scheduled);
});

test('a correction moves its notifications', () => {
  const code = startAfterShock().press('epinephrine_iv').retimeEntry('Epinephrine', '0:10');

  expect(getSchedule(code)).toContain('3:10 Epinephrine 1 mg IV/IO due');
});

test('a reminder that the app has raised is cancelled', () => {
  const code = startAfterShock().press('epinephrine_iv').waitUntil('2:20');

  expect(getSchedule(code)).toEqual(DOSE_REMINDERS);
});

test('a tick leaves the schedule alone', () => {
  const code = startAfterShock();
  const replaceSchedule = jest.spyOn(code.services.notifications, 'replaceSchedule');

  code.wait(60);

  expect(replaceSchedule).not.toHaveBeenCalled();
});

test('ROSC cancels them all', () => {
  expect(getSchedule(startAfterShock().press('epinephrine_iv', 'rosc'))).toEqual([]);
});

test('the end cancels them all, and a delete brings none back', () => {
  const code = startAfterShock().endSession('terminated');
  expect(getSchedule(code)).toEqual([]);

  code.app.historyStore.getState().deleteSession(code.sessionId);

  expect(getSchedule(code)).toEqual([]);
});

test('deleting an earlier session leaves those of the active one', () => {
  const code = startArrest().endSession('terminated');
  code.store.startSession({ protocolId: 'acls', isPractice: false });
  code.deliverShocks('0:20');

  code.app.historyStore.getState().deleteSession(code.sessionId);

  expect(getSchedule(code)).toEqual([RHYTHM_CHECK]);
});

test('reopening a session schedules them again', () => {
  const code = startAfterShock().endSession('rosc').waitUntil('1:00').reopenSession();

  expect(getSchedule(code)[0]).toBe('2:00 Check rhythm');
});

test('a relaunch schedules the same notifications', () => {
  const code = startAfterShock().press('epinephrine_iv');
  const { scheduled } = code.services.notifications;

  expect(code.relaunch(30).services.notifications.scheduled).toEqual(scheduled);
});

test('a change to the device clock moves them with it', () => {
  const code = startAfterShock();

  code.services.clock.wallMs += 3_600_000;

  expect(getSchedule(code.wait(1))).toEqual(['62:20 Rhythm check / switch compressor']);
});

test('a practice marks them, and "Skip ahead" brings them forward', () => {
  const code = startAfterShock({ isPractice: true }).press('epinephrine_iv');

  code.store.skipAhead();

  expect(getSchedule(code)[0]).toBe('1:20 Practice: Epinephrine 1 mg IV/IO due');
});

test('"Reminder sound" off makes them silent at once', () => {
  const code = startAfterShock();

  code.app.settingsStore.getState().updateSettings({ reminderSoundOn: false });

  expect(code.services.notifications.scheduled).toMatchObject([{ isAudible: false }]);
});

test('a permission granted during a session schedules them again', async () => {
  const code = startAfterShock();
  const { notifications } = code.services;
  const { readNotificationPermission } = code.app.deviceStore.getState();
  notifications.permission = 'denied';
  await readNotificationPermission();
  notifications.scheduled = [];

  notifications.permission = 'granted';
  await readNotificationPermission();

  expect(getSchedule(code)).toEqual([RHYTHM_CHECK]);
});
