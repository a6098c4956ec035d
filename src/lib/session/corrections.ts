import { MINUTE_MS, SECOND_MS, toIsoTime } from '@/lib/time';
import { type Outcome } from '@/models/clinical';
import type { ValueRange } from '@/models/event-catalog';
import type { LogEntry } from '@/models/log-entry';

import { createEndInput } from './entry-inputs';
import { type SessionRecord, updateEntry } from './record';
import { getRecordedAtMs, type SessionState } from './state';

const UNDO_WINDOW_MS = 10 * SECOND_MS;
const REOPEN_WINDOW_MS = 30 * MINUTE_MS;

export interface TimeRange {
  minMs: number;
  maxMs: number;
}

export type DetailInput = { type: 'choice'; choices: string[] } | ({ type: 'number' } & ValueRange);

function isUserEntry(entry: LogEntry): boolean {
  return entry.kind === 'action' || entry.kind === 'note';
}

function findStepChangeIndex(state: SessionState, entry: LogEntry): number {
  return state.stepChanges.findIndex(({ entryId }) => entryId === entry.id);
}

/** The last action or note, while it is less than 10 s old. */
export function getUndoTarget(
  { log }: SessionRecord,
  nowMs: number,
): { entry: LogEntry; expiresAtMs: number } | null {
  for (let index = log.length - 1; index >= 0; index -= 1) {
    const entry = log[index];
    if (!entry || entry.undone || !isUserEntry(entry)) continue;
    const expiresAtMs = getRecordedAtMs(entry) + UNDO_WINDOW_MS;
    return nowMs < expiresAtMs ? { entry, expiresAtMs } : null;
  }
  return null;
}

export function canStrikeEntry({ state }: SessionRecord, entry: LogEntry): boolean {
  if (!isUserEntry(entry) || entry.undone) return false;
  const index = findStepChangeIndex(state, entry);
  return state.endedAtMs !== null || index === -1 || index === state.stepChanges.length - 1;
}

export function canRestoreEntry({ log, state }: SessionRecord, entry: LogEntry): boolean {
  if (!isUserEntry(entry) || !entry.undone) return false;
  if (!entry.effects?.stepId) return true;
  const lastChangeId = state.stepChanges.at(-1)?.entryId;
  const followsLastChange = log.indexOf(entry) > log.findIndex(({ id }) => id === lastChangeId);
  // In an ended session the last change is the end, and a step change after it would reopen it.
  if (state.endedAtMs !== null) return !followsLastChange;
  return followsLastChange && entry.effects.previousStepId === state.stepId;
}

/** The times to which `entry` can move, or null if its time is fixed. */
export function getRetimeRange(
  { log, state }: SessionRecord,
  entry: LogEntry,
  nowMs: number,
): TimeRange | null {
  const index = findStepChangeIndex(state, entry);
  if (entry.undone || (!isUserEntry(entry) && index === -1)) return null;

  let minMs = -Infinity;
  let maxMs = state.endedAtMs ?? nowMs;
  if (index !== -1) {
    // Every earlier change counts, since a late shock can be dated before the one that precedes it.
    minMs = Math.max(...state.stepChanges.slice(0, index).map((change) => change.atMs));
    maxMs = state.stepChanges[index + 1]?.atMs ?? nowMs;
  }
  // A session can have started or ended before that was recorded, and never after.
  if (entry.kind === 'system') maxMs = Math.min(maxMs, getRecordedAtMs(entry));
  if (entry.effects?.end) {
    const earlierEntries = log
      .slice(0, log.indexOf(entry))
      .filter((other) => isUserEntry(other) && !other.undone);
    minMs = Math.max(minMs, ...earlierEntries.map((other) => Date.parse(other.at)));
  }
  // The range always holds the entry's own time, which a late entry can put outside it.
  const atMs = Date.parse(entry.at);
  return { minMs: Math.min(minMs, atMs), maxMs: Math.max(maxMs, atMs) };
}

export function getDetailInput({ effects, kind, undone }: LogEntry): DetailInput | null {
  if (kind !== 'action' || undone) return null;
  if (effects?.increments === 'shock') return { type: 'number', unit: 'J', min: 1, max: 360 };
  if (effects?.dose?.drugId === 'lidocaine')
    return { type: 'number', unit: 'mg', min: 1, max: 500 };
  if (effects?.rhythm === 'shockable') return { type: 'choice', choices: ['VF', 'pVT'] };
  if (effects?.rhythm === 'nonshockable') return { type: 'choice', choices: ['PEA', 'Asystole'] };
  return null;
}

export function getOutcomeChoices(state: SessionState): Outcome[] {
  const outcomes: Outcome[] = ['rosc', 'terminated', 'transferred'];
  return state.protocolIds[0] === 'anaphylaxis' ? ['stabilized', ...outcomes] : outcomes;
}

export function canReopenSession(state: SessionState, nowMs: number): boolean {
  return (
    state.outcome === 'rosc' &&
    state.endedAtMs !== null &&
    nowMs - state.endedAtMs < REOPEN_WINDOW_MS
  );
}

export type Correction =
  | { type: 'strike'; entryId: string }
  | { type: 'restore'; entryId: string }
  | { type: 'retime'; entryId: string; atMs: number }
  | { type: 'detail'; entryId: string; detail: string | undefined }
  | { type: 'outcome'; outcome: Outcome };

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
      if (!range || atMs < range.minMs || atMs > range.maxMs || atMs === Date.parse(entry.at))
        return null;
      return { at: toIsoTime(atMs), recordedAt: entry.recordedAt ?? entry.at, timing: 'retimed' };
    }
    case 'detail':
      return getDetailInput(entry) ? { detail: correction.detail } : null;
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
    correction.type === 'outcome' ? record.state.stepChanges.at(-1)?.entryId : correction.entryId;
  const entry = record.log.find(({ id }) => id === entryId);
  const changes = entry && getEntryChanges(record, entry, correction, nowMs);
  return entry && changes ? updateEntry(record, entry.id, changes) : null;
}
