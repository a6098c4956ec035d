import { z } from 'zod';

import { interventionSchema } from './clinical';
import { measurementsSchema } from './measurements';
import { dosingSchema } from './quantity';
import { createTextSchema, plainTextSchema } from './text';

const catalogEventSchema = z.strictObject({
  id: z.string().min(1),
  group: z.enum([
    'arrest',
    'rhythm',
    'anaphylaxis',
    'procedure',
    'other_procedure',
    'measurement',
    'other_drug',
    'infusion',
  ]),
  label: plainTextSchema,
  caption: plainTextSchema.optional(),
  logText: createTextSchema('number', 'value').optional(),
  /** Starts an infusion, whose log line replaces `logText`. */
  infusion: z
    .strictObject({ drugId: z.string().min(1), name: plainTextSchema, dosing: dosingSchema })
    .optional(),
  increments: z.literal('shock').optional(),
  rhythm: z.enum(['shockable', 'nonshockable']).optional(),
  procedureId: z.string().min(1).optional(),
  intervention: interventionSchema.optional(),
  dose: z
    .strictObject({ drugId: z.string().min(1), name: plainTextSchema, amount: plainTextSchema })
    .optional(),
  /** The field of `effects.measurements` that holds the value. */
  measurement: measurementsSchema.keyof().optional(),
  /** Present on a measurement, whose value fills `{value}` in `logText`. */
  valueRange: z
    .strictObject({
      unit: plainTextSchema,
      min: z.int(),
      max: z.int(),
      hasDecimal: z.literal(true).optional(),
    })
    .optional(),
});

/** What "Log event" offers, in addition to the doses in the drug table. */
export const eventCatalogSchema = z.array(
  catalogEventSchema
    .refine(
      ({ logText, infusion }) => (logText === undefined) !== (infusion === undefined),
      'Exactly one of logText and infusion must be set',
    )
    .refine(
      ({ logText = '', valueRange }) => logText.includes('{value}') === (valueRange !== undefined),
      'logText must hold {value} if and only if valueRange is set',
    )
    .refine(
      ({ logText = '', dose, increments }) => !logText.includes('{number}') || dose || increments,
      'logText holds {number} without dose or increments',
    ),
);

export type CatalogEvent = z.infer<typeof catalogEventSchema>;
export type ValueRange = NonNullable<CatalogEvent['valueRange']>;
