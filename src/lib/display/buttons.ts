import {
  getActionRhythm,
  getOfferedActions,
  type OfferedAction,
  removeOverlapping,
} from '@/lib/rules/actions';
import { isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getDrugRule } from '@/lib/rules/drugs';
import type { Urgency } from '@/lib/rules/drugs/types';
import { getShockStage, getUnansweredCheckMs, isCheckingStackedShock } from '@/lib/rules/pacing';
import { getPressureReadings } from '@/lib/rules/vital-readings';
import type { ActionId, Position, SheetButton } from '@/models/action';

type ButtonVariant = 'neutral' | 'primary' | 'danger' | 'outlined' | 'due' | 'green' | 'disabled';

interface ButtonAppearance {
  label: string;
  caption: string | null;
  position: Position;
  variant: ButtonVariant;
  icon: 'shock' | 'no_pulse' | null;
  urgency: Urgency;
  isMaxReached: boolean;
}

export type ButtonModel = ButtonAppearance &
  ({ type: 'action'; id: ActionId } | { type: 'sheet'; id: SheetButton['id'] });

/** A red fill means a shock or a lost pulse, and nothing else. */
function getVariant(
  context: RuleContext,
  { action, drugStatus, isDone }: OfferedAction,
): ButtonVariant {
  if (isDone || drugStatus?.isMaxReached) return 'disabled';
  if (drugStatus) return drugStatus.urgency === 'none' ? 'neutral' : 'due';
  if (action.nextStepId === 'post_arrest' || action.nextStepId === 'observe') return 'green';
  if (!isAclsContext(context)) return action.nextStepId === 'start_cpr' ? 'outlined' : 'neutral';

  if (action.nextStepId === 'start_cpr') return 'danger';
  if (action.increments)
    return ['question', 'deferred'].includes(getShockStage(context)) ? 'neutral' : 'danger';
  const rhythm = getActionRhythm(action);
  const needsRhythm =
    context.state.stepId === 'start_cpr' ||
    getUnansweredCheckMs(context) !== null ||
    isCheckingStackedShock(context);
  if (!rhythm || !needsRhythm) return 'neutral';
  // In a practice case the two look alike, so that neither suggests the answer.
  return rhythm === 'shockable' && !context.metadata.caseId ? 'danger' : 'primary';
}

function getIcon({ action }: OfferedAction): ButtonModel['icon'] {
  if (action.increments) return 'shock';
  return action.nextStepId === 'start_cpr' ? 'no_pulse' : null;
}

function getCaption(context: RuleContext, { action, drugStatus }: OfferedAction): string | null {
  if (drugStatus) {
    const { drug, amount, reducedDose } = drugStatus;
    return reducedDose?.caption ?? getDrugRule(drug).formatDose(drug, amount);
  }
  if (action.increments && isAclsContext(context) && getShockStage(context) === 'deferred')
    return context.protocol.situations.hypothermia.shockCaption;
  return action.caption ?? null;
}

function createActionButton(context: RuleContext, offered: OfferedAction): ButtonModel {
  const { action, drugStatus } = offered;
  return {
    type: 'action',
    id: action.id,
    label: action.label,
    caption: getCaption(context, offered),
    position: action.position,
    variant: getVariant(context, offered),
    icon: getIcon(offered),
    urgency: drugStatus?.urgency ?? 'none',
    isMaxReached: drugStatus?.isMaxReached ?? false,
  };
}

function createSheetButton(
  context: RuleContext,
  { id, label, caption, position }: SheetButton,
): ButtonModel {
  const isCalledFor =
    id === 'pressor' && isAclsContext(context) && getPressureReadings(context).at(-1)?.isLow;
  return {
    type: 'sheet',
    id,
    label,
    caption: caption ?? null,
    position,
    variant: isCalledFor ? 'due' : 'neutral',
    icon: null,
    urgency: 'none',
    isMaxReached: false,
  };
}

/** The offered actions, and the sheet buttons whose positions those leave free. */
export function getButtons(context: RuleContext): ButtonModel[] {
  const { state, protocol } = context;
  const buttons = [
    ...getOfferedActions(context).map((offered) => createActionButton(context, offered)),
    ...protocol.sheetButtons
      .filter(({ stepIds }) => stepIds.includes(state.stepId))
      .map((button) => createSheetButton(context, button)),
  ];
  return removeOverlapping(buttons, ({ position }) => position);
}
