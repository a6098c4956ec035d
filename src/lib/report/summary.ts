import { getDoses, getDurationSec, type SessionState } from '@/lib/session/state';
import { getElapsedSec } from '@/lib/time';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';

export interface DrugTotal {
  drugId: string;
  name: string;
  count: number;
  lastAtMs: number;
}

/** Times are elapsed seconds since the start. */
export interface Summary {
  durationSec: number;
  drugs: DrugTotal[];
  shockTimesSec: number[];
  doseTimesSec: number[];
  roscTimesSec: number[];
  firstEpinephrineSec: number | null;
}

export function getDrugTotals({ dosesByDrugId }: SessionState): DrugTotal[] {
  return Object.entries(dosesByDrugId).flatMap(([drugId, doses]) =>
    doses
      .slice(-1)
      .map(({ name, atMs }) => ({ drugId, name, count: doses.length, lastAtMs: atMs })),
  );
}

export function getSummary(state: SessionState, nowMs: number): Summary {
  const toElapsedSec = (timeMs: number): number => getElapsedSec(state.startedAtMs, timeMs);
  // The route that belongs to the algorithm with which the session began.
  const epinephrineId =
    state.protocolIds[0] === 'anaphylaxis' ? IM_EPINEPHRINE_ID : IV_EPINEPHRINE_ID;
  const [firstEpinephrine] = getDoses(state, epinephrineId);
  return {
    durationSec: getDurationSec(state, nowMs),
    drugs: getDrugTotals(state),
    shockTimesSec: state.shockTimesMs.map(toElapsedSec),
    doseTimesSec: Object.values(state.dosesByDrugId).flatMap((doses) =>
      doses.map(({ atMs }) => toElapsedSec(atMs)),
    ),
    roscTimesSec: state.roscTimesMs.map(toElapsedSec),
    firstEpinephrineSec: firstEpinephrine ? toElapsedSec(firstEpinephrine.atMs) : null,
  };
}
