import { clampBpm } from '@/lib/metronome';
import { getCheckedItems, getCycleKey } from '@/lib/prompts/checklist';
import { getReminderSchedule, isSessionIdle } from '@/lib/rules/reminders';
import { createRuleContext } from '@/lib/rules/transition';
import { createModeDraft, createSkipDraft } from '@/lib/session/drafts';
import { updateExtras } from '@/lib/session/record';

import type { ActionDependencies } from './dependencies';
import type { ControlActions } from './types';

export function createControlActions({ content, runner }: ActionDependencies): ControlActions {
  return {
    // An entry would resume an idle session without asking.
    setMode: (mode) =>
      void runner.applyChange(({ record: { state }, nowMs }) =>
        state.mode === mode || isSessionIdle(state, nowMs) ? null : [createModeDraft(mode)],
      ),

    toggleChecklistItem: (item) =>
      void runner.applyChange(({ record }) => {
        const items = getCheckedItems(record);
        const checkedItems = items.includes(item)
          ? items.filter((other) => other !== item)
          : [...items, item];
        return updateExtras(record, {
          checklist: { cycleKey: getCycleKey(record.state), checkedItems },
        });
      }),

    toggleMetronome: () =>
      void runner.applyChange(({ record }) => {
        const { metronome } = record.extras;
        return updateExtras(record, { metronome: { ...metronome, isPaused: !metronome.isPaused } });
      }),

    nudgeMetronome: (deltaBpm) =>
      void runner.applyChange(({ record }) => {
        const { metronome } = record.extras;
        return updateExtras(record, {
          metronome: { ...metronome, bpm: clampBpm(metronome.bpm + deltaBpm) },
        });
      }),

    skipAhead() {
      runner.applyChange(({ record, nowMs }) => {
        const context = record.state.isPractice ? createRuleContext(record, content, nowMs) : null;
        const [nextReminder] = context ? getReminderSchedule(context) : [];
        return nextReminder ? [createSkipDraft(nextReminder.dueAtMs - nowMs)] : null;
      }, 'skip');
      // The skip takes effect at the next reading of the clock.
      runner.applyChange(() => null);
    },
  };
}
