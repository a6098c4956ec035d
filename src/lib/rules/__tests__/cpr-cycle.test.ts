import { startArrest } from '../../../../test/support/session-driver';

const STEP_PRESSES = {
  start_cpr: [],
  shock: ['shockable'],
  cpr_shockable: ['shockable', 'shock_delivered'],
  cpr_nonshockable: ['nonshockable'],
};

describe.each(Object.entries(STEP_PRESSES))('the step %s', (stepId, presses) => {
  it('offers both rhythms, epinephrine and ROSC', () => {
    const driver = startArrest().press(...presses);

    expect(driver.state.stepId).toBe(stepId);
    expect(driver.buttons.map(({ actionId }) => actionId)).toEqual(
      expect.arrayContaining(['shockable', 'nonshockable', 'epinephrine_iv', 'rosc']),
    );
  });

  it('runs the metronome', () => {
    expect(startArrest().press(...presses).services.audioCues.metronome.bpm).toBe(110);
  });
});

describe('"Start CPR"', () => {
  it('holds the CPR timer at 2:00', () => {
    expect(startArrest().wait(200).mainTimer).toEqual({
      label: 'cprWaiting',
      variant: 'running',
      seconds: 120,
      remainingFraction: 1,
    });
  });

  it('asks for the rhythm every 60 s until one is logged', () => {
    const driver = startArrest().waitUntil('3:30').press('nonshockable').waitUntil('5:00');

    expect(driver.getReminders()).toEqual([
      '1:00 Check rhythm',
      '2:00 Check rhythm',
      '3:00 Check rhythm',
    ]);
    expect(driver.services.audioCues.tones.slice(0, 3)).toEqual(Array(3).fill('rhythm_check'));
  });

  it('changes its headline with the first reminder', () => {
    const driver = startArrest();

    expect(driver.waitUntil('0:59').prompt).toMatchObject({ kind: 'step', headline: 'Start CPR' });
    expect(driver.waitUntil('1:00').prompt).toMatchObject({
      kind: 'rhythm_check',
      title: 'No pulse',
      headline: 'Check rhythm',
    });
  });

  it('speaks each repeated reminder', () => {
    expect(startArrest().waitUntil('2:00').services.audioCues.utterances).toHaveLength(3);
  });

  it('highlights both rhythm buttons', () => {
    const driver = startArrest();

    expect(driver.getButton('shockable').variant).toBe('danger');
    expect(driver.getButton('nonshockable').variant).toBe('primary');
  });
});

describe('the CPR timer', () => {
  it.each(['shockable', 'nonshockable', 'shock_delivered', 'resume_cpr'])(
    'is set to 2:00 by %s',
    (actionId) => {
      const driver = startArrest().press('shockable').wait(10);

      expect(driver.press(actionId).mainTimer.seconds).toBe(120);
    },
  );

  it.each(['epinephrine_iv', 'access', 'airway'])('is not reset by %s', (actionId) => {
    expect(startArrest().press('nonshockable').wait(30).press(actionId).mainTimer).toEqual({
      label: 'cprCycle',
      variant: 'running',
      seconds: 90,
      remainingFraction: 0.75,
      cycleNumber: 1,
    });
  });

  it('counts one cycle for each rhythm check', () => {
    const driver = startArrest().deliverShocks('0:00', '2:00').wait(120).press('nonshockable');

    expect(driver.mainTimer.cycleNumber).toBe(3);
  });

  it('shows 0:00 only when the cycle has ended', () => {
    const driver = startArrest().deliverShocks('0:00');

    expect(driver.waitUntil('1:59.999').mainTimer).toMatchObject({ label: 'cprCycle', seconds: 1 });
    expect(driver.waitUntil('2:00').mainTimer).toMatchObject({ label: 'checkDue', seconds: 0 });
  });

  it('waits at 0:00 and shows the time overdue', () => {
    expect(startArrest().deliverShocks('0:00').waitUntil('2:45').mainTimer).toEqual({
      label: 'checkDue',
      variant: 'alert',
      seconds: 0,
      remainingFraction: 0,
      overdueSec: 45,
    });
  });
});

describe('the end of a cycle', () => {
  it.each([
    ['1:44.999', 'coaching', 'Push 5–6 cm'],
    ['1:45', 'precharge', 'Next compressor'],
    ['1:59.999', 'precharge', 'Charge while we compress'],
    ['2:00', 'rhythm_check', 'Switch compressors'],
    ['2:09.999', 'rhythm_check', 'Switch compressors'],
    ['2:10', 'rhythm_check', 'Resume compressions'],
  ])('at %s prompts %s', (time, kind, dialogue) => {
    const { prompt } = startArrest().press('access').deliverShocks('0:00').waitUntil(time);

    expect(prompt.kind).toBe(kind);
    expect(prompt.dialogue).toContain(dialogue);
  });

  it('fires its reminder once', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('10:00');

    expect(driver.getReminders()).toEqual(['2:00 Rhythm check / switch compressor']);
    expect(driver.services.audioCues.tones).toEqual(['rhythm_check']);
  });

  it('highlights the rhythm buttons', () => {
    const driver = startArrest().deliverShocks('0:00');

    expect(driver.waitUntil('1:59').getButton('shockable').variant).toBe('neutral');
    expect(driver.waitUntil('2:00').getButton('shockable').variant).toBe('danger');
  });
});

describe('a shock', () => {
  it('is prompted with the first-shock energy', () => {
    expect(startArrest().press('shockable').prompt).toMatchObject({
      title: 'Shock 1',
      headline: 'Charge, clear, shock',
      detail: 'Biphasic: manufacturer’s dose (120–200 J), maximum if unknown. Monophasic: 360 J',
    });
  });

  it('is prompted at the same or a higher energy after the first', () => {
    const { prompt } = startArrest().deliverShocks('0:00').wait(120).press('shockable');

    expect(prompt.title).toBe('Shock 2');
    expect(prompt.detail).toContain('same or higher');
  });

  it('can be logged once for each "Shockable" press', () => {
    const driver = startArrest().deliverShocks('0:00').wait(5);

    expect(driver.store.pressAction('shock_delivered')).toBe('ignored');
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
      speech: 'No shock logged. Keep compressing. Shock now, or log it.',
      detail: expect.stringContaining('120–200 J'),
    });
    expect(driver.getReminders()).toEqual(['0:30 No shock logged']);
    expect(driver.services.audioCues.tones).toEqual(['overdue']);
  });

  it('can still be logged when other prompts outrank it', () => {
    const driver = startArrest().press('shockable').waitUntil('2:30');

    expect(driver.prompt.kind).toBe('rhythm_check');
    expect(driver.getButton('shock_delivered')).toMatchObject({ variant: 'danger', icon: 'shock' });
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

it('shows the time on a button that is pressed once, and disables it', () => {
  const driver = startArrest().waitUntil('0:45').press('airway').wait(5);

  expect(driver.getButton('airway')).toMatchObject({
    label: 'Airway placed',
    caption: '00:45',
    variant: 'disabled',
  });
  expect(driver.store.pressAction('airway')).toBe('ignored');
});
