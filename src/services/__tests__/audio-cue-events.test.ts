import { type AudioHarness, createAudioHarness } from './audio-harness';

jest.mock('@/services/log-failure');

let audio: AudioHarness;

beforeEach(() => {
  jest.useFakeTimers();
  audio = createAudioHarness();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('an utterance', () => {
  async function requestSpeech() {
    audio.cues.speak('Start CPR');
    await jest.advanceTimersByTimeAsync(0);
    return audio.speech.speak.mock.lastCall?.[1];
  }

  it('is reported as started, and does not time out afterward', async () => {
    (await requestSpeech())?.onStart?.();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audio.cueEvents).toEqual([{ cue: 'speech', outcome: 'started' }]);
  });

  it('fails once on an error from the engine', async () => {
    (await requestSpeech())?.onError?.(new Error('Synthesis failed'));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audio.cueEvents).toEqual([{ cue: 'speech', outcome: 'failed' }]);
  });

  it('fails when the engine rejects a call', async () => {
    audio.speech.stop.mockRejectedValue(new Error('Engine unavailable'));

    await requestSpeech();

    expect(audio.cueEvents).toEqual([{ cue: 'speech', outcome: 'failed' }]);
  });

  it('fails when the engine reports nothing for 5 s', async () => {
    await requestSpeech();

    await jest.advanceTimersByTimeAsync(5_000);

    expect(audio.cueEvents).toEqual([{ cue: 'speech', outcome: 'failed' }]);
  });

  it('does not fail after it was stopped', async () => {
    const options = await requestSpeech();

    audio.cues.stopSpeech();
    options?.onError?.(new Error('Interrupted'));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(audio.cueEvents).toEqual([]);
  });
});

describe('a tone', () => {
  it('is reported as started once', () => {
    audio.cues.reminder('drug_due');

    audio.advancePlayback(1_000);

    expect(audio.cueEvents).toEqual([{ cue: 'tone', outcome: 'started' }]);
  });

  it('fails on a playback error', () => {
    audio.cues.reminder('drug_due');

    audio.getPlayer('tone-drug-due.wav').emitStatus({ error: 'Decoder failed' });

    expect(audio.cueEvents).toEqual([{ cue: 'tone', outcome: 'failed' }]);
  });

  it('fails when play() throws', () => {
    audio.faults.playError = new Error('Audio unavailable');

    audio.cues.reminder('drug_due');

    expect(audio.cueEvents).toEqual([{ cue: 'tone', outcome: 'failed' }]);
  });
});
