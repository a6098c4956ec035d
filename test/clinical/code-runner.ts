import { SessionDriver } from '../support/session-driver';
import type { Code, Command } from './code-generator';

/** `isMistakePending` is true between a mistaken entry and its undo. */
type Observer = (driver: SessionDriver, isMistakePending: boolean) => void;

function runCommands(driver: SessionDriver, commands: Command[], observe: Observer) {
  // Corrections skip these entries, so that a code means the same with and without its mistakes.
  const mistakeIds = new Set<string>();
  const listUserEntries = () =>
    driver.record.log.filter(({ id, kind }) => kind !== 'reminder' && !mistakeIds.has(id));
  const selectItem = <Item>(items: Item[], index: number) => items.at(-1 - (index % items.length));

  function runMistake({ entry, durationMs }: Extract<Command, { type: 'mistake' }>) {
    const entryCount = listUserEntries().length;
    runCommand(entry);
    const mistakenEntry = listUserEntries()[entryCount];
    observe(driver, true);
    driver.advanceTime(durationMs);
    observe(driver, true);
    if (!mistakenEntry) return;
    mistakeIds.add(mistakenEntry.id);
    driver.undoLast();
  }

  function runCommand(command: Command): unknown {
    switch (command.type) {
      case 'wait':
        return driver.advanceTime(command.durationMs);
      case 'relaunch':
        return driver.relaunch(command.durationMs / 1000);
      case 'mistake':
        return runMistake(command);
      case 'press':
        if (driver.tryPress(command.actionId) !== 'needs_confirmation') return;
        return driver.runCommand({ type: command.isConfirmed ? 'confirm_dose' : 'cancel_dose' });
      case 'give_due_drug': {
        const dueButtons = driver.buttons.filter(({ urgency }) => urgency !== 'none');
        const button = selectItem(dueButtons, command.index);
        if (!button) return;
        // A reduced dose asks for its amount.
        return button.caption.startsWith('Reduced')
          ? driver.pressAndConfirm(button.id)
          : driver.press(button.id);
      }
      case 'event':
        return driver.tryCommand({ ...command, type: 'log_event' });
      case 'note':
        return driver.tryCommand({ type: 'add_note', text: 'Family present' });
      case 'strike':
      case 'restore': {
        const isStruck = command.type === 'restore';
        const entries = listUserEntries().filter(({ undone }) => undone === isStruck);
        const entry = selectItem(entries, command.index);
        return entry && driver.tryCommand({ type: command.type, entryId: entry.id });
      }
      case 'retime': {
        const { id, at } = selectItem(listUserEntries(), command.index);
        const atMs = Date.parse(at) + command.shiftSec * 1000;
        return driver.tryCommand({ type: 'retime', entryId: id, atMs });
      }
      case 'move_start':
        return driver.tryCommand({ ...command, type: 'move_onset' });
      case 'toggle_mode': {
        const mode = driver.state.mode === 'guided' ? 'experienced' : 'guided';
        return driver.tryCommand({ type: 'set_mode', mode });
      }
      default:
        return driver.tryCommand(command);
    }
  }

  observe(driver, false);
  for (const command of commands) {
    runCommand(command);
    observe(driver, false);
  }
}

/** Calls `observe` at the start and after each command, and `finish` after the last one. */
export function runCode(code: Code, observe: Observer, finish?: (driver: SessionDriver) => void) {
  const driver = new SessionDriver(code.protocolId, {});
  try {
    runCommands(driver, code.commands, observe);
    finish?.(driver);
  } finally {
    driver.close();
  }
}
