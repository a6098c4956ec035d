import type { SessionRecord } from '@/lib/session/record';
import { getInterventionTimeMs, isInArrest, type SessionState } from '@/lib/session/state';
import type { BreathPattern, MetronomeConfig } from '@/models/cues';
import { MAX_BPM, MIN_BPM, type Settings } from '@/models/settings';

/** The tempo at which the tracks are generated. Other tempos change the playback rate. */
export const TRACK_BPM = 110;

/**
 * 192 s at 120/min. The track restarts with each cycle, so it loops only if a rhythm check is over
 * a minute late, or "Start CPR" lasts as long. A multiple of 11 beats is a whole number of samples.
 */
const CONTINUOUS_BEAT_COUNT = 385;

export interface TrackLayout {
  /** Length of one loop, in beat intervals. */
  slotCount: number;
  /** Slots, from the first, that hold a beat. The remaining slots hold the two breath tones. */
  beatCount: number;
}

export function getTrackLayout(breathPattern: BreathPattern): TrackLayout {
  return breathPattern === 'thirty_to_two'
    ? { slotCount: 37, beatCount: 30 }
    : { slotCount: CONTINUOUS_BEAT_COUNT, beatCount: CONTINUOUS_BEAT_COUNT };
}

export function clampBpm(bpm: number): number {
  return Math.min(MAX_BPM, Math.max(MIN_BPM, bpm));
}

export function getBreathRatio(state: SessionState): Exclude<BreathPattern, 'none'> {
  return getInterventionTimeMs(state, 'airway') === null ? 'thirty_to_two' : 'every_six_seconds';
}

/** What the metronome should be playing, or null for silence. */
export function getMetronomeConfig(
  { state, metadata }: SessionRecord,
  settings: Settings,
): MetronomeConfig | null {
  if (!isInArrest(state) || metadata.metronome.isPaused) return null;
  return {
    sound: settings.metronomeSound,
    bpm: metadata.metronome.bpm,
    breathPattern: settings.breathCuesOn ? getBreathRatio(state) : 'none',
  };
}
