import type { MetronomeSound } from './settings';

export type ReminderTone = 'rhythm_check' | 'drug_due' | 'overdue' | 'cue';

/**
 * - `none`: an unbroken beat.
 * - `thirty_to_two`: 30 beats, then a pause with two breath tones.
 * - `every_six_seconds`: an unbroken beat, and a breath tone every 6 s at any rate.
 */
export type BreathPattern = 'none' | 'thirty_to_two' | 'every_six_seconds';

export interface MetronomeConfig {
  sound: MetronomeSound;
  bpm: number;
  breathPattern: BreathPattern;
}
