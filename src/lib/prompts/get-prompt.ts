import type { RuleContext } from '@/lib/rules/context';

import { getAclsLines } from './acls-lines';
import { getAclsPrompt } from './acls-prompt';
import { getAnaphylaxisLines, getAnaphylaxisPrompt } from './anaphylaxis-prompt';
import type { Prompt, SpokenLine } from './types';

export function getPrompt({ protocol, ...context }: RuleContext): Prompt {
  return protocol.id === 'acls'
    ? getAclsPrompt({ ...context, protocol })
    : getAnaphylaxisPrompt({ ...context, protocol });
}

export function getPromptLines({ protocol, ...context }: RuleContext): SpokenLine[] {
  return protocol.id === 'acls'
    ? getAclsLines({ ...context, protocol })
    : getAnaphylaxisLines({ ...context, protocol });
}
