import {
  copyLog,
  endCode,
  expectText,
  getButton,
  getText,
  press,
  pressEach,
  pressEntry,
  queryButton,
} from '../support/interactions';
import { advanceTime, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const IDLE_QUESTION = 'Is this code still running?';
const HOUR_SEC = 3600;

/** The last entry is at 0:20, five hours before the launch. */
function launchHoursLater(initialUrl = '/') {
  const driver = startArrest().deliverShocks('0:20').press('epinephrine_iv');
  driver.services.clock.advanceTime(5 * HOUR_SEC * 1000);
  return launchInto(driver, { initialUrl });
}

test('a session left open for hours asks before it prompts anything', async () => {
  const { audioCues, haptics, notifications, keepAwake } = await launchHoursLater();

  await press('Resume session');
  await advanceTime(5);

  expectText(IDLE_QUESTION);
  expect(queryButton('Shockable')).toBeNull();
  expect(audioCues).toMatchObject({ metronome: null, tones: [], utterances: [] });
  expect(haptics.signalCount).toBe(0);
  expect(notifications.scheduled).toEqual([]);
  expect(keepAwake.requests).toEqual([]);
});

test('resuming restarts the prompts and the beat, and is logged', async () => {
  const { audioCues } = await launchHoursLater('/session');

  await press('Resume session');

  expect(getText('prompt-headline')).toBe('Rhythm check');
  expect(getText('mini-log')).toContain('Session resumed');
  expect(audioCues.metronome).not.toBeNull();
});

test('ending dates the end at the last entry', async () => {
  await launchHoursLater('/session');

  await endCode('Terminated');

  expect(await copyLog()).toContain('(+00:20) Code ended: Terminated [entered 18:58:30]');
});

test('the copied log has no reminder after that end', async () => {
  await launchHoursLater('/session');

  await endCode('Terminated');

  expect(await copyLog()).not.toContain('Reminder:');
});

test('that end can be moved to when the code really ended', async () => {
  await launchHoursLater('/session');
  await endCode('Terminated');

  await pressEntry('Code ended');
  await pressEach('Change time', '1 min later', 'Save');

  expect(await copyLog()).toContain('Duration: 01:20');
});

test('the mode switch on the Run tab does not resume it', async () => {
  const { audioCues } = await launchHoursLater();

  await press('Experienced', 'radio');

  expect(getButton('Experienced', 'radio')).toBeChecked();
  expect(audioCues.metronome).toBeNull();
  await press('Resume session');
  expectText(IDLE_QUESTION);
});

test('a session that stays on screen falls silent after two hours', async () => {
  const { audioCues } = await launchInto(startArrest().deliverShocks('0:20'));

  await advanceTime(2 * HOUR_SEC);

  expectText(IDLE_QUESTION);
  expect(audioCues).toMatchObject({ metronome: null, isBackgroundPlaying: false });
});
