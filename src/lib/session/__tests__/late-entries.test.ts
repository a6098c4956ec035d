import { getEventOptions } from '@/lib/rules/events';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

describe('a late shock', () => {
  it('on "Start CPR" sets the rhythm, and times the cycle from the shock', () => {
    const driver = startArrest().wait(10).logEvent('shock', 30);

    expect(driver.state).toMatchObject({ stepId: 'cpr_shockable', rhythm: 'shockable' });
    expect(driver.mainTimer.seconds).toBe(90);
    expect(driver.getButton('shock_delivered')).toBeUndefined();
  });

  it('turns a "Shockable" press made up to 60 s after it into a question', () => {
    const driver = startArrest().waitUntil('3:00').press('shockable').logEvent('shock', 60);

    expect(driver.prompt.kind).toBe('shock_question');
    expect(driver.mainTimer).toMatchObject({ seconds: 120, cycleNumber: 1 });
  });

  it('leaves the order of a press that was 61 s after it', () => {
    const driver = startArrest().waitUntil('3:00').press('shockable').logEvent('shock', 61);

    expect(driver.prompt).toMatchObject({ kind: 'shock', title: 'Shock 2' });
    expect(driver.mainTimer.seconds).toBe(120);
  });

  it('in a non-shockable rhythm makes the rhythm shockable, and starts a cycle', () => {
    const driver = startArrest().press('nonshockable').wait(30).logEvent('shock');

    expect(driver.state).toMatchObject({ stepId: 'cpr_shockable', rhythm: 'shockable' });
    expect(driver.mainTimer.seconds).toBe(120);
  });

  it.each([[[300, 180, 30]], [[30, 180, 300]], [[180, 30, 300]]])(
    'times the cycle from the latest of the shocks entered %j s ago',
    (agoTimesSec) => {
      const driver = startArrest();
      agoTimesSec.forEach((agoSec, index) => driver.wait(1).logEvent('shock', agoSec + index - 2));

      expect(driver.mainTimer).toMatchObject({ label: 'cprCycle', seconds: 90, cycleNumber: 3 });
    },
  );

  it('before a non-shockable rhythm becomes the first rhythm, and leaves the current one', () => {
    const { state } = startArrest().press('nonshockable').logEvent('shock', 240);

    expect(state).toMatchObject({ firstRhythm: 'shockable', rhythm: 'nonshockable' });
  });

  it('with a pulse counts in the total, and toward no drug', () => {
    const driver = startArrest().deliverShocks('0:00').waitUntil('1:00').press('rosc');
    driver.wait(60).logEvent('shock').wait(121).press('pulse_lost');

    expect(driver.state.shockTimesMs).toHaveLength(2);
    expect(driver.dueDoses).toEqual([]);
  });

  it('does not change the pulse state', () => {
    expect(startArrest().press('rosc').wait(5).logEvent('shock').state.stepId).toBe('post_arrest');
  });

  it('does not change the algorithm', () => {
    expect(startAnaphylaxis().logEvent('shock').state.stepId).toBe('treat');
  });

  it('acts on "Start CPR" in an arrest from anaphylaxis, even if dated before the switch', () => {
    const driver = startAnaphylaxis().wait(120).press('cardiac_arrest').logEvent('shock', 30);

    expect(driver.state.stepId).toBe('cpr_shockable');
  });

  describe('in a re-arrest, after ROSC at 2:00', () => {
    const startReArrest = () =>
      startArrest().waitUntil('2:00').press('rosc').waitUntil('2:20').press('pulse_lost');

    it('leaves the new arrest alone if it is dated before ROSC', () => {
      expect(startReArrest().logEvent('shock', 21).state.stepId).toBe('start_cpr');
    });

    it('does not answer a "Shockable" press if it is dated before ROSC', () => {
      expect(startReArrest().press('shockable').logEvent('shock', 30).prompt.kind).toBe('shock');
    });

    it('acts if it is dated after ROSC', () => {
      expect(startReArrest().logEvent('shock', 19).state.stepId).toBe('cpr_shockable');
    });
  });

  it('renumbers the shocks after it', () => {
    const driver = startArrest().deliverShocks('3:00').logEvent('shock', 120);

    expect(driver.actionTexts.slice(1)).toEqual(['Shock 2 delivered', 'Shock 1 delivered']);
  });

  it('can make a drug due', () => {
    const driver = startArrest().deliverShocks('1:00').logEvent('shock', 60);

    expect(driver.dueDoses).toEqual(['epinephrine_iv 1 mg due']);
  });
});

