import { z } from 'zod';

import { interventionSchema } from './clinical';
import { createTextSchema, plainTextSchema } from './text';

const catalogEventSchema = z.object({
  id: z.string().min(1),
  group: z.enum(['arrest', 'anaphylaxis', 'procedure', 'other_drug']),
  label: plainTextSchema,
  caption: plainTextSchema.optional(),
  logText: createTextSchema('number', 'value'),
  increments: z.literal('shock').optional(),
  intervention: interventionSchema.optional(),
  dose: z.object({ drugId: z.string().min(1), name: plainTextSchema }).optional(),
  /** Present on a measurement, whose value fills `{value}` in `logText`. */
  valueRange: z.object({ unit: plainTextSchema, min: z.int(), max: z.int() }).optional(),
});

/** What "Log event" offers, in addition to the doses in the drug table. */
export const eventCatalogSchema = z.object({
  doseLogText: createTextSchema('drug', 'number'),
  events: z.array(catalogEventSchema),
});

export type CatalogEvent = z.infer<typeof catalogEventSchema>;
export type EventCatalog = z.infer<typeof eventCatalogSchema>;
export type ValueRange = NonNullable<CatalogEvent['valueRange']>;
