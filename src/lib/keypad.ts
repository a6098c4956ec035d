import type { ValueRange } from '@/models/event-catalog';

/** A digit, "." or "backspace". */
export type KeypadKey = string;

/**
 * The typed text after `key`. It takes one digit more than `max` has, so that a slip shows as out of
 * range and is not dropped, and one decimal.
 */
export function applyKey(text: string, key: KeypadKey, { max }: ValueRange): string {
  if (key === 'backspace') return text.slice(0, -1);
  if (text.includes('.')) return text.endsWith('.') && key !== '.' ? text + key : text;
  if (key === '.') return `${text || '0'}.`;
  return String(Number(text + key)).slice(0, String(max).length + 1);
}
