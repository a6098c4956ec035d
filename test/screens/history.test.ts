import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getHistoryRowNames, swipeHistoryRow } from '../support/history-row';
import {
  copyLog,
  endCode,
  expectText,
  getButton,
  openTab,
  press,
  pressEach,
} from '../support/interactions';
import {
  advanceTime,
  advanceTimers,
  launchApp,
  launchInto,
  relaunchApp,
} from '../support/launch-app';
import { startArrest } from '../support/session-driver';
import { getSessionKeys, getStoredTexts } from '../support/stored-records';

async function recordSession(algorithm: string, durationSec: number, outcome: string) {
  await openTab('Run');
  await press(algorithm);
  await advanceTime(durationSec);
  await endCode(outcome);
  await press('Back');
  await openTab('History');
}

async function recordTwoSessions() {
  const services = await launchApp();
  await recordSession('Cardiac arrest', 180, 'ROSC');
  await recordSession('Anaphylaxis', 45, 'Stabilized');
  return services;
}

const NEWEST_FIRST = [
  'Anaphylaxis Today, 14:01 · 45 s Stabilized',
  'Cardiac arrest Today, 13:58 · 3 min ROSC No shocks',
];

test('the empty state links to the Run tab', async () => {
  await launchApp({ initialUrl: '/history' });
  expectText('No resuscitations recorded yet.');

  await press('Go to Run');

  expect(screen).toHavePathname('/');
});

test('an active session is not listed', async () => {
  await launchInto(startArrest(), { initialUrl: '/history' });

  expectText('No resuscitations recorded yet.');
});

test('each session that ends is added on top, with its date, duration and outcome', async () => {
  await recordTwoSessions();

  expect(getHistoryRowNames()).toEqual(NEWEST_FIRST);
});

test('the order is the same after a relaunch', async () => {
  await recordTwoSessions();

  await relaunchApp(0, '/history');

  expect(getHistoryRowNames()).toEqual(NEWEST_FIRST);
});

test('a row opens its own log', async () => {
  await recordTwoSessions();

  await press('Cardiac arrest');

  expect(await copyLog()).toMatch(/^Algorithm: Cardiac arrest\n/);
});

test('the screen reader action deletes that session only, after a confirmation', async () => {
  const { storage } = await recordTwoSessions();
  const row = getButton('Anaphylaxis');
  const [{ name: actionName, label }] = row.props.accessibilityActions;
  expect(label).toBe('Delete session');

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
  await press('Delete');

  expect(getHistoryRowNames()).toEqual(NEWEST_FIRST.slice(1));
  expect(getStoredTexts(storage)).not.toContain('Anaphylaxis started');
});

test('a cancelled swipe deletes nothing', async () => {
  const { storage } = await launchInto(startArrest().endSession('rosc'), {
    initialUrl: '/history',
  });

  await swipeHistoryRow();
  await pressEach('Delete', 'Cancel');

  expect(getButton('Cardiac arrest')).toBeVisible();
  expect(getSessionKeys(storage)).toHaveLength(3);
});

describe('a session of the previous day is not labelled "Today"', () => {
  const DAY_MS = 86_400_000;

  async function launchAndAdvanceDay() {
    const services = await launchInto(startArrest().endSession('rosc'), { initialUrl: '/history' });
    expect(getButton('Cardiac arrest')).toHaveTextContent(/Today/);
    services.clock.advanceTime(DAY_MS);
    return services;
  }

  test('after a tab change', async () => {
    await launchAndAdvanceDay();

    await openTab('Run');
    await openTab('History');

    expect(getHistoryRowNames()).toEqual(['Cardiac arrest Sun 10, 13:58 · 0 s ROSC No shocks']);
  });

  test('after a return to the foreground', async () => {
    const { appLifecycle } = await launchAndAdvanceDay();

    act(() => appLifecycle.setActive(true));

    expect(getHistoryRowNames()).toEqual(['Cardiac arrest Sun 10, 13:58 · 0 s ROSC No shocks']);
  });

  test('after a minute on the screen', async () => {
    await launchAndAdvanceDay();

    await advanceTimers(60_000);

    expect(getHistoryRowNames()).toEqual(['Cardiac arrest Sun 10, 13:58 · 0 s ROSC No shocks']);
  });
});

describe.each([
  ['Cardiac arrest', false, /^Cardiac arrest, Sun 10 Jan 2027, 13:58\. /],
  ['Practice', true, /^Practice: Cardiac arrest, Sun 10 Jan 2027, 13:58\. /],
])('the delete question of "%s" has the title and the full date', (rowName, isPractice, text) => {
  const launchHistory = () =>
    launchInto(startArrest({ isPractice }).endSession('rosc'), { initialUrl: '/history' });

  test('in History', async () => {
    await launchHistory();

    await swipeHistoryRow();
    await press('Delete');

    expectText(text);
  });

  test('in the log', async () => {
    await launchHistory();

    await pressEach(rowName, 'Delete session');

    expectText(text);
  });
});
