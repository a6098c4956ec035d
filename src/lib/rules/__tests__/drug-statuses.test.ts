import { getDrugRule, getDrugStatuses, getDrugTile } from '@/lib/rules/drugs';
import { findActiveSituation, getActiveSituations, listSituations } from '@/lib/rules/situations';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const getStatus = ({ context }, drugId: string) =>
  getDrugStatuses(context).find(({ drug }) => drug.id === drugId);
const listDrugIds = ({ context }) => getDrugStatuses(context).map(({ drug }) => drug.id);
const ARREST_DRUG_IDS = ['epinephrine_iv', 'amiodarone', 'lidocaine'];

const startAtThirdShock = () => startArrest().skipThroughShocks('0:00', '2:00', '4:00');

describe('in an arrest that followed anaphylaxis', () => {
  it('IM epinephrine has no status', () => {
    expect(listDrugIds(startAnaphylaxis().press('cardiac_arrest'))).toEqual(ARREST_DRUG_IDS);
  });

  it('ROSC does not bring it back if its row is invalid', () => {
    const { context } = startAnaphylaxis().press('cardiac_arrest').skipTo('1:00').press('rosc');
    const protocol = { ...context.protocol, imEpinephrine: undefined };

    expect(listDrugIds({ context: { ...context, protocol } })).toEqual(ARREST_DRUG_IDS);
  });
});

describe('IM epinephrine is not offered', () => {
  it.each([
    ['after "Improving"', () => startAnaphylaxis().press('improving')],
    ['after the end', () => startAnaphylaxis().endSession('stabilized')],
  ])('%s', (_name, startSession) => {
    expect(getStatus(startSession(), 'epinephrine_im')).toMatchObject({
      isOffered: false,
      window: null,
    });
  });
});

it('IM epinephrine is overdue 15 minutes after a dose at the instant of the start', () => {
  const driver = startAnaphylaxis().press('epinephrine_im');

  expect(getStatus(driver, 'epinephrine_im').window.overdueAtMs).toBe(driver.getTimeMs('15:00'));
});

describe('IV epinephrine', () => {
  const getIvStatus = (driver) => getStatus(driver, 'epinephrine_iv');
  /** Two shocks and a dose, then ROSC at 3:00. */
  const startReArrest = (time: string) =>
    startArrest()
      .skipThroughShocks('0:00', '2:00')
      .press('epinephrine_iv')
      .skipTo('3:00')
      .press('rosc')
      .skipTo(time)
      .press('pulse_lost');

  it('is due at "Pulse lost" after less than 20 minutes with a pulse', () => {
    const driver = startReArrest('22:59');

    expect(getIvStatus(driver).window.dueAtMs).toBe(driver.getTimeMs('22:59'));
  });

  it('waits for two new shocks after 20 minutes with a pulse', () => {
    expect(getIvStatus(startReArrest('23:00'))).toMatchObject({
      window: null,
      awaitedShockNumber: 4,
    });
  });

  it('still waits for shock 2 after shock 1', () => {
    expect(getIvStatus(startArrest().skipThroughShocks('0:00')).awaitedShockNumber).toBe(2);
  });

  it('is due from shock 2', () => {
    const driver = startArrest().skipThroughShocks('0:00', '2:00');

    expect(getIvStatus(driver).window.dueAtMs).toBe(driver.getTimeMs('2:00'));
  });

  it('follows the first-dose rule in a first arrest, after an IV dose that was given with a pulse', () => {
    const driver = startAnaphylaxis().logEvent('epinephrine_iv_1').skipTo('10:00');

    expect(driver.press('cardiac_arrest').dueDoses).toEqual([]);
  });

  it('is due from the end of a temperature under 30 °C', () => {
    const driver = startArrest().markSituations('hypothermia').press('nonshockable').skipTo('5:00');

    expect(getIvStatus(driver.clearSituation('hypothermia')).window.dueAtMs).toBe(driver.nowMs);
  });
});

describe('an antiarrhythmic', () => {
  const getDueTimes = (driver, drugId: string) => {
    const { dueAtMs, firstDueAtMs } = getStatus(driver, drugId).window;
    return { due: driver.formatTime(dueAtMs), firstDue: driver.formatTime(firstDueAtMs) };
  };

  it('is due again from the return of a shockable rhythm, as the same dose', () => {
    const driver = startAtThirdShock().skipTo('6:00').press('nonshockable');

    expect(getDueTimes(driver.skipTo('8:00').press('shockable'), 'amiodarone')).toEqual({
      due: '8:00',
      firstDue: '4:00',
    });
  });

  it('is due anew from the end of a temperature under 30 °C', () => {
    const driver = startAtThirdShock().markSituations('hypothermia').skipTo('5:00');

    expect(getDueTimes(driver.clearSituation('hypothermia'), 'amiodarone')).toEqual({
      due: '5:00',
      firstDue: '5:00',
    });
  });

  it('that replaces an excluded one is due from the exclusion, whatever is marked later', () => {
    const driver = startAtThirdShock().skipTo('4:30').markSituations('torsades');

    expect(getDueTimes(driver.skipTo('5:00').markSituations('opioid'), 'lidocaine').due).toBe(
      '4:30',
    );
  });

  it('keeps the due time of its second dose when the preferred drug is excluded', () => {
    const driver = startAtThirdShock().press('lidocaine').skipThroughShocks('8:00', '10:00');

    expect(getDueTimes(driver.skipTo('10:30').markSituations('torsades'), 'lidocaine').due).toBe(
      '10:00',
    );
  });

  it('is due anew from the end of its exclusion', () => {
    const driver = startAtThirdShock().markSituations('torsades').skipTo('5:00');

    expect(getDueTimes(driver.clearSituation('torsades'), 'amiodarone').firstDue).toBe('5:00');
  });

  it('is not offered after the end', () => {
    expect(getStatus(startAtThirdShock().endSession('terminated'), 'amiodarone').isOffered).toBe(
      false,
    );
  });

  it('names the situation that excludes it', () => {
    const driver = startAtThirdShock().markSituations('torsades');

    expect(getStatus(driver, 'amiodarone').excludedBy).toBe('Torsades');
  });
});

describe('a category has no tile', () => {
  it.each([
    ['iv_epinephrine', startAnaphylaxis],
    ['im_epinephrine', startArrest],
    ['unprompted', startArrest],
  ])('%s, where the protocol does not prompt it', (category, startSession) => {
    expect(getDrugTile(startSession().context, category)).toBeNull();
  });
});

describe('an unprompted drug', () => {
  const getCalcium = ({ app }) => app.content.drugs.find(({ id }) => id === 'calcium');

  it('has no button and is never due', () => {
    const driver = startArrest().press('nonshockable');
    const drug = getCalcium(driver);

    expect(getDrugRule(drug).planDose(driver.context, drug)).toMatchObject({
      isOffered: false,
      window: null,
    });
  });

  it('has no reminder', () => {
    const drug = getCalcium(startArrest());

    expect(() => getDrugRule(drug).formatReminder({ drug }, 'due')).toThrow('drugId=calcium');
  });
});

describe('a situation', () => {
  it('alters nothing with a pulse', () => {
    const { context } = startArrest().markSituations('hypothermia').press('rosc');

    expect(getActiveSituations(context)).toEqual([]);
    expect(findActiveSituation(context, 'hypothermia')).toBeNull();
  });

  it('is not listed in anaphylaxis', () => {
    expect(listSituations(startAnaphylaxis().context)).toEqual([]);
  });
});
