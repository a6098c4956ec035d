import { getDrugStatus } from '@/lib/rules/drug-status';

import { startArrest } from '../../../../test/support/session-driver';

const DUE = 'epinephrine_iv 1 mg due';
const OVERDUE = 'epinephrine_iv 1 mg overdue';

const startWithDose = () => startArrest().press('nonshockable', 'epinephrine_iv');

describe('the first dose', () => {
  it('is not due before a rhythm is known', () => {
    const code = startArrest().waitUntil('5:00');

    expect(code.dueDoses).toEqual([]);
    expect(code.tiles[0]).toEqual({
      label: 'epinephrine',
      urgency: 'none',
      status: 'awaitingRhythm',
    });
  });

  it('is due at once in a non-shockable rhythm', () => {
    const code = startArrest().press('nonshockable');

    expect(code.dueDoses).toEqual([DUE]);
    expect(code.tiles[0]).toEqual({ label: 'epinephrine', urgency: 'due', status: 'dueNow' });
  });

  it('waits for the second shock in a shockable rhythm', () => {
    const code = startArrest().deliverShocks('0:20').waitUntil('2:20').press('shockable');

    expect(code.dueDoses).toEqual([]);
    expect(code.tiles[0]).toMatchObject({ status: 'afterShock', count: 2 });
  });

  it('is due after the second shock', () => {
    expect(startArrest().deliverShocks('0:20', '2:20').dueDoses).toEqual([DUE]);
  });

  it('stays due when the rhythm turns shockable', () => {
    expect(startArrest().press('nonshockable').deliverShocks('1:00').dueDoses).toEqual([DUE]);
  });

  it('is overdue 120 s after it became due', () => {
    const code = startArrest().waitUntil('0:30').press('nonshockable');

    expect(code.waitUntil('2:29.999').dueDoses).toEqual([DUE]);
    expect(code.waitUntil('2:30').dueDoses).toEqual([OVERDUE]);
    expect(code.tiles[0]).toEqual({ label: 'epinephrine', urgency: 'overdue', status: 'overdue' });
  });

  it('keeps its overdue time through later rhythm checks and shocks', () => {
    const code = startArrest().press('nonshockable').waitUntil('0:30').press('nonshockable');

    expect(code.deliverShocks('1:00', '1:30').waitUntil('2:00').dueDoses).toEqual([OVERDUE]);
  });

  it('needs no confirmation before it is due', () => {
    expect(startArrest().store.pressAction('epinephrine_iv')).toBe('logged');
  });

  it('sounds a tone and logs no reminder, because a press made it due', () => {
    const code = startArrest().press('nonshockable').wait(30);

    expect(code.services.audioCues.tones).toEqual(['drug_due']);
    expect(code.store.alert.text).toBe('Epinephrine 1 mg IV/IO due');
    expect(code.getReminders()).toEqual([]);
  });

  it('sounds no second tone on a press that leaves it due', () => {
    const code = startArrest().press('nonshockable').press('access');

    expect(code.services.audioCues.tones).toEqual(['drug_due']);
  });
});

