import { z } from 'zod';

/** `considered` is the stored name of a suspected cause. */
const causeStatusSchema = z.enum(['open', 'considered', 'ruled_out', 'treated']);

export const situationIdSchema = z.enum([
  'pregnancy',
  'hypothermia',
  'heart_surgery',
  'torsades',
  'opioid',
  'local_anesthetic',
]);

/** The effects of an entry that records what the leader has found. */
export const findingEffectsSchema = z.object({
  cause: z
    .object({
      id: z.string(),
      status: causeStatusSchema,
      /** The form of the cause that an option treated, such as "high" for potassium. */
      variant: z.string().optional(),
    })
    .optional(),
  situation: z
    .object({ id: situationIdSchema, isPresent: z.boolean(), name: z.string().optional() })
    .optional(),
  /** The option of a cause or a situation that was carried out. */
  optionId: z.string().optional(),
});

export type CauseStatus = z.infer<typeof causeStatusSchema>;
export type SituationId = z.infer<typeof situationIdSchema>;
