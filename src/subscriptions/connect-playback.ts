import { getMetronomeConfig } from '@/lib/metronome';
import type { MetronomeConfig } from '@/models/cues';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { combineSubscriptions, subscribeToSession } from './subscribe-to-session';

/** Keeps the beat and background playback in step with the session. */
export function connectPlayback(app: App): Unsubscribe {
  const { audioCues, appLifecycle } = app.services;
  const { setPlaybackStalled } = app.deviceStore.getState();
  let isRunning = false;
  let playingConfig: MetronomeConfig | null = null;
  let lastCycleStartMs: number | null = null;

  function syncMetronome(config: MetronomeConfig | null, cycleStartMs: number | null): void {
    const previous = playingConfig;
    // A new cycle must start at compression 1, never in the pause for breaths.
    const restartsCount =
      config?.breathPattern === 'thirty_to_two' && cycleStartMs !== lastCycleStartMs;
    playingConfig = config;
    lastCycleStartMs = cycleStartMs;
    if (!config) {
      if (previous) audioCues.stopMetronome();
    } else if (
      restartsCount ||
      config.sound !== previous?.sound ||
      config.breathPattern !== previous.breathPattern
    ) {
      audioCues.startMetronome(config);
    } else if (config.bpm !== previous.bpm) {
      audioCues.setMetronomeRate(config.bpm);
    }
  }

  audioCues.prepare();
  return combineSubscriptions(
    audioCues.subscribe(({ isStalled }) => setPlaybackStalled(isStalled)),
    appLifecycle.subscribe((isActive) => {
      if (isActive) audioCues.repairPlayback();
    }),
    subscribeToSession(app, ({ record, settings }) => {
      syncMetronome(
        record && getMetronomeConfig(record, settings),
        record?.state.cprStartedAtMs ?? null,
      );
      if (isRunning === (record !== null)) return;
      isRunning = record !== null;
      if (isRunning) return audioCues.startBackgroundPlayback();
      audioCues.stop();
      setPlaybackStalled(false);
    }),
    () => audioCues.stop(),
  );
}
