import { act } from 'expo-router/testing-library';

import {
  addNote,
  copyLog,
  expectNoText,
  expectText,
  getButton,
  getButtonNames,
  getText,
  press,
  pressEach,
  queryButton,
} from '../support/interactions';
import { advanceTime, launchInto } from '../support/launch-app';
import { startArrest } from '../support/session-driver';
import { getStoredTexts } from '../support/stored-records';

const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');

describe('an early dose', () => {
  test('is not logged if it is cancelled', async () => {
    await launchInto(startWithDose().wait(60));

    await pressEach('Epinephrine given', 'Cancel');

    expect(getText('epinephrine-count')).toBe('1');
  });

  test('takes the time of the first press', async () => {
    await launchInto(startWithDose().wait(60));

    await press('Epinephrine given');
    await advanceTime(8);
    await pressEach('Log dose 2', 'Live log');

    expect(await copyLog()).toContain('(+01:00) Epinephrine 1 mg IV/IO given (dose 2)');
  });

  test('pauses no reminder while it awaits confirmation', async () => {
    const { audioCues } = await launchInto(startWithDose().wait(110));

    await press('Epinephrine given');
    await advanceTime(10);

    expect(audioCues.tones).toEqual(['rhythm_check']);
    expectText('Log an early dose?');
  });
});

test.each([
  [179, '2:59since last'],
  [180, '3:00Due'],
  [300, '5:00Overdue'],
])('%i s after a dose, the epinephrine timer reads %s', async (elapsedSec, expected) => {
  await launchInto(startWithDose());

  await advanceTime(elapsedSec);

  expect(getText('epinephrine-timer')).toBe(expected);
});

test('the mini-log shows the last three entries', async () => {
  await launchInto(startArrest().deliverShocks('0:20').press('access'));

  expect(getButton('Live log')).toHaveAccessibleName(
    'Live log. Shockable (VF/pVT). Shock 1 delivered. IV/IO access placed',
  );
});

describe('"Undo last"', () => {
  test('counts down, and is disabled after 10 s', async () => {
    await launchInto(startArrest().press('access'));

    await advanceTime(3);
    expect(getText('undo-countdown')).toBe('7');
    await advanceTime(7);
    expect(getButton('Undo last')).toBeDisabled();
  });

  test('skips a reminder and undoes the note before it', async () => {
    const { storage } = await launchInto(startArrest().wait(55));
    await addNote('Wrong bed');
    await advanceTime(5);

    await press('Undo last');

    expect(getStoredTexts(storage)).toEqual(['Cardiac arrest started', 'Check rhythm']);
  });
});

describe('reversible causes', () => {
  test('lists the ten Hs and Ts', async () => {
    await launchInto(startArrest());

    await press('Reversible causes');

    expect(getButtonNames('radio').filter((name) => name.startsWith('Treated'))).toHaveLength(10);
  });

  test('logs each mark with one tap, and shows the last', async () => {
    const { storage } = await launchInto(startArrest());
    await press('Reversible causes');

    await press('Considered: Tamponade', 'radio');
    await press('Treated: Tamponade', 'radio');

    expect(getStoredTexts(storage).slice(1)).toEqual([
      'Cause considered: Tamponade',
      'Cause treated: Tamponade',
    ]);
    expect(getButton('Treated: Tamponade', 'radio')).toBeChecked();
    expect(getButton('Considered: Tamponade', 'radio')).not.toBeChecked();
  });
});

describe('metronome controls', () => {
  test('pause and play the beat', async () => {
    const { audioCues } = await launchInto(startArrest());

    await press('Pause metronome');
    expect(audioCues.metronome).toBeNull();
    await press('Play metronome');
    expect(audioCues.metronome).not.toBeNull();
  });

  test('keep the rate at 100 or more', async () => {
    await launchInto(startArrest({ settings: { metronomeBpm: 101 } }));

    await pressEach('Decrease rate', 'Decrease rate');

    expect(getText('metronome-rate')).toBe('100');
  });

  test('name the ventilation, which changes with an advanced airway', async () => {
    await launchInto(startArrest());
    expectText('30:2');

    await press('Advanced airway placed');

    expectText('Breath every 6 s');
  });

  test('are removed at ROSC', async () => {
    await launchInto(startArrest());

    await press('ROSC');

    expect(queryButton(/metronome$/)).toBeNull();
  });
});

describe('muted banner', () => {
  const MUTED_TEXT = 'Device muted — metronome and reminders silent.';

  async function launchAtVolume(level: number | null, readingCount: number) {
    const services = await launchInto(startArrest());
    services.volume.level = level;
    for (let index = 0; index < readingCount; index += 1) await advanceTime(1);
    return services;
  }

  test('shows after two zero readings, until the volume is raised', async () => {
    const { volume } = await launchAtVolume(0, 2);
    expectText(MUTED_TEXT);

    volume.level = 0.4;
    await advanceTime(1);

    expectNoText(MUTED_TEXT);
  });

  test('does not show after one zero reading', async () => {
    await launchAtVolume(0, 1);

    expectNoText(MUTED_TEXT);
  });

  test('does not show while the volume is unknown', async () => {
    await launchAtVolume(null, 3);

    expectNoText(MUTED_TEXT);
  });
});

describe('playback that has stopped', () => {
  async function launchStalled() {
    const services = await launchInto(startArrest().deliverShocks('0:20'));
    act(() => services.audioCues.emitStatus({ isStalled: true }));
    return services;
  }

  test('shows a banner that restarts it', async () => {
    const { audioCues } = await launchStalled();

    await press('Sound has stopped');

    expect(audioCues.repairCount).toBe(1);
  });

  test('loses its banner once it plays again', async () => {
    const { audioCues } = await launchStalled();

    act(() => audioCues.emitStatus({ isStalled: false }));

    expect(queryButton('Sound has stopped')).toBeNull();
  });

  test('leaves the visual cue and the log entry of a reminder', async () => {
    await launchStalled();

    await advanceTime(120);

    expect(getText('prompt-headline')).toBe('Rhythm check');
    expect(getText('mini-log')).toContain('Rhythm check / switch compressor');
  });
});
