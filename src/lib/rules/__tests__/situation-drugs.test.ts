import { startArrest } from '../../../../test/support/session-driver';

const SHOCK_TIMES = ['0:10', '2:10', '4:10'];
const listTitles = (driver) => driver.services.notifications.scheduled.map(({ title }) => title);
const startAtThirdShock = (situationIds, settings = {}) =>
  startArrest({ settings })
    .markSituations(...situationIds)
    .deliverShocks(...SHOCK_TIMES)
    .press('epinephrine_iv');

describe('under 30 °C', () => {
  const startCold = () => startArrest().markSituations('hypothermia').press('nonshockable');

  it('raises no dose and no reminder for epinephrine', () => {
    const driver = startCold().waitUntil('6:00');

    expect(driver.dueDoses).toEqual([]);
    expect(driver.getReminders(/Epinephrine/)).toEqual([]);
  });

  it('says why on the tiles of both drugs', () => {
    expect(startAtThirdShock(['hypothermia']).tiles).toEqual([
      { label: 'epinephrine', urgency: 'none', statusText: 'Under 30 °C' },
      { label: 'antiarrhythmic', urgency: 'none', statusText: 'Under 30 °C' },
    ]);
  });

  it('logs a deferred dose in one press', () => {
    expect(startCold().tryPress('epinephrine_iv')).toBe('applied');
  });

  it('orders epinephrine from the moment it is cleared, and not as overdue', () => {
    const driver = startCold()
      .waitUntil('6:00')
      .press('nonshockable')
      .wait(20)
      .clearSituation('hypothermia');

    expect(driver.prompt.headline).toBe('Give epinephrine 1 mg IV/IO');
    expect(driver.wait(119).dueDoses).toEqual(['epinephrine_iv 1 mg due']);
    expect(driver.wait(1).dueDoses).toEqual(['epinephrine_iv 1 mg overdue']);
  });

  it('keeps the interval after a dose that was given while it was marked', () => {
    const driver = startCold().press('epinephrine_iv').wait(60).clearSituation('hypothermia');

    expect(driver.waitUntil('2:59').dueDoses).toEqual([]);
  });

  it('orders the antiarrhythmic from the moment it is cleared', () => {
    const driver = startAtThirdShock(['hypothermia']).waitUntil('6:12').press('shockable').wait(20);

    expect(driver.clearSituation('hypothermia').prompt.headline).toBe('Give amiodarone 300 mg');
  });
});

describe('after heart surgery', () => {
  const startAfterSurgery = () =>
    startArrest().markSituations('heart_surgery').press('nonshockable');

  it('words epinephrine as due on a senior’s order, never as an order', () => {
    expect(startAfterSurgery().wait(20).prompt).toMatchObject({
      headline: 'Epinephrine 1 mg IV/IO due',
      cue: 'Only on a senior’s order.',
    });
  });

  it('keeps the condition in every alert', () => {
    const titles = listTitles(startAfterSurgery().press('epinephrine_iv')).filter((title) =>
      /epinephrine/i.test(title),
    );

    expect(titles.length).toBeGreaterThan(1);
    expect(titles.filter((title) => !title.includes('only on a senior’s order'))).toEqual([]);
  });
});

