import type { WaveformId } from '@/models/practice-case';

/** Every waveform repeats after this time, so that a strip can loop without a seam. */
export const WAVEFORM_PERIOD_SEC = 8;

export type RhythmName = 'vf' | 'pvt' | 'organized' | 'asystole';

/** A Gaussian deflection: its center and standard deviation in seconds, and its height in mV. */
type Deflection = [centerSec: number, widthSec: number, heightMv: number];
/** A sine wave: its cycles in one period, its amplitude, and its phase in radians. */
type Harmonic = [cycleCount: number, amplitude: number, phase: number];

/** P, Q, R, S and T. */
const NARROW_BEAT: Deflection[] = [
  [-0.16, 0.022, 0.15],
  [-0.025, 0.008, -0.12],
  [0, 0.011, 1.05],
  [0.028, 0.01, -0.28],
  [0.24, 0.045, 0.27],
];
const NARROW_FAST_BEAT: Deflection[] = [
  [-0.12, 0.018, 0.14],
  [-0.022, 0.008, -0.1],
  [0, 0.011, 1],
  [0.026, 0.01, -0.26],
  [0.18, 0.034, 0.24],
];
/** No P wave, a wide QRS and a tall, peaked T wave, as with high potassium. */
const WIDE_BEAT: Deflection[] = [
  [0, 0.032, 0.62],
  [0.1, 0.042, -0.62],
  [0.36, 0.046, 0.85],
];
/** One broad complex that runs into its opposite T wave. */
const VT_BEAT: Deflection[] = [
  [0, 0.03, 1.05],
  [0.065, 0.026, 0.6],
  [0.18, 0.06, -0.75],
];

const VF_HARMONICS: Harmonic[] = [
  [29, 0.14, 2.1],
  [34, 0.22, 0.4],
  [39, 0.4, 1.3],
  [45, 0.24, 4.2],
  [52, 0.15, 5.5],
  [67, 0.13, 3],
  [83, 0.1, 0.9],
  [101, 0.06, 2.4],
];
/** Shifts the time of VF, in seconds, so that no two of its waves are equally long. */
const VF_JITTER: Harmonic[] = [
  [3, 0.07, 1],
  [7, 0.035, 4],
  [13, 0.018, 2.5],
];
const BASELINE_WANDER: Harmonic[] = [
  [2, 0.025, 0.5],
  [5, 0.012, 2],
  [23, 0.005, 1],
];

function sumHarmonics(harmonics: Harmonic[], timeSec: number, addedCycleCount = 0): number {
  const angle = (2 * Math.PI * timeSec) / WAVEFORM_PERIOD_SEC;
  return harmonics.reduce(
    (sum, [cycleCount, amplitude, phase]) =>
      sum + amplitude * Math.sin((cycleCount + addedCycleCount) * angle + phase),
    0,
  );
}

function getFibrillationMv(timeSec: number, addedCycleCount = 0): number {
  return sumHarmonics(VF_HARMONICS, timeSec + sumHarmonics(VF_JITTER, timeSec), addedCycleCount);
}

/** `beatCount` equal beats in one period. */
function sumBeats(beat: Deflection[], beatCount: number, timeSec: number): number {
  const intervalSec = WAVEFORM_PERIOD_SEC / beatCount;
  return beat.reduce((sum, [centerSec, widthSec, heightMv]) => {
    const offsetSec = timeSec - intervalSec / 2 - centerSec;
    const distanceSec = offsetSec - Math.round(offsetSec / intervalSec) * intervalSec;
    return sum + heightMv * Math.exp(-((distanceSec / widthSec) ** 2) / 2);
  }, 0);
}

const WAVEFORMS: Record<WaveformId, { name: RhythmName; getMv: (timeSec: number) => number }> = {
  coarse_vf: { name: 'vf', getMv: (timeSec) => getFibrillationMv(timeSec) },
  fine_vf: { name: 'vf', getMv: (timeSec) => 0.45 * getFibrillationMv(timeSec, 5) },
  pvt: { name: 'pvt', getMv: (timeSec) => sumBeats(VT_BEAT, 25, timeSec) },
  narrow: { name: 'organized', getMv: (timeSec) => sumBeats(NARROW_BEAT, 11, timeSec) },
  narrow_fast: { name: 'organized', getMv: (timeSec) => sumBeats(NARROW_FAST_BEAT, 16, timeSec) },
  wide_slow: { name: 'organized', getMv: (timeSec) => sumBeats(WIDE_BEAT, 5, timeSec) },
  asystole: { name: 'asystole', getMv: () => 0 },
};

export function getRhythmName(waveformId: WaveformId): RhythmName {
  return WAVEFORMS[waveformId].name;
}

export function isShockable(waveformId: WaveformId): boolean {
  return ['vf', 'pvt'].includes(getRhythmName(waveformId));
}

export function getVoltageMv(waveformId: WaveformId, timeSec: number): number {
  return WAVEFORMS[waveformId].getMv(timeSec) + sumHarmonics(BASELINE_WANDER, timeSec);
}
