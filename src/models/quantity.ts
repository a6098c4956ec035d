import * as v from 'valibot';

import { finiteSchema } from './primitives';

const unitSchema = v.picklist([
  'mg',
  'mcg',
  'g',
  'mg/kg',
  'mEq',
  'units',
  'mL',
  'J',
  'mcg/kg/min',
  'mcg/min',
  'mg/min',
  'mg/h',
  'units/min',
  'units/h',
  'mL/h',
]);
const amountSchema = v.pipe(finiteSchema, v.gtValue(0));

/** An amount of a drug or a fluid, the rate of an infusion, or an energy. */
export const quantitySchema = v.object({ value: amountSchema, unit: unitSchema });

/** What the form of a drug or an infusion accepts and offers. None of it is ever prompted. */
export const dosingSchema = v.strictObject({
  /** The plausible range in each accepted unit. The first unit is the default. */
  ranges: v.pipe(
    v.array(v.strictObject({ unit: unitSchema, min: amountSchema, max: amountSchema })),
    v.nonEmpty(),
  ),
  commonAmounts: v.pipe(v.array(quantitySchema), v.maxLength(4)),
});

export type Unit = v.InferOutput<typeof unitSchema>;
export type Quantity = v.InferOutput<typeof quantitySchema>;
export type Dosing = v.InferOutput<typeof dosingSchema>;
export type Route = 'IV' | 'IO' | 'IM' | 'nasal' | 'nebulized';
