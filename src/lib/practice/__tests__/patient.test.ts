import { startCase } from '../../../../test/support/case-driver';

describe('the strip', () => {
  it('is shown from the start until the rhythm is named', () => {
    const driver = startCase('vf');
    expect(driver.waveformId).toBe('coarse_vf');

    expect(driver.wait(5).press('shockable').waveformId).toBeNull();
  });

  it('returns with the rhythm check, and not with the pre-charge', () => {
    const driver = startCase('vf').deliverShocks('0:10');

    expect(driver.waitUntil('2:09').waveformId).toBeNull();
    expect(driver.waitUntil('2:10').waveformId).toBe('coarse_vf');
  });

  it('stays after a wrong reading', () => {
    expect(startCase('asystole').wait(5).press('shockable').waveformId).toBe('asystole');
  });

  it('returns when the reading is undone', () => {
    expect(startCase('vf').wait(5).press('shockable').wait(2).undoLast().waveformId).toBe(
      'coarse_vf',
    );
  });

  it('has two rhythm buttons that look alike', () => {
    const driver = startCase('vf');

    expect(driver.getButton('shockable')?.variant).toBe(driver.getButton('nonshockable')?.variant);
  });
});

describe('the patient', () => {
  it('shows a pulse only at the check after the shock that worked', () => {
    const driver = startCase('vf').deliverShocks('0:10', '2:15');

    expect(driver.waitUntil('4:14').message).not.toMatch(/pulse/);
    expect(driver.waitUntil('4:15').message).toMatch(/carotid pulse/);
  });

  it('responds to a shock that is logged late as to one logged at once', () => {
    const driver = startCase('vf').deliverShocks('0:10').waitUntil('3:15').logEvent('shock', 60);

    expect(driver.waitUntil('4:15').waveformId).toBe('narrow');
    expect(driver.mistakes).toEqual([]);
  });

  it('stays in VF if that shock is struck out', () => {
    const driver = startCase('vf').deliverShocks('0:10', '2:15').waitUntil('4:20');

    expect(driver.strikeEntry('Shock 2').waveformId).toBe('coarse_vf');
  });

  it('gains nothing from a second shock in one cycle', () => {
    const driver = startCase('refractory_vf').deliverShocks('0:10').waitUntil('0:30');

    expect(driver.logEvent('shock').waitUntil('2:30').waveformId).toBe('coarse_vf');
  });

  it('stays in refractory VF without drugs', () => {
    const driver = startCase('refractory_vf').deliverShocks('0:10', '2:15', '4:20', '6:25', '8:30');

    expect(driver.waitUntil('10:30').waveformId).toBe('fine_vf');
  });

  it('goes from untreated VF to asystole', () => {
    expect(startCase('vf').waitUntil('8:00').waveformId).toBe('asystole');
  });

  it('arrests sooner from anaphylaxis without IM epinephrine', () => {
    expect(startCase('anaphylaxis').waitUntil('4:00').message).toMatch(/no pulse/);
    expect(startCase('anaphylaxis').press('epinephrine_im').waitUntil('4:00').message).toMatch(
      /stridor/,
    );
  });

  it('is the same after a relaunch', () => {
    const driver = startCase('vf').deliverShocks('0:10', '2:15');

    expect(driver.relaunch(125).waveformId).toBe('narrow');
  });
});

describe('the team', () => {
  it('reports a new finding in each cycle', () => {
    const driver = startCase('high_potassium').waitUntil('0:10').press('nonshockable');
    expect(driver.message).toMatch(/dialysis/);

    expect(driver.waitUntil('2:15').press('nonshockable').message).toMatch(/potassium 8.1/);
  });

  it('answers a treatment for 15 s', () => {
    const driver = startCase('anaphylaxis').press('trigger_removed');

    expect(driver.wait(14).message).toMatch(/antibiotic is stopped/);
    expect(driver.wait(1).message).toMatch(/Hives/);
  });
});
