import * as v from 'valibot';

import { CLOCK_SKEW_TOLERANCE_MS, type ClockReading, getSkewMs } from '@/lib/clock-change';
import { finiteSchema } from '@/models/primitives';
import { logFailure } from '@/services/log-failure';
import type { Storage } from '@/services/types';

const CLOCK_KEY = 'clock';
/** Below the tolerance, so that accumulated drift never reads as a change at the next launch. */
const MAX_STORED_SKEW_MS = CLOCK_SKEW_TOLERANCE_MS / 4;

const storedReadingSchema = v.object({
  bootId: v.string(),
  wallMs: finiteSchema,
  monotonicMs: finiteSchema,
});

/** A stored reading of both clocks, which reveals a change made while the app was not running. */
interface ClockCheckpoint {
  /** Null unless a reading from the current boot is stored. Does not throw. */
  loadReading(): ClockReading | null;
  /** Writes only if the stored reading is absent or disagrees with `reading`. Does not throw. */
  updateReading(reading: ClockReading): void;
}

/**
 * The reading shares the active session's area, so that an outage affects both. A reading older than
 * the log would have its change applied twice.
 */
export function createClockCheckpoint(storage: Storage, bootId: string | null): ClockCheckpoint {
  let storedReading: ClockReading | null = null;
  let isFailing = false;

  return {
    loadReading() {
      if (bootId === null) return null;
      try {
        const text = storage.openArea('active').getString(CLOCK_KEY);
        const reading = text === undefined ? null : v.parse(storedReadingSchema, JSON.parse(text));
        storedReading = reading?.bootId === bootId ? reading : null;
      } catch (error) {
        logFailure('Loading the clock reading', error);
      }
      return storedReading;
    },
    updateReading(reading) {
      if (bootId === null) return;
      if (storedReading && Math.abs(getSkewMs(storedReading, reading)) <= MAX_STORED_SKEW_MS)
        return;
      try {
        storage.openArea('active').set(CLOCK_KEY, JSON.stringify({ ...reading, bootId }));
        storedReading = reading;
        isFailing = false;
      } catch (error) {
        // Every later call retries the write, so only the first failure is logged.
        if (!isFailing) logFailure('Saving the clock reading', error);
        isFailing = true;
      }
    },
  };
}
