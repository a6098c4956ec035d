import { PLACEHOLDER_PATTERN } from '@/models/text';

const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';
const LINE_BREAK_PATTERN = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const DOSE_PATTERN =
  /\d[\d.,–]* (?:mg\/kg|mg\/mL|mg\/dL|mg|mcg|mEq|g|units|mL|mm Hg|J|cm|°C)\b(?: IV\/IO| IM| IV)?|\d+–\d+%?/g;

/** Replaces each `{name}` that `values` holds, and keeps the others. */
export function fillPlaceholders(text: string, values: Record<string, string | number>): string {
  return text.replace(PLACEHOLDER_PATTERN, (match, name: string) => String(values[name] ?? match));
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function decapitalizeText(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

export function joinSentences(...sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** "a, b or c" */
export function joinAlternatives(items: string[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' or ');
}

/** "1 shock", "2 shocks" */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Splits at every character that a text field may treat as a line break. */
export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK_PATTERN);
}

export function toSingleLine(text: string): string {
  return splitLines(text)
    .map((line) => line.trim())
    .filter(Boolean)
    .join(' ');
}

/** Counts code points, so that a simple emoji is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** For display only: removes the line break opportunities inside each dose. */
export function preventDoseWrapping(text: string): string {
  return text.replace(DOSE_PATTERN, (dose) =>
    dose.replace(/ /g, NO_BREAK_SPACE).replace(/–|mg\//g, `$&${WORD_JOINER}`),
  );
}
