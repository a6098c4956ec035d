import { RHYTHM_LABELS } from '@/lib/session/labels';
import { getInterventionTimeMs, isAirwayConfirmed, type SessionState } from '@/lib/session/state';
import { formatClockTime, formatElapsed } from '@/lib/time';

import { getArrestSec, getDrugTotals } from './summary';

export interface HandoverItem {
  label: string;
  value: string;
}

const NONE = 'None';

function formatTotal(count: number, lastAtMs: number | undefined): string {
  return lastAtMs === undefined ? NONE : `${count}, last at ${formatClockTime(lastAtMs)}`;
}

function formatAirway(state: SessionState): string {
  const placedAtMs = getInterventionTimeMs(state, 'airway');
  if (placedAtMs === null) return NONE;
  return `${formatClockTime(placedAtMs)}${isAirwayConfirmed(state) ? ', confirmed' : ''}`;
}

export function getHandoverItems(state: SessionState, nowMs: number): HandoverItem[] {
  const hasArrested = state.protocolIds.includes('acls');
  const currentRhythm =
    state.episode.phase === 'post_arrest' ? 'Pulse present' : RHYTHM_LABELS[state.rhythm];
  const arrestItems = [
    { label: 'Time in arrest', value: formatElapsed(getArrestSec(state, nowMs)) },
    { label: 'First rhythm', value: RHYTHM_LABELS[state.firstRhythm] },
    { label: 'Current rhythm', value: currentRhythm },
    { label: 'Shocks', value: formatTotal(state.shockTimesMs.length, state.shockTimesMs.at(-1)) },
  ];
  const drugItems = getDrugTotals(state).map(({ drugId, name, count, lastAtMs }) => ({
    label: drugId === 'epinephrine_iv' ? `${name} IV/IO` : name,
    value: formatTotal(count, lastAtMs),
  }));
  const treatmentItems = (['fluid', 'infusion'] as const).flatMap((intervention) => {
    const timesMs = state.interventionTimesMs[intervention];
    if (!timesMs) return [];
    const lastAtMs = Math.max(...timesMs);
    return intervention === 'fluid'
      ? { label: 'Fluid boluses', value: formatTotal(timesMs.length, lastAtMs) }
      : { label: 'Infusion', value: `Since ${formatClockTime(lastAtMs)}` };
  });
  const roscItem = {
    label: 'ROSC',
    value: state.roscTimesMs.map(formatClockTime).join(', ') || NONE,
  };
  return [
    ...(hasArrested ? arrestItems : []),
    ...(drugItems.length > 0 ? drugItems : [{ label: 'Drugs', value: NONE }]),
    ...treatmentItems,
    { label: 'Advanced airway', value: formatAirway(state) },
    ...(hasArrested ? [roscItem] : []),
  ];
}
