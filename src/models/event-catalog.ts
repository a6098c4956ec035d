import * as v from 'valibot';

import { interventionSchema } from './clinical';
import { measurementsSchema } from './measurements';
import { integerSchema, nonEmptyStringSchema } from './primitives';
import { dosingSchema } from './quantity';
import { createTextSchema, plainTextSchema } from './text';

const catalogEventSchema = v.strictObject({
  id: nonEmptyStringSchema,
  group: v.picklist([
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
  caption: v.optional(plainTextSchema),
  logText: v.optional(createTextSchema('number', 'value')),
  /** Starts an infusion, whose log line replaces `logText`. */
  infusion: v.optional(
    v.strictObject({ drugId: nonEmptyStringSchema, name: plainTextSchema, dosing: dosingSchema }),
  ),
  increments: v.optional(v.literal('shock')),
  rhythm: v.optional(v.picklist(['shockable', 'nonshockable'])),
  procedureId: v.optional(nonEmptyStringSchema),
  intervention: v.optional(interventionSchema),
  dose: v.optional(
    v.strictObject({
      drugId: nonEmptyStringSchema,
      name: plainTextSchema,
      amount: plainTextSchema,
    }),
  ),
  /** The field of `effects.measurements` that holds the value. */
  measurement: v.optional(v.keyof(measurementsSchema)),
  /** Present on a measurement, whose value fills `{value}` in `logText`. */
  valueRange: v.optional(
    v.strictObject({
      unit: plainTextSchema,
      min: integerSchema,
      max: integerSchema,
      hasDecimal: v.optional(v.literal(true)),
    }),
  ),
});

/** What "Log event" offers, in addition to the doses in the drug table. */
export const eventCatalogSchema = v.array(
  v.pipe(
    catalogEventSchema,
    v.check(
      ({ logText, infusion }) => (logText === undefined) !== (infusion === undefined),
      'Exactly one of logText and infusion must be set',
    ),
    v.check(
      ({ logText = '', valueRange }) => logText.includes('{value}') === (valueRange !== undefined),
      'logText must hold {value} if and only if valueRange is set',
    ),
    v.check(
      ({ logText = '', dose, increments }) =>
        !logText.includes('{number}') || Boolean(dose ?? increments),
      'logText holds {number} without dose or increments',
    ),
  ),
);

export type CatalogEvent = v.InferOutput<typeof catalogEventSchema>;
export type ValueRange = NonNullable<CatalogEvent['valueRange']>;
