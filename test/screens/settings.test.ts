import { act } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import {
  expectText,
  getButton,
  getButtonNames,
  getText,
  openTab,
  press,
  pressEach,
} from '../support/interactions';
import {
  advanceTime,
  createServices,
  launchApp,
  launchInto,
  relaunchApp,
} from '../support/launch-app';
import { startArrest } from '../support/session-driver';

const launchSettings = () => launchApp({ initialUrl: '/settings' });

/** Relaunches first, so that the setting must have been saved to have its effect. */
async function startAfterRelaunch(algorithm = 'Cardiac arrest') {
  const services = await relaunchApp();
  await press(algorithm);
  return services;
}

test('the switches start at their defaults', async () => {
  await launchSettings();

  const enabledNames = getButtonNames('switch').filter(
    (name) => getButton(name, 'switch').props.accessibilityState.checked,
  );

  expect(enabledNames).toEqual(['Keep screen awake', 'Spoken prompts', 'Reminder sound']);
});

test('"Default mode" sets the mode of a new session', async () => {
  await launchSettings();

  await press('Default mode');
  await press('Experienced', 'radio');
  await startAfterRelaunch();

  expect(getButton('Experienced', 'radio')).toBeChecked();
});

test('"Keep screen awake" off disables the wake lock', async () => {
  await launchSettings();

  await press('Keep screen awake', 'switch');
  const { keepAwake } = await startAfterRelaunch();

  expect(keepAwake.requests).toEqual([]);
});

test('"Weight unit" changes the anaphylaxis caution', async () => {
  await launchSettings();

  await press('lb', 'radio');
  await startAfterRelaunch('Anaphylaxis');

  expect(getText('prompt-card')).toContain('Under 110 lb: 0.01 mg/kg IM');
});

test('"Metronome rate" sets the starting rate', async () => {
  await launchSettings();

  await pressEach('Decrease rate', 'Decrease rate');
  const { audioCues } = await startAfterRelaunch();

  expect(audioCues.metronome?.bpm).toBe(108);
});

test.each([
  [120, 'Increase rate'],
  [100, 'Decrease rate'],
])('"Metronome rate" stays at %i after "%s"', async (metronomeBpm, buttonName) => {
  await launchApp({ services: createServices({ metronomeBpm }), initialUrl: '/settings' });

  await press(buttonName);

  expect(getText('default-metronome-rate')).toBe(String(metronomeBpm));
});

test('"Metronome sound" previews each sound', async () => {
  const { audioCues } = await launchSettings();
  await press('Metronome sound');

  for (const name of ['Beep', 'Woodblock', 'Click']) await press(name, 'radio');

  expect(audioCues.ticks).toEqual(['beep', 'woodblock', 'click']);
});

test('"Metronome sound" sets the sound of the beat', async () => {
  await launchSettings();

  await press('Metronome sound');
  await press('Woodblock', 'radio');
  const { audioCues } = await startAfterRelaunch();

  expect(audioCues.metronome?.sound).toBe('woodblock');
});

test('"Breath cues" on plays 30:2', async () => {
  await launchSettings();

  await press('Breath cues', 'switch');
  const { audioCues } = await startAfterRelaunch();

  expect(audioCues.metronome?.breathPattern).toBe('thirty_to_two');
});

test('"Spoken prompts" off leaves the dialogue unspoken, even when it is tapped', async () => {
  await launchSettings();

  await press('Spoken prompts', 'switch');
  const { audioCues } = await startAfterRelaunch();
  await press(/Call for help and the defibrillator/);

  expect(audioCues.utterances).toEqual([]);
});

test('"Reminder sound" off leaves a reminder without its tone', async () => {
  await launchSettings();

  await press('Reminder sound', 'switch');
  const { audioCues } = await startAfterRelaunch();
  await advanceTime(60);

  expect(getText('prompt-headline')).toBe('Check rhythm');
  expect(audioCues.tones).toEqual([]);
});

test('a change applies to the running session at once', async () => {
  const { audioCues } = await launchInto(startArrest(), { initialUrl: '/' });
  await openTab('Settings');

  await press('Breath cues', 'switch');

  expect(audioCues.metronome?.breathPattern).toBe('thirty_to_two');
});

test('"Guideline version" comes from each protocol file', async () => {
  await launchSettings();

  expectText('Cardiac arrest: AHA 2025\nAnaphylaxis: WAO 2020 / RCUK 2021');
});

test.each(['Default mode', 'Metronome sound', 'Disclaimer'])(
  'rotation leaves the "%s" sheet open',
  async (name) => {
    await launchSettings();
    await press(name);
    const window = { width: 844, height: 390, scale: 3, fontScale: 1 };

    act(() => Dimensions.set({ window, screen: window }));

    expect(getButton('Close')).toBeVisible();
  },
);

test('"Disclaimer" shows the statement', async () => {
  await launchSettings();

  await press('Disclaimer');

  expectText(/cognitive aid, not a substitute for clinical judgment/);
});

test('"Preferred antiarrhythmic" chooses the drug that is ordered', async () => {
  await launchInto(
    startArrest().deliverShocks('0:20', '2:20', '4:20').press('epinephrine_iv').wait(20),
    {
      initialUrl: '/settings',
    },
  );

  await press('Preferred antiarrhythmic');
  await press('Lidocaine', 'radio');
  await relaunchApp(0, '/session');

  expect(getText('prompt-headline')).toMatch(/^Give lidocaine/);
});

describe('"Defibrillator energies"', () => {
  const enterEnergy = (row: string, joules: string) => pressEach(row, ...joules, 'Save');

  async function openEnergies() {
    await launchSettings();
    await press('Defibrillator energies');
  }

  test('are named in the shock prompt', async () => {
    await openEnergies();
    await enterEnergy('First shock', '150');

    await startAfterRelaunch();
    await press('Shockable');

    expect(getText('prompt-detail')).toBe('Set 150 J');
  });

  test('raise the later shocks with an earlier one', async () => {
    await openEnergies();
    await enterEnergy('First shock', '120');

    await enterEnergy('Second shock', '150');

    expect(getButton('Later shocks')).toHaveTextContent(/150 J/);
  });

  test('refuse a shock that is weaker than the one before it', async () => {
    await openEnergies();
    await enterEnergy('First shock', '200');

    await pressEach('Second shock', ...'150');

    expectText('Enter 200 to 360');
    expect(getButton('Save')).toBeDisabled();
  });

  test('can be cleared', async () => {
    await openEnergies();
    await enterEnergy('First shock', '200');

    await press('Clear energies');

    expect(getButton('First shock')).toHaveTextContent(/Not set/);
  });
});
