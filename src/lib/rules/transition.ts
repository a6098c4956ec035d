import { CLOCK_SKEW_TOLERANCE_MS } from '@/lib/clock-change';
import type { Content } from '@/lib/protocols/load-content';
import { createClockChangeInput } from '@/lib/session/entry-inputs';
import { appendEntries, type LogEntryInput, type SessionRecord } from '@/lib/session/record';
import { getRecordedAtMs } from '@/lib/session/state';
import { capitalizeText } from '@/lib/text';
import type { ReminderTone } from '@/models/cues';

import type { RuleContext } from './context';
import { type DrugStatus, getDueDrugs } from './drug-status';
import { formatDoseList } from './drug-text';
import { getCurrentReminders, getElapsedReminders, type Reminder } from './reminders';

export interface Alert {
  tone: ReminderTone;
  text: string;
}

/** A session at one instant, and the alerts raised in reaching it. */
export interface Snapshot {
  record: SessionRecord;
  nowMs: number;
  alerts: Alert[];
}

export interface TransitionDependencies {
  content: Content;
  createId: () => string;
}

const TONE_PRIORITY: ReminderTone[] = ['overdue', 'rhythm_check', 'drug_due'];

/** Returns null if the session's current protocol failed validation. */
export function createRuleContext(
  { state }: SessionRecord,
  content: Content,
  nowMs: number,
): RuleContext | null {
  const protocol = content.protocols[state.protocolId];
  return protocol && { state, protocol, nowMs };
}

export function getLastRecordedAtMs({ log, state }: SessionRecord): number {
  const lastEntry = log.at(-1);
  return Math.max(state.lastActivityAtMs, lastEntry ? getRecordedAtMs(lastEntry) : -Infinity);
}

function createReminderInput({ key, text }: Reminder, atMs: number): LogEntryInput {
  return { kind: 'reminder', text, reminderKey: key, atMs };
}

/** The alert for drugs that a press made due, which has no log entry. */
export function getDueAlerts(dueDrugs: DrugStatus[]): Alert[] {
  if (dueDrugs.length === 0) return [];
  return [{ tone: 'drug_due', text: `${capitalizeText(formatDoseList(dueDrugs))} due` }];
}

/**
 * Brings `record` to the present: cancels a change of `clockChangeMs` to the device's clock, then
 * logs each reminder that time has reached, at its due time.
 */
export function advanceSession(
  record: SessionRecord,
  { wallMs, clockChangeMs }: { wallMs: number; clockChangeMs: number },
  { content, createId }: TransitionDependencies,
): Snapshot {
  const measuredMs = wallMs + record.state.clockOffsetMs - clockChangeMs;
  const nowMs = Math.max(measuredMs, getLastRecordedAtMs(record));
  // A time before the last entry means that the clock was set back while the app was not running.
  const lagMs = nowMs - measuredMs;
  const changeMs = clockChangeMs - (lagMs > CLOCK_SKEW_TOLERANCE_MS ? lagMs : 0);

  const context = createRuleContext(record, content, nowMs);
  const reminders = context ? getElapsedReminders(context) : [];
  const drafts = [
    ...reminders.map((reminder) => createReminderInput(reminder, reminder.dueAtMs)),
    ...(changeMs === 0 ? [] : [createClockChangeInput(changeMs)]),
  ];
  return { record: appendEntries(record, drafts, nowMs, createId), nowMs, alerts: reminders };
}

/**
 * Completes a change from `before` to `changedRecord`: logs each reminder that the change put in the
 * past, at the present time, and raises an alert for each drug that it made due.
 */
export function emitDueReminders(
  before: Snapshot,
  changedRecord: SessionRecord,
  { content, createId }: TransitionDependencies,
): Snapshot {
  const { nowMs } = before;
  const context = createRuleContext(changedRecord, content, nowMs);
  if (!context) return { ...before, record: changedRecord };

  const previousContext = createRuleContext(before.record, content, nowMs);
  const previousDueIds = previousContext
    ? getDueDrugs(previousContext).map(({ drug }) => drug.id)
    : [];
  const newlyDue = getDueDrugs(context).filter(({ drug }) => !previousDueIds.includes(drug.id));
  const reminders = getCurrentReminders(context);
  const alerts = [...before.alerts, ...reminders, ...getDueAlerts(newlyDue)];
  const drafts = reminders.map((reminder) => createReminderInput(reminder, nowMs));
  return { record: appendEntries(changedRecord, drafts, nowMs, createId), nowMs, alerts };
}

/** Several alerts at once, as after an absence, are raised as the most urgent one. */
export function selectAlert(alerts: Alert[]): Alert | undefined {
  return TONE_PRIORITY.flatMap((tone) => alerts.filter((alert) => alert.tone === tone))[0];
}
