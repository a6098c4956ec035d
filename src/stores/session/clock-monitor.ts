import { type ClockReading, getClockChangeMs } from '@/lib/clock-change';
import type { Services } from '@/services/types';
import { createClockCheckpoint } from '@/stores/device/clock-checkpoint';

export interface ClockMonitor {
  /**
   * The wall time, and how far the device's clock was moved since the previous call. The first call
   * of a launch compares with the last call of the previous launch, unless the device has rebooted.
   */
  readClock(): { wallMs: number; clockChangeMs: number };
}

export function createClockMonitor({ clock, storage }: Services): ClockMonitor {
  const checkpoint = createClockCheckpoint(storage, clock.getBootId());
  let lastReading: ClockReading | null = null;

  return {
    readClock() {
      const previous = lastReading ?? checkpoint.loadReading();
      const reading = { wallMs: clock.getWallTimeMs(), monotonicMs: clock.getMonotonicTimeMs() };
      lastReading = reading;
      checkpoint.updateReading(reading);
      return {
        wallMs: reading.wallMs,
        clockChangeMs: previous ? getClockChangeMs(previous, reading) : 0,
      };
    },
  };
}
