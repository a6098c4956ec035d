import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/lib/time';
import type { Clock } from '@/services/types';

/** Failures closer than this are one outage. It exceeds the gap between two presses in a code. */
const OUTAGE_GAP_MS = 5 * MINUTE_MS;

/** Runs storage jobs synchronously, and keeps those that throw until a retry succeeds. */
export interface StorageState {
  isFailing: boolean;
  /** Replaces any pending job with the same `key`, so that a retry never writes an old value. */
  runJob(key: string, job: () => void): void;
  retryJobs(): void;
}

/** `onOutage` is called at the first failure of each outage. */
export function createStorageStore(clock: Clock, onOutage: () => void): StoreApi<StorageState> {
  const pendingJobs = new Map<string, () => void>();
  let lastFailureMs = -Infinity;

  function recordFailure(): void {
    const nowMs = clock.getMonotonicTimeMs();
    const startsOutage = pendingJobs.size === 0 && nowMs - lastFailureMs >= OUTAGE_GAP_MS;
    lastFailureMs = nowMs;
    if (startsOutage) onOutage();
  }

  return createStore<StorageState>((set, get) => ({
    isFailing: false,
    runJob(key, job) {
      try {
        job();
        pendingJobs.delete(key);
      } catch {
        recordFailure();
        pendingJobs.set(key, job);
      }
      const isFailing = pendingJobs.size > 0;
      if (isFailing !== get().isFailing) set({ isFailing });
    },
    retryJobs() {
      for (const key of [...pendingJobs.keys()]) {
        const job = pendingJobs.get(key);
        if (job) get().runJob(key, job);
      }
    },
  }));
}
