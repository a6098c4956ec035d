import { getStep } from '@/lib/protocols/steps';
import type { RuleContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drug-status';
import { formatDose } from '@/lib/rules/drug-text';
import { getInterventionTimeMs } from '@/lib/session/state';
import { fillPlaceholders, joinSentences } from '@/lib/text';
import type { AnaphylaxisProtocol } from '@/models/protocol';
import type { WeightUnit } from '@/models/settings';

import type { Prompt } from './types';

export function getAnaphylaxisPrompt(
  context: RuleContext<AnaphylaxisProtocol>,
  weightUnit: WeightUnit,
): Prompt {
  const { state, protocol } = context;
  const step = getStep(protocol, state.stepId);
  const [dueDrug] = getDueDrugs(context);
  const isInfusing =
    state.stepId === 'refractory' && getInterventionTimeMs(state, 'infusion') !== null;
  const message =
    (dueDrug && step.doseDue) ?? (isInfusing ? protocol.messages.infusionRunning : step);

  const values = { drug: dueDrug ? formatDose(dueDrug) : '' };
  const headline = fillPlaceholders(message.headline, values);
  const dialogue = fillPlaceholders(message.dialogue, values);
  const urgency = dueDrug?.urgency ?? 'none';
  const guidance = dueDrug?.drug.guidance;
  const speech = joinSentences(
    urgency === 'overdue' && 'Overdue.',
    !dueDrug && `${headline}.`,
    dialogue,
  );
  return {
    kind: dueDrug ? 'drug' : 'step',
    key: [state.stepChanges.at(-1)?.entryId, speech].join('|'),
    title: step.title,
    headline,
    dialogue,
    speech,
    urgency,
    detail: joinSentences(guidance && `${dueDrug.drug.route}: ${guidance}.`, step.detail) || null,
    hint:
      state.episode.phase === 'reaction'
        ? { variant: 'caution', lines: [protocol.weightCaution[weightUnit]] }
        : null,
    checklist: step.checklist,
    targets: step.targets ?? [],
  };
}
