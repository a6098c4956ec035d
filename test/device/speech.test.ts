import { expandForSpeech } from '@/lib/speech';

import { type SessionDriver, startAnaphylaxis, startArrest } from '../support/session-driver';

const EXPERIENCED = { settings: { defaultMode: 'experienced' } } as const;

const getUtterance = (code: SessionDriver) => code.services.audioCues.currentUtterance;
const getUtterances = (code: SessionDriver) => code.services.audioCues.utterances;

test('the first prompt is spoken at the start', () => {
  expect(getUtterances(startArrest())).toEqual([
    expect.stringMatching(/^Start C P R\. Start compressions/),
  ]);
});

test('a dose is spoken in full words', () => {
  expect(getUtterance(startArrest().press('nonshockable'))).toContain(
    'Epinephrine one milligram I V or I O',
  );
});

test('ticks repeat nothing', () => {
  expect(getUtterances(startArrest().wait(59))).toHaveLength(1);
});

test('a rate nudge and a change of settings repeat nothing', () => {
  const code = startArrest();

  code.store.nudgeMetronome(1);
  code.app.settingsStore.getState().updateSettings({ keepAwake: false });

  expect(getUtterances(code)).toHaveLength(1);
});

describe('speech is never stale', () => {
  test('after quick presses', () => {
    const code = startArrest().press('shockable', 'nonshockable');

    expect(getUtterance(code)).toBe(expandForSpeech(code.prompt.speech));
    expect(getUtterance(code)).toMatch(/^No shock/);
  });

  test('after an undo', () => {
    const code = startArrest().deliverShocks('0:20').undoLast();

    expect(getUtterance(code)).toMatch(/^Charge, clear, shock/);
  });

  test('after the prompted dose is given', () => {
    const code = startArrest().press('nonshockable', 'epinephrine_iv');

    expect(getUtterance(code) ?? '').not.toMatch(/epinephrine/i);
  });

  test('after a dose that interrupted a coaching message is given', () => {
    const code = startArrest().press('epinephrine_iv').deliverShocks('0:50', '2:50');
    expect(getUtterance(code.waitUntil('3:00'))).toMatch(/Epinephrine/);

    code.press('epinephrine_iv');

    expect(getUtterance(code) ?? '').not.toMatch(/epinephrine/i);
  });

  test('after ROSC', () => {
    const code = startArrest().press('nonshockable', 'rosc');

    expect(getUtterance(code)).toContain('We have a pulse');
  });

  test('after an absence, when only the current prompt is spoken', () => {
    const code = startArrest().deliverShocks('0:20').relaunch(300);

    expect(getUtterances(code)).toEqual([expect.stringMatching(/^Rhythm check/)]);
  });
});

test('"Spoken prompts" off stops the utterance and speaks no more', () => {
  const code = startArrest();

  code.app.settingsStore.getState().updateSettings({ speechOn: false });
  expect(getUtterance(code)).toBeNull();

  expect(getUtterances(code.deliverShocks('0:20').waitUntil('3:00'))).toHaveLength(1);
});

test('a switch to Experienced mode stops the utterance at once', () => {
  const code = startArrest();

  code.store.setMode('experienced');

  expect(getUtterance(code)).toBeNull();
});

test('a switch to Guided mode speaks the current prompt', () => {
  const code = startArrest(EXPERIENCED).press('shockable');

  code.store.setMode('guided');

  expect(getUtterances(code)).toEqual([expect.stringMatching(/^Charge, clear, shock/)]);
});

test('nothing is spoken in any step or at any reminder of Experienced mode', () => {
  const code = startAnaphylaxis(EXPERIENCED);
  code.wait(130).press('first_epinephrine_im').wait(910).press('epinephrine_im', 'not_improving');
  code.press('infusion', 'improving').wait(5).press('symptoms_returned', 'cardiac_arrest');
  code.wait(70).press('shockable').wait(35).press('shock_delivered');
  code.wait(135).press('shockable', 'shock_delivered', 'epinephrine_iv', 'airway');
  code.wait(120).press('shockable', 'shock_delivered').wait(200).press('amiodarone');
  code.press('nonshockable').wait(5).undoLast().press('rosc').wait(60).press('pulse_lost');

  expect(new Set(code.services.audioCues.tones).size).toBe(3);
  expect(getUtterances(code)).toEqual([]);
  expect(getUtterances(code.relaunch(200))).toEqual([]);
});

test('a note is never spoken', () => {
  const code = startArrest();

  code.store.addNote('Bed twelve');
  code.deliverShocks('0:20').waitUntil('3:00');

  expect(getUtterances(code).join(' ')).not.toContain('Bed twelve');
});
