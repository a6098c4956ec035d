import { type AclsContext, isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getDrugStatuses } from '@/lib/rules/drugs';
import {
  getCycleEndMs,
  getStackedCheckMs,
  getUnansweredCheckMs,
  isCheckingStackedShock,
} from '@/lib/rules/pacing';
import { getInterventionTimeMs } from '@/lib/session/state';
import { addSeconds, formatTimer, getSecondsSince, getSecondsUntil } from '@/lib/time';

export type PanelVariant = 'running' | 'alert' | 'pulse';

/** The dominant timer. `label` is a translation key. */
export interface MainTimer {
  label:
    | 'cprWaiting'
    | 'cprCycle'
    | 'checkDue'
    | 'sinceRosc'
    | 'doseDue'
    | 'reassessIn'
    | 'reassessDue'
    | 'infusion'
    | 'observing';
  seconds: number;
  variant: PanelVariant;
  cycleNumber?: number;
  /** True if `seconds` counts up from the end of a countdown. */
  isOverrun?: boolean;
  /** From 1 to 0, on a countdown. */
  remainingFraction?: number;
}

function getCountdown(
  endMs: number,
  durationSec: number,
  nowMs: number,
): Pick<MainTimer, 'seconds' | 'remainingFraction'> {
  const seconds = getSecondsUntil(endMs, nowMs);
  return { seconds, remainingFraction: seconds / durationSec };
}

function getCprTimer(context: AclsContext): MainTimer {
  const { state, protocol, nowMs } = context;
  const { cycleSec, maxPauseSec } = protocol.timing;
  const endMs = getCycleEndMs(context);
  if (endMs === null) {
    const seconds = getSecondsSince(state.episode.startedAtMs, nowMs);
    return { label: 'cprWaiting', variant: 'running', seconds };
  }
  const stackedCheckMs = isCheckingStackedShock(context) ? getStackedCheckMs(context) : null;
  const checkAtMs = stackedCheckMs ?? getUnansweredCheckMs(context);
  if (checkAtMs === null) {
    const countdown = getCountdown(endMs, cycleSec, nowMs);
    return { ...countdown, label: 'cprCycle', variant: 'running', cycleNumber: state.cycleCount };
  }
  const pause = getCountdown(addSeconds(checkAtMs, maxPauseSec), maxPauseSec, nowMs);
  const seconds = getSecondsSince(stackedCheckMs ?? endMs, nowMs);
  return { ...pause, label: 'checkDue', variant: 'alert', seconds, isOverrun: true };
}

function getReactionTimer(context: RuleContext): MainTimer {
  const { state, nowMs } = context;
  const [status] = getDrugStatuses(context);
  if (!status?.window) {
    const infusionAtMs = getInterventionTimeMs(state, 'infusion') ?? nowMs;
    return { label: 'infusion', variant: 'running', seconds: getSecondsSince(infusionAtMs, nowMs) };
  }
  const { window, urgency, drug } = status;
  if (urgency === 'none') {
    const countdown = getCountdown(window.dueAtMs, drug.minIntervalSec, nowMs);
    return { ...countdown, label: 'reassessIn', variant: 'running' };
  }
  const variant = urgency === 'overdue' ? 'alert' : 'running';
  const seconds = getSecondsSince(window.dueAtMs, nowMs);
  return state.stepId === 'treat'
    ? { label: 'doseDue', variant, seconds }
    : { label: 'reassessDue', variant, seconds, isOverrun: true };
}

export function getMainTimer(context: RuleContext): MainTimer {
  const { phase, startedAtMs } = context.state.episode;
  if (phase === 'post_arrest' || phase === 'observation') {
    const label = phase === 'post_arrest' ? 'sinceRosc' : 'observing';
    return { label, variant: 'pulse', seconds: getSecondsSince(startedAtMs, context.nowMs) };
  }
  return isAclsContext(context) ? getCprTimer(context) : getReactionTimer(context);
}

/** "1:31", or "+0:06" past the end of a countdown. */
export function formatMainTimer({ seconds, isOverrun }: MainTimer): string {
  return `${isOverrun ? '+' : ''}${formatTimer(seconds)}`;
}
