import { getSkipTargetMs } from '@/lib/practice/skip-target';
import type { Content } from '@/lib/protocols/load-content';
import { getStepActions } from '@/lib/protocols/steps';
import { createEndInput, createReopenInput, createSkipInput } from '@/lib/session/entry-inputs';
import { canReopenSession, getLastEntryEndMs, isSessionIdle } from '@/lib/session/lifecycle';
import type { SessionState } from '@/lib/session/state';
import type { Action } from '@/models/action';

import { logAction } from './treatment-commands';
import type { CommandHandler } from './types';

/** The "Pulse lost" action, if the session stopped after a ROSC. */
export function findPulseLostAction(content: Content, state: SessionState): Action | undefined {
  const { acls } = content.protocols;
  if (!acls || state.episode.phase !== 'post_arrest') return undefined;
  return getStepActions(acls, 'post_arrest').find(({ id }) => id === 'pulse_lost');
}

export const endSession: CommandHandler<'end'> = ({ record }, { outcome, isAtLastEntry }) => {
  const end = createEndInput(outcome);
  return {
    entries: [isAtLastEntry ? { ...end, atMs: getLastEntryEndMs(record), timing: 'late' } : end],
    metadata: { pendingActionId: undefined },
  };
};

export const reopenSession: CommandHandler<'reopen'> = (
  { record, content, nowMs },
  { isPulseLost },
) => {
  if (!canReopenSession(record.state, nowMs)) return null;
  if (!isPulseLost) return { entries: [createReopenInput()] };
  const action = findPulseLostAction(content, record.state);
  if (!action) return null;
  const logText = `${action.logText}: code reopened`;
  return logAction(record, { action: { ...action, logText }, drugStatus: undefined });
};

export const wakeSession: CommandHandler<'wake'> = ({ record, nowMs }) =>
  isSessionIdle(record.state, nowMs) ? {} : null;

/** The shift applies from the next reading of the clock. */
export const skipAhead: CommandHandler<'skip_ahead'> = (input) => {
  const targetMs = getSkipTargetMs(input.record, input, input.nowMs);
  return targetMs === null ? null : { entries: [createSkipInput(targetMs - input.nowMs)] };
};
