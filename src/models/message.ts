import { z } from 'zod';

import { createTextSchema, plainTextSchema } from './text';

/** `cue` is what Experienced mode shows in place of `dialogue`. */
export function createMessageSchema(
  textSchema: z.ZodString,
): z.ZodObject<
  { headline: z.ZodString; dialogue: z.ZodString; cue: z.ZodOptional<z.ZodString> },
  z.core.$strict
> {
  return z.strictObject({ headline: textSchema, dialogue: textSchema, cue: textSchema.optional() });
}

export const messageSchema = createMessageSchema(plainTextSchema);
export const doseMessageSchema = createMessageSchema(createTextSchema('drug', 'number'));
/** `detail` is small print, shown in both modes. */
export const detailedMessageSchema = messageSchema.extend({ detail: plainTextSchema.optional() });
