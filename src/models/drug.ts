import * as v from 'valibot';

import { antiarrhythmicIdSchema, IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from './clinical';
import { integerSchema, positiveIntegerSchema } from './primitives';
import { dosingSchema } from './quantity';
import { drugTextSchema, plainTextSchema } from './text';

// Each category pins with a literal the fields that its rule does not read.

const baseSchema = v.strictObject({
  name: plainTextSchema,
  /** Tells the drugs apart in totals, where no route is shown. */
  summaryName: plainTextSchema,
});

const promptedSchema = v.strictObject({
  ...baseSchema.entries,
  route: plainTextSchema,
  /** Concentration or cumulative limit, shown while the drug is the headline. */
  guidance: v.nullable(plainTextSchema),
  minIntervalSec: positiveIntegerSchema,
  dueText: drugTextSchema,
});

const epinephrineSchema = v.strictObject({
  ...promptedSchema.entries,
  doseText: v.strictTuple([plainTextSchema]),
  maxIntervalSec: positiveIntegerSchema,
  maxDoses: v.null(),
  /** Delay from due to overdue for the first dose of an arrest or a reaction. */
  firstDoseOverdueSec: positiveIntegerSchema,
  /** Interval between the repetitions of an unanswered reminder. */
  repeatSec: positiveIntegerSchema,
  overdueText: drugTextSchema,
});

const ivEpinephrineSchema = v.strictObject({
  ...epinephrineSchema.entries,
  category: v.literal('iv_epinephrine'),
  id: v.literal(IV_EPINEPHRINE_ID),
  eligibleRhythms: v.strictTuple([v.literal('shockable'), v.literal('nonshockable')]),
  /** Shocks required before the first dose is due in a shockable rhythm. */
  minShockCount: positiveIntegerSchema,
  /** After this long with a pulse, the next arrest follows the first-dose rule again. */
  sustainedRoscSec: positiveIntegerSchema,
});

const antiarrhythmicSchema = v.strictObject({
  ...promptedSchema.entries,
  category: v.literal('antiarrhythmic'),
  id: antiarrhythmicIdSchema,
  /** The first dose, and every later one. */
  doseText: v.strictTuple([plainTextSchema, plainTextSchema]),
  maxIntervalSec: v.null(),
  maxDoses: v.pipe(integerSchema, v.minValue(2)),
  eligibleRhythms: v.strictTuple([v.literal('shockable')]),
  minShockCount: positiveIntegerSchema,
  shocksBetweenDoses: positiveIntegerSchema,
});

const imEpinephrineSchema = v.strictObject({
  ...epinephrineSchema.entries,
  category: v.literal('im_epinephrine'),
  id: v.literal(IM_EPINEPHRINE_ID),
  eligibleRhythms: v.strictTuple([]),
  /** Replaces `dueText` when the interval after a dose ends. */
  reassessText: drugTextSchema,
});

const unpromptedSchema = v.strictObject({
  ...baseSchema.entries,
  category: v.literal('unprompted'),
  id: v.pipe(v.string(), v.regex(/^[a-z][a-z0-9_]*$/)),
  route: v.nullable(plainTextSchema),
  /** The amounts that "Log event" offers. With none, it asks for an optional amount. */
  doseText: v.array(plainTextSchema),
  /** Without it, the form accepts what it does for a drug that is logged by name. */
  dosing: v.optional(dosingSchema),
  minIntervalSec: v.literal(0),
  maxIntervalSec: v.null(),
  maxDoses: v.null(),
  eligibleRhythms: v.strictTuple([]),
});

export const drugSchema = v.pipe(
  v.variant('category', [
    ivEpinephrineSchema,
    antiarrhythmicSchema,
    imEpinephrineSchema,
    unpromptedSchema,
  ]),
  v.check(
    (drug) => drug.maxIntervalSec === null || drug.maxIntervalSec > drug.minIntervalSec,
    'maxIntervalSec must be greater than minIntervalSec',
  ),
);

export type Drug = v.InferOutput<typeof drugSchema>;
export type DrugCategory = Drug['category'];
export type DrugOf<Category extends DrugCategory> = Extract<Drug, { category: Category }>;
export type PromptedDrug = Exclude<Drug, DrugOf<'unprompted'>>;
