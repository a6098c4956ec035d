import { TRACK_BPM } from '@/lib/metronome';

/** Silence at the start of every sound file, which keeps a loop's boundary away from its onsets. */
export const LEAD_IN_SEC = 0.02;

export const BEAT_INTERVAL_SEC = 60 / TRACK_BPM;

/** Converts a position in a beat track to beat intervals since its first beat. */
export function getBeatPosition(positionSec: number): number {
  return Math.max(0, positionSec - LEAD_IN_SEC) / BEAT_INTERVAL_SEC;
}

export function getPlaybackRate(bpm: number): number {
  return bpm / TRACK_BPM;
}
