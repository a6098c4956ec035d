import { MAX_BPM, MIN_BPM } from '@/models/settings';

import { MINUTE_MS } from './time';

export const MIN_TAP_COUNT = 5;
/** Older taps are dropped, so that the rate follows a compressor who corrects it. */
const MAX_TAP_COUNT = 10;
/** A shorter interval, over 240/min, is a double tap. */
const MIN_INTERVAL_MS = 250;
/** A longer interval is a pause, such as the two breaths of 30:2. */
const MAX_INTERVAL_MS = 2000;
/** An interval that differs from the median by a larger fraction spans a missed or an extra tap. */
const MAX_DEVIATION = 0.3;

/** Ignores a double tap, and starts a new measurement after a pause. */
export function addTap(tapTimesMs: number[], timeMs: number): number[] {
  const intervalMs = timeMs - (tapTimesMs.at(-1) ?? -Infinity);
  if (intervalMs < 0 || intervalMs > MAX_INTERVAL_MS) return [timeMs];
  return intervalMs < MIN_INTERVAL_MS ? tapTimesMs : [...tapTimesMs, timeMs].slice(-MAX_TAP_COUNT);
}

/** Compressions per minute. Null with too few taps, or unless most intervals are regular. */
export function measureRate(tapTimesMs: number[]): number | null {
  if (tapTimesMs.length < MIN_TAP_COUNT) return null;
  const intervalsMs = tapTimesMs
    .slice(1)
    .map((timeMs, index) => timeMs - (tapTimesMs[index] ?? timeMs))
    .sort((left, right) => left - right);
  const medianMs = intervalsMs[Math.floor(intervalsMs.length / 2)] ?? 0;
  const regularMs = intervalsMs.filter(
    (intervalMs) => Math.abs(intervalMs - medianMs) <= medianMs * MAX_DEVIATION,
  );
  if (regularMs.length <= intervalsMs.length / 2) return null;
  const totalMs = regularMs.reduce((sumMs, intervalMs) => sumMs + intervalMs);
  return Math.round((MINUTE_MS * regularMs.length) / totalMs);
}

export function getRateAdvice(rate: number): 'faster' | 'slower' | 'right' {
  if (rate < MIN_BPM) return 'faster';
  return rate > MAX_BPM ? 'slower' : 'right';
}
