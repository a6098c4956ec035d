import { buildTimeline, isPushDose, isTreatmentOf } from '@/lib/session/timeline';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const createDoseEntry = (drugId: string, quantity?: object) => ({
  effects: { dose: { drugId } },
  quantity,
});

/** For example, ['0:00 Cardiac arrest started', '1:00 ROSC'], without the reminders. */
function listTimeline(driver) {
  return buildTimeline(driver.record.log)
    .filter(({ entry }) => entry.kind !== 'reminder')
    .map(({ atMs, entry }) => `${driver.formatTime(atMs)} ${entry.text}`);
}

const listSlips = ({ record }) =>
  buildTimeline(record.log).flatMap(({ isSlip, entry }) => (isSlip ? entry.text : []));

it.each([
  ['epinephrine_iv', 99, 'mcg', true],
  ['epinephrine_iv', 100, 'mcg', false],
  ['epinephrine_iv', 0.09, 'mg', true],
  ['epinephrine_iv', 0.1, 'mg', false],
  ['epinephrine_im', 50, 'mcg', false],
])('%s %d %s is a push dose: %s', (drugId, value, unit, expected) => {
  expect(isPushDose(createDoseEntry(drugId, { value, unit }))).toBe(expected);
});

it('a note is no push dose', () => {
  expect(isPushDose({ kind: 'note' })).toBe(false);
});

it.each([
  ['a rhythm', { effects: { rhythm: 'nonshockable' } }, ['arrest']],
  ['a shock', { effects: { increments: 'shock' } }, ['arrest']],
  ['IV epinephrine', createDoseEntry('epinephrine_iv'), ['arrest']],
  ['a push dose', createDoseEntry('epinephrine_iv', { value: 20, unit: 'mcg' }), []],
  ['IM epinephrine', createDoseEntry('epinephrine_im'), ['reaction']],
  ['naloxone', createDoseEntry('naloxone'), []],
  ['a note', {}, []],
])('%s is a treatment of its own phase only', (_name, entry, expected) => {
  const phases = ['arrest', 'post_arrest', 'reaction', 'observation', null];

  expect(phases.filter((phase) => isTreatmentOf(phase, entry))).toEqual(expected);
});

describe('entries with equal times', () => {
  it('keep their recorded order, on both sides of a phase change', () => {
    expect(listTimeline(startArrest().press('access', 'rosc', 'ecg'))).toEqual([
      '0:00 Cardiac arrest started',
      '0:00 IV/IO access placed',
      '0:00 ROSC',
      '0:00 12-lead ECG done',
    ]);
  });

  it('come before the final end, even if they were added after it', () => {
    const driver = startArrest().press('rosc').skipTo('0:30').endSession('terminated');
    driver.runCommand({ type: 'log_event', optionId: 'pads', agoSec: 0, atMs: driver.nowMs });

    expect(listTimeline(driver).slice(2)).toEqual(['0:30 Pads on', '0:30 Code ended: Terminated']);
  });
});

describe('the onset of a re-arrest, with ROSC at 2:00,', () => {
  const startReArrest = (time: string) =>
    startArrest().skipTo('2:00').press('rosc').skipTo(time).press('pulse_lost');

  it('moves back to a shock 2 minutes before it, and precedes that shock', () => {
    expect(listTimeline(startReArrest('10:00').logEvent('shock', 120)).slice(2)).toEqual([
      '8:00 Pulse lost',
      '8:00 Shock 1 delivered',
    ]);
  });

  it('precedes a dose that was recorded before it at the same time', () => {
    const driver = startArrest().press('rosc').skipTo('5:00').logEvent('epinephrine_iv_1');

    expect(listTimeline(driver.press('pulse_lost'))[2]).toBe('5:00 Pulse lost');
  });

  it('does not move back to a shock of the first arrest', () => {
    expect(listTimeline(startReArrest('2:30').logEvent('shock', 60)).at(-1)).toBe(
      '2:30 Pulse lost',
    );
  });

  it('does not move forward to its first shock', () => {
    expect(listTimeline(startReArrest('3:00').skipTo('3:20').logEvent('shock'))[2]).toBe(
      '3:00 Pulse lost',
    );
  });
});

it('the first onset moves back to a treatment of any age', () => {
  const driver = startArrest().logEvent('shock', 600);

  expect(driver.state.episode.startedAtMs).toBe(driver.getTimeMs('-10:00'));
});

it('an arrest in anaphylaxis moves back to a shock before the start, and takes the start along', () => {
  const driver = startAnaphylaxis().skipTo('0:30').press('cardiac_arrest').logEvent('shock', 60);

  expect(driver.state.episodes.map(({ startedAtMs }) => startedAtMs)).toEqual(
    Array(2).fill(driver.getTimeMs('-0:30')),
  );
});

it('a phase change that repeats the phase, once ROSC is struck out, moves nothing back', () => {
  const driver = startArrest().skipThroughShocks('0:30').skipTo('1:00').press('rosc');
  driver.skipTo('1:30').press('pulse_lost').endSession('terminated').strikeEntry('ROSC');

  expect(listTimeline(driver).at(-2)).toBe('1:30 Pulse lost');
});

it('an onset is not later than the next phase change, once its treatment is struck out', () => {
  const driver = startArrest().logEvent('shock', 300).press('rosc').retimeEntry('ROSC', '-2:00');

  expect(driver.strikeEntry('Shock 1').state.episodes[0].startedAtMs).toBe(
    driver.getTimeMs('-2:00'),
  );
});

describe('a slip', () => {
  it.each([
    ['0:10', ['Shockable (VF/pVT)']],
    ['0:10.001', []],
  ])('with another rhythm at %s is %j', (time, expected) => {
    expect(listSlips(startArrest().press('shockable').skipTo(time).press('nonshockable'))).toEqual(
      expected,
    );
  });

  it('is not a "Shockable" that its shock follows', () => {
    expect(listSlips(startArrest().press('shockable', 'shock_delivered'))).toEqual([]);
  });

  it('is found across another entry', () => {
    expect(listSlips(startArrest().press('nonshockable', 'access', 'shockable'))).toEqual([
      'Non-shockable (Asystole/PEA)',
    ]);
  });
});
