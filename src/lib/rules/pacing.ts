import {
  areShocksDeferred,
  getSituationChangeMs,
  isStackingShocks,
} from '@/lib/session/situations';
import { addSeconds, SECOND_MS } from '@/lib/time';

import type { AclsContext } from './context';

/**
 * - `rhythm_check`: compressions are paused.
 * - `resume_compressions`: that pause has reached its limit.
 * - `no_rhythm`: the check has timed out, and CPR goes on until it repeats.
 */
export type CycleStage =
  'compressions' | 'precharge' | 'rhythm_check' | 'resume_compressions' | 'no_rhythm';

/**
 * - `question`: "Shockable" was pressed just after a shock, so none is ordered.
 * - `unanswered`: the order has timed out.
 * - `deferred`: under 30 °C, the shock is not ordered and can still be logged.
 */
export type ShockStage = 'none' | 'ordered' | 'question' | 'unanswered' | 'deferred';

/** The last of `firstAtMs`, `firstAtMs + intervalSec` and so on that `nowMs` has reached. */
export function getLastOccurrenceMs(
  firstAtMs: number,
  intervalSec: number,
  nowMs: number,
): number | null {
  return nowMs < firstAtMs ? null : nowMs - ((nowMs - firstAtMs) % (intervalSec * SECOND_MS));
}

export function getCycleEndMs({ state, protocol }: AclsContext): number | null {
  const { cprStartedAtMs } = state;
  return cprStartedAtMs === null ? null : addSeconds(cprStartedAtMs, protocol.timing.cycleSec);
}

/** The last call for a rhythm check, while no rhythm has answered it. */
export function getUnansweredCheckMs(context: AclsContext): number | null {
  const { protocol, nowMs } = context;
  return getLastOccurrenceMs(getCycleEndMs(context) ?? Infinity, protocol.timing.cycleSec, nowMs);
}

/** The time of a stacked shock, which calls for a rhythm check, until a press answers it. */
export function getStackedCheckMs({ state }: AclsContext): number | null {
  if (state.cprStartedBy !== 'shock' || !isStackingShocks(state)) return null;
  const shockAtMs = Math.max(...state.arrestShockTimesMs);
  // A shock from before the situation was marked has already been followed by "Resume CPR".
  return shockAtMs >= getSituationChangeMs(state, 'heart_surgery') ? shockAtMs : null;
}

/** True from a stacked shock until its rhythm check is answered or times out. */
export function isCheckingStackedShock(context: AclsContext): boolean {
  const { protocol, nowMs } = context;
  const checkAtMs = getStackedCheckMs(context) ?? -Infinity;
  return nowMs < addSeconds(checkAtMs, protocol.timing.rhythmCheckTimeoutSec);
}

export function getCycleStage(context: AclsContext): CycleStage {
  const { state, protocol, nowMs } = context;
  const { prechargeSec, maxPauseSec, rhythmCheckTimeoutSec } = protocol.timing;
  const checkAtMs = isCheckingStackedShock(context)
    ? getStackedCheckMs(context)
    : getUnansweredCheckMs(context);
  if (checkAtMs === null) {
    if (areShocksDeferred(state)) return 'compressions';
    const prechargeAtMs = addSeconds(getCycleEndMs(context) ?? Infinity, -prechargeSec);
    return nowMs < prechargeAtMs ? 'compressions' : 'precharge';
  }
  if (nowMs < addSeconds(checkAtMs, maxPauseSec)) return 'rhythm_check';
  return nowMs < addSeconds(checkAtMs, rhythmCheckTimeoutSec) ? 'resume_compressions' : 'no_rhythm';
}

export function getShockStage(context: AclsContext): ShockStage {
  const { state, protocol, nowMs } = context;
  const request = state.shockRequest;
  if (!request || getUnansweredCheckMs(context) !== null) return 'none';
  if (request.deferredAtMs !== undefined) return 'deferred';
  const hasTimedOut = nowMs >= addSeconds(request.atMs, protocol.timing.shockTimeoutSec);
  if (request.recentShockAtMs !== null) return hasTimedOut ? 'none' : 'question';
  return hasTimedOut ? 'unanswered' : 'ordered';
}

/** Seconds from the end of the previous cycle to the check that ended it. Null without a cycle. */
function getLastCheckDelaySec({ state: { lastCheck }, protocol }: AclsContext): number | null {
  if (!lastCheck || lastCheck.previousCprStartedAtMs === null) return null;
  return (lastCheck.atMs - lastCheck.previousCprStartedAtMs) / SECOND_MS - protocol.timing.cycleSec;
}

/** Whether the last check came so soon after a pre-charge that the defibrillator is charged. */
export function isPrecharged(context: AclsContext): boolean {
  const { prechargeSec, rhythmCheckTimeoutSec } = context.protocol.timing;
  const delaySec = getLastCheckDelaySec(context) ?? Infinity;
  return delaySec >= -prechargeSec && delaySec < rhythmCheckTimeoutSec;
}

/** Whether a pre-charge or a shock order may have left the defibrillator charged. */
export function needsDisarming(context: AclsContext): boolean {
  const { lastCheck } = context.state;
  if (!lastCheck) return false;
  const delaySec = getLastCheckDelaySec(context) ?? -Infinity;
  const wasPrecharged =
    delaySec >= -context.protocol.timing.prechargeSec && !lastCheck.wasShockDeferred;
  return wasPrecharged || lastCheck.followsShockOrder;
}

/** True for the first seconds of a cycle, or after the press that began the episode. */
export function isResumingCpr({ state, protocol, nowMs }: AclsContext): boolean {
  const fromMs = Math.max(state.cprStartedAtMs ?? -Infinity, state.episode.recordedAtMs);
  return nowMs < addSeconds(fromMs, protocol.timing.resumeCprSec);
}

/** Counted from the press, so that moving the onset back does not cut "Start CPR" short. */
export function getFirstRhythmDueMs({ state: { episode }, protocol }: AclsContext): number {
  const fromMs = Math.max(episode.recordedAtMs, episode.startedAtMs);
  return addSeconds(fromMs, protocol.timing.firstRhythmRepeatSec);
}

/** The last "Check rhythm" of the "Start CPR" step, or null before the first. */
export function getFirstRhythmCallMs(context: AclsContext): number | null {
  const { protocol, nowMs } = context;
  const { firstRhythmRepeatSec } = protocol.timing;
  return getLastOccurrenceMs(getFirstRhythmDueMs(context), firstRhythmRepeatSec, nowMs);
}
