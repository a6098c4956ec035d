import { createStore, type StoreApi } from 'zustand/vanilla';

/** Runs storage jobs synchronously, and keeps those that throw until a retry succeeds. */
export interface StorageState {
  isFailing: boolean;
  /** Replaces any pending job with the same `key`, so that a retry never writes an old value. */
  runJob(key: string, job: () => void): void;
  retryJobs(): void;
}

/** `onOutage` is called once for each unbroken period with pending jobs. */
export function createStorageStore(onOutage: () => void): StoreApi<StorageState> {
  const pendingJobs = new Map<string, () => void>();

  return createStore<StorageState>((set, get) => ({
    isFailing: false,
    runJob(key, job) {
      try {
        job();
        pendingJobs.delete(key);
      } catch {
        pendingJobs.set(key, job);
      }
      const isFailing = pendingJobs.size > 0;
      if (isFailing === get().isFailing) return;
      set({ isFailing });
      if (isFailing) onOutage();
    },
    retryJobs() {
      for (const key of [...pendingJobs.keys()]) {
        const job = pendingJobs.get(key);
        if (job) get().runJob(key, job);
      }
    },
  }));
}
