import { getSituationChangeMs, isSituationPresent } from '@/lib/session/situations';
import { isCompleted, isInArrest } from '@/lib/session/state';
import { addSeconds } from '@/lib/time';
import { type SituationId, situationIdSchema } from '@/models/findings';
import type { Countdown, Situation } from '@/models/patient-guidance';

import { type AclsContext, isAclsContext, type RuleContext } from './context';

export interface IdentifiedSituation extends Situation {
  id: SituationId;
}

export interface RunningCountdown extends Countdown {
  situationId: SituationId;
  deadlineMs: number;
  /** When the reminder first sounds. Infinity for a countdown without one. */
  reminderAtMs: number;
}

export function listSituations({ protocol }: Pick<RuleContext, 'protocol'>): IdentifiedSituation[] {
  if (protocol.id !== 'acls') return [];
  return situationIdSchema.options.map((id) => ({ ...protocol.situations[id], id }));
}

/** The marked situations. They alter the prompts of an arrest only. */
export function getActiveSituations(context: RuleContext): IdentifiedSituation[] {
  const { state } = context;
  if (!isAclsContext(context) || !isInArrest(state)) return [];
  return situationIdSchema.options
    .filter((id) => isSituationPresent(state, id))
    .map((id) => ({ ...context.protocol.situations[id], id }));
}

/** The situation's fields if it is marked, otherwise null. */
export function findActiveSituation<Id extends SituationId>(
  context: RuleContext,
  id: Id,
): AclsContext['protocol']['situations'][Id] | null {
  const isActive = isInArrest(context.state) && isSituationPresent(context.state, id);
  return isActive && isAclsContext(context) ? context.protocol.situations[id] : null;
}

export function getRunningCountdowns(context: RuleContext): RunningCountdown[] {
  const { state } = context;
  const onsetMs = state.episode.startedAtMs;
  return getActiveSituations(context).flatMap(({ id, countdown }) => {
    if (!countdown || isCompleted(state, countdown.intervention)) return [];
    const reminderDueMs = addSeconds(onsetMs, countdown.reminder?.firstSec ?? Infinity);
    return {
      ...countdown,
      situationId: id,
      deadlineMs: addSeconds(onsetMs, countdown.deadlineSec),
      reminderAtMs: Math.max(reminderDueMs, getSituationChangeMs(state, id)),
    };
  });
}
