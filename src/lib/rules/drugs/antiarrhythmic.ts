import type { RuleContext } from '@/lib/rules/context';
import { type Dose, getDoses, isInArrest, type SessionState } from '@/lib/session/state';
import { addSeconds, getSecondsUntil } from '@/lib/time';
import { antiarrhythmicIdSchema } from '@/models/clinical';
import type { DrugOf } from '@/models/drug';

import { getFutureShockNumber, NOT_OFFERED } from './dose-plans';
import type { DosePlan, DrugRule, DrugStatus, Tile } from './types';

type Antiarrhythmic = DrugOf<'antiarrhythmic'>;

/** Plans the first dose, or the second if `firstDose` is given. */
function planPromptedDose(
  state: SessionState,
  drug: Antiarrhythmic,
  firstDose: Dose | undefined,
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
  const indicatedAtMs = Math.max(shockAtMs, state.rhythmSinceMs);
  const intervalEndMs = addSeconds(firstDose?.atMs ?? -Infinity, drug.minIntervalSec);
  return {
    window: {
      dueAtMs: Math.max(indicatedAtMs, intervalEndMs),
      firstDueAtMs: Math.max(shockAtMs, intervalEndMs),
      overdueAtMs: null,
      isDueByInterval: intervalEndMs > indicatedAtMs,
      dueRepeatSec: null,
      overdueRepeatSec: null,
    },
  };
}

function planDose({ state, settings }: RuleContext, drug: Antiarrhythmic): DosePlan {
  if (!isInArrest(state) || state.rhythm !== 'shockable') return NOT_OFFERED;
  const plan: DosePlan = {
    ...NOT_OFFERED,
    isOffered: state.arrestShockTimesMs.length >= drug.minShockCount,
    hasAlternativeDose: antiarrhythmicIdSchema.options.some(
      (id) => id !== drug.id && getDoses(state, id).length > 0,
    ),
  };
  const [firstDose, secondDose] = getDoses(state, drug.id);
  const isPrompted = firstDose
    ? firstDose.isFirstDoseAmount && !secondDose
    : drug.id === settings.preferredAntiarrhythmic;
  return isPrompted && !plan.hasAlternativeDose
    ? { ...plan, ...planPromptedDose(state, drug, firstDose) }
    : plan;
}

function getTile({ state, nowMs }: RuleContext, statuses: DrugStatus<Antiarrhythmic>[]): Tile {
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

export const ANTIARRHYTHMIC_RULE: DrugRule<Antiarrhythmic> = {
  eventGroup: 'arrest',
  timerId: 'antiarrhythmic',
  planDose,
  getTile,
  formatDose: (_drug, amount) => amount,
  formatReminder: ({ drug }) => drug.dueText,
};
