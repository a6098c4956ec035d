import {
  type AudioPlayer,
  type AudioSource,
  type AudioStatus,
  createAudioPlayer,
} from 'expo-audio';

import { logFailure } from '@/services/log-failure';

export const STATUS_INTERVAL_MS = 500;

export interface PlayerHandle {
  player: AudioPlayer;
  /**
   * Reads the player's live state. A status event cannot replace this: it also reports
   * `playing: false` while the player loads, and may predate the last `play()`.
   */
  isPaused(): boolean;
  /** Stops playback and status events, and frees the player. Does not throw. */
  close(): void;
}

export function openPlayer(
  source: AudioSource,
  onStatus: (status: AudioStatus) => void,
): PlayerHandle {
  const player = createAudioPlayer(source, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the audio session when a player stops, which cuts off speech.
    keepAudioSessionActive: true,
  });
  const subscription = player.addListener('playbackStatusUpdate', onStatus);

  return {
    player,
    isPaused: () => player.paused && !player.isBuffering,
    close() {
      try {
        subscription.remove();
        player.pause();
        // Android keeps a released player in the module's registry unless it is removed.
        player.remove();
        player.release();
      } catch (error) {
        logFailure('Releasing an audio player', error);
      }
    },
  };
}
