import {
  getDoses,
  getInterventionTimeMs,
  isInArrest,
  type SessionState,
} from '@/lib/session/state';
import { SECOND_MS } from '@/lib/time';
import type { DrugId } from '@/models/clinical';
import type { Drug } from '@/models/drug';

import type { RuleContext } from './context';

export type Urgency = 'none' | 'due' | 'overdue';

interface DoseWindow {
  dueAtMs: number;
  overdueAtMs: number | null;
  /** True if the dose becomes due because its interval ends, false if a press makes it due. */
  isDueByInterval: boolean;
}

interface DosePlan {
  /** Whether the drug's button is shown. */
  isOffered: boolean;
  /** Null while nothing in the log makes another dose due. */
  window: DoseWindow | null;
  /** The shock that must be delivered before the next dose can be due. */
  awaitedShockNumber: number | null;
}

export interface DrugStatus extends DosePlan {
  drug: Drug;
  urgency: Urgency;
  /** The amount of the next dose. */
  amount: string;
  doseCount: number;
  lastDoseAtMs: number | null;
  isMaxReached: boolean;
}

const NOT_OFFERED: DosePlan = { isOffered: false, window: null, awaitedShockNumber: null };
const OFFERED: DosePlan = { ...NOT_OFFERED, isOffered: true };

const ALTERNATIVE_DRUG_IDS: Partial<Record<DrugId, DrugId>> = {
  amiodarone: 'lidocaine',
  lidocaine: 'amiodarone',
};

export function isAntiarrhythmic(drug: Drug): boolean {
  return drug.id in ALTERNATIVE_DRUG_IDS;
}

/** Whether the log holds a dose of the other antiarrhythmic. */
export function hasAlternativeDose(state: SessionState, drug: Drug): boolean {
  const alternativeId = ALTERNATIVE_DRUG_IDS[drug.id];
  return alternativeId !== undefined && getDoses(state, alternativeId).length > 0;
}

function addSeconds(timeMs: number, seconds: number | null): number | null {
  return seconds === null ? null : timeMs + seconds * SECOND_MS;
}

/** The window of the first dose in the current arrest or reaction, which cannot precede its start. */
function getFirstDoseWindow(state: SessionState, drug: Drug, indicatedAtMs: number): DoseWindow {
  const dueAtMs = Math.max(indicatedAtMs, state.episode.startedAtMs);
  return {
    dueAtMs,
    overdueAtMs: addSeconds(dueAtMs, drug.firstDoseOverdueSec),
    isDueByInterval: false,
  };
}

function getRepeatDoseWindow(state: SessionState, drug: Drug, lastDoseAtMs: number): DoseWindow {
  const intervalEndMs = lastDoseAtMs + drug.minIntervalSec * SECOND_MS;
  const isDueByInterval = intervalEndMs > state.episode.startedAtMs;
  if (lastDoseAtMs < state.episode.startedAtMs) {
    return { ...getFirstDoseWindow(state, drug, intervalEndMs), isDueByInterval };
  }
  return {
    dueAtMs: intervalEndMs,
    overdueAtMs: addSeconds(lastDoseAtMs, drug.maxIntervalSec),
    isDueByInterval,
  };
}

function planIvEpinephrine(state: SessionState, drug: Drug): DosePlan {
  if (!isInArrest(state)) return NOT_OFFERED;
  const lastDose = getDoses(state, drug.id).at(-1);
  if (lastDose) return { ...OFFERED, window: getRepeatDoseWindow(state, drug, lastDose.atMs) };

  const indicatedAtMs = Math.min(
    state.firstNonshockableAtMs ?? Infinity,
    state.shockTimesMs[drug.minShockCount - 1] ?? Infinity,
  );
  if (indicatedAtMs === Infinity) return { ...OFFERED, awaitedShockNumber: drug.minShockCount };
  return { ...OFFERED, window: getFirstDoseWindow(state, drug, indicatedAtMs) };
}

function planAntiarrhythmic(state: SessionState, drug: Drug): DosePlan {
  const isEligibleRhythm = drug.eligibleRhythms.some((rhythm) => rhythm === state.rhythm);
  if (!isInArrest(state) || !isEligibleRhythm) return NOT_OFFERED;
  const isOffered = state.shockTimesMs.length >= drug.minShockCount;

  const [firstDose, secondDose] = getDoses(state, drug.id);
  const hasDoseToPrompt = !firstDose || (firstDose.isFirstDoseAmount && !secondDose);
  if (!hasDoseToPrompt || hasAlternativeDose(state, drug)) return { ...NOT_OFFERED, isOffered };

  const shockNumber = Math.max(
    drug.minShockCount,
    firstDose ? firstDose.shockCount + drug.shocksBetweenDoses : 0,
  );
  const shockAtMs = state.shockTimesMs[shockNumber - 1];
  if (shockAtMs === undefined) return { isOffered, window: null, awaitedShockNumber: shockNumber };

  const indicatedAtMs = Math.max(shockAtMs, state.rhythmSinceMs);
  const intervalEndMs = firstDose ? firstDose.atMs + drug.minIntervalSec * SECOND_MS : -Infinity;
  const dueAtMs = Math.max(indicatedAtMs, intervalEndMs);
  return {
    ...OFFERED,
    window: { dueAtMs, overdueAtMs: null, isDueByInterval: intervalEndMs > indicatedAtMs },
  };
}

function planImEpinephrine(state: SessionState, drug: Drug): DosePlan {
  if (state.episode.phase !== 'reaction' || state.endedAtMs !== null) return NOT_OFFERED;
  if (getInterventionTimeMs(state, 'infusion') !== null) return OFFERED;
  const lastDose = getDoses(state, drug.id).at(-1);
  const window = lastDose
    ? getRepeatDoseWindow(state, drug, lastDose.atMs)
    : getFirstDoseWindow(state, drug, state.episode.startedAtMs);
  return { ...OFFERED, window };
}

const DOSE_PLANNERS: Record<DrugId, (state: SessionState, drug: Drug) => DosePlan> = {
  epinephrine_iv: planIvEpinephrine,
  amiodarone: planAntiarrhythmic,
  lidocaine: planAntiarrhythmic,
  epinephrine_im: planImEpinephrine,
};

function getUrgency(window: DoseWindow | null, nowMs: number): Urgency {
  if (!window || nowMs < window.dueAtMs) return 'none';
  return nowMs >= (window.overdueAtMs ?? Infinity) ? 'overdue' : 'due';
}

/** The one decision about a drug. Tiles, buttons, prompts, speech and reminders all read it. */
export function getDrugStatus(state: SessionState, drug: Drug, nowMs: number): DrugStatus {
  const doses = getDoses(state, drug.id);
  const { isOffered, window, awaitedShockNumber } = DOSE_PLANNERS[drug.id](state, drug);
  return {
    drug,
    isOffered,
    window,
    awaitedShockNumber,
    urgency: getUrgency(window, nowMs),
    amount: drug.doseText[Math.min(doses.length, drug.doseText.length - 1)] ?? drug.doseText[0],
    doseCount: doses.length,
    lastDoseAtMs: doses.at(-1)?.atMs ?? null,
    isMaxReached: doses.length >= (drug.maxDoses ?? Infinity),
  };
}

/** The status of each drug of the current protocol, in prompt priority order. */
export function getDrugStatuses({ state, protocol, nowMs }: RuleContext): DrugStatus[] {
  return protocol.drugs.map((drug) => getDrugStatus(state, drug, nowMs));
}

export function getDueDrugs(context: RuleContext): DrugStatus[] {
  return getDrugStatuses(context).filter(({ urgency }) => urgency !== 'none');
}
