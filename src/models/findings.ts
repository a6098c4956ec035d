import * as v from 'valibot';

/** `considered` is the stored name of a suspected cause. */
const causeStatusSchema = v.picklist(['open', 'considered', 'ruled_out', 'treated']);

export const situationIdSchema = v.picklist([
  'pregnancy',
  'hypothermia',
  'heart_surgery',
  'torsades',
  'opioid',
  'local_anesthetic',
]);

/** The effects of an entry that records what the leader has found. */
export const findingEffectsSchema = v.object({
  cause: v.optional(
    v.object({
      id: v.string(),
      status: causeStatusSchema,
      /** The form of the cause that an option treated, such as "high" for potassium. */
      variant: v.optional(v.string()),
    }),
  ),
  situation: v.optional(
    v.object({ id: situationIdSchema, isPresent: v.boolean(), name: v.optional(v.string()) }),
  ),
  /** The option of a cause or a situation that was carried out. */
  optionId: v.optional(v.string()),
});

export type CauseStatus = v.InferOutput<typeof causeStatusSchema>;
export type SituationId = v.InferOutput<typeof situationIdSchema>;
