import type { SessionState } from '@/lib/session/state';

import type { AclsContext } from './context';

export interface Spo2Reading {
  value: number;
  atMs: number;
  level: 'low' | 'in_range' | 'high';
}

export interface PressureReading {
  systolic: number;
  diastolic: number;
  /** Rounded to 1 mm Hg, so that the value that is shown is the value that is judged. */
  map: number;
  atMs: number;
  isLow: boolean;
}

function getEpisodeMeasurements(state: SessionState): SessionState['measurements'] {
  return state.measurements.filter(({ atMs }) => atMs >= state.episode.startedAtMs);
}

/** The SpO2 values since the last ROSC, oldest first. */
export function getSpo2Readings({ state, protocol }: AclsContext): Spo2Reading[] {
  const { minSpo2, maxSpo2 } = protocol.postArrest;
  return getEpisodeMeasurements(state).flatMap(({ spo2: value, atMs }): Spo2Reading[] => {
    if (value === undefined) return [];
    if (value < minSpo2) return [{ value, atMs, level: 'low' }];
    return [{ value, atMs, level: value > maxSpo2 ? 'high' : 'in_range' }];
  });
}

/** The blood pressures since the last ROSC, oldest first. */
export function getPressureReadings({ state, protocol }: AclsContext): PressureReading[] {
  return getEpisodeMeasurements(state).flatMap(({ systolic, diastolic, atMs }) => {
    if (systolic === undefined || diastolic === undefined) return [];
    const map = Math.round((systolic + 2 * diastolic) / 3);
    return { systolic, diastolic, map, atMs, isLow: map < protocol.postArrest.minMapMmHg };
  });
}
