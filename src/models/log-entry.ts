import * as v from 'valibot';

import {
  interventionSchema,
  outcomeSchema,
  rhythmSchema,
  stepIdSchema,
  timerEffectSchema,
} from './clinical';
import { findingEffectsSchema } from './findings';
import { measurementsSchema } from './measurements';
import { integerSchema, timestampSchema } from './primitives';
import { quantitySchema } from './quantity';
import { modeSchema } from './settings';

/** Everything that an entry does to the session, so that a log needs no protocol file. */
const effectsSchema = v.object({
  ...findingEffectsSchema.entries,
  stepId: v.optional(stepIdSchema),
  /** The step in which the action was pressed. Present on a phase change. */
  previousStepId: v.optional(stepIdSchema),
  rhythm: v.optional(rhythmSchema),
  increments: v.optional(v.literal('shock')),
  timerEffects: v.optional(v.array(timerEffectSchema)),
  dose: v.optional(
    v.object({
      drugId: v.string(),
      name: v.string(),
      /** The amount as logged. Absent if none was given. */
      amount: v.optional(v.string()),
      route: v.optional(v.string()),
      isFirstDoseAmount: v.optional(v.boolean()),
    }),
  ),
  /** Starts, changes or stops an infusion, which is never a dose. */
  infusion: v.optional(v.object({ drugId: v.string(), name: v.string(), isRunning: v.boolean() })),
  /** A catalog event that the reports list and no rule reads. */
  procedureId: v.optional(v.string()),
  intervention: v.optional(interventionSchema),
  clearsIntervention: v.optional(interventionSchema),
  measurements: v.optional(measurementsSchema),
  mode: v.optional(modeSchema),
  isPractice: v.optional(v.boolean()),
  clockShiftMs: v.optional(integerSchema),
  end: v.optional(v.object({ outcome: v.nullable(outcomeSchema) })),
  /** Cancels the preceding end. A phase change after an end does so too. */
  reopens: v.optional(v.literal(true)),
});

const logEntrySchema = v.object({
  id: v.string(),
  sessionId: v.string(),
  at: timestampSchema,
  elapsedSec: integerSchema,
  kind: v.picklist(['action', 'reminder', 'note', 'system']),
  text: v.string(),
  undone: v.boolean(),
  effects: v.optional(effectsSchema),
  /** `text` with `{number}` in place of the shock or dose number, which corrections can change. */
  template: v.optional(v.string()),
  /** Shown after `text`: for example the joules, the exact rhythm or the rate of an infusion. */
  detail: v.optional(v.string()),
  /** The amount, rate or energy that the user gave, which `text` or `detail` spells out. */
  quantity: v.optional(quantitySchema),
  /** Present when the entry was recorded at another time than `at`. */
  recordedAt: v.optional(timestampSchema),
  timing: v.optional(v.picklist(['late', 'retimed'])),
  /** The reminder's kind and due time, as `kind:epochMs`. */
  reminderKey: v.optional(v.string()),
});

/** Entries in recorded order. The first one starts the session. */
export const logSchema = v.pipe(
  v.array(logEntrySchema),
  v.check(
    ([startEntry]) => startEntry?.effects?.stepId !== undefined && !startEntry.undone,
    'The first entry must start the session',
  ),
);

export type Effects = v.InferOutput<typeof effectsSchema>;
export type LogEntry = v.InferOutput<typeof logEntrySchema>;
