import { getEffectiveAtMs } from '@/lib/session/corrections';
import type { SessionRecord } from '@/lib/session/record';
import { getRecordedAtMs, isUserEntry, type SessionState } from '@/lib/session/state';
import { formatClockTime, formatDateTime, getElapsedSec, MINUTE_MS } from '@/lib/time';
import type { LogEntry } from '@/models/log-entry';
import type { TimeZone } from '@/models/time-zone';

/** An entry that was recorded this long after its time names the date of the recording too. */
const DATED_REMARK_DELAY_MS = 12 * 60 * MINUTE_MS;

export interface LogRow {
  entry: LogEntry;
  atMs: number;
  elapsedSec: number;
  /** True if the entry is shown at another time than the one at which it was entered. */
  isBackdated: boolean;
  timeZone: TimeZone | undefined;
}

function createRow({ state, metadata: { timeZone } }: SessionRecord, entry: LogEntry): LogRow {
  const atMs = getEffectiveAtMs(state, entry);
  const isBackdated = entry.timing !== undefined || atMs !== Date.parse(entry.at);
  return { entry, atMs, elapsedSec: getElapsedSec(state.startedAtMs, atMs), isBackdated, timeZone };
}

/** Among entries with an equal time, an onset that was moved back is first and the final end last. */
function getTieRank({ endedAtMs, phaseChanges }: SessionState, { entry, atMs }: LogRow): number {
  if (endedAtMs !== null && entry.id === phaseChanges.at(-1)?.entryId) return 1;
  return atMs < Date.parse(entry.at) ? -1 : 0;
}

/** Entries in time order, without what the app itself logged after the final end. */
export function getLogRows(record: SessionRecord): LogRow[] {
  const { log, state } = record;
  const endedAtMs = state.endedAtMs ?? Infinity;
  return log
    .map((entry) => createRow(record, entry))
    .filter(({ entry, atMs }) => atMs <= endedAtMs || entry.undone || isUserEntry(entry))
    .sort(
      (left, right) => left.atMs - right.atMs || getTieRank(state, left) - getTieRank(state, right),
    );
}

/** The entry's text with its detail. A note is prefixed, so that it cannot pass for an action. */
export function formatEntryText({ kind, text, detail }: LogEntry): string {
  if (kind === 'note') return `Note: ${text}`;
  return detail ? `${text}: ${detail}` : text;
}

/** "[entered 14:01:50]" for a late or retimed entry, otherwise null. */
export function formatTimingRemark({ entry, atMs, isBackdated, timeZone }: LogRow): string | null {
  if (!isBackdated) return null;
  const recordedAtMs = getRecordedAtMs(entry);
  const formatTime = recordedAtMs - atMs < DATED_REMARK_DELAY_MS ? formatClockTime : formatDateTime;
  const remark = `[entered ${formatTime(recordedAtMs, timeZone)}]`;
  return entry.timing === 'retimed' ? `${remark} [retimed]` : remark;
}
