import { addMissedEntry } from '../../../../test/support/record-commands';
import { startArrest } from '../../../../test/support/session-driver';

/** Non-shockable at 0:10, epinephrine at 0:20, ROSC at 4:00, and the end at 5:00. */
function endCode() {
  const driver = startArrest().waitUntil('0:10').press('nonshockable');
  driver.waitUntil('0:20').press('epinephrine_iv').waitUntil('4:00').press('rosc');
  return driver.waitUntil('5:00').endSession('rosc').wait(60);
}

it('is in the copied log at its time, with the time at which it was entered', () => {
  expect(addMissedEntry(endCode(), 'airway', '1:00').copiedText).toContain(
    '13:59:10 (+01:00) Advanced airway placed [entered 14:04:10]',
  );
});

it('names the date if it was entered on a later shift', () => {
  const driver = endCode().advanceTime(24 * 3_600_000);

  expect(addMissedEntry(driver, 'airway', '1:00').copiedText).toContain(
    '[entered 2027-01-11 14:04:10]',
  );
});

it('leaves the session ended, with the end as its last line', () => {
  const driver = addMissedEntry(endCode(), 'fluid', '5:00');

  expect(driver.copiedText).toMatch(/\(\+05:00\) Code ended: ROSC$/);
});

it('renumbers the later doses', () => {
  expect(addMissedEntry(endCode(), 'epinephrine_iv_1', '0:05').copiedText).toContain(
    '(+00:20) Epinephrine 1 mg IV/IO given (dose 2)',
  );
});

it('strikes out the reminder for a dose that had been given', () => {
  expect(addMissedEntry(endCode(), 'epinephrine_iv_1', '3:10').getReminders(/Epinephrine/)).toEqual(
    [],
  );
});

it('counts toward the timer of a session that is reopened', () => {
  const driver = startArrest().press('nonshockable').wait(60).endSession('terminated');

  expect(addMissedEntry(driver, 'epinephrine_iv_1', '0:30').reopenSession().dueDoses).toEqual([]);
});

it.each([
  ['before the start', 'airway', '-0:01'],
  ['after the end', 'airway', '5:01'],
  ['as a rhythm with a pulse', 'shockable', '4:30'],
])('is refused %s', (_reason, optionId, time) => {
  expect(() => addMissedEntry(endCode(), optionId, time)).toThrow('ignored');
});

it('is refused without a time', () => {
  expect(() => endCode().logEvent('airway')).toThrow('ignored');
});
