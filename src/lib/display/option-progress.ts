import { getDoses, getInterventionTimeMs, type SessionState } from '@/lib/session/state';
import { formatElapsed, getElapsedSec, SECOND_MS } from '@/lib/time';
import type { TreatmentOption } from '@/models/patient-guidance';

/** An option's button is hidden for this long after it is logged, so that no second tap repeats it. */
const REPEAT_DELAY_MS = 10 * SECOND_MS;

export interface OptionProgress {
  /** The elapsed time at which the option was last logged. */
  time: string;
  canRepeat: boolean;
}

/** Also counts the same drug or intervention if another control logged it. Null if none did. */
export function getOptionProgress(
  state: SessionState,
  { id, verb, dose, intervention }: TreatmentOption,
  nowMs: number,
): OptionProgress | null {
  const optionTimesMs = Object.values(state.optionTimesMs);
  // A dose that another option logged, such as naloxone by the other route, shows on that option.
  const doseTimesMs = (dose ? getDoses(state, dose.drugId) : [])
    .filter(({ atMs, amount }) => amount === dose?.amount || !optionTimesMs.includes(atMs))
    .map(({ atMs }) => atMs);
  const atMs = Math.max(
    state.optionTimesMs[id] ?? -Infinity,
    (intervention && getInterventionTimeMs(state, intervention)) ?? -Infinity,
    ...doseTimesMs,
  );
  if (atMs === -Infinity) return null;
  return {
    time: formatElapsed(getElapsedSec(state.startedAtMs, atMs)),
    canRepeat: verb === 'given' && nowMs - atMs >= REPEAT_DELAY_MS,
  };
}
