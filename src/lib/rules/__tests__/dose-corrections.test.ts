import { getDoseChanges, getEntryQuantity } from '@/lib/rules/dose-entry';

import {
  createDose,
  logDose,
  logTypedDrug,
  setDose,
} from '../../../../test/support/record-commands';
import { startArrest } from '../../../../test/support/session-driver';

const getLastDose = ({ record }) => record.log.at(-1).effects.dose;
const getChanges = ({ app, record }, dose) => getDoseChanges(app.content, record.log.at(-1), dose);
const startWithCalcium = () => logDose(startArrest(), 'calcium', createDose(1, 'g', 'IV'));

it.each([
  ['Amiodarone', 300, 'mg', true],
  ['Amiodarone', 299, 'mg', false],
  ['Amiodarone', 450, 'mg', false],
  ['Lidocaine', 60, 'mg', true],
  ['Lidocaine', 59, 'mg', false],
  ['Lidocaine', 1, 'mg/kg', true],
  ['Lidocaine', 0.75, 'mg/kg', false],
])('%s %d %s, typed, is a first dose: %s', (name, value, unit, expected) => {
  const driver = logTypedDrug(startArrest(), name, createDose(value, unit));

  expect(getLastDose(driver).isFirstDoseAmount).toBe(expected);
});

it('a typed IM dose is totalled under the name that holds its route', () => {
  const driver = logTypedDrug(startArrest(), 'Adrenaline', createDose(0.5, 'mg', 'IM'));

  expect(getLastDose(driver).name).toBe('Epinephrine IM');
});

it.each([
  ['a note', () => startArrest().addNote('Family called')],
  ['an infusion without a rate', () => startArrest().logEvent('epinephrine_infusion')],
])('%s has no quantity', (_name, startSession) => {
  expect(getEntryQuantity(startSession().record.log.at(-1))).toBeUndefined();
});

describe('a corrected amount', () => {
  it('of IV epinephrine needs no route', () => {
    const driver = setDose(startArrest().press('epinephrine_iv'), 'Epi', createDose(0.5, 'mg'));

    expect(driver.actionTexts).toEqual([
      'Epinephrine 0.5 mg IV/IO given (dose 1) [amount corrected]',
    ]);
  });

  it.each([
    ['amiodarone_1', 150, 'mg', false],
    ['amiodarone_2', 300, 'mg', true],
    ['lidocaine_1', 50, 'mg', true],
    ['lidocaine_2', 75, 'mg', false],
    ['lidocaine_1', 0.5, 'mg/kg', false],
  ])('makes %s with %d %s a first dose: %s', (optionId, value, unit, expected) => {
    const { effects } = getChanges(startArrest().logEvent(optionId), createDose(value, unit));

    expect(effects.dose.isFirstDoseAmount).toBe(expected);
  });

  it('keeps its remark through a later change of the route', () => {
    const driver = setDose(startWithCalcium(), 'Calcium', createDose(2, 'g', 'IV'));

    expect(setDose(driver, 'Calcium', createDose(2, 'g', 'IO')).actionTexts).toEqual([
      'Calcium 2 g IO given (dose 1) [amount corrected]',
    ]);
  });

  it('can be removed from an unprompted drug', () => {
    expect(setDose(startWithCalcium(), 'Calcium', { route: 'IV' }).actionTexts).toEqual([
      'Calcium IV given (dose 1) [amount corrected]',
    ]);
  });

  it('keeps a choice of routes that the form cannot show', () => {
    const driver = setDose(startArrest().giveOption('magnesium'), 'Magnesium', createDose(2, 'g'));

    expect(driver.actionTexts).toEqual(['Magnesium 2 g IV/IO given (dose 1)']);
  });

  it('leaves the cause treated', () => {
    const driver = startArrest().giveOption('calcium');
    const { causeStatuses } = setDose(driver, 'Calcium', createDose(2, 'g')).state;

    expect(Object.values(causeStatuses)).toEqual(['treated']);
  });
});

describe('a corrected route', () => {
  it('adds no remark', () => {
    expect(setDose(startWithCalcium(), 'Calcium', createDose(1, 'g', 'IO')).actionTexts).toEqual([
      'Calcium 1 g IO given (dose 1)',
    ]);
  });

  it('can be removed', () => {
    expect(setDose(startWithCalcium(), 'Calcium', createDose(1, 'g')).actionTexts).toEqual([
      'Calcium 1 g given (dose 1)',
    ]);
  });

  it('keeps a range of amounts', () => {
    const driver = setDose(startArrest().giveOption('magnesium'), 'Magnesium', { route: 'IO' });

    expect(driver.actionTexts).toEqual(['Magnesium 1–2 g IO given (dose 1)']);
  });
});

describe('the rate of an infusion', () => {
  const startInfusion = () =>
    logDose(startArrest(), 'epinephrine_infusion', createDose(5, 'mcg/min'));

  it('can be corrected', () => {
    expect(getChanges(startInfusion(), createDose(8, 'mcg/min'))).toEqual({
      quantity: { value: 8, unit: 'mcg/min' },
      detail: '8 mcg/min',
    });
  });

  it('can be removed', () => {
    expect(getChanges(startInfusion(), {})).toStrictEqual({
      quantity: undefined,
      detail: undefined,
    });
  });

  it('is no change if it is the same', () => {
    expect(getChanges(startInfusion(), createDose(5, 'mcg/min'))).toBeNull();
  });
});

describe('a correction is refused', () => {
  it('if it changes nothing', () => {
    expect(getChanges(startWithCalcium(), createDose(1, 'g', 'IV'))).toBeNull();
  });

  it('with an amount outside the plausible range', () => {
    expect(getChanges(startArrest().press('epinephrine_iv'), createDose(10, 'mg'))).toBeNull();
  });

  it('for a note', () => {
    expect(getChanges(startArrest().addNote('Family called'), createDose(1, 'mg'))).toBeNull();
  });
});
