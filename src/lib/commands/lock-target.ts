import type { Content } from '@/lib/protocols/load-content';
import { getAllActions } from '@/lib/protocols/steps';
import type { PressTarget } from '@/lib/rules/press-lock';
import type { Command } from '@/lib/session/commands';
import type { SessionRecord } from '@/lib/session/record';

function findPosition(
  { state }: SessionRecord,
  content: Content,
  actionId: string | undefined,
): PressTarget | undefined {
  const protocol = content.protocols[state.protocolId];
  return protocol ? getAllActions(protocol).find(({ id }) => id === actionId)?.position : undefined;
}

/** The control that ignores a second tap once `command` has been applied, if any. */
export function getLockTarget(
  record: SessionRecord,
  command: Command,
  content: Content,
): PressTarget | undefined {
  switch (command.type) {
    case 'press':
      return findPosition(record, content, command.actionId);
    case 'confirm_dose':
      return findPosition(record, content, record.metadata.pendingActionId);
    case 'reopen':
      return findPosition(record, content, 'pulse_lost');
    case 'log_event':
      return `event:${command.optionId}`;
    case 'mark_cause': {
      // A cause is cleared with the button of its current status.
      const { causeId, status } = command;
      return `cause:${causeId}:${status === 'open' ? record.state.causeStatuses[causeId] : status}`;
    }
    case 'mark_situation':
      return `situation:${command.situationId}`;
    case 'give_option':
      return `option:${command.optionId}`;
    case 'add_note':
      return `note:${command.text}`;
    case 'log_vitals':
    case 'undo':
    case 'skip_ahead':
      return command.type;
    default:
      return undefined;
  }
}
