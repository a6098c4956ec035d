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

const IDLE_NOTICE = 'Silent after 2 hours with no entry';
const HOUR_SEC = 3600;

/** The last entry is at 0:20, five hours before the launch. */
function launchHoursLater(initialUrl = '/', isPractice = false) {
  const driver = startArrest({ isPractice }).deliverShocks('0:20').press('epinephrine_iv');
  driver.services.clock.advanceTime(5 * HOUR_SEC * 1000);
  return launchInto(driver, { initialUrl });
}

describe('a session left open for hours', () => {
  async function openIdleSession() {
    const services = await launchHoursLater();
    await press('Resume session');
    await advanceTime(5);
    return services;
  }

  test('makes no sound', async () => {
    const { audioCues } = await openIdleSession();

    expect(audioCues).toMatchObject({ metronome: null, tones: [], utterances: [] });
  });

  test('schedules no notification', async () => {
    expect((await openIdleSession()).notifications.scheduled).toEqual([]);
  });

  test('lets the screen lock', async () => {
    expect((await openIdleSession()).keepAwake.requests).toEqual([]);
  });

  test('keeps its buttons', async () => {
    await openIdleSession();

    expect(getButton('Shockable')).toBeVisible();
  });

  test('keeps the mark of a practice', async () => {
    await launchHoursLater('/session', true);

    expectText('Practice');
  });

  test.each([IDLE_NOTICE, 'Non-shockable', 'Play metronome'])('wakes on "%s"', async (name) => {
    const { audioCues } = await openIdleSession();

    await press(name);

    expect(queryButton(IDLE_NOTICE)).toBeNull();
    expect(audioCues.metronome).not.toBeNull();
  });
});

test('a wake that logs nothing else is logged', async () => {
  await launchHoursLater('/session');

  await press(IDLE_NOTICE);

  expect(getText('mini-log')).toContain('Session resumed');
});

test('"It ends now" dates the end at the press', async () => {
  await launchHoursLater('/session');

  await press('End code');
  await press('It ends now', 'radio');
  await press('Terminated');

  expect(await copyLog()).toContain('(+300:20) Code ended: Terminated');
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
  expect(getButton(IDLE_NOTICE)).toBeVisible();
});

test('a session that stays on screen falls silent after two hours', async () => {
  const { audioCues } = await launchInto(startArrest().deliverShocks('0:20'));

  await advanceTime(2 * HOUR_SEC);

  expect(getButton(IDLE_NOTICE)).toBeVisible();
  expect(audioCues).toMatchObject({ metronome: null, isBackgroundPlaying: false });
});
