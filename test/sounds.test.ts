import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getTrackLayout } from '@/lib/metronome';
import { metronomeSoundSchema } from '@/models/settings';
import { getBeatPosition } from '@/services/audio-cues/track-timing';

const SOUNDS_DIRECTORY = path.join(__dirname, '../assets/sounds');
const FILE_NAMES = readdirSync(SOUNDS_DIRECTORY).filter((name) => name.endsWith('.wav'));
const SAMPLE_RATE_HZ = 22_050;
const HEADER_SIZE = 44;
const FULL_SCALE = 0x7fff;
/** Zero crossings are shorter than this, and the gaps between sounds are longer. */
const MIN_GAP_SEC = 0.01;

interface Burst {
  onsetSec: number;
  durationSec: number;
  peak: number;
}

function readSamples(fileName: string): Int16Array {
  const file = readFileSync(path.join(SOUNDS_DIRECTORY, fileName));
  return new Int16Array(new Uint8Array(file.subarray(HEADER_SIZE)).buffer);
}

const readDurationSec = (fileName: string) => readSamples(fileName).length / SAMPLE_RATE_HZ;

/** Returns each run of sound in the file. */
function readBursts(fileName: string): Burst[] {
  const bursts: Burst[] = [];
  readSamples(fileName).forEach((sample, index) => {
    if (sample === 0) return;
    const timeSec = index / SAMPLE_RATE_HZ;
    const level = Math.abs(sample) / FULL_SCALE;
    const burst = bursts.at(-1);
    if (burst && timeSec - (burst.onsetSec + burst.durationSec) < MIN_GAP_SEC) {
      burst.durationSec = timeSec - burst.onsetSec;
      burst.peak = Math.max(burst.peak, level);
    } else {
      bursts.push({ onsetSec: timeSec, durationSec: 0, peak: level });
    }
  });
  return bursts;
}

const readBeatPositions = (fileName: string) =>
  readBursts(fileName).map(({ onsetSec }) => getBeatPosition(onsetSec));

/** Matches each slot to within 0.0005 beat intervals, which is 0.27 ms. */
const matchSlots = (slots: number[]) => slots.map((slot) => expect.closeTo(slot, 3));
const createRange = (length: number) => Array.from({ length }, (_, index) => index);

it('takes at most 8 MB in total', () => {
  const sizes = FILE_NAMES.map((name) => statSync(path.join(SOUNDS_DIRECTORY, name)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(8_000_000);
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  it('is mono 16-bit PCM at 22.05 kHz', () => {
    const file = readFileSync(path.join(SOUNDS_DIRECTORY, fileName));

    expect({
      container: file.toString('ascii', 0, 4) + file.toString('ascii', 8, 12),
      encoding: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRateHz: file.readUInt32LE(24),
      bitsPerSample: file.readUInt16LE(34),
      dataSize: file.readUInt32LE(40),
    }).toEqual({
      container: 'RIFFWAVE',
      encoding: 1,
      channelCount: 1,
      sampleRateHz: SAMPLE_RATE_HZ,
      bitsPerSample: 16,
      dataSize: file.length - HEADER_SIZE,
    });
  });

  it('starts and ends in silence', () => {
    const samples = readSamples(fileName);
    const edgeLength = Math.floor(MIN_GAP_SEC * SAMPLE_RATE_HZ);

    const edges = [...samples.subarray(0, edgeLength), ...samples.subarray(-edgeLength)];

    expect(new Set(edges)).toEqual(new Set([0]));
  });
});

describe.each(metronomeSoundSchema.options)('the %s sound', (sound) => {
  it('loops 55 beats in exactly 30 s', () => {
    expect(readSamples(`${sound}-continuous.wav`)).toHaveLength(661_500);
    expect(readBeatPositions(`${sound}-continuous.wav`)).toEqual(matchSlots(createRange(55)));
  });

  it('has 30 beats and then two breath tones in its 30:2 track', () => {
    expect(readBeatPositions(`${sound}-thirty-to-two.wav`)).toEqual(
      matchSlots([...createRange(30), 31, 34]),
    );
  });

  it('has a 30:2 track as long as the layout that the pulse follows', () => {
    const { slotCount } = getTrackLayout('thirty_to_two');

    expect(readDurationSec(`${sound}-thirty-to-two.wav`)).toBeCloseTo((slotCount * 60) / 110, 4);
  });

  it('has short beats near full scale', () => {
    for (const { durationSec, peak } of readBursts(`${sound}-continuous.wav`)) {
      expect(durationSec).toBeLessThan(0.05);
      expect(peak).toBeCloseTo(0.89);
    }
  });

  it('previews one beat of its track', () => {
    const [firstBeat] = readBursts(`${sound}-continuous.wav`);

    expect(readBursts(`${sound}-single.wav`)).toEqual([firstBeat]);
  });
});

it('loops one breath tone in exactly 6 s', () => {
  expect(readDurationSec('breath.wav')).toBe(6);
  expect(readBursts('breath.wav')).toHaveLength(1);
});

it.each([
  ['tone-drug-due.wav', [0.02, 0.37]],
  ['tone-rhythm-check.wav', [0.02, 0.26, 0.5]],
  ['tone-overdue.wav', [0.02, 0.16, 0.3, 0.44, 0.58, 0.72]],
])('gives %s its own rhythm, with onsets at %j s', (fileName, onsetsSec) => {
  expect(readBursts(fileName).map(({ onsetSec }) => onsetSec)).toEqual(
    onsetsSec.map((onsetSec) => expect.closeTo(onsetSec, 3)),
  );
});

it('has no sound in the silent loop', () => {
  expect(readDurationSec('silence.wav')).toBe(5);
  expect(readBursts('silence.wav')).toEqual([]);
});
