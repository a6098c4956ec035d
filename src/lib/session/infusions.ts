import type { Effects, LogEntry } from '@/models/log-entry';

import { buildTimeline } from './timeline';

/** The drug of the intervention `infusion`. */
export const EPINEPHRINE_INFUSION = { drugId: 'epinephrine', name: 'Epinephrine' };

/** One unbroken run of a drug. */
export interface Infusion {
  drugId: string;
  name: string;
  startedAtMs: number;
  stoppedAtMs: number | null;
  /** The last rate that was logged. */
  rate: string | undefined;
}

/** What an entry does to an infusion, whether a button or "Log event" made it. */
export function getInfusionEffect({ effects }: Pick<LogEntry, 'effects'>): Effects['infusion'] {
  if (effects?.infusion) return effects.infusion;
  if (effects?.intervention === 'infusion') return { ...EPINEPHRINE_INFUSION, isRunning: true };
  if (effects?.clearsIntervention === 'infusion')
    return { ...EPINEPHRINE_INFUSION, isRunning: false };
  return undefined;
}

/** In order of their starts. */
export function getInfusions(log: readonly LogEntry[]): Infusion[] {
  const infusions: Infusion[] = [];
  for (const { entry, atMs } of buildTimeline(log)) {
    const effect = getInfusionEffect(entry);
    if (!effect) continue;
    const { drugId, name, isRunning } = effect;
    const running = infusions.find(
      (other) => other.drugId === drugId && other.stoppedAtMs === null,
    );
    if (running && isRunning) running.rate = entry.detail ?? running.rate;
    else if (running) running.stoppedAtMs = atMs;
    else if (isRunning)
      infusions.push({ drugId, name, startedAtMs: atMs, stoppedAtMs: null, rate: entry.detail });
  }
  return infusions;
}

export function getRunningInfusions(log: readonly LogEntry[], atMs: number): Infusion[] {
  return getInfusions(log).filter(
    ({ startedAtMs, stoppedAtMs }) => startedAtMs <= atMs && atMs < (stoppedAtMs ?? Infinity),
  );
}
