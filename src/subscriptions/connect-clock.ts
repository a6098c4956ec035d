import { SECOND_MS } from '@/lib/time';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { combineSubscriptions } from './subscribe-to-session';

const TICK_INTERVAL_MS = 250;

/**
 * Advances the session's time on an interval. Android stops JS timers in the background, so playback
 * status events and the return to the foreground advance it too.
 */
export function connectClock({
  services,
  sessionStore,
  storageStore,
  deviceStore,
}: App): Unsubscribe {
  const { audioCues, appLifecycle, clock } = services;
  let lastPollMs = -Infinity;
  let interval: ReturnType<typeof setInterval> | undefined;

  function handleTick(): void {
    sessionStore.getState().processDueReminders();
    if (clock.getMonotonicTimeMs() - lastPollMs < SECOND_MS) return;
    lastPollMs = clock.getMonotonicTimeMs();
    storageStore.getState().retryJobs();
    if (sessionStore.getState().active) deviceStore.getState().readAudioOutput();
  }

  function stopInterval(): void {
    clearInterval(interval);
    interval = undefined;
  }

  function syncInterval(): void {
    const isNeeded = sessionStore.getState().active !== null || storageStore.getState().isFailing;
    if (isNeeded) interval ??= setInterval(handleTick, TICK_INTERVAL_MS);
    else stopInterval();
  }

  syncInterval();
  return combineSubscriptions(
    sessionStore.subscribe(syncInterval),
    storageStore.subscribe(syncInterval),
    audioCues.subscribe(handleTick),
    appLifecycle.subscribe(handleTick),
    stopInterval,
  );
}
