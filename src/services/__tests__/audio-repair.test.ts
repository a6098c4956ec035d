import type { MetronomeConfig } from '@/models/cues';

import { type AudioHarness, createAudioHarness } from './audio-harness';

jest.mock('@/services/log-failure');

const CONFIG: MetronomeConfig = { sound: 'click', bpm: 120, breathPattern: 'none' };
const BEAT_FILE = 'click-continuous.wav';
const RUNNING_BEAT = {
  paused: false,
  loop: true,
  shouldCorrectPitch: false,
  playbackRate: expect.closeTo(120 / 110, 5),
};

let audio: AudioHarness;

const isStalled = () => audio.statuses.at(-1)?.isStalled;
const interruptPlayers = () => audio.players.forEach((player) => player.emitInterruption());

beforeEach(() => {
  jest.useFakeTimers();
  audio = createAudioHarness();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('with every JS timer stopped', () => {
  beforeEach(() => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startMetronome(CONFIG);
    // clearAllTimers also resets the fake clock, so it must run before any time passes.
    jest.clearAllTimers();
    audio.advancePlayback(1_000);
  });

  it('resumes every loop after a Bluetooth disconnect', () => {
    interruptPlayers();

    expect(audio.getPlayingFileNames()).toEqual(['silence.wav', BEAT_FILE]);
  });

  it('reports no stall for an interruption that it repairs', () => {
    interruptPlayers();
    audio.advancePlayback(5_000);

    expect(audio.statuses.filter((status) => status.isStalled)).toEqual([]);
  });

  it('reports a stall during a call that holds the audio session', () => {
    audio.faults.playError = new Error('Session activation failed');

    interruptPlayers();

    expect(audio.statuses.at(-1)).toEqual({ beatPosition: null, isStalled: true });
  });

  it('restores the rate and clears the stall when iOS resumes at rate 1 after a call', () => {
    audio.faults.playError = new Error('Session activation failed');
    interruptPlayers();

    audio.players.forEach((player) => Object.assign(player, { paused: false, playbackRate: 1 }));
    audio.advancePlayback(500);

    expect(audio.getPlayer(BEAT_FILE)).toMatchObject(RUNNING_BEAT);
    expect(isStalled()).toBe(false);
  });

  it('resumes on repairPlayback after a call that iOS does not resume from', () => {
    audio.faults.playError = new Error('Session activation failed');
    interruptPlayers();
    audio.faults.playError = null;

    audio.cues.repairPlayback();

    expect(audio.getPlayingFileNames()).toEqual(['silence.wav', BEAT_FILE]);
  });

  it.each([
    ['a media services reset', { mediaServicesDidReset: true }],
    ['a playback error', { playing: false, error: 'Audio track write failed' }],
  ])('replaces the player, with its settings, after %s', (_description, status) => {
    const originalBeat = audio.getPlayer(BEAT_FILE);

    originalBeat.emitStatus(status);

    expect(originalBeat.isReleased).toBe(true);
    expect(audio.getPlayer(BEAT_FILE)).toMatchObject(RUNNING_BEAT);
  });

  it('repairs at the latest rate', () => {
    audio.cues.setMetronomeRate(101);

    audio.getPlayer(BEAT_FILE).emitStatus({ mediaServicesDidReset: true });

    expect(audio.getPlayer(BEAT_FILE).playbackRate).toBeCloseTo(101 / 110, 5);
  });

  it("resumes the silent loop after the lock screen's pause button", () => {
    audio.getPlayer('silence.wav').emitInterruption();

    expect(audio.getPlayingFileNames()).toEqual(['silence.wav', BEAT_FILE]);
  });

  it.each([BEAT_FILE, 'silence.wav'])("resumes %s after a headset's STOP", (fileName) => {
    audio.getPlayer(fileName).emitStop();

    expect(audio.getPlayingFileNames()).toEqual(['silence.wav', BEAT_FILE]);
  });

  it("keeps the player that has the lock screen's controls after a STOP", () => {
    const silence = audio.getPlayer('silence.wav');

    silence.emitStop();

    expect(silence.isReleased).toBe(false);
  });

  it("resumes a beat that stopped with no event, from the silent loop's events", () => {
    audio.getPlayer(BEAT_FILE).pause();

    audio.advancePlayback(1_500);

    expect(audio.getPlayer(BEAT_FILE)).toMatchObject(RUNNING_BEAT);
  });

  it('stops replacing a player that fails every time, and reports a stall', () => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      audio.players.at(-1)?.emitStatus({ playing: true, currentTime: 0 });
      audio.players.at(-1)?.emitStatus({ playing: false, error: 'Decoder failed' });
    }

    expect(audio.players.filter(({ fileName }) => fileName === BEAT_FILE)).toHaveLength(3);
    expect(isStalled()).toBe(true);
  });

  it('leaves playing loops untouched on repairPlayback', () => {
    audio.players.forEach((player) => player.accesses.splice(0));

    audio.cues.repairPlayback();

    expect(audio.players.map(({ accesses }) => accesses)).toEqual([
      ['currentStatus'],
      ['currentStatus'],
    ]);
  });
});

describe('when playback does not start', () => {
  it.each(['createError', 'playError'] as const)('reports a stall at once on %s', (fault) => {
    audio.faults[fault] = new Error('Audio unavailable');

    audio.cues.startMetronome(CONFIG);

    expect(isStalled()).toBe(true);
  });

  it('reports a stall within 5 s when play() has no effect and no event follows', () => {
    audio.faults.isPlayIgnored = true;

    audio.cues.startMetronome(CONFIG);
    audio.advancePlayback(5_000);

    expect(isStalled()).toBe(true);
  });

  it('retries until playback is possible, then clears the stall', () => {
    audio.faults.createError = new Error('Audio unavailable');
    audio.cues.startMetronome(CONFIG);
    audio.advancePlayback(30_000);

    audio.faults.createError = null;
    audio.advancePlayback(2_000);

    expect(audio.getPlayer(BEAT_FILE)).toMatchObject(RUNNING_BEAT);
    expect(isStalled()).toBe(false);
  });

  it('clears the stall when the beat is stopped', () => {
    audio.faults.playError = new Error('Audio unavailable');
    audio.cues.startMetronome(CONFIG);

    audio.cues.stopMetronome();

    expect(isStalled()).toBe(false);
  });

  it('does not treat events from a loading player as failures', () => {
    audio.cues.startMetronome(CONFIG);
    const beat = Object.assign(audio.getPlayer(BEAT_FILE), { paused: true, isBuffering: true });

    for (let index = 0; index < 5; index += 1) beat.emitStatus();

    expect(beat.accesses.filter((access) => access === 'play')).toHaveLength(1);
    expect(audio.statuses).toEqual([]);
  });
});
