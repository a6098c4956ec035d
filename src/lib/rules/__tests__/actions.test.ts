import { findOfferedAction, getOfferedActions, getPendingDose } from '@/lib/rules/actions';
import { doPositionsOverlap } from '@/lib/rules/press-lock';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const listActionIds = ({ context }) => getOfferedActions(context).map(({ action }) => action.id);
const startAfterRosc = () => startArrest().skipTo('1:00').press('rosc').skipTo('1:10');

describe('"Resume CPR" is not offered', () => {
  it('once it has been pressed on the Shock step', () => {
    const driver = startArrest().press('shockable', 'resume_cpr');

    expect(listActionIds(driver)).not.toContain('resume_cpr');
  });

  it('once the question about a recent shock has timed out', () => {
    const driver = startArrest().skipThroughShocks('0:00').skipTo('0:20').press('shockable');

    expect(listActionIds(driver.skipTo('0:50'))).not.toContain('resume_cpr');
  });

  it('for a shock that is deferred under 30 °C', () => {
    const driver = startArrest().markSituations('hypothermia').skipThroughShocks('0:00');

    expect(listActionIds(driver.skipTo('2:00').press('shockable'))).not.toContain('resume_cpr');
  });
});

describe('a button that is needed once', () => {
  it('gives its position to the next when it is logged', () => {
    const driver = startArrest();
    const listAirwayIds = () => listActionIds(driver).filter((id) => id.startsWith('airway'));

    expect(listAirwayIds()).toEqual(['airway']);
    driver.press('airway');
    expect(listAirwayIds()).toEqual(['airway_confirmed']);
  });
});

it('offers "Fluid bolus" again after one is logged', () => {
  expect(listActionIds(startAnaphylaxis().press('fluid'))).toContain('fluid');
});

it('offers "Infusion stopped" only while an epinephrine infusion runs', () => {
  const driver = startAnaphylaxis();

  expect(listActionIds(driver)).not.toContain('infusion_stopped');
  expect(listActionIds(driver.logEvent('epinephrine_infusion'))).toContain('infusion_stopped');
});

describe('the airway buttons after ROSC', () => {
  it.each([
    ['no airway', startAfterRosc, ['rosc_airway', 'airway_adequate']],
    ['an adequate airway', () => startAfterRosc().press('airway_adequate'), ['airway_adequate']],
    ['an advanced airway', () => startAfterRosc().press('rosc_airway'), ['rosc_airway_confirmed']],
  ])('with %s', (_name, startSession, expected) => {
    expect(listActionIds(startSession()).filter((id) => id.includes('airway'))).toEqual(expected);
  });
});

describe('a button of post-arrest care', () => {
  const listDoneIds = ({ context }) =>
    getOfferedActions(context).flatMap(({ action, isDone }) => (isDone ? action.id : []));

  it.each([
    [[], []],
    [['ecg'], ['ecg']],
    [['airway_adequate'], ['airway_adequate']],
    [['rosc_airway', 'rosc_airway_confirmed'], ['rosc_airway_confirmed']],
  ])('is done after the presses %j if it is one of %j', (actionIds, expected) => {
    expect(listDoneIds(startAfterRosc().press(...actionIds))).toEqual(expected);
  });
});

describe('the IM button after ROSC', () => {
  it('returns if the arrest followed anaphylaxis, and prompts nothing', () => {
    const { context } = startAnaphylaxis().press('cardiac_arrest').skipTo('1:00').press('rosc');

    expect(findOfferedAction(context, 'epinephrine_im').drugStatus).toMatchObject({
      amount: '0.5 mg',
      window: null,
    });
  });

  it('is absent otherwise', () => {
    expect(listActionIds(startAfterRosc())).not.toContain('epinephrine_im');
  });
});

it('a dose is no longer pending once its button is gone', () => {
  const driver = startArrest().press('epinephrine_iv').skipTo('1:00');
  driver.press('rosc').skipTo('1:20').press('pulse_lost');
  driver.tryPress('epinephrine_iv');

  expect(getPendingDose(driver.undoLast().context)).toBeUndefined();
});

describe('the entry of a press', () => {
  it('holds the rhythm, the step and the restart of the CPR timer', () => {
    expect(startArrest().press('nonshockable').getEntry('Non-shockable').effects).toEqual({
      stepId: 'cpr_nonshockable',
      rhythm: 'nonshockable',
      timerEffects: [{ timerId: 'cpr', op: 'reset' }],
    });
  });

  it('holds no timer effect for an intervention', () => {
    expect(startArrest().press('access').getEntry('IV/IO').effects).toEqual({
      intervention: 'access',
    });
  });

  it('holds the previous step for a phase change', () => {
    const { effects } = startArrest().press('shockable', 'rosc').getEntry('ROSC');

    expect(effects.previousStepId).toBe('shock');
  });

  it.each([
    ['amiodarone_1', '300 mg', true],
    ['amiodarone_2', '150 mg', false],
  ])('holds the dose %s as %s', (optionId, amount, isFirstDoseAmount) => {
    expect(startArrest().logEvent(optionId).getEntry('Amiodarone').effects).toEqual({
      dose: { drugId: 'amiodarone', name: 'Amiodarone', amount, isFirstDoseAmount },
    });
  });
});

it.each([
  [{ row: 1, column: 0, span: 2 }, false],
  [{ row: 1, column: 0, span: 3 }, true],
  [{ row: 1, column: 3, span: 3 }, true],
  [{ row: 1, column: 4, span: 2 }, false],
  [{ row: 2, column: 2, span: 2 }, false],
])('the position %j overlaps columns 2 and 3 of row 1: %s', (position, expected) => {
  expect(doPositionsOverlap(position, { row: 1, column: 2, span: 2 })).toBe(expected);
});
