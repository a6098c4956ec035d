import isEqual from 'fast-deep-equal';

import { advanceNarration, EMPTY_NARRATION } from '@/lib/prompts/narration';
import { createRuleContext } from '@/lib/rules/context';
import { getDueReminders, reconcileReminders } from '@/lib/rules/reminders';
import type { Command, CommandResult } from '@/lib/session/commands';
import { createResumeInput } from '@/lib/session/entry-inputs';
import { isSessionIdle } from '@/lib/session/lifecycle';
import { appendEntries, type SessionRecord, updateMetadata } from '@/lib/session/record';

import * as controls from './control-commands';
import * as entries from './entry-commands';
import * as lifecycle from './lifecycle-commands';
import { TREATMENT_HANDLERS } from './treatment-commands';
import type { Change, CommandHandler, TransitionDependencies } from './types';

const HANDLERS: { [Type in Command['type']]: CommandHandler<Type> } = {
  ...TREATMENT_HANDLERS,
  log_event: entries.logEvent,
  log_vitals: entries.logVitals,
  set_dose: entries.setDose,
  set_details: entries.setDetails,
  add_note: entries.addNote,
  undo: entries.undoLast,
  move_onset: entries.moveOnset,
  strike: entries.correctEntry,
  restore: entries.correctEntry,
  retime: entries.correctEntry,
  detail: entries.correctEntry,
  outcome: entries.correctEntry,
  end: lifecycle.endSession,
  reopen: lifecycle.reopenSession,
  wake: lifecycle.wakeSession,
  skip_ahead: lifecycle.skipAhead,
  set_mode: controls.setMode,
  set_note: controls.setNote,
  toggle_checklist_item: controls.toggleChecklistItem,
  toggle_metronome: controls.toggleMetronome,
  adjust_metronome_rate: controls.adjustMetronomeRate,
  repeat_prompt: controls.repeatPrompt,
  request_recap: controls.requestRecap,
};

/** The commands that an ended session accepts. */
const ENDED_SESSION_COMMANDS: Command['type'][] = [
  'strike',
  'restore',
  'retime',
  'detail',
  'outcome',
  'log_event',
  'log_vitals',
  'set_dose',
  'set_details',
  'set_note',
  'reopen',
];

/** The commands that describe an entry further, and so must not cut an utterance short. */
const DETAIL_COMMANDS: Command['type'][] = ['detail', 'set_dose'];

function emitDueReminders(
  record: SessionRecord,
  nowMs: number,
  dependencies: TransitionDependencies,
): SessionRecord {
  const reminders = getDueReminders(record, dependencies, nowMs);
  return appendEntries(record, reminders, nowMs, dependencies.createId);
}

function updateNarration(
  record: SessionRecord,
  nowMs: number,
  dependencies: TransitionDependencies,
  followsPress: boolean,
): SessionRecord {
  const context = createRuleContext(record, dependencies, nowMs);
  const narration = context ? advanceNarration(context, followsPress) : EMPTY_NARRATION;
  return isEqual(narration, record.metadata.narration ?? EMPTY_NARRATION)
    ? record
    : updateMetadata(record, { narration });
}

function applyChange(
  record: SessionRecord,
  { corrected = record, entries: inputs = [], metadata }: Change,
  nowMs: number,
  dependencies: TransitionDependencies,
): SessionRecord {
  const wakesSession = inputs.length === 0 && isSessionIdle(record.state, nowMs);
  const changed = appendEntries(
    updateMetadata(corrected, { ...metadata, changedAtMs: nowMs }),
    wakesSession ? [createResumeInput()] : inputs,
    nowMs,
    dependencies.createId,
  );
  const changesThePast = corrected !== record || inputs.some(({ atMs }) => atMs !== undefined);
  const reconciled = changesThePast ? reconcileReminders(changed, dependencies) : changed;
  return emitDueReminders(reconciled, nowMs, dependencies);
}

/** Logs the reminders that `nowMs` has reached, and lets speech go on. Returns `record` if neither. */
export function advanceTime(
  record: SessionRecord,
  nowMs: number,
  dependencies: TransitionDependencies,
): SessionRecord {
  return updateNarration(emitDueReminders(record, nowMs, dependencies), nowMs, dependencies, false);
}

/** The one path by which a user changes a session, whether it is active or has ended. */
export function applyCommand(
  original: SessionRecord,
  command: Command,
  nowMs: number,
  dependencies: TransitionDependencies,
): { record: SessionRecord; result: CommandResult } {
  const record = emitDueReminders(original, nowMs, dependencies);
  const isAccepted =
    record.state.endedAtMs === null || ENDED_SESSION_COMMANDS.includes(command.type);
  const context = createRuleContext(record, dependencies, nowMs);
  const handleCommand = HANDLERS[command.type] as CommandHandler<Command['type']>;
  const change = isAccepted && handleCommand({ ...dependencies, record, context, nowMs }, command);
  if (!change) return { record, result: 'ignored' };

  const changed = applyChange(record, change, nowMs, dependencies);
  const changesPrompt =
    (changed.log !== record.log && !DETAIL_COMMANDS.includes(command.type)) ||
    'narration' in (change.metadata ?? {}) ||
    changed.metadata.pendingActionId !== record.metadata.pendingActionId;
  return {
    record: updateNarration(changed, nowMs, dependencies, changesPrompt),
    result: change.metadata?.pendingActionId ? 'needs_confirmation' : 'applied',
  };
}
