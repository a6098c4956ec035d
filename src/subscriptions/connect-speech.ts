import { expandForSpeech } from '@/lib/speech';
import type { Narration } from '@/models/session';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { subscribeToSession } from './subscribe-to-session';

/** Speaks each utterance of the session's narration once, and stops it when the narration does. */
export function connectSpeech(app: App): Unsubscribe {
  const { audioCues } = app.services;
  let lastUtterance: Narration['utterance'] = null;

  return subscribeToSession(app, ({ context, settings }) => {
    const utterance = (settings.speechOn && context?.metadata.narration?.utterance) || null;
    if (utterance === lastUtterance) return;
    lastUtterance = utterance;
    // After a relaunch, or when speech is turned on, the stored utterance may be long over.
    const isCurrent = utterance && context && context.nowMs < utterance.endsAtMs;
    if (isCurrent) audioCues.speak(expandForSpeech(utterance.text));
    else audioCues.stopSpeech();
  });
}
