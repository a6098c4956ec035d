import { countSpokenWords } from '@/lib/speech';
import { capitalizeText, fillPlaceholders } from '@/lib/text';
import type { Message } from '@/models/protocol';

import type { SpokenLine } from './types';

/** The most words in one utterance. */
export const MAX_WORD_COUNT = 25;

function mapMessage(
  { headline, dialogue, cue }: Message,
  transform: (text: string) => string,
): Message {
  return {
    headline: transform(headline),
    dialogue: transform(dialogue),
    cue: cue && transform(cue),
  };
}

export function fillMessage(message: Message, values: Record<string, string | number>): Message {
  return mapMessage(message, (text) => capitalizeText(fillPlaceholders(text, values)));
}

/** The headline as a sentence, then the dialogue. */
export function formatSpeech({ headline, dialogue }: Message): string {
  return `${headline}. ${dialogue}`;
}

/** Splits a line of over `MAX_WORD_COUNT` words after its first sentence. */
export function splitLongLine(line: SpokenLine): SpokenLine[] {
  const index = line.text.indexOf('. ');
  if (index < 0 || countSpokenWords(line.text) <= MAX_WORD_COUNT) return [line];
  return [
    { ...line, text: line.text.slice(0, index + 1) },
    { ...line, key: `${line.key}:rest`, text: line.text.slice(index + 2) },
  ];
}
