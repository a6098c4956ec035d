import * as v from 'valibot';

import { finiteSchema } from './primitives';

const answerSchema = v.picklist(['yes', 'no']);

/** Every field is a choice, so that none can hold a patient identifier. */
export const detailChoicesSchema = v.object({
  witnessed: answerSchema,
  monitored: answerSchema,
  cprBeforeArrival: answerSchema,
  location: v.picklist([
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
  stopReason: v.picklist(['no_response', 'directive', 'family_request', 'unsurvivable']),
  destination: v.picklist([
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
export const sessionDetailsSchema = v.object({
  ...v.partial(detailChoicesSchema).entries,
  /** It applies only while `endEntryId` is the session's end, so a reopening voids it. */
  timeOfDeath: v.optional(v.object({ atMs: finiteSchema, endEntryId: v.string() })),
});

export type DetailChoices = v.InferOutput<typeof detailChoicesSchema>;
export type SessionDetails = v.InferOutput<typeof sessionDetailsSchema>;
