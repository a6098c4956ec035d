import { formatTimer } from '@/lib/time';
import type { ActionId } from '@/models/action';

import type { SessionDriver } from '../support/session-driver';

const WORD_MS = 60_000 / 150;

export interface Utterance {
  atMs: number;
  /** As the speech engine receives it. */
  text: string;
  /** What stopped it before its last word at 150 words a minute, or null. */
  stoppedBy: 'press' | 'prompt' | null;
  /** The utterance that stopped it. */
  nextText?: string;
}

/** Listens to the fake speech engine of `driver`. */
export function recordSpeech(driver: SessionDriver) {
  const utterances: Utterance[] = [];
  const { audioCues } = driver.services;

  function stopCurrent(nextText?: string) {
    const last = utterances.at(-1);
    if (
      !last ||
      last.stoppedBy ||
      driver.nowMs >= last.atMs + last.text.split(' ').length * WORD_MS
    )
      return;
    last.stoppedBy = driver.record.metadata.changedAtMs === driver.nowMs ? 'press' : 'prompt';
    last.nextText = nextText;
  }

  jest.spyOn(audioCues, 'stopSpeech').mockImplementation(stopCurrent);
  jest.spyOn(audioCues, 'speak').mockImplementation((text) => {
    stopCurrent(text);
    utterances.push({ atMs: driver.nowMs, text, stoppedBy: null });
  });
  for (const text of audioCues.utterances)
    utterances.push({ atMs: driver.nowMs, text, stoppedBy: null });
  return utterances;
}

/** Presses the buttons of `presses` at their times, and returns those lines among what was said. */
export function runTranscript(
  driver: SessionDriver,
  presses: [string, ActionId][],
  endTime: string,
) {
  const utterances = recordSpeech(driver);
  for (const [time, actionId] of presses) driver.waitUntil(time).press(actionId);
  driver.waitUntil(endTime);

  const lines = [
    ...presses.map(([time, actionId]) => ({ atMs: driver.getTimeMs(time), text: `[${actionId}]` })),
    ...utterances.map(({ atMs, text, stoppedBy }) => ({
      atMs,
      text: stoppedBy ? `${text} (stopped by a ${stoppedBy})` : text,
    })),
  ];
  const text = lines
    .sort((left, right) => left.atMs - right.atMs)
    .map((line) => `${formatTimer((line.atMs - driver.getTimeMs('0:00')) / 1000)} ${line.text}`)
    .join('\n');
  return { text, utterances };
}
