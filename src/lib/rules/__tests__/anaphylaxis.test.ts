import { startAnaphylaxis } from '../../../../test/support/session-driver';

const DUE = 'epinephrine_im 0.5 mg due';
const OVERDUE = 'epinephrine_im 0.5 mg overdue';

const startSupport = () => startAnaphylaxis().press('epinephrine_im');
/** Doses at 0:00 and 5:00. */
const startRefractory = () => startSupport().wait(300).press('epinephrine_im', 'not_improving');

describe('Treat', () => {
  it('prompts IM epinephrine at once, with its site and concentration', () => {
    expect(startAnaphylaxis().prompt).toMatchObject({
      headline: 'Give epinephrine 0.5 mg IM',
      dialogue: expect.stringContaining('outer mid-thigh'),
      detail: 'IM: 0.5 mL of 1 mg/mL. Left side if pregnant.',
    });
  });

  it('speaks lying flat and sitting up as one instruction', () => {
    expect(startAnaphylaxis().speech).toContain('Lie flat, or sit up if breathing is hard.');
  });

  it('counts up while the dose is due', () => {
    const driver = startAnaphylaxis().waitUntil('1:59');

    expect(driver.mainTimer).toEqual({ label: 'doseDue', variant: 'running', seconds: 119 });
    expect(driver.tiles[0]).toEqual({ label: 'epinephrineIm', urgency: 'due', status: 'dueNow' });
  });

  it('is overdue after 120 s', () => {
    const driver = startAnaphylaxis().waitUntil('2:00');

    expect(driver.getReminders()).toEqual(['2:00 Epinephrine 0.5 mg IM overdue']);
    expect(driver.mainTimer.variant).toBe('alert');
    expect(driver.speech).toMatch(/^Epinephrine 0.5 mg IM not logged\. If given, log it\./);
  });

  it('runs no metronome', () => {
    expect(startAnaphylaxis().services.audioCues.metronome).toBeNull();
  });

  it.each([
    ['kg', 'Under 50 kg: 0.01 mg/kg IM, max 0.5 mg'],
    ['lb', 'Under 110 lb: 0.01 mg/kg IM, max 0.5 mg'],
  ])('shows the weight caution in %s', (weightUnit, caution) => {
    expect(startAnaphylaxis({ settings: { weightUnit } }).prompt.hint.lines).toEqual([caution]);
  });

  it('leads to Support with the first dose', () => {
    const driver = startSupport();

    expect(driver.prompt.title).toBe('Support');
    expect(driver.actionTexts).toEqual(['Epinephrine 0.5 mg IM given (dose 1)']);
  });

  it('leads to Support with an autoinjector, which starts the same interval', () => {
    const driver = startAnaphylaxis().logEvent('autoinjector', 120);

    expect(driver.prompt.title).toBe('Support');
    expect(driver.mainTimer.seconds).toBe(180);
  });

  it.each(['fluid', 'calcium'])('is not left by logging %s', (optionId) => {
    expect(startAnaphylaxis().logEvent(optionId).prompt.title).toBe('Treat');
  });
});

describe('Support', () => {
  it.each([
    ['4:59', []],
    ['5:00', [DUE]],
    ['14:59', [DUE]],
    ['15:00', [OVERDUE]],
  ])('at %s has the due doses %j', (time, dueDoses) => {
    expect(startSupport().waitUntil(time).dueDoses).toEqual(dueDoses);
  });

  it('counts down to the reassessment', () => {
    expect(startSupport().wait(60).mainTimer).toEqual({
      label: 'reassessIn',
      variant: 'running',
      seconds: 240,
      remainingFraction: 0.8,
    });
  });

  it('says to reassess, and to repeat the dose only if not improving', () => {
    const driver = startSupport().waitUntil('5:20');

    expect(driver.prompt.dialogue).toMatch(/^Reassess now\. If not improving, repeat epinephrine/);
    expect(driver.mainTimer).toMatchObject({ label: 'reassessDue', seconds: 20, isOverrun: true });
  });

  it('asks for confirmation of a dose inside 300 s', () => {
    expect(startSupport().wait(299).tryPress('epinephrine_im')).toBe('needs_confirmation');
  });

  it('logs "Not improving" after one dose and stays', () => {
    const driver = startSupport().press('not_improving');

    expect(driver.actionTexts.at(-1)).toBe('Not improving');
    expect(driver.prompt.title).toBe('Support');
  });

  it('counts fluid boluses', () => {
    const driver = startSupport();
    const tile = { label: 'fluidBoluses', urgency: 'none' };

    expect(driver.tiles[1]).toEqual({ ...tile, status: 'noneGiven', count: 0 });
    driver.press('fluid').wait(60).press('fluid');
    expect(driver.tiles[1]).toEqual({ ...tile, status: 'given', count: 2 });
  });
});

