import {
  getActionRhythm,
  getOfferedActions,
  type OfferedAction,
  removeOverlapping,
} from '@/lib/rules/actions';
import { isAclsContext, type RuleContext } from '@/lib/rules/context';
import { getDrugRule } from '@/lib/rules/drugs';
import type { Urgency } from '@/lib/rules/drugs/types';
import { getShockStage, getUnansweredCheckMs } from '@/lib/rules/pacing';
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
function getVariant(context: RuleContext, { action, drugStatus }: OfferedAction): ButtonVariant {
  if (drugStatus?.isMaxReached) return 'disabled';
  if (drugStatus) return drugStatus.urgency === 'none' ? 'neutral' : 'due';
  if (action.nextStepId === 'post_arrest' || action.nextStepId === 'observe') return 'green';
  if (!isAclsContext(context)) return action.nextStepId === 'start_cpr' ? 'outlined' : 'neutral';

  if (action.nextStepId === 'start_cpr') return 'danger';
  if (action.increments) return getShockStage(context) === 'question' ? 'neutral' : 'danger';
  const rhythm = getActionRhythm(action);
  const needsRhythm =
    context.state.stepId === 'start_cpr' || getUnansweredCheckMs(context) !== null;
  if (!rhythm || !needsRhythm) return 'neutral';
  // In a practice case the two look alike, so that neither suggests the answer.
  return rhythm === 'shockable' && !context.metadata.caseId ? 'danger' : 'primary';
}

function getIcon({ action }: OfferedAction): ButtonModel['icon'] {
  if (action.increments) return 'shock';
  return action.nextStepId === 'start_cpr' ? 'no_pulse' : null;
}

function createActionButton(context: RuleContext, offered: OfferedAction): ButtonModel {
  const { action, drugStatus } = offered;
  const dose =
    drugStatus && getDrugRule(drugStatus.drug).formatDose(drugStatus.drug, drugStatus.amount);
  return {
    type: 'action',
    id: action.id,
    label: action.label,
    caption: dose ?? action.caption ?? null,
    position: action.position,
    variant: getVariant(context, offered),
    icon: getIcon(offered),
    urgency: drugStatus?.urgency ?? 'none',
    isMaxReached: drugStatus?.isMaxReached ?? false,
  };
}

function createSheetButton({ id, label, caption, position }: SheetButton): ButtonModel {
  return {
    type: 'sheet',
    id,
    label,
    caption: caption ?? null,
    position,
    variant: 'neutral',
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
      .map(createSheetButton),
  ];
  return removeOverlapping(buttons, ({ position }) => position);
}
