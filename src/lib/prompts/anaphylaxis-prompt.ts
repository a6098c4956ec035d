import { getStep } from '@/lib/protocols/steps';
import type { RuleContext } from '@/lib/rules/context';
import { getDueDrugs } from '@/lib/rules/drugs';
import { isCompleted } from '@/lib/session/state';
import { joinSentences } from '@/lib/text';
import type { AnaphylaxisProtocol, Message } from '@/models/protocol';

import { getDrugMessage } from './drug-messages';
import { formatSpeech } from './messages';
import type { Prompt, SpokenLine } from './types';

type AnaphylaxisContext = RuleContext<AnaphylaxisProtocol>;

function getMessage(context: AnaphylaxisContext): Message & { key: string; speech: string } {
  const { state, protocol } = context;
  const step = getStep(protocol, state.stepId);
  const [dueDrug] = getDueDrugs(context);
  if (dueDrug && step.doseDue) return getDrugMessage(context, dueDrug, step.doseDue);

  const isInfusing = state.episode.phase === 'reaction' && isCompleted(state, 'infusion');
  const message = isInfusing ? protocol.messages.infusionRunning : step;
  const key = `${state.episode.entryId}:${message.headline}`;
  return { ...message, key, speech: formatSpeech(message) };
}

export function getAnaphylaxisPrompt(context: AnaphylaxisContext): Prompt {
  const { state, protocol, settings } = context;
  const step = getStep(protocol, state.stepId);
  const [dueDrug] = getDueDrugs(context);
  const { headline, dialogue, cue } = getMessage(context);
  const guidance = dueDrug?.drug.guidance;
  return {
    kind: dueDrug ? 'drug' : 'step',
    title: step.title,
    headline,
    dialogue,
    cue: cue ?? null,
    urgency: dueDrug?.urgency ?? 'none',
    detail: joinSentences(guidance && `${dueDrug.drug.route}: ${guidance}.`, step.detail) || null,
    hint: dueDrug
      ? { variant: 'caution', lines: [protocol.weightCaution[settings.weightUnit]] }
      : null,
    targets: step.targets ?? [],
  };
}

export function getAnaphylaxisLines(context: AnaphylaxisContext): SpokenLine[] {
  const { key, speech } = getMessage(context);
  return [{ key, text: speech }];
}