describe('an excluded antiarrhythmic', () => {
  it.each([
    [['torsades'], 'amiodarone', ['lidocaine 1–1.5 mg/kg due']],
    [['torsades'], 'lidocaine', ['lidocaine 1–1.5 mg/kg due']],
    [['local_anesthetic'], 'lidocaine', ['amiodarone 300 mg due']],
    [['local_anesthetic'], 'amiodarone', ['amiodarone 300 mg due']],
    [['torsades', 'local_anesthetic'], 'amiodarone', []],
  ])('with %j and %s preferred leaves %j', (situationIds, preferredAntiarrhythmic, expected) => {
    const driver = startArrest({ settings: { preferredAntiarrhythmic } })
      .markSituations(...situationIds)
      .deliverShocks(...SHOCK_TIMES);

    expect(driver.dueDoses.filter((dose) => !dose.startsWith('epinephrine'))).toEqual(expected);
  });

  it('asks for confirmation', () => {
    expect(startAtThirdShock(['torsades']).tryPress('amiodarone')).toBe('needs_confirmation');
  });

  it('is ordered from the moment its situation is cleared', () => {
    const driver = startAtThirdShock(['torsades']).deliverShocks('6:10').wait(20);

    expect(driver.clearSituation('torsades').prompt.headline).toBe('Give amiodarone 300 mg');
  });

  it.each(['opioid', 'local_anesthetic'])(
    'marking %s does not order amiodarone a second time',
    (situationId) => {
      const driver = startAtThirdShock([])
        .deliverShocks('6:10')
        .wait(20)
        .markSituations(situationId);

      expect(driver.prompt.headline).toBe('Amiodarone 300 mg not logged');
    },
  );

  it('shows as not indicated once it has been given', () => {
    const driver = startAtThirdShock([]).press('amiodarone').markSituations('torsades');

    expect(driver.tiles[1]).toEqual({
      label: 'antiarrhythmic',
      urgency: 'none',
      status: 'notIndicated',
    });
  });

  it('is not replaced once it has been given', () => {
    const driver = startAtThirdShock([])
      .press('amiodarone')
      .markSituations('torsades')
      .deliverShocks('6:10', '8:10');

    expect(driver.press('epinephrine_iv').dueDoses).toEqual([]);
  });

  it('is replaced by an order, not by "not logged", when it is excluded a cycle later', () => {
    const driver = startAtThirdShock([]).deliverShocks('6:10').wait(20).markSituations('torsades');

    expect(driver.prompt.headline).toBe('Give lidocaine 1–1.5 mg/kg');
  });
});

describe('lidocaine', () => {
  it('shows the worked amounts of its first dose', () => {
    expect(startAtThirdShock([], { preferredAntiarrhythmic: 'lidocaine' }).prompt.detail).toBe(
      '60 kg: 60–90 mg · 80 kg: 80–120 mg\n100 kg: 100–150 mg. 3 mg/kg in total at most',
    );
  });
});

describe('local anesthetic toxicity', () => {
  const startToxic = () => startArrest().markSituations('local_anesthetic').press('nonshockable');
  function confirmDose(amount?: number) {
    const driver = startToxic();
    driver.tryPress('epinephrine_iv');
    return { driver, result: driver.tryCommand({ type: 'confirm_dose', amount }) };
  }

  it('prompts the reduced dose', () => {
    expect(startToxic().wait(20).prompt.dialogue).toBe(
      'Epinephrine IV/IO due: reduced dose, 1 mcg/kg or less (ASRA).',
    );
  });

  it('names 1 mg and its volume nowhere', () => {
    const driver = startToxic();

    expect(JSON.stringify([driver.prompt, driver.buttons, listTitles(driver)])).not.toMatch(
      /1 mg|10 mL/,
    );
  });

  it('corrects an order for 1 mg aloud', () => {
    const driver = startArrest().press('nonshockable').wait(20).markSituations('local_anesthetic');

    expect(driver.speech).toContain('1 mcg/kg or less');
  });

  it('logs the amount that was typed', () => {
    expect(confirmDose(50).driver.actionTexts.at(-1)).toBe(
      'Epinephrine 50 mcg IV/IO given (dose 1)',
    );
  });

  it('logs a dose whose amount is not known', () => {
    expect(confirmDose().driver.actionTexts.at(-1)).toBe(
      'Epinephrine reduced dose IV/IO given (dose 1)',
    );
  });

  it.each([0, 1001, NaN])('refuses an amount of %d', (amount) => {
    expect(confirmDose(amount).result).toBe('ignored');
  });

  it('keeps both cautions after heart surgery', () => {
    expect(startToxic().markSituations('heart_surgery').wait(20).prompt.cue).toBe(
      '1 mcg/kg or less (ASRA). Only on a senior’s order.',
    );
  });
});

it.each(['heart_surgery', 'local_anesthetic'])(
  '%s leaves access to be asked for in the first cycle',
  (situationId) => {
    const driver = startArrest().markSituations(situationId).press('nonshockable');

    expect(driver.collectSpeech(60).join(' ')).toContain('We need access');
  },
);

it('"Opioid" changes no prompt', () => {
  const getGuidance = (driver) => {
    const { prompt, tiles, buttons } = driver.press('nonshockable').wait(5);
    return [prompt.headline, prompt.dialogue, tiles, buttons];
  };

  expect(getGuidance(startArrest().markSituations('opioid'))).toEqual(getGuidance(startArrest()));
});
