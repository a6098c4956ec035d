import * as v from 'valibot';

import { finiteSchema } from './primitives';

/** Pressures and EtCO2 in mm Hg, SpO2 in percent. */
export const measurementsSchema = v.object({
  etco2: v.optional(finiteSchema),
  systolic: v.optional(finiteSchema),
  diastolic: v.optional(finiteSchema),
  spo2: v.optional(finiteSchema),
  temperatureC: v.optional(finiteSchema),
  glucoseMgDl: v.optional(finiteSchema),
  glucoseMmolL: v.optional(finiteSchema),
});

export type Measurements = v.InferOutput<typeof measurementsSchema>;