describe('a later dose', () => {
  it.each([
    ['2:59', 179, 'none', 'sinceLast', 'neutral'],
    ['2:59.999', 179, 'none', 'sinceLast', 'neutral'],
    ['3:00', 180, 'due', 'due', 'due'],
    ['4:59', 299, 'due', 'due', 'due'],
    ['4:59.999', 299, 'due', 'due', 'due'],
    ['5:00', 300, 'overdue', 'overdue', 'danger'],
  ])('has one urgency on tile, button and card at %s', (time, seconds, urgency, status, tone) => {
    const code = startWithDose().waitUntil(time).press('nonshockable');

    expect(code.tiles[0]).toEqual({ label: 'epinephrine', seconds, urgency, status });
    expect(code.getButton('epinephrine_iv')).toMatchObject({ urgency, tone });
    expect(code.prompt.urgency).toBe(urgency);
  });

  it('logs a reminder at 180 s and another at 300 s', () => {
    const code = startWithDose();

    expect(code.waitUntil('2:59').getReminders(/Epinephrine/)).toEqual([]);
    expect(code.waitUntil('4:59').getReminders(/Epinephrine/)).toHaveLength(1);
    expect(code.waitUntil('20:00').getReminders(/Epinephrine/)).toEqual([
      '3:00 Epinephrine 1 mg IV/IO due',
      '5:00 Epinephrine 1 mg IV/IO overdue',
    ]);
  });

  it.each([
    ['3:00', 'drug_due'],
    ['5:00', 'overdue'],
  ])('sounds the tone for %s', (time, tone) => {
    expect(startWithDose().waitUntil(time).services.audioCues.tones.at(-1)).toBe(tone);
  });

  it('is not made due early by a change of rhythm', () => {
    const code = startWithDose().deliverShocks('1:00', '2:00').waitUntil('2:30');

    expect(code.press('nonshockable').dueDoses).toEqual([]);
  });

  it('is due 180 s after a dose that was given before any rhythm', () => {
    expect(startArrest().press('epinephrine_iv').waitUntil('3:00').dueDoses).toEqual([DUE]);
  });

  it('is never overdue if the drug table sets no maxIntervalSec', () => {
    const { state, protocol, nowMs } = startWithDose().waitUntil('10:00').context;
    const drug = { ...protocol.drugs[0], maxIntervalSec: null };

    expect(getDrugStatus(state, drug, nowMs).urgency).toBe('due');
  });

  it('has no maximum', () => {
    const code = startWithDose();
    for (let count = 1; count < 12; count += 1) code.advanceTime(180_000).press('epinephrine_iv');

    expect(code.actionTexts.at(-1)).toBe('Epinephrine 1 mg IV/IO given (dose 12)');
  });
});

describe('an early dose', () => {
  it('asks for confirmation at 179 s', () => {
    const code = startWithDose().waitUntil('2:59.999');

    expect(code.store.pressAction('epinephrine_iv')).toBe('needs_confirmation');
    expect(code.store.pendingDose.warning).toEqual({ reason: 'early', secondsSinceLast: 179 });
  });

  it('asks for none at 180 s', () => {
    expect(startWithDose().waitUntil('3:00').store.pressAction('epinephrine_iv')).toBe('logged');
  });

  it('takes the time of the first press', () => {
    const code = startWithDose().waitUntil('1:00');
    code.store.pressAction('epinephrine_iv');
    code.wait(20).store.confirmDose();

    expect(code.copiedText).toMatch(/\(\+01:00\) Epinephrine 1 mg IV\/IO given \(dose 2\)$/);
  });

  it('is not logged if it is cancelled', () => {
    const code = startWithDose().waitUntil('1:00');
    code.store.pressAction('epinephrine_iv');
    code.store.cancelDose();

    expect(code.state.dosesByDrugId.epinephrine_iv).toHaveLength(1);
  });

  it('leaves the timers and the metronome running under its dialog', () => {
    const code = startWithDose().waitUntil('1:00');
    code.store.pressAction('epinephrine_iv');

    expect(code.waitUntil('2:00').getReminders()).toEqual([
      '2:00 Rhythm check / switch compressor',
    ]);
    expect(code.services.audioCues.metronome).not.toBeNull();
  });
});

it('names dose and route on the button, on the card, in speech and in the log', () => {
  const code = startArrest().press('nonshockable');

  expect(code.getButton('epinephrine_iv').caption).toBe('1 mg IV/IO');
  expect(code.prompt).toMatchObject({
    headline: 'Give epinephrine 1 mg IV/IO',
    detail: '10 mL of 0.1 mg/mL',
  });
  expect(code.services.audioCues.currentUtterance).toBe(
    'No shock. Resume C P R. Epinephrine one milligram I V or I O. Tell me when it’s in.',
  );
  expect(code.press('epinephrine_iv').actionTexts.at(-1)).toBe(
    'Epinephrine 1 mg IV/IO given (dose 1)',
  );
});
