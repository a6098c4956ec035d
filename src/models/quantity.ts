import { z } from 'zod';

const unitSchema = z.enum([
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
const amountSchema = z.number().positive();

/** An amount of a drug or a fluid, the rate of an infusion, or an energy. */
export const quantitySchema = z.object({ value: amountSchema, unit: unitSchema });

/** What the form of a drug or an infusion accepts and offers. None of it is ever prompted. */
export const dosingSchema = z.strictObject({
  /** The plausible range in each accepted unit. The first unit is the default. */
  ranges: z
    .array(z.strictObject({ unit: unitSchema, min: amountSchema, max: amountSchema }))
    .min(1),
  commonAmounts: z.array(quantitySchema).max(4),
});

export type Unit = z.infer<typeof unitSchema>;
export type Quantity = z.infer<typeof quantitySchema>;
export type Dosing = z.infer<typeof dosingSchema>;
export type Route = 'IV' | 'IO' | 'IM' | 'nasal' | 'nebulized';
