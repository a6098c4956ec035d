import { clampBpm } from '@/lib/metronome';
import { getChecklist, toggleTick } from '@/lib/prompts/checklist';
import { EMPTY_NARRATION } from '@/lib/prompts/narration';
import { getOfferedActions } from '@/lib/rules/actions';
import { createModeInput } from '@/lib/session/entry-inputs';
import { isSessionIdle } from '@/lib/session/lifecycle';

import { logEvent } from './entry-commands';
import { logAction } from './treatment-commands';
import type { CommandHandler } from './types';

export const setMode: CommandHandler<'set_mode'> = ({ record }, { mode }) =>
  record.state.mode === mode ? null : { entries: [createModeInput(mode)] };

export const setNote: CommandHandler<'set_note'> = (_input, { note }) => ({ metadata: { note } });

export const toggleChecklistItem: CommandHandler<'toggle_checklist_item'> = (input, { itemId }) => {
  const { context, content } = input;
  const row = context && getChecklist(context).find(({ id }) => id === itemId);
  if (!row) return null;
  if (!row.intervention) return { metadata: toggleTick(context, itemId) };
  if (row.isChecked) return null;
  const event = content.events.find(({ intervention }) => intervention === row.intervention);
  if (event) return logEvent(input, { type: 'log_event', optionId: event.id, agoSec: 0 });
  const offered = getOfferedActions(context).find(
    ({ action }) => action.intervention === row.intervention,
  );
  return offered ? logAction(input.record, offered) : null;
};

/** An idle session is silent, so there the control starts the beat. */
export const toggleMetronome: CommandHandler<'toggle_metronome'> = ({ record, nowMs }) => {
  const { metronome } = record.metadata;
  const isPaused = !metronome.isPaused && !isSessionIdle(record.state, nowMs);
  return { metadata: { metronome: { ...metronome, isPaused } } };
};

export const adjustMetronomeRate: CommandHandler<'adjust_metronome_rate'> = (
  { record },
  { deltaBpm },
) => {
  const { metronome } = record.metadata;
  return { metadata: { metronome: { ...metronome, bpm: clampBpm(metronome.bpm + deltaBpm) } } };
};

export const repeatPrompt: CommandHandler<'repeat_prompt'> = ({ record }) => {
  const narration = record.metadata.narration ?? EMPTY_NARRATION;
  return { metadata: { narration: { ...narration, spokenKeys: [], utterance: null } } };
};

export const requestRecap: CommandHandler<'request_recap'> = ({ record, nowMs }) => {
  const narration = record.metadata.narration ?? EMPTY_NARRATION;
  return { metadata: { narration: { ...narration, recapRequestedAtMs: nowMs } } };
};
