import { formatHandover } from '@/lib/report/copy-text';

import {
  createDose,
  logDose,
  logTypedDrug,
  setDose,
  tryLogDose,
} from '../../../../test/support/record-commands';
import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const startAfterThreeShocks = () =>
  startArrest().deliverShocks('0:10', '2:10', '4:10').press('epinephrine_iv');

describe('an unprompted drug', () => {
  it('is logged with its amount and route', () => {
    expect(logDose(startArrest(), 'calcium', createDose(1, 'g', 'IO')).actionTexts).toEqual([
      'Calcium 1 g IO given (dose 1)',
    ]);
  });

  it('stores its amount as a number with its unit', () => {
    const driver = logDose(startArrest(), 'naloxone', createDose(0.4, 'mg')).relaunch();

    expect(driver.getEntry('Naloxone').quantity).toEqual({ value: 0.4, unit: 'mg' });
  });

  it('has no amount or route that the user did not give', () => {
    expect(startArrest().logEvent('calcium').actionTexts).toEqual(['Calcium given (dose 1)']);
  });

  it.each([
    [0, 'g'],
    [-1, 'g'],
    [1000, 'g'],
    [1, 'mg'],
    [1, 'units'],
    [NaN, 'g'],
  ] as const)('is refused with %d %s of calcium', (value, unit) => {
    expect(tryLogDose(startArrest(), 'calcium', createDose(value, unit))).toBe('ignored');
  });
});

describe('a typed name', () => {
  it.each([
    ['  Céfazoline   sodique ', 'Céfazoline sodique'],
    ['TXA 👩‍⚕️', 'TXA 👩‍⚕️'],
    ['Esmolol\n14:02:10 (+04:00) ROSC', 'Esmolol 14:02:10 (+04:00) ROSC'],
    ['Esmolol\u2028\tbolus\u202E', 'Esmolol bolus'],
    ['Shock {number}', 'Shock (number)'],
    ['constructor', 'constructor'],
  ])('%j is one line that is marked as a drug', (name, expected) => {
    expect(logTypedDrug(startArrest(), name).actionTexts).toEqual([
      `Other drug: ${expected} given (dose 1)`,
    ]);
  });

  it('cannot pass for a line of the handover', () => {
    const { record, nowMs } = logTypedDrug(startArrest(), 'ROSC');

    expect(formatHandover(record, nowMs)).toContain('\nOther drug, ROSC: 1, last at');
  });

  it.each(['', ' \n\u200B', 'x'.repeat(61)])('%j is refused', (name) => {
    expect(tryLogDose(startArrest(), 'typed_drug', { name })).toBe('ignored');
  });

  it('counts as the same drug in another case or without its accents', () => {
    const driver = logTypedDrug(logTypedDrug(startArrest(), 'Kétamine').wait(5), 'KETAMINE');

    expect(driver.actionTexts.at(-1)).toContain('(dose 2)');
  });

  it('counts as the drug of that name in the table', () => {
    const driver = logTypedDrug(startArrest().logEvent('calcium'), 'calcium');

    expect(driver.actionTexts.at(-1)).toBe('Calcium given (dose 2)');
  });
});

describe('a prompted drug that is logged by name', () => {
  it.each(['epinephrine', 'Épinéphrine', 'EPI 1mg', 'adrenaline', 'epinephrin'])(
    'as %j restarts the epinephrine timer',
    (name) => {
      const driver = logTypedDrug(
        startArrest().press('nonshockable'),
        name,
        createDose(1, 'mg', 'IO'),
      );

      expect([driver.wait(179).dueDoses, driver.wait(1).dueDoses]).toEqual([
        [],
        ['epinephrine_iv 1 mg due'],
      ]);
    },
  );

  it.each(['norepinephrine', 'nor-epi', 'Nor adrenaline', 'ephedrine'])(
    'as %j is not epinephrine',
    (name) => {
      const driver = logTypedDrug(
        startArrest().press('nonshockable'),
        name,
        createDose(1, 'mg', 'IV'),
      );

      expect(driver.dueDoses).toEqual(['epinephrine_iv 1 mg due']);
    },
  );

  it.each([
    ['IM', []],
    ['nebulized', ['epinephrine_im 0.5 mg due']],
  ] as const)('by the route %s leaves %j in anaphylaxis', (route, dueDoses) => {
    expect(
      logTypedDrug(startAnaphylaxis(), 'adrenaline', createDose(0.5, 'mg', route)).dueDoses,
    ).toEqual(dueDoses);
  });

  it.each([
    ['no route', { name: 'epi', ...createDose(1, 'mg') }],
    ['no amount', { name: 'amiodarone' }],
    ['the name of an infusion', { name: 'epi drip', ...createDose(1, 'mg', 'IV') }],
  ])('is refused with %s', (_reason, dose) => {
    expect(tryLogDose(startArrest(), 'typed_drug', dose)).toBe('ignored');
  });

  it.each([
    ['Cordarone', 300, ['amiodarone 150 mg due']],
    ['amio', 150, []],
    ['lignocaine', 100, ['lidocaine 0.5–0.75 mg/kg due']],
    ['lidocaine', 40, []],
  ])('as %s %d mg leads to %j', (name, value, expected) => {
    const driver = logTypedDrug(startAfterThreeShocks(), name, createDose(value, 'mg'));

    driver.deliverShocks('6:10', '9:10').press('epinephrine_iv');

    expect(driver.dueDoses).toEqual(expected);
  });
});

