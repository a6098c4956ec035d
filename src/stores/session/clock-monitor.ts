import { type ClockReading, getClockChangeMs } from '@/lib/clock-change';
import type { Services } from '@/services/types';

export interface ClockMonitor {
  /** The wall time, and how far the device's clock was moved since the previous call. */
  readClock(): { wallMs: number; clockChangeMs: number };
}

export function createClockMonitor({ clock, appLifecycle }: Services): ClockMonitor {
  const createReading = (): ClockReading => ({
    wallMs: clock.getWallTimeMs(),
    monotonicMs: clock.getMonotonicTimeMs(),
    isAppActive: appLifecycle.isActive(),
  });
  let lastReading = createReading();

  return {
    readClock() {
      const reading = createReading();
      const clockChangeMs = getClockChangeMs(lastReading, reading);
      lastReading = reading;
      return { wallMs: reading.wallMs, clockChangeMs };
    },
  };
}
