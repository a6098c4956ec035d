import * as v from 'valibot';

import { outcomeSchema, protocolIdSchema, rhythmSchema, stepIdSchema } from './clinical';
import { finiteSchema, integerSchema, timestampSchema } from './primitives';
import { sessionDetailsSchema } from './session-details';
import { bpmSchema, modeSchema } from './settings';
import { timeZoneSchema } from './time-zone';

export const MAX_NOTE_LENGTH = 2000;

const checklistTicksSchema = v.object({ cycleKey: v.string(), checkedItems: v.array(v.string()) });

/** What Guided mode has said, so that a relaunch repeats no order. */
const narrationSchema = v.object({
  /** The keys of the current prompt's lines that have been spoken. */
  spokenKeys: v.array(v.string()),
  /** The last utterance, or null if it was stopped. `endsAtMs` is an estimate. */
  utterance: v.nullable(
    v.object({ text: v.string(), keys: v.array(v.string()), endsAtMs: finiteSchema }),
  ),
  topic: v.nullable(v.object({ id: v.string(), startedAtMs: finiteSchema })),
  /** When each coaching topic was last begun, and last begun and heard to its end. */
  topicStartedAtMs: v.record(v.string(), finiteSchema),
  topicSpokenAtMs: v.record(v.string(), finiteSchema),
  recapRequestedAtMs: v.nullable(finiteSchema),
});

/** The fields of a session that its log does not hold. */
export const sessionMetadataSchema = v.object({
  note: v.string(),
  details: v.optional(sessionDetailsSchema),
  /** The zone in which the session ran. Without it, times are shown in the device's zone. */
  timeZone: v.optional(timeZoneSchema),
  /** The practice case that the session plays. */
  caseId: v.optional(v.string()),
  metronome: v.object({ bpm: bpmSchema, isPaused: v.boolean() }),
  /** The ticks of the cycle in which an item was last ticked. */
  checklist: checklistTicksSchema,
  /** The ticks of every other cycle. */
  otherChecklists: v.optional(v.array(checklistTicksSchema)),
  narration: v.optional(narrationSchema),
  /** The drug action whose confirmation sheet is open. */
  pendingActionId: v.optional(v.string()),
  /** When a command last changed the log. A correction leaves no such time in the log itself. */
  changedAtMs: v.optional(finiteSchema),
  /** The raw text of an earlier session record that failed validation. */
  unreadableRecord: v.optional(v.string()),
});

/** Apart from the metadata, a projection of the log. */
export const sessionSchema = v.object({
  ...sessionMetadataSchema.entries,
  id: v.string(),
  protocolId: protocolIdSchema,
  /** Every protocol that the session ran, in order. */
  protocolIds: v.array(protocolIdSchema),
  mode: modeSchema,
  state: v.picklist(['active', 'ended']),
  isPractice: v.boolean(),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  clockOffsetMs: integerSchema,
  currentStepId: stepIdSchema,
  rhythm: rhythmSchema,
  /** The label that History shows, or null if no rhythm is logged. Set once the session has ended. */
  firstRhythm: v.optional(v.nullable(v.string())),
  shockCount: integerSchema,
  drugCounts: v.record(v.string(), integerSchema),
  lastDrugAt: v.record(v.string(), timestampSchema),
  outcome: v.nullable(outcomeSchema),
});

/** What History lists. Validating only these keeps a long history quick to open. */
export const sessionSummarySchema = v.pick(sessionSchema, [
  'protocolId',
  'protocolIds',
  'isPractice',
  'startedAt',
  'endedAt',
  'timeZone',
  'firstRhythm',
  'shockCount',
  'outcome',
]);

export type Narration = v.InferOutput<typeof narrationSchema>;
export type SessionMetadata = v.InferOutput<typeof sessionMetadataSchema>;
export type Session = v.InferOutput<typeof sessionSchema>;
export type SessionSummary = v.InferOutput<typeof sessionSummarySchema>;

/** A projection of the log. It is saved and never read back, so it has no schema. */
export interface TimerState {
  sessionId: string;
  timerId: 'cpr' | 'epi' | 'antiarrhythmic' | 'epi_im';
  startedAt: string | null;
  durationSec: number;
  running: boolean;
}
