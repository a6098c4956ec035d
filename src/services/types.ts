import type { MetronomeConfig, ReminderTone } from '@/models/cues';
import type { MetronomeSound } from '@/models/settings';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. Follows changes to the device's clock. */
  getWallTimeMs(): number;
  /** Ignores changes to the device's clock, and continues while the device sleeps. */
  getMonotonicTimeMs(): number;
  /** Monotonic times are comparable across launches with the same id. Null if there is none. */
  getBootId(): string | null;
  /** The offset of the device's time zone at `timeMs`, in minutes east of UTC. */
  getUtcOffsetMin(timeMs: number): number;
}

export interface AppLifecycle {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
  /** Recreates the native modules that a destroyed root view leaves unusable. May reload the app. */
  recoverFromRemount(): void;
}

/** Synchronous string storage. Every method may throw. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  getAllKeys(): string[];
  set(key: string, value: string): void;
  remove(key: string): void;
}

export type StorageArea = 'settings' | 'active' | 'history';

export interface Storage {
  /** Opens `area` on first use. Throws if it cannot; a later call tries again. */
  openArea(area: StorageArea): KeyValueStore;
}

export interface PlaybackStatus {
  /** Beat intervals since the first beat of the current loop; null unless the beat is playing. */
  beatPosition: number | null;
  /** True while playback that should be running stays stopped despite repair attempts. */
  isStalled: boolean;
}

/** What became of a tone or an utterance. One that has started can still fail. */
export interface CueEvent {
  cue: 'tone' | 'speech';
  outcome: 'started' | 'failed';
}

/** No method throws: a failure is reported through `PlaybackStatus.isStalled` or a `CueEvent`. */
export interface AudioCues {
  /** Sets the audio mode and warms the speech engine. Called once, at launch. */
  prepare(): void;
  /** Plays one beat of `sound`. */
  tick(sound: MetronomeSound): void;
  reminder(tone: ReminderTone): void;
  /** Replaces any current utterance with `text`. */
  speak(text: string): void;
  stopSpeech(): void;
  /** Starts the looped beat from its first beat, replacing the running one. */
  startMetronome(config: MetronomeConfig): void;
  /** Changes the tempo of the running beat without a playback gap. */
  setMetronomeRate(bpm: number): void;
  stopMetronome(): void;
  /** Keeps status events arriving while the screen is locked, with or without a beat. */
  startBackgroundPlayback(): void;
  /** Restarts whatever should be playing and is not. */
  repairPlayback(): void;
  /** Stops the beat, tones, speech and background playback. */
  stop(): void;
  /** `listener` runs at least once a second during playback, even when JS timers are stopped. */
  subscribe(listener: (status: PlaybackStatus) => void): Unsubscribe;
  subscribeToCues(listener: (event: CueEvent) => void): Unsubscribe;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ReminderNotification {
  /** Stable across calls for the same reminder. */
  id: string;
  /** When the reminder is due, on the device's wall clock. */
  dueAtMs: number;
  title: string;
  body: string;
  isAudible: boolean;
}

/** No method throws or rejects. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** False while Android may deliver a notification late. */
  canScheduleExactAlarms(): boolean;
  /**
   * Makes `notifications` the only scheduled ones, including those of an earlier launch. It uses the
   * permissions at the time of the call, so call it again after a grant.
   */
  replaceSchedule(notifications: readonly ReminderNotification[]): void;
  openSystemSettings(): void;
  /** Null where the system has no exact-alarm permission. */
  openExactAlarmSettings: (() => void) | null;
}

export interface Haptics {
  signalReminder(): void;
}

export interface ScreenReader {
  announce(text: string): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

export interface Volume {
  /** Media volume from 0 to 1, or null when it is unknown. */
  getOutputVolume(): number | null;
  /** True while sound goes to a wired or wireless device instead of the phone's speaker. */
  isOutputExternal(): boolean;
}

export interface Clipboard {
  /** Resolves to false on any failure. */
  copyText(text: string): Promise<boolean>;
}

export interface Services {
  clock: Clock;
  appLifecycle: AppLifecycle;
  storage: Storage;
  audioCues: AudioCues;
  notifications: Notifications;
  haptics: Haptics;
  screenReader: ScreenReader;
  keepAwake: KeepAwake;
  volume: Volume;
  clipboard: Clipboard;
  createId(): string;
}