describe('the amount of a logged dose', () => {
  it('replaces the amount in its line, and says so', () => {
    const driver = setDose(
      startAnaphylaxis().press('epinephrine_im'),
      'Epinephrine',
      createDose(0.3, 'mg'),
    );

    expect(driver.actionTexts).toEqual(['Epinephrine 0.3 mg IM given (dose 1) [amount corrected]']);
  });

  it('replaces a range without a remark', () => {
    const driver = setDose(
      startAfterThreeShocks().press('lidocaine'),
      'Lidocaine',
      createDose(50, 'mg', 'IO'),
    );

    expect(driver.actionTexts.at(-1)).toBe('Lidocaine 50 mg IO given (dose 1)');
  });

  it('keeps the prompt for the second dose of lidocaine', () => {
    const driver = setDose(
      startAfterThreeShocks().press('lidocaine'),
      'Lidocaine',
      createDose(50, 'mg'),
    );

    expect(driver.deliverShocks('6:10', '9:10').dueDoses).toContain('lidocaine 0.5–0.75 mg/kg due');
  });

  it('cannot move a dose to the timer of another route', () => {
    const driver = startArrest().press('epinephrine_iv');

    expect(() => setDose(driver, 'Epinephrine', createDose(1, 'mg', 'IM'))).toThrow('ignored');
  });
});

describe('an infusion', () => {
  const RATE = createDose(5, 'mcg/min');

  it.each([
    ['epinephrine_infusion', {}],
    ['amiodarone_infusion', {}],
    ['typed_infusion', { name: 'Adrenaline' }],
  ])('from %s is no dose', (optionId, dose) => {
    const driver = logDose(startArrest().deliverShocks('0:10', '2:10', '4:10'), optionId, dose);

    expect(driver.dueDoses).toEqual(['epinephrine_iv 1 mg overdue', 'amiodarone 300 mg due']);
  });

  it('of epinephrine silences the IM reminder, as its button does', () => {
    const driver = logDose(
      startAnaphylaxis().press('epinephrine_im'),
      'epinephrine_infusion',
      RATE,
    );

    expect(driver.wait(300).dueDoses).toEqual([]);
  });

  it('of another drug leaves the IM reminder', () => {
    const driver = logDose(
      startAnaphylaxis().press('epinephrine_im'),
      'norepinephrine_infusion',
      RATE,
    );

    expect(driver.wait(300).dueDoses).toEqual(['epinephrine_im 0.5 mg due']);
  });

  it('is started, changed and stopped', () => {
    const driver = logDose(startArrest().press('rosc'), 'norepinephrine_infusion', RATE).wait(10);
    logDose(driver, 'norepinephrine_infusion', createDose(8, 'mcg/min')).wait(10);

    expect(
      driver.logEvent('infusion_stopped:norepinephrine').copiedText.split('\n').slice(-3),
    ).toEqual([
      '13:58:10 (+00:00) Norepinephrine infusion started: 5 mcg/min',
      '13:58:20 (+00:10) Norepinephrine infusion changed: 8 mcg/min',
      '13:58:30 (+00:20) Norepinephrine infusion stopped',
    ]);
  });

  it('cannot be stopped before it was started', () => {
    const driver = startArrest().wait(60).logEvent('epinephrine_infusion');

    expect(() => driver.logEvent('infusion_stopped', 30)).toThrow('ignored');
  });
});

describe('a push dose of epinephrine', () => {
  function loseThePulseAfterPushDose(dose = createDose(20, 'mcg', 'IV')) {
    const driver = startArrest().press('nonshockable').wait(30).press('rosc').wait(300);
    return logTypedDrug(driver, 'Adrenaline', dose).wait(30).press('pulse_lost', 'nonshockable');
  }

  it.each([createDose(20, 'mcg', 'IV'), createDose(0.05, 'mg', 'IO')])(
    'of $quantity.value $quantity.unit does not delay the dose of a re-arrest',
    (dose) => {
      expect(loseThePulseAfterPushDose(dose).dueDoses).toEqual(['epinephrine_iv 1 mg due']);
    },
  );

  it('does not move the onset of the re-arrest', () => {
    const driver = loseThePulseAfterPushDose();

    expect(driver.state.episode.startedAtMs).toBe(driver.getTimeMs('6:00'));
  });

  it('ends below 0.1 mg', () => {
    expect(loseThePulseAfterPushDose(createDose(0.1, 'mg', 'IV')).dueDoses).toEqual([]);
  });

  it('starts the interval if it was given without a pulse', () => {
    const driver = startArrest().press('nonshockable');

    expect(logTypedDrug(driver, 'Adrenaline', createDose(70, 'mcg', 'IV')).dueDoses).toEqual([]);
  });
});
