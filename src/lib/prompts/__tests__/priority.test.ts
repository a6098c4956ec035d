import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const NOT_LOGGED = 'not logged. If given, log it. If not, give it now.';

/** Shock 3 at 4:00, with epinephrine due since 3:59 and amiodarone due too. */
const startWithBothDue = (options = {}) =>
  startArrest(options)
    .deliverShocks('0:00')
    .waitUntil('0:59')
    .press('epinephrine_iv')
    .deliverShocks('2:00', '4:00');

describe('a question about a dose that follows "Resume CPR"', () => {
  const getPrompt = () =>
    startArrest().press('nonshockable').waitUntil('2:05').press('nonshockable').prompt;

  it.each(['dialogue', 'cue'])('says in its %s that it is about the drug', (field) => {
    expect(getPrompt()[field]).toMatch(
      /^No shock\..* Drug: If given, log it\. If not, give it now\.$/,
    );
  });
});

describe('the headline', () => {
  it('is a shock before a rhythm check', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('2:05').press('shockable');

    expect(driver.prompt.kind).toBe('shock');
  });

  it.each([
    ['5:45', 'Pre-charge now', 'Epinephrine 1 mg IV/IO, then amiodarone 300 mg due'],
    ['6:00', 'Rhythm check', 'If no pulse: epinephrine 1 mg IV/IO, then amiodarone 300 mg due'],
  ])('at %s is "%s", with the due drugs beneath it', (time, headline, line) => {
    expect(startWithBothDue().waitUntil(time).prompt).toMatchObject({
      headline,
      title: 'End of cycle 3',
      hint: { variant: 'due', lines: [line] },
    });
  });

  it.each(['guided', 'experienced'])(
    'is epinephrine before amiodarone in %s mode',
    (defaultMode) => {
      expect(startWithBothDue({ settings: { defaultMode } }).prompt).toMatchObject({
        title: 'After shock 3',
        headline: 'Give epinephrine 1 mg IV/IO',
        hint: { variant: 'due', lines: ['Amiodarone 300 mg due'] },
      });
    },
  );

  it('is an antiarrhythmic before coaching', () => {
    expect(startWithBothDue().wait(20).press('epinephrine_iv').prompt).toMatchObject({
      headline: 'Give amiodarone 300 mg',
      dialogue: 'Give amiodarone 300 mg, then flush. Tell me when it’s in.',
    });
  });

  it('is "Start CPR" at first, with a line that leads to the situations', () => {
    expect(startArrest().prompt).toMatchObject({
      headline: 'Start CPR',
      hint: { lines: [expect.stringMatching(/^Special situations: pregnant/)] },
    });
  });
});

describe('a drug order', () => {
  const listOrders = (driver: ReturnType<typeof startArrest>, drugName: string) =>
    driver.services.audioCues.utterances.filter((text) => text.includes(`ive ${drugName}`));

  it('follows "Resume CPR" after a shock, and names one drug', () => {
    expect(startWithBothDue().speech).toBe(
      'Resume CPR, no pulse check. Give epinephrine 1 mg IV/IO, then flush. Tell me when it’s in.',
    );
  });

  it('asks for access first while none is logged', () => {
    expect(startArrest().press('nonshockable').speech).toContain('Get IV/IO access, then give');
  });

  it('is spoken for the second drug even if the first is never logged', () => {
    expect(listOrders(startWithBothDue().wait(45), 'amiodarone')).toHaveLength(1);
  });

  it('is spoken once, however long the dose goes unlogged', () => {
    const driver = startWithBothDue().deliverShocks('6:05', '8:10').waitUntil('14:00');

    expect(listOrders(driver, 'amiodarone')).toHaveLength(1);
  });

  it('is not spoken again after a relaunch', () => {
    expect(listOrders(startWithBothDue().wait(20).relaunch(5).wait(20), 'epinephrine')).toEqual([]);
  });

  it('becomes a question after a later shock', () => {
    const driver = startWithBothDue().press('epinephrine_iv').deliverShocks('6:05');

    expect(driver.speech).toContain(`Amiodarone 300 mg ${NOT_LOGGED}`);
  });

  it('becomes a question when the dose is overdue', () => {
    const driver = startAnaphylaxis();

    expect(driver.waitUntil('1:59').prompt.headline).toBe('Give epinephrine 0.5 mg IM');
    expect(driver.waitUntil('2:00').speech).toBe(`Epinephrine 0.5 mg IM ${NOT_LOGGED}`);
  });
});

describe('an unanswered rhythm check with epinephrine due', () => {
  const startAtCheck = () =>
    startArrest().press('epinephrine_iv').deliverShocks('0:55').waitUntil('2:55');

  it('speaks the pulse cue', () => {
    expect(startAtCheck().speech).toContain('If the rhythm is organized, feel for a pulse.');
  });

  it('shows the pulse cue in both modes', () => {
    expect(startAtCheck().waitUntil('3:01').prompt).toMatchObject({
      dialogue: expect.stringContaining('feel for a pulse'),
      cue: expect.stringContaining('feel for a pulse'),
    });
  });

  it('orders the drug after 30 s, if there is no pulse', () => {
    const driver = startAtCheck().waitUntil('3:25');

    expect(driver.prompt.headline).toBe('If no pulse: give epinephrine 1 mg IV/IO');
    expect(driver.speech).toContain('If no pulse: give epinephrine 1 mg IV/IO');
  });
});

describe('a drug that becomes due during a shock order', () => {
  function startAtDueTime() {
    const driver = startArrest().press('nonshockable', 'epinephrine_iv').waitUntil('2:50');
    return driver.press('shockable').waitUntil('3:00');
  }

  it('has its tone, tile, button and log entry on time', () => {
    const driver = startAtDueTime();

    expect(driver.services.audioCues.tones.at(-1)).toBe('drug_due');
    expect(driver.tiles[0].urgency).toBe('due');
    expect(driver.getButton('epinephrine_iv').urgency).toBe('due');
    expect(driver.getReminders(/Epinephrine/)).toEqual(['3:00 Epinephrine 1 mg IV/IO due']);
  });

  it('is not spoken', () => {
    expect(startAtDueTime().speech).toMatch(/Everyone clear\. Shock\.$/);
  });

  it('is the headline after 30 s, above "No shock logged"', () => {
    expect(startAtDueTime().waitUntil('3:20').prompt).toMatchObject({
      headline: 'Give epinephrine 1 mg IV/IO',
      hint: { lines: ['No shock logged'] },
    });
  });
});
