import { startArrest } from '../../../../test/support/session-driver';

describe('"Non-shockable" that a shock follows within 10 s', () => {
  const startWithSlip = (delaySec = 10) =>
    startArrest().press('nonshockable').wait(delaySec).logEvent('shock');

  it('makes no drug due', () => {
    expect(startWithSlip().dueDoses).toEqual([]);
  });

  it('is neither a cycle nor the first rhythm', () => {
    expect(startWithSlip().state).toMatchObject({ cycleCount: 1, firstRhythm: 'shockable' });
  });

  it('stays in the log until it is struck out', () => {
    const driver = startWithSlip();

    expect(driver.copiedText).toContain('Non-shockable');
    expect(driver.strikeEntry('Non-shockable').copiedText).not.toContain('Non-shockable');
  });

  it('counts if the shock is 11 s later', () => {
    expect(startWithSlip(11).state).toMatchObject({ cycleCount: 2, firstRhythm: 'nonshockable' });
  });

  it('counts again if the shock is undone', () => {
    expect(startWithSlip().undoLast().dueDoses).toEqual(['epinephrine_iv 1 mg due']);
  });
});

it.each([
  ['nonshockable', 'shockable'],
  ['shockable', 'nonshockable'],
])('%s that %s follows within 10 s counts toward nothing', (slipId, actionId) => {
  const { state } = startArrest().press(slipId).wait(10).press(actionId);

  expect(state).toMatchObject({ cycleCount: 1, firstRhythm: actionId });
});

it('"Shockable" is no slip if a shock lies between it and the next rhythm', () => {
  const { state } = startArrest().deliverShocks('0:00').wait(5).press('nonshockable');

  expect(state).toMatchObject({ cycleCount: 2, firstRhythm: 'shockable' });
});

it('a rhythm is no slip if a ROSC lies between it and the next', () => {
  const driver = startArrest()
    .press('nonshockable', 'rosc')
    .wait(2)
    .press('pulse_lost', 'shockable');

  expect(driver.state.firstRhythm).toBe('nonshockable');
});
