import { isInArrest, type SessionState } from '@/lib/session/state';
import { capitalizeText } from '@/lib/text';
import { MINUTE_MS } from '@/lib/time';
import type { ReminderTone } from '@/models/cues';

import type { RuleContext } from './context';
import {
  type AclsContext,
  countFirstRhythmReminders,
  getCycleEndMs,
  getFirstRhythmDueMs,
  getShockDeadlineMs,
} from './cpr-cycle';
import { type DrugStatus, getDrugStatuses } from './drug-status';
import { formatDoseWithRoute } from './drug-text';

/** A session with no entry for this long prompts nothing until the user resumes it. */
const IDLE_TIMEOUT_MS = 120 * MINUTE_MS;
/** How many repetitions of a repeating reminder are scheduled ahead, for a suspended app. */
const REPEAT_AHEAD_COUNT = 5;

export interface Reminder {
  /** Kind and due time. A key is logged once. */
  key: string;
  dueAtMs: number;
  text: string;
  tone: ReminderTone;
}

/** Reminders about one subject, in time order. Each supersedes those before it. */
type ReminderSeries = Reminder[];

function createSeries(
  kind: string,
  dueAtMs: number | null,
  text: string,
  tone: ReminderTone,
): ReminderSeries {
  return dueAtMs === null ? [] : [{ key: `${kind}:${dueAtMs}`, dueAtMs, text, tone }];
}

function getDrugSeries(status: DrugStatus): ReminderSeries {
  const { drug, window } = status;
  if (!window) return [];
  const dose = capitalizeText(formatDoseWithRoute(status));
  const dueText =
    drug.id === 'epinephrine_im' ? `Reassess. ${dose} due if not improving` : `${dose} due`;
  return [
    ...createSeries(
      `${drug.id}_due`,
      window.isDueByInterval ? window.dueAtMs : null,
      dueText,
      'drug_due',
    ),
    ...createSeries(`${drug.id}_overdue`, window.overdueAtMs, `${dose} overdue`, 'overdue'),
  ];
}

function getFirstRhythmSeries(context: AclsContext): ReminderSeries {
  if (context.state.stepId !== 'start_cpr') return [];
  const text = context.protocol.phrases.firstRhythmReminder;
  // Earlier repetitions were logged or superseded when the last entry was recorded.
  const firstCount = Math.max(
    1,
    countFirstRhythmReminders({ ...context, nowMs: context.state.lastActivityAtMs }),
  );
  const lastCount = countFirstRhythmReminders(context) + REPEAT_AHEAD_COUNT;
  return Array.from({ length: lastCount - firstCount + 1 }).flatMap((_, index) =>
    createSeries(
      'first_rhythm',
      getFirstRhythmDueMs(context, firstCount + index),
      text,
      'rhythm_check',
    ),
  );
}

function getArrestSeries(context: AclsContext): ReminderSeries[] {
  const { phrases } = context.protocol;
  return [
    getFirstRhythmSeries(context),
    createSeries('shock_unanswered', getShockDeadlineMs(context), phrases.shockReminder, 'overdue'),
    createSeries(
      'rhythm_check',
      getCycleEndMs(context),
      phrases.rhythmCheckReminder,
      'rhythm_check',
    ),
  ];
}

function getIdleDeadlineMs(state: SessionState): number {
  return state.lastActivityAtMs + IDLE_TIMEOUT_MS;
}

export function isSessionIdle(state: SessionState, nowMs: number): boolean {
  return nowMs >= getIdleDeadlineMs(state);
}

/** Each series, without the reminders that are logged or superseded by a logged one. */
function getPendingSeries({ state, protocol, nowMs }: RuleContext): ReminderSeries[] {
  const idleDeadlineMs = getIdleDeadlineMs(state);
  const context = { state, protocol, nowMs: Math.min(nowMs, idleDeadlineMs) };
  const arrestSeries =
    protocol.id === 'acls' && isInArrest(state) ? getArrestSeries({ ...context, protocol }) : [];
  return [...arrestSeries, ...getDrugStatuses(context).map(getDrugSeries)].map((series) => {
    const lastLoggedIndex = series
      .map(({ key }) => state.loggedReminderKeys.has(key))
      .lastIndexOf(true);
    return series.slice(lastLoggedIndex + 1).filter(({ dueAtMs }) => dueAtMs < idleDeadlineMs);
  });
}

/** Every pending reminder in time order. Feeds the log, notifications and "Skip ahead". */
export function getReminderSchedule(context: RuleContext): Reminder[] {
  return getPendingSeries(context)
    .flat()
    .sort((left, right) => left.dueAtMs - right.dueAtMs);
}

/** The pending reminders that time has reached. */
export function getElapsedReminders(context: RuleContext): Reminder[] {
  return getReminderSchedule(context).filter(({ dueAtMs }) => dueAtMs <= context.nowMs);
}

/** Of the pending reminders that an undo or a correction put in the past, those still current. */
export function getCurrentReminders(context: RuleContext): Reminder[] {
  return getPendingSeries(context).flatMap((series) =>
    series.filter(({ dueAtMs }) => dueAtMs <= context.nowMs).slice(-1),
  );
}
