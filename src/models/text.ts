import * as v from 'valibot';

export const PLACEHOLDER_PATTERN = /\{(\w+)\}/g;
const BRACE_PATTERN = /[{}]/;

export type TextSchema = v.GenericSchema<string>;

/** Non-empty text whose only braces are the given `{placeholders}`. */
export function createTextSchema(...placeholders: string[]): TextSchema {
  const removeKnownPlaceholders = (text: string): string =>
    text.replace(PLACEHOLDER_PATTERN, (match, name) => (placeholders.includes(name) ? '' : match));
  const hasOnlyKnownPlaceholders = (text: string): boolean =>
    !BRACE_PATTERN.test(text) || !BRACE_PATTERN.test(removeKnownPlaceholders(text));
  return v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check(hasOnlyKnownPlaceholders, `Unknown placeholder; allowed: [${placeholders.join(', ')}]`),
  );
}

export const plainTextSchema = createTextSchema();

/** Text that names a drug and its dose through `{drug}`. */
export const drugTextSchema = v.pipe(createTextSchema('drug'), v.includes('{drug}'));
