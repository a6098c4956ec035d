import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { getTrackLayout } from '@/lib/metronome';
import { MAX_BPM, metronomeSoundSchema } from '@/models/settings';
import acls from '@/protocols/acls.json';
import { getBeatPosition, getPlaybackRate } from '@/services/audio-cues/track-timing';

const SOUNDS_DIRECTORY = path.join(__dirname, '../assets/sounds');
const FILE_NAMES = readdirSync(SOUNDS_DIRECTORY).filter((name) => name.endsWith('.wav'));
const SAMPLE_RATE_HZ = 22_050;
const HEADER_SIZE = 44;
const BITS_PER_SAMPLE_OFFSET = 34;
/** Zero crossings are shorter than this, and the gaps between sounds are longer. */
const MIN_GAP_SEC = 0.01;

interface Burst {
  onsetSec: number;
  durationSec: number;
  peak: number;
}

/** Returns samples from -1 to 1. */
function readSamples(fileName: string): Float32Array {
  const file = readFileSync(path.join(SOUNDS_DIRECTORY, fileName));
  const bytes = new Uint8Array(file.subarray(HEADER_SIZE));
  return file.readUInt16LE(BITS_PER_SAMPLE_OFFSET) === 8
    ? new Float32Array(bytes).map((sample) => (sample - 0x80) / 0x7f)
    : new Float32Array(new Int16Array(bytes.buffer)).map((sample) => sample / 0x7fff);
}

const readDurationSec = (fileName: string) => readSamples(fileName).length / SAMPLE_RATE_HZ;

/** Returns each run of sound in the file. */
function readBursts(fileName: string): Burst[] {
  const bursts: Burst[] = [];
  readSamples(fileName).forEach((sample, index) => {
    if (sample === 0) return;
    const timeSec = index / SAMPLE_RATE_HZ;
    const level = Math.abs(sample);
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

it('takes at most 16 MB in total', () => {
  const sizes = FILE_NAMES.map((name) => statSync(path.join(SOUNDS_DIRECTORY, name)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(16_000_000);
});

describe.each(FILE_NAMES)('%s', (fileName) => {
  it('is mono PCM at 22.05 kHz', () => {
    const file = readFileSync(path.join(SOUNDS_DIRECTORY, fileName));

    expect({
      container: file.toString('ascii', 0, 4) + file.toString('ascii', 8, 12),
      encoding: file.readUInt16LE(20),
      channelCount: file.readUInt16LE(22),
      sampleRateHz: file.readUInt32LE(24),
      dataSize: file.readUInt32LE(40),
    }).toEqual({
      container: 'RIFFWAVE',
      encoding: 1,
      channelCount: 1,
      sampleRateHz: SAMPLE_RATE_HZ,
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
  it('has a beat in every slot of its continuous track', () => {
    const { slotCount } = getTrackLayout('none');

    expect(readBeatPositions(`${sound}-continuous.wav`)).toEqual(
      matchSlots(createRange(slotCount)),
    );
  });

  it('loops its continuous track after a whole number of beats', () => {
    const { slotCount } = getTrackLayout('none');

    expect(readDurationSec(`${sound}-continuous.wav`)).toBe((slotCount * 60) / 110);
  });

  it('has a continuous track that is a minute longer than a cycle at the highest rate', () => {
    const durationSec = readDurationSec(`${sound}-continuous.wav`) / getPlaybackRate(MAX_BPM);

    expect(durationSec).toBeGreaterThan(acls.timing.cycleSec + 60);
  });

  it('has 30 beats and then two breath tones in its 30:2 track', () => {
    expect(readBeatPositions(`${sound}-thirty-to-two.wav`)).toEqual([
      ...matchSlots(createRange(30)),
      // At 8 bits, the first samples of a breath tone's slow attack round to zero.
      expect.closeTo(31, 2),
      expect.closeTo(34, 2),
    ]);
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
  ['tone-cue.wav', [0.02]],
  ['tone-drug-due.wav', [0.02, 0.37]],
  ['tone-rhythm-check.wav', [0.02, 0.26, 0.5]],
  ['tone-overdue.wav', [0.02, 0.16, 0.3, 0.44, 0.58, 0.72]],
])('has %s with onsets at %j s', (fileName, onsetsSec) => {
  expect(readBursts(fileName).map(({ onsetSec }) => onsetSec)).toEqual(
    onsetsSec.map((onsetSec) => expect.closeTo(onsetSec, 3)),
  );
});

it('has no sound in the silent loop', () => {
  expect(readDurationSec('silence.wav')).toBe(5);
  expect(readBursts('silence.wav')).toEqual([]);
});
