import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { getCycleStage, getShockStage, isCheckingStackedShock } from '@/lib/rules/pacing';
import { fillPlaceholders, joinSentences } from '@/lib/text';

import { getSetEnergy } from './arrest-messages';
import { getHint } from './hint';
import { getPrimaryMessage } from './primary-message';
import type { Prompt, PromptKind } from './types';

function getTitle(context: AclsContext): string {
  const { state, protocol } = context;
  const isShockOrdered = ['ordered', 'unanswered'].includes(getShockStage(context));
  const { title } = getStep(protocol, isShockOrdered ? 'shock' : state.stepId);
  const isCycleEnding =
    getCycleStage(context) !== 'compressions' && !isCheckingStackedShock(context);
  return fillPlaceholders(isCycleEnding ? protocol.phrases.cycleEndTitle : title, {
    cycleCount: state.cycleCount,
    shockCount: state.shockTimesMs.length,
    nextShockNumber: state.shockTimesMs.length + 1,
  });
}

function getDrugGuidance({ protocol }: AclsContext, status: DrugStatus): string | null {
  const { drug, doseCount, reducedDose } = status;
  if (reducedDose) return reducedDose.guidance;
  if (drug.id !== 'lidocaine') return drug.guidance;
  const [firstAmounts, laterAmounts] = protocol.lidocaineAmounts;
  return joinSentences(`${doseCount === 0 ? firstAmounts : laterAmounts}.`, drug.guidance);
}

function getDetail(context: AclsContext, kind: PromptKind, topDrug?: DrugStatus): string | null {
  const { state, protocol } = context;
  if (kind === 'drug' && topDrug) return getDrugGuidance(context, topDrug);
  if (kind !== 'shock' && kind !== 'shock_unanswered') return null;
  const { firstShockEnergy, laterShockEnergy } = protocol.phrases;
  const isFirstShock = state.arrestShockTimesMs.length === 0;
  return getSetEnergy(context) ?? (isFirstShock ? firstShockEnergy : laterShockEnergy);
}

export function getAclsPrompt(context: AclsContext): Prompt {
  const dueDrugs = getDueDrugs(context);
  const [topDrug] = dueDrugs;
  const { kind, headline, dialogue, cue } = getPrimaryMessage(context, dueDrugs);
  const hint = getHint(context, kind, dueDrugs);
  const isPointer = hint?.lines[0] === context.protocol.phrases.situationsPointer;
  return {
    kind,
    title: getTitle(context),
    headline,
    dialogue,
    cue: cue || null,
    urgency: kind === 'drug' && topDrug ? topDrug.urgency : 'none',
    detail: getDetail(context, kind, topDrug),
    hint,
    hintSheet: isPointer ? 'situations' : undefined,
    targets: [],
  };
}
