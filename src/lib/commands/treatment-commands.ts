import {
  createActionInput,
  findOfferedAction,
  getDoseWarning,
  type OfferedAction,
} from '@/lib/rules/actions';
import { createCauseInput } from '@/lib/session/entry-inputs';
import type { SessionRecord } from '@/lib/session/record';

import type { Change, CommandHandler } from './types';

export function logAction({ state, metadata }: SessionRecord, offered: OfferedAction): Change {
  const beginsArrest = offered.action.nextStepId === 'start_cpr';
  return {
    entries: [createActionInput(state, offered)],
    metadata: {
      pendingActionId: undefined,
      metronome: beginsArrest ? { ...metadata.metronome, isPaused: false } : metadata.metronome,
    },
  };
}

const pressAction: CommandHandler<'press'> = ({ record, context, nowMs }, { actionId }) => {
  const offered = context && findOfferedAction(context, actionId);
  if (!offered || offered.drugStatus?.isMaxReached) return null;
  return offered.drugStatus && getDoseWarning(offered.drugStatus, nowMs)
    ? { metadata: { pendingActionId: actionId } }
    : logAction(record, offered);
};

const confirmDose: CommandHandler<'confirm_dose'> = ({ record, context }) => {
  const offered = context && findOfferedAction(context, record.metadata.pendingActionId);
  return offered ? logAction(record, offered) : null;
};

const cancelDose: CommandHandler<'cancel_dose'> = ({ record }) =>
  record.metadata.pendingActionId ? { metadata: { pendingActionId: undefined } } : null;

const markCause: CommandHandler<'mark_cause'> = ({ record, content }, { causeId, status }) => {
  const cause = content.protocols.acls?.causes.find(({ id }) => id === causeId);
  if (!cause || record.state.causeStatuses[causeId] === status) return null;
  return { entries: [createCauseInput(cause, status)] };
};

const markSituation: CommandHandler<'mark_situation'> = (_input, { situationId, isPresent }) => ({
  entries: [
    {
      kind: 'action',
      text: `Situation ${isPresent ? 'present' : 'cleared'}: ${situationId}`,
      effects: { situation: { id: situationId, isPresent } },
    },
  ],
});

export const TREATMENT_HANDLERS = {
  press: pressAction,
  confirm_dose: confirmDose,
  cancel_dose: cancelDose,
  mark_cause: markCause,
  mark_situation: markSituation,
};
