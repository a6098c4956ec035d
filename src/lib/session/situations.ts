import type { SituationId } from '@/models/findings';

import type { SessionState } from './state';

/** After heart surgery, this many shocks may follow each other with no CPR cycle between. */
const STACKED_SHOCK_COUNT = 3;

export function isSituationPresent(state: SessionState, id: SituationId): boolean {
  return state.situations[id]?.isPresent ?? false;
}

/** When the situation was last marked or cleared. -Infinity if it never was. */
export function getSituationChangeMs(state: SessionState, id: SituationId): number {
  return state.situations[id]?.atMs ?? -Infinity;
}

/** True after shocks 1 and 2 of an arrest that follows heart surgery. */
export function isStackingShocks(state: SessionState): boolean {
  const { episodeShockCount } = state;
  return (
    isSituationPresent(state, 'heart_surgery') &&
    episodeShockCount > 0 &&
    episodeShockCount < STACKED_SHOCK_COUNT
  );
}

/** True under 30 °C, once the arrest has had its one shock or its stacked shocks. */
export function areShocksDeferred(state: SessionState): boolean {
  return (
    isSituationPresent(state, 'hypothermia') &&
    state.episodeShockCount > 0 &&
    !isStackingShocks(state)
  );
}
