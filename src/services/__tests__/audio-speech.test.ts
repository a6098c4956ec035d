import { type AudioHarness, createAudioHarness } from './audio-harness';

jest.mock('@/services/log-failure');

const TONE_FILE = 'tone-drug-due.wav';

let audio: AudioHarness;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const getSpokenTexts = () => audio.speech.speak.mock.calls.map(([text]) => text);

beforeEach(() => {
  jest.useFakeTimers();
  audio = createAudioHarness();
});

afterEach(() => {
  jest.useRealTimers();
});

describe('tones', () => {
  it.each([
    ['rhythm_check', 'tone-rhythm-check.wav'],
    ['drug_due', 'tone-drug-due.wav'],
    ['overdue', 'tone-overdue.wav'],
  ] as const)('plays %s from %s', (tone, fileName) => {
    audio.cues.reminder(tone);

    expect(audio.getPlayingFileNames()).toEqual([fileName]);
  });

  it.each(['click', 'beep', 'woodblock'] as const)('plays one %s on tick', (sound) => {
    audio.cues.tick(sound);

    expect(audio.getPlayer(`${sound}-single.wav`)).toMatchObject({ paused: false, loop: false });
  });

  it('replaces a tone that is still playing', () => {
    audio.cues.reminder('drug_due');
    audio.cues.reminder('overdue');

    expect(audio.getPlayingFileNames()).toEqual(['tone-overdue.wav']);
  });

  it('releases the player when the tone ends', () => {
    audio.cues.reminder('drug_due');
    const tone = audio.getPlayer(TONE_FILE);

    tone.emitCompletion();

    expect(tone.isReleased).toBe(true);
  });

  it('keeps a tone whose player is still loading', () => {
    audio.cues.reminder('drug_due');

    audio.getPlayer(TONE_FILE).emitStatus({ playing: false });

    expect(audio.getPlayingFileNames()).toEqual([TONE_FILE]);
  });
});

describe('speech', () => {
  it('starts the engine at launch without speaking', () => {
    audio.cues.prepare();

    expect(audio.speech.isSpeakingAsync).toHaveBeenCalledTimes(1);
    expect(getSpokenTexts()).toEqual([]);
  });

  it("speaks English through the app's audio session", async () => {
    audio.cues.speak('Start CPR');
    await flushPromises();

    expect(audio.speech.speak).toHaveBeenCalledWith(
      'Start CPR',
      expect.objectContaining({ language: 'en', useApplicationAudioSession: true }),
    );
  });

  it('waits until the previous utterance has stopped', async () => {
    audio.speech.stop.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100)));

    audio.cues.speak('Start CPR');
    await jest.advanceTimersByTimeAsync(99);
    expect(getSpokenTexts()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1);
    expect(getSpokenTexts()).toEqual(['Start CPR']);
  });

  it('speaks only the last of several requests', async () => {
    audio.cues.speak('Start CPR');
    audio.cues.speak('Check the rhythm');
    await flushPromises();

    expect(getSpokenTexts()).toEqual(['Check the rhythm']);
  });

  it.each(['stopSpeech', 'stop'] as const)('drops a pending utterance on %s', async (method) => {
    audio.cues.reminder('drug_due');
    audio.cues.speak('Give epinephrine');
    await flushPromises();

    audio.cues[method]();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(getSpokenTexts()).toEqual([]);
  });

  it('stops a canceled utterance that Android starts once its engine is ready', async () => {
    audio.cues.speak('Start CPR');
    await flushPromises();
    audio.cues.stopSpeech();
    audio.speech.stop.mockClear();

    audio.speech.speak.mock.lastCall?.[1].onStart?.();

    expect(audio.speech.stop).toHaveBeenCalledTimes(1);
  });

  it('speaks again after the engine rejected a call', async () => {
    audio.speech.stop.mockRejectedValueOnce(new Error('Engine unavailable'));
    audio.cues.speak('Start CPR');
    await flushPromises();

    audio.cues.speak('Check the rhythm');
    await flushPromises();

    expect(getSpokenTexts()).toEqual(['Check the rhythm']);
  });
});

describe('a tone and an utterance in the same tick', () => {
  const requestTone = () => audio.cues.reminder('drug_due');
  const requestSpeech = () => audio.cues.speak('Give epinephrine');

  it.each([
    ['tone', [requestTone, requestSpeech]],
    ['utterance', [requestSpeech, requestTone]],
  ])('speaks after the tone with no JS timer, %s requested first', async (_first, requests) => {
    requests.forEach((request) => request());
    jest.clearAllTimers();
    await flushPromises();
    expect(getSpokenTexts()).toEqual([]);

    audio.getPlayer(TONE_FILE).emitCompletion();
    await flushPromises();
    expect(getSpokenTexts()).toEqual(['Give epinephrine']);
  });

  it.each(['createError', 'playError'] as const)('speaks despite a %s', async (fault) => {
    audio.faults[fault] = new Error('Audio unavailable');

    requestTone();
    requestSpeech();
    await flushPromises();

    expect(getSpokenTexts()).toEqual(['Give epinephrine']);
  });

  it('speaks when the tone is interrupted', async () => {
    requestTone();
    requestSpeech();

    audio.getPlayer(TONE_FILE).emitInterruption();
    await flushPromises();

    expect(getSpokenTexts()).toEqual(['Give epinephrine']);
  });

  it('speaks after a timeout when the tone reports nothing', async () => {
    requestTone();
    requestSpeech();

    await jest.advanceTimersByTimeAsync(3_000);

    expect(getSpokenTexts()).toEqual(['Give epinephrine']);
  });
});
