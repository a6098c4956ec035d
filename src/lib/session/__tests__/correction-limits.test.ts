import {
  canRestoreEntry,
  canStrikeEntry,
  getEffectiveAtMs,
  getRetimeRange,
  getUndoTarget,
} from '@/lib/session/corrections';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const canStrike = (driver, textStart: string) =>
  canStrikeEntry(driver.record, driver.getEntry(textStart));
const canRestore = (driver, textStart: string) =>
  canRestoreEntry(driver.record, driver.getEntry(textStart));

function getRange(driver, textStart: string) {
  const range = getRetimeRange(driver.record, driver.getEntry(textStart), driver.nowMs);
  return range && [range.minMs, range.maxMs].map((timeMs) => driver.formatTime(timeMs));
}

/** ROSC at 1:00 and "Pulse lost" at 2:00. It is now 3:00. */
const startReArrest = () =>
  startArrest().skipTo('1:00').press('rosc').skipTo('2:00').press('pulse_lost').skipTo('3:00');
/** Ended at 1:00 and reopened at 2:00. */
const startReopened = () =>
  startArrest().skipTo('1:00').endSession('terminated').skipTo('2:00').reopenSession();

it('undo passes over an entry that is already struck out', () => {
  const { record, nowMs } = startArrest().press('access', 'airway').undoLast();

  expect(getUndoTarget(record, nowMs).entry.text).toBe('IV/IO access placed');
});

it('an onset is shown at the treatment that moved it back', () => {
  const driver = startReArrest().logEvent('shock', 90);

  expect(getEffectiveAtMs(driver.state, driver.getEntry('Pulse lost'))).toBe(
    driver.getTimeMs('1:30'),
  );
});

describe('striking out', () => {
  it('is refused for an entry that is already struck out', () => {
    expect(canStrike(startArrest().press('access').undoLast(), 'IV/IO')).toBe(false);
  });

  it('is allowed for a dose that a phase change follows', () => {
    expect(canStrike(startArrest().press('epinephrine_iv', 'rosc'), 'Epinephrine')).toBe(true);
  });

  it('is allowed for an earlier phase change after the end', () => {
    expect(canStrike(startReArrest().endSession('terminated'), 'ROSC')).toBe(true);
  });

  it('is allowed for the last phase change although an entry follows it', () => {
    expect(canStrike(startReArrest().addNote('Family called'), 'Pulse lost')).toBe(true);
  });

  it('is allowed for a phase change after a reopening, although an entry follows it', () => {
    expect(canStrike(startReopened().skipTo('3:00').press('rosc', 'ecg'), 'ROSC')).toBe(true);
  });

  it('is allowed for a reopening if no entry is later than the end', () => {
    expect(canStrike(startReopened().logEvent('pads', 60), 'Code reopened')).toBe(true);
  });

  it('is refused for a reopening if an entry is later than the end', () => {
    expect(canStrike(startReopened().press('access'), 'Code reopened')).toBe(false);
  });
});

describe('restoring', () => {
  it('is refused for an entry that is not struck out', () => {
    expect(canRestore(startArrest().press('access'), 'IV/IO')).toBe(false);
  });

  it('is allowed for an entry at the instant of the end', () => {
    const driver = startArrest().press('access').undoLast().endSession('terminated');

    expect(canRestore(driver, 'IV/IO')).toBe(true);
  });

  it.each([
    ['2:00', true],
    ['2:01', false],
  ])('of "Pulse lost" at 2:00, with ROSC moved to %s, is allowed: %s', (time, expected) => {
    const driver = startReArrest().strikeEntry('Pulse lost').retimeEntry('ROSC', time);

    expect(canRestore(driver, 'Pulse lost')).toBe(expected);
  });

  it.each([
    ['1:00', true],
    ['0:59', false],
  ])(
    'of ROSC at 1:00 after the end, with "Pulse lost" moved to %s, is allowed: %s',
    (time, expected) => {
      const driver = startReArrest().endSession('terminated').strikeEntry('ROSC');

      expect(canRestore(driver.retimeEntry('Pulse lost', time), 'ROSC')).toBe(expected);
    },
  );

  it('is refused for a reopening at the instant of the end', () => {
    const driver = startArrest().endSession('terminated').reopenSession();

    expect(canRestore(driver.strikeEntry('Code reopened'), 'Code reopened')).toBe(false);
  });

  it('is refused for a phase change that others have followed back to its phase', () => {
    const driver = startAnaphylaxis().press('cardiac_arrest').undoLast().skipTo('1:00');
    driver.press('improving').skipTo('2:00').press('symptoms_returned');

    expect(canRestore(driver, 'Cardiac arrest')).toBe(false);
  });
});

describe('retiming', () => {
  it('keeps a phase change between its neighbors', () => {
    expect(getRange(startReArrest().press('rosc'), 'Pulse lost')).toEqual(['1:00', '3:00']);
  });

  it('keeps an onset before the first of its treatments', () => {
    const driver = startReArrest().press('nonshockable').skipTo('4:00').press('epinephrine_iv');

    expect(getRange(driver, 'Pulse lost')).toEqual(['1:00', '3:00']);
  });

  it('lets a reopening pass a treatment, since it is no onset', () => {
    const driver = startReopened().press('nonshockable').skipTo('3:00');

    expect(getRange(driver, 'Code reopened')).toEqual(['1:00', '3:00']);
  });

  it('keeps the final end after the last entry', () => {
    const driver = startReArrest().press('access').skipTo('4:00').endSession('terminated');

    expect(getRange(driver, 'Code ended')).toEqual(['3:00', '4:00']);
  });

  it('lets an earlier phase change of an ended session pass other entries', () => {
    expect(getRange(startReArrest().endSession('terminated'), 'ROSC')).toEqual(['0:00', '2:00']);
  });

  it('is refused for an entry that is struck out', () => {
    expect(getRange(startArrest().press('access').undoLast(), 'IV/IO')).toBeNull();
  });

  it.each(['0:00', '2:00'])('accepts %s, a limit of the range', (time) => {
    const driver = startReArrest().retimeEntry('ROSC', time);

    expect(driver.state.roscTimesMs).toEqual([driver.getTimeMs(time)]);
  });

  it('keeps the time of the first recording, and marks the entry', () => {
    const driver = startReArrest().retimeEntry('ROSC', '0:50').retimeEntry('ROSC', '0:40');

    expect(driver.getEntry('ROSC')).toMatchObject({
      recordedAt: new Date(driver.getTimeMs('1:00')).toISOString(),
      timing: 'retimed',
    });
  });
});

it('the outcome cannot be corrected to itself', () => {
  const driver = startArrest().endSession('terminated');

  expect(driver.tryCommand({ type: 'outcome', outcome: 'terminated' })).toBe('ignored');
});

it('a corrected outcome is that of the final end', () => {
  const driver = startReopened().endSession('terminated');

  expect(driver.runCommand({ type: 'outcome', outcome: 'transferred' }).state.outcome).toBe(
    'transferred',
  );
});

it('a correction of an unknown entry is ignored', () => {
  expect(startArrest().tryCommand({ type: 'strike', entryId: 'unknown' })).toBe('ignored');
});
