import type { ParseResult } from '@/lib/storage-format';
import { logFailure } from '@/services/log-failure';

/** Returns the value of the record under `key`, or logs why it is invalid and returns null. */
export function validateRecord<Value>(
  key: string,
  text: string,
  parse: (text: string) => ParseResult<Value>,
): Value | null {
  const { value, reason } = parse(text);
  if (reason !== null) logFailure(`Validating ${key}`, reason);
  return value;
}
