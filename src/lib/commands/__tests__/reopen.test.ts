import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

/** Non-shockable and epinephrine at 0:00. It is now 1:00. */
const startInArrest = () => startArrest().press('nonshockable', 'epinephrine_iv').wait(60);

describe('"Reopen"', () => {
  it.each([
    [1799, 'applied'],
    [1800, 'ignored'],
  ])('%d s after the end is %s', (delaySec, result) => {
    const driver = startInArrest()
      .endSession('terminated')
      .advanceTime(delaySec * 1000);

    expect(driver.tryCommand({ type: 'reopen' })).toBe(result);
  });

  it('returns to the same cycle of an arrest that was terminated by mistake', () => {
    const driver = startInArrest().endSession('terminated').wait(10).reopenSession();

    expect(driver.mainTimer).toMatchObject({ cycleNumber: 1, seconds: 50 });
    expect(driver.services.audioCues.metronome).not.toBeNull();
  });

  it('sounds and logs a rhythm check that fell due meanwhile', () => {
    const driver = startInArrest().endSession('terminated').waitUntil('2:30').reopenSession();

    expect(driver.services.audioCues.tones.at(-1)).toBe('rhythm_check');
    expect(driver.getReminders()).toEqual(['2:30 Rhythm check / switch compressor']);
  });

  it('returns to post-arrest care if the arrest ended with the outcome ROSC', () => {
    expect(startInArrest().endSession('rosc').reopenSession().state.stepId).toBe('post_arrest');
  });

  it('returns to observation', () => {
    const driver = startAnaphylaxis().press('epinephrine_im', 'improving').endSession('stabilized');

    expect(driver.reopenSession().state.stepId).toBe('observe');
  });

  it('leaves the end and the reopening in the log', () => {
    expect(startInArrest().endSession('terminated').reopenSession().copiedText).toMatch(
      /Outcome: In progress[^]*Code ended: Terminated\n.*Code reopened$/,
    );
  });

  it('is refused while another session is active', () => {
    const driver = startInArrest().endSession('rosc');
    const { record } = driver;
    driver.store.startSession({ protocolId: 'acls', isPractice: false });

    expect(driver.store.dispatchToInactive(record, { type: 'reopen' })).toBe(record);
  });

  it('can be undone', () => {
    const driver = startInArrest().endSession('transferred').wait(60).reopenSession().undoLast();

    expect(driver.store.active).toBeNull();
    expect(driver.state.outcome).toBe('transferred');
  });

  it('cannot be struck out while a later entry stands', () => {
    const driver = startInArrest().endSession('terminated').wait(5).reopenSession().press('access');

    expect(() => driver.strikeEntry('Code reopened')).toThrow('Refused');
  });
});

describe('"Pulse lost"', () => {
  const reopen = { isPulseLost: true };

  it.each(['rosc', 'transferred'])('starts CPR after a ROSC and the outcome %s', (outcome) => {
    const driver = startInArrest()
      .press('rosc')
      .endSession(outcome)
      .wait(600)
      .reopenSession(reopen);

    expect(driver.state).toMatchObject({ stepId: 'start_cpr', endedAtMs: null, outcome: null });
  });

  it('continues the drug totals', () => {
    const driver = startInArrest().endSession('rosc').wait(600).reopenSession(reopen);

    expect(driver.press('epinephrine_iv').actionTexts.at(-1)).toContain('(dose 2)');
  });

  it('starts a new arrest even if "ROSC" was never pressed', () => {
    const driver = startInArrest().endSession('rosc').wait(600).reopenSession(reopen);

    expect(driver.wait(30).press('rosc').tiles[0].seconds).toBe(90);
  });

  it('is refused without a ROSC', () => {
    expect(() => startInArrest().endSession('terminated').reopenSession(reopen)).toThrow('Refused');
  });
});

it('an ended session accepts no new action', () => {
  expect(startInArrest().endSession('terminated').tryPress('access')).toBe('ignored');
});
