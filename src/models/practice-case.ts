import * as v from 'valibot';

import { outcomeSchema, protocolIdSchema } from './clinical';
import { integerSchema, positiveIntegerSchema } from './primitives';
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
export const practiceCaseSchema = v.lazy(() => {
  const idSchema = v.pipe(v.string(), v.regex(/^[a-z][a-z0-9_]*$/));
  const findingSchema = v.pipe(plainTextSchema, v.maxLength(MAX_FINDING_LENGTH));
  const milestoneIdSchema = v.picklist(MILESTONE_IDS);

  /** Taken once all of its fields hold. Of several that hold, the first in the file is taken. */
  const transitionSchema = v.strictObject({
    stageId: idSchema,
    /** The least time in the current stage. */
    afterSec: v.optional(v.pipe(integerSchema, v.minValue(0)), 0),
    /** Shocks in the current stage, one for each check. The last must follow `milestoneIds`. */
    shockCount: v.optional(v.pipe(integerSchema, v.minValue(0)), 0),
    milestoneIds: v.optional(v.array(milestoneIdSchema), []),
  });

  const stageSchema = v.strictObject({
    id: idSchema,
    condition: v.picklist(['reaction', 'arrest', 'rosc']),
    waveformId: v.picklist(WAVEFORM_IDS),
    /** What the team reports at a rhythm check, and while the session is in the wrong phase. */
    checkFinding: findingSchema,
    /** What the team reports otherwise: one for each cycle of the stage. The last one stays. */
    findings: v.pipe(v.array(findingSchema), v.nonEmpty()),
    transitions: v.optional(v.array(transitionSchema), []),
    /** Present on a stage that ends the case. */
    outcome: v.optional(outcomeSchema),
  });

  const actionFields = { label: plainTextSchema, withinSec: positiveIntegerSchema };
  const criticalActionSchema = v.variant('type', [
    /** Timed from the start of `stageId`, from shock `shockNumber`, or else from the start. */
    v.strictObject({
      ...actionFields,
      type: v.literal('milestone'),
      milestoneId: milestoneIdSchema,
      stageId: v.optional(idSchema),
      shockNumber: v.optional(positiveIntegerSchema),
    }),
    /** Timed from each rhythm check that ends a cycle. */
    v.strictObject({ ...actionFields, type: v.picklist(['each_rhythm', 'each_shock']) }),
    /** Timed by the interval in the drug table. */
    v.strictObject({ label: plainTextSchema, type: v.literal('each_epinephrine') }),
  ]);

  return v.strictObject({
    id: idSchema,
    protocolId: protocolIdSchema,
    level: v.picklist(['basic', 'advanced']),
    /** The title and the story are read before the case, so they name no rhythm. */
    title: plainTextSchema,
    story: plainTextSchema,
    diagnosis: plainTextSchema,
    lesson: plainTextSchema,
    /** The first stage is the patient at the start. */
    stages: v.tupleWithRest([stageSchema], stageSchema),
    /** What the team reports just after a milestone. */
    responses: v.optional(v.record(milestoneIdSchema, findingSchema), {}),
    criticalActions: v.pipe(v.array(criticalActionSchema), v.nonEmpty()),
  });
});

export type PracticeCase = v.InferOutput<typeof practiceCaseSchema>;
export type Stage = PracticeCase['stages'][number];
export type Transition = Stage['transitions'][number];
export type CriticalAction = PracticeCase['criticalActions'][number];
export type MilestoneId = (typeof MILESTONE_IDS)[number];
export type WaveformId = (typeof WAVEFORM_IDS)[number];
