import type { BreathPattern } from '@/models/cues';
import { MAX_BPM, MIN_BPM } from '@/models/settings';

/** The tempo at which the tracks are generated. Other tempos change the playback rate. */
export const TRACK_BPM = 110;

export interface TrackLayout {
  /** Length of one loop, in beat intervals. */
  slotCount: number;
  /** Slots, from the first, that hold a beat. The remaining slots hold the two breath tones. */
  beatCount: number;
}

export function getTrackLayout(breathPattern: BreathPattern): TrackLayout {
  return breathPattern === 'thirty_to_two'
    ? { slotCount: 37, beatCount: 30 }
    : { slotCount: 55, beatCount: 55 };
}

export function clampBpm(bpm: number): number {
  return Math.min(MAX_BPM, Math.max(MIN_BPM, bpm));
}
