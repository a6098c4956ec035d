import { SECOND_MS } from './time';

export const CLOCK_SKEW_TOLERANCE_MS = 2 * SECOND_MS;

export interface ClockReading {
  wallMs: number;
  /** Includes the time spent asleep. */
  monotonicMs: number;
}

/** How much further the wall clock advanced than the monotonic one, between readings of one boot. */
export function getSkewMs(previous: ClockReading, current: ClockReading): number {
  const wallDeltaMs = current.wallMs - previous.wallMs;
  return Math.round(wallDeltaMs - (current.monotonicMs - previous.monotonicMs));
}

/** Returns how far the device's clock was moved between two readings of one boot, or 0. */
export function getClockChangeMs(previous: ClockReading, current: ClockReading): number {
  const skewMs = getSkewMs(previous, current);
  return Math.abs(skewMs) <= CLOCK_SKEW_TOLERANCE_MS ? 0 : skewMs;
}
