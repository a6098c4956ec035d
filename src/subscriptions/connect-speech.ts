import { getPrompt } from '@/lib/prompts/get-prompt';
import type { Prompt } from '@/lib/prompts/types';
import { expandForSpeech } from '@/lib/speech';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { getRunningSession, type RunningSession, subscribeToSession } from './subscribe-to-session';

function getSpokenPrompt({ context, settings }: RunningSession): Prompt | null {
  const isSpoken = context?.state.mode === 'guided' && settings.speechOn;
  return isSpoken ? getPrompt(context, settings.weightUnit) : null;
}

export function repeatPrompt(app: App): void {
  const prompt = getSpokenPrompt(getRunningSession(app));
  if (prompt) app.services.audioCues.speak(expandForSpeech(prompt.speech));
}

/** Speaks each prompt once, and stops an utterance as soon as its prompt is replaced. */
export function connectSpeech(app: App): Unsubscribe {
  const { audioCues } = app.services;
  let lastPrompt: Prompt | null = null;
  let lastCoachingKey: string | null = null;

  return subscribeToSession(app, (session) => {
    const prompt = getSpokenPrompt(session);
    if (prompt?.key === lastPrompt?.key) return;
    const returnsAfterDrug = lastPrompt?.kind === 'drug' && prompt?.key === lastCoachingKey;
    lastPrompt = prompt;
    if (prompt?.kind === 'coaching') lastCoachingKey = prompt.key;
    if (prompt && !returnsAfterDrug) audioCues.speak(expandForSpeech(prompt.speech));
    else audioCues.stopSpeech();
  });
}
