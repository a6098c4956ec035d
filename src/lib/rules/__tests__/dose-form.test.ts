import { loadContent } from '@/lib/protocols/load-content';
import { createEntryDraft, getDraftUnit, readDoseDraft } from '@/lib/rules/dose-form';
import { getEntrySubject, resolveTypedDrug, resolveTypedInfusion } from '@/lib/rules/dose-subjects';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

import { createDose, logDose } from '../../../../test/support/record-commands';
import { startArrest } from '../../../../test/support/session-driver';

const content = loadContent(BUNDLED_PROTOCOL_FILES);

const readTypedDrug = (draft) => readDoseDraft(resolveTypedDrug(content, draft), draft);
const readTypedInfusion = (draft) => readDoseDraft(resolveTypedInfusion(content, draft), draft);

describe('the form', () => {
  it('gives the name, the amount with its unit, and the route', () => {
    expect(readTypedDrug({ name: 'Calcium', amount: '500', unit: 'mg', route: 'IO' })).toEqual({
      name: 'Calcium',
      quantity: { value: 500, unit: 'mg' },
      route: 'IO',
    });
  });

  it('reads an amount in the first unit of the drug until another is chosen', () => {
    expect(readTypedDrug({ name: 'Calcium', amount: '1' }).quantity).toEqual({
      value: 1,
      unit: 'g',
    });
  });

  it('falls back to mg for a drug without ranges', () => {
    expect(getDraftUnit({ ranges: [] }, { amount: '' })).toBe('mg');
  });

  it.each(['', '  '])('gives no quantity for the amount %j', (amount) => {
    expect(readTypedDrug({ name: 'Calcium', amount })).toEqual({ name: 'Calcium' });
  });

  it.each([
    ['name_missing', { name: ' ', amount: '1' }],
    ['name_too_long', { name: 'x'.repeat(61), amount: '1' }],
    ['name_is_infusion', { name: 'Esmolol drip', amount: '1' }],
    ['amount_missing', { name: 'Amiodarone', amount: '' }],
    ['ambiguous', { name: 'Calcium', amount: '1,000' }],
    ['unit_not_accepted', { name: 'Amiodarone', amount: '300', unit: 'mcg' }],
    ['route_missing', { name: 'Epinephrine', amount: '1' }],
  ])('has the error %s for %j', (error, draft) => {
    expect(readTypedDrug(draft)).toBe(error);
  });

  it('accepts a name of 60 characters', () => {
    const name = 'x'.repeat(60);

    expect(readTypedDrug({ name, amount: '' })).toEqual({ name });
  });

  it('of an infusion accepts the word "drip"', () => {
    expect(readTypedInfusion({ name: 'Esmolol drip', amount: '' })).toEqual({
      name: 'Esmolol drip',
    });
  });
});

describe.each([
  ['Epinephrine', 'IV', 'mg', 0.005, 5],
  ['Epinephrine', 'IV', 'mcg', 5, 1000],
  ['Epinephrine', 'IM', 'mg', 0.05, 2],
  ['Epinephrine', 'IM', 'mcg', 50, 1000],
  ['Amiodarone', 'IV', 'mg', 25, 600],
  ['Lidocaine', 'IV', 'mg', 5, 500],
  ['Lidocaine', 'IV', 'mg/kg', 0.1, 3],
])('%s %s in %s', (name, route, unit, min, max) => {
  const readAmount = (value: number) =>
    readTypedDrug({ name, route, unit, amount: value.toFixed(4) });

  it.each([min, max])('accepts %d', (value) => {
    expect(readAmount(value).quantity).toEqual({ value, unit });
  });

  it.each([min - 0.001, max + 0.001])('refuses %d', (value) => {
    expect(readAmount(value)).toBe('out_of_range');
  });
});

describe('the form of a logged entry', () => {
  function createDraft(driver, textStart: string) {
    const entry = driver.getEntry(textStart);
    return createEntryDraft(getEntrySubject(content, entry), entry);
  }

  it('starts with its amount, unit and route', () => {
    const driver = logDose(startArrest(), 'naloxone', createDose(400, 'mcg', 'IM'));

    expect(createDraft(driver, 'Naloxone')).toEqual({ amount: '400', unit: 'mcg', route: 'IM' });
  });

  it('starts with the amount of a button', () => {
    expect(createDraft(startArrest().press('epinephrine_iv'), 'Epinephrine')).toEqual({
      amount: '1',
      unit: 'mg',
    });
  });

  it('starts empty for a range of amounts and a choice of routes', () => {
    expect(createDraft(startArrest().giveOption('magnesium'), 'Magnesium')).toEqual({ amount: '' });
  });

  it('starts with the rate of an infusion', () => {
    const driver = logDose(startArrest(), 'epinephrine_infusion', createDose(5, 'mcg/min'));

    expect(createDraft(driver, 'Epinephrine')).toEqual({ amount: '5', unit: 'mcg/min' });
  });
});
