import { getStepActions } from '@/lib/protocols/steps';
import type { LogEntryInput } from '@/lib/session/record';
import { getDoses, getInterventionTimeMs, type SessionState } from '@/lib/session/state';
import { capitalizeText, fillPlaceholders } from '@/lib/text';
import { getSecondsSince } from '@/lib/time';
import type { StepId } from '@/models/clinical';
import type { Drug } from '@/models/drug';
import type { Effects } from '@/models/log-entry';
import type { Action } from '@/models/protocol';

import type { RuleContext } from './context';
import { isResumingCpr } from './cpr-cycle';
import {
  type DrugStatus,
  getDrugStatuses,
  hasAlternativeDose,
  isAntiarrhythmic,
} from './drug-status';
import { formatDoseWithRoute } from './drug-text';

export interface OfferedAction {
  action: Action;
  drugStatus: DrugStatus | undefined;
  /** The time at which an action that is done once was logged. */
  doneAtMs: number | null;
  isDisabled: boolean;
}

export type DoseWarning =
  { reason: 'early'; secondsSinceLast: number } | { reason: 'second_antiarrhythmic' };

function isResumeCprOffered({ state, protocol, nowMs }: RuleContext): boolean {
  if (state.stepId === 'shock') return true;
  const followsShock = state.stepChanges.at(-1)?.isShock ?? false;
  return followsShock && protocol.id === 'acls' && isResumingCpr({ state, protocol, nowMs });
}

function isActionOffered(context: RuleContext, action: Action, statuses: DrugStatus[]): boolean {
  if (action.drugId)
    return statuses.some(({ drug, isOffered }) => drug.id === action.drugId && isOffered);
  if (action.increments === 'shock') return context.state.shockRequestedAtMs !== null;
  if (action.id === 'resume_cpr') return isResumeCprOffered(context);
  // The access button shares its position with the antiarrhythmic buttons.
  if (action.id === 'access')
    return !statuses.some(({ drug, isOffered }) => isAntiarrhythmic(drug) && isOffered);
  return true;
}

export function getOfferedActions(context: RuleContext): OfferedAction[] {
  const { state, protocol } = context;
  const statuses = getDrugStatuses(context);
  return getStepActions(protocol, state.stepId)
    .filter((action) => isActionOffered(context, action, statuses))
    .map((action) => {
      const drugStatus = statuses.find(({ drug }) => drug.id === action.drugId);
      const doneAtMs =
        action.doneLabel && action.intervention
          ? getInterventionTimeMs(state, action.intervention)
          : null;
      return {
        action,
        drugStatus,
        doneAtMs,
        isDisabled: doneAtMs !== null || (drugStatus?.isMaxReached ?? false),
      };
    });
}

/** Why logging the next dose needs a confirmation, or null if it needs none. */
export function getDoseWarning(
  { state, nowMs }: RuleContext,
  { drug, lastDoseAtMs }: DrugStatus,
): DoseWarning | null {
  const secondsSinceLast = lastDoseAtMs === null ? Infinity : getSecondsSince(lastDoseAtMs, nowMs);
  if (secondsSinceLast < drug.minIntervalSec) return { reason: 'early', secondsSinceLast };
  return hasAlternativeDose(state, drug) ? { reason: 'second_antiarrhythmic' } : null;
}

export function createDoseInput(drug: Drug, amount: string, logText: string): LogEntryInput {
  return {
    kind: 'action',
    text: fillPlaceholders(logText, {
      drug: capitalizeText(formatDoseWithRoute({ drug, amount })),
    }),
    effects: {
      dose: {
        drugId: drug.id,
        name: drug.summaryName,
        amount,
        isFirstDoseAmount: amount === drug.doseText[0],
      },
    },
  };
}

function getNextStepId(state: SessionState, { nextStepId, requiredDoses }: Action): StepId | null {
  if (!requiredDoses) return nextStepId;
  const hasRequiredDoses = getDoses(state, requiredDoses.drugId).length >= requiredDoses.count;
  return hasRequiredDoses && nextStepId !== state.stepId ? nextStepId : null;
}

export function createActionInput(
  state: SessionState,
  action: Action,
  drugStatus?: DrugStatus,
): LogEntryInput {
  const draft: LogEntryInput = drugStatus
    ? createDoseInput(drugStatus.drug, drugStatus.amount, action.logText)
    : { kind: 'action', text: action.logText };
  const stepId = getNextStepId(state, action);
  const effects: Effects = {
    ...draft.effects,
    ...(stepId && { stepId, previousStepId: state.stepId }),
    rhythm: action.rhythm,
    increments: action.increments ?? undefined,
    timerEffects: action.timerEffects,
    intervention: action.intervention,
    clearsIntervention: action.clearsIntervention,
  };
  return { ...draft, effects };
}
