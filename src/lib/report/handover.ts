import { RHYTHM_LABELS } from '@/lib/session/labels';
import {
  getArrestSec,
  getInterventionTimeMs,
  hasArrested,
  isCompleted,
  type SessionState,
} from '@/lib/session/state';
import { formatClockTime, formatElapsed } from '@/lib/time';
import { IV_EPINEPHRINE_ID } from '@/models/clinical';

import { getDrugTotals } from './summary';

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
  return `${formatClockTime(placedAtMs)}${isCompleted(state, 'airway_confirmed') ? ', confirmed' : ''}`;
}

function getFluidItems({ interventionTimesMs: { fluid } }: SessionState): HandoverItem[] {
  return fluid ? [{ label: 'Fluid boluses', value: formatTotal(fluid.length, fluid.at(-1)) }] : [];
}

function getInfusionItems({
  interventionTimesMs,
  infusionStoppedAtMs,
}: SessionState): HandoverItem[] {
  const startedAtMs = interventionTimesMs.infusion?.[0];
  if (startedAtMs !== undefined)
    return [{ label: 'Infusion', value: `Since ${formatClockTime(startedAtMs)}` }];
  if (infusionStoppedAtMs === null) return [];
  return [{ label: 'Infusion', value: `Stopped at ${formatClockTime(infusionStoppedAtMs)}` }];
}

export function getHandoverItems(state: SessionState, nowMs: number): HandoverItem[] {
  const currentRhythm =
    state.episode.phase === 'post_arrest' ? 'Pulse present' : RHYTHM_LABELS[state.rhythm];
  const arrestItems = [
    { label: 'Time in arrest', value: formatElapsed(getArrestSec(state, nowMs)) },
    { label: 'First rhythm', value: RHYTHM_LABELS[state.firstRhythm] },
    { label: 'Current rhythm', value: currentRhythm },
    { label: 'Shocks', value: formatTotal(state.shockTimesMs.length, state.shockTimesMs.at(-1)) },
  ];
  const drugItems = getDrugTotals(state).map(({ drugId, name, count, lastAtMs }) => ({
    label: drugId === IV_EPINEPHRINE_ID ? `${name} IV/IO` : name,
    value: formatTotal(count, lastAtMs),
  }));
  const roscItem = {
    label: 'ROSC',
    value: state.roscTimesMs.map(formatClockTime).join(', ') || NONE,
  };
  return [
    ...(hasArrested(state) ? arrestItems : []),
    ...(drugItems.length > 0 ? drugItems : [{ label: 'Drugs', value: NONE }]),
    ...getFluidItems(state),
    ...getInfusionItems(state),
    { label: 'Advanced airway', value: formatAirway(state) },
    ...(hasArrested(state) ? [roscItem] : []),
  ];
}
