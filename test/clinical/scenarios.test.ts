import { getSummary } from '@/lib/record/summary';

import { startAnaphylaxis, startArrest } from '../support/session-driver';

// The times and the expected prompts are model-labelled, from the rules in docs/clinical.md.
// `press` throws if the app asks for a confirmation.

const EPINEPHRINE_DUE = 'epinephrine_iv 1 mg due';

test('refractory VF', () => {
  const code = startArrest();

  expect(code.deliverShocks('2:00').dueDoses).toEqual([]);

  expect(code.deliverShocks('4:00').prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
  code.waitUntil('5:00').press('epinephrine_iv');

  expect(code.deliverShocks('6:00').prompt.dialogue).toContain(
    'Amiodarone 300 mg IV/IO or lidocaine 1–1.5 mg/kg',
  );
  code.waitUntil('7:00').press('amiodarone');

  expect(code.deliverShocks('8:00').dueDoses).toEqual([EPINEPHRINE_DUE]);
  code.waitUntil('9:00').press('epinephrine_iv');

  expect(code.deliverShocks('10:00').prompt.headline).toBe('Give amiodarone 150 mg');
  code.waitUntil('11:00').press('amiodarone');

  expect(code.getButton('amiodarone')).toMatchObject({ isMaxReached: true, tone: 'disabled' });
  expect(code.dueDoses).toEqual([]);
});

test('pVT, PEA, ROSC', () => {
  const code = startArrest();
  code.deliverShocks('0:20', '2:20').waitUntil('2:40').press('epinephrine_iv');
  code.deliverShocks('4:20').waitUntil('4:40').press('amiodarone');

  code.waitUntil('5:40');
  expect(code.getReminders(/Epinephrine/)).toEqual(['5:40 Epinephrine 1 mg IV/IO due']);

  code.waitUntil('6:20').press('nonshockable');
  expect(code.getButton('amiodarone')).toBeUndefined();
  expect(code.getButton('lidocaine')).toBeUndefined();
  expect(code.dueDoses).toEqual([EPINEPHRINE_DUE]);
  code.waitUntil('6:40').press('epinephrine_iv');

  code.waitUntil('8:20').press('rosc').waitUntil('9:40');
  expect(code.record.log.at(-1).text).toBe('ROSC');
});

test('VF, asystole', () => {
  const code = startArrest();

  expect(code.deliverShocks('0:20').dueDoses).toEqual([]);

  code.waitUntil('2:20').press('nonshockable');
  expect(code.prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
  code.waitUntil('2:40').press('epinephrine_iv');

  code.waitUntil('4:20').press('nonshockable');
  expect(code.prompt.headline).toBe('Treat reversible causes');
  expect(code.dueDoses).toEqual([]);

  expect(code.waitUntil('7:40').getReminders(/Epinephrine/)).toEqual([
    '5:40 Epinephrine 1 mg IV/IO due',
    '7:40 Epinephrine 1 mg IV/IO overdue',
  ]);
});

test('long asystole', () => {
  const code = startArrest();
  for (let minute = 0; minute <= 20; minute += 1) {
    code.waitUntil(`${minute}:00`);
    if (minute % 2 === 0) code.press('nonshockable');
    if ([1, 5, 9, 13, 17].includes(minute)) code.press('epinephrine_iv');
  }
  code.waitUntil('21:00').endSession('terminated');

  expect(code.getReminders(/Epinephrine/)).toEqual(
    [4, 8, 12, 16, 20].map((minute) => `${minute}:00 Epinephrine 1 mg IV/IO due`),
  );
  expect(getSummary(code.state, code.nowMs)).toMatchObject({
    durationSec: 21 * 60,
    shockTimesSec: [],
    drugs: [{ drugId: 'epinephrine_iv', count: 5 }],
  });
});

test('two re-arrests', () => {
  const code = startArrest().press('nonshockable', 'airway');
  const giveEpinephrine = (...times) =>
    times.forEach((time) => code.waitUntil(time).press('epinephrine_iv'));
  giveEpinephrine('0:10', '4:10', '8:10');

  const { tones } = code.waitUntil('9:00').press('rosc').services.audioCues;
  const toneCount = tones.length;
  code.waitUntil('14:00');
  expect(tones).toHaveLength(toneCount);
  expect(code.services.audioCues.metronome).toBeNull();

  expect(code.press('pulse_lost', 'nonshockable').dueDoses).toEqual([EPINEPHRINE_DUE]);
  giveEpinephrine('14:20');
  expect(code.actionTexts.at(-1)).toBe('Epinephrine 1 mg IV/IO given (dose 4)');
  giveEpinephrine('18:20');
  code.waitUntil('19:00').press('rosc');

  code.waitUntil('24:00').press('pulse_lost', 'nonshockable');
  giveEpinephrine('24:20', '28:20');
  code.waitUntil('29:00').press('rosc');

  expect(code.store.active.id).toBe(code.sessionId);
  expect(code.actionTexts.filter((text) => text === 'ROSC')).toHaveLength(3);
  expect(code.state.dosesByDrugId.epinephrine_iv).toHaveLength(7);
});

test('joining late', () => {
  const code = startArrest().logEvent('epinephrine_iv_1', 120).press('nonshockable');
  expect(code.dueDoses).toEqual([]);

  expect(code.waitUntil('1:00').dueDoses).toEqual([EPINEPHRINE_DUE]);
  expect(code.press('epinephrine_iv').actionTexts.at(-1)).toBe(
    'Epinephrine 1 mg IV/IO given (dose 2)',
  );
});

test('anaphylaxis that arrests', () => {
  const code = startAnaphylaxis().logEvent('autoinjector');
  expect(code.actionTexts).toEqual(['Epinephrine 0.3 mg IM autoinjector given (dose 1)']);

  expect(code.waitUntil('5:00').getReminders()).toEqual([
    '5:00 Reassess. Epinephrine 0.5 mg IM due if not improving',
  ]);
  code.waitUntil('15:00').press('epinephrine_im');

  expect(code.waitUntil('20:00').press('not_improving').prompt.title).toBe('Refractory');
  code.press('epinephrine_im');

  code.waitUntil('21:00').press('cardiac_arrest', 'nonshockable');
  expect(code.prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
  expect(code.press('epinephrine_iv').actionTexts.at(-1)).toBe(
    'Epinephrine 1 mg IV/IO given (dose 1)',
  );

  expect(code.waitUntil('25:00').getReminders(/ IM /).at(-1)).toMatch(/^20:00 /);
});
