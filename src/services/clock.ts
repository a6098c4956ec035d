import type { Clock } from './types';

export function createClock(): Clock {
  return {
    getWallTimeMs: () => Date.now(),
    getMonotonicTimeMs: () => performance.now(),
  };
}
