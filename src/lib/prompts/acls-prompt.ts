import { getStep } from '@/lib/protocols/steps';
import type { AclsContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { getCycleStage, getShockStage } from '@/lib/rules/pacing';
import { fillPlaceholders } from '@/lib/text';

import { getSetEnergy } from './arrest-messages';
import { getHint } from './hint';
import { getPrimaryMessage } from './primary-message';
import type { Prompt, PromptKind } from './types';

function getTitle(context: AclsContext): string {
  const { state, protocol } = context;
  const isShockOrdered = ['ordered', 'unanswered'].includes(getShockStage(context));
  const { title } = getStep(protocol, isShockOrdered ? 'shock' : state.stepId);
  const isCycleEnding = getCycleStage(context) !== 'compressions';
  return fillPlaceholders(isCycleEnding ? protocol.phrases.cycleEndTitle : title, {
    cycleCount: state.cycleCount,
    shockCount: state.shockTimesMs.length,
    nextShockNumber: state.shockTimesMs.length + 1,
  });
}

function getDetail(context: AclsContext, kind: PromptKind, topDrug?: DrugStatus): string | null {
  const { state, protocol } = context;
  if (kind === 'drug') return topDrug?.drug.guidance ?? null;
  if (kind !== 'shock' && kind !== 'shock_unanswered') return null;
  const { firstShockEnergy, laterShockEnergy } = protocol.phrases;
  const isFirstShock = state.arrestShockTimesMs.length === 0;
  return getSetEnergy(context) ?? (isFirstShock ? firstShockEnergy : laterShockEnergy);
}

export function getAclsPrompt(context: AclsContext): Prompt {
  const dueDrugs = getDueDrugs(context);
  const [topDrug] = dueDrugs;
  const { kind, headline, dialogue, cue } = getPrimaryMessage(context, dueDrugs);
  return {
    kind,
    title: getTitle(context),
    headline,
    dialogue,
    cue: cue || null,
    urgency: kind === 'drug' && topDrug ? topDrug.urgency : 'none',
    detail: getDetail(context, kind, topDrug),
    hint: getHint(context, kind, dueDrugs),
    targets: getStep(context.protocol, context.state.stepId).targets ?? [],
  };
}
