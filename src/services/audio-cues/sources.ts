import type { AudioSource } from 'expo-audio';

import type { ReminderTone } from '@/models/cues';
import type { MetronomeSound } from '@/models/settings';

// scripts/generate-sounds.ts writes these files.

interface BeatSources {
  single: AudioSource;
  continuous: AudioSource;
  thirtyToTwo: AudioSource;
}

export const BEAT_SOURCES: Record<MetronomeSound, BeatSources> = {
  click: {
    single: require('@assets/sounds/click-single.wav'),
    continuous: require('@assets/sounds/click-continuous.wav'),
    thirtyToTwo: require('@assets/sounds/click-thirty-to-two.wav'),
  },
  beep: {
    single: require('@assets/sounds/beep-single.wav'),
    continuous: require('@assets/sounds/beep-continuous.wav'),
    thirtyToTwo: require('@assets/sounds/beep-thirty-to-two.wav'),
  },
  woodblock: {
    single: require('@assets/sounds/woodblock-single.wav'),
    continuous: require('@assets/sounds/woodblock-continuous.wav'),
    thirtyToTwo: require('@assets/sounds/woodblock-thirty-to-two.wav'),
  },
};

export const TONE_SOURCES: Record<ReminderTone, AudioSource> = {
  rhythm_check: require('@assets/sounds/tone-rhythm-check.wav'),
  drug_due: require('@assets/sounds/tone-drug-due.wav'),
  cue: require('@assets/sounds/tone-cue.wav'),
  overdue: require('@assets/sounds/tone-overdue.wav'),
};

export const BREATH_SOURCE: AudioSource = require('@assets/sounds/breath.wav');
export const SILENCE_SOURCE: AudioSource = require('@assets/sounds/silence.wav');
