import { MINUTE_MS, SECOND_MS } from '@/lib/time';
import {
  FIRST_STEP_IDS,
  IM_EPINEPHRINE_ID,
  IV_EPINEPHRINE_ID,
  type Phase,
  STEP_TRAITS,
} from '@/models/clinical';
import type { LogEntry } from '@/models/log-entry';

/** After an earlier phase, a treatment dated up to this long before an onset moves it back. */
const ONSET_WINDOW_MS = 2 * MINUTE_MS;
const PUSH_DOSE_LIMIT_MCG = 100;
/** A rhythm press that is contradicted within this time is a slip. */
const SLIP_WINDOW_MS = 10 * SECOND_MS;

export interface TimedEntry {
  entry: LogEntry;
  atMs: number;
  /** The entry's position among those with an equal time. */
  order: number;
  isPhaseChange: boolean;
  isSlip: boolean;
}

/** The phase that `entry` begins, or null. */
export function getEnteredPhase({ effects }: LogEntry): Phase | null {
  const phase = effects?.stepId && STEP_TRAITS[effects.stepId].phase;
  return phase && FIRST_STEP_IDS[phase] === effects.stepId ? phase : null;
}

export function isPhaseChange(entry: LogEntry): boolean {
  return Boolean(entry.effects?.end ?? entry.effects?.reopens ?? getEnteredPhase(entry));
}

/** True for IV epinephrine under 0.1 mg, which is a pressor's dose and a tenth of an arrest's. */
export function isPushDose({ effects, quantity }: LogEntry): boolean {
  if (effects?.dose?.drugId !== IV_EPINEPHRINE_ID || !quantity) return false;
  return quantity.value * (quantity.unit === 'mg' ? 1000 : 1) < PUSH_DOSE_LIMIT_MCG;
}

/** Whether `entry` shows that `phase` had begun by its time. */
export function isTreatmentOf(phase: Phase | null, entry: LogEntry): boolean {
  const { effects } = entry;
  if (!effects || isPushDose(entry)) return false;
  if (phase === 'reaction') return effects.dose?.drugId === IM_EPINEPHRINE_ID;
  return (
    phase === 'arrest' &&
    (effects.rhythm !== undefined ||
      effects.increments === 'shock' ||
      effects.dose?.drugId === IV_EPINEPHRINE_ID)
  );
}

function compareTimes(left: TimedEntry, right: TimedEntry): number {
  return left.atMs - right.atMs || left.order - right.order;
}

function isBefore(left: TimedEntry, right: TimedEntry): boolean {
  return compareTimes(left, right) < 0;
}

/** Dates each phase change at the first treatment of its phase, if one precedes it. */
function moveOnsetsBack(changes: TimedEntry[], events: TimedEntry[]): void {
  changes.forEach((change, index) => {
    const phase = getEnteredPhase(change.entry);
    const previous = changes[index - 1];
    if (previous && getEnteredPhase(previous.entry) === phase) return;
    const earliestMs = previous ? change.atMs - ONSET_WINDOW_MS : -Infinity;
    // An entry dated before the start belongs to the first phase, so the start is no lower bound.
    const treatment = events.find(
      (event) =>
        event.atMs >= earliestMs &&
        isTreatmentOf(phase, event.entry) &&
        (!previous || previous === changes[0] || isBefore(previous, event)),
    );
    if (!treatment || isBefore(change, treatment)) return;
    change.atMs = treatment.atMs;
    change.order = -1;
  });
  // Striking out a treatment can leave an onset after the phase change that follows it.
  let nextAtMs = Infinity;
  for (const change of [...changes].reverse()) {
    change.atMs = Math.min(change.atMs, nextAtMs);
    nextAtMs = change.atMs;
  }
}

/** The start is first and the phase changes keep their order, whatever their times. */
function mergeByTime(changes: TimedEntry[], events: TimedEntry[]): TimedEntry[] {
  const timeline = changes.slice(0, 1);
  let eventIndex = 0;
  for (const change of changes.slice(1)) {
    for (let event; (event = events[eventIndex]) && isBefore(event, change); eventIndex += 1)
      timeline.push(event);
    timeline.push(change);
  }
  return timeline.concat(events.slice(eventIndex));
}

function markSlips(timeline: TimedEntry[]): void {
  let lastPress: TimedEntry | null = null;
  for (const current of timeline) {
    const { rhythm, increments } = current.entry.effects ?? {};
    if (current.isPhaseChange) lastPress = null;
    else if (rhythm || increments) {
      if (lastPress && current.atMs - lastPress.atMs <= SLIP_WINDOW_MS)
        lastPress.isSlip = Boolean(rhythm) || lastPress.entry.effects?.rhythm === 'nonshockable';
      lastPress = rhythm ? current : null;
    }
  }
}

/** Every reminder, and every other entry that is not struck out, in order of their times. */
export function buildTimeline(log: readonly LogEntry[]): TimedEntry[] {
  const changes: TimedEntry[] = [];
  const events: TimedEntry[] = [];
  log.forEach((entry, order) => {
    if (entry.undone && entry.kind !== 'reminder') return;
    const isChange = isPhaseChange(entry);
    const atMs = Date.parse(entry.at);
    (isChange ? changes : events).push({
      entry,
      atMs,
      order,
      isPhaseChange: isChange,
      isSlip: false,
    });
  });
  const lastChange = changes.at(-1);
  if (lastChange?.entry.effects?.end) lastChange.order = log.length;

  events.sort(compareTimes);
  moveOnsetsBack(changes, events);
  const timeline = mergeByTime(changes, events);
  markSlips(timeline);
  return timeline;
}
