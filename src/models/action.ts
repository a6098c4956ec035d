import { z } from 'zod';

import { interventionSchema, stepIdSchema, timerEffectSchema } from './clinical';
import { createTextSchema, plainTextSchema } from './text';

export const GRID_COLUMN_COUNT = 6;
/** Rows 0 to 3 count up from the bottom of the button grid. This row is inside the prompt card. */
export const CARD_ROW = 4;

const actionIdSchema = z.enum([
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

const positionSchema = z
  .strictObject({
    row: z.int().min(0).max(CARD_ROW),
    column: z.int().min(0),
    span: z.int().min(1),
  })
  .refine(
    ({ column, span }) => column + span <= GRID_COLUMN_COUNT,
    `column + span must be at most ${GRID_COLUMN_COUNT}`,
  );

/** Of the buttons whose positions overlap, the first in the file that applies is shown. */
const buttonSchema = z.strictObject({
  label: plainTextSchema,
  caption: plainTextSchema.optional(),
  position: positionSchema,
});
const sharedFields = { stepIds: z.array(stepIdSchema).min(1) };

export const actionSchema = buttonSchema.extend({
  id: actionIdSchema,
  nextStepId: stepIdSchema.nullable(),
  logText: createTextSchema('drug', 'number'),
  timerEffects: z.array(timerEffectSchema),
  drugId: z.string().nullable(),
  increments: z.literal('shock').nullable(),
  intervention: interventionSchema.optional(),
  /** The button is offered only until its `intervention` is logged. */
  isOnce: z.literal(true).optional(),
  clearsIntervention: z.literal('infusion').optional(),
});

export const sharedActionSchema = actionSchema.extend(sharedFields);

/** A button that opens the sheet `id` and logs nothing itself. */
export const sheetButtonSchema = buttonSchema.extend({
  ...sharedFields,
  id: z.enum(['causes', 'other_drug', 'etco2', 'vitals', 'pressor', 'targets']),
});

export type ActionId = z.infer<typeof actionIdSchema>;
export type Position = z.infer<typeof positionSchema>;
export type Action = z.infer<typeof actionSchema>;
export type SheetButton = z.infer<typeof sheetButtonSchema>;
