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
    expect(driver.buttons.map(({ id }) => id)).toEqual(
      expect.arrayContaining(['shockable', 'nonshockable', 'epinephrine_iv', 'rosc']),
    );
  });

  it('runs the metronome', () => {
    expect(startArrest().press(...presses).services.audioCues.metronome.bpm).toBe(110);
  });
});

describe('"Start CPR"', () => {
  it('counts up', () => {
    expect(startArrest().wait(200).mainTimer).toEqual({
      label: 'cprWaiting',
      variant: 'running',
      seconds: 200,
    });
  });

  it('asks for the rhythm every 60 s until one is logged', () => {
    const driver = startArrest().waitUntil('3:30').press('nonshockable').waitUntil('5:00');

    expect(driver.getReminders()).toEqual(['1:00 Check rhythm']);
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
    const { utterances } = startArrest().waitUntil('2:00').services.audioCues;

    expect(utterances.filter((text) => text.startsWith('Check rhythm'))).toHaveLength(2);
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

  it('counts up from 0:00, with a bar that runs out over the pause', () => {
    expect(startArrest().deliverShocks('0:00').waitUntil('2:06').mainTimer).toEqual({
      label: 'checkDue',
      variant: 'alert',
      seconds: 6,
      isOverrun: true,
      remainingFraction: 0.4,
    });
  });
});

describe('the end of a cycle', () => {
  it.each([
    ['1:44.999', 'coaching', /./],
    ['1:45', 'precharge', /^Pre-charge now$/],
    ['1:59.999', 'precharge', /^Pre-charge now$/],
    ['2:00', 'rhythm_check', /^Rhythm check$/],
    ['2:09.999', 'rhythm_check', /^Rhythm check$/],
    ['2:10', 'rhythm_check', /^If no pulse: resume compressions$/],
    ['2:29.999', 'rhythm_check', /^If no pulse: resume compressions$/],
    ['2:30', 'coaching', /./],
    ['4:00', 'rhythm_check', /^Rhythm check$/],
    ['4:10', 'rhythm_check', /^If no pulse: resume compressions$/],
  ])('at %s prompts %s', (time, kind, headline) => {
    const { prompt } = startArrest().deliverShocks('0:00').waitUntil(time);

    expect(prompt).toMatchObject({ kind, headline: expect.stringMatching(headline) });
  });

  it('says on the card that no rhythm was logged, once the check has timed out', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('2:30');

    expect(driver.prompt.hint.lines).toContain('No rhythm logged');
    expect(driver.getButton('nonshockable').variant).toBe('primary');
  });

  it('notes from the second unanswered check that no epinephrine is logged', () => {
    const driver = startArrest().deliverShocks('0:00');

    expect(driver.waitUntil('2:00').prompt.hint).toBeNull();
    expect(driver.waitUntil('4:00').prompt.hint.lines).toEqual([
      'No epinephrine 1 mg IV/IO has been logged',
    ]);
  });

  it('logs its reminder once', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('10:00');

    expect(driver.getReminders()).toEqual(['2:00 Rhythm check / switch compressor']);
  });

  it.each(['guided', 'experienced'])('sounds its cues and repeats in %s mode', (defaultMode) => {
    const driver = startArrest({ settings: { defaultMode } })
      .deliverShocks('0:00')
      .waitUntil('6:00');

    expect(driver.services.audioCues.tones.join()).toBe(
      'cue,rhythm_check,cue,rhythm_check,cue,rhythm_check',
    );
  });

  it('highlights the rhythm buttons', () => {
    const driver = startArrest().deliverShocks('0:00');

    expect(driver.waitUntil('1:59').getButton('shockable').variant).toBe('neutral');
    expect(driver.waitUntil('2:00').getButton('shockable').variant).toBe('danger');
  });
});
