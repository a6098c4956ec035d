import { addSeconds } from '@/lib/time';

import type { AclsContext } from './context';

export interface Etco2Reading {
  value: number;
  atMs: number;
  /** What the value calls for. Null for an unremarkable value, or one older than `maxAgeSec`. */
  finding: 'low' | 'rise' | null;
}

/** The last EtCO2 of the current episode. A value from a period with a pulse is no baseline. */
export function getLastEtco2({ state, protocol, nowMs }: AclsContext): Etco2Reading | null {
  const { lowMmHg, riseMmHg, maxAgeSec } = protocol.capnography;
  const readings = state.measurements.flatMap(({ etco2, atMs }) =>
    etco2 !== undefined && atMs >= state.episode.startedAtMs ? { value: etco2, atMs } : [],
  );
  const last = readings.at(-1);
  if (!last) return null;
  if (nowMs > addSeconds(last.atMs, maxAgeSec)) return { ...last, finding: null };
  if (last.value < lowMmHg) return { ...last, finding: 'low' };
  const hasRisen = last.value - (readings.at(-2)?.value ?? Infinity) > riseMmHg;
  // A rhythm check since the rise has already looked for the pulse.
  const isUnchecked = last.atMs >= (state.lastCheck?.atMs ?? -Infinity);
  return { ...last, finding: hasRisen && isUnchecked ? 'rise' : null };
}
