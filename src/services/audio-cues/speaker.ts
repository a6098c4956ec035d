import * as Speech from 'expo-speech';

import { logFailure } from '@/services/log-failure';
import type { CueEvent } from '@/services/types';

/** iOS reports no error, nor does an Android engine that has shut down. Allows for a cold start. */
const START_TIMEOUT_MS = 5_000;

interface Speaker {
  prepare(): void;
  /** Replaces any current or pending utterance with `text`, or with silence if it is null. */
  replaceUtterance(text: string | null): void;
}

interface SpeechRequest {
  text: string | null;
}

/**
 * An utterance starts after `waitForTone` resolves, so that a tone never masks its first words.
 * `onOutcome` is not called for an utterance that has been replaced.
 */
export function createSpeaker(
  waitForTone: () => Promise<void>,
  onOutcome: (outcome: CueEvent['outcome']) => void,
): Speaker {
  let latestRequest: SpeechRequest = { text: null };
  let startTimeout: ReturnType<typeof setTimeout> | undefined;

  function reportOutcome(request: SpeechRequest, outcome: CueEvent['outcome']): void {
    if (request !== latestRequest || request.text === null) return;
    clearTimeout(startTimeout);
    onOutcome(outcome);
  }

  async function processRequest(request: SpeechRequest): Promise<void> {
    // Speech.speak appends to a native queue.
    await Speech.stop();
    await waitForTone();
    if (request !== latestRequest || request.text === null) return;
    startTimeout = setTimeout(() => reportOutcome(request, 'failed'), START_TIMEOUT_MS);
    Speech.speak(request.text, {
      language: 'en',
      useApplicationAudioSession: true,
      onStart: () => {
        // Android holds utterances until its engine is ready, and Speech.stop does not drop those.
        if (request !== latestRequest) replaceUtterance(latestRequest.text);
        else reportOutcome(request, 'started');
      },
      onError: () => reportOutcome(request, 'failed'),
    });
  }

  function replaceUtterance(text: string | null): void {
    const request = { text };
    latestRequest = request;
    clearTimeout(startTimeout);
    processRequest(request).catch((error: unknown) => {
      logFailure('Speech', error);
      reportOutcome(request, 'failed');
    });
  }

  return {
    prepare() {
      // The first call to the module starts the engine, without making a sound.
      Speech.isSpeakingAsync().catch((error: unknown) => logFailure('Starting speech', error));
    },
    replaceUtterance,
  };
}
