import { deriveSessionState, getReminderKind } from '@/lib/session/derive-state';
import {
  createRecord,
  getLastChangedAtMs,
  type LogEntryInput,
  type SessionRecord,
} from '@/lib/session/record';
import type { LogEntry } from '@/models/log-entry';

import { getAlertSeries } from './alert-series';
import { createRuleContext, type RuleContext, type RuleInputs } from './context';
import type { AlertSeries } from './series';

type ReminderSeries = AlertSeries & { logText: string };

/** The series whose first occurrence time has reached, and that the log does not hold yet. */
function listUnloggedSeries(context: RuleContext): ReminderSeries[] {
  const { state, nowMs } = context;
  return getAlertSeries(context).filter((series): series is ReminderSeries => {
    const isLogged = (state.lastReminderAtMs[series.kind] ?? -Infinity) >= series.firstAtMs;
    return series.logText !== null && !isLogged && series.firstAtMs <= nowMs;
  });
}

/**
 * The reminders to log at `nowMs`. One that time has reached is dated when it was due. One that a
 * change put in the past is dated now, and only if it is still current.
 */
export function getDueReminders(
  record: SessionRecord,
  inputs: RuleInputs,
  nowMs: number,
): LogEntryInput[] {
  const context = createRuleContext(record, inputs, nowMs);
  if (!context) return [];
  const changedAtMs = getLastChangedAtMs(record);
  return listUnloggedSeries(context)
    .filter(({ firstAtMs, endsAtMs }) => firstAtMs > changedAtMs || nowMs < endsAtMs)
    .sort((left, right) => left.firstAtMs - right.firstAtMs)
    .map(({ kind, firstAtMs, logText }) => ({
      kind: 'reminder',
      text: logText,
      reminderKey: `${kind}:${firstAtMs}`,
      atMs: firstAtMs > changedAtMs ? firstAtMs : nowMs,
    }));
}

/**
 * Strikes out each reminder that was not due at its time on the corrected timeline, or that repeats
 * an earlier one, and restores each that was due.
 */
export function reconcileReminders(record: SessionRecord, inputs: RuleInputs): SessionRecord {
  const { id, log, metadata } = record;
  const misstatedEntries = new Set<LogEntry>();
  deriveSessionState(log, ({ entry, atMs }, state) => {
    const context = createRuleContext({ state, metadata }, inputs, atMs);
    const isDue = context
      ? listUnloggedSeries(context).some(({ kind }) => kind === getReminderKind(entry))
      : !entry.undone && state.endedAtMs === null;
    if (isDue === entry.undone) misstatedEntries.add(entry);
    return isDue;
  });
  if (misstatedEntries.size === 0) return record;
  const correctedLog = log.map((entry) =>
    misstatedEntries.has(entry) ? { ...entry, undone: !entry.undone } : entry,
  );
  return createRecord(id, correctedLog, metadata);
}
