import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { expectText, getButton, getText, press } from '../support/interactions';
import { getApp, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const getLog = () => getApp().sessionStore.getState().active!.log;

async function openSheet() {
  const services = await launchInto(startArrest());
  await press('30:2');
  return services;
}

function tapPad(count: number, intervalMs: number) {
  for (let index = 0; index < count; index += 1)
    fireEvent(screen.getByTestId('tap-pad'), 'pressIn', { timeStamp: index * intervalMs });
}

test.each([
  [667, '90/min', 'Push faster'],
  [545, '110/min', 'Right rate'],
  [450, '133/min', 'Push slower'],
])('taps %s ms apart read %s, "%s"', async (intervalMs, rate, advice) => {
  await openSheet();

  tapPad(5, intervalMs);

  expectText(rate);
  expectText(advice);
});

test('the advice is announced to a screen reader', async () => {
  await openSheet();

  tapPad(5, 800);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Push faster');
});

test('"Log rate" is disabled until the fifth tap', async () => {
  await openSheet();

  tapPad(4, 545);

  expectText('1 more tap');
  expect(getButton('Log rate')).toBeDisabled();
});

test('a measurement logs nothing', async () => {
  await openSheet();
  const initialLog = getLog();

  tapPad(8, 545);
  await press('Close');

  expect(getLog()).toEqual(initialLog);
});

test('"Log rate" logs the measured rate', async () => {
  await openSheet();
  tapPad(5, 545);

  await press('Log rate');

  expect(getText('mini-log')).toContain('Compression rate 110/min');
});

test('"Breath cues" changes the running beat', async () => {
  const { audioCues } = await openSheet();

  await press('Breath cues', 'switch');

  expect(audioCues.metronome).toMatchObject({ breathPattern: 'thirty_to_two' });
});

test('a sound changes the running beat', async () => {
  const { audioCues } = await openSheet();

  await press('Woodblock', 'radio');

  expect(audioCues.metronome).toMatchObject({ sound: 'woodblock' });
});
