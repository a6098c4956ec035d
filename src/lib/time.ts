import { format } from 'date-fns/format';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

export function addSeconds(timeMs: number, seconds: number): number {
  return timeMs + seconds * SECOND_MS;
}

export function toIsoTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** The difference of the two clock readings as displayed, so that clock and elapsed times agree. */
export function getElapsedSec(fromMs: number, toMs: number): number {
  return Math.max(0, Math.floor(toMs / SECOND_MS) - Math.floor(fromMs / SECOND_MS));
}

/** Rounds down, so that a timer never shows a threshold before it is reached. */
export function getSecondsSince(startMs: number, nowMs: number): number {
  return Math.max(0, Math.floor((nowMs - startMs) / SECOND_MS));
}

/** Rounds up, so that a countdown shows 0 only once `deadlineMs` is reached. */
export function getSecondsUntil(deadlineMs: number, nowMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}

/** `m:ss`. Minutes continue past 59. */
export function formatTimer(totalSec: number): string {
  return `${Math.floor(totalSec / 60)}:${String(totalSec % 60).padStart(2, '0')}`;
}

/** `mm:ss`. Minutes continue past 59. */
export function formatElapsed(totalSec: number): string {
  return formatTimer(totalSec).padStart(5, '0');
}

/** Local `HH:mm:ss`. */
export function formatClockTime(timeMs: number): string {
  return format(timeMs, 'HH:mm:ss');
}
