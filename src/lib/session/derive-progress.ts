import { SECOND_MS } from '@/lib/time';
import { STEP_TRAITS, type StepId } from '@/models/clinical';
import type { Effects } from '@/models/log-entry';

import {
  type Episode,
  getRecordedAtMs,
  isInArrest,
  type TimedEntry,
  type WorkflowState,
} from './state';

/** A shock dated up to this long before a "Shockable" press answers that press. */
const LATE_SHOCK_WINDOW_MS = 60 * SECOND_MS;

const LATE_SHOCK_EFFECTS: Effects = {
  stepId: 'cpr_shockable',
  increments: 'shock',
  timerEffects: [{ timerId: 'cpr', op: 'reset' }],
};

function createProgress({ entry, atMs }: TimedEntry, startedAtMs: number): WorkflowState {
  const stepId = entry.effects?.stepId;
  if (!stepId) throw new Error(`The first log entry has no effects.stepId: id=${entry.id}`);
  const { protocolId, phase } = STEP_TRAITS[stepId];
  const episode: Episode = { phase, entryId: entry.id, startedAtMs, endedAtMs: null };
  return {
    protocolId,
    protocolIds: [],
    stepId,
    stepChanges: [],
    episode,
    episodes: [episode],
    roscTimesMs: [],
    rhythm: 'unknown',
    firstRhythm: 'unknown',
    rhythmSinceMs: atMs,
    cycleCount: 0,
    cprStartedAtMs: null,
    shockRequestedAtMs: null,
    interventionTimesMs: {},
    causeStatuses: {},
    mode: 'guided',
    isPractice: entry.effects?.isPractice ?? false,
    clockOffsetMs: 0,
    endedAtMs: null,
    outcome: null,
  };
}

function resolveLateShock(progress: WorkflowState, effects: Effects, atMs: number): Effects {
  const { stepId, shockRequestedAtMs, episodes } = progress;
  // A shock dated before an earlier arrest ended says nothing about the current rhythm.
  const isFromEarlierArrest = episodes.some(
    ({ phase, endedAtMs }) => phase === 'arrest' && endedAtMs !== null && atMs <= endedAtMs,
  );
  if (isFromEarlierArrest) return effects;
  if (stepId === 'start_cpr') return { ...LATE_SHOCK_EFFECTS, rhythm: 'shockable' };
  const answersRequest =
    shockRequestedAtMs !== null && atMs >= shockRequestedAtMs - LATE_SHOCK_WINDOW_MS;
  return answersRequest ? LATE_SHOCK_EFFECTS : effects;
}

/** Gives a shock or an IM dose from "Log event" the step change of its button, where that applies. */
function resolveEffects(progress: WorkflowState, effects: Effects, atMs: number): Effects {
  if (effects.stepId || progress.endedAtMs !== null) return effects;
  if (effects.increments === 'shock') return resolveLateShock(progress, effects, atMs);
  const treatsCurrentReaction =
    effects.dose?.drugId === 'epinephrine_im' &&
    progress.stepId === 'treat' &&
    atMs >= progress.episode.startedAtMs;
  return treatsCurrentReaction ? { ...effects, stepId: 'support' } : effects;
}

function enterStep(progress: WorkflowState, stepId: StepId, { entry, atMs }: TimedEntry): void {
  const { protocolId, phase } = STEP_TRAITS[stepId];
  const reopensSession = progress.endedAtMs !== null;
  if (phase !== progress.episode.phase || reopensSession) {
    progress.episode.endedAtMs ??= atMs;
    progress.episode = { phase, entryId: entry.id, startedAtMs: atMs, endedAtMs: null };
    progress.episodes.push(progress.episode);
    if (phase === 'post_arrest') progress.roscTimesMs.push(atMs);
    progress.shockRequestedAtMs = null;
  }
  if (!progress.protocolIds.includes(protocolId)) progress.protocolIds.push(protocolId);
  progress.protocolId = protocolId;
  progress.stepId = stepId;
  progress.endedAtMs = null;
  progress.outcome = null;
}

function applyCycleEffects(progress: WorkflowState, effects: Effects, atMs: number): void {
  if (effects.rhythm) {
    if (effects.rhythm !== progress.rhythm) progress.rhythmSinceMs = atMs;
    if (effects.rhythm !== 'unknown') progress.cycleCount += 1;
    if (progress.firstRhythm === 'unknown') progress.firstRhythm = effects.rhythm;
    progress.rhythm = effects.rhythm;
    progress.shockRequestedAtMs = effects.rhythm === 'shockable' ? atMs : null;
  }
  if (effects.increments === 'shock') progress.shockRequestedAtMs = null;
  for (const { op } of effects.timerEffects ?? []) {
    progress.cprStartedAtMs = op === 'stop' ? null : atMs;
  }
}

function applyEntry(progress: WorkflowState, timedEntry: TimedEntry): void {
  const { entry, atMs } = timedEntry;
  if (!entry.effects) return;
  const effects = resolveEffects(progress, entry.effects, atMs);

  if (effects.stepId || effects.end) {
    const isShock = effects.increments === 'shock';
    progress.stepChanges.push({
      entryId: entry.id,
      atMs,
      recordedAtMs: getRecordedAtMs(entry),
      isShock,
    });
  }
  if (effects.stepId) {
    enterStep(progress, effects.stepId, timedEntry);
    applyCycleEffects(progress, effects, atMs);
  }
  if (effects.end) {
    if (effects.end.outcome === 'rosc' && isInArrest(progress)) progress.roscTimesMs.push(atMs);
    progress.episode.endedAtMs = atMs;
    progress.endedAtMs = atMs;
    progress.outcome = effects.end.outcome;
  }
  if (effects.intervention) (progress.interventionTimesMs[effects.intervention] ??= []).push(atMs);
  if (effects.clearsIntervention) delete progress.interventionTimesMs[effects.clearsIntervention];
  if (effects.cause) progress.causeStatuses[effects.cause.id] = effects.cause.status;
  if (effects.mode) progress.mode = effects.mode;
  if (effects.clockShiftMs) progress.clockOffsetMs += effects.clockShiftMs;
}

/** Folds `entries` in recorded order. */
export function deriveProgress(entries: TimedEntry[], startedAtMs: number): WorkflowState {
  const [startEntry] = entries;
  if (!startEntry) throw new Error('entries must hold the start entry');
  const progress = createProgress(startEntry, startedAtMs);
  for (const timedEntry of entries) applyEntry(progress, timedEntry);
  return progress;
}
