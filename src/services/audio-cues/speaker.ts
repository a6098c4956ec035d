import * as Speech from 'expo-speech';

import { logFailure } from '@/services/log-failure';

interface Speaker {
  prepare(): void;
  /** Replaces any current or pending utterance with `text`, or with silence if it is null. */
  replaceUtterance(text: string | null): void;
}

/** An utterance starts after `waitForTone` resolves, so that a tone never masks its first words. */
export function createSpeaker(waitForTone: () => Promise<void>): Speaker {
  let latestRequest: { text: string | null } = { text: null };

  async function processRequest(request: typeof latestRequest): Promise<void> {
    // Speech.speak appends to a native queue.
    await Speech.stop();
    await waitForTone();
    if (request !== latestRequest || request.text === null) return;
    Speech.speak(request.text, {
      language: 'en',
      useApplicationAudioSession: true,
      // Android holds utterances until its engine is ready, and Speech.stop does not drop those.
      onStart: () => {
        if (request !== latestRequest) replaceUtterance(latestRequest.text);
      },
    });
  }

  function replaceUtterance(text: string | null): void {
    latestRequest = { text };
    processRequest(latestRequest).catch((error: unknown) => logFailure('Speech', error));
  }

  return {
    prepare() {
      // The first call to the module starts the engine, without making a sound.
      Speech.isSpeakingAsync().catch((error: unknown) => logFailure('Starting speech', error));
    },
    replaceUtterance,
  };
}
