import type { RuleContext } from '@/lib/rules/context';
import type { WeightUnit } from '@/models/settings';

import { getAclsPrompt } from './acls-prompt';
import { getAnaphylaxisPrompt } from './anaphylaxis-prompt';
import type { Prompt } from './types';

export function getPrompt({ state, protocol, nowMs }: RuleContext, weightUnit: WeightUnit): Prompt {
  return protocol.id === 'acls'
    ? getAclsPrompt({ state, protocol, nowMs })
    : getAnaphylaxisPrompt({ state, protocol, nowMs }, weightUnit);
}
