import { z } from 'zod';

import { antiarrhythmicIdSchema, IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from './clinical';
import { dosingSchema } from './quantity';
import { drugTextSchema, plainTextSchema } from './text';

const secondsSchema = z.int().positive();
const countSchema = z.int().positive();

// Each category pins with a literal the fields that its rule does not read.

const baseSchema = z.strictObject({
  name: plainTextSchema,
  /** Tells the drugs apart in totals, where no route is shown. */
  summaryName: plainTextSchema,
});

const promptedSchema = baseSchema.extend({
  route: plainTextSchema,
  /** Concentration or cumulative limit, shown while the drug is the headline. */
  guidance: plainTextSchema.nullable(),
  minIntervalSec: secondsSchema,
  dueText: drugTextSchema,
});

const epinephrineSchema = promptedSchema.extend({
  doseText: z.tuple([plainTextSchema]),
  maxIntervalSec: secondsSchema,
  maxDoses: z.null(),
  /** Delay from due to overdue for the first dose of an arrest or a reaction. */
  firstDoseOverdueSec: secondsSchema,
  /** Interval between the repetitions of an unanswered reminder. */
  repeatSec: secondsSchema,
  overdueText: drugTextSchema,
});

const ivEpinephrineSchema = epinephrineSchema.extend({
  category: z.literal('iv_epinephrine'),
  id: z.literal(IV_EPINEPHRINE_ID),
  eligibleRhythms: z.tuple([z.literal('shockable'), z.literal('nonshockable')]),
  /** Shocks required before the first dose is due in a shockable rhythm. */
  minShockCount: countSchema,
  /** After this long with a pulse, the next arrest follows the first-dose rule again. */
  sustainedRoscSec: secondsSchema,
});

const antiarrhythmicSchema = promptedSchema.extend({
  category: z.literal('antiarrhythmic'),
  id: antiarrhythmicIdSchema,
  /** The first dose, and every later one. */
  doseText: z.tuple([plainTextSchema, plainTextSchema]),
  maxIntervalSec: z.null(),
  maxDoses: z.int().min(2),
  eligibleRhythms: z.tuple([z.literal('shockable')]),
  minShockCount: countSchema,
  shocksBetweenDoses: countSchema,
});

const imEpinephrineSchema = epinephrineSchema.extend({
  category: z.literal('im_epinephrine'),
  id: z.literal(IM_EPINEPHRINE_ID),
  eligibleRhythms: z.tuple([]),
  /** Replaces `dueText` when the interval after a dose ends. */
  reassessText: drugTextSchema,
});

const unpromptedSchema = baseSchema.extend({
  category: z.literal('unprompted'),
  id: z.string().regex(/^[a-z][a-z0-9_]*$/),
  route: plainTextSchema.nullable(),
  /** The amounts that "Log event" offers. With none, it asks for an optional amount. */
  doseText: z.array(plainTextSchema),
  /** Without it, the form accepts what it does for a drug that is logged by name. */
  dosing: dosingSchema.optional(),
  minIntervalSec: z.literal(0),
  maxIntervalSec: z.null(),
  maxDoses: z.null(),
  eligibleRhythms: z.tuple([]),
});

export const drugSchema = z
  .discriminatedUnion('category', [
    ivEpinephrineSchema,
    antiarrhythmicSchema,
    imEpinephrineSchema,
    unpromptedSchema,
  ])
  .refine(
    (drug) => drug.maxIntervalSec === null || drug.maxIntervalSec > drug.minIntervalSec,
    'maxIntervalSec must be greater than minIntervalSec',
  );

export type Drug = z.infer<typeof drugSchema>;
export type DrugCategory = Drug['category'];
export type DrugOf<Category extends DrugCategory> = Extract<Drug, { category: Category }>;
export type PromptedDrug = Exclude<Drug, DrugOf<'unprompted'>>;
