import { getOfferedActions, type OfferedAction } from '@/lib/rules/actions';
import type { RuleContext } from '@/lib/rules/context';
import { isRhythmCheckDue } from '@/lib/rules/cpr-cycle';
import { isAntiarrhythmic, type Urgency } from '@/lib/rules/drug-status';
import { formatElapsed, getElapsedSec } from '@/lib/time';
import { STEP_TRAITS } from '@/models/clinical';
import type { Position } from '@/models/protocol';

type ButtonVariant = 'neutral' | 'primary' | 'danger' | 'due' | 'green' | 'disabled';

export interface ActionButtonModel {
  actionId: string;
  /** The action's label, with which the accessible name starts. */
  name: string;
  label: string;
  caption: string | null;
  position: Position;
  variant: ButtonVariant;
  icon: 'shock' | 'no_pulse' | null;
  urgency: Urgency;
  isMaxReached: boolean;
}

const URGENCY_VARIANTS: Record<Urgency, ButtonVariant> = {
  none: 'neutral',
  due: 'due',
  overdue: 'danger',
};

function getVariant(
  { state, protocol, nowMs }: RuleContext,
  { action, drugStatus, isDisabled }: OfferedAction,
): ButtonVariant {
  if (isDisabled) return 'disabled';
  if (drugStatus) return URGENCY_VARIANTS[drugStatus.urgency];
  if (action.increments === 'shock' || action.nextStepId === 'start_cpr') return 'danger';
  if (action.rhythm && protocol.id === 'acls') {
    const needsRhythm =
      state.stepId === 'start_cpr' || isRhythmCheckDue({ state, protocol, nowMs });
    if (needsRhythm) return action.rhythm === 'shockable' ? 'danger' : 'primary';
  }
  const nextPhase = action.nextStepId && STEP_TRAITS[action.nextStepId].phase;
  return nextPhase === 'post_arrest' || nextPhase === 'observation' ? 'green' : 'neutral';
}

function getCaption(
  { state }: RuleContext,
  { action, drugStatus, doneAtMs }: OfferedAction,
): string | null {
  if (doneAtMs !== null) return formatElapsed(getElapsedSec(state.startedAtMs, doneAtMs));
  if (!drugStatus) return action.caption ?? null;
  const { drug, amount } = drugStatus;
  return isAntiarrhythmic(drug) ? amount : `${amount} ${drug.route}`;
}

function getIcon({ action }: OfferedAction): ActionButtonModel['icon'] {
  if (action.increments === 'shock') return 'shock';
  return action.nextStepId === 'start_cpr' ? 'no_pulse' : null;
}

export function getActionButtons(context: RuleContext): ActionButtonModel[] {
  return getOfferedActions(context).map((offered) => {
    const { action, drugStatus, doneAtMs } = offered;
    return {
      actionId: action.id,
      name: action.label,
      label: doneAtMs !== null && action.doneLabel ? action.doneLabel : action.label,
      caption: getCaption(context, offered),
      position: action.position,
      variant: getVariant(context, offered),
      icon: getIcon(offered),
      urgency: drugStatus?.urgency ?? 'none',
      isMaxReached: drugStatus?.isMaxReached ?? false,
    };
  });
}
