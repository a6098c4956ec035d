import type { Urgency } from '@/lib/rules/drugs/types';
import type { Message } from '@/models/protocol';

export type PromptKind =
  | 'step'
  | 'shock'
  | 'shock_question'
  | 'rhythm_check'
  | 'precharge'
  | 'drug'
  | 'shock_unanswered'
  | 'resume_cpr'
  | 'coaching';

/** The item with the highest priority, which has the headline. */
export interface PrimaryMessage extends Message {
  kind: PromptKind;
}

/** A message whose `key` changes when it must be spoken again. */
export interface KeyedMessage extends Message {
  key: string;
  detail?: string;
}

export interface Hint {
  variant: 'look_ahead' | 'due' | 'caution';
  lines: string[];
}

export interface Prompt {
  kind: PromptKind;
  title: string;
  headline: string;
  dialogue: string;
  /** The safety cue that Experienced mode shows in place of `dialogue`. */
  cue: string | null;
  urgency: Urgency;
  /** Small print for both modes. */
  detail: string | null;
  hint: Hint | null;
  /** The sheet that a tap on the hint opens. */
  hintSheet?: 'situations';
  targets: { label: string; value: string }[];
}

/** A sentence or two that Guided mode says once while it applies. */
export interface SpokenLine {
  /** Changes when the line must be spoken again, and at no other time. */
  key: string;
  text: string;
  /** True for a shock or a rhythm check, which stops any other utterance. */
  interrupts?: boolean;
  /** True while the line applies and must not be spoken yet. */
  isDeferred?: boolean;
}
