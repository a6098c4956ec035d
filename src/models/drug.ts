import { z } from 'zod';

import { drugIdSchema } from './clinical';
import { plainTextSchema } from './text';

const secondsSchema = z.int().positive();

export const drugSchema = z
  .object({
    id: drugIdSchema,
    name: plainTextSchema,
    /** Tells the drugs apart in totals, where no route is shown. */
    summaryName: plainTextSchema,
    route: plainTextSchema,
    /** Ordered by dose number. The last amount applies to every later dose. */
    doseText: z.tuple([plainTextSchema], plainTextSchema),
    /** Concentration or cumulative limit, shown while the drug leads the prompt. */
    guidance: plainTextSchema.nullable(),
    minIntervalSec: secondsSchema,
    maxIntervalSec: secondsSchema.nullable(),
    maxDoses: z.int().positive().nullable(),
    eligibleRhythms: z.array(z.enum(['shockable', 'nonshockable'])),
    /** Shocks required before the first dose is due in a shockable rhythm. */
    minShockCount: z.int().nonnegative(),
    shocksBetweenDoses: z.int().nonnegative(),
    /** Delay from due to overdue for the first dose of an arrest or a reaction. */
    firstDoseOverdueSec: secondsSchema.nullable(),
  })
  .refine(
    (drug) => drug.maxIntervalSec === null || drug.maxIntervalSec > drug.minIntervalSec,
    'maxIntervalSec must be greater than minIntervalSec',
  );

export type Drug = z.infer<typeof drugSchema>;
