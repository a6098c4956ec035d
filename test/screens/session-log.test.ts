import { screen } from 'expo-router/testing-library';

import {
  copyLog,
  endCode,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  pressEntry,
  queryButton,
} from '../support/interactions';
import { advanceTime, advanceTimers, launchApp, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';
import { getSessionKeys } from '../support/stored-records';

function runCodeToRosc() {
  return startArrest()
    .deliverShocks('0:20', '2:20')
    .waitUntil('2:40')
    .press('epinephrine_iv')
    .waitUntil('3:30')
    .press('rosc')
    .waitUntil('4:00')
    .endSession('rosc');
}

test('the summary has the duration, the counts and the first times', async () => {
  await launchInto(runCodeToRosc());

  for (const label of ['Duration: 04:00', 'Shocks: 2', 'Epinephrine: 1'])
    expect(screen.getByLabelText(label)).toBeVisible();
  for (const label of ['First shock: 0:20', 'First epi: 2:40', 'First ROSC: 3:30'])
    expect(screen.getByLabelText(label)).toBeVisible();
});

test('each entry shows its clock time and its elapsed time', async () => {
  await launchInto(runCodeToRosc());

  expect(getButton('14:00:30 +02:20 Shock 2 delivered')).toBeVisible();
});

test('a failed copy says so and leaves the log open', async () => {
  const { clipboard } = await launchInto(runCodeToRosc());
  clipboard.isFailing = true;

  await copyLog();

  expectText('Couldn’t copy. Please try again.');
  expect(getButton('Copy to clipboard')).toBeEnabled();
});

test('a link to a session that does not exist leads to History', async () => {
  await launchApp({ initialUrl: '/log/missing' });
  expectText('Session not found');

  await press('Go to History');

  expect(screen).toHavePathname('/history');
});

describe('"Delete session"', () => {
  test('removes every key of the session', async () => {
    const { storage } = await launchInto(runCodeToRosc());

    await pressEach('Delete session', 'Delete');

    expect(getSessionKeys(storage)).toEqual([]);
    expectText('Session deleted');
    expect(screen).toHavePathname('/');
  });

  test('removes nothing if it is cancelled', async () => {
    const { storage } = await launchInto(runCodeToRosc());

    await pressEach('Delete session', 'Cancel');

    expect(getSessionKeys(storage)).toHaveLength(3);
  });
});

describe('"Pulse lost"', () => {
  test('reopens the session with its totals and its beat', async () => {
    const { audioCues } = await launchInto(runCodeToRosc().wait(60));

    await press('Pulse lost');

    expect(getText('prompt-headline')).toBe('Start CPR');
    expect(getText('shock-count')).toBe('2');
    expect(getText('epinephrine-count')).toBe('1');
    expect(audioCues.metronome).not.toBeNull();
  });

  test('is offered for 30 minutes', async () => {
    await launchInto(runCodeToRosc().advanceTime((30 * 60 - 1) * 1000));
    expect(getButton('Pulse lost')).toBeVisible();

    await advanceTime(1);
    await advanceTimers(1000);

    expect(queryButton('Pulse lost')).toBeNull();
  });

  test('is not offered after another outcome', async () => {
    await launchInto(startArrest().endSession('transferred'));

    expect(queryButton('Pulse lost')).toBeNull();
  });

  test('is not offered while another session is active', async () => {
    await launchInto(runCodeToRosc(), { initialUrl: '/' });
    await pressEach('Anaphylaxis', 'Back to tabs');

    await openTab('History');
    await press('Cardiac arrest');

    expect(getButton('Copy to clipboard')).toBeVisible();
    expect(queryButton('Pulse lost')).toBeNull();
  });

  test('takes the session out of History until it ends again', async () => {
    await launchInto(runCodeToRosc(), { initialUrl: '/history' });

    await pressEach('Cardiac arrest', 'Pulse lost', 'Back to tabs');
    await openTab('History');
    expectText('No resuscitations recorded yet.');

    await openTab('Run');
    await press('Resume session');
    await endCode('Terminated');
    await press('Back');
    await openTab('History');
    expect(getButton('Cardiac arrest')).toHaveTextContent(/Terminated/);
  });

  test('is undone by "Undo last", which ends the session as it was', async () => {
    const { audioCues, storage } = await launchInto(runCodeToRosc().wait(60));
    const textBefore = await copyLog();

    await pressEach('Pulse lost', 'Undo last');

    expect(await copyLog()).toBe(textBefore);
    expect(audioCues.metronome).toBeNull();
    expect(storage.areas.active.size).toBe(0);
  });

  test('is undone by striking it out in the live log', async () => {
    await launchInto(runCodeToRosc());
    await pressEach('Pulse lost', 'Live log');

    await pressEntry('Pulse lost');
    await press('Strike out');

    expect(getButton('Outcome: ROSC')).toBeVisible();
  });
});
