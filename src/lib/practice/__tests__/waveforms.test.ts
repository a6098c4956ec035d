import { WAVEFORM_IDS, type WaveformId } from '@/models/practice-case';

import { FULL_SCALE_MV } from '../trace-path';
import { getVoltageMv, WAVEFORM_PERIOD_SEC } from '../waveforms';

const SAMPLE_RATE_HZ = 500;

function samplePeriod(waveformId: WaveformId) {
  return Array.from({ length: WAVEFORM_PERIOD_SEC * SAMPLE_RATE_HZ }, (_, index) =>
    getVoltageMv(waveformId, index / SAMPLE_RATE_HZ),
  );
}

const getPeakMv = (waveformId: WaveformId) => Math.max(...samplePeriod(waveformId).map(Math.abs));

/** The times at which the trace falls through `levelMv`. */
function getCrossingTimesSec(waveformId: WaveformId, levelMv: number) {
  return samplePeriod(waveformId).flatMap((mv, index, samples) =>
    index > 0 && samples[index - 1] > levelMv && mv <= levelMv ? index / SAMPLE_RATE_HZ : [],
  );
}

describe.each(WAVEFORM_IDS)('%s', (waveformId) => {
  it('loops without a seam', () => {
    expect(getVoltageMv(waveformId, WAVEFORM_PERIOD_SEC + 0.3)).toBeCloseTo(
      getVoltageMv(waveformId, 0.3),
    );
  });

  it('stays inside the strip', () => {
    expect(getPeakMv(waveformId)).toBeLessThan(FULL_SCALE_MV);
  });
});

test.each([
  ['pvt', 0.6, 190],
  ['narrow', 0.6, 80],
  ['narrow_fast', 0.6, 120],
  ['wide_slow', -0.3, 40],
] as const)('%s has the rate that its description gives', (waveformId, levelMv, expectedRate) => {
  const rate = (getCrossingTimesSec(waveformId, levelMv).length * 60) / WAVEFORM_PERIOD_SEC;

  expect(Math.round(rate / 10) * 10).toBe(expectedRate);
});

test.each(['coarse_vf', 'fine_vf'] as const)(
  '%s is irregular, and faster than 250 a minute',
  (waveformId) => {
    const timesSec = getCrossingTimesSec(waveformId, 0);
    const intervalsSec = timesSec.slice(1).map((timeSec, index) => timeSec - timesSec[index]);

    expect((timesSec.length * 60) / WAVEFORM_PERIOD_SEC).toBeGreaterThan(250);
    expect(Math.max(...intervalsSec) / Math.min(...intervalsSec)).toBeGreaterThan(1.5);
  },
);

test('fine VF cannot be taken for asystole', () => {
  expect(getPeakMv('asystole')).toBeLessThan(0.05);
  expect(getPeakMv('fine_vf')).toBeGreaterThan(0.3);
});
