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
    const { store } = driver;
    switch (command.type) {
      case 'wait':
        return driver.advanceTime(command.durationMs);
      case 'relaunch':
        return driver.relaunch(command.durationMs / 1000);
      case 'mistake':
        return runMistake(command);
      case 'press':
        if (store.pressAction(command.actionId) !== 'needs_confirmation') return;
        return command.isConfirmed ? store.confirmDose() : store.cancelDose();
      case 'give_due_drug': {
        const dueButtons = driver.buttons.filter(({ urgency }) => urgency !== 'none');
        const button = selectItem(dueButtons, command.index);
        return button && driver.press(button.actionId);
      }
      case 'event':
        return store.logEvent(command.optionId, command.agoSec);
      case 'note':
        return store.addNote('Family present');
      case 'undo':
        return store.undoLast();
      case 'strike':
      case 'restore': {
        const isStruck = command.type === 'restore';
        const entries = listUserEntries().filter(({ undone }) => undone === isStruck);
        const entry = selectItem(entries, command.index);
        return entry && driver.tryCorrection({ type: command.type, entryId: entry.id });
      }
      case 'retime': {
        const { id, at } = selectItem(listUserEntries(), command.index);
        const atMs = Date.parse(at) + command.shiftSec * 1000;
        return driver.tryCorrection({ type: 'retime', entryId: id, atMs });
      }
      case 'move_start':
        return store.moveEpisodeStart(command.agoSec);
      case 'toggle_mode':
        return store.setMode(driver.state.mode === 'guided' ? 'experienced' : 'guided');
      case 'toggle_metronome':
        return store.toggleMetronome();
      case 'end':
        return store.endSession(command.outcome);
      case 'reopen':
        return store.reopenSession(driver.record);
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
