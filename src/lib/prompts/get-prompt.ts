import type { RuleContext } from '@/lib/rules/context';

import { getAclsLines } from './acls-lines';
import { getAclsPrompt } from './acls-prompt';
import { getAnaphylaxisLines, getAnaphylaxisPrompt } from './anaphylaxis-prompt';
import { getPostArrestLines, getPostArrestPrompt } from './post-arrest-prompt';
import type { Prompt, SpokenLine } from './types';

export function getPrompt({ protocol, ...context }: RuleContext): Prompt {
  if (protocol.id === 'anaphylaxis') return getAnaphylaxisPrompt({ ...context, protocol });
  return context.state.stepId === 'post_arrest'
    ? getPostArrestPrompt({ ...context, protocol })
    : getAclsPrompt({ ...context, protocol });
}

export function getPromptLines({ protocol, ...context }: RuleContext): SpokenLine[] {
  if (protocol.id === 'anaphylaxis') return getAnaphylaxisLines({ ...context, protocol });
  return context.state.stepId === 'post_arrest'
    ? getPostArrestLines({ ...context, protocol })
    : getAclsLines({ ...context, protocol });
}
