import { CLOCK_SKEW_TOLERANCE_MS } from '@/lib/clock-change';
import { createClockChangeInput } from '@/lib/session/entry-inputs';
import { appendEntries, getLastChangedAtMs, type SessionRecord } from '@/lib/session/record';

import { advanceTime } from './apply-command';
import type { TransitionDependencies } from './types';

/** The session's time at `wallMs`. It never precedes the last change. */
export function getSessionTimeMs(record: SessionRecord, wallMs: number): number {
  return Math.max(wallMs + record.state.clockOffsetMs, getLastChangedAtMs(record));
}

/** Reads the session's time, and logs and cancels a change of `clockChangeMs` to the device's clock. */
export function synchronizeClock(
  record: SessionRecord,
  { wallMs, clockChangeMs }: { wallMs: number; clockChangeMs: number },
  dependencies: TransitionDependencies,
): { record: SessionRecord; nowMs: number } {
  const nowMs = getSessionTimeMs(record, wallMs - clockChangeMs);
  // A time before the last change means that the clock was set back while nothing observed it.
  const lagMs = nowMs - (wallMs - clockChangeMs + record.state.clockOffsetMs);
  const changeMs = clockChangeMs - (lagMs > CLOCK_SKEW_TOLERANCE_MS ? lagMs : 0);
  if (changeMs === 0) return { record, nowMs };

  const advanced = advanceTime(record, nowMs, dependencies);
  const entries = [createClockChangeInput(changeMs)];
  return { record: appendEntries(advanced, entries, nowMs, dependencies.createId), nowMs };
}
