import { z } from 'zod';

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

/** Non-empty text whose only braces are the given `{placeholders}`. */
export function createTextSchema(...placeholders: string[]): z.ZodString {
  const hasOnlyKnownPlaceholders = (text: string): boolean =>
    !/[{}]/.test(
      text.replace(PLACEHOLDER_PATTERN, (match, name) =>
        placeholders.includes(name) ? '' : match,
      ),
    );
  return z
    .string()
    .min(1)
    .refine(hasOnlyKnownPlaceholders, `Unknown placeholder; allowed: [${placeholders.join(', ')}]`);
}

export const plainTextSchema = createTextSchema();

/** Text that names a drug and its dose through `{drug}`. */
export const drugTextSchema = createTextSchema('drug').includes('{drug}');
