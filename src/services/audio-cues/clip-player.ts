import type { AudioSource } from 'expo-audio';

import { logFailure } from '@/services/log-failure';
import type { CueEvent } from '@/services/types';

import { openPlayer, type PlayerHandle } from './player-handle';

/** Ends a clip whose player reports neither completion nor failure. Longer than every clip. */
const CLIP_TIMEOUT_MS = 3_000;

interface ClipPlayer {
  /** Plays `source` once, replacing any current clip. Does not throw. */
  play(source: AudioSource): void;
  stop(): void;
  /** Resolves when no clip is playing. */
  waitUntilIdle(): Promise<void>;
}

/** Each clip gets a new player, which no earlier interruption or audio reset can have affected. */
export function createClipPlayer(onOutcome?: (outcome: CueEvent['outcome']) => void): ClipPlayer {
  let handle: PlayerHandle | null = null;
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const idleCallbacks: (() => void)[] = [];

  function closePlayer(): void {
    clearTimeout(timeout);
    handle?.close();
    handle = null;
  }

  function stop(): void {
    closePlayer();
    idleCallbacks.splice(0).forEach((callback) => callback());
  }

  return {
    play(source) {
      closePlayer();
      let hasStarted = false;
      try {
        handle = openPlayer(source, ({ playing, didJustFinish, error }) => {
          if (error) {
            onOutcome?.('failed');
          } else if (!hasStarted && (playing || didJustFinish)) {
            hasStarted = true;
            onOutcome?.('started');
          }
          if (didJustFinish || error || (!playing && handle?.isPaused())) stop();
        });
        handle.player.play();
        timeout = setTimeout(stop, CLIP_TIMEOUT_MS);
      } catch (error) {
        logFailure('Clip playback', error);
        onOutcome?.('failed');
        stop();
      }
    },
    stop,
    waitUntilIdle: () =>
      new Promise((resolve) => {
        if (handle === null) resolve();
        else idleCallbacks.push(resolve);
      }),
  };
}
