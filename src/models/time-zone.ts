import { z } from 'zod';

/**
 * A time zone around one session, in minutes east of UTC. It holds offsets instead of a zone name,
 * so that formatting needs no `Intl` and no later change to a zone's rules moves a logged time.
 */
export const timeZoneSchema = z.object({
  offsetMin: z.number(),
  /** A change of the offset, as for daylight saving time. */
  transition: z.object({ atMs: z.number(), offsetMin: z.number() }).optional(),
});

export type TimeZone = z.infer<typeof timeZoneSchema>;
