import { MINUTE_MS } from '@/lib/time';
import type { Outcome } from '@/models/clinical';

import type { SessionRecord } from './record';
import { hasArrested, isUserEntry, type SessionState } from './state';

/** A session with no entry for this long is silent until the next press. */
const IDLE_TIMEOUT_MS = 120 * MINUTE_MS;
const REOPEN_WINDOW_MS = 30 * MINUTE_MS;

export function getIdleDeadlineMs(state: SessionState): number {
  return state.lastActivityAtMs + IDLE_TIMEOUT_MS;
}

export function isSessionIdle(state: SessionState, nowMs: number): boolean {
  return state.endedAtMs === null && nowMs >= getIdleDeadlineMs(state);
}

/** The time of the latest action or note, which no end can precede. */
export function getLatestEntryAtMs({ log }: SessionRecord): number {
  return log.reduce(
    (latestMs, entry) =>
      isUserEntry(entry) && !entry.undone ? Math.max(latestMs, Date.parse(entry.at)) : latestMs,
    -Infinity,
  );
}

/** When a session that was left open is taken to have ended. */
export function getLastEntryEndMs(record: SessionRecord): number {
  const { lastActivityAtMs, episode } = record.state;
  return Math.max(lastActivityAtMs, episode.startedAtMs, getLatestEntryAtMs(record));
}

export function getOutcomeChoices(state: SessionState): Outcome[] {
  return [
    ...(state.protocolIds[0] === 'anaphylaxis' ? (['stabilized'] as const) : []),
    ...(hasArrested(state) ? (['rosc'] as const) : []),
    'terminated',
    'transferred',
  ];
}

/** The window counts from the press of "End code", even if the end is dated earlier. */
export function canReopenSession(state: SessionState, nowMs: number): boolean {
  const end = state.phaseChanges.at(-1);
  if (state.endedAtMs === null || !end) return false;
  return nowMs - Math.max(end.atMs, end.recordedAtMs) < REOPEN_WINDOW_MS;
}
