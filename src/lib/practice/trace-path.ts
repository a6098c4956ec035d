import type { WaveformId } from '@/models/practice-case';

import { getVoltageMv } from './waveforms';

export const POINTS_PER_SEC = 80;
/** The voltage at the strip's edge. One gain serves every waveform, so that heights compare. */
export const FULL_SCALE_MV = 1.3;
const SAMPLE_RATE_HZ = 200;
/** A large box of ECG paper. */
const GRID_INTERVAL_SEC = 0.2;

/** An SVG path of the waveform, `width` by `height` points, with 0 mV at half the height. */
export function createTracePath(waveformId: WaveformId, width: number, height: number): string {
  const sampleCount = Math.ceil((width / POINTS_PER_SEC) * SAMPLE_RATE_HZ) + 1;
  const points = Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / SAMPLE_RATE_HZ;
    const y = (height / 2) * (1 - getVoltageMv(waveformId, timeSec) / FULL_SCALE_MV);
    return `${(timeSec * POINTS_PER_SEC).toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
}

/** An SVG path of a vertical line every `GRID_INTERVAL_SEC`, by which to judge a rate or a width. */
export function createGridPath(width: number, height: number): string {
  const spacing = GRID_INTERVAL_SEC * POINTS_PER_SEC;
  const lineCount = Math.ceil(width / spacing);
  return Array.from({ length: lineCount }, (_, index) => `M${index * spacing} 0V${height}`).join(
    '',
  );
}
