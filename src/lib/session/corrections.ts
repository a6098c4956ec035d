import { SECOND_MS, toIsoTime } from '@/lib/time';
import { STEP_TRAITS } from '@/models/clinical';
import type { LogEntry } from '@/models/log-entry';

import type { Correction } from './commands';
import { getDetailChanges } from './entry-details';
import { createEndInput } from './entry-inputs';
import { getLatestEntryAtMs, getOutcomeChoices } from './lifecycle';
import { type SessionRecord, updateEntry } from './record';
import { getRecordedAtMs, isUserEntry, type PhaseChange, type SessionState } from './state';
import { isPhaseChange } from './timeline';

const UNDO_WINDOW_MS = 10 * SECOND_MS;

export interface TimeRange {
  minMs: number;
  maxMs: number;
}

export function isCorrectable(entry: LogEntry): boolean {
  return isUserEntry(entry) || isPhaseChange(entry);
}

function findPhaseChange(state: SessionState, entry: LogEntry): PhaseChange | undefined {
  return state.phaseChanges.find(({ entryId }) => entryId === entry.id);
}

/** The time at which `entry` is shown: its own, or the onset that a treatment has moved back. */
export function getEffectiveAtMs(state: SessionState, entry: LogEntry): number {
  const change = isPhaseChange(entry) ? findPhaseChange(state, entry) : undefined;
  return change?.atMs ?? Date.parse(entry.at);
}

/** The phase changes that were recorded before and after `entry`. */
function findNeighbors(
  { log, state }: SessionRecord,
  entry: LogEntry,
): { previous?: PhaseChange; next?: PhaseChange } {
  const index = log.findIndex(({ id }) => id === entry.id);
  const listChanges = (entries: LogEntry[]): PhaseChange[] =>
    entries.flatMap((other) => findPhaseChange(state, other) ?? []);
  return {
    previous: listChanges(log.slice(0, index)).at(-1),
    next: listChanges(log.slice(index + 1))[0],
  };
}

/** The last action or note, while it is less than 10 s old. */
export function getUndoTarget(
  { log }: SessionRecord,
  nowMs: number,
): { entry: LogEntry; expiresAtMs: number } | null {
  const entry = log.filter((other) => isUserEntry(other) && !other.undone).at(-1);
  if (!entry) return null;
  const expiresAtMs = getRecordedAtMs(entry) + UNDO_WINDOW_MS;
  return nowMs < expiresAtMs ? { entry, expiresAtMs } : null;
}

export function canStrikeEntry(record: SessionRecord, entry: LogEntry): boolean {
  if (!isUserEntry(entry) || entry.undone) return false;
  if (!isPhaseChange(entry) || record.state.endedAtMs !== null) return true;
  const { previous, next } = findNeighbors(record, entry);
  if (next || !previous) return false;
  const isReopening = record.log.some(({ id, effects }) => effects?.end && id === previous.entryId);
  if (!isReopening) return true;
  // Without the reopening, the earlier end is final again and no entry may follow it.
  const otherEntries = record.log.filter(({ id }) => id !== entry.id);
  return getLatestEntryAtMs({ ...record, log: otherEntries }) <= previous.atMs;
}

export function canRestoreEntry(record: SessionRecord, entry: LogEntry): boolean {
  const { endedAtMs, episode } = record.state;
  const atMs = Date.parse(entry.at);
  if (!isUserEntry(entry) || !entry.undone || atMs > (endedAtMs ?? Infinity)) return false;
  if (!isPhaseChange(entry)) return true;

  const { previous, next } = findNeighbors(record, entry);
  if (!previous || atMs < previous.atMs) return false;
  if (endedAtMs !== null) return next !== undefined && atMs <= next.atMs;
  const previousStepId = entry.effects?.previousStepId;
  return (
    !next && previousStepId !== undefined && STEP_TRAITS[previousStepId].phase === episode.phase
  );
}

/** The times to which `entry` can move, or null if its time is fixed. */
export function getRetimeRange(
  record: SessionRecord,
  entry: LogEntry,
  nowMs: number,
): TimeRange | null {
  const { state } = record;
  if (entry.undone || !isCorrectable(entry)) return null;
  const change = findPhaseChange(state, entry);
  if (!change) return { minMs: -Infinity, maxMs: state.endedAtMs ?? nowMs };

  const { previous, next } = findNeighbors(record, entry);
  const isFinalEnd = !next && state.endedAtMs !== null;
  const beginsEpisode = state.episodes.some(({ entryId }) => entryId === entry.id);
  return {
    minMs: Math.max(
      previous?.atMs ?? -Infinity,
      isFinalEnd ? Math.min(change.atMs, getLatestEntryAtMs(record)) : -Infinity,
    ),
    maxMs: Math.min(next?.atMs ?? nowMs, beginsEpisode ? change.firstTreatmentAtMs : Infinity),
  };
}

function getEntryChanges(
  record: SessionRecord,
  entry: LogEntry,
  correction: Correction,
  nowMs: number,
): Partial<LogEntry> | null {
  switch (correction.type) {
    case 'strike':
      return canStrikeEntry(record, entry) ? { undone: true } : null;
    case 'restore':
      return canRestoreEntry(record, entry) ? { undone: false } : null;
    case 'retime': {
      const range = getRetimeRange(record, entry, nowMs);
      const { atMs } = correction;
      if (!range || atMs < range.minMs || atMs > range.maxMs) return null;
      if (atMs === getEffectiveAtMs(record.state, entry)) return null;
      return { at: toIsoTime(atMs), recordedAt: entry.recordedAt ?? entry.at, timing: 'retimed' };
    }
    case 'detail':
      return getDetailChanges(entry, correction.detail);
    case 'outcome': {
      if (!entry.effects?.end || entry.effects.end.outcome === correction.outcome) return null;
      if (!getOutcomeChoices(record.state).includes(correction.outcome)) return null;
      const { text, effects } = createEndInput(correction.outcome);
      return { text: `${text} [outcome corrected]`, effects };
    }
  }
}

/** Returns null if the correction is not allowed or changes nothing. */
export function applyCorrection(
  record: SessionRecord,
  correction: Correction,
  nowMs: number,
): SessionRecord | null {
  const entryId =
    correction.type === 'outcome' ? record.state.phaseChanges.at(-1)?.entryId : correction.entryId;
  const entry = record.log.find(({ id }) => id === entryId);
  const changes = entry && getEntryChanges(record, entry, correction, nowMs);
  return entry && changes ? updateEntry(record, entry.id, changes) : null;
}
