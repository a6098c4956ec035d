import { getSummary } from '@/lib/report/summary';

import { startAnaphylaxis, startArrest } from '../support/session-driver';

// The times and the expected prompts are model-labelled, from the rules in docs/clinical.md.
// `press` throws if the app asks for a confirmation.

const EPINEPHRINE_DUE = 'epinephrine_iv 1 mg due';

test('refractory VF', () => {
  const driver = startArrest();

  expect(driver.deliverShocks('2:00').dueDoses).toEqual([]);

  expect(driver.deliverShocks('4:00').prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
  driver.waitUntil('5:00').press('epinephrine_iv');

  expect(driver.deliverShocks('6:00').prompt.headline).toBe('Give amiodarone 300 mg');
  driver.waitUntil('7:00').press('amiodarone');

  expect(driver.deliverShocks('8:00').dueDoses).toEqual([EPINEPHRINE_DUE]);
  driver.waitUntil('9:00').press('epinephrine_iv');

  expect(driver.deliverShocks('10:00').prompt.headline).toBe('Give amiodarone 150 mg');
  driver.waitUntil('11:00').press('amiodarone');

  expect(driver.getButton('amiodarone')).toMatchObject({ isMaxReached: true, variant: 'disabled' });
  expect(driver.dueDoses).toEqual([]);
});

test('pVT, PEA, ROSC', () => {
  const driver = startArrest();
  driver.deliverShocks('0:20', '2:20').waitUntil('2:40').press('epinephrine_iv');
  driver.deliverShocks('4:20').waitUntil('4:40').press('amiodarone');

  driver.waitUntil('5:40');
  expect(driver.getReminders(/Epinephrine/)).toEqual(['5:40 Epinephrine 1 mg IV/IO due']);

  driver.waitUntil('6:20').press('nonshockable');
  expect(driver.getButton('amiodarone')).toBeUndefined();
  expect(driver.getButton('lidocaine')).toBeUndefined();
  expect(driver.dueDoses).toEqual([EPINEPHRINE_DUE]);
  driver.waitUntil('6:40').press('epinephrine_iv');

  driver.waitUntil('8:20').press('rosc').waitUntil('9:40');
  expect(driver.record.log.at(-1).text).toBe('ROSC');
});

test('VF, asystole', () => {
  const driver = startArrest();

  expect(driver.deliverShocks('0:20').dueDoses).toEqual([]);

  driver.waitUntil('2:20').press('nonshockable');
  expect(driver.prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
  driver.waitUntil('2:40').press('epinephrine_iv');

  driver.waitUntil('4:20').press('nonshockable');
  expect(driver.dueDoses).toEqual([]);

  expect(driver.waitUntil('7:40').getReminders(/Epinephrine/)).toEqual([
    '5:40 Epinephrine 1 mg IV/IO due',
    '7:40 Epinephrine 1 mg IV/IO overdue',
  ]);
});

test('long asystole', () => {
  const driver = startArrest();
  for (let minute = 0; minute <= 20; minute += 1) {
    driver.waitUntil(`${minute}:00`);
    if (minute % 2 === 0) driver.press('nonshockable');
    if ([1, 5, 9, 13, 17].includes(minute)) driver.press('epinephrine_iv');
  }
  driver.waitUntil('21:00').endSession('terminated');

  expect(driver.getReminders(/Epinephrine/)).toEqual(
    [4, 8, 12, 16, 20].map((minute) => `${minute}:00 Epinephrine 1 mg IV/IO due`),
  );
  expect(getSummary(driver.state, driver.nowMs)).toMatchObject({
    durationSec: 21 * 60,
    shockTimesSec: [],
    drugs: [{ drugId: 'epinephrine_iv', count: 5 }],
  });
});

test('two re-arrests', () => {
  const driver = startArrest().press('nonshockable', 'airway');
  const giveEpinephrine = (...times) =>
    times.forEach((time) => driver.waitUntil(time).press('epinephrine_iv'));
  giveEpinephrine('0:10', '4:10', '8:10');

  const { tones } = driver.waitUntil('9:00').press('rosc').services.audioCues;
  const toneCount = tones.length;
  driver.waitUntil('14:00');
  // The one tone is "Check pulse and pressure".
  expect(tones.slice(toneCount)).toEqual(['cue']);
  expect(driver.services.audioCues.metronome).toBeNull();

  expect(driver.press('pulse_lost', 'nonshockable').dueDoses).toEqual([EPINEPHRINE_DUE]);
  giveEpinephrine('14:20');
  expect(driver.actionTexts.at(-1)).toBe('Epinephrine 1 mg IV/IO given (dose 4)');
  giveEpinephrine('18:20');
  driver.waitUntil('19:00').press('rosc');

  driver.waitUntil('24:00').press('pulse_lost', 'nonshockable');
  giveEpinephrine('24:20', '28:20');
  driver.waitUntil('29:00').press('rosc');

  expect(driver.store.active.id).toBe(driver.sessionId);
  expect(driver.actionTexts.filter((text) => text === 'ROSC')).toHaveLength(3);
  expect(driver.state.dosesByDrugId.epinephrine_iv).toHaveLength(7);
});

test('joining late', () => {
  const driver = startArrest().logEvent('epinephrine_iv_1', 120).press('nonshockable');
  expect(driver.dueDoses).toEqual([]);

  expect(driver.waitUntil('1:00').dueDoses).toEqual([EPINEPHRINE_DUE]);
  expect(driver.press('epinephrine_iv').actionTexts.at(-1)).toBe(
    'Epinephrine 1 mg IV/IO given (dose 2)',
  );
});

test('anaphylaxis that arrests', () => {
  const driver = startAnaphylaxis().logEvent('autoinjector');
  expect(driver.actionTexts).toEqual(['Epinephrine 0.3 mg IM autoinjector given (dose 1)']);

  expect(driver.waitUntil('5:00').getReminders()).toEqual([
    '5:00 Reassess. Epinephrine 0.5 mg IM due if not improving',
  ]);
  driver.waitUntil('15:00').press('epinephrine_im');

  expect(driver.waitUntil('20:00').press('not_improving').prompt.title).toBe('Refractory');
  driver.press('epinephrine_im');

  driver.waitUntil('21:00').press('cardiac_arrest', 'nonshockable');
  expect(driver.prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
  expect(driver.press('epinephrine_iv').actionTexts.at(-1)).toBe(
    'Epinephrine 1 mg IV/IO given (dose 1)',
  );

  expect(driver.waitUntil('25:00').getReminders(/ IM /).at(-1)).toMatch(/^20:00 /);
});

test('phone put down', () => {
  const driver = startArrest().deliverShocks('0:20');
  const { tones } = driver.services.audioCues;
  const countChecks = () => tones.filter((tone) => tone === 'rhythm_check').length;

  for (let count = 1; count <= 10; count += 1) {
    driver.waitUntil(`${2 * count}:19`);
    expect(countChecks()).toBe(count - 1);
    driver.wait(1);
    expect(countChecks()).toBe(count);
  }
  expect(driver.getReminders()).toEqual(['2:20 Rhythm check / switch compressor']);
});

test('three arrests', () => {
  const driver = startArrest().deliverShocks('0:20').waitUntil('1:00').press('rosc');
  driver.waitUntil('30:00').press('pulse_lost').deliverShocks('30:05').press('rosc');
  driver.waitUntil('60:00').press('pulse_lost').deliverShocks('60:05');

  expect(driver.state.shockTimesMs).toHaveLength(3);
  expect(driver.dueDoses).toEqual(['amiodarone 300 mg due']);
  expect(driver.services.audioCues.utterances.join()).not.toMatch(/give epinephrine/i);
});
