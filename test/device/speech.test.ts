import { expandForSpeech } from '@/lib/speech';

import { type SessionDriver, startAnaphylaxis, startArrest } from '../support/session-driver';

const EXPERIENCED = { settings: { defaultMode: 'experienced' } } as const;

const getUtterance = (driver: SessionDriver) => driver.services.audioCues.currentUtterance;
const getUtterances = (driver: SessionDriver) => driver.services.audioCues.utterances;

test('the first prompt is spoken at the start', () => {
  expect(getUtterances(startArrest())).toEqual([
    expect.stringMatching(/^Start C P R\. Call for help/),
  ]);
});

test('a dose is spoken in full words', () => {
  expect(getUtterance(startArrest().press('nonshockable'))).toContain(
    'give epinephrine one milligram I V or I O',
  );
});

test('ticks repeat nothing', () => {
  expect(getUtterances(startArrest().wait(59))).toHaveLength(1);
});

test('a change of rate and a change of settings repeat nothing', () => {
  const driver = startArrest();

  driver.runCommand({ type: 'adjust_metronome_rate', deltaBpm: 1 });
  driver.app.settingsStore.getState().updateSettings({ keepAwake: false });

  expect(getUtterances(driver)).toHaveLength(1);
});

describe('speech is never stale', () => {
  test('after quick presses', () => {
    const driver = startArrest().press('shockable', 'nonshockable');

    expect(getUtterance(driver)).toBe(expandForSpeech(driver.speech));
    expect(getUtterance(driver)).toMatch(/^No shock/);
  });

  test('after an undo', () => {
    const driver = startArrest().deliverShocks('0:20').undoLast();

    expect(getUtterance(driver)).toMatch(/^Charge, and compress/);
  });

  test('after the prompted dose is given', () => {
    const driver = startArrest().press('nonshockable', 'epinephrine_iv');

    expect(getUtterance(driver) ?? '').not.toMatch(/epinephrine/i);
  });

  test('after a dose that interrupted a coaching message is given', () => {
    const driver = startArrest().press('epinephrine_iv').deliverShocks('0:50', '2:50');
    expect(getUtterance(driver.waitUntil('3:01'))).toMatch(/epinephrine/);

    driver.press('epinephrine_iv');

    expect(getUtterance(driver) ?? '').not.toMatch(/epinephrine/i);
  });

  test('after ROSC', () => {
    const driver = startArrest().press('nonshockable', 'rosc');

    expect(getUtterance(driver)).toContain('We have a pulse');
  });

  test('after an absence, when only the current prompt is spoken', () => {
    const driver = startArrest().deliverShocks('0:20').relaunch(245);

    expect(getUtterances(driver)).toEqual([expect.stringMatching(/^Rhythm check/)]);
  });
});

test('"Spoken prompts" off stops the utterance and speaks no more', () => {
  const driver = startArrest();

  driver.app.settingsStore.getState().updateSettings({ speechOn: false });
  expect(getUtterance(driver)).toBeNull();

  expect(getUtterances(driver.deliverShocks('0:20').waitUntil('3:00'))).toHaveLength(1);
});

test('a switch to Experienced mode stops the utterance at once', () => {
  const driver = startArrest();

  driver.setMode('experienced');

  expect(getUtterance(driver)).toBeNull();
});

test('a switch to Guided mode speaks the current prompt', () => {
  const driver = startArrest(EXPERIENCED).press('shockable');

  driver.setMode('guided');

  expect(getUtterances(driver)).toEqual([expect.stringMatching(/^Charge, and compress/)]);
});

test('nothing is spoken in any step or at any reminder of Experienced mode', () => {
  const driver = startAnaphylaxis(EXPERIENCED);
  driver.wait(130).press('epinephrine_im').wait(910).press('epinephrine_im', 'not_improving');
  driver.press('infusion', 'improving').wait(5).press('symptoms_returned', 'cardiac_arrest');
  driver.wait(70).press('shockable').wait(35).press('shock_delivered');
  driver.wait(135).press('shockable', 'shock_delivered', 'epinephrine_iv', 'airway');
  driver.wait(120).press('shockable', 'shock_delivered').wait(200).press('amiodarone');
  driver.press('nonshockable').wait(5).undoLast().press('rosc').wait(60).press('pulse_lost');

  expect(new Set(driver.services.audioCues.tones).size).toBe(4);
  expect(getUtterances(driver)).toEqual([]);
  expect(getUtterances(driver.relaunch(200))).toEqual([]);
});

test('a note is never spoken', () => {
  const driver = startArrest();

  driver.addNote('Bed twelve');
  driver.deliverShocks('0:20').waitUntil('3:00');

  expect(getUtterances(driver).join(' ')).not.toContain('Bed twelve');
});
