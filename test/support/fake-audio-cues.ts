import type { MetronomeConfig, ReminderTone } from '@/models/cues';
import type { MetronomeSound } from '@/models/settings';
import type { AudioCues, CueEvent, PlaybackStatus } from '@/services/types';

/** Records calls and makes no sound. */
export class FakeAudioCues implements AudioCues {
  readonly ticks: MetronomeSound[] = [];
  readonly tones: ReminderTone[] = [];
  readonly utterances: string[] = [];
  /** The last utterance, unless it was stopped. */
  currentUtterance: string | null = null;
  metronome: MetronomeConfig | null = null;
  metronomeStartCount = 0;
  repairCount = 0;
  isPrepared = false;
  isBackgroundPlaying = false;
  private readonly listeners = new Set<(status: PlaybackStatus) => void>();
  private readonly cueListeners = new Set<(event: CueEvent) => void>();

  prepare() {
    this.isPrepared = true;
  }

  tick(sound: MetronomeSound) {
    this.ticks.push(sound);
  }

  reminder(tone: ReminderTone) {
    this.tones.push(tone);
  }

  speak(text: string) {
    this.utterances.push(text);
    this.currentUtterance = text;
  }

  stopSpeech() {
    this.currentUtterance = null;
  }

  startMetronome(config: MetronomeConfig) {
    this.metronome = config;
    this.metronomeStartCount += 1;
  }

  setMetronomeRate(bpm: number) {
    this.metronome &&= { ...this.metronome, bpm };
  }

  stopMetronome() {
    this.metronome = null;
  }

  startBackgroundPlayback() {
    this.isBackgroundPlaying = true;
  }

  repairPlayback() {
    this.repairCount += 1;
  }

  stop() {
    this.stopMetronome();
    this.stopSpeech();
    this.isBackgroundPlaying = false;
  }

  subscribe(listener: (status: PlaybackStatus) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  subscribeToCues(listener: (event: CueEvent) => void) {
    this.cueListeners.add(listener);
    return () => void this.cueListeners.delete(listener);
  }

  emitCue(event: CueEvent) {
    this.cueListeners.forEach((listener) => listener(event));
  }

  emitStatus(status: Partial<PlaybackStatus> = {}) {
    this.listeners.forEach((listener) =>
      listener({ beatPosition: null, isStalled: false, ...status }),
    );
  }
}
