import { isInArrest } from '@/lib/session/state';
import { capitalizeText, decapitalizeText, fillPlaceholders, joinSentences } from '@/lib/text';
import { addSeconds } from '@/lib/time';
import type { ReminderTone } from '@/models/cues';
import type { Message } from '@/models/protocol';

import { type AclsContext, isAclsContext, type RuleContext } from './context';
import { formatDoseWithRoute, getDrugRule, getDrugStatuses } from './drugs';
import type { DrugStatus } from './drugs/types';
import { getCycleEndMs, getFirstRhythmDueMs } from './pacing';

/** One thing that the log leaves unanswered, and when it sounds. */
export interface AlertSeries {
  kind: string;
  /** Tells the series from another of the same kind, so that a change sounds only a new one. */
  subject: number;
  firstAtMs: number;
  repeatSec: number | null;
  /** From this time the series is no longer current. */
  endsAtMs: number;
  tone: ReminderTone;
  /** The reminder that the first occurrence logs. Null for a cue, or a dose that a press made due. */
  logText: string | null;
  /** What a notification or a screen reader says for the occurrence at `atMs`. */
  formatText(atMs: number): string;
}

type SeriesFields = Pick<AlertSeries, 'kind' | 'firstAtMs' | 'tone'> & Partial<AlertSeries>;

function createCue(text: string, fields: SeriesFields): AlertSeries {
  return {
    subject: fields.firstAtMs,
    repeatSec: null,
    endsAtMs: Infinity,
    logText: null,
    formatText: () => text,
    ...fields,
  };
}

function createReminder(text: string, fields: SeriesFields): AlertSeries {
  return createCue(text, { logText: text, ...fields });
}

function formatMessage({ headline, cue }: Message): string {
  return joinSentences(`${headline}.`, cue);
}

function getPacingSeries(context: AclsContext): AlertSeries[] {
  const { timing, phrases, messages } = context.protocol;
  const { shockRequest } = context.state;
  const cycleEndMs = getCycleEndMs(context);
  if (cycleEndMs === null) {
    return [
      createReminder(phrases.firstRhythmReminder, {
        kind: 'first_rhythm',
        firstAtMs: getFirstRhythmDueMs(context),
        repeatSec: timing.firstRhythmRepeatSec,
        tone: 'rhythm_check',
      }),
    ];
  }
  const series = [
    createCue(formatMessage(messages.precharge), {
      kind: 'precharge',
      firstAtMs: addSeconds(cycleEndMs, -timing.prechargeSec),
      endsAtMs: cycleEndMs,
      tone: 'cue',
    }),
    createReminder(phrases.rhythmCheckReminder, {
      kind: 'rhythm_check',
      firstAtMs: cycleEndMs,
      repeatSec: timing.cycleSec,
      tone: 'rhythm_check',
    }),
    createCue(formatMessage(messages.resumeCompressions), {
      kind: 'resume_compressions',
      firstAtMs: addSeconds(cycleEndMs, timing.maxPauseSec),
      repeatSec: timing.cycleSec,
      tone: 'cue',
    }),
  ];
  if (shockRequest?.recentShockAtMs !== null) return series;
  const unansweredShock = createCue(formatMessage(messages.shockUnanswered), {
    kind: 'shock_unanswered',
    firstAtMs: addSeconds(shockRequest.atMs, timing.shockTimeoutSec),
    endsAtMs: cycleEndMs,
    tone: 'overdue',
    logText: phrases.shockReminder,
  });
  return [unansweredShock, ...series];
}

/** Begins `text` with "If no pulse:" from a rhythm check until it is answered. */
export function addPulseCondition(context: RuleContext, text: string, atMs: number): string {
  if (!isAclsContext(context) || atMs < (getCycleEndMs(context) ?? Infinity)) return text;
  return fillPlaceholders(context.protocol.phrases.ifNoPulse, { text: decapitalizeText(text) });
}

/** What is said of a dose that has been ordered once. */
export function getNotLoggedMessage({ protocol, state }: RuleContext): Message {
  return protocol.id === 'anaphylaxis' && state.stepId !== 'treat'
    ? protocol.messages.repeatDoseNotLogged
    : protocol.messages.doseNotLogged;
}

function getDrugSeries(context: RuleContext, status: DrugStatus): AlertSeries[] {
  const { drug, window, doseCount: subject } = status;
  if (!window) return [];
  const { dueAtMs, overdueAtMs } = window;
  const dose = capitalizeText(formatDoseWithRoute(status));
  const formatReminder = (urgency: 'due' | 'overdue'): string =>
    fillPlaceholders(getDrugRule(drug).formatReminder(status, urgency), { drug: dose });
  const formatText = (atMs: number): string => {
    const text =
      atMs === dueAtMs
        ? formatReminder('due')
        : fillPlaceholders(formatMessage(getNotLoggedMessage(context)), { drug: dose });
    return addPulseCondition(context, text, atMs);
  };

  const due: AlertSeries = {
    kind: `${drug.id}_due`,
    subject,
    firstAtMs: dueAtMs,
    repeatSec: window.dueRepeatSec,
    endsAtMs: overdueAtMs ?? Infinity,
    tone: 'drug_due',
    logText: window.isDueByInterval ? formatReminder('due') : null,
    formatText,
  };
  if (overdueAtMs === null) return [due];
  const overdue: AlertSeries = {
    kind: `${drug.id}_overdue`,
    subject,
    firstAtMs: overdueAtMs,
    repeatSec: window.overdueRepeatSec,
    endsAtMs: Infinity,
    tone: 'overdue',
    logText: formatReminder('overdue'),
    formatText,
  };
  return [due, overdue];
}

/** The one schedule, from which reminders, tones and notifications all follow. */
export function getAlertSeries(context: RuleContext): AlertSeries[] {
  return [
    ...(isAclsContext(context) && isInArrest(context.state) ? getPacingSeries(context) : []),
    ...getDrugStatuses(context).flatMap((status) => getDrugSeries(context, status)),
  ];
}
