import { IM_EPINEPHRINE_ID } from '@/models/clinical';

import type { SessionState } from './state';
import type { TimedEntry } from './timeline';

/** A reaction that outlasts this many IM doses is refractory. */
const REFRACTORY_DOSE_COUNT = 2;

/** Applies an entry that is dated in a reaction. */
export function applyReactionEntry(state: SessionState, { entry, atMs }: TimedEntry): void {
  const isDose = entry.effects?.dose?.drugId === IM_EPINEPHRINE_ID;
  const isNotImproving = entry.effects?.stepId === 'refractory';
  if (!isDose && !isNotImproving) return;

  if (state.reactionDoseCount >= REFRACTORY_DOSE_COUNT) state.stepId = 'refractory';
  else if (isDose) state.stepId = 'support';
  if (isDose) state.reactionDoseCount += 1;
  state.notImprovingAtMs = isDose ? null : atMs;
}
