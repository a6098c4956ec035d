import { getEventOptions } from '@/lib/rules/events';
import type { Correction } from '@/lib/session/commands';
import { applyCorrection, getUndoTarget } from '@/lib/session/corrections';
import { createNoteInput } from '@/lib/session/entry-inputs';
import type { LogEntryInput } from '@/lib/session/record';
import { fillPlaceholders } from '@/lib/text';
import { addSeconds } from '@/lib/time';

import type { Change, CommandHandler, CommandInput } from './types';

export const logEvent: CommandHandler<'log_event'> = (
  { record, content, nowMs },
  { optionId, agoSec, value },
) => {
  const option = getEventOptions(content, record.state).find(({ id }) => id === optionId);
  if (!option || (option.valueRange && value === undefined)) return null;
  const input: LogEntryInput = { ...option.input };
  if (value !== undefined) input.text = fillPlaceholders(input.text, { value });
  if (option.measurement)
    input.effects = { ...input.effects, measurements: { [option.measurement]: value } };
  return {
    entries: [
      agoSec === 0 ? input : { ...input, atMs: addSeconds(nowMs, -agoSec), timing: 'late' },
    ],
  };
};

export const logVitals: CommandHandler<'log_vitals'> = ({ nowMs }, { measurements, agoSec }) => {
  const { systolic, diastolic, spo2 } = measurements;
  const parts = [systolic && `BP ${systolic}/${diastolic} mm Hg`, spo2 && `SpO2 ${spo2}%`];
  const input: LogEntryInput = {
    kind: 'action',
    text: parts.filter(Boolean).join(', '),
    effects: { measurements },
  };
  return {
    entries: [
      agoSec === 0 ? input : { ...input, atMs: addSeconds(nowMs, -agoSec), timing: 'late' },
    ],
  };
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
