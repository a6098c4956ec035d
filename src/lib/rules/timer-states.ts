import { isInArrest } from '@/lib/session/state';
import { toIsoTime } from '@/lib/time';
import type { TimerState } from '@/models/session';

import type { RuleContext } from './context';
import { getDrugRule, getDrugStatuses } from './drugs';

/** The timers as they are stored. The app itself computes them from the log. */
export function projectTimerStates(sessionId: string, context: RuleContext): TimerState[] {
  const { state, protocol } = context;
  const timers = new Map<TimerState['timerId'], TimerState>();
  const setTimer = (
    timerId: TimerState['timerId'],
    startedAtMs: number | null,
    durationSec: number,
    isEnabled: boolean,
  ): void => {
    const startedAt = startedAtMs === null ? null : toIsoTime(startedAtMs);
    const running = isEnabled && startedAt !== null;
    timers.set(timerId, { sessionId, timerId, startedAt, durationSec, running });
  };

  if (protocol.id === 'acls')
    setTimer('cpr', state.cprStartedAtMs, protocol.timing.cycleSec, isInArrest(state));
  for (const { drug, window, awaitedShockNumber, lastDoseAtMs } of getDrugStatuses(context)) {
    const { timerId } = getDrugRule(drug);
    // The drugs of a category share one timer, which follows the one that was given.
    if (!timerId || (timers.has(timerId) && lastDoseAtMs === null)) continue;
    const isPending = window !== null || awaitedShockNumber !== null;
    setTimer(timerId, lastDoseAtMs, drug.minIntervalSec, isPending);
  }
  return [...timers.values()];
}
