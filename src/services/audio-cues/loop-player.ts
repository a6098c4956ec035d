import type { AudioSource, AudioStatus } from 'expo-audio';

import { logFailure } from '@/services/log-failure';

import { openPlayer, type PlayerHandle, STATUS_INTERVAL_MS } from './player-handle';

/** Consecutive failures after which a loop counts as stalled. */
const STALL_FAILURE_COUNT = 3;
/** How long a loop may go without a status event. Also the retry interval of a stalled loop. */
const STATUS_TIMEOUT_MS = 3 * STATUS_INTERVAL_MS;
/** Native players report the rate as a 32-bit float. One beat per minute is 0.009. */
const RATE_TOLERANCE = 0.001;

export interface LoopOptions {
  source: AudioSource;
  initialRate?: number;
  /** When set, the player owns the lock screen's media controls under this title. */
  lockScreenTitle?: string;
}

/** No method throws. */
export interface LoopPlayer {
  /** The last reported position, or null while the loop is not known to be playing. */
  getPositionSec(): number | null;
  isStalled(): boolean;
  setRate(rate: number): void;
  /** Reads the player's state, and restarts playback or restores the rate if necessary. */
  repair(): void;
  /** Calls `repair` if status events have stopped. Otherwise makes no call to the player. */
  repairIfTimedOut(): void;
  stop(): void;
}

/** Loops `source` natively and keeps it playing. `onUpdate` follows each processed status event. */
export function startLoop(
  { source, initialRate = 1, lockScreenTitle }: LoopOptions,
  onUpdate: () => void,
): LoopPlayer {
  let handle: PlayerHandle | null = null;
  let rate = initialRate;
  let positionSec: number | null = null;
  let failureCount = 0;
  let lastActivityMs = 0;

  const isStalled = (): boolean => failureCount >= STALL_FAILURE_COUNT;

  // An exception stalls the loop at once: no status event follows one to trigger another attempt.
  function runGuarded(operation: () => void): void {
    try {
      operation();
    } catch (error) {
      logFailure('Looped playback', error);
      positionSec = null;
      failureCount = STALL_FAILURE_COUNT;
    }
  }

  function closePlayer(): void {
    handle?.close();
    handle = null;
  }

  function play(): void {
    lastActivityMs = performance.now();
    if (handle === null) {
      handle = openPlayer(source, handleStatus);
      if (lockScreenTitle !== undefined) {
        const metadata = { title: lockScreenTitle };
        handle.player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      }
    } else if (handle.player.currentStatus.playbackState === 'idle') {
      // A STOP from a headset or a car leaves Android's player idle, where play() has no effect.
      // A new source prepares it again. A new player would lose the foreground service.
      handle.player.replace(source);
    }
    const { player } = handle;
    // iOS selects the pitch algorithm in setPlaybackRate and copies it to the next iteration when
    // loop is set, so the order matters. Pitch correction weakens clicks by up to 13 dB on Android.
    player.shouldCorrectPitch = false;
    player.setPlaybackRate(rate);
    player.loop = true;
    player.play();
  }

  function recordPlaying(status: AudioStatus): void {
    positionSec = status.currentTime;
    lastActivityMs = performance.now();
    // A player can report `playing` at position 0 and then fail to decode.
    if (status.currentTime > 0) failureCount = 0;
    // iOS resumes at rate 1 after a phone call.
    if (Math.abs(status.playbackRate - rate) > RATE_TOLERANCE) handle?.player.setPlaybackRate(rate);
  }

  function recordFailure(): void {
    positionSec = null;
    failureCount += 1;
  }

  // Each attempt can emit another failure event, so a stalled loop waits for its timeout instead.
  function restartAfterEvent(): void {
    recordFailure();
    if (!isStalled()) play();
  }

  function handleStatus(status: AudioStatus): void {
    if (status.error || status.mediaServicesDidReset) {
      // Neither a failed player nor one that a reset has rebuilt can resume with its settings.
      closePlayer();
      runGuarded(restartAfterEvent);
    } else if (status.playing) {
      runGuarded(() => recordPlaying(status));
    } else if (handle?.isPaused()) {
      runGuarded(restartAfterEvent);
    } else {
      return;
    }
    onUpdate();
  }

  function repair(): void {
    lastActivityMs = performance.now();
    runGuarded(() => {
      const status = handle?.player.currentStatus;
      if (status?.playing) {
        recordPlaying(status);
      } else {
        recordFailure();
        play();
      }
    });
  }

  runGuarded(play);

  return {
    getPositionSec: () => positionSec,
    isStalled,
    setRate(nextRate) {
      rate = nextRate;
      runGuarded(() => handle?.player.setPlaybackRate(rate));
    },
    repair,
    repairIfTimedOut() {
      if (performance.now() - lastActivityMs >= STATUS_TIMEOUT_MS) repair();
    },
    stop: closePlayer,
  };
}
