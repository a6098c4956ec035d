import * as v from 'valibot';

import { nonEmptyStringSchema } from './primitives';

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;

export type TextSchema = v.GenericSchema<string>;

/** Non-empty text whose only braces are the given `{placeholders}`. */
export function createTextSchema(...placeholders: string[]): TextSchema {
  const hasOnlyKnownPlaceholders = (text: string): boolean =>
    !/[{}]/.test(
      text.replace(PLACEHOLDER_PATTERN, (match, name) =>
        placeholders.includes(name) ? '' : match,
      ),
    );
  return v.pipe(
    nonEmptyStringSchema,
    v.check(hasOnlyKnownPlaceholders, `Unknown placeholder; allowed: [${placeholders.join(', ')}]`),
  );
}

export const plainTextSchema = createTextSchema();

/** Text that names a drug and its dose through `{drug}`. */
export const drugTextSchema = v.pipe(createTextSchema('drug'), v.includes('{drug}'));
