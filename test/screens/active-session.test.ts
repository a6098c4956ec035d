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

  test('takes the time of the confirmation', async () => {
    await launchInto(startWithDose().wait(60));

    await press('Epinephrine given');
    await advanceTime(8);
    await pressEach('Log dose 2', 'Live log');

    expect(await copyLog()).toContain('(+01:08) Epinephrine 1 mg IV/IO given (dose 2)');
  });

  test('pauses no reminder while it awaits confirmation', async () => {
    const { audioCues } = await launchInto(startWithDose().wait(110));

    await press('Epinephrine given');
    await advanceTime(10);

    expect(audioCues.tones).toContain('rhythm_check');
    expectText('Log an early dose?');
  });

  test('keeps the time since the last dose live', async () => {
    await launchInto(startWithDose().wait(60));

    await press('Epinephrine given');
    await advanceTime(8);

    expectText(/The last epinephrine was 1:08 ago/);
  });

  test('is asked about, and not ordered, once it falls due under the open sheet', async () => {
    const { audioCues } = await launchInto(
      startWithDose().wait(120).press('nonshockable').wait(57),
    );

    await press('Epinephrine given');
    for (let second = 0; second < 15; second += 1) await advanceTime(1);

    expectText('Was dose 2 given?');
    expect(audioCues.utterances.join()).toContain('Was dose two');
    expect(audioCues.utterances.join()).not.toContain('Give epinephrine');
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

    expect(
      getButtonNames().filter((name) =>
        /^(Hypo|Acid|Potas|Tension|Tamp|Tox|Pulm|Coron)/.test(name),
      ),
    ).toHaveLength(10);
  });

  test('logs a mark with one tap, and shows it', async () => {
    const { storage } = await launchInto(startArrest());
    await press('Reversible causes');
    await press('Tamponade');

    await press('Suspected', 'checkbox');

    expect(getStoredTexts(storage).slice(1)).toEqual(['Cause suspected: Tamponade']);
    expect(getButton('Suspected', 'checkbox')).toBeChecked();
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

    expectText('Every 6 s');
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

describe('a finished button', () => {
  test('passes its position from access to "Other drug"', async () => {
    await launchInto(startArrest().press('access'));

    await pressEach('Other drug', 'Calcium', 'Log');

    expect(getText('mini-log')).toContain('Calcium');
  });

  test('ignores the second tap of a double tap in the button that follows it', async () => {
    await launchInto(startArrest());

    await pressEach('IV/IO access', 'Other drug');

    expect(queryButton('Calcium')).toBeNull();
  });

  test('passes its position from the airway to its confirmation, and then to "EtCO2"', async () => {
    await launchInto(startArrest().press('airway'));

    await press('Airway confirmed');
    await advanceTime(1);
    await pressEach('EtCO2', '1', '8', /^Log$/);

    expect(getText('mini-log')).toContain('EtCO2 18 mm Hg');
  });
});

describe('a tap on the elapsed time', () => {
  const launchTreatedVf = (defaultMode = 'guided') =>
    launchInto(
      startArrest({ settings: { defaultMode } })
        .deliverShocks('0:20', '2:20')
        .press('epinephrine_iv')
        .waitUntil('3:30'),
    );

  test.each(['guided', 'experienced'])('shows the recap in %s mode', async (mode) => {
    await launchTreatedVf(mode);

    await press('03:30');

    expect(getText('recap')).toContain('So far: 3 minutes, 2 shocks.');
  });

  test('speaks the recap in Guided mode', async () => {
    const { audioCues } = await launchTreatedVf();

    await press('03:30');

    expect(audioCues.currentUtterance).toMatch(/^So far: three minutes, two shocks/);
  });
});
