import { getEffectiveAtMs } from '@/lib/session/corrections';
import type { SessionRecord } from '@/lib/session/record';
import { getRecordedAtMs, isUserEntry, type SessionState } from '@/lib/session/state';
import { formatClockTime, getElapsedSec } from '@/lib/time';
import type { LogEntry } from '@/models/log-entry';

export interface LogRow {
  entry: LogEntry;
  atMs: number;
  elapsedSec: number;
  /** True if the entry is shown at another time than the one at which it was entered. */
  isBackdated: boolean;
}

function createRow(state: SessionState, entry: LogEntry): LogRow {
  const atMs = getEffectiveAtMs(state, entry);
  const isBackdated = entry.timing !== undefined || atMs !== Date.parse(entry.at);
  return { entry, atMs, elapsedSec: getElapsedSec(state.startedAtMs, atMs), isBackdated };
}

/** Among entries with an equal time, an onset that was moved back is first and the final end last. */
function getTieRank({ endedAtMs, phaseChanges }: SessionState, { entry, atMs }: LogRow): number {
  if (endedAtMs !== null && entry.id === phaseChanges.at(-1)?.entryId) return 1;
  return atMs < Date.parse(entry.at) ? -1 : 0;
}

/** Entries in time order, without what the app itself logged after the final end. */
export function getLogRows({ log, state }: SessionRecord): LogRow[] {
  const endedAtMs = state.endedAtMs ?? Infinity;
  return log
    .map((entry) => createRow(state, entry))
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
export function formatTimingRemark({ entry, isBackdated }: LogRow): string | null {
  if (!isBackdated) return null;
  const remark = `[entered ${formatClockTime(getRecordedAtMs(entry))}]`;
  return entry.timing === 'retimed' ? `${remark} [retimed]` : remark;
}
