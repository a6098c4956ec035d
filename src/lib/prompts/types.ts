import type { Urgency } from '@/lib/rules/drug-status';

export type PromptKind =
  'shock' | 'rhythm_check' | 'precharge' | 'drug' | 'shock_unanswered' | 'coaching' | 'step';

export interface Hint {
  variant: 'look_ahead' | 'due' | 'caution';
  lines: string[];
}

export interface Prompt {
  kind: PromptKind;
  /** Changes when the prompt must be spoken again, and at no other time. */
  key: string;
  title: string;
  headline: string;
  dialogue: string;
  /** The utterance before expansion. */
  speech: string;
  urgency: Urgency;
  /** Small print for both modes. */
  detail: string | null;
  hint: Hint | null;
  checklist: string[];
  targets: { label: string; value: string }[];
}
