import type { TimeZone } from '@/models/time-zone';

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

/** A date whose UTC fields are the clock's reading in `zone`, or in the device's zone without one. */
function toWallDate(timeMs: number, zone: TimeZone | undefined): Date {
  const current = zone?.transition && timeMs >= zone.transition.atMs ? zone.transition : zone;
  const offsetMin = current?.offsetMin ?? -new Date(timeMs).getTimezoneOffset();
  return new Date(timeMs + offsetMin * MINUTE_MS);
}

/** `HH:mm:ss` in `zone`, or in the device's zone without one. */
export function formatClockTime(timeMs: number, zone: TimeZone | undefined): string {
  return toWallDate(timeMs, zone).toISOString().slice(11, 19);
}

/** `HH:mm` in `zone`, or in the device's zone without one. */
export function formatClockMinute(timeMs: number, zone: TimeZone | undefined): string {
  return formatClockTime(timeMs, zone).slice(0, 5);
}

/** Local noon of the date that `timeMs` has in `zone`, for the date-fns functions of a date. */
export function getCalendarDay(timeMs: number, zone: TimeZone | undefined): Date {
  const date = toWallDate(timeMs, zone);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), 12);
}

/** `yyyy-MM-dd HH:mm:ss` in `zone`, or in the device's zone without one. */
export function formatDateTime(timeMs: number, zone: TimeZone | undefined): string {
  return toWallDate(timeMs, zone).toISOString().slice(0, 19).replace('T', ' ');
}
