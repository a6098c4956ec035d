import { getStep } from '@/lib/protocols/steps';
import {
  type AclsContext,
  countFirstRhythmReminders,
  getShockStage,
  isPrechargeDue,
  isRhythmCheckDue,
  isRhythmCheckLate,
} from '@/lib/rules/cpr-cycle';
import type { DrugStatus } from '@/lib/rules/drug-status';
import { formatDose, formatDoseList } from '@/lib/rules/drug-text';
import { capitalizeText, fillPlaceholders, joinSentences } from '@/lib/text';
import type { Message } from '@/models/protocol';

import { getCoachingMessage } from './coaching';
import type { PromptKind } from './types';

export interface PrimaryMessage extends Message {
  kind: PromptKind;
}

function getStepMessage({ state, protocol }: AclsContext): PrimaryMessage {
  const { headline, dialogue, afterAnaphylaxis } = getStep(protocol, state.stepId);
  const addition = state.protocolIds.includes('anaphylaxis') && afterAnaphylaxis?.dialogue;
  return { kind: 'step', headline, dialogue: joinSentences(dialogue, addition) };
}

function getDrugMessage(
  { protocol }: AclsContext,
  topDrug: DrugStatus,
  dueDrugs: DrugStatus[],
): PrimaryMessage {
  const isSingleDose = dueDrugs.length === 1 || topDrug.drug.id !== 'epinephrine_iv';
  return {
    kind: 'drug',
    headline: fillPlaceholders(protocol.phrases.giveDrug, { drug: formatDose(topDrug) }),
    dialogue: joinSentences(
      topDrug.urgency === 'overdue' && 'Overdue.',
      `${capitalizeText(formatDoseList(dueDrugs))}.`,
      isSingleDose && protocol.phrases.closeLoop,
    ),
  };
}

/** The top item: shock, rhythm check, pre-charge, epinephrine, antiarrhythmic, the step's text. */
export function getPrimaryMessage(context: AclsContext, dueDrugs: DrugStatus[]): PrimaryMessage {
  const { state, protocol } = context;
  const { messages } = protocol;
  if (state.stepId === 'post_arrest') return getStepMessage(context);
  // Starting compressions and finding the rhythm is this step's rhythm check, so it outranks a drug.
  if (state.stepId === 'start_cpr') {
    return countFirstRhythmReminders(context) > 0
      ? { kind: 'rhythm_check', ...messages.firstRhythm }
      : getStepMessage(context);
  }

  const shockStage = getShockStage(context);
  if (shockStage === 'requested') {
    return {
      ...(state.stepId === 'shock' ? getStepMessage(context) : messages.shockDeferred),
      kind: 'shock',
    };
  }
  if (isRhythmCheckDue(context)) {
    return {
      kind: 'rhythm_check',
      ...(isRhythmCheckLate(context) ? messages.rhythmCheckLate : messages.rhythmCheck),
    };
  }
  if (isPrechargeDue(context)) return { kind: 'precharge', ...messages.precharge };
  const [topDrug] = dueDrugs;
  if (topDrug) return getDrugMessage(context, topDrug, dueDrugs);
  if (shockStage === 'unanswered') return { kind: 'shock_unanswered', ...messages.shockUnanswered };

  const { headline, dialogue } =
    state.mode === 'guided' ? getCoachingMessage(context) : getStep(protocol, state.stepId);
  return { kind: 'coaching', headline, dialogue };
}
