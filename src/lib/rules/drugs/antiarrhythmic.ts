import type { RuleContext } from '@/lib/rules/context';
import {
  findActiveSituation,
  getActiveSituations,
  type IdentifiedSituation,
  listSituations,
} from '@/lib/rules/situations';
import { getSituationChangeMs } from '@/lib/session/situations';
import { type Dose, getDoses, isInArrest, type SessionState } from '@/lib/session/state';
import { addSeconds, getSecondsUntil } from '@/lib/time';
import { antiarrhythmicIdSchema } from '@/models/clinical';
import type { DrugOf } from '@/models/drug';

import { getFutureShockNumber, NOT_OFFERED } from './dose-plans';
import type { DosePlan, DrugRule, DrugStatus, Tile } from './types';

type Antiarrhythmic = DrugOf<'antiarrhythmic'>;

/** Plans the first dose, or the second if `firstDose` is given. It is not due before `releaseMs`. */
function planPromptedDose(
  state: SessionState,
  drug: Antiarrhythmic,
  firstDose: Dose | undefined,
  releaseMs: number,
): Partial<DosePlan> {
  const shockCount = Math.max(
    drug.minShockCount,
    firstDose ? firstDose.shockCount + drug.shocksBetweenDoses : 0,
  );
  const shockAtMs = state.arrestShockTimesMs[shockCount - 1];
  if (shockAtMs === undefined) {
    const remainingCount = shockCount - state.arrestShockTimesMs.length;
    return { awaitedShockNumber: getFutureShockNumber(state, remainingCount) };
  }
  const indicatedAtMs = Math.max(shockAtMs, state.rhythmSinceMs, releaseMs);
  const intervalEndMs = addSeconds(firstDose?.atMs ?? -Infinity, drug.minIntervalSec);
  return {
    window: {
      dueAtMs: Math.max(indicatedAtMs, intervalEndMs),
      firstDueAtMs: Math.max(shockAtMs, intervalEndMs, releaseMs),
      overdueAtMs: null,
      isDueByInterval: intervalEndMs > indicatedAtMs,
      dueRepeatSec: null,
      overdueRepeatSec: null,
    },
  };
}

function findExcludingSituation(
  context: RuleContext,
  drugId: string,
): IdentifiedSituation | undefined {
  return getActiveSituations(context).find(({ excludedDrugId }) => excludedDrugId === drugId);
}

/** The last change of a situation that defers or excludes `drug`, or that makes it the substitute. */
function getReleaseMs(context: RuleContext, drug: Antiarrhythmic, isSubstitute: boolean): number {
  const situationIds = listSituations(context)
    .filter(({ excludedDrugId }) => excludedDrugId === drug.id || (excludedDrugId && isSubstitute))
    .map(({ id }) => id);
  return Math.max(
    getSituationChangeMs(context.state, 'hypothermia'),
    ...situationIds.map((id) => getSituationChangeMs(context.state, id)),
  );
}

function planDose(context: RuleContext, drug: Antiarrhythmic): DosePlan {
  const { state, settings } = context;
  if (!isInArrest(state) || state.rhythm !== 'shockable') return NOT_OFFERED;
  const plan: DosePlan = {
    ...NOT_OFFERED,
    isOffered: state.arrestShockTimesMs.length >= drug.minShockCount,
    hasAlternativeDose: antiarrhythmicIdSchema.options.some(
      (id) => id !== drug.id && getDoses(state, id).length > 0,
    ),
    excludedBy: findExcludingSituation(context, drug.id)?.name,
  };
  const [firstDose, secondDose] = getDoses(state, drug.id);
  const preferredId = settings.preferredAntiarrhythmic;
  const isSubstitute = !firstDose && findExcludingSituation(context, preferredId) !== undefined;
  const isPrompted = firstDose
    ? firstDose.isFirstDoseAmount && !secondDose
    : drug.id === preferredId || isSubstitute;
  if (!isPrompted || plan.hasAlternativeDose || plan.excludedBy) return plan;

  const hypothermia = findActiveSituation(context, 'hypothermia');
  if (hypothermia) return { ...plan, deferralReason: hypothermia.deferralReason };
  const releaseMs = getReleaseMs(context, drug, isSubstitute);
  return { ...plan, ...planPromptedDose(state, drug, firstDose, releaseMs) };
}

function getTile({ state, nowMs }: RuleContext, statuses: DrugStatus<Antiarrhythmic>[]): Tile {
  const tile: Tile = { label: 'antiarrhythmic', urgency: 'none' };
  for (const { urgency, window, awaitedShockNumber, deferralReason } of statuses) {
    if (deferralReason) return { ...tile, statusText: deferralReason };
    if (urgency !== 'none') return { ...tile, urgency, status: 'dueNow' };
    if (window)
      return { ...tile, status: 'dueIn', seconds: getSecondsUntil(window.dueAtMs, nowMs) };
    if (awaitedShockNumber !== null)
      return { ...tile, status: 'afterShock', count: awaitedShockNumber };
  }
  if (statuses.some(({ isMaxReached }) => isMaxReached)) return { ...tile, status: 'maxReached' };
  if (statuses.some(({ excludedBy }) => excludedBy)) return { ...tile, status: 'notIndicated' };
  if (state.rhythm === 'unknown') return { ...tile, status: 'awaitingRhythm' };
  return { ...tile, status: state.rhythm === 'shockable' ? 'noMoreDue' : 'notIndicated' };
}

export const ANTIARRHYTHMIC_RULE: DrugRule<Antiarrhythmic> = {
  eventGroup: 'arrest',
  timerId: 'antiarrhythmic',
  planDose,
  getTile,
  formatDose: (_drug, amount) => amount,
  formatReminder: ({ drug }) => drug.dueText,
};
