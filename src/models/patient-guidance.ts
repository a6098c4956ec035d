import * as v from 'valibot';

import { antiarrhythmicIdSchema, interventionSchema } from './clinical';
import { situationIdSchema } from './findings';
import { createMessageSchema, detailedMessageSchema, messageSchema } from './message';
import { nonEmptyStringSchema, positiveIntegerSchema } from './primitives';
import { createTextSchema, plainTextSchema } from './text';

// The parts of the arrest protocol that follow the patient: causes, situations and care after ROSC.

const valueMessageSchema = createMessageSchema(createTextSchema('value'));

/** A treatment that is listed for the leader to choose, and never prompted. */
const optionSchema = v.pipe(
  v.strictObject({
    id: nonEmptyStringSchema,
    label: plainTextSchema,
    detail: v.optional(plainTextSchema),
    /** Selects the label of the option's button. */
    verb: v.picklist(['given', 'done']),
    logText: createTextSchema('number'),
    dose: v.optional(
      v.strictObject({
        drugId: nonEmptyStringSchema,
        name: plainTextSchema,
        amount: v.optional(plainTextSchema),
        route: v.optional(plainTextSchema),
      }),
    ),
    intervention: v.optional(interventionSchema),
  }),
  v.check(
    ({ logText, dose }) => logText.includes('{number}') === (dose !== undefined),
    'logText must hold {number} if and only if dose is set',
  ),
  v.check(
    ({ label, logText, dose }) =>
      [label, logText].every((text) => text.includes(dose?.amount ?? '')),
    'label and logText must hold dose.amount',
  ),
);

const optionGroupSchema = v.strictObject({
  /** Names the group in a cause that has several, such as high and low potassium. */
  variant: v.optional(plainTextSchema),
  caution: v.optional(plainTextSchema),
  options: v.pipe(v.array(optionSchema), v.nonEmpty()),
  source: plainTextSchema,
});

export const causeSchema = v.strictObject({
  id: nonEmptyStringSchema,
  group: v.picklist(['h', 't']),
  name: plainTextSchema,
  clue: plainTextSchema,
  /** What to check. Unlike an option, it does not treat the cause. */
  response: v.optional(plainTextSchema),
  optionGroups: v.tupleWithRest([optionGroupSchema], optionGroupSchema),
  situationIds: v.optional(v.array(situationIdSchema)),
});

/** Counts from the arrest's onset until `intervention` is logged. */
const countdownSchema = v.strictObject({
  label: plainTextSchema,
  deadlineSec: positiveIntegerSchema,
  intervention: interventionSchema,
  reminder: v.optional(
    v.strictObject({
      firstSec: positiveIntegerSchema,
      repeatSec: positiveIntegerSchema,
      logText: plainTextSchema,
      message: messageSchema,
    }),
  ),
});

const situationSchema = v.strictObject({
  name: plainTextSchema,
  summary: plainTextSchema,
  /** The patients to whom the situation applies. */
  criterion: plainTextSchema,
  guidance: v.pipe(v.array(plainTextSchema), v.nonEmpty()),
  /** What marking the situation does to the prompts. */
  changes: plainTextSchema,
  options: v.array(optionSchema),
  source: plainTextSchema,
  /** Spoken once when the situation is marked. */
  announcement: v.pipe(v.array(plainTextSchema), v.nonEmpty()),
  /** Shown on the card. Absent for a situation that alters no prompt. */
  cardLine: v.optional(plainTextSchema),
  countdown: v.optional(countdownSchema),
  excludedDrugId: v.optional(antiarrhythmicIdSchema),
});

export const situationsSchema = v.strictObject({
  pregnancy: situationSchema,
  hypothermia: v.strictObject({
    ...situationSchema.entries,
    deferralReason: plainTextSchema,
    shockCaption: plainTextSchema,
    shockDeferred: messageSchema,
    rhythmCheckQuestion: plainTextSchema,
  }),
  heart_surgery: v.strictObject({
    ...situationSchema.entries,
    epinephrineCondition: plainTextSchema,
    stackedShockCheck: messageSchema,
  }),
  torsades: situationSchema,
  opioid: situationSchema,
  local_anesthetic: v.strictObject({
    ...situationSchema.entries,
    reducedEpinephrine: v.strictObject({
      amount: plainTextSchema,
      caption: plainTextSchema,
      guidance: plainTextSchema,
      order: messageSchema,
      /** Logged in place of the amount if the user gives none. */
      unknownAmount: plainTextSchema,
      range: v.strictObject({
        unit: plainTextSchema,
        min: positiveIntegerSchema,
        max: positiveIntegerSchema,
      }),
    }),
  }),
});

export const capnographySchema = v.strictObject({
  lowMmHg: positiveIntegerSchema,
  riseMmHg: positiveIntegerSchema,
  maxAgeSec: positiveIntegerSchema,
  airwayCheck: plainTextSchema,
  riseHint: createTextSchema('value'),
});

export const postArrestTopicIdSchema = v.picklist([
  'airway',
  'oxygen',
  'pressure',
  'ecg',
  'cause',
  'neurology',
]);

export const postArrestSchema = v.strictObject({
  minSpo2: positiveIntegerSchema,
  maxSpo2: positiveIntegerSchema,
  minMapMmHg: positiveIntegerSchema,
  openingSec: positiveIntegerSchema,
  pulseCheckSec: positiveIntegerSchema,
  pulseCheckUntilSec: positiveIntegerSchema,
  source: plainTextSchema,
  nextTopic: createTextSchema('topic'),
  topics: v.strictObject(v.entriesFromList(postArrestTopicIdSchema.options, detailedMessageSchema)),
  messages: v.strictObject({
    lowSpo2: valueMessageSchema,
    highSpo2: valueMessageSchema,
    lowMap: valueMessageSchema,
    confirmAirway: messageSchema,
    pulseCheck: messageSchema,
    monitoring: messageSchema,
  }),
});

export type TreatmentOption = v.InferOutput<typeof optionSchema>;
export type Situation = v.InferOutput<typeof situationSchema>;
export type Countdown = v.InferOutput<typeof countdownSchema>;
export type ReducedDose = v.InferOutput<
  typeof situationsSchema
>['local_anesthetic']['reducedEpinephrine'];
export type PostArrestTopicId = v.InferOutput<typeof postArrestTopicIdSchema>;
