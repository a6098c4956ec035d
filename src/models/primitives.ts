import * as v from 'valibot';

export const finiteSchema = v.pipe(v.number(), v.finite());
export const integerSchema = v.pipe(v.number(), v.safeInteger());
export const positiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
export const nonEmptyStringSchema = v.pipe(v.string(), v.nonEmpty());
/** In UTC, as `Date.toISOString` writes it. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp(), v.endsWith('Z'));