describe('Refractory', () => {
  it('follows "Not improving" after two doses', () => {
    expect(startRefractory().prompt).toMatchObject({
      headline: 'Call expert help',
      detail: 'Nebulize epinephrine for stridor, a bronchodilator for wheeze.',
    });
  });

  it('does not repeat its prompt on another "Not improving"', () => {
    const driver = startRefractory().wait(20);
    const utteranceCount = driver.services.audioCues.utterances.length;

    expect(driver.press('not_improving').services.audioCues.utterances).toHaveLength(
      utteranceCount,
    );
  });

  it('follows a third dose', () => {
    const driver = startSupport()
      .wait(300)
      .press('epinephrine_im')
      .wait(300)
      .press('epinephrine_im');

    expect(driver.prompt.title).toBe('Refractory');
  });

  it('makes an IM dose due when the infusion stops', () => {
    const driver = startRefractory().press('infusion').wait(600).press('infusion_stopped');

    expect(driver.dueDoses).toEqual([DUE]);
  });

  it('keeps IM doses due every 5 minutes', () => {
    expect(startRefractory().waitUntil('10:00').dueDoses).toEqual([DUE]);
  });

  it('stops IM doses when the infusion starts', () => {
    const driver = startRefractory().press('infusion').wait(600);

    expect(driver.dueDoses).toEqual([]);
    expect(driver.mainTimer).toEqual({ label: 'infusion', variant: 'running', seconds: 600 });
  });

  it('can still log an IM dose during the infusion', () => {
    const driver = startRefractory().press('infusion').wait(600);

    expect(driver.tryPress('epinephrine_im')).toBe('applied');
  });

  it('offers no IV epinephrine bolus', () => {
    expect(startRefractory().tryPress('epinephrine_iv')).toBe('ignored');
  });
});

describe('Observe', () => {
  it('stops IM reminders and shows its own clock', () => {
    const driver = startSupport().wait(60).press('improving').wait(1200);

    expect(driver.getReminders()).toEqual([]);
    expect(driver.mainTimer).toEqual({ label: 'observing', variant: 'pulse', seconds: 1200 });
  });

  describe('"Symptoms returned"', () => {
    const startRelapse = (time: string) =>
      startSupport().press('improving').waitUntil(time).press('symptoms_returned');

    it('waits until 300 s after the last dose', () => {
      const driver = startRelapse('2:00');

      expect(driver.prompt.headline).toBe('Treat the reaction');
      expect(driver.waitUntil('4:59').dueDoses).toEqual([]);
      expect(driver.waitUntil('5:00').dueDoses).toEqual([DUE]);
    });

    it('makes a dose due at once after that, and overdue 120 s later', () => {
      const driver = startRelapse('20:00');

      expect(driver.waitUntil('21:59').dueDoses).toEqual([DUE]);
      expect(driver.waitUntil('22:00').dueDoses).toEqual([OVERDUE]);
    });

    it('makes a dose due although an infusion from the earlier reaction is running', () => {
      const driver = startRefractory().press('infusion').wait(1).press('improving').wait(600);

      expect(driver.press('symptoms_returned').dueDoses).toEqual([DUE]);
    });

    it('counts only the doses of the new reaction toward Refractory', () => {
      const driver = startRelapse('20:00').wait(1).press('epinephrine_im', 'not_improving');

      expect(driver.prompt.title).toBe('Support');
    });

    it('stays on Treat for a late dose that is dated before it', () => {
      expect(startRelapse('20:00').logEvent('autoinjector', 600).prompt.title).toBe('Treat');
    });
  });
});

describe('"Cardiac arrest"', () => {
  it.each([
    ['Treat', startAnaphylaxis],
    ['Support', startSupport],
    ['Refractory', startRefractory],
    ['Observe', () => startSupport().press('improving')],
  ])('switches the same session to ACLS from %s', (_title, startSession) => {
    const driver = startSession().press('cardiac_arrest');

    expect(driver.state).toMatchObject({
      stepId: 'start_cpr',
      protocolIds: ['anaphylaxis', 'acls'],
    });
    expect(driver.actionTexts.at(-1)).toBe('Cardiac arrest: switched from anaphylaxis to ACLS');
  });

  it('stops IM reminders', () => {
    expect(startSupport().press('cardiac_arrest').wait(900).getReminders(/ IM/)).toEqual([]);
  });

  it('adds a fluid bolus to the arrest prompt', () => {
    const { prompt } = startSupport().press('cardiac_arrest');

    expect(prompt.dialogue).toContain('Give a rapid fluid bolus.');
    expect(prompt.cue).toBe('Give a rapid fluid bolus.');
  });

  it('adds continued treatment to post-arrest care', () => {
    const { prompt } = startSupport().press('cardiac_arrest').wait(60).press('rosc');

    expect(prompt.dialogue).toContain('Keep treating the anaphylaxis.');
    expect(prompt.cue).toBe('Keep treating the anaphylaxis.');
  });

  it('does not let an IM dose delay the IV dose or ask for confirmation', () => {
    const driver = startSupport().wait(10).press('cardiac_arrest', 'nonshockable');

    expect(driver.dueDoses).toEqual(['epinephrine_iv 1 mg due']);
    expect(driver.tryPress('epinephrine_iv')).toBe('applied');
  });
});
