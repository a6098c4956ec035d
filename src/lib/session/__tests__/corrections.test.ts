import { getRetimeRange, getUndoTarget } from '@/lib/session/corrections';
import { getOutcomeChoices } from '@/lib/session/lifecycle';
import { formatTimer } from '@/lib/time';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

type Driver = ReturnType<typeof startArrest>;

/** Non-shockable at 0:30, epinephrine at 1:00, ROSC at 2:00. It is now 3:00. */
function startAfterRosc() {
  const driver = startArrest().waitUntil('0:30').press('nonshockable');
  return driver.waitUntil('1:00').press('epinephrine_iv').waitUntil('2:00').press('rosc').wait(60);
}

function getRange(driver: Driver, textStart: string) {
  const { minMs, maxMs } = getRetimeRange(driver.record, driver.getEntry(textStart), driver.nowMs);
  return [minMs, maxMs].map((timeMs) =>
    timeMs === -Infinity ? 'any' : formatTimer((timeMs - driver.getTimeMs('0:00')) / 1000),
  );
}

describe('undo', () => {
  it('restores the step, the count and the timer', () => {
    const driver = startArrest().press('shockable').wait(5).press('shock_delivered').wait(5);

    expect(driver.undoLast().state).toMatchObject({ stepId: 'shock', shockTimesMs: [] });
    expect(driver.mainTimer.seconds).toBe(110);
  });

  it('is available for 10 s', () => {
    const { record, nowMs } = startArrest().press('access');

    expect(getUndoTarget(record, nowMs + 9999)).not.toBeNull();
    expect(getUndoTarget(record, nowMs + 10_000)).toBeNull();
  });

  it('counts those 10 s from the recording of a late entry', () => {
    expect(startArrest().logEvent('shock', 60).wait(9).undoLast().actionTexts).toEqual([]);
  });

  it('skips a reminder', () => {
    const driver = startArrest().waitUntil('0:55').press('access').waitUntil('1:02').undoLast();

    expect(driver.record.log.map(({ undone }) => undone)).toEqual([false, true, false]);
  });

  it('never targets the start', () => {
    const { record, nowMs } = startArrest();

    expect(getUndoTarget(record, nowMs)).toBeNull();
  });
});

describe('striking out', () => {
  it('renumbers the later doses', () => {
    const driver = startArrest().press('epinephrine_iv').wait(200).press('epinephrine_iv');
    driver.strikeEntry('Epinephrine 1 mg IV/IO given (dose 1)');

    expect(driver.actionTexts).toEqual(['Epinephrine 1 mg IV/IO given (dose 1)']);
  });

  it('makes a drug due again', () => {
    const driver = startArrest().press('nonshockable', 'epinephrine_iv').wait(60);

    expect(driver.strikeEntry('Epinephrine').dueDoses).toEqual(['epinephrine_iv 1 mg due']);
  });

  it('is allowed for the last phase change', () => {
    expect(startAfterRosc().strikeEntry('ROSC').state.stepId).toBe('cpr_nonshockable');
  });

  it('is refused for an earlier phase change during the session', () => {
    expect(() => startAfterRosc().press('pulse_lost').strikeEntry('ROSC')).toThrow('Refused');
  });

  it('is allowed for a shock that a rhythm follows, and withdraws the drug that it made due', () => {
    const driver = startArrest().deliverShocks('0:00', '2:00', '4:00').press('epinephrine_iv');
    driver.waitUntil('6:00').press('shockable');

    expect(driver.strikeEntry('Shock 2').dueDoses).toEqual([]);
  });

  it('is allowed for a rhythm after the end', () => {
    const driver = startAfterRosc().endSession('rosc').strikeEntry('Non-shockable');

    expect(driver.state).toMatchObject({ firstRhythm: 'unknown', outcome: 'rosc' });
  });

  it.each(['Cardiac arrest started', 'Check rhythm', 'Code ended'])(
    'is refused for "%s"',
    (text) => {
      const driver = startArrest().wait(60).endSession('terminated');

      expect(() => driver.strikeEntry(text)).toThrow('Refused');
    },
  );
});

describe('restoring', () => {
  it('brings back a dose and its timer', () => {
    const driver = startAfterRosc().strikeEntry('Epinephrine').restoreEntry('Epinephrine');

    expect(driver.tiles[1].seconds).toBe(120);
  });

  it('brings back the last phase change', () => {
    const driver = startAfterRosc().strikeEntry('ROSC').restoreEntry('ROSC');

    expect(driver.state.stepId).toBe('post_arrest');
  });

  it('is refused for a phase change that another has followed', () => {
    const driver = startAfterRosc();
    const entryId = driver.getEntry('ROSC').id;
    driver.strikeEntry('ROSC').press('rosc');

    expect(driver.tryCommand({ type: 'restore', entryId })).toBe('ignored');
  });

  it('is refused for a phase change whose preceding phase is struck out', () => {
    const driver = startAfterRosc()
      .press('pulse_lost')
      .strikeEntry('Pulse lost')
      .strikeEntry('ROSC');

    expect(() => driver.restoreEntry('Pulse lost')).toThrow('Refused');
  });

  it('brings back a shock whose "Shockable" is struck out', () => {
    const driver = startArrest()
      .deliverShocks('0:10')
      .strikeEntry('Shock 1')
      .strikeEntry('Shockable');

    expect(driver.restoreEntry('Shock 1').state.stepId).toBe('cpr_shockable');
  });

  it('brings back a first IM dose after a later one', () => {
    const driver = startAnaphylaxis().press('epinephrine_im').wait(20);
    const entryId = driver.getEntry('Epinephrine').id;
    driver
      .strikeEntry('Epinephrine')
      .press('epinephrine_im')
      .runCommand({ type: 'restore', entryId });

    expect(driver.state.dosesByDrugId.epinephrine_im).toHaveLength(2);
  });

  describe('in an ended session', () => {
    /** Reopened by mistake, with both later entries struck out again. */
    function startEnded() {
      const driver = startArrest()
        .endSession('rosc')
        .wait(60)
        .reopenSession({ isPulseLost: true })
        .logEvent('shock');
      return driver.strikeEntry('Shock 1').strikeEntry('Pulse lost');
    }

    it('is refused for a phase change after the end', () => {
      expect(() => startEnded().restoreEntry('Pulse lost')).toThrow('Refused');
    });

    it('is refused for an entry that is dated after the end', () => {
      expect(() => startEnded().restoreEntry('Shock 1')).toThrow('Refused');
    });
  });
});

