import * as v from 'valibot';

import { interventionSchema, stepIdSchema, timerEffectSchema } from './clinical';
import { integerSchema } from './primitives';
import { createTextSchema, plainTextSchema } from './text';

export const GRID_COLUMN_COUNT = 6;
/** Rows 0 to 3 count up from the bottom of the button grid. This row is inside the prompt card. */
export const CARD_ROW = 4;

const actionIdSchema = v.picklist([
  'shockable',
  'nonshockable',
  'shock_delivered',
  'resume_cpr',
  'epinephrine_iv',
  'amiodarone',
  'lidocaine',
  'access',
  'airway',
  'airway_confirmed',
  'rosc',
  'pulse_lost',
  'rosc_airway',
  'rosc_airway_confirmed',
  'airway_adequate',
  'ecg',
  'epinephrine_im',
  'fluid',
  'oxygen',
  'nebulizer',
  'trigger_removed',
  'not_improving',
  'improving',
  'infusion',
  'infusion_stopped',
  'symptoms_returned',
  'cardiac_arrest',
]);

const positionSchema = v.pipe(
  v.strictObject({
    row: v.pipe(integerSchema, v.minValue(0), v.maxValue(CARD_ROW)),
    column: v.pipe(integerSchema, v.minValue(0)),
    span: v.pipe(integerSchema, v.minValue(1)),
  }),
  v.check(
    ({ column, span }) => column + span <= GRID_COLUMN_COUNT,
    `column + span must be at most ${GRID_COLUMN_COUNT}`,
  ),
);

/** Of the buttons whose positions overlap, the first in the file that applies is shown. */
const buttonSchema = v.strictObject({
  label: plainTextSchema,
  caption: v.optional(plainTextSchema),
  position: positionSchema,
});
const sharedFields = { stepIds: v.pipe(v.array(stepIdSchema), v.nonEmpty()) };

export const actionSchema = v.strictObject({
  ...buttonSchema.entries,
  id: actionIdSchema,
  nextStepId: v.nullable(stepIdSchema),
  logText: createTextSchema('drug', 'number'),
  timerEffects: v.array(timerEffectSchema),
  drugId: v.nullable(v.string()),
  increments: v.nullable(v.literal('shock')),
  intervention: v.optional(interventionSchema),
  /** The button is offered only until its `intervention` is logged. */
  isOnce: v.optional(v.literal(true)),
  clearsIntervention: v.optional(v.literal('infusion')),
});

export const sharedActionSchema = v.strictObject({ ...actionSchema.entries, ...sharedFields });

/** A button that opens the sheet `id` and logs nothing itself. */
export const sheetButtonSchema = v.strictObject({
  ...buttonSchema.entries,
  ...sharedFields,
  id: v.picklist(['causes', 'other_drug', 'etco2', 'vitals', 'pressor', 'targets']),
});

export type ActionId = v.InferOutput<typeof actionIdSchema>;
export type Position = v.InferOutput<typeof positionSchema>;
export type Action = v.InferOutput<typeof actionSchema>;
export type SheetButton = v.InferOutput<typeof sheetButtonSchema>;
