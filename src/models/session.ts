import { z } from 'zod';

import { outcomeSchema, protocolIdSchema, rhythmSchema, stepIdSchema } from './clinical';
import { sessionDetailsSchema } from './session-details';
import { bpmSchema, modeSchema } from './settings';
import { timeZoneSchema } from './time-zone';

export const MAX_NOTE_LENGTH = 2000;

const checklistTicksSchema = z.object({ cycleKey: z.string(), checkedItems: z.array(z.string()) });

/** What Guided mode has said, so that a relaunch repeats no order. */
const narrationSchema = z.object({
  /** The keys of the current prompt's lines that have been spoken. */
  spokenKeys: z.array(z.string()),
  /** The last utterance, or null if it was stopped. `endsAtMs` is an estimate. */
  utterance: z
    .object({ text: z.string(), keys: z.array(z.string()), endsAtMs: z.number() })
    .nullable(),
  topic: z.object({ id: z.string(), startedAtMs: z.number() }).nullable(),
  /** When each coaching topic was last begun, and last begun and heard to its end. */
  topicStartedAtMs: z.record(z.string(), z.number()),
  topicSpokenAtMs: z.record(z.string(), z.number()),
  recapRequestedAtMs: z.number().nullable(),
});

/** The fields of a session that its log does not hold. */
export const sessionMetadataSchema = z.object({
  note: z.string(),
  details: sessionDetailsSchema.optional(),
  /** The zone in which the session ran. Without it, times are shown in the device's zone. */
  timeZone: timeZoneSchema.optional(),
  /** The practice case that the session plays. */
  caseId: z.string().optional(),
  metronome: z.object({ bpm: bpmSchema, isPaused: z.boolean() }),
  /** The ticks of the cycle in which an item was last ticked. */
  checklist: checklistTicksSchema,
  /** The ticks of every other cycle. */
  otherChecklists: z.array(checklistTicksSchema).optional(),
  narration: narrationSchema.optional(),
  /** The drug action whose confirmation sheet is open. */
  pendingActionId: z.string().optional(),
  /** When a command last changed the log. A correction leaves no such time in the log itself. */
  changedAtMs: z.number().optional(),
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
  /** The label that History shows, or null if no rhythm is logged. Set once the session has ended. */
  firstRhythm: z.string().nullable().optional(),
  shockCount: z.int(),
  drugCounts: z.record(z.string(), z.int()),
  lastDrugAt: z.record(z.string(), z.iso.datetime()),
  outcome: outcomeSchema.nullable(),
});

export type Narration = z.infer<typeof narrationSchema>;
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
