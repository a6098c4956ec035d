import { areShocksDeferred } from '@/lib/session/situations';
import { isInArrest } from '@/lib/session/state';
import { capitalizeText, decapitalizeText, fillPlaceholders } from '@/lib/text';
import { addSeconds } from '@/lib/time';
import type { Message } from '@/models/protocol';

import { type AclsContext, isAclsContext, type RuleContext } from './context';
import { addDoseCondition, formatDoseWithRoute, getDrugRule, getDrugStatuses } from './drugs';
import type { DrugStatus } from './drugs/types';
import { getCycleEndMs, getFirstRhythmDueMs, getStackedCheckMs } from './pacing';
import { getPatientSeries } from './patient-series';
import { type AlertSeries, createCue, createReminder, formatMessage } from './series';

/** Limits the pause for the rhythm check that follows a stacked shock. */
function getStackedCheckSeries(context: AclsContext): AlertSeries[] {
  const { timing, messages } = context.protocol;
  const checkAtMs = getStackedCheckMs(context);
  if (checkAtMs === null) return [];
  return [
    createCue(formatMessage(messages.resumeCompressions), {
      kind: 'stacked_resume_compressions',
      firstAtMs: addSeconds(checkAtMs, timing.maxPauseSec),
      endsAtMs: addSeconds(checkAtMs, timing.rhythmCheckTimeoutSec),
      tone: 'cue',
    }),
  ];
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
  const precharge = createCue(formatMessage(messages.precharge), {
    kind: 'precharge',
    firstAtMs: addSeconds(cycleEndMs, -timing.prechargeSec),
    endsAtMs: cycleEndMs,
    tone: 'cue',
  });
  const series = [
    ...getStackedCheckSeries(context),
    ...(areShocksDeferred(context.state) ? [] : [precharge]),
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
  if (shockRequest?.recentShockAtMs !== null || shockRequest.deferredAtMs !== undefined)
    return series;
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
  if (!isAclsContext(context)) return text;
  const stackedCheckEndMs = addSeconds(
    getStackedCheckMs(context) ?? -Infinity,
    context.protocol.timing.rhythmCheckTimeoutSec,
  );
  if (atMs >= stackedCheckEndMs && atMs < (getCycleEndMs(context) ?? Infinity)) return text;
  return fillPlaceholders(context.protocol.phrases.ifNoPulse, { text: decapitalizeText(text) });
}

/** What is said of a dose that has been ordered once. */
export function getNotLoggedMessage(
  { protocol, state }: RuleContext,
  { condition }: DrugStatus,
): Message {
  const { doseNotLogged } = protocol.messages;
  if (protocol.id === 'acls')
    return condition ? protocol.messages.conditionalDoseNotLogged : doseNotLogged;
  return state.stepId === 'treat' ? doseNotLogged : protocol.messages.repeatDoseNotLogged;
}

function getDrugSeries(context: RuleContext, status: DrugStatus): AlertSeries[] {
  const { drug, window, condition, doseCount: subject } = status;
  if (!window) return [];
  const { dueAtMs, overdueAtMs } = window;
  const dose = capitalizeText(formatDoseWithRoute(status));
  const formatReminder = (urgency: 'due' | 'overdue'): string =>
    addDoseCondition(
      fillPlaceholders(getDrugRule(drug).formatReminder(status, urgency), { drug: dose }),
      status,
    );
  const formatText = (atMs: number): string => {
    const text =
      atMs === dueAtMs
        ? formatReminder('due')
        : fillPlaceholders(formatMessage(getNotLoggedMessage(context, status)), {
            drug: dose,
            ...(condition && { condition }),
          });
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
    ...getPatientSeries(context),
  ];
}
