import { isSessionIdle } from '@/lib/session/lifecycle';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const HOUR_MS = 3_600_000;

const startIdle = () =>
  startArrest()
    .wait(50)
    .press('nonshockable')
    .relaunch(3 * 3600);

it('begins 2 hours after the last entry', () => {
  const { state, nowMs } = startArrest().wait(10).press('nonshockable');

  expect(isSessionIdle(state, nowMs + 2 * HOUR_MS - 1)).toBe(false);
  expect(isSessionIdle(state, nowMs + 2 * HOUR_MS)).toBe(true);
});

it('plays and schedules nothing', () => {
  const { audioCues, notifications } = startIdle().wait(130).services;

  expect(audioCues).toMatchObject({ metronome: null, tones: [], utterances: [] });
  expect(notifications.scheduled).toEqual([]);
});

it('keeps the buttons of observation', () => {
  const driver = startAnaphylaxis()
    .press('epinephrine_im', 'improving')
    .advanceTime(3 * HOUR_MS);

  expect(driver.press('symptoms_returned').dueDoses).toEqual(['epinephrine_im 0.5 mg due']);
});

it.each([
  { type: 'wake' },
  { type: 'press', actionId: 'access' },
  { type: 'toggle_metronome' },
  { type: 'adjust_metronome_rate', deltaBpm: 1 },
  { type: 'set_mode', mode: 'experienced' },
])('ends with %j, which starts the beat and sounds one alert', (command) => {
  const { audioCues } = startIdle().runCommand(command).services;

  expect(audioCues.metronome).not.toBeNull();
  expect(audioCues.tones).toEqual(['rhythm_check']);
});

it.each([
  [true, '00:50'],
  [false, '180:50'],
])('can be ended with isAtLastEntry=%s, for a duration of %s', (isAtLastEntry, duration) => {
  const driver = startIdle().runCommand({ type: 'end', outcome: 'terminated', isAtLastEntry });

  expect(driver.copiedText).toContain(`Duration: ${duration}`);
});

it('leaves no line after the end of a practice that is ended at its last entry', () => {
  const driver = startArrest({ isPractice: true }).wait(5).runCommand({ type: 'skip_ahead' });
  driver.advanceTime(3 * HOUR_MS).runCommand({ type: 'end', outcome: null, isAtLastEntry: true });

  expect(driver.copiedText).toMatch(/Skipped ahead.*\n.*Code ended: Not recorded.*$/);
});
