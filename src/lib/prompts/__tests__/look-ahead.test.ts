import { startArrest } from '../../../../test/support/session-driver';

const getLines = (driver: ReturnType<typeof startArrest>) => driver.prompt.hint?.lines ?? [];

/** Epinephrine at 2:00 and amiodarone at 4:00, with shock 3. */
function startWithBothGiven() {
  const driver = startArrest().deliverShocks('0:00', '2:00').press('epinephrine_iv');
  return driver.deliverShocks('4:00').press('amiodarone');
}

it('names epinephrine for after shock 2', () => {
  expect(getLines(startArrest().deliverShocks('0:00'))).toEqual([
    'If still VF: shock 2, then epinephrine 1 mg IV/IO',
  ]);
});

it('names amiodarone for after shock 3, and the time of the next epinephrine', () => {
  const driver = startArrest().deliverShocks('0:00', '2:00').press('epinephrine_iv').wait(50);

  expect(getLines(driver)).toEqual([
    'If still VF: shock 3, then amiodarone 300 mg',
    'Next: epinephrine 1 mg IV/IO in 2:10',
  ]);
});

it('does not attribute a drug that is already due to the next shock', () => {
  expect(getLines(startArrest().deliverShocks('0:00', '2:00'))).toEqual([
    'If still VF: shock 3, then amiodarone 300 mg',
  ]);
});

it('names no drug for after shock 4', () => {
  expect(getLines(startWithBothGiven())[0]).toBe('If still VF: shock 4');
});

it('names the second amiodarone dose for after shock 5', () => {
  expect(getLines(startWithBothGiven().deliverShocks('6:00'))[0]).toBe(
    'If still VF: shock 5, then amiodarone 150 mg',
  );
});

it('does not name a dose whose interval outlasts the cycle', () => {
  expect(getLines(startWithBothGiven().deliverShocks('4:30'))[0]).toBe('If still VF: shock 5');
});

it('names the earliest of two pending doses', () => {
  const driver = startWithBothGiven().deliverShocks('4:30', '5:00');

  expect(getLines(driver.press('epinephrine_iv'))[1]).toBe('Next: amiodarone 150 mg in 2:00');
});

it('names epinephrine when it is the earlier of two pending doses', () => {
  const driver = startWithBothGiven().deliverShocks('4:10', '4:20');

  expect(getLines(driver)[1]).toBe('Next: epinephrine 1 mg IV/IO in 0:40');
});

it('names no shock in a non-shockable rhythm', () => {
  expect(getLines(startArrest().press('nonshockable', 'epinephrine_iv'))).toEqual([
    'Next: epinephrine 1 mg IV/IO in 3:00',
  ]);
});

it('names no further shock while one is unanswered', () => {
  expect(getLines(startArrest().press('shockable').wait(35))).toEqual([]);
});

it('is empty during a rhythm check', () => {
  expect(getLines(startArrest().deliverShocks('0:00').wait(120))).toEqual([]);
});
