import { getElapsedSec } from '@/lib/time';
import type { Intervention, Outcome, Phase, ProtocolId, Rhythm, StepId } from '@/models/clinical';
import type { CauseStatus, SituationId } from '@/models/findings';
import type { LogEntry } from '@/models/log-entry';
import type { Measurements } from '@/models/measurements';
import type { Mode } from '@/models/settings';

export interface PhaseChange {
  entryId: string;
  /** Earlier than the entry's own time if a treatment dated before it moved the onset back. */
  atMs: number;
  recordedAtMs: number;
  /** The first treatment of the phase, which the onset cannot follow. Infinity with none. */
  firstTreatmentAtMs: number;
}

/** An unbroken stretch of one phase: one arrest, one period with a pulse, one reaction. */
export interface Episode {
  phase: Phase;
  entryId: string;
  startedAtMs: number;
  /** When the user pressed the button that began it. */
  recordedAtMs: number;
  endedAtMs: number | null;
}

export interface Dose {
  name: string;
  amount: string | undefined;
  atMs: number;
  isFirstDoseAmount: boolean;
  /** False for a push dose with a pulse, which must not delay the dose of a later arrest. */
  startsInterval: boolean;
  /** Shocks delivered in an arrest before this dose. */
  shockCount: number;
}

/** A "Shockable" press that no shock has answered. */
interface ShockRequest {
  atMs: number;
  /** The time of a shock just before the press, which makes the request a question. */
  recentShockAtMs: number | null;
  /** When a temperature under 30 °C deferred the shock. Absent while it is ordered. */
  deferredAtMs?: number;
}

/** The rhythm press, unordered shock or ROSC that ended a cycle or "Start CPR". */
interface RhythmCheck {
  atMs: number;
  /** The start of the cycle that it ended. */
  previousCprStartedAtMs: number | null;
  followsShockOrder: boolean;
  /** True if shocks were deferred for the whole cycle, so that it had no pre-charge. */
  wasShockDeferred: boolean;
}

/** The latest change of a special situation. */
interface SituationMark {
  isPresent: boolean;
  atMs: number;
}

export interface SessionState {
  protocolId: ProtocolId;
  protocolIds: ProtocolId[];
  stepId: StepId;
  mode: Mode;
  isPractice: boolean;
  clockOffsetMs: number;
  startedAtMs: number;
  endedAtMs: number | null;
  outcome: Outcome | null;
  /** When the user last recorded an entry, even one that was undone since. */
  lastActivityAtMs: number;

  phaseChanges: PhaseChange[];
  episode: Episode;
  /** Every episode in order, including the current one. */
  episodes: Episode[];
  roscTimesMs: number[];

  rhythm: Rhythm;
  firstRhythm: Rhythm;
  /** When `rhythm` took its current value. */
  rhythmSinceMs: number;
  nonshockableTimesMs: number[];
  cycleCount: number;
  cprStartedAtMs: number | null;
  cprStartedBy: 'rhythm' | 'shock' | 'resume' | null;
  lastCheck: RhythmCheck | null;
  shockRequest: ShockRequest | null;
  /** True from a "Shockable" press, even a slip, until a shock, another rhythm or ROSC. */
  isChargeOrdered: boolean;
  /** The last shock of the current arrest. */
  lastShockAtMs: number | null;
  /** The shocks since the last pulse. */
  episodeShockCount: number;
  shockTimesMs: number[];
  /** `shockTimesMs` without the shocks that are dated in a period with a pulse. */
  arrestShockTimesMs: number[];

  dosesByDrugId: Record<string, Dose[]>;
  /** IM epinephrine doses in the current reaction. */
  reactionDoseCount: number;
  /** The last "Not improving" since the last IM dose of the current reaction. */
  notImprovingAtMs: number | null;
  interventionTimesMs: Partial<Record<Intervention, number[]>>;
  infusionStoppedAtMs: number | null;
  measurements: (Measurements & { atMs: number })[];
  causeStatuses: Record<string, CauseStatus>;
  /** The variant of each cause whose latest entry names one. */
  causeVariants: Record<string, string | undefined>;
  situations: Partial<Record<SituationId, SituationMark>>;
  /** When each option of a cause or a situation was last carried out. */
  optionTimesMs: Record<string, number>;
  /** The shock or dose number of each such entry. */
  numberByEntryId: Map<string, number>;
  /** The time of the last reminder of each kind that is not struck out. */
  lastReminderAtMs: Record<string, number>;
}

export function getRecordedAtMs(entry: LogEntry): number {
  return Date.parse(entry.recordedAt ?? entry.at);
}

export function isUserEntry({ kind }: LogEntry): boolean {
  return kind === 'action' || kind === 'note';
}

export function isInArrest(state: SessionState): boolean {
  return state.episode.phase === 'arrest' && state.endedAtMs === null;
}

/** Whether reports show the lines of an arrest. A shock calls for them in any algorithm. */
export function hasArrested({ protocolIds, shockTimesMs }: SessionState): boolean {
  return protocolIds.includes('acls') || shockTimesMs.length > 0;
}

export function getDurationSec(state: SessionState, nowMs: number): number {
  return getElapsedSec(state.startedAtMs, state.endedAtMs ?? nowMs);
}

export function getArrests({ episodes }: SessionState): Episode[] {
  return episodes.filter(({ phase }) => phase === 'arrest');
}

/** The time without a pulse, across every arrest of the session. */
export function getArrestSec(state: SessionState, nowMs: number): number {
  return getArrests(state).reduce(
    (total, { startedAtMs, endedAtMs }) => total + getElapsedSec(startedAtMs, endedAtMs ?? nowMs),
    0,
  );
}

export function getDoses(state: SessionState, drugId: string): Dose[] {
  return state.dosesByDrugId[drugId] ?? [];
}

/** The time from which the interval to the next dose counts, or null before the first. */
export function getIntervalStartMs(state: SessionState, drugId: string): number | null {
  return (
    getDoses(state, drugId)
      .filter(({ startsInterval }) => startsInterval)
      .at(-1)?.atMs ?? null
  );
}

/** The time of the latest such intervention, or null if the log holds none. */
export function getInterventionTimeMs(
  state: SessionState,
  intervention: Intervention,
): number | null {
  return state.interventionTimesMs[intervention]?.at(-1) ?? null;
}

/** As `getInterventionTimeMs`, and null if the intervention must be done again. */
export function getCompletionTimeMs(
  state: SessionState,
  intervention: Intervention,
): number | null {
  const atMs = getInterventionTimeMs(state, intervention);
  const validFromMs: Partial<Record<Intervention, number | null>> = {
    airway_confirmed: getInterventionTimeMs(state, 'airway'),
    fluid: state.episode.startedAtMs,
    infusion: state.episode.startedAtMs,
    ecg: state.episode.startedAtMs,
  };
  return atMs !== null && atMs >= (validFromMs[intervention] ?? -Infinity) ? atMs : null;
}

export function isCompleted(state: SessionState, intervention: Intervention): boolean {
  return getCompletionTimeMs(state, intervention) !== null;
}
