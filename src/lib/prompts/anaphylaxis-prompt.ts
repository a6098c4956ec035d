import { getStep } from '@/lib/protocols/steps';
import { getDueDrugs } from '@/lib/rules/drugs';
import { joinSentences } from '@/lib/text';

import { getDrugMessage } from './drug-messages';
import { formatSpeech } from './messages';
import { type AnaphylaxisContext, getReactionMessage } from './reaction-messages';
import type { KeyedMessage, Prompt, SpokenLine } from './types';

function getMessage(context: AnaphylaxisContext): KeyedMessage & { speech: string } {
  const { state, protocol } = context;
  const { doseDue, detail } = getStep(protocol, state.stepId);
  const [dueDrug] = getDueDrugs(context);
  if (dueDrug && doseDue) return { ...getDrugMessage(context, dueDrug, doseDue), detail };
  const message = getReactionMessage(context);
  const key = `${state.episode.entryId}:${message.key}`;
  return { ...message, key, speech: formatSpeech(message) };
}

export function getAnaphylaxisPrompt(context: AnaphylaxisContext): Prompt {
  const { state, protocol, settings } = context;
  const step = getStep(protocol, state.stepId);
  const [dueDrug] = getDueDrugs(context);
  const { headline, dialogue, cue, detail } = getMessage(context);
  const guidance = dueDrug?.drug.guidance;
  return {
    kind: dueDrug ? 'drug' : 'step',
    title: step.title,
    headline,
    dialogue,
    cue: cue ?? null,
    urgency: dueDrug?.urgency ?? 'none',
    detail: joinSentences(guidance && `${dueDrug.drug.route}: ${guidance}.`, detail) || null,
    hint: dueDrug
      ? { variant: 'caution', lines: [protocol.weightCaution[settings.weightUnit]] }
      : null,
    targets: step.targets?.filter(({ isOverview }) => !isOverview) ?? [],
  };
}

export function getAnaphylaxisLines(context: AnaphylaxisContext): SpokenLine[] {
  const { key, speech } = getMessage(context);
  return [{ key, text: speech }];
}
