import type { SessionRecord } from '@/lib/session/record';
import type { SessionState } from '@/lib/session/state';

/** Identifies the checklist on the card. Ticks are cleared when it changes. */
export function getCycleKey({ episode, stepId, cycleCount }: SessionState): string {
  return `${episode.entryId}:${stepId}:${cycleCount}`;
}

export function getCheckedItems({ state, metadata: { checklist } }: SessionRecord): string[] {
  return checklist.cycleKey === getCycleKey(state) ? checklist.checkedItems : [];
}
