import { startCase } from '../../../../test/support/case-driver';

describe('a wrong rhythm', () => {
  const misreadVf = () => startCase('vf').wait(5).press('nonshockable');

  it('has feedback at once, which stays until it is put right', () => {
    const driver = misreadVf();
    expect(driver.message).toBe('misread_vf');
    expect(driver.wait(60).message).toBe('misread_vf');

    expect(driver.press('shockable').message).toMatch(/Compressions are going/);
  });

  it('is the only mistake if it is put right in the middle of the cycle', () => {
    expect(misreadVf().deliverShocks('0:50').mistakes).toEqual(['misread_vf']);
  });

  it('is no mistake as a slip', () => {
    expect(misreadVf().wait(3).press('shockable').mistakes).toEqual([]);
  });

  it('is no mistake once it is undone', () => {
    const driver = misreadVf().wait(3).undoLast();

    expect(driver.mistakes).toEqual([]);
    expect(driver.message).toBe('No pulse. The pads are on.');
  });

  it('loses its feedback at the next check, so that the strip is read afresh', () => {
    expect(misreadVf().wait(120).message).toBe('No pulse. The pads are on.');
  });
});

test('a shock in asystole has feedback at once', () => {
  expect(startCase('asystole').deliverShocks('0:05').message).toBe('shocked_asystole');
});

test('an early dose has feedback at once, for 15 s', () => {
  const driver = startCase('asystole').wait(5).press('nonshockable', 'epinephrine_iv');

  expect(driver.wait(60).pressAndConfirm('epinephrine_iv').message).toBe('early_dose');
  expect(driver.wait(15).message).not.toBe('early_dose');
});

test('a late entry is judged at its own time, and has feedback when it is entered', () => {
  const driver = startCase('asystole').wait(5).press('nonshockable', 'epinephrine_iv');

  expect(driver.waitUntil('3:30').logEvent('epinephrine_iv_1', 120).message).toBe('early_dose');
});

test('epinephrine in asystole is no mistake before the rhythm is logged', () => {
  expect(startCase('asystole').wait(5).press('epinephrine_iv').mistakes).toEqual([]);
});

describe('after the third shock', () => {
  const deliverThreeShocks = () => startCase('refractory_vf').deliverShocks('0:10', '2:15', '4:20');

  it('lidocaine is as right as amiodarone', () => {
    expect(deliverThreeShocks().wait(5).press('lidocaine').mistakes).toEqual([]);
  });

  it('the second-dose amount is a mistake', () => {
    expect(deliverThreeShocks().wait(5).logEvent('amiodarone_2').mistakes).toEqual([
      'wrong_amount',
    ]);
  });
});

test('"Cardiac arrest" with a pulse has feedback, and "ROSC" puts it right', () => {
  const driver = startCase('anaphylaxis').wait(5).press('cardiac_arrest');
  expect(driver.wait(30).message).toBe('false_arrest');

  expect(driver.press('rosc').mistakes).toEqual(['false_arrest']);
});

test('a shock with a pulse is named', () => {
  expect(startCase('anaphylaxis').wait(5).logEvent('shock').message).toBe('shocked_pulse');
});

test('"Pulse lost" after a false ROSC shows the strip again', () => {
  const driver = startCase('vf').deliverShocks('0:10').wait(20).press('rosc').wait(5);

  expect(driver.press('pulse_lost').waveformId).toBe('coarse_vf');
});
