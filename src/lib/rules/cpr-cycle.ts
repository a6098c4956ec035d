import { SECOND_MS } from '@/lib/time';
import type { AclsProtocol } from '@/models/protocol';

import type { RuleContext } from './context';

export type AclsContext = RuleContext<AclsProtocol>;
export type ShockStage = 'none' | 'requested' | 'unanswered';

export function getCycleEndMs({ state, protocol }: AclsContext): number | null {
  return state.cprStartedAtMs === null
    ? null
    : state.cprStartedAtMs + protocol.timing.cycleSec * SECOND_MS;
}

/** True from `offsetSec` after the end of the cycle, and false while the CPR timer is stopped. */
function hasCycleReached(context: AclsContext, offsetSec: number): boolean {
  return context.nowMs >= (getCycleEndMs(context) ?? Infinity) + offsetSec * SECOND_MS;
}

export function isPrechargeDue(context: AclsContext): boolean {
  return hasCycleReached(context, -context.protocol.timing.prechargeSec);
}

export function isRhythmCheckDue(context: AclsContext): boolean {
  return hasCycleReached(context, 0);
}

export function isRhythmCheckLate(context: AclsContext): boolean {
  return hasCycleReached(context, context.protocol.timing.maxPauseSec);
}

export function getShockDeadlineMs({ state, protocol }: AclsContext): number | null {
  return state.shockRequestedAtMs === null
    ? null
    : state.shockRequestedAtMs + protocol.timing.shockTimeoutSec * SECOND_MS;
}

export function getShockStage(context: AclsContext): ShockStage {
  const deadlineMs = getShockDeadlineMs(context);
  if (deadlineMs === null) return 'none';
  return context.nowMs < deadlineMs ? 'requested' : 'unanswered';
}

/** True for the first seconds after the last step change, while the team restarts compressions. */
export function isResumingCpr({ state, protocol, nowMs }: AclsContext): boolean {
  const lastChange = state.stepChanges.at(-1);
  return (
    lastChange !== undefined && nowMs < lastChange.atMs + protocol.timing.resumeCprSec * SECOND_MS
  );
}

/**
 * When the `count`th "Check rhythm" reminder of the "Start CPR" step is due. Counted from the press,
 * so that moving the start of the arrest does not move it.
 */
export function getFirstRhythmDueMs({ state, protocol }: AclsContext, count: number): number {
  const enteredAtMs = state.stepChanges.at(-1)?.recordedAtMs ?? state.startedAtMs;
  return enteredAtMs + count * protocol.timing.firstRhythmRepeatSec * SECOND_MS;
}

/** How many "Check rhythm" reminders of the "Start CPR" step have become due. */
export function countFirstRhythmReminders(context: AclsContext): number {
  const intervalMs = context.protocol.timing.firstRhythmRepeatSec * SECOND_MS;
  return Math.floor((context.nowMs - getFirstRhythmDueMs(context, 0)) / intervalMs);
}