describe('a late dose', () => {
  it('does not move the timer if a later dose is logged', () => {
    const driver = startArrest().waitUntil('5:00').press('epinephrine_iv');

    expect(driver.logEvent('epinephrine_iv_1', 240).tiles[0].seconds).toBe(0);
  });

  it('fires the reminder now if its interval is over', () => {
    expect(startArrest().logEvent('epinephrine_iv_1', 240).getReminders()).toEqual([
      '0:00 Epinephrine 1 mg IV/IO due',
    ]);
  });

  it('keeps the recorded order at an equal time', () => {
    const driver = startArrest().logEvent('amiodarone_1').wait(30).logEvent('amiodarone_2', 30);

    expect(driver.actionTexts).toEqual([
      'Amiodarone 300 mg IV/IO given (dose 1)',
      'Amiodarone 150 mg IV/IO given (dose 2)',
    ]);
  });

  it('of IM epinephrine does not leave the arrest', () => {
    expect(startArrest().logEvent('autoinjector').state.stepId).toBe('start_cpr');
  });
});

describe('the start', () => {
  it('moves back to an entry that is dated before it', () => {
    const driver = startArrest().wait(10).press('access').logEvent('epinephrine_iv_1', 130);

    expect(driver.record.log.map(({ elapsedSec }) => elapsedSec)).toEqual([120, 130, 0]);
  });

  it('returns when that entry is undone', () => {
    const driver = startArrest().logEvent('epinephrine_iv_1', 120).undoLast();

    expect(driver.state.startedAtMs).toBe(driver.getTimeMs('0:00'));
  });

  it('can be moved earlier without moving the "Check rhythm" reminder', () => {
    const driver = startArrest().wait(10);
    driver.tryCommand({ type: 'move_onset', agoSec: 180 });

    expect(driver.state.startedAtMs).toBe(driver.getTimeMs('-2:50'));
    expect(driver.waitUntil('1:00').getReminders()).toEqual(['1:00 Check rhythm']);
  });

  it('of a re-arrest cannot be moved before ROSC', () => {
    const driver = startArrest().wait(300).press('rosc').wait(60).press('pulse_lost');

    expect(driver.tryCommand({ type: 'move_onset', agoSec: 120 })).toBe('ignored');
    expect(driver.tryCommand({ type: 'move_onset', agoSec: 30 })).toBe('applied');
  });
});

describe('the onset', () => {
  const getArrestTime = (driver: ReturnType<typeof startArrest>) =>
    driver.press('rosc').tiles[0].seconds;

  it('does not move back to naloxone', () => {
    expect(getArrestTime(startArrest().wait(105).logEvent('naloxone', 600))).toBe(105);
  });

  it('keeps its own time in the log when the start moves back', () => {
    expect(startArrest().logEvent('naloxone', 600).copiedText).toMatch(
      /\(\+00:00\) Naloxone.*\n13:58:10 \(\+10:00\) Cardiac arrest started$/,
    );
  });

  it.each(['shock', 'epinephrine_iv_1'])('moves back to %s', (optionId) => {
    expect(getArrestTime(startArrest().logEvent(optionId, 600))).toBe(600);
  });

  it.each([
    [120, 180],
    [121, 60],
  ])('of a re-arrest, with a shock %d s before it, gives %d s in arrest', (agoSec, arrestSec) => {
    const driver = startArrest().wait(60).press('rosc').wait(600).press('pulse_lost');

    expect(getArrestTime(driver.logEvent('shock', agoSec).advanceTime(1000))).toBe(arrestSec + 1);
  });

  it('of a reaction moves back to an IM dose', () => {
    const driver = startAnaphylaxis().logEvent('autoinjector', 240);

    expect(driver.state.episode.startedAtMs).toBe(driver.getTimeMs('-4:00'));
  });
});

describe('"Log event"', () => {
  const listIdsToConfirm = ({ app, state }: ReturnType<typeof startArrest>) =>
    getEventOptions(app.content, state)
      .filter(({ needsConfirmation }) => needsConfirmation)
      .map(({ id }) => id);

  it('asks for no confirmation during an arrest', () => {
    expect(listIdsToConfirm(startArrest())).toEqual([]);
  });

  it.each([
    ['after ROSC', () => startArrest().press('rosc')],
    ['in anaphylaxis', startAnaphylaxis],
  ])('asks for confirmation of each arrest treatment %s', (_name, startSession) => {
    expect(listIdsToConfirm(startSession())).toEqual([
      'epinephrine_iv_1',
      'amiodarone_1',
      'amiodarone_2',
      'lidocaine_1',
      'lidocaine_2',
      'shock',
    ]);
  });

  it('logs an early dose without a confirmation', () => {
    const driver = startArrest().press('epinephrine_iv').wait(30);

    expect(driver.tryCommand({ type: 'log_event', optionId: 'epinephrine_iv_1', agoSec: 0 })).toBe(
      'applied',
    );
  });

  it('logs a measurement with its value, including 0', () => {
    expect(startArrest().logEvent('etco2', 0, 0).actionTexts).toEqual(['EtCO2 0 mm Hg']);
  });

  it('ignores a measurement without a value', () => {
    expect(startArrest().tryCommand({ type: 'log_event', optionId: 'etco2', agoSec: 0 })).toBe(
      'ignored',
    );
  });
});
