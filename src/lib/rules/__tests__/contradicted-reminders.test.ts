import { startArrest } from '../../../../test/support/session-driver';

/** A dose at 0:00, so that it is due again at 3:00 and overdue at 5:00. It is now 6:00. */
const startOverdue = () => startArrest().press('nonshockable', 'epinephrine_iv').waitUntil('6:00');
const DUE = '3:00 Epinephrine 1 mg IV/IO due';
const OVERDUE = '5:00 Epinephrine 1 mg IV/IO overdue';

describe.each([
  ['the end', 'Code ended', () => startOverdue().endSession('terminated')],
  ['ROSC', 'ROSC', () => startOverdue().press('rosc')],
])('moving %s', (_name, textStart, startSession) => {
  it('earlier strikes out the reminders after it', () => {
    expect(startSession().retimeEntry(textStart, '4:00').getReminders(/Epi/)).toEqual([DUE]);
  });

  it('back again restores them', () => {
    const driver = startSession().retimeEntry(textStart, '4:00').retimeEntry(textStart, '6:00');

    expect(driver.getReminders(/Epi/)).toEqual([DUE, OVERDUE]);
  });
});

describe('a dose that was on time and is entered late', () => {
  it('strikes out "overdue"', () => {
    expect(startOverdue().logEvent('epinephrine_iv_1', 120).getReminders(/Epi/)).toEqual([DUE]);
  });

  it('restores it when it is undone', () => {
    const driver = startOverdue().logEvent('epinephrine_iv_1', 120).undoLast();

    expect(driver.getReminders(/Epi/)).toEqual([DUE, OVERDUE]);
  });
});

it('a shock that is entered late strikes out "No shock logged"', () => {
  const driver = startArrest().press('shockable').wait(40).logEvent('shock', 30);

  expect(driver.getReminders()).toEqual([]);
});

describe('retiming a dose', () => {
  const startDue = () => startArrest().waitUntil('0:10').press('epinephrine_iv').waitUntil('3:40');

  it.each([[['0:09', '0:08', '0:07']], [['0:11', '0:12', '0:13']], [['0:11', '0:10']]])(
    'to %j leaves one "due" line',
    (times) => {
      const driver = startDue();
      for (const time of times) driver.retimeEntry('Epinephrine 1 mg IV/IO given', time);

      expect(driver.getReminders(/Epi/)).toHaveLength(1);
    },
  );

  it('so that it is no longer due moves the reminder to its new time', () => {
    const driver = startDue().retimeEntry('Epinephrine 1 mg IV/IO given', '1:00').waitUntil('4:00');

    expect(driver.getReminders(/Epi/)).toEqual(['4:00 Epinephrine 1 mg IV/IO due']);
  });
});

it('the copied log has no line after an end that is moved before a mode switch', () => {
  const driver = startArrest().wait(30).setMode('experienced').endSession('terminated');

  expect(driver.retimeEntry('Code ended', '0:20').copiedText).toMatch(/Code ended: Terminated.*$/);
});
