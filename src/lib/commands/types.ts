import type { RuleContext, RuleInputs } from '@/lib/rules/context';
import type { Command, CommandOf } from '@/lib/session/commands';
import type { LogEntryInput, SessionRecord } from '@/lib/session/record';
import type { SessionMetadata } from '@/models/session';

export interface TransitionDependencies extends RuleInputs {
  createId(): string;
}

/** What a command reads. `context` is null if the session's protocol failed validation. */
export interface CommandInput extends RuleInputs {
  record: SessionRecord;
  context: RuleContext | null;
  nowMs: number;
}

/** What a command does. */
export interface Change {
  /** The record with a corrected entry. */
  corrected?: SessionRecord;
  entries?: LogEntryInput[];
  metadata?: Partial<SessionMetadata>;
}

/** Returns null if the command does not apply. */
export type CommandHandler<Type extends Command['type']> = (
  input: CommandInput,
  command: CommandOf<Type>,
) => Change | null;
