import { getDoses, type SessionState } from '@/lib/session/state';
import { getElapsedSec } from '@/lib/time';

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

export function getDurationSec(state: SessionState, nowMs: number): number {
  return getElapsedSec(state.startedAtMs, state.endedAtMs ?? nowMs);
}

/** The time without a pulse, across every arrest of the session. */
export function getArrestSec({ episodes }: SessionState, nowMs: number): number {
  return episodes
    .filter(({ phase }) => phase === 'arrest')
    .reduce(
      (total, { startedAtMs, endedAtMs }) => total + getElapsedSec(startedAtMs, endedAtMs ?? nowMs),
      0,
    );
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
    state.protocolIds[0] === 'anaphylaxis' ? 'epinephrine_im' : 'epinephrine_iv';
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
