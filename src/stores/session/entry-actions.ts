import { getStepActions } from '@/lib/protocols/steps';
import { createActionInput, getDoseWarning, getOfferedActions } from '@/lib/rules/actions';
import { getEventOptions } from '@/lib/rules/events';
import { createRuleContext } from '@/lib/rules/transition';
import { applyCorrection, getUndoTarget } from '@/lib/session/corrections';
import { createCauseInput, createNoteInput } from '@/lib/session/entry-inputs';
import { type LogEntryInput, updateEntry } from '@/lib/session/record';
import { fillPlaceholders } from '@/lib/text';
import { SECOND_MS } from '@/lib/time';

import type { ActionDependencies } from './dependencies';
import type { EntryActions } from './types';

export function createEntryActions({
  content,
  dispatcher,
  getData,
  setData,
}: ActionDependencies): EntryActions {
  return {
    pressAction(actionId) {
      const state = getData().active?.state;
      const protocol = state && content.protocols[state.protocolId];
      const action =
        protocol && getStepActions(protocol, state.stepId).find(({ id }) => id === actionId);
      if (!action || getData().pendingDose) return 'ignored';

      const result = dispatcher.applyChange(({ record, nowMs }) => {
        const context = createRuleContext(record, content, nowMs);
        const offered =
          context && getOfferedActions(context).find((other) => other.action === action);
        if (!offered || offered.isDisabled) return null;
        const { drugStatus: status } = offered;
        const draft = createActionInput(record.state, action, status);
        const warning = status && getDoseWarning(context, status);
        if (!warning) return [draft];
        setData({
          pendingDose: {
            draft: { ...draft, atMs: nowMs },
            warning,
            status,
            position: action.position,
          },
        });
        return null;
      }, action.position);
      return getData().pendingDose ? 'needs_confirmation' : result;
    },

    confirmDose() {
      const { pendingDose } = getData();
      if (!pendingDose) return;
      dispatcher.applyChange(() => [pendingDose.draft]);
      dispatcher.lockTarget(pendingDose.position);
      setData({ pendingDose: null });
    },

    cancelDose: () => setData({ pendingDose: null }),

    logEvent: (optionId, agoSec, value) =>
      dispatcher.applyChange(({ record, nowMs }) => {
        const option = getEventOptions(content, record.state).find(({ id }) => id === optionId);
        if (!option || (option.valueRange && value === undefined)) return null;
        const draft: LogEntryInput = { ...option.draft };
        if (value !== undefined) draft.text = fillPlaceholders(draft.text, { value });
        return [
          agoSec === 0 ? draft : { ...draft, atMs: nowMs - agoSec * SECOND_MS, timing: 'late' },
        ];
      }, `event:${optionId}`),

    moveEpisodeStart: (agoSec) =>
      dispatcher.applyChange(({ record, nowMs }) => {
        const { entryId, startedAtMs } = record.state.episode;
        const atMs = nowMs - agoSec * SECOND_MS;
        return atMs < startedAtMs
          ? applyCorrection(record, { type: 'retime', entryId, atMs }, nowMs)
          : null;
      }),

    markCause: (cause, status) =>
      void dispatcher.applyChange(({ record }) =>
        record.state.causeStatuses[cause.id] === status ? null : [createCauseInput(cause, status)],
      ),

    addNote(text) {
      const draft = createNoteInput(text);
      return dispatcher.applyChange(
        () => (draft.text === '' ? null : [draft]),
        `note:${draft.text}`,
      );
    },

    undoLast: () =>
      void dispatcher.applyChange(({ record, nowMs }) => {
        const target = getUndoTarget(record, nowMs);
        return target && updateEntry(record, target.entry.id, { undone: true });
      }, 'undo'),

    correctLog: (correction) =>
      dispatcher.applyChange(({ record, nowMs }) => applyCorrection(record, correction, nowMs)),
  };
}
