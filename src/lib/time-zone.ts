import type { TimeZone } from '@/models/time-zone';

import { MINUTE_MS } from './time';

/** The times of a session are taken to lie within this many minutes of its start. */
const WINDOW_MIN = 7 * 24 * 60;

/** The zone around `timeMs`, with the minute at which its offset changes, if it does. */
export function captureTimeZone(
  timeMs: number,
  getUtcOffsetMin: (timeMs: number) => number,
): TimeZone {
  const getOffsetMin = (minute: number): number => getUtcOffsetMin(minute * MINUTE_MS);
  let before = Math.floor(timeMs / MINUTE_MS) - WINDOW_MIN;
  let after = before + 2 * WINDOW_MIN;
  const offsetMin = getOffsetMin(before);
  if (getOffsetMin(after) === offsetMin) return { offsetMin };

  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (getOffsetMin(middle) === offsetMin) before = middle;
    else after = middle;
  }
  return { offsetMin, transition: { atMs: after * MINUTE_MS, offsetMin: getOffsetMin(after) } };
}
