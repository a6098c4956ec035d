// Writes every file in assets/sounds. The output depends only on this script and its imports.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { getTrackLayout } from '@/lib/metronome';
import type { BreathPattern } from '@/models/cues';
import type { MetronomeSound } from '@/models/settings';
import { BEAT_INTERVAL_SEC, LEAD_IN_SEC } from '@/services/audio-cues/track-timing';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE_HZ = 22_050;
/** Leaves headroom for the resampler, which overshoots when the playback rate is not 1. */
const PEAK_AMPLITUDE = 0.89;
/** Keeps a beat audible over a simultaneous breath tone. */
const BREATH_AMPLITUDE = 0.55;
/** Silence after the last sound of a clip, so that releasing its player cuts nothing off. */
const CLIP_TAIL_SEC = 0.08;
const BREATH_INTERVAL_SEC = 6;
const SILENCE_DURATION_SEC = 5;
/** Slots of the two breath tones, counted from the first slot without a beat. */
const BREATH_SLOT_OFFSETS = [1, 4];

type BitsPerSample = 8 | 16;
type Samples = Float64Array;
type SinePartial = [frequencyHz: number, gain: number];
type Placement = [startSec: number, samples: Samples];

interface Voice {
  durationSec: number;
  partials: SinePartial[];
  attackSec?: number;
  releaseSec?: number;
  /** Time constant of the exponential decay. */
  decaySec?: number;
  /** Final frequency divided by initial frequency. */
  glideRatio?: number;
  /** Soft clipping, which raises loudness at the same peak. */
  drive?: number;
  peak?: number;
}

const toSampleCount = (seconds: number): number => Math.round(seconds * SAMPLE_RATE_HZ);

function synthesizeVoice({
  durationSec,
  partials,
  attackSec = 0.001,
  releaseSec = 0.004,
  decaySec = Infinity,
  glideRatio = 1,
  drive = 1,
  peak = PEAK_AMPLITUDE,
}: Voice): Samples {
  const samples = Float64Array.from({ length: toSampleCount(durationSec) }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const phaseSec = timeSec + ((glideRatio - 1) * timeSec ** 2) / (2 * durationSec);
    const wave = partials.reduce(
      (sum, [frequencyHz, gain]) => sum + gain * Math.sin(2 * Math.PI * frequencyHz * phaseSec),
      0,
    );
    const ramp = Math.min(1, timeSec / attackSec, (durationSec - timeSec) / releaseSec);
    return ramp * Math.tanh(drive * wave * Math.exp(-timeSec / decaySec));
  });
  const maximum = samples.reduce((result, sample) => Math.max(result, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / maximum);
}

// Phone speakers reproduce little below 700 Hz, and hearing is most sensitive from 2 to 4 kHz.
// prettier-ignore
const BEATS: Record<MetronomeSound, Samples> = {
  click: synthesizeVoice({
    durationSec: 0.03,
    partials: [[2300, 0.7], [3150, 1], [4400, 0.6]],
    decaySec: 0.008,
    drive: 3,
  }),
  beep: synthesizeVoice({
    durationSec: 0.045,
    partials: [[1760, 1], [3520, 0.3]],
  }),
  woodblock: synthesizeVoice({
    durationSec: 0.045,
    partials: [[1080, 1], [1730, 0.45], [2810, 0.4]],
    decaySec: 0.011,
    drive: 2,
  }),
};

// prettier-ignore
const BREATH = synthesizeVoice({
  durationSec: 0.9,
  partials: [[700, 1], [1400, 0.5]],
  attackSec: 0.04,
  releaseSec: 0.15,
  glideRatio: 1.5,
  peak: BREATH_AMPLITUDE,
});

function mixTrack(durationSec: number, placements: Placement[]): Samples {
  const track = new Float64Array(toSampleCount(durationSec));
  for (const [startSec, samples] of placements) {
    track.set(samples, toSampleCount(LEAD_IN_SEC + startSec));
  }
  return track;
}

function mixClip(placements: Placement[]): Samples {
  const endsSec = placements.map(([startSec, { length }]) => startSec + length / SAMPLE_RATE_HZ);
  return mixTrack(LEAD_IN_SEC + Math.max(...endsSec) + CLIP_TAIL_SEC, placements);
}

function mixBeatTrack(beat: Samples, breathPattern: BreathPattern): Samples {
  const { slotCount, beatCount } = getTrackLayout(breathPattern);
  const beats = Array.from({ length: beatCount }, (_, slot): Placement => [
    slot * BEAT_INTERVAL_SEC,
    beat,
  ]);
  const breaths = (slotCount > beatCount ? BREATH_SLOT_OFFSETS : []).map((offset): Placement => [
    (beatCount + offset) * BEAT_INTERVAL_SEC,
    BREATH,
  ]);
  return mixTrack(slotCount * BEAT_INTERVAL_SEC, [...beats, ...breaths]);
}

function mixTone(frequenciesHz: number[], noteSec: number, gapSec: number): Samples {
  return mixClip(
    frequenciesHz.map((frequencyHz, index) => [
      index * (noteSec + gapSec),
      synthesizeVoice({
        durationSec: noteSec,
        partials: [1, 2, 3].map((harmonic) => [harmonic * frequencyHz, 1 / harmonic]),
        attackSec: 0.005,
        releaseSec: noteSec / 4,
      }),
    ]),
  );
}

/** Encodes `samples` as mono PCM, which WAV stores unsigned at 8 bits and signed at 16. */
function encodeWav(samples: Samples, bitsPerSample: BitsPerSample): Buffer {
  const bytesPerSample = bitsPerSample / 8;
  const data = Buffer.alloc(samples.length * bytesPerSample);
  samples.forEach((sample, index) => {
    if (bitsPerSample === 8) data.writeUInt8(0x80 + Math.round(sample * 0x7f), index);
    else data.writeInt16LE(Math.round(sample * 0x7fff), index * bytesPerSample);
  });
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * bytesPerSample, 28);
  header.writeUInt16LE(bytesPerSample, 32);
  header.writeUInt16LE(bitsPerSample, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

function writeSound(name: string, samples: Samples, bitsPerSample: BitsPerSample = 16): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWav(samples, bitsPerSample));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// 8 bits halve the long tracks. Their silence stays exact, and a beat masks its quantization noise.
for (const [sound, beat] of Object.entries(BEATS)) {
  writeSound(`${sound}-single`, mixClip([[0, beat]]), 8);
  writeSound(`${sound}-continuous`, mixBeatTrack(beat, 'none'), 8);
  writeSound(`${sound}-thirty-to-two`, mixBeatTrack(beat, 'thirty_to_two'), 8);
}
writeSound('breath', mixTrack(BREATH_INTERVAL_SEC, [[0, BREATH]]));
writeSound('silence', mixTrack(SILENCE_DURATION_SEC, []));
// The tones differ in note count, contour and tempo, so that none depends on pitch alone.
writeSound('tone-rhythm-check', mixTone([1047, 1319, 1568], 0.2, 0.04));
writeSound('tone-drug-due', mixTone([1397, 1047], 0.3, 0.05));
writeSound('tone-overdue', mixTone([1976, 1397, 1976, 1397, 1976, 1397], 0.1, 0.04));
writeSound('tone-cue', mixTone([1319], 0.25, 0));
