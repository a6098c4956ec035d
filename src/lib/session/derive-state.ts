import type { LogEntry } from '@/models/log-entry';

import { deriveProgress } from './derive-progress';
import { deriveTotals } from './derive-totals';
import { getRecordedAtMs, type SessionState, type TimedEntry } from './state';

/** The one interpretation of a log. Presses, undo, corrections and recovery all go through it. */
export function deriveSessionState(log: readonly LogEntry[]): SessionState {
  const entries: TimedEntry[] = [];
  const loggedReminderKeys = new Set<string>();
  let startedAtMs = Infinity;
  let lastActivityEntry: LogEntry | undefined;

  for (const entry of log) {
    if (entry.reminderKey) {
      loggedReminderKeys.add(entry.reminderKey);
      continue;
    }
    if (!entry.effects?.clockShiftMs) lastActivityEntry = entry;
    if (entry.undone) continue;
    const atMs = Date.parse(entry.at);
    startedAtMs = Math.min(startedAtMs, atMs);
    entries.push({ entry, atMs });
  }
  if (!lastActivityEntry) throw new Error('log must hold the start entry');

  return {
    ...deriveProgress(entries, startedAtMs),
    ...deriveTotals(entries),
    startedAtMs,
    loggedReminderKeys,
    lastActivityAtMs: getRecordedAtMs(lastActivityEntry),
  };
}
