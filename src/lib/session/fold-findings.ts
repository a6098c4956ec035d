import { reviseShockRequest } from './fold-arrest';
import { isSituationPresent } from './situations';
import type { SessionState } from './state';
import type { TimedEntry } from './timeline';

/** Applies a cause, an option or a situation, in any phase. */
export function applyFindings(state: SessionState, { entry, atMs }: TimedEntry): void {
  const { cause, optionId, situation } = entry.effects ?? {};
  if (cause) {
    state.causeStatuses[cause.id] = cause.status;
    state.causeVariants[cause.id] = cause.variant;
  }
  if (optionId) state.optionTimesMs[optionId] = atMs;
  if (situation && situation.isPresent !== isSituationPresent(state, situation.id)) {
    state.situations[situation.id] = { isPresent: situation.isPresent, atMs };
    reviseShockRequest(state, atMs);
  }
}
