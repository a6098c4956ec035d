import { z } from 'zod';

import { outcomeSchema, protocolIdSchema, rhythmSchema, stepIdSchema } from './clinical';
import { bpmSchema, modeSchema } from './settings';

export const MAX_NOTE_LENGTH = 2000;

/** The fields of a session that its log does not hold. */
const sessionMetadataSchema = z.object({
  note: z.string(),
  metronome: z.object({ bpm: bpmSchema, isPaused: z.boolean() }),
  checklist: z.object({ cycleKey: z.string(), checkedItems: z.array(z.string()) }),
  /** The raw text of an earlier session record that failed validation. */
  unreadableRecord: z.string().optional(),
});

/** Apart from the metadata, a projection of the log. */
export const sessionSchema = sessionMetadataSchema.extend({
  id: z.string(),
  protocolId: protocolIdSchema,
  /** Every protocol that the session ran, in order. */
  protocolIds: z.array(protocolIdSchema),
  mode: modeSchema,
  state: z.enum(['active', 'ended']),
  isPractice: z.boolean(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime().nullable(),
  clockOffsetMs: z.int(),
  currentStepId: stepIdSchema,
  rhythm: rhythmSchema,
  shockCount: z.int(),
  drugCounts: z.record(z.string(), z.int()),
  lastDrugAt: z.record(z.string(), z.iso.datetime()),
  outcome: outcomeSchema.nullable(),
});

export type SessionMetadata = z.infer<typeof sessionMetadataSchema>;
export type Session = z.infer<typeof sessionSchema>;

/** A projection of the log. It is saved and never read back, so it has no schema. */
export interface TimerState {
  sessionId: string;
  timerId: 'cpr' | 'epi' | 'antiarrhythmic' | 'epi_im';
  startedAt: string | null;
  durationSec: number;
  running: boolean;
}
