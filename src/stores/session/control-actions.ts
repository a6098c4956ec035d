import { clampBpm } from '@/lib/metronome';
import { getCheckedItems, getCycleKey } from '@/lib/prompts/checklist';
import { getReminderSchedule, isSessionIdle } from '@/lib/rules/reminders';
import { createRuleContext } from '@/lib/rules/transition';
import { createModeInput, createSkipInput } from '@/lib/session/entry-inputs';
import { updateMetadata } from '@/lib/session/record';

import type { ActionDependencies } from './dependencies';
import type { ControlActions } from './types';

export function createControlActions({ content, dispatcher }: ActionDependencies): ControlActions {
  return {
    // An entry would resume an idle session without asking.
    setMode: (mode) =>
      void dispatcher.applyChange(({ record: { state }, nowMs }) =>
        state.mode === mode || isSessionIdle(state, nowMs) ? null : [createModeInput(mode)],
      ),

    toggleChecklistItem: (item) =>
      void dispatcher.applyChange(({ record }) => {
        const items = getCheckedItems(record);
        const checkedItems = items.includes(item)
          ? items.filter((other) => other !== item)
          : [...items, item];
        return updateMetadata(record, {
          checklist: { cycleKey: getCycleKey(record.state), checkedItems },
        });
      }),

    toggleMetronome: () =>
      void dispatcher.applyChange(({ record }) => {
        const { metronome } = record.metadata;
        return updateMetadata(record, {
          metronome: { ...metronome, isPaused: !metronome.isPaused },
        });
      }),

    adjustMetronomeRate: (deltaBpm) =>
      void dispatcher.applyChange(({ record }) => {
        const { metronome } = record.metadata;
        return updateMetadata(record, {
          metronome: { ...metronome, bpm: clampBpm(metronome.bpm + deltaBpm) },
        });
      }),

    skipAhead() {
      dispatcher.applyChange(({ record, nowMs }) => {
        const context = record.state.isPractice ? createRuleContext(record, content, nowMs) : null;
        const [nextReminder] = context ? getReminderSchedule(context) : [];
        return nextReminder ? [createSkipInput(nextReminder.dueAtMs - nowMs)] : null;
      }, 'skip');
      // The skip takes effect at the next reading of the clock.
      dispatcher.applyChange(() => null);
    },
  };
}
