import {
  copyLog,
  endCode,
  expectNoText,
  expectText,
  getButton,
  getText,
  openTab,
  press,
  pressEach,
  queryButton,
} from '../support/interactions';
import { advanceTime, launchApp, launchInto, relaunchApp } from '../support/launch-app';
import { startAnaphylaxis, startArrest } from '../support/session-driver';

test('tapping the dialogue says it again', async () => {
  const { audioCues } = await launchInto(startArrest());

  await press(/Call for help and the defibrillator/);

  expect(audioCues.utterances).toEqual([audioCues.utterances[0], audioCues.utterances[0]]);
});

test('opening a sheet and the live log repeats no speech', async () => {
  const { audioCues } = await launchInto(startArrest());

  await pressEach('Log event', 'Close', 'Live log', /^Back$/, 'Back to tabs', 'Resume session');

  expect(audioCues.utterances).toHaveLength(1);
});

describe('Experienced mode', () => {
  const startExperienced = () =>
    startArrest({ settings: { defaultMode: 'experienced' } }).press('nonshockable');

  async function launchWithTick() {
    await launchInto(startExperienced());
    await press('CPR quality', 'checkbox');
  }

  test('still names the dose and its route', async () => {
    await launchInto(startExperienced());

    expect(getText('prompt-headline')).toBe('Give epinephrine 1 mg IV/IO');
  });

  test('logs what a tick says was done to the patient', async () => {
    await launchInto(startExperienced());

    await press('IV/IO access', 'checkbox');

    expect(getText('mini-log')).toContain('IV/IO access placed');
  });

  test('shows the safety cue of a rhythm check', async () => {
    await launchInto(startExperienced().wait(120));

    expect(getText('prompt-cue')).toContain('feel for a pulse');
  });

  test('removes a tick on a second tap', async () => {
    await launchWithTick();

    await press('CPR quality', 'checkbox');

    expect(getButton('CPR quality', 'checkbox')).not.toBeChecked();
  });

  test('keeps a tick across a mode switch', async () => {
    await launchWithTick();

    await press('Guided', 'radio');
    await press('Experienced', 'radio');

    expect(getButton('CPR quality', 'checkbox')).toBeChecked();
  });

  test('keeps a tick across a relaunch', async () => {
    await launchWithTick();

    await relaunchApp(10, '/session');

    expect(getButton('CPR quality', 'checkbox')).toBeChecked();
  });

  test('keeps a tick across a dose', async () => {
    await launchWithTick();

    await press('Epinephrine given');

    expect(getButton('CPR quality', 'checkbox')).toBeChecked();
  });

  test('clears the ticks with a new cycle', async () => {
    await launchWithTick();

    await advanceTime(120);
    await press('Non-shockable');

    expect(getButton('CPR quality', 'checkbox')).not.toBeChecked();
  });
});

describe('practice', () => {
  const launchPractice = () => launchInto(startArrest({ isPractice: true }).deliverShocks('0:20'));

  test('"Skip ahead" moves to the next cue and raises it', async () => {
    const { audioCues } = await launchPractice();

    await press('Skip ahead');

    expect(getText('elapsed-time')).toBe('02:05');
    expect(getText('prompt-headline')).toBe('Pre-charge now');
    expect(audioCues.tones).toEqual(['cue']);
  });

  test('"Skip ahead" is disabled with no reminder ahead', async () => {
    await launchInto(startAnaphylaxis({ isPractice: true }).press('epinephrine_im'));

    await press('Improving');

    expect(getButton('Skip ahead')).toBeDisabled();
  });

  test('a real session has neither the mark nor "Skip ahead"', async () => {
    await launchInto(startArrest());

    expectNoText('Practice');
    expect(queryButton('Skip ahead')).toBeNull();
  });

  test('is marked on the live screen, the live log and the Run tab', async () => {
    await launchApp();

    await press('Practice a code');
    await press('Free practice: cardiac arrest');
    expectText('Practice');
    await press('Live log');
    expectText('Practice, not a patient record');
    await pressEach(/^Back$/, 'Back to tabs');
    expect(getButton('Resume session')).toHaveTextContent(/Practice/);
  });

  test('is marked in the copied handover', async () => {
    const { clipboard } = await launchPractice();

    await pressEach('Live log', 'Copy handover');

    expect(clipboard.text).toMatch(/^PRACTICE, NOT A PATIENT RECORD\n/);
  });

  test('is marked in the log, its copy and History', async () => {
    await launchPractice();

    await endCode('ROSC');

    expectText('Practice, not a patient record');
    expect(await copyLog()).toMatch(/^PRACTICE, NOT A PATIENT RECORD\n/);
    await press('Back');
    await openTab('History');
    expect(getButton('Practice')).toBeVisible();
  });
});
