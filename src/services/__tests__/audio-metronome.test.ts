import type { MetronomeConfig } from '@/models/cues';

import { type AudioHarness, createAudioHarness } from './audio-harness';

const CONFIG: MetronomeConfig = { sound: 'click', bpm: 110, breathPattern: 'none' };
const BEAT_FILE = 'click-continuous.wav';

let audio: AudioHarness;

beforeEach(() => {
  jest.useFakeTimers();
  audio = createAudioHarness();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('the beat', () => {
  it.each([
    ['woodblock', 'none', ['woodblock-continuous.wav']],
    ['beep', 'thirty_to_two', ['beep-thirty-to-two.wav']],
    ['click', 'every_six_seconds', ['click-continuous.wav', 'breath.wav']],
  ] as const)('plays %s with breath pattern %s from %j', (sound, breathPattern, fileNames) => {
    audio.cues.startMetronome({ ...CONFIG, sound, breathPattern });

    expect(audio.getPlayingFileNames()).toEqual(fileNames);
  });

  it('loops natively at bpm / 110 without pitch correction', () => {
    audio.cues.startMetronome({ ...CONFIG, bpm: 120 });

    expect(audio.getPlayer(BEAT_FILE)).toMatchObject({
      loop: true,
      shouldCorrectPitch: false,
      playbackRate: expect.closeTo(120 / 110, 5),
    });
  });

  it('configures the player in the order that iOS requires', () => {
    audio.cues.startMetronome(CONFIG);

    expect(audio.getPlayer(BEAT_FILE).accesses.slice(-4)).toEqual([
      'shouldCorrectPitch',
      'setPlaybackRate',
      'loop',
      'play',
    ]);
  });

  it('makes no call to any player while it runs', () => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startMetronome({ ...CONFIG, bpm: 117, breathPattern: 'every_six_seconds' });
    audio.players.forEach((player) => player.accesses.splice(0));

    audio.advancePlayback(120_000);

    expect(audio.players.map((player) => player.accesses)).toEqual([[], [], []]);
  });

  it('changes rate with one call to the running player', () => {
    audio.cues.startMetronome(CONFIG);
    const beat = audio.getPlayer(BEAT_FILE);
    beat.accesses.splice(0);

    audio.cues.setMetronomeRate(100);
    audio.advancePlayback(2_000);

    expect(beat.accesses).toEqual(['setPlaybackRate']);
    expect(beat.playbackRate).toBeCloseTo(100 / 110, 5);
  });

  it('keeps the breath loop at rate 1', () => {
    audio.cues.startMetronome({ ...CONFIG, bpm: 100, breathPattern: 'every_six_seconds' });

    audio.cues.setMetronomeRate(120);

    expect(audio.getPlayer('breath.wav').playbackRate).toBe(1);
  });

  it('does not start on a rate change', () => {
    audio.cues.setMetronomeRate(120);

    expect(audio.players).toEqual([]);
  });

  it('replaces the running beat and its breath loop', () => {
    audio.cues.startMetronome({ ...CONFIG, breathPattern: 'every_six_seconds' });

    audio.cues.startMetronome({ ...CONFIG, sound: 'beep' });

    expect(audio.getPlayingFileNames()).toEqual(['beep-continuous.wav']);
  });

  it('keeps the breath loop running when the beat restarts', () => {
    audio.cues.startMetronome({ ...CONFIG, breathPattern: 'every_six_seconds' });
    const breath = audio.getPlayer('breath.wav');

    audio.cues.startMetronome({ ...CONFIG, breathPattern: 'every_six_seconds' });

    expect(breath).toMatchObject({ paused: false, isReleased: false });
  });

  it('stays stopped after stopMetronome, while background playback continues', () => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startMetronome({ ...CONFIG, breathPattern: 'every_six_seconds' });

    audio.cues.stopMetronome();
    audio.cues.repairPlayback();
    audio.advancePlayback(5_000);

    expect(audio.getPlayingFileNames()).toEqual(['silence.wav']);
  });
});

describe('playback status', () => {
  it('reports the position in beats, whatever the rate', () => {
    audio.cues.startMetronome({ ...CONFIG, bpm: 120 });

    audio.getPlayer(BEAT_FILE).emitStatus({ currentTime: 6.02 });

    expect(audio.statuses).toEqual([{ beatPosition: expect.closeTo(11), isStalled: false }]);
  });

  it("does not repeat a stale beat position on another player's event", () => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startMetronome(CONFIG);
    audio.getPlayer(BEAT_FILE).emitProgress();

    audio.getPlayer('silence.wav').emitProgress();

    expect(audio.statuses).toHaveLength(1);
  });

  it('reports no position once the beat is stopped', () => {
    audio.cues.startMetronome(CONFIG);
    audio.advancePlayback(1_000);

    audio.cues.stopMetronome();

    expect(audio.statuses.at(-1)).toEqual({ beatPosition: null, isStalled: false });
  });

  it('arrives twice a second with no beat and every JS timer stopped', () => {
    audio.cues.startBackgroundPlayback();
    jest.clearAllTimers();

    audio.advancePlayback(10_000);

    expect(audio.statuses).toEqual(Array(20).fill({ beatPosition: null, isStalled: false }));
  });

  it('is not sent to a listener that unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = audio.cues.subscribe(listener);
    audio.cues.startMetronome(CONFIG);

    unsubscribe();
    audio.advancePlayback(1_000);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('the audio session', () => {
  it('has its mode set at launch', () => {
    audio.cues.prepare();

    expect(audio.setAudioModeAsync).toHaveBeenCalledTimes(1);
  });

  it('is kept active by every player', () => {
    audio.cues.startMetronome(CONFIG);
    audio.cues.reminder('overdue');

    expect(audio.players.map(({ options }) => options.keepAudioSessionActive)).toEqual([
      true,
      true,
    ]);
  });

  it("gives the lock screen's controls to the silent loop only", () => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startMetronome(CONFIG);

    expect(audio.players.filter((player) => player.isActiveForLockScreen)).toEqual([
      audio.getPlayer('silence.wav'),
    ]);
  });

  it('keeps one silent loop across repeated starts', () => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startBackgroundPlayback();

    expect(audio.players).toHaveLength(1);
  });

  it('leaves no player or timer after stop', () => {
    audio.cues.startBackgroundPlayback();
    audio.cues.startMetronome({ ...CONFIG, breathPattern: 'every_six_seconds' });
    audio.cues.reminder('drug_due');
    audio.cues.tick('beep');

    audio.cues.stop();

    expect(audio.players.filter((player) => !player.paused || !player.isReleased)).toEqual([]);
    expect(jest.getTimerCount()).toBe(0);
  });
});
