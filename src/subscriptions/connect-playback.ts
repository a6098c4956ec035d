import { getMetronomeConfig } from '@/lib/metronome';
import type { MetronomeConfig } from '@/models/cues';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { combineSubscriptions, subscribeToSession } from './subscribe-to-session';

/** Synchronizes the beat and background playback with the session, and records their failures. */
export function connectPlayback(app: App): Unsubscribe {
  const { audioCues, appLifecycle } = app.services;
  const { setPlaybackStalled, setSpeechFailing } = app.deviceStore.getState();
  let isRunning = false;
  let playingConfig: MetronomeConfig | null = null;
  let lastCycleStartMs: number | null = null;

  function syncMetronome(config: MetronomeConfig | null, cycleStartMs: number | null): void {
    const previous = playingConfig;
    // A new cycle restarts the track: a continuous one then has no loop boundary before the next
    // rhythm check, and a 30:2 one starts at compression 1. An undo moves the start back, during
    // compressions, and must not interrupt the beat.
    const isNewCycle = cycleStartMs !== null && cycleStartMs > (lastCycleStartMs ?? -Infinity);
    playingConfig = config;
    lastCycleStartMs = cycleStartMs;
    if (!config) {
      if (previous) audioCues.stopMetronome();
    } else if (
      isNewCycle ||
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
    audioCues.subscribeToCues(({ cue, outcome }) => {
      if (cue === 'speech' && isRunning) setSpeechFailing(outcome === 'failed');
    }),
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
      setSpeechFailing(false);
    }),
    () => audioCues.stop(),
  );
}
