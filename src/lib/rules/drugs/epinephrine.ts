import { addSeconds, getSecondsSince } from '@/lib/time';
import type { DrugOf } from '@/models/drug';

import type { DoseWindow, DrugStatus, Tile } from './types';

// What the IV and the IM rule share.

type Epinephrine = DrugOf<'iv_epinephrine' | 'im_epinephrine'>;

/** The window of the next dose, which cannot open before `indicatedAtMs`. */
export function getEpinephrineWindow(
  drug: Epinephrine,
  indicatedAtMs: number,
  lastDoseAtMs = -Infinity,
): DoseWindow {
  const intervalEndMs = addSeconds(lastDoseAtMs, drug.minIntervalSec);
  const dueAtMs = Math.max(intervalEndMs, indicatedAtMs);
  return {
    dueAtMs,
    firstDueAtMs: dueAtMs,
    overdueAtMs:
      lastDoseAtMs >= indicatedAtMs
        ? addSeconds(lastDoseAtMs, drug.maxIntervalSec)
        : addSeconds(dueAtMs, drug.firstDoseOverdueSec),
    isDueByInterval: intervalEndMs > indicatedAtMs,
    dueRepeatSec: null,
    overdueRepeatSec: drug.repeatSec,
  };
}

export function getEpinephrineTile(
  label: Tile['label'],
  { urgency, lastDoseAtMs }: DrugStatus<Epinephrine>,
  nowMs: number,
): Tile {
  if (lastDoseAtMs === null) {
    const statuses = { none: 'noneGiven', due: 'dueNow', overdue: 'overdue' } as const;
    return { label, urgency, status: statuses[urgency] };
  }
  const seconds = getSecondsSince(lastDoseAtMs, nowMs);
  return { label, urgency, seconds, status: urgency === 'none' ? 'sinceLast' : urgency };
}

/** Epinephrine has two routes, so its dose is never named without one. */
export function formatEpinephrineDose(drug: Epinephrine, amount: string): string {
  return `${amount} ${drug.route}`;
}
