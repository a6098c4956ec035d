import { z } from 'zod';

import { antiarrhythmicIdSchema, interventionSchema } from './clinical';
import { situationIdSchema } from './findings';
import { createMessageSchema, detailedMessageSchema, messageSchema } from './message';
import { createTextSchema, plainTextSchema } from './text';

// The parts of the arrest protocol that follow the patient: causes, situations and care after ROSC.

const positiveSchema = z.int().positive();
const valueMessageSchema = createMessageSchema(createTextSchema('value'));

/** A treatment that is listed for the leader to choose, and never prompted. */
const optionSchema = z
  .strictObject({
    id: z.string().min(1),
    label: plainTextSchema,
    detail: plainTextSchema.optional(),
    /** Selects the label of the option's button. */
    verb: z.enum(['given', 'done']),
    logText: createTextSchema('number'),
    dose: z
      .strictObject({
        drugId: z.string().min(1),
        name: plainTextSchema,
        amount: plainTextSchema.optional(),
        route: plainTextSchema.optional(),
      })
      .optional(),
    intervention: interventionSchema.optional(),
  })
  .refine(
    ({ logText, dose }) => logText.includes('{number}') === (dose !== undefined),
    'logText must hold {number} if and only if dose is set',
  )
  .refine(
    ({ label, logText, dose }) =>
      [label, logText].every((text) => text.includes(dose?.amount ?? '')),
    'label and logText must hold dose.amount',
  );

const optionGroupSchema = z.strictObject({
  /** Names the group in a cause that has several, such as high and low potassium. */
  variant: plainTextSchema.optional(),
  caution: plainTextSchema.optional(),
  options: z.array(optionSchema).min(1),
  source: plainTextSchema,
});

export const causeSchema = z.strictObject({
  id: z.string().min(1),
  group: z.enum(['h', 't']),
  name: plainTextSchema,
  clue: plainTextSchema,
  /** What to check. Unlike an option, it does not treat the cause. */
  response: plainTextSchema.optional(),
  optionGroups: z.tuple([optionGroupSchema], optionGroupSchema),
  situationIds: z.array(situationIdSchema).optional(),
});

/** Counts from the arrest's onset until `intervention` is logged. */
const countdownSchema = z.strictObject({
  label: plainTextSchema,
  deadlineSec: positiveSchema,
  intervention: interventionSchema,
  reminder: z
    .strictObject({
      firstSec: positiveSchema,
      repeatSec: positiveSchema,
      logText: plainTextSchema,
      message: messageSchema,
    })
    .optional(),
});

const situationSchema = z.strictObject({
  name: plainTextSchema,
  summary: plainTextSchema,
  /** The patients to whom the situation applies. */
  criterion: plainTextSchema,
  guidance: z.array(plainTextSchema).min(1),
  /** What marking the situation does to the prompts. */
  changes: plainTextSchema,
  options: z.array(optionSchema),
  source: plainTextSchema,
  /** Spoken once when the situation is marked. */
  announcement: z.array(plainTextSchema).min(1),
  /** Shown on the card. Absent for a situation that alters no prompt. */
  cardLine: plainTextSchema.optional(),
  countdown: countdownSchema.optional(),
  excludedDrugId: antiarrhythmicIdSchema.optional(),
});

export const situationsSchema = z.strictObject({
  pregnancy: situationSchema,
  hypothermia: situationSchema.extend({
    deferralReason: plainTextSchema,
    shockCaption: plainTextSchema,
    shockDeferred: messageSchema,
    rhythmCheckQuestion: plainTextSchema,
  }),
  heart_surgery: situationSchema.extend({
    epinephrineCondition: plainTextSchema,
    stackedShockCheck: messageSchema,
  }),
  torsades: situationSchema,
  opioid: situationSchema,
  local_anesthetic: situationSchema.extend({
    reducedEpinephrine: z.strictObject({
      amount: plainTextSchema,
      caption: plainTextSchema,
      guidance: plainTextSchema,
      order: messageSchema,
      /** Logged in place of the amount if the user gives none. */
      unknownAmount: plainTextSchema,
      range: z.strictObject({ unit: plainTextSchema, min: positiveSchema, max: positiveSchema }),
    }),
  }),
});

export const capnographySchema = z.strictObject({
  lowMmHg: positiveSchema,
  riseMmHg: positiveSchema,
  maxAgeSec: positiveSchema,
  airwayCheck: plainTextSchema,
  riseHint: createTextSchema('value'),
});

export const postArrestTopicIdSchema = z.enum([
  'airway',
  'oxygen',
  'pressure',
  'ecg',
  'cause',
  'neurology',
]);

export const postArrestSchema = z.strictObject({
  minSpo2: positiveSchema,
  maxSpo2: positiveSchema,
  minMapMmHg: positiveSchema,
  openingSec: positiveSchema,
  pulseCheckSec: positiveSchema,
  pulseCheckUntilSec: positiveSchema,
  source: plainTextSchema,
  nextTopic: createTextSchema('topic'),
  topics: z.record(postArrestTopicIdSchema, detailedMessageSchema),
  messages: z.strictObject({
    lowSpo2: valueMessageSchema,
    highSpo2: valueMessageSchema,
    lowMap: valueMessageSchema,
    confirmAirway: messageSchema,
    pulseCheck: messageSchema,
    monitoring: messageSchema,
  }),
});

export type TreatmentOption = z.infer<typeof optionSchema>;
export type Situation = z.infer<typeof situationSchema>;
export type Countdown = z.infer<typeof countdownSchema>;
export type ReducedDose = z.infer<
  typeof situationsSchema
>['local_anesthetic']['reducedEpinephrine'];
export type PostArrestTopicId = z.infer<typeof postArrestTopicIdSchema>;
