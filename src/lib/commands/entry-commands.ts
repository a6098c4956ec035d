import isEqual from 'fast-deep-equal';

import { getDoseChanges } from '@/lib/rules/dose-entry';
import { createEventInput, getOptionsAt } from '@/lib/rules/events';
import { createVitalsInput, findVitalsError } from '@/lib/rules/vitals';
import type { Correction, EventTime } from '@/lib/session/commands';
import { applyCorrection, getUndoTarget } from '@/lib/session/corrections';
import { createNoteInput } from '@/lib/session/entry-inputs';
import { type LogEntryInput, updateEntry } from '@/lib/session/record';
import { addSeconds } from '@/lib/time';

import type { Change, CommandHandler, CommandInput } from './types';

/** Returns null for a time in the future, or outside a session that has ended. */
function getEventAtMs({ record, nowMs }: CommandInput, { agoSec, atMs }: EventTime): number | null {
  const { startedAtMs, endedAtMs } = record.state;
  if (endedAtMs !== null)
    return atMs !== undefined && atMs >= startedAtMs && atMs <= endedAtMs ? atMs : null;
  const eventAtMs = atMs ?? addSeconds(nowMs, -agoSec);
  return eventAtMs <= nowMs ? eventAtMs : null;
}

function createDatedChange(
  entry: LogEntryInput,
  atMs: number,
  { record, nowMs }: CommandInput,
): Change {
  const isLate = atMs !== nowMs || record.state.endedAtMs !== null;
  return { entries: [isLate ? { ...entry, atMs, timing: 'late' } : entry] };
}

export const logEvent: CommandHandler<'log_event'> = (input, command) => {
  const { record, content } = input;
  const atMs = getEventAtMs(input, command);
  if (atMs === null) return null;
  const option = getOptionsAt(content, record, atMs).find(({ id }) => id === command.optionId);
  const entry = option && createEventInput(content, record, atMs, option, command);
  return entry ? createDatedChange(entry, atMs, input) : null;
};

export const logVitals: CommandHandler<'log_vitals'> = (input, command) => {
  const atMs = getEventAtMs(input, command);
  if (atMs === null || findVitalsError(command.measurements)) return null;
  return createDatedChange(createVitalsInput(command.measurements), atMs, input);
};

export const setDose: CommandHandler<'set_dose'> = ({ record, content }, { entryId, dose }) => {
  const entry = record.log.find(({ id }) => id === entryId);
  const changes = entry && getDoseChanges(content, entry, dose);
  return changes ? { corrected: updateEntry(record, entryId, changes) } : null;
};

export const setDetails: CommandHandler<'set_details'> = ({ record }, command) => {
  const details = { ...record.metadata.details, ...command.details };
  return isEqual(details, record.metadata.details) ? null : { metadata: { details } };
};

export const addNote: CommandHandler<'add_note'> = (_input, { text }) => {
  const note = createNoteInput(text);
  return note.text === '' ? null : { entries: [note] };
};

export function correctEntry(
  { record, nowMs }: CommandInput,
  correction: Correction,
): Change | null {
  const corrected = applyCorrection(record, correction, nowMs);
  return corrected && { corrected };
}

export const undoLast: CommandHandler<'undo'> = (input) => {
  const target = getUndoTarget(input.record, input.nowMs);
  return target && correctEntry(input, { type: 'strike', entryId: target.entry.id });
};

export const moveOnset: CommandHandler<'move_onset'> = (input, { agoSec }) => {
  const { entryId, startedAtMs } = input.record.state.episode;
  const atMs = addSeconds(input.nowMs, -agoSec);
  return atMs < startedAtMs ? correctEntry(input, { type: 'retime', entryId, atMs }) : null;
};
