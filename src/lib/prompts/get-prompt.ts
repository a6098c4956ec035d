import type { RuleContext } from '@/lib/rules/context';
import { countSpokenWords } from '@/lib/speech';

import { getAclsLines } from './acls-lines';
import { getAclsPrompt } from './acls-prompt';
import { getAnaphylaxisLines, getAnaphylaxisPrompt } from './anaphylaxis-prompt';
import { getPostArrestLines, getPostArrestPrompt } from './post-arrest-prompt';
import type { Prompt, SpokenLine } from './types';

/** The limit of one utterance. */
export const MAX_WORD_COUNT = 25;

export function getPrompt({ protocol, ...context }: RuleContext): Prompt {
  if (protocol.id === 'anaphylaxis') return getAnaphylaxisPrompt({ ...context, protocol });
  return context.state.stepId === 'post_arrest'
    ? getPostArrestPrompt({ ...context, protocol })
    : getAclsPrompt({ ...context, protocol });
}

/** A line that one utterance cannot hold is split after its first sentence. */
function splitLongLine(line: SpokenLine): SpokenLine[] {
  const index = line.text.indexOf('. ') + 1;
  if (index === 0 || countSpokenWords(line.text) <= MAX_WORD_COUNT) return [line];
  return [
    { ...line, text: line.text.slice(0, index) },
    { ...line, key: `${line.key}:rest`, text: line.text.slice(index + 1), interrupts: false },
  ];
}

function listLines({ protocol, ...context }: RuleContext): SpokenLine[] {
  if (protocol.id === 'anaphylaxis') return getAnaphylaxisLines({ ...context, protocol });
  return context.state.stepId === 'post_arrest'
    ? getPostArrestLines({ ...context, protocol })
    : getAclsLines({ ...context, protocol });
}

export function getPromptLines(context: RuleContext): SpokenLine[] {
  return listLines(context).flatMap(splitLongLine);
}
