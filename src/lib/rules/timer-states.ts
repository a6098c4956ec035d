import { isInArrest, type SessionState } from '@/lib/session/state';
import { toIsoTime } from '@/lib/time';
import type { DrugId } from '@/models/clinical';
import type { Protocol } from '@/models/protocol';
import type { TimerState } from '@/models/session';

import { getDrugStatuses } from './drug-status';

const DRUG_TIMER_IDS: Record<DrugId, TimerState['timerId']> = {
  epinephrine_iv: 'epi',
  amiodarone: 'antiarrhythmic',
  lidocaine: 'antiarrhythmic',
  epinephrine_im: 'epi_im',
};

/** The timers as they are stored. The app itself computes them from the log. */
export function projectTimerStates(
  sessionId: string,
  state: SessionState,
  protocol: Protocol,
): TimerState[] {
  const timers = new Map<TimerState['timerId'], TimerState>();
  const setTimer = (
    timerId: TimerState['timerId'],
    startedAtMs: number | null,
    durationSec: number,
    isEnabled: boolean,
  ): void => {
    const startedAt = startedAtMs === null ? null : toIsoTime(startedAtMs);
    timers.set(timerId, {
      sessionId,
      timerId,
      startedAt,
      durationSec,
      running: isEnabled && startedAt !== null,
    });
  };

  if (protocol.id === 'acls')
    setTimer('cpr', state.cprStartedAtMs, protocol.timing.cycleSec, isInArrest(state));
  for (const status of getDrugStatuses({ state, protocol, nowMs: state.lastActivityAtMs })) {
    const timerId = DRUG_TIMER_IDS[status.drug.id];
    const isPending = status.window !== null || status.awaitedShockNumber !== null;
    // The antiarrhythmics share one timer, which follows the one that was given.
    if (timers.has(timerId) && status.lastDoseAtMs === null) continue;
    setTimer(timerId, status.lastDoseAtMs, status.drug.minIntervalSec, isPending);
  }
  return [...timers.values()];
}
