import { SECOND_MS } from '@/lib/time';
import type { Rhythm } from '@/models/clinical';

import { areShocksDeferred, getSituationChangeMs, isStackingShocks } from './situations';
import type { SessionState } from './state';
import type { TimedEntry } from './timeline';

/** "Shockable" within this time after a shock asks about that shock, and orders none. */
const RECENT_SHOCK_WINDOW_MS = 60 * SECOND_MS;

export function recordRhythmCheck(state: SessionState, atMs: number): void {
  state.lastCheck = {
    atMs,
    previousCprStartedAtMs: state.cprStartedAtMs,
    followsShockOrder: state.isChargeOrdered,
    wasShockDeferred:
      areShocksDeferred(state) &&
      getSituationChangeMs(state, 'hypothermia') <= (state.cprStartedAtMs ?? -Infinity),
  };
}

function beginCycle(state: SessionState, rhythm: Rhythm, atMs: number): void {
  recordRhythmCheck(state, atMs);
  state.cycleCount += 1;
  if (rhythm !== state.rhythm) state.rhythmSinceMs = atMs;
  if (state.firstRhythm === 'unknown') state.firstRhythm = rhythm;
  state.rhythm = rhythm;
}

function restartCprTimer(
  state: SessionState,
  cause: SessionState['cprStartedBy'],
  atMs: number,
): void {
  state.cprStartedAtMs = atMs;
  state.cprStartedBy = cause;
}

/**
 * Defers an open shock order if the situations call for it. A deferred shock never becomes an order
 * again, because its rhythm is no longer current: it waits for the next "Shockable".
 */
export function reviseShockRequest(state: SessionState, atMs: number): void {
  const request = state.shockRequest;
  if (request?.recentShockAtMs !== null) return;
  if (areShocksDeferred(state)) {
    request.deferredAtMs ??= atMs;
    state.stepId = 'cpr_shockable';
    state.isChargeOrdered = false;
  } else if (request.deferredAtMs !== undefined) state.shockRequest = null;
}

function applyShockable(state: SessionState, atMs: number): void {
  const { lastShockAtMs } = state;
  const followsShock = atMs - (lastShockAtMs ?? -Infinity) <= RECENT_SHOCK_WINDOW_MS;
  const isQuestion = followsShock && !isStackingShocks(state);
  // The recent shock has already begun this cycle.
  if (!isQuestion || state.rhythm !== 'shockable') beginCycle(state, 'shockable', atMs);
  state.stepId = isQuestion ? 'cpr_shockable' : 'shock';
  state.shockRequest = { atMs, recentShockAtMs: isQuestion ? lastShockAtMs : null };
  state.isChargeOrdered = !isQuestion;
  reviseShockRequest(state, atMs);
  restartCprTimer(state, 'rhythm', atMs);
}

function applyNonshockable(state: SessionState, atMs: number): void {
  beginCycle(state, 'nonshockable', atMs);
  state.stepId = 'cpr_nonshockable';
  state.nonshockableTimesMs.push(atMs);
  state.shockRequest = null;
  state.isChargeOrdered = false;
  restartCprTimer(state, 'rhythm', atMs);
}

function applyShock(state: SessionState, atMs: number): void {
  const answersOrder = state.shockRequest?.recentShockAtMs === null;
  if (!answersOrder) beginCycle(state, 'shockable', atMs);
  state.stepId = 'cpr_shockable';
  state.arrestShockTimesMs.push(atMs);
  state.lastShockAtMs = atMs;
  state.episodeShockCount += 1;
  state.shockRequest = null;
  state.isChargeOrdered = false;
  restartCprTimer(state, 'shock', atMs);
}

function applyResumeCpr(state: SessionState, atMs: number): void {
  if (state.stepId === 'start_cpr') return;
  if (state.stepId === 'shock') state.stepId = 'cpr_shockable';
  // It answers the question about a recent shock, and leaves an order open.
  if (state.shockRequest?.recentShockAtMs !== null) state.shockRequest = null;
  restartCprTimer(state, 'resume', atMs);
}

/** Applies an entry that is dated in an arrest. The control that made it does not matter. */
export function applyArrestEntry(state: SessionState, { entry, atMs, isSlip }: TimedEntry): void {
  const { rhythm, increments, timerEffects } = entry.effects ?? {};
  if (isSlip) state.isChargeOrdered ||= rhythm === 'shockable';
  else if (increments === 'shock') applyShock(state, atMs);
  else if (rhythm === 'shockable') applyShockable(state, atMs);
  else if (rhythm === 'nonshockable') applyNonshockable(state, atMs);
  else if (timerEffects?.length) applyResumeCpr(state, atMs);
}
