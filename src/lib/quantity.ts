import { type Quantity, quantitySchema } from '@/models/quantity';

import { validateInput } from './validation';

const DECIMAL_PATTERN = /^[-−–]?(?:\d+[.,]?\d*|[.,]\d+)$/;
/** "1,000" is a thousand to some readers and one to others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const MAX_DECIMAL_COUNT = 3;

export type AmountError = 'not_a_number' | 'ambiguous' | 'not_positive';

/** Reads a typed amount, with a decimal point or a decimal comma. */
export function parseAmount(typedText: string): number | AmountError {
  const text = typedText.normalize('NFKC').trim();
  if (!DECIMAL_PATTERN.test(text)) return 'not_a_number';
  if (AMBIGUOUS_PATTERN.test(text)) return 'ambiguous';
  const value = Number(text.replace(',', '.'));
  return value > 0 ? value : 'not_positive';
}

/** "0.5 mg", "1 mg", "1 unit": always a leading zero, and never a trailing one. */
export function formatQuantity({ value, unit }: Quantity): string {
  const rounded = Number(value.toFixed(MAX_DECIMAL_COUNT));
  return `${rounded} ${rounded === 1 && unit === 'units' ? 'unit' : unit}`;
}

/** The quantity of a dose's `amount` field, or undefined if it is absent or a range. */
export function parseQuantity(amount = ''): Quantity | undefined {
  const [value, unit, ...rest] = amount.split(' ');
  return rest.length > 0
    ? undefined
    : (validateInput(quantitySchema, { value: Number(value), unit }).value ?? undefined);
}
