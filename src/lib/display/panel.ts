import { getArrestSec } from '@/lib/report/summary';
import type { RuleContext } from '@/lib/rules/context';
import { type AclsContext, getCycleEndMs, isRhythmCheckDue } from '@/lib/rules/cpr-cycle';
import {
  type DrugStatus,
  getDrugStatuses,
  isAntiarrhythmic,
  type Urgency,
} from '@/lib/rules/drug-status';
import { getInterventionTimeMs } from '@/lib/session/state';
import { getSecondsSince, getSecondsUntil } from '@/lib/time';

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
  overdueSec?: number;
  /** From 1 to 0, on a countdown. */
  remainingFraction?: number;
}

/** A secondary timer. `label` and `status` are translation keys. */
export interface Tile {
  label:
    | 'epinephrine'
    | 'antiarrhythmic'
    | 'timeInArrest'
    | 'lastEpinephrine'
    | 'epinephrineIm'
    | 'fluidBoluses';
  status?:
    | 'sinceLast'
    | 'ago'
    | 'due'
    | 'dueNow'
    | 'dueIn'
    | 'overdue'
    | 'afterShock'
    | 'awaitingRhythm'
    | 'notIndicated'
    | 'maxReached'
    | 'noMoreDue'
    | 'noneGiven'
    | 'given';
  urgency: Urgency;
  seconds?: number;
  count?: number;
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
  const { cycleSec } = protocol.timing;
  const endMs = getCycleEndMs(context);
  if (endMs === null)
    return { label: 'cprWaiting', variant: 'running', seconds: cycleSec, remainingFraction: 1 };
  const countdown = getCountdown(endMs, cycleSec, nowMs);
  return isRhythmCheckDue(context)
    ? {
        ...countdown,
        label: 'checkDue',
        variant: 'alert',
        overdueSec: getSecondsSince(endMs, nowMs),
      }
    : { ...countdown, label: 'cprCycle', variant: 'running', cycleNumber: state.cycleCount };
}

function getReactionTimer(
  { state, nowMs }: RuleContext,
  status: DrugStatus | undefined,
): MainTimer {
  if (!status?.window) {
    const infusionAtMs = getInterventionTimeMs(state, 'infusion') ?? nowMs;
    return { label: 'infusion', variant: 'running', seconds: getSecondsSince(infusionAtMs, nowMs) };
  }
  const { window, urgency, drug } = status;
  const countdown = getCountdown(window.dueAtMs, drug.minIntervalSec, nowMs);
  if (urgency === 'none') return { ...countdown, label: 'reassessIn', variant: 'running' };
  const variant = urgency === 'overdue' ? 'alert' : 'running';
  const overdueSec = getSecondsSince(window.dueAtMs, nowMs);
  return state.stepId === 'treat'
    ? { label: 'doseDue', variant, seconds: overdueSec }
    : { ...countdown, label: 'reassessDue', variant, overdueSec };
}

export function getMainTimer(context: RuleContext): MainTimer {
  const { state, protocol, nowMs } = context;
  const { phase, startedAtMs } = state.episode;
  if (phase === 'post_arrest' || phase === 'observation') {
    const label = phase === 'post_arrest' ? 'sinceRosc' : 'observing';
    return { label, variant: 'pulse', seconds: getSecondsSince(startedAtMs, nowMs) };
  }
  return protocol.id === 'acls'
    ? getCprTimer({ state, protocol, nowMs })
    : getReactionTimer(context, getDrugStatuses(context)[0]);
}

function getEpinephrineTile({ state, nowMs }: RuleContext, status: DrugStatus): Tile {
  const { drug, urgency, lastDoseAtMs, awaitedShockNumber } = status;
  const hasRosc = state.episode.phase === 'post_arrest';
  const ivLabel = hasRosc ? 'lastEpinephrine' : 'epinephrine';
  const tile: Tile = { label: drug.id === 'epinephrine_im' ? 'epinephrineIm' : ivLabel, urgency };
  if (lastDoseAtMs !== null) {
    const idleStatus = hasRosc ? 'ago' : 'sinceLast';
    return {
      ...tile,
      seconds: getSecondsSince(lastDoseAtMs, nowMs),
      status: urgency === 'none' ? idleStatus : urgency,
    };
  }
  if (urgency !== 'none') return { ...tile, status: urgency === 'due' ? 'dueNow' : 'overdue' };
  if (awaitedShockNumber === null) return { ...tile, status: 'noneGiven' };
  if (state.rhythm === 'unknown') return { ...tile, status: 'awaitingRhythm' };
  return { ...tile, status: 'afterShock', count: awaitedShockNumber };
}

function getAntiarrhythmicTile({ state, nowMs }: RuleContext, statuses: DrugStatus[]): Tile {
  const tile: Tile = { label: 'antiarrhythmic', urgency: 'none' };
  for (const { urgency, window, awaitedShockNumber } of statuses) {
    if (urgency !== 'none') return { ...tile, urgency, status: 'dueNow' };
    if (window)
      return { ...tile, status: 'dueIn', seconds: getSecondsUntil(window.dueAtMs, nowMs) };
    if (awaitedShockNumber !== null)
      return { ...tile, status: 'afterShock', count: awaitedShockNumber };
  }
  if (statuses.some(({ isMaxReached }) => isMaxReached)) return { ...tile, status: 'maxReached' };
  if (state.rhythm === 'unknown') return { ...tile, status: 'awaitingRhythm' };
  return { ...tile, status: state.rhythm === 'shockable' ? 'noMoreDue' : 'notIndicated' };
}

export function getTiles(context: RuleContext): Tile[] {
  const { state, nowMs } = context;
  const statuses = getDrugStatuses(context);
  const epinephrineTiles = statuses
    .filter(({ drug }) => !isAntiarrhythmic(drug))
    .map((status) => getEpinephrineTile(context, status));
  switch (state.episode.phase) {
    case 'arrest':
      return [
        ...epinephrineTiles,
        getAntiarrhythmicTile(
          context,
          statuses.filter(({ drug }) => isAntiarrhythmic(drug)),
        ),
      ];
    case 'post_arrest':
      return [
        { label: 'timeInArrest', urgency: 'none', seconds: getArrestSec(state, nowMs) },
        ...epinephrineTiles,
      ];
    default: {
      const count = state.interventionTimesMs.fluid?.length ?? 0;
      return [
        ...epinephrineTiles,
        { label: 'fluidBoluses', urgency: 'none', status: count ? 'given' : 'noneGiven', count },
      ];
    }
  }
}
