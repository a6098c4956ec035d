import { z } from 'zod';

import { interventionSchema } from './clinical';
import { measurementsSchema } from './measurements';
import { createTextSchema, plainTextSchema } from './text';

const catalogEventSchema = z.strictObject({
  id: z.string().min(1),
  group: z.enum(['arrest', 'anaphylaxis', 'procedure', 'other_drug']),
  label: plainTextSchema,
  caption: plainTextSchema.optional(),
  logText: createTextSchema('number', 'value'),
  increments: z.literal('shock').optional(),
  intervention: interventionSchema.optional(),
  clearsIntervention: z.literal('infusion').optional(),
  dose: z.strictObject({ drugId: z.string().min(1), name: plainTextSchema }).optional(),
  /** The measurement that the value is, if a rule reads it. */
  measurement: measurementsSchema.keyof().optional(),
  /** Present on a measurement, whose value fills `{value}` in `logText`. */
  valueRange: z.strictObject({ unit: plainTextSchema, min: z.int(), max: z.int() }).optional(),
});

/** What "Log event" offers, in addition to the doses in the drug table. */
export const eventCatalogSchema = z.array(
  catalogEventSchema
    .refine(
      ({ logText, valueRange }) => logText.includes('{value}') === (valueRange !== undefined),
      'logText must hold {value} if and only if valueRange is set',
    )
    .refine(
      ({ logText, dose, increments }) => !logText.includes('{number}') || dose || increments,
      'logText holds {number} without dose or increments',
    ),
);

export type CatalogEvent = z.infer<typeof catalogEventSchema>;
export type ValueRange = NonNullable<CatalogEvent['valueRange']>;
