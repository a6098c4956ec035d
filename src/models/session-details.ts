import { z } from 'zod';

const answerSchema = z.enum(['yes', 'no']);

/** Every field is a choice, so that none can hold a patient identifier. */
export const detailChoicesSchema = z.object({
  witnessed: answerSchema,
  monitored: answerSchema,
  cprBeforeArrival: answerSchema,
  location: z.enum([
    'ward',
    'emergency',
    'intensive_care',
    'operating_room',
    'cath_lab',
    'other_hospital_area',
    'home',
    'public_place',
    'care_facility',
    'ambulance',
  ]),
  stopReason: z.enum(['no_response', 'directive', 'family_request', 'unsurvivable']),
  destination: z.enum([
    'intensive_care',
    'cath_lab',
    'operating_room',
    'emergency',
    'ward',
    'other_hospital',
    'home',
    'morgue',
  ]),
  familyInformed: answerSchema,
});

/** What a code sheet asks and no press records. */
export const sessionDetailsSchema = detailChoicesSchema.partial().extend({
  /** It applies only while `endEntryId` is the session's end, so a reopening voids it. */
  timeOfDeath: z.object({ atMs: z.number(), endEntryId: z.string() }).optional(),
});

export type DetailChoices = z.infer<typeof detailChoicesSchema>;
export type SessionDetails = z.infer<typeof sessionDetailsSchema>;
