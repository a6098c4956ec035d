import { SECOND_MS } from './time';

export const CLOCK_SKEW_TOLERANCE_MS = 2 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  monotonicMs: number;
  isAppActive: boolean;
}

/** Returns how far the device's clock was moved between two readings, or 0. */
export function getClockChangeMs(previous: ClockReading, current: ClockReading): number {
  const wallDeltaMs = current.wallMs - previous.wallMs;
  const skewMs = Math.round(wallDeltaMs - (current.monotonicMs - previous.monotonicMs));
  if (Math.abs(skewMs) <= CLOCK_SKEW_TOLERANCE_MS) return 0;
  // The monotonic clock stops during sleep, which is indistinguishable from a forward change.
  const mayHaveSlept = !previous.isAppActive || !current.isAppActive;
  return skewMs > 0 && mayHaveSlept ? 0 : skewMs;
}
