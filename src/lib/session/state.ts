import type { Intervention, Outcome, Phase, ProtocolId, Rhythm, StepId } from '@/models/clinical';
import type { CauseStatus, LogEntry } from '@/models/log-entry';
import type { Mode } from '@/models/settings';

interface StepChange {
  entryId: string;
  atMs: number;
  recordedAtMs: number;
  isShock: boolean;
}

/** An unbroken stretch of one phase: one arrest, one period with a pulse, one reaction. */
export interface Episode {
  phase: Phase;
  entryId: string;
  startedAtMs: number;
  endedAtMs: number | null;
}

export interface Dose {
  name: string;
  atMs: number;
  isFirstDoseAmount: boolean;
  /** Shocks delivered before this dose. */
  shockCount: number;
}

/** What follows the order in which entries were recorded. */
export interface WorkflowState {
  protocolId: ProtocolId;
  protocolIds: ProtocolId[];
  stepId: StepId;
  /** The entries that started the session, changed its step or ended it. */
  stepChanges: StepChange[];
  episode: Episode;
  /** Every episode in order, including the current one. */
  episodes: Episode[];
  /** Each "ROSC" press, and each end of an arrest with that outcome. */
  roscTimesMs: number[];
  rhythm: Rhythm;
  firstRhythm: Rhythm;
  /** When `rhythm` took its current value. */
  rhythmSinceMs: number;
  cycleCount: number;
  cprStartedAtMs: number | null;
  /** The time of the last "Shockable" press, while no shock has answered it. */
  shockRequestedAtMs: number | null;
  interventionTimesMs: Partial<Record<Intervention, number[]>>;
  causeStatuses: Record<string, CauseStatus>;
  mode: Mode;
  isPractice: boolean;
  clockOffsetMs: number;
  endedAtMs: number | null;
  outcome: Outcome | null;
}

/** What follows the times of the entries. */
export interface Totals {
  shockTimesMs: number[];
  dosesByDrugId: Record<string, Dose[]>;
  firstNonshockableAtMs: number | null;
  /** The shock or dose number of each such entry. */
  numberByEntryId: Map<string, number>;
}

export interface SessionState extends WorkflowState, Totals {
  startedAtMs: number;
  loggedReminderKeys: Set<string>;
  /** When the user last recorded an entry, even one that was undone since. */
  lastActivityAtMs: number;
}

export interface TimedEntry {
  entry: LogEntry;
  atMs: number;
}

export function getRecordedAtMs(entry: LogEntry): number {
  return Date.parse(entry.recordedAt ?? entry.at);
}

export function isInArrest(state: WorkflowState): boolean {
  return state.episode.phase === 'arrest' && state.endedAtMs === null;
}

export function getDoses(state: Totals, drugId: string): Dose[] {
  return state.dosesByDrugId[drugId] ?? [];
}

/** True if the latest advanced airway has been confirmed. */
export function isAirwayConfirmed(state: WorkflowState): boolean {
  const confirmedAtMs = getInterventionTimeMs(state, 'airway_confirmed') ?? -Infinity;
  return confirmedAtMs >= (getInterventionTimeMs(state, 'airway') ?? Infinity);
}

/** The time of the latest such intervention, or null if the log holds none. */
export function getInterventionTimeMs(
  state: WorkflowState,
  intervention: Intervention,
): number | null {
  const timesMs = state.interventionTimesMs[intervention];
  return timesMs ? Math.max(...timesMs) : null;
}
