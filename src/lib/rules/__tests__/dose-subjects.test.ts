import { loadContent } from '@/lib/protocols/load-content';
import { formatQuantity } from '@/lib/quantity';
import {
  getDrugSubject,
  getEntrySubject,
  resolveTypedDrug,
  resolveTypedInfusion,
} from '@/lib/rules/dose-subjects';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const content = loadContent(BUNDLED_PROTOCOL_FILES);
const ALL_ROUTES = ['IV', 'IO', 'IM', 'nasal', 'nebulized'];

const getSubject = (drugId: string) =>
  getDrugSubject(content.drugs.find(({ id }) => id === drugId));
const listUnits = ({ ranges }) => ranges.map(({ unit }) => unit);

describe('a drug of the table', () => {
  it.each([
    ['epinephrine_iv', []],
    ['epinephrine_im', ['0.3 mg', '0.5 mg']],
    ['amiodarone', []],
    ['lidocaine', ['50 mg', '75 mg', '100 mg', '150 mg']],
    ['calcium', ['1 g', '2 g', '3 g']],
  ])('%s has the one-tap amounts %j', (drugId, amounts) => {
    expect(getSubject(drugId).commonAmounts.map(formatQuantity)).toEqual(amounts);
  });

  it.each([
    ['epinephrine_iv', ['IV', 'IO']],
    ['epinephrine_im', ['IM']],
    ['amiodarone', ['IV', 'IO']],
    ['naloxone', ALL_ROUTES],
  ])('%s has the routes %j', (drugId, routes) => {
    expect(getSubject(drugId).routes).toEqual(routes);
  });
});

describe('a typed drug', () => {
  it.each([
    ['Adrenaline', 'IV', 'epinephrine_iv'],
    ['Adrenaline', 'IM', 'epinephrine_im'],
    ['Epinephrine', 'nasal', 'named:epinephrine'],
    ['Epinephrine', 'nebulized', 'named:epinephrine'],
    ['Levophed', 'IV', 'named:levophed'],
    ['Cordarone', 'IV', 'amiodarone'],
    ['NALOXONE', 'nasal', 'naloxone'],
  ])('%s %s counts as %s', (name, route, drugId) => {
    expect(resolveTypedDrug(content, { name, route }).drugId).toBe(drugId);
  });

  it('keeps every route on offer, since the route decides which drug it is', () => {
    expect(resolveTypedDrug(content, { name: 'Epinephrine' }).routes).toEqual(ALL_ROUTES);
  });

  it('that is not in the table takes any unit of an amount', () => {
    expect(listUnits(resolveTypedDrug(content, { name: 'Esmolol' }))).toEqual([
      'mg',
      'mcg',
      'g',
      'mL',
      'units',
      'mEq',
    ]);
  });

  it('that is not in the table suggests no amount', () => {
    expect(resolveTypedDrug(content, { name: 'Esmolol' }).commonAmounts).toEqual([]);
  });
});

describe('a typed infusion', () => {
  it.each([
    ['Levophed', 'norepinephrine', 'Norepinephrine'],
    ['DOPAMINE', 'dopamine', 'Dopamine'],
    ['Vasopressin', 'named:vasopressin', 'Vasopressin'],
  ])('%s counts as %s', (typedName, drugId, name) => {
    expect(resolveTypedInfusion(content, { name: typedName })).toMatchObject({ drugId, name });
  });

  it('of a drug in the catalog takes the units of that drug', () => {
    expect(listUnits(resolveTypedInfusion(content, { name: 'Dopamine' }))).toEqual([
      'mcg/kg/min',
      'mL/h',
    ]);
  });

  it('of another drug takes any unit of a rate', () => {
    expect(listUnits(resolveTypedInfusion(content, { name: 'Vasopressin' }))).toEqual([
      'mcg/kg/min',
      'mcg/min',
      'mg/h',
      'units/min',
      'units/h',
      'mL/h',
    ]);
  });

  it('of another drug suggests no rate and no route', () => {
    expect(resolveTypedInfusion(content, { name: 'Vasopressin' })).toMatchObject({
      commonAmounts: [],
      routes: [],
    });
  });
});

it.each([
  ['drug', resolveTypedDrug],
  ['infusion', resolveTypedInfusion],
])('a typed %s has an empty name until one is typed', (_name, resolveSubject) => {
  expect(resolveSubject(content, {}).name).toBe('');
});

describe('the subject of a logged entry', () => {
  const getLastSubject = ({ record }) => getEntrySubject(content, record.log.at(-1));

  it('keeps the exact name of an unprompted drug', () => {
    expect(getLastSubject(startArrest().giveOption('calcium'))).toMatchObject({
      drugId: 'calcium',
      name: 'Calcium chloride',
    });
  });

  it('has the name in the table for a prompted drug, which holds no route', () => {
    expect(getLastSubject(startAnaphylaxis().press('epinephrine_im')).name).toBe('Epinephrine');
  });

  it.each([
    ['a dose that is struck out', () => startArrest().press('epinephrine_iv').undoLast()],
    ['a note', () => startArrest().addNote('Family called')],
    ['a procedure', () => startArrest().press('access')],
    [
      'the stop of an infusion',
      () => startArrest().logEvent('epinephrine_infusion').logEvent('infusion_stopped'),
    ],
  ])('is null for %s', (_name, startSession) => {
    expect(getLastSubject(startSession())).toBeNull();
  });
});
