import { capitalizeText, fillPlaceholders } from '@/lib/text';
import type { Message } from '@/models/protocol';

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
