import type { ValidationResult } from '@/lib/validation';
import { logFailure } from '@/services/log-failure';

/** Returns the value of the record under `key`, or logs why it is invalid and returns null. */
export function validateRecord<Value>(
  key: string,
  text: string,
  parse: (text: string) => ValidationResult<Value>,
): Value | null {
  const { value, reason } = parse(text);
  if (reason !== null) logFailure(`Validating ${key}`, reason);
  return value;
}
