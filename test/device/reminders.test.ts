import { startAnaphylaxis, startArrest } from '../support/session-driver';

// Jest's timers are never advanced here, so only status events and the lifecycle drive the app.
beforeEach(() => jest.useFakeTimers());

/** The rhythm check is due at 2:20, and epinephrine at 3:00. It is overdue at 5:00. */
function startWithDose(settings = {}) {
  return startArrest({ settings }).press('epinephrine_iv').deliverShocks('0:20');
}

const MISSED_REMINDERS = [
  '2:20 Rhythm check / switch compressor',
  '3:00 Epinephrine 1 mg IV/IO due',
  '5:00 Epinephrine 1 mg IV/IO overdue',
];

test('each reminder has its own tone, and one haptic', () => {
  const { audioCues, haptics } = startWithDose().waitUntil('6:00').services;

  expect([...new Set(audioCues.tones)]).toEqual(['cue', 'rhythm_check', 'drug_due', 'overdue']);
  expect(haptics.signalCount).toBe(audioCues.tones.length);
});

test('a drug that a press makes due has a tone and no log entry', () => {
  const driver = startArrest().press('nonshockable');

  expect(driver.services.audioCues.tones).toEqual(['drug_due']);
  expect(driver.getReminders()).toEqual([]);
});

test('starting anaphylaxis sounds the tone for its first dose', () => {
  expect(startAnaphylaxis().services.audioCues.tones).toEqual(['drug_due']);
});

test('"Reminder sound" off removes the tones only', () => {
  const driver = startWithDose({ reminderSoundOn: false }).waitUntil('6:00');

  expect(driver.services.audioCues.tones).toEqual([]);
  expect(driver.services.haptics.signalCount).toBe(7);
  expect(driver.getReminders()).toEqual(MISSED_REMINDERS);
});

test('turning "Reminder sound" on does not replay the last reminder', () => {
  const driver = startWithDose({ reminderSoundOn: false }).waitUntil('2:30');

  driver.app.settingsStore.getState().updateSettings({ reminderSoundOn: true });

  expect(driver.wait(1).services.audioCues.tones).toEqual([]);
});

test('each alert is announced to a screen reader once', () => {
  const { screenReader } = startWithDose().waitUntil('2:50').services;

  expect(screenReader.announcements).toEqual([
    'Pre-charge now.',
    'Rhythm check / switch compressor',
    'If no pulse: resume compressions.',
  ]);
});

test('with the screen locked and every JS timer stopped, a reminder sounds and is spoken', () => {
  const driver = startWithDose();
  driver.services.appLifecycle.setActive(false);

  driver.waitUntil('2:20');

  expect(driver.services.audioCues.tones).toEqual(['cue', 'rhythm_check']);
  expect(driver.services.audioCues.currentUtterance).toMatch(/^Rhythm check/);
});

test('with no status events, the interval raises a reminder', () => {
  const { clock, audioCues } = startWithDose().services;

  clock.advanceTime(120_000);
  jest.advanceTimersByTime(250);

  expect(audioCues.tones).toEqual(['rhythm_check']);
});

test('no timer runs once the session has ended', () => {
  startWithDose().endSession('terminated');

  expect(jest.getTimerCount()).toBe(0);
});

describe.each([
  [
    'a suspension',
    () => {
      const driver = startWithDose();
      const { appLifecycle, clock } = driver.services;
      appLifecycle.setActive(false);
      clock.advanceTime(340_000);
      appLifecycle.setActive(true);
      return driver;
    },
  ],
  ['a kill', () => startWithDose().relaunch(340)],
])('after %s', (_cause, returnAfterAbsence) => {
  test('missed reminders are logged at their due times', () => {
    expect(returnAfterAbsence().getReminders()).toEqual(MISSED_REMINDERS);
  });

  test('there is one alert, the most urgent', () => {
    const { audioCues, haptics } = returnAfterAbsence().wait(5).services;

    expect(audioCues.tones).toEqual(['rhythm_check']);
    expect(haptics.signalCount).toBe(1);
  });

  test('a relaunch repeats none of them', () => {
    const driver = returnAfterAbsence().relaunch(5);

    expect(driver.getReminders()).toEqual(MISSED_REMINDERS);
    expect(driver.services.audioCues.tones).toEqual([]);
  });
});
