import { z } from 'zod';

import {
  interventionSchema,
  outcomeSchema,
  rhythmSchema,
  stepIdSchema,
  timerEffectSchema,
} from './clinical';
import { findingEffectsSchema } from './findings';
import { measurementsSchema } from './measurements';
import { modeSchema } from './settings';

/** Everything that an entry does to the session, so that a log needs no protocol file. */
const effectsSchema = findingEffectsSchema.extend({
  stepId: stepIdSchema.optional(),
  /** The step in which the action was pressed. Present on a phase change. */
  previousStepId: stepIdSchema.optional(),
  rhythm: rhythmSchema.optional(),
  increments: z.literal('shock').optional(),
  timerEffects: z.array(timerEffectSchema).optional(),
  dose: z
    .object({
      drugId: z.string(),
      name: z.string(),
      /** The amount as logged. Present for a dose from the drug table. */
      amount: z.string().optional(),
      route: z.string().optional(),
      isFirstDoseAmount: z.boolean().optional(),
    })
    .optional(),
  intervention: interventionSchema.optional(),
  clearsIntervention: interventionSchema.optional(),
  measurements: measurementsSchema.optional(),
  mode: modeSchema.optional(),
  isPractice: z.boolean().optional(),
  clockShiftMs: z.int().optional(),
  end: z.object({ outcome: outcomeSchema.nullable() }).optional(),
  /** Cancels the preceding end. A phase change after an end does so too. */
  reopens: z.literal(true).optional(),
});

const logEntrySchema = z.object({
  id: z.string(),
  sessionId: z.string(),
  at: z.iso.datetime(),
  elapsedSec: z.int(),
  kind: z.enum(['action', 'reminder', 'note', 'system']),
  text: z.string(),
  undone: z.boolean(),
  effects: effectsSchema.optional(),
  /** `text` with `{number}` in place of the shock or dose number, which corrections can change. */
  template: z.string().optional(),
  /** Added by a correction: joules, the exact rhythm, or lidocaine in mg. */
  detail: z.string().optional(),
  /** Present when the entry was recorded at another time than `at`. */
  recordedAt: z.iso.datetime().optional(),
  timing: z.enum(['late', 'retimed']).optional(),
  /** The reminder's kind and due time, as `kind:epochMs`. */
  reminderKey: z.string().optional(),
});

/** Entries in recorded order. The first one starts the session. */
export const logSchema = z
  .array(logEntrySchema)
  .refine(
    ([startEntry]) => startEntry?.effects?.stepId !== undefined && !startEntry.undone,
    'The first entry must start the session',
  );

export type Effects = z.infer<typeof effectsSchema>;
export type LogEntry = z.infer<typeof logEntrySchema>;
