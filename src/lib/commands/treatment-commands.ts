import {
  createActionInput,
  findOfferedAction,
  getDoseWarning,
  type OfferedAction,
} from '@/lib/rules/actions';
import type { SessionRecord } from '@/lib/session/record';

import { giveOption, markCause, markSituation } from './finding-commands';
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
  if (!offered || offered.drugStatus?.isMaxReached || offered.isDone) return null;
  const { drugStatus } = offered;
  return drugStatus && (drugStatus.reducedDose || getDoseWarning(drugStatus, nowMs))
    ? { metadata: { pendingActionId: actionId } }
    : logAction(record, offered);
};

const confirmDose: CommandHandler<'confirm_dose'> = ({ record, context }, { amount }) => {
  const offered = context && findOfferedAction(context, record.metadata.pendingActionId);
  if (!offered) return null;
  const { drugStatus } = offered;
  if (!drugStatus?.reducedDose) return logAction(record, offered);

  const { range, unknownAmount } = drugStatus.reducedDose;
  if (amount !== undefined && !(amount >= range.min && amount <= range.max)) return null;
  const givenAmount = amount === undefined ? unknownAmount : `${amount} ${range.unit}`;
  return logAction(record, { ...offered, drugStatus: { ...drugStatus, amount: givenAmount } });
};

const cancelDose: CommandHandler<'cancel_dose'> = ({ record }) =>
  record.metadata.pendingActionId ? { metadata: { pendingActionId: undefined } } : null;

export const TREATMENT_HANDLERS = {
  press: pressAction,
  confirm_dose: confirmDose,
  cancel_dose: cancelDose,
  mark_cause: markCause,
  mark_situation: markSituation,
  give_option: giveOption,
};
