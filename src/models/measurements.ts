import { z } from 'zod';

/** Pressures and EtCO2 in mm Hg, SpO2 in percent. */
export const measurementsSchema = z.object({
  etco2: z.number().optional(),
  systolic: z.number().optional(),
  diastolic: z.number().optional(),
  spo2: z.number().optional(),
  temperatureC: z.number().optional(),
  glucoseMgDl: z.number().optional(),
  glucoseMmolL: z.number().optional(),
});

export type Measurements = z.infer<typeof measurementsSchema>;
