import { getDoses, getDurationSec, type SessionState } from '@/lib/session/state';
import { getElapsedSec } from '@/lib/time';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';

/** Times are elapsed seconds since the start. */
export interface Summary {
  durationSec: number;
  drugs: { drugId: string; name: string; count: number }[];
  shockTimesSec: number[];
  roscTimesSec: number[];
  /** The first dose by either route. */
  firstEpinephrineSec: number | null;
}

export function getSummary(state: SessionState, nowMs: number): Summary {
  const toElapsedSec = (timeMs: number): number => getElapsedSec(state.startedAtMs, timeMs);
  const epinephrineTimesMs = [IV_EPINEPHRINE_ID, IM_EPINEPHRINE_ID].flatMap((drugId) =>
    getDoses(state, drugId).map(({ atMs }) => atMs),
  );
  return {
    durationSec: getDurationSec(state, nowMs),
    drugs: Object.entries(state.dosesByDrugId).flatMap(([drugId, doses]) =>
      doses.slice(-1).map(({ name }) => ({ drugId, name, count: doses.length })),
    ),
    shockTimesSec: state.shockTimesMs.map(toElapsedSec),
    roscTimesSec: state.roscTimesMs.map(toElapsedSec),
    firstEpinephrineSec:
      epinephrineTimesMs.length > 0 ? toElapsedSec(Math.min(...epinephrineTimesMs)) : null,
  };
}
