import { getStepActions } from '@/lib/protocols/steps';
import type { LogEntryInput } from '@/lib/session/record';
import { getInterventionTimeMs, isCompleted, type SessionState } from '@/lib/session/state';
import { capitalizeText, fillPlaceholders } from '@/lib/text';
import { getSecondsSince } from '@/lib/time';
import type { Action, Position } from '@/models/action';
import { FIRST_STEP_IDS, type Rhythm, type StepId } from '@/models/clinical';
import type { Drug } from '@/models/drug';

import { type AclsContext, isAclsContext, type RuleContext } from './context';
import { formatDoseWithRoute, getDrugStatuses } from './drugs';
import type { DrugStatus } from './drugs/types';
import { getShockStage, isResumingCpr } from './pacing';
import { isAirwayAssessed, isPostArrestActionDone } from './post-arrest';
import { doPositionsOverlap } from './press-lock';

export interface OfferedAction {
  action: Action;
  drugStatus: DrugStatus | undefined;
  /** True for a button that stays in its position, disabled, once it has been logged. */
  isDone?: boolean;
}

export type DoseWarning = 'excluded' | 'early' | 'second_antiarrhythmic';

/** The rhythm that an action reports by leading to each step. */
const RHYTHM_BY_STEP_ID: Partial<Record<StepId, Rhythm>> = {
  shock: 'shockable',
  cpr_nonshockable: 'nonshockable',
};

export function getActionRhythm({ nextStepId }: Action): Rhythm | undefined {
  return nextStepId ? RHYTHM_BY_STEP_ID[nextStepId] : undefined;
}

function isResumeCprOffered(context: AclsContext): boolean {
  const { cprStartedBy } = context.state;
  if (cprStartedBy === 'shock') return isResumingCpr(context);
  return cprStartedBy === 'rhythm' && !['none', 'deferred'].includes(getShockStage(context));
}

function isApplicable(context: RuleContext, { action, drugStatus }: OfferedAction): boolean {
  const { state } = context;
  if (action.drugId) return drugStatus?.isOffered ?? false;
  if (action.id === 'rosc_airway') return !isCompleted(state, 'airway') && !isAirwayAssessed(state);
  if (action.id === 'airway_adequate') return !isCompleted(state, 'airway');
  if (action.increments) return isAclsContext(context) && getShockStage(context) !== 'none';
  if (action.id === 'resume_cpr') return isAclsContext(context) && isResumeCprOffered(context);
  if (action.clearsIntervention)
    return getInterventionTimeMs(state, action.clearsIntervention) !== null;
  return !(action.isOnce && action.intervention && isCompleted(state, action.intervention));
}

/** Keeps each of `buttons` whose position no earlier one has taken. */
export function removeOverlapping<Button>(
  buttons: Button[],
  getPosition: (button: Button) => Position,
): Button[] {
  const kept: Button[] = [];
  for (const button of buttons) {
    if (!kept.some((other) => doPositionsOverlap(getPosition(other), getPosition(button))))
      kept.push(button);
  }
  return kept;
}

export function getOfferedActions(context: RuleContext): OfferedAction[] {
  const statuses = getDrugStatuses(context);
  const applicable = getStepActions(context.protocol, context.state.stepId)
    .map((action) => ({
      action,
      drugStatus: statuses.find(({ drug }) => drug.id === action.drugId),
      isDone: isPostArrestActionDone(context.state, action),
    }))
    .filter((offered) => isApplicable(context, offered));
  return removeOverlapping(applicable, ({ action }) => action.position);
}

export function findOfferedAction(
  context: RuleContext,
  actionId: string | undefined,
): OfferedAction | undefined {
  return getOfferedActions(context).find(({ action }) => action.id === actionId);
}

/** The dose whose confirmation sheet is open. */
export function getPendingDose(context: RuleContext): DrugStatus | undefined {
  const { pendingActionId } = context.metadata;
  return pendingActionId ? findOfferedAction(context, pendingActionId)?.drugStatus : undefined;
}

/** Why logging the next dose needs a confirmation, or null if it needs none. */
export function getDoseWarning(status: DrugStatus, nowMs: number): DoseWarning | null {
  const { drug, lastDoseAtMs, hasAlternativeDose, excludedBy } = status;
  if (excludedBy) return 'excluded';
  if (getSecondsSince(lastDoseAtMs ?? -Infinity, nowMs) < drug.minIntervalSec) return 'early';
  return hasAlternativeDose ? 'second_antiarrhythmic' : null;
}

export function createDoseInput(
  drug: Drug,
  amount: string | undefined,
  logText = '{drug} given (dose {number})',
): LogEntryInput {
  const dose = capitalizeText(formatDoseWithRoute({ drug, amount }));
  const amountFields = amount && { amount, isFirstDoseAmount: amount === drug.doseText[0] };
  return {
    kind: 'action',
    text: fillPlaceholders(logText, { drug: dose }),
    effects: { dose: { drugId: drug.id, name: drug.summaryName, ...amountFields } },
  };
}

export function createActionInput(
  state: SessionState,
  { action, drugStatus }: OfferedAction,
): LogEntryInput {
  if (drugStatus) return createDoseInput(drugStatus.drug, drugStatus.amount, action.logText);
  const stepId = action.nextStepId ?? undefined;
  const changesPhase = stepId && Object.values(FIRST_STEP_IDS).includes(stepId);
  return {
    kind: 'action',
    text: action.logText,
    effects: {
      stepId,
      previousStepId: changesPhase ? state.stepId : undefined,
      rhythm: getActionRhythm(action),
      increments: action.increments ?? undefined,
      timerEffects: action.timerEffects.length > 0 ? action.timerEffects : undefined,
      intervention: action.intervention,
      clearsIntervention: action.clearsIntervention,
    },
  };
}
