import { startCase } from '../../../../test/support/case-driver';
import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

describe('"Skip ahead"', () => {
  it('stops at the pre-charge', () => {
    const driver = startArrest({ isPractice: true }).deliverShocks('0:10');

    expect(driver.runCommand({ type: 'skip_ahead' }).prompt.kind).toBe('precharge');
  });

  it('goes from the pre-charge to the rhythm check', () => {
    const driver = startCase('vf').deliverShocks('0:10').skipAhead().skipAhead();

    expect(driver.getReminders()).toEqual(['2:10 Rhythm check / switch compressor']);
  });

  it('stops at a dose that becomes due in the cycle', () => {
    const driver = startCase('asystole').wait(5).press('nonshockable', 'epinephrine_iv');
    driver.waitUntil('2:10').press('nonshockable').skipAhead();

    expect(driver.nowMs).toBe(driver.getTimeMs('3:05'));
  });

  it('stops when the patient changes, though no reminder is due', () => {
    expect(startCase('anaphylaxis').press('epinephrine_im').skipAhead().message).toMatch(/stridor/);
  });

  it('does nothing when nothing is coming', () => {
    const driver = startAnaphylaxis({ isPractice: true }).press('improving');

    expect(driver.tryCommand({ type: 'skip_ahead' })).toBe('ignored');
  });

  it('does nothing in a real session', () => {
    expect(startArrest().deliverShocks('0:10').tryCommand({ type: 'skip_ahead' })).toBe('ignored');
  });
});
