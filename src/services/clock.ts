import { getDeviceSupport } from './device-support';
import type { Clock } from './types';

export function createClock(): Clock {
  const deviceSupport = getDeviceSupport();
  return {
    getWallTimeMs: () => Date.now(),
    // performance.now() stops while the device sleeps.
    getMonotonicTimeMs: () => deviceSupport.getTimeSinceBootMs(),
    getBootId: () => deviceSupport.getBootId(),
    getUtcOffsetMin: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
  };
}
