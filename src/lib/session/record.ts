import { fillPlaceholders } from '@/lib/text';
import { getElapsedSec, toIsoTime } from '@/lib/time';
import type { LogEntry } from '@/models/log-entry';
import type { Session, SessionMetadata } from '@/models/session';

import { deriveSessionState } from './derive-state';
import { getFirstRhythmLabel } from './rhythm-periods';
import { getRecordedAtMs, type SessionState } from './state';

/** A session in memory. `state` is always derived from `log`. */
export interface SessionRecord {
  id: string;
  log: LogEntry[];
  state: SessionState;
  metadata: SessionMetadata;
}

/** An entry before it joins a log. `{number}` in the text of an action is filled in later. */
export interface LogEntryInput extends Pick<
  LogEntry,
  'kind' | 'text' | 'effects' | 'timing' | 'reminderKey' | 'detail' | 'quantity'
> {
  /** Defaults to the time at which the entry is recorded. */
  atMs?: number;
}

export function createMetadata(bpm: number): SessionMetadata {
  return {
    note: '',
    metronome: { bpm, isPaused: false },
    checklist: { cycleKey: '', checkedItems: [] },
  };
}

function createEntry(
  { atMs, ...input }: LogEntryInput,
  { id, sessionId, nowMs }: { id: string; sessionId: string; nowMs: number },
): LogEntry {
  const entry: LogEntry = {
    id,
    sessionId,
    at: toIsoTime(atMs ?? nowMs),
    elapsedSec: 0,
    undone: false,
    ...input,
  };
  if (input.kind === 'action' && input.text.includes('{number}')) entry.template = input.text;
  if (input.kind !== 'reminder' && atMs !== undefined && atMs !== nowMs)
    entry.recordedAt = toIsoTime(nowMs);
  return entry;
}

/** Brings the stored elapsed time and the shock or dose number in line with `state`. */
function refreshEntry(entry: LogEntry, state: SessionState): LogEntry {
  const elapsedSec = getElapsedSec(state.startedAtMs, Date.parse(entry.at));
  const number = state.numberByEntryId.get(entry.id);
  const text = entry.template && number ? fillPlaceholders(entry.template, { number }) : entry.text;
  return elapsedSec === entry.elapsedSec && text === entry.text
    ? entry
    : { ...entry, elapsedSec, text };
}

export function createRecord(
  id: string,
  log: LogEntry[],
  metadata: SessionMetadata,
): SessionRecord {
  const state = deriveSessionState(log);
  return { id, log: log.map((entry) => refreshEntry(entry, state)), state, metadata };
}

export function startRecord(
  startInput: LogEntryInput,
  bpm: number,
  nowMs: number,
  createId: () => string,
): SessionRecord {
  const sessionId = createId();
  const entry = createEntry(startInput, { id: createId(), sessionId, nowMs });
  return createRecord(sessionId, [entry], createMetadata(bpm));
}

export function appendEntries(
  record: SessionRecord,
  inputs: LogEntryInput[],
  nowMs: number,
  createId: () => string,
): SessionRecord {
  if (inputs.length === 0) return record;
  const entries = inputs.map((input) =>
    createEntry(input, { id: createId(), sessionId: record.id, nowMs }),
  );
  return createRecord(record.id, [...record.log, ...entries], record.metadata);
}

export function updateEntry(
  record: SessionRecord,
  entryId: string,
  changes: Partial<LogEntry>,
): SessionRecord {
  const log = record.log.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry));
  return createRecord(record.id, log, record.metadata);
}

export function updateMetadata(
  record: SessionRecord,
  changes: Partial<SessionMetadata>,
): SessionRecord {
  return { ...record, metadata: { ...record.metadata, ...changes } };
}

/** The latest session time that `record` is known to have reached. */
export function getLastChangedAtMs({ log, state, metadata }: SessionRecord): number {
  const lastEntry = log.at(-1);
  return Math.max(
    state.lastActivityAtMs,
    metadata.changedAtMs ?? -Infinity,
    lastEntry ? getRecordedAtMs(lastEntry) : -Infinity,
  );
}

export function projectSession({ id, log, state, metadata }: SessionRecord): Session {
  const drugCounts: Session['drugCounts'] = {};
  const lastDrugAt: Session['lastDrugAt'] = {};
  for (const [drugId, doses] of Object.entries(state.dosesByDrugId)) {
    const lastDose = doses.at(-1);
    drugCounts[drugId] = doses.length;
    if (lastDose) lastDrugAt[drugId] = toIsoTime(lastDose.atMs);
  }
  return {
    id,
    protocolId: state.protocolId,
    protocolIds: state.protocolIds,
    mode: state.mode,
    state: state.endedAtMs === null ? 'active' : 'ended',
    isPractice: state.isPractice,
    startedAt: toIsoTime(state.startedAtMs),
    endedAt: state.endedAtMs === null ? null : toIsoTime(state.endedAtMs),
    clockOffsetMs: state.clockOffsetMs,
    currentStepId: state.stepId,
    rhythm: state.rhythm,
    firstRhythm: state.endedAtMs === null ? undefined : getFirstRhythmLabel(log, state),
    shockCount: state.shockTimesMs.length,
    drugCounts,
    lastDrugAt,
    outcome: state.outcome,
    ...metadata,
  };
}