describe('retiming', () => {
  it('moves a drug timer', () => {
    const driver = startArrest()
      .wait(100)
      .press('epinephrine_iv')
      .retimeEntry('Epinephrine', '0:40');

    expect(driver.tiles[0].seconds).toBe(60);
  });

  it('moves the CPR timer', () => {
    const driver = startArrest()
      .wait(50)
      .press('nonshockable')
      .retimeEntry('Non-shockable', '0:20');

    expect(driver.mainTimer.seconds).toBe(90);
  });

  it('renumbers doses that change order', () => {
    const driver = startArrest().wait(60).press('epinephrine_iv').wait(200).press('epinephrine_iv');
    driver.retimeEntry('Epinephrine 1 mg IV/IO given (dose 2)', '0:10');

    expect(driver.actionTexts.map((text) => text.slice(-8))).toEqual(['(dose 2)', '(dose 1)']);
  });

  it.each([
    ['Epinephrine', ['any', '3:00']],
    ['Non-shockable', ['any', '3:00']],
    ['ROSC', ['0:00', '3:00']],
    ['Cardiac arrest started', ['any', '0:30']],
  ])('limits "%s" to %j', (textStart, range) => {
    expect(getRange(startAfterRosc(), textStart)).toEqual(range);
  });

  it.each([
    ['Epinephrine', ['any', '3:00']],
    ['Code ended', ['2:00', '4:00']],
  ])('limits "%s" to %j after the end', (textStart, range) => {
    expect(getRange(startAfterRosc().endSession('rosc').wait(60), textStart)).toEqual(range);
  });

  it('moves a late shock earlier', () => {
    const driver = startArrest().wait(10).logEvent('shock').retimeEntry('Shock 1', '-0:20');

    expect(driver.mainTimer.seconds).toBe(90);
  });

  it('moves a late autoinjector earlier', () => {
    const driver = startAnaphylaxis().logEvent('autoinjector').retimeEntry('Epinephrine', '-2:00');

    expect(driver.mainTimer.seconds).toBe(180);
  });

  it('moves ROSC to before the session was started, if a treatment has moved the onset back', () => {
    const driver = startArrest().logEvent('shock', 300).press('rosc').retimeEntry('ROSC', '-2:00');

    expect(driver.tiles[0]).toMatchObject({ label: 'timeInArrest', seconds: 180 });
  });

  it.each(['-2:00', '-1:00'])('refuses to move a start that is shown at -2:00 to %s', (time) => {
    const driver = startArrest().logEvent('epinephrine_iv_1', 120);

    expect(() => driver.retimeEntry('Cardiac arrest', time)).toThrow('Refused');
  });

  it.each(['-0:01', '3:01'])('refuses %s, outside the range', (time) => {
    expect(() => startAfterRosc().retimeEntry('ROSC', time)).toThrow('Refused');
  });

  it('refuses a reminder', () => {
    expect(() => startArrest().wait(60).retimeEntry('Check rhythm', '0:30')).toThrow('Refused');
  });
});

describe('the outcome', () => {
  it('can be "stabilized" only in a session that began as anaphylaxis', () => {
    const arrestOutcomes = ['rosc', 'terminated', 'transferred'];

    expect(getOutcomeChoices(startArrest().state)).toEqual(arrestOutcomes);
    expect(getOutcomeChoices(startAnaphylaxis().press('cardiac_arrest').state)).toEqual([
      'stabilized',
      ...arrestOutcomes,
    ]);
  });

  it('cannot be ROSC without an arrest', () => {
    expect(getOutcomeChoices(startAnaphylaxis().state)).not.toContain('rosc');
  });

  it('can be corrected, and the log says so', () => {
    const driver = startArrest().endSession('terminated');
    driver.runCommand({ type: 'outcome', outcome: 'transferred' });

    expect(driver.copiedText).toContain('Outcome: Transferred');
    expect(driver.copiedText).toContain('Code ended: Transferred [outcome corrected]');
  });

  it('cannot be corrected to one that the session does not offer', () => {
    const driver = startArrest().endSession('terminated');

    expect(driver.tryCommand({ type: 'outcome', outcome: 'stabilized' })).toBe('ignored');
  });

  it('cannot be corrected before the end', () => {
    expect(startArrest().tryCommand({ type: 'outcome', outcome: 'rosc' })).toBe('ignored');
  });
});
