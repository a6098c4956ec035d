import type { SessionState } from '@/lib/session/state';

import type { DosePlan } from './types';

export const NOT_OFFERED: DosePlan = {
  isOffered: false,
  window: null,
  awaitedShockNumber: null,
  hasAlternativeDose: false,
};
export const OFFERED: DosePlan = { ...NOT_OFFERED, isOffered: true };

/** The number that the log will give to the shock that is `remainingCount` shocks from now. */
export function getFutureShockNumber(state: SessionState, remainingCount: number): number {
  return state.shockTimesMs.length + remainingCount;
}
