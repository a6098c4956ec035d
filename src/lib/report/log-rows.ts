import type { SessionRecord } from '@/lib/session/record';
import { getRecordedAtMs } from '@/lib/session/state';
import { formatClockTime } from '@/lib/time';
import type { LogEntry } from '@/models/log-entry';

export interface LogRow {
  entry: LogEntry;
  atMs: number;
  elapsedSec: number;
  /** True if the entry is shown at another time than the one at which it was entered. */
  isBackdated: boolean;
}

/** Entries in time order. The start entry moves back with an entry dated before it. */
export function getLogRows({ log, state }: SessionRecord): LogRow[] {
  return log
    .map((entry, index) => {
      const atMs = Date.parse(entry.at);
      return index === 0 && atMs > state.startedAtMs
        ? { entry, atMs: state.startedAtMs, elapsedSec: 0, isBackdated: true }
        : { entry, atMs, elapsedSec: entry.elapsedSec, isBackdated: entry.timing !== undefined };
    })
    .sort((left, right) => left.atMs - right.atMs);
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
