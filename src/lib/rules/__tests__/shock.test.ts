import { startArrest } from '../../../../test/support/session-driver';

describe('a shock', () => {
  it('is prompted with the first-shock energy', () => {
    expect(startArrest().press('shockable').prompt).toMatchObject({
      title: 'Shock 1',
      headline: 'Charge, clear, shock',
      detail:
        'Biphasic: manufacturer’s dose (e.g. 120–200 J), maximum if unknown. Monophasic: 360 J',
    });
  });

  it('is prompted at the same or a higher energy after the first', () => {
    const { prompt } = startArrest().deliverShocks('0:00').wait(120).press('shockable');

    expect(prompt.title).toBe('Shock 2');
    expect(prompt.detail).toBe('Biphasic: the same energy or higher. Monophasic: 360 J');
  });

  it('can be logged once for each "Shockable" press', () => {
    const driver = startArrest().deliverShocks('0:00').wait(5);

    expect(driver.tryPress('shock_delivered')).toBe('ignored');
  });

  it('is no longer prompted after a non-shockable rhythm', () => {
    const driver = startArrest().press('shockable').wait(5).press('nonshockable').wait(60);

    expect(driver.getButton('shock_delivered')).toBeUndefined();
    expect(driver.getReminders()).toEqual([]);
  });

  it('is reported as not logged after 30 s', () => {
    const driver = startArrest().press('shockable');

    expect(driver.waitUntil('0:29.999').prompt.kind).toBe('shock');
    expect(driver.waitUntil('0:30').prompt).toMatchObject({
      kind: 'shock_unanswered',
      headline: 'No shock logged',
      dialogue: 'If given, log it. If not, shock now.',
      detail: expect.stringContaining('120–200 J'),
    });
    expect(driver.getReminders()).toEqual(['0:30 No shock logged']);
    expect(driver.services.audioCues.tones).toEqual(['overdue']);
  });

  it('stays visible, with its button, under a prompt of higher priority', () => {
    const driver = startArrest().press('shockable').waitUntil('1:59');

    expect(driver.prompt).toMatchObject({
      kind: 'precharge',
      hint: { lines: ['No shock logged'] },
    });
    expect(driver.getButton('shock_delivered')).toMatchObject({ variant: 'danger', icon: 'shock' });
  });

  it('is no longer ordered from the next rhythm check', () => {
    const driver = startArrest().press('shockable').waitUntil('2:00');

    expect(driver.getButton('shock_delivered')).toBeUndefined();
    expect(driver.waitUntil('2:40').prompt.headline).not.toMatch(/shock/i);
  });

  it.each([
    ['0:00', 'Charge, and compress until charged. Everyone clear. Shock.'],
    ['2:05', 'Charged? Everyone clear. Shock.'],
    ['2:30', 'Charge, and compress until charged. Everyone clear. Shock.'],
  ])('at %s is spoken as "%s"', (time, speech) => {
    const driver = time === '0:00' ? startArrest() : startArrest().deliverShocks('0:00');

    expect(driver.waitUntil(time).press('shockable').speech).toBe(speech);
  });

  it.each([
    [[], 'Set 150 J'],
    [['0:00'], 'Set 200 J'],
    [['0:00', '2:00'], 'Set 200 J'],
  ])('after the shocks %j names the energy that is set: %s', (times, energy) => {
    const driver = startArrest({ settings: { shockEnergiesJ: [150, 200] } }).deliverShocks(
      ...times,
    );
    driver.wait(90).press('shockable');

    expect(driver.prompt.detail).toBe(energy);
    expect(driver.speech).toContain(`${energy}.`);
  });

  it('is logged without the energy that is set', () => {
    const driver = startArrest({ settings: { shockEnergiesJ: [150] } }).deliverShocks('0:00');

    expect(driver.copiedText).toMatch(/Shock 1 delivered$/);
  });
});

describe('"Resume CPR"', () => {
  it('is offered for 15 s after a shock', () => {
    const driver = startArrest().deliverShocks('0:00');

    expect(driver.waitUntil('0:14.999').getButton('resume_cpr')).toBeDefined();
    expect(driver.waitUntil('0:15').getButton('resume_cpr')).toBeUndefined();
  });

  it('is not offered again after it is pressed', () => {
    const driver = startArrest().deliverShocks('0:00').press('resume_cpr');

    expect(driver.getButton('resume_cpr')).toBeUndefined();
  });

  it('is offered for as long as the Shock step lasts', () => {
    expect(startArrest().press('shockable').wait(90).getButton('resume_cpr')).toBeDefined();
  });

  it('leaves the shock on the card when it is pressed on the Shock step', () => {
    const driver = startArrest().press('shockable').wait(5).press('resume_cpr');

    expect(driver.prompt).toMatchObject({ title: 'Shock 1', headline: 'Shock as soon as ready' });
    expect(driver.getButton('shock_delivered')).toBeDefined();
  });

  it('does not postpone the report of a missing shock', () => {
    const driver = startArrest().press('shockable').wait(20).press('resume_cpr').wait(10);

    expect(driver.getReminders()).toEqual(['0:30 No shock logged']);
  });
});

describe('"Shockable" just after a logged shock', () => {
  const startWithQuestion = () =>
    startArrest()
      .deliverShocks('0:00')
      .waitUntil('2:03')
      .logEvent('shock')
      .wait(5)
      .press('shockable');

  it('asks, and orders no shock', () => {
    expect(startWithQuestion().speech).toBe(
      'Shock logged 0:05 ago. If it was given then, continue CPR. If not, shock now.',
    );
  });

  it('is in the cycle that the shock began', () => {
    expect(startWithQuestion().mainTimer).toMatchObject({ variant: 'running', cycleNumber: 2 });
  });

  it('offers "Shock delivered" without emphasis for 30 s', () => {
    const driver = startWithQuestion();

    expect(driver.wait(29).getButton('shock_delivered').variant).toBe('neutral');
    expect(driver.wait(1).getButton('shock_delivered')).toBeUndefined();
  });

  it('is not followed by "No shock logged"', () => {
    expect(
      startWithQuestion()
        .wait(60)
        .getReminders(/No shock/),
    ).toEqual([]);
  });

  it('is answered by "Resume CPR"', () => {
    expect(startWithQuestion().press('resume_cpr').getButton('shock_delivered')).toBeUndefined();
  });

  it('orders a shock if there was a ROSC between', () => {
    const driver = startArrest().deliverShocks('0:00').wait(10).press('rosc').wait(10);

    expect(driver.press('pulse_lost', 'shockable').prompt.kind).toBe('shock');
  });
});

describe('the order to disarm', () => {
  it.each(['nonshockable', 'rosc'])('follows a pre-charge and %s, in both modes', (actionId) => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('1:45').press(actionId);

    expect(driver.speech).toContain('Disarm the defibrillator.');
    expect(driver.prompt.cue).toContain('Disarm the defibrillator.');
  });

  it('follows a "Shockable" that was pressed by mistake', () => {
    expect(startArrest().press('shockable').wait(4).press('nonshockable').speech).toContain(
      'Disarm',
    );
  });

  it.each(['nonshockable', 'rosc'])('does not follow %s before the pre-charge', (actionId) => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('1:44').press(actionId);

    expect(driver.prompt.dialogue).not.toContain('Disarm');
  });
});
