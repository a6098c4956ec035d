import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { AudioPlayerOptions, AudioStatus } from 'expo-audio';
import type { SpeechOptions } from 'expo-speech';

import type * as AudioCuesModule from '@/services/audio-cues';
import type { CueEvent, PlaybackStatus } from '@/services/types';

const SOUNDS_DIRECTORY = path.join(__dirname, '../../../assets/sounds');

interface Faults {
  /** Thrown by createAudioPlayer. */
  createError: Error | null;
  /** Thrown by play(), as on iOS when the audio session cannot be activated. */
  playError: Error | null;
  /** play() returns and the player stays paused, with no status event. */
  isPlayIgnored: boolean;
}

/** Models the state and status events of a native expo-audio player. */
export class FakePlayer {
  loop = false;
  shouldCorrectPitch = true;
  paused = true;
  isBuffering = false;
  playbackRate = 1;
  currentTime = 0;
  playbackState = 'ready';
  isReleased = false;
  isActiveForLockScreen = false;
  /** Every method call and property access made by the adapter, in order. */
  readonly accesses: string[] = [];
  private readonly listeners = new Set<(status: Partial<AudioStatus>) => void>();

  constructor(
    readonly fileName: string,
    readonly options: AudioPlayerOptions,
    private readonly faults: Faults,
  ) {}

  get currentStatus(): Partial<AudioStatus> {
    const { currentTime, playbackRate, playbackState, paused, isBuffering } = this;
    const playing = !paused && !isBuffering;
    return { playing, currentTime, playbackRate, playbackState, error: null };
  }

  addListener(_eventName: string, listener: (status: Partial<AudioStatus>) => void) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  play() {
    if (this.faults.playError) throw this.faults.playError;
    if (!this.faults.isPlayIgnored && this.playbackState !== 'idle') this.paused = false;
  }

  replace() {
    this.playbackState = 'ready';
    this.currentTime = 0;
  }

  pause() {
    this.paused = true;
  }

  setPlaybackRate(rate: number) {
    this.playbackRate = Math.fround(rate);
  }

  setActiveForLockScreen(isActive: boolean) {
    this.isActiveForLockScreen = isActive;
  }

  remove() {
    this.listeners.clear();
  }

  release() {
    this.isReleased = true;
  }

  emitStatus(overrides: Partial<AudioStatus> = {}) {
    this.listeners.forEach((listener) => listener({ ...this.currentStatus, ...overrides }));
  }

  /** Advances by one status interval, if the player is playing. */
  emitProgress() {
    if (this.paused) return;
    this.currentTime += 0.5;
    this.emitStatus();
  }

  /** Pauses the player as the system does for a call or a disconnected output. */
  emitInterruption() {
    this.paused = true;
    this.emitStatus();
  }

  /** Stops the player as Android does for a headset's or a car's STOP command. */
  emitStop() {
    this.playbackState = 'idle';
    this.emitInterruption();
  }

  emitCompletion() {
    this.paused = true;
    this.emitStatus({ didJustFinish: true });
  }
}

function recordAccesses(player: FakePlayer): FakePlayer {
  return new Proxy(player, {
    get(target, key) {
      target.accesses.push(String(key));
      const value: unknown = Reflect.get(target, key);
      return typeof value === 'function' ? value.bind(target) : value;
    },
    set(target, key, value) {
      target.accesses.push(String(key));
      return Reflect.set(target, key, value);
    },
  });
}

/** Loads the real adapter over fakes of expo-audio and expo-speech. */
export function createAudioHarness() {
  const faults: Faults = { createError: null, playError: null, isPlayIgnored: false };
  const players: FakePlayer[] = [];
  const statuses: PlaybackStatus[] = [];
  const cueEvents: CueEvent[] = [];
  const setAudioModeAsync = jest.fn(async () => {});
  const speech = {
    speak: jest.fn<void, [string, SpeechOptions]>(),
    stop: jest.fn(async () => {}),
    isSpeakingAsync: jest.fn(async () => false),
  };

  jest.resetModules();
  jest.doMock('expo-speech', () => speech);
  jest.doMock('expo-audio', () => ({
    setAudioModeAsync,
    createAudioPlayer(fileName: string, options: AudioPlayerOptions) {
      if (faults.createError) throw faults.createError;
      const player = new FakePlayer(fileName, options, faults);
      players.push(player);
      return recordAccesses(player);
    },
  }));
  // Jest resolves every asset to the same number. File names identify the players.
  for (const fileName of readdirSync(SOUNDS_DIRECTORY)) {
    jest.doMock(path.join(SOUNDS_DIRECTORY, fileName), () => fileName);
  }

  const cues = jest
    .requireActual<typeof AudioCuesModule>('@/services/audio-cues')
    .createAudioCues();
  cues.subscribe((status) => statuses.push(status));
  cues.subscribeToCues((event) => cueEvents.push(event));

  const getOpenPlayers = () => players.filter((player) => !player.isReleased);

  return {
    cues,
    faults,
    players,
    statuses,
    cueEvents,
    speech,
    setAudioModeAsync,
    getPlayingFileNames: () =>
      players.filter((player) => !player.paused).map((player) => player.fileName),
    getPlayer(fileName: string): FakePlayer {
      const player = getOpenPlayers().find((candidate) => candidate.fileName === fileName);
      if (!player) throw new Error(`No open player has fileName "${fileName}".`);
      return player;
    },
    /** Advances time and JS timers, with a status event from each playing player every 500 ms. */
    advancePlayback(durationMs: number) {
      for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
        jest.advanceTimersByTime(500);
        getOpenPlayers().forEach((player) => player.emitProgress());
      }
    },
  };
}

export type AudioHarness = ReturnType<typeof createAudioHarness>;
