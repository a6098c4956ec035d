import { getStep } from '@/lib/protocols/steps';
import {
  type AclsContext,
  countFirstRhythmReminders,
  getShockStage,
  isResumingCpr,
  isRhythmCheckLate,
} from '@/lib/rules/cpr-cycle';
import { type DrugStatus, getDueDrugs } from '@/lib/rules/drug-status';
import { formatDose, formatDoseList } from '@/lib/rules/drug-text';
import { capitalizeText, fillPlaceholders, joinSentences } from '@/lib/text';

import { getAclsChecklist } from './coaching';
import { getLookAheadLines } from './look-ahead';
import { getPrimaryMessage, type PrimaryMessage } from './primary-message';
import type { Hint, Prompt } from './types';

function getTitle(context: AclsContext, { kind }: PrimaryMessage): string {
  const { state, protocol } = context;
  const isCycleEnding =
    state.stepId !== 'start_cpr' && (kind === 'precharge' || kind === 'rhythm_check');
  const { title } = getStep(protocol, getShockStage(context) === 'none' ? state.stepId : 'shock');
  return fillPlaceholders(isCycleEnding ? protocol.phrases.cycleEndTitle : title, {
    cycleCount: state.cycleCount,
    shockCount: state.shockTimesMs.length,
    nextShockNumber: state.shockTimesMs.length + 1,
  });
}

/** What is said before a drug or a coaching message. */
function getLeadIn(context: AclsContext, { kind }: PrimaryMessage): string | undefined {
  const { state, protocol } = context;
  if (kind !== 'drug' && kind !== 'coaching') return undefined;
  if (getShockStage(context) === 'unanswered')
    return `${protocol.messages.shockUnanswered.headline}.`;
  return isResumingCpr(context) ? getStep(protocol, state.stepId).leadIn : undefined;
}

function getDetail(
  { state, protocol }: AclsContext,
  { kind }: PrimaryMessage,
  dueDrugs: DrugStatus[],
): string | null {
  if (kind === 'shock' || kind === 'shock_unanswered') {
    return state.shockTimesMs.length === 0
      ? protocol.phrases.firstShockEnergy
      : protocol.phrases.laterShockEnergy;
  }
  const [onlyDrug] = dueDrugs;
  return kind === 'drug' && onlyDrug && dueDrugs.length === 1 ? onlyDrug.drug.guidance : null;
}

function getHint(
  context: AclsContext,
  { kind }: PrimaryMessage,
  dueDrugs: DrugStatus[],
): Hint | null {
  const { state, protocol } = context;
  if (kind === 'shock' || state.stepId === 'post_arrest') return null;

  // The dialogue names every due drug. The headline, which Experienced mode shows alone, names one.
  const namedCount = kind !== 'drug' ? 0 : state.mode === 'guided' ? dueDrugs.length : 1;
  if (dueDrugs.length > namedCount)
    return { variant: 'due', lines: [`Due: ${formatDoseList(dueDrugs)}`] };

  if (state.stepId === 'start_cpr')
    return { variant: 'look_ahead', lines: [protocol.phrases.pregnancy] };
  const lines =
    kind === 'rhythm_check' ? [protocol.phrases.pulseCheck] : getLookAheadLines(context);
  return lines.length > 0 ? { variant: 'look_ahead', lines } : null;
}

/** A step that can wait indefinitely for a rhythm must not keep epinephrine unspoken. */
function getWaitingDrugSentence(context: AclsContext, [topDrug]: DrugStatus[]): string | undefined {
  const isAwaitingRhythm = context.state.stepId === 'start_cpr' || isRhythmCheckLate(context);
  if (!isAwaitingRhythm || !topDrug) return undefined;
  return `${capitalizeText(formatDose(topDrug))} is ${topDrug.urgency}.`;
}

export function getAclsPrompt(context: AclsContext): Prompt {
  const { state, protocol } = context;
  const dueDrugs = getDueDrugs(context);
  const lead = getPrimaryMessage(context, dueDrugs);
  const leadIn = getLeadIn(context, lead);
  const message = joinSentences(
    lead.kind !== 'drug' && `${lead.headline}.`,
    lead.dialogue,
    getWaitingDrugSentence(context, dueDrugs),
  );
  const repeatCount = state.stepId === 'start_cpr' ? countFirstRhythmReminders(context) : 0;
  return {
    kind: lead.kind,
    // The lead-in is left out, so that its expiry does not repeat the message.
    key: [state.stepChanges.at(-1)?.entryId, repeatCount, message].join('|'),
    title: getTitle(context, lead),
    headline: lead.headline,
    dialogue: joinSentences(leadIn, lead.dialogue),
    speech: joinSentences(leadIn, message),
    urgency: lead.kind === 'drug' ? (dueDrugs[0]?.urgency ?? 'none') : 'none',
    detail: getDetail(context, lead, dueDrugs),
    hint: getHint(context, lead, dueDrugs),
    checklist: getAclsChecklist(context),
    targets: getStep(protocol, state.stepId).targets ?? [],
  };
}
