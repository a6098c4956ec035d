import * as v from 'valibot';

import { createTextSchema, plainTextSchema, type TextSchema } from './text';

/** `cue` is what Experienced mode shows in place of `dialogue`. */
export function createMessageSchema(
  textSchema: TextSchema,
): v.StrictObjectSchema<
  { headline: TextSchema; dialogue: TextSchema; cue: v.OptionalSchema<TextSchema, undefined> },
  undefined
> {
  return v.strictObject({
    headline: textSchema,
    dialogue: textSchema,
    cue: v.optional(textSchema),
  });
}

export const messageSchema = createMessageSchema(plainTextSchema);
export const doseMessageSchema = createMessageSchema(createTextSchema('drug', 'number'));
/** `detail` is small print, shown in both modes. */
export const detailedMessageSchema = v.strictObject({
  ...messageSchema.entries,
  detail: v.optional(plainTextSchema),
});
