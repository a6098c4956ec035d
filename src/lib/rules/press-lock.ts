import { SECOND_MS } from '@/lib/time';
import type { Position } from '@/models/action';

/** How long a control ignores presses after one that was logged. */
export const PRESS_LOCK_MS = SECOND_MS;

/** A grid position, or the name of a control outside the grid. */
export type PressTarget = Position | string;

export interface PressLock {
  target: PressTarget;
  /** Monotonic time. */
  pressedAtMs: number;
}

export function doPositionsOverlap(left: Position, right: Position): boolean {
  return (
    left.row === right.row &&
    left.column < right.column + right.span &&
    right.column < left.column + left.span
  );
}

function isPosition(target: PressTarget): target is Position {
  return typeof target !== 'string';
}

function doTargetsOverlap(left: PressTarget, right: PressTarget): boolean {
  return isPosition(left) && isPosition(right) ? doPositionsOverlap(left, right) : left === right;
}

export function removeExpiredLocks(locks: PressLock[], nowMs: number): PressLock[] {
  return locks.filter(({ pressedAtMs }) => nowMs - pressedAtMs < PRESS_LOCK_MS);
}

/** True for the pressed button, and for any button that has since appeared in its position. */
export function isPressLocked(locks: PressLock[], target: PressTarget, nowMs: number): boolean {
  return removeExpiredLocks(locks, nowMs).some((lock) => doTargetsOverlap(lock.target, target));
}
