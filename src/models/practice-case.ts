import { z } from 'zod';

import { outcomeSchema, protocolIdSchema } from './clinical';
import { plainTextSchema } from './text';

/** The longest finding that fits the live screen of the smallest phone. */
export const MAX_FINDING_LENGTH = 64;

export const WAVEFORM_IDS = [
  'coarse_vf',
  'fine_vf',
  'pvt',
  'narrow',
  'narrow_fast',
  'wide_slow',
  'asystole',
] as const;

/** The things that a learner does and a case can wait for. */
export const MILESTONE_IDS = [
  'shock',
  'access',
  'airway_confirmed',
  'epinephrine_iv',
  'antiarrhythmic',
  'epinephrine_im',
  'second_epinephrine_im',
  'oxygen',
  'fluid',
  'trigger_removed',
  'cause_reviewed',
  'potassium_suspected',
  'potassium_treated',
  'pregnancy_marked',
  'delivered',
  'arrest_called',
  'rosc_called',
] as const;

/** Lazy, so that a launch does not build it. */
export const practiceCaseSchema = z.lazy(() => {
  const idSchema = z.string().regex(/^[a-z][a-z0-9_]*$/);
  const findingSchema = plainTextSchema.max(MAX_FINDING_LENGTH);
  const milestoneIdSchema = z.enum(MILESTONE_IDS);

  /** Taken once all of its fields hold. Of several that hold, the first in the file is taken. */
  const transitionSchema = z.strictObject({
    stageId: idSchema,
    /** The least time in the current stage. */
    afterSec: z.int().min(0).default(0),
    /** Shocks in the current stage, one for each check. The last must follow `milestoneIds`. */
    shockCount: z.int().min(0).default(0),
    milestoneIds: z.array(milestoneIdSchema).default([]),
  });

  const stageSchema = z.strictObject({
    id: idSchema,
    condition: z.enum(['reaction', 'arrest', 'rosc']),
    waveformId: z.enum(WAVEFORM_IDS),
    /** What the team reports at a rhythm check, and while the session is in the wrong phase. */
    checkFinding: findingSchema,
    /** What the team reports otherwise: one for each cycle of the stage. The last one stays. */
    findings: z.array(findingSchema).min(1),
    transitions: z.array(transitionSchema).default([]),
    /** Present on a stage that ends the case. */
    outcome: outcomeSchema.optional(),
  });

  const actionFields = { label: plainTextSchema, withinSec: z.int().positive() };
  const criticalActionSchema = z.discriminatedUnion('type', [
    /** Timed from the start of `stageId`, from shock `shockNumber`, or else from the start. */
    z.strictObject({
      ...actionFields,
      type: z.literal('milestone'),
      milestoneId: milestoneIdSchema,
      stageId: idSchema.optional(),
      shockNumber: z.int().positive().optional(),
    }),
    /** Timed from each rhythm check that ends a cycle. */
    z.strictObject({ ...actionFields, type: z.enum(['each_rhythm', 'each_shock']) }),
    /** Timed by the interval in the drug table. */
    z.strictObject({ label: plainTextSchema, type: z.literal('each_epinephrine') }),
  ]);

  return z.strictObject({
    id: idSchema,
    protocolId: protocolIdSchema,
    level: z.enum(['basic', 'advanced']),
    /** The title and the story are read before the case, so they name no rhythm. */
    title: plainTextSchema,
    story: plainTextSchema,
    diagnosis: plainTextSchema,
    lesson: plainTextSchema,
    /** The first stage is the patient at the start. */
    stages: z.tuple([stageSchema], stageSchema),
    /** What the team reports just after a milestone. */
    responses: z.partialRecord(milestoneIdSchema, findingSchema).default({}),
    criticalActions: z.array(criticalActionSchema).min(1),
  });
});

export type PracticeCase = z.infer<typeof practiceCaseSchema>;
export type Stage = PracticeCase['stages'][number];
export type Transition = Stage['transitions'][number];
export type CriticalAction = PracticeCase['criticalActions'][number];
export type MilestoneId = (typeof MILESTONE_IDS)[number];
export type WaveformId = (typeof WAVEFORM_IDS)[number];
