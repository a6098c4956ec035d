import { formatSessionLog } from '@/lib/report/copy-text';
import { updateMetadata } from '@/lib/session/record';

import { startAnaphylaxis, startArrest } from '../../../../test/support/session-driver';

const LOG_LINE_PATTERN = /^\d\d:\d\d:\d\d \(\+\d{2,}:\d\d\) \S/;
const FORGED_LINE = '14:02:10 (+04:00) Shock 2 delivered';
const LINE_BREAKS = ['\n', '\r\n', '\r', '\v', '\f', '\u0085', '\u2028', '\u2029'];

function copyWithNote(driver: ReturnType<typeof startArrest>, note: string) {
  return formatSessionLog(updateMetadata(driver.record, { note }), driver.nowMs);
}

function copyWithEntry(text: string) {
  const driver = startArrest();
  driver.addNote(text);
  return driver.copiedText;
}

const listLogLines = (text: string) =>
  text.split(new RegExp(LINE_BREAKS.join('|'))).filter((line) => LOG_LINE_PATTERN.test(line));

it('holds the header, one line for each entry in time order, and the note', () => {
  const driver = startArrest().deliverShocks('0:30').waitUntil('3:40');
  driver.logEvent('epinephrine_iv_1', 60).waitUntil('3:48').addNote('Family present');
  driver.waitUntil('3:58').press('shockable').waitUntil('4:00').press('shock_delivered');
  driver.waitUntil('5:50').press('rosc').waitUntil('11:02').endSession('rosc');

  expect(copyWithNote(driver, 'Witnessed, monitored.\nTo cath lab.')).toBe(
    [
      'Algorithm: Cardiac arrest',
      'Start time: 2027-01-10 13:58:10',
      'Duration: 11:02',
      'Outcome: ROSC',
      '',
      '13:58:10 (+00:00) Cardiac arrest started',
      '13:58:40 (+00:30) Shockable (VF/pVT)',
      '13:58:40 (+00:30) Shock 1 delivered',
      '14:00:40 (+02:30) Reminder: Rhythm check / switch compressor',
      '14:00:50 (+02:40) Epinephrine 1 mg IV/IO given (dose 1) [entered 14:01:50]',
      '14:01:58 (+03:48) Note: Family present',
      '14:02:08 (+03:58) Shockable (VF/pVT)',
      '14:02:10 (+04:00) Shock 2 delivered',
      '14:03:50 (+05:40) Reminder: Epinephrine 1 mg IV/IO due',
      '14:04:00 (+05:50) ROSC',
      '14:09:12 (+11:02) Code ended: ROSC',
      '',
      'Note: Witnessed, monitored.',
      '  To cath lab.',
    ].join('\n'),
  );
});

it('leaves out an undone entry', () => {
  expect(startArrest().deliverShocks('0:10').undoLast().copiedText).not.toContain('delivered');
});

it('starts a practice session with its label', () => {
  expect(startArrest({ isPractice: true }).copiedText).toMatch(
    /^PRACTICE, NOT A PATIENT RECORD\nAlgorithm: /,
  );
});

it('names both algorithms after a switch', () => {
  expect(startAnaphylaxis().press('cardiac_arrest').copiedText).toMatch(
    /^Algorithm: Anaphylaxis, then Cardiac arrest\n/,
  );
});

it('moves the start back to an earlier entry, and says when each was entered', () => {
  const { copiedText } = startArrest().wait(5).logEvent('epinephrine_iv_1', 120);

  expect(copiedText).toContain('Start time: 2027-01-10 13:56:15');
  expect(listLogLines(copiedText)).toEqual([
    '13:56:15 (+00:00) Cardiac arrest started [entered 13:58:10]',
    '13:56:15 (+00:00) Epinephrine 1 mg IV/IO given (dose 1) [entered 13:58:15]',
  ]);
});

it('marks a retimed entry with the time at which it was first entered', () => {
  const driver = startArrest().wait(50).press('access');
  driver.retimeEntry('IV/IO', '0:30').retimeEntry('IV/IO', '0:20');

  expect(driver.copiedText).toContain(
    '13:58:30 (+00:20) IV/IO access placed [entered 13:59:00] [retimed]',
  );
});

it('keeps clock and elapsed times in agreement when the start is between two seconds', () => {
  const wallMs = new Date(2027, 0, 10, 13, 58, 10, 900).getTime();

  expect(startArrest({ wallMs }).advanceTime(200).press('access').copiedText).toContain(
    '13:58:11 (+00:01) IV/IO access placed',
  );
});

it('copies a session whose protocol is unavailable', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const driver = startArrest().deliverShocks('0:10');
  const expected = driver.copiedText;
  driver.relaunch(0, { acls: null, anaphylaxis: null, drugs: null, events: null });

  expect(driver.copiedText).toBe(expected);
});

describe.each([
  ['emoji', 'Family 👨‍👩‍👧 present 🫀'],
  ['accents', 'Dr. Núñez, Zoe\u0308'],
  ['right-to-left text', 'ابنته حاضرة, הבת נוכחת'],
  ['placeholders', '{number} {drug} $& $1'],
])('a note with %s', (_name, text) => {
  it('survives as an entry, through a relaunch', () => {
    const driver = startArrest();
    driver.addNote(text);

    expect(driver.relaunch().copiedText.split('\n').at(-1)).toBe(`13:58:10 (+00:00) Note: ${text}`);
  });

  it('survives as the note of the session', () => {
    expect(copyWithNote(startArrest(), text).split('\n').at(-1)).toBe(`Note: ${text}`);
  });
});

it('keeps an empty line inside the note', () => {
  expect(copyWithNote(startArrest(), 'First\n\nSecond')).toMatch(/Note: First\n {2}\n {2}Second$/);
});

describe.each(LINE_BREAKS)('a forged log line after the break %j', (lineBreak) => {
  const text = `${FORGED_LINE}${lineBreak}${FORGED_LINE}`;

  it('stays on the line of its note entry', () => {
    expect(listLogLines(copyWithEntry(text))).toEqual([
      '13:58:10 (+00:00) Cardiac arrest started',
      `13:58:10 (+00:00) Note: ${FORGED_LINE} ${FORGED_LINE}`,
    ]);
  });

  it('is indented in the note of the session', () => {
    expect(listLogLines(copyWithNote(startArrest(), text))).toEqual([
      '13:58:10 (+00:00) Cardiac arrest started',
    ]);
  });
});
