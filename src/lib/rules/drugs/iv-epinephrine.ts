import type { RuleContext } from '@/lib/rules/context';
import { findActiveSituation } from '@/lib/rules/situations';
import { getSituationChangeMs } from '@/lib/session/situations';
import { getArrests, getIntervalStartMs, isInArrest, type SessionState } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import type { DrugOf } from '@/models/drug';

import { getFutureShockNumber, NOT_OFFERED, OFFERED } from './dose-plans';
import { formatEpinephrineDose, getEpinephrineTile, getEpinephrineWindow } from './epinephrine';
import type { DosePlan, DrugRule } from './types';

type IvEpinephrine = DrugOf<'iv_epinephrine'>;

/** The onset of the first arrest, or of the last one that followed a sustained ROSC. */
function getSeriesStartMs(state: SessionState, drug: IvEpinephrine): number {
  let seriesStartMs = state.startedAtMs;
  let pulseSinceMs = -Infinity;
  for (const { startedAtMs, endedAtMs } of getArrests(state)) {
    if (startedAtMs >= addSeconds(pulseSinceMs, drug.sustainedRoscSec)) seriesStartMs = startedAtMs;
    pulseSinceMs = endedAtMs ?? Infinity;
  }
  return seriesStartMs;
}

/** Plans the next dose, which cannot be due before `earliestMs`. */
function planTiming(state: SessionState, drug: IvEpinephrine, earliestMs: number): DosePlan {
  const seriesStartMs = getSeriesStartMs(state, drug);
  const isInSeries = (timeMs: number): boolean => timeMs >= seriesStartMs;
  const lastDoseAtMs = getIntervalStartMs(state, drug.id) ?? -Infinity;
  if (isInSeries(lastDoseAtMs))
    return { ...OFFERED, window: getEpinephrineWindow(drug, earliestMs, lastDoseAtMs) };

  const shockTimesMs = state.arrestShockTimesMs.filter(isInSeries);
  const indicatedAtMs = Math.min(
    state.nonshockableTimesMs.find(isInSeries) ?? Infinity,
    shockTimesMs[drug.minShockCount - 1] ?? Infinity,
  );
  if (indicatedAtMs === Infinity) {
    const remainingCount = drug.minShockCount - shockTimesMs.length;
    return { ...OFFERED, awaitedShockNumber: getFutureShockNumber(state, remainingCount) };
  }
  const window = getEpinephrineWindow(drug, Math.max(indicatedAtMs, earliestMs), lastDoseAtMs);
  return { ...OFFERED, window };
}

function planDose(context: RuleContext, drug: IvEpinephrine): DosePlan {
  const { state } = context;
  if (!isInArrest(state)) return NOT_OFFERED;
  const cautions = {
    condition: findActiveSituation(context, 'heart_surgery')?.epinephrineCondition,
    reducedDose: findActiveSituation(context, 'local_anesthetic')?.reducedEpinephrine,
  };
  const hypothermia = findActiveSituation(context, 'hypothermia');
  if (hypothermia) return { ...OFFERED, ...cautions, deferralReason: hypothermia.deferralReason };
  const rewarmedAtMs = getSituationChangeMs(state, 'hypothermia');
  const earliestMs = Math.max(state.episode.startedAtMs, rewarmedAtMs);
  return { ...planTiming(state, drug, earliestMs), ...cautions };
}

export const IV_EPINEPHRINE_RULE: DrugRule<IvEpinephrine> = {
  eventGroup: 'arrest',
  timerId: 'epi',
  planDose,
  getTile({ state, nowMs }, [status]) {
    if (!status) return null;
    if (status.deferralReason)
      return { label: 'epinephrine', urgency: 'none', statusText: status.deferralReason };
    if (status.awaitedShockNumber !== null) {
      const tile = { label: 'epinephrine', urgency: 'none' } as const;
      return state.rhythm === 'unknown'
        ? { ...tile, status: 'awaitingRhythm' }
        : { ...tile, status: 'afterShock', count: status.awaitedShockNumber };
    }
    if (state.episode.phase === 'arrest') return getEpinephrineTile('epinephrine', status, nowMs);
    const tile = getEpinephrineTile('lastEpinephrine', status, nowMs);
    return status.lastDoseAtMs === null ? tile : { ...tile, status: 'ago' };
  },
  formatDose: formatEpinephrineDose,
  formatReminder: ({ drug }, urgency) => (urgency === 'due' ? drug.dueText : drug.overdueText),
};
