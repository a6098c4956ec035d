import { listOptions } from '@/lib/protocols/options';
import {
  createCauseInput,
  createOptionInput,
  createSituationInput,
} from '@/lib/session/finding-inputs';
import { type LogEntryInput, updateEntry } from '@/lib/session/record';
import { isSituationPresent } from '@/lib/session/situations';
import { getRecordedAtMs, type SessionState } from '@/lib/session/state';
import { SECOND_MS } from '@/lib/time';
import type { Effects } from '@/models/log-entry';

import type { Change, CommandHandler, CommandInput } from './types';

/** A mark that is changed within this time was a slip, and is struck out. */
const REPLACE_WINDOW_MS = 10 * SECOND_MS;

interface Mark {
  input: LogEntryInput;
  /** Whether an entry marks the same cause or situation. */
  hasSameSubject(effects: Effects): boolean;
  /** Whether `state` already holds the mark. */
  isInEffect(state: SessionState): boolean;
}

function logMark({ record, nowMs }: CommandInput, mark: Mark): Change | null {
  if (mark.isInEffect(record.state)) return null;
  const previous = record.log
    .filter(({ undone, effects }) => !undone && effects && mark.hasSameSubject(effects))
    .at(-1);
  // An entry with an option also records a treatment, which a later mark must not remove.
  const isSlip =
    previous &&
    !previous.effects?.optionId &&
    nowMs - getRecordedAtMs(previous) < REPLACE_WINDOW_MS;
  if (!isSlip) return { entries: [mark.input] };
  const corrected = updateEntry(record, previous.id, { undone: true });
  return { corrected, entries: mark.isInEffect(corrected.state) ? [] : [mark.input] };
}

export const markCause: CommandHandler<'mark_cause'> = (input, { causeId, status }) => {
  const cause = input.content.protocols.acls?.causes.find(({ id }) => id === causeId);
  if (!cause) return null;
  return logMark(input, {
    input: createCauseInput(cause, status),
    hasSameSubject: (effects) => effects.cause?.id === causeId,
    isInEffect: ({ causeStatuses }) => (causeStatuses[causeId] ?? 'open') === status,
  });
};

export const markSituation: CommandHandler<'mark_situation'> = (
  input,
  { situationId, isPresent },
) => {
  const situation = input.content.protocols.acls?.situations[situationId];
  if (!situation) return null;
  return logMark(input, {
    input: createSituationInput(situationId, situation.name, isPresent),
    hasSameSubject: (effects) => effects.situation?.id === situationId,
    isInEffect: (state) => isSituationPresent(state, situationId) === isPresent,
  });
};

export const giveOption: CommandHandler<'give_option'> = ({ content }, { optionId }) => {
  const { acls } = content.protocols;
  const option = acls && listOptions(acls).find(({ id }) => id === optionId);
  return option ? { entries: [createOptionInput(option)] } : null;
};
