import { formatSessionLog } from '@/lib/report/copy-text';
import { createDamagedSession, formatDamagedLog } from '@/lib/report/damaged-session';
import { projectSession, updateMetadata } from '@/lib/session/record';
import { recoverLogEntries, serializeRecord } from '@/lib/storage-format';

import { startArrest } from '../../../../test/support/session-driver';

const INCOMPLETE_LINE = 'INCOMPLETE RECORD: entries are missing, because the stored log is damaged';

function createEndedRecord({ isPractice = false } = {}) {
  const driver = startArrest({ isPractice })
    .deliverShocks('0:20', '2:30')
    .logEvent('lidocaine_1', 60);
  driver.addNote('Café 👍 }] {"id":"1","sessionId":"2"} \\');
  return updateMetadata(driver.endSession('terminated').record, { note: 'One\nTwo' });
}

describe('recoverLogEntries', () => {
  const { log } = createEndedRecord();
  const text = serializeRecord({ entries: log });
  const entrySpans = log.map((entry) => {
    const start = text.indexOf(JSON.stringify(entry));
    return { entry, start, end: start + JSON.stringify(entry).length };
  });

  test('omits only the entry that holds a corrupt character, at any index', () => {
    for (let index = 0; index < text.length; index += 1) {
      const intactSpans = entrySpans.filter(({ start, end }) => index < start || index >= end);

      expect(recoverLogEntries(`${text.slice(0, index)}\u0000${text.slice(index + 1)}`)).toEqual(
        intactSpans.map(({ entry }) => entry),
      );
    }
  });

  test('returns every complete entry of a text that is truncated at any length', () => {
    for (let length = 0; length < text.length; length += 1) {
      expect(recoverLogEntries(text.slice(0, length))).toEqual(
        entrySpans.filter(({ end }) => end <= length).map(({ entry }) => entry),
      );
    }
  });
});

describe('formatDamagedLog', () => {
  const record = createEndedRecord();
  const session = projectSession(record);

  test('adds one line to the format of the copied log', () => {
    expect(formatDamagedLog(createDamagedSession(record.log, session)!)).toBe(
      `${INCOMPLETE_LINE}\n${formatSessionLog(record, record.state.endedAtMs!)}`,
    );
  });

  test('keeps the number of a shock that follows a missing one', () => {
    const entries = record.log.filter(({ text }) => text !== 'Shock 1 delivered');

    const text = formatDamagedLog(createDamagedSession(entries, session)!);

    expect(text.match(/Shock \d delivered/g)).toEqual(['Shock 2 delivered']);
  });

  test('infers the header if the start entry and the session record are missing', () => {
    const text = formatDamagedLog(createDamagedSession(record.log.slice(1), null)!);

    expect(text.split('\n').slice(1, 5)).toEqual([
      'Algorithm: Cardiac arrest',
      'Start time: 2027-01-10 13:58:10',
      'Duration: Unknown',
      'Outcome: Unknown',
    ]);
  });

  test('marks a practice if the session record is missing', () => {
    const { log } = createEndedRecord({ isPractice: true });

    expect(formatDamagedLog(createDamagedSession(log, null)!)).toMatch(/^PRACTICE, NOT A PATIENT/);
  });
});
