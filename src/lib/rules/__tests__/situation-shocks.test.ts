import { startArrest } from '../../../../test/support/session-driver';

const listTitles = (driver) =>
  driver.services.notifications.scheduled.map(({ title }) => title).join();

describe('under 30 °C', () => {
  const startAfterOneShock = () =>
    startArrest().markSituations('hypothermia').deliverShocks('0:10');
  const startDeferred = () => startAfterOneShock().waitUntil('2:12').press('shockable');

  it('orders the first shock', () => {
    expect(startArrest().markSituations('hypothermia').press('shockable').prompt.kind).toBe(
      'shock',
    );
  });

  it('answers a later "Shockable" with CPR', () => {
    expect(startDeferred().prompt.headline).toBe('Resume CPR, shock deferred');
  });

  it('keeps the button of the deferred shock, with the reason', () => {
    expect(startDeferred().wait(100).getButton('shock_delivered')).toMatchObject({
      variant: 'neutral',
      caption: 'Deferred: under 30 °C',
    });
  });

  it('logs a shock that is given all the same, in the same cycle', () => {
    const { state } = startDeferred().wait(5).press('shock_delivered');

    expect([state.shockTimesMs.length, state.cycleCount]).toEqual([2, 2]);
  });

  it('raises no alert for the deferred shock or a pre-charge', () => {
    expect(listTitles(startDeferred())).not.toMatch(/shock|charge/i);
  });

  it('prompts no pre-charge', () => {
    expect(startAfterOneShock().waitUntil('2:00').prompt.kind).toBe('coaching');
  });

  it('does not ask to disarm after a cycle without a pre-charge', () => {
    expect(
      startAfterOneShock().waitUntil('2:12').press('nonshockable').prompt.dialogue,
    ).not.toContain('Disarm');
  });

  it('asks at each rhythm check whether it still applies', () => {
    const driver = startAfterOneShock().waitUntil('2:10');

    expect(driver.prompt.hint.lines).toEqual(['Still under 30 °C?']);
    expect(driver.collectSpeech(25).join(' ')).toContain('Still under 30 °C?');
  });

  it('withdraws an open order when it is marked', () => {
    const driver = startArrest()
      .deliverShocks('0:10')
      .waitUntil('2:12')
      .press('shockable')
      .wait(20);

    expect(driver.markSituations('hypothermia').speech).toContain('Disarm if charged. Resume CPR.');
  });

  it('orders no shock when it is cleared, until the next "Shockable"', () => {
    const driver = startDeferred().wait(20).clearSituation('hypothermia');

    expect(driver.getButton('shock_delivered')).toBeUndefined();
    expect(driver.wait(5).press('shockable').prompt.kind).toBe('shock');
  });

  it('orders one shock again after a period with a pulse', () => {
    const driver = startAfterOneShock().wait(30).press('rosc').wait(30).press('pulse_lost');

    expect(driver.wait(5).press('shockable').prompt.kind).toBe('shock');
  });
});

describe('after heart surgery', () => {
  const startStack = (...times: string[]) =>
    startArrest()
      .markSituations('heart_surgery')
      .deliverShocks(...times);

  it.each([[['0:10']], [['0:10', '0:25']]])('checks the rhythm after the shocks at %j', (times) => {
    const driver = startStack(...times);

    expect(driver.prompt.headline).toBe('Check the rhythm now');
    expect(driver.getButton('shockable').variant).toBe('danger');
  });

  it('times the pause of that check', () => {
    expect(startStack('0:10').wait(4).mainTimer).toMatchObject({ label: 'checkDue', seconds: 4 });
  });

  it('orders one shock for "Shockable" within 60 s', () => {
    expect(startStack('0:10').wait(8).press('shockable').prompt.kind).toBe('shock');
  });

  it('resumes CPR after the third shock', () => {
    expect(startStack('0:10', '0:25', '0:40').speech).toMatch(/^Resume CPR/);
  });

  it('orders no fourth shock within 60 s', () => {
    expect(startStack('0:10', '0:25', '0:40').wait(8).press('shockable').prompt.kind).toBe(
      'shock_question',
    );
  });

  it('limits the pause to 10 s if no rhythm is pressed', () => {
    const driver = startStack('0:10').wait(10);

    expect(driver.prompt.headline).toBe('If no pulse: resume compressions');
    expect(driver.services.audioCues.tones.at(-1)).toBe('cue');
  });

  it('returns to coaching after 30 s', () => {
    expect(startStack('0:10').wait(30).prompt.kind).toBe('coaching');
  });

  it('begins a due drug with "If no pulse:" during the check', () => {
    expect(startStack('0:10', '0:25').prompt.hint.lines[0]).toMatch(/^If no pulse: epinephrine/);
  });

  it('does not pause CPR for a shock from before it was marked', () => {
    const driver = startArrest().deliverShocks('0:10').wait(5).markSituations('heart_surgery');

    expect(driver.prompt.kind).not.toBe('rhythm_check');
  });

  it('orders three shocks and no more under 30 °C', () => {
    const driver = startStack().markSituations('hypothermia').deliverShocks('0:10', '0:25');

    expect(driver.wait(8).press('shockable').prompt.kind).toBe('shock');
    expect(driver.press('shock_delivered').wait(120).press('shockable').prompt.kind).toBe(
      'resume_cpr',
    );
  });
});
