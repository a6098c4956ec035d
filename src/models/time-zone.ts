import * as v from 'valibot';

import { finiteSchema } from './primitives';

/**
 * A time zone around one session, in minutes east of UTC. It holds offsets instead of a zone name,
 * so that formatting needs no `Intl` and no later change to a zone's rules moves a logged time.
 */
export const timeZoneSchema = v.object({
  offsetMin: finiteSchema,
  /** A change of the offset, as for daylight saving time. */
  transition: v.optional(v.object({ atMs: finiteSchema, offsetMin: finiteSchema })),
});

export type TimeZone = v.InferOutput<typeof timeZoneSchema>;
