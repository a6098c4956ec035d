import { z } from 'zod';

import { actionSchema, sharedActionSchema, sheetButtonSchema } from './action';
import { interventionSchema, stepIdSchema } from './clinical';
import type { PromptedDrug } from './drug';
import { createTextSchema, drugTextSchema, plainTextSchema } from './text';

const secondsSchema = z.int().positive();

/** Ticking an item that has an `intervention` logs it. */
const checklistItemSchema = z.strictObject({
  label: createTextSchema('openCount', 'totalCount'),
  intervention: interventionSchema.optional(),
});
const checklistSchema = z.array(checklistItemSchema).min(1);

/** `cue` is what Experienced mode shows in place of `dialogue`. */
function createMessageSchema(
  textSchema: z.ZodString,
): z.ZodObject<
  { headline: z.ZodString; dialogue: z.ZodString; cue: z.ZodOptional<z.ZodString> },
  z.core.$strict
> {
  return z.strictObject({ headline: textSchema, dialogue: textSchema, cue: textSchema.optional() });
}

const messageSchema = createMessageSchema(plainTextSchema);
const doseMessageSchema = createMessageSchema(createTextSchema('drug', 'number'));

const stepSchema = messageSchema.extend({
  id: stepIdSchema,
  title: createTextSchema('shockCount', 'nextShockNumber'),
  targets: z.array(z.strictObject({ label: plainTextSchema, value: plainTextSchema })).optional(),
  /** Absent on the CPR steps, whose checklist is the open coaching topics. */
  checklist: checklistSchema.optional(),
  actions: z.array(actionSchema),
});

const protocolSchema = z.strictObject({
  guidelineVersion: plainTextSchema,
  /** Actions that several steps offer, in addition to their own. */
  sharedActions: z.array(sharedActionSchema),
  sheetButtons: z.array(sheetButtonSchema),
  recap: z.strictObject({
    totals: createTextSchema('minutes', 'shocks'),
    drug: createTextSchema('doses', 'drug', 'minutes'),
    noDrugs: plainTextSchema,
    question: createTextSchema('openCount'),
  }),
});

const doseMessages = { doseNotLogged: doseMessageSchema, doseQuestion: doseMessageSchema };

const topicSchema = z.strictObject({
  headline: plainTextSchema,
  dialogue: plainTextSchema,
  item: checklistItemSchema.optional(),
});
const causeTopicSchema = topicSchema.extend({ dialogue: createTextSchema('causes') });

// `name` is pinned because it is part of the copied log's format.

export const aclsFileSchema = protocolSchema.extend({
  id: z.literal('acls'),
  name: z.literal('Cardiac arrest'),
  startStepId: z.literal('start_cpr'),
  steps: z.array(stepSchema),
  timing: z
    .strictObject({
      cycleSec: secondsSchema,
      prechargeSec: secondsSchema,
      maxPauseSec: secondsSchema,
      rhythmCheckTimeoutSec: secondsSchema,
      firstRhythmRepeatSec: secondsSchema,
      shockTimeoutSec: secondsSchema,
      resumeCprSec: secondsSchema,
      topicSec: secondsSchema,
      earlyTopicsSec: secondsSchema,
      lateTopicsSec: secondsSchema,
    })
    .refine(
      ({ cycleSec, prechargeSec, maxPauseSec, rhythmCheckTimeoutSec, shockTimeoutSec }) =>
        maxPauseSec < rhythmCheckTimeoutSec &&
        Math.max(rhythmCheckTimeoutSec, shockTimeoutSec) + prechargeSec < cycleSec,
      'maxPauseSec, each timeout and prechargeSec must fit within cycleSec, in that order',
    ),
  messages: z.strictObject({
    ...doseMessages,
    doseOrder: doseMessageSchema,
    doseOrderWithoutAccess: doseMessageSchema,
    reArrest: messageSchema,
    firstRhythm: messageSchema,
    shockPrecharged: messageSchema,
    shockDeferred: messageSchema,
    shockQuestion: createMessageSchema(createTextSchema('time')),
    shockUnanswered: messageSchema,
    resumeAfterShock: messageSchema,
    resumeWithoutShock: messageSchema,
    precharge: messageSchema,
    rhythmCheck: messageSchema,
    resumeCompressions: messageSchema,
  }),
  checklists: z.strictObject({ precharge: checklistSchema, rhythmCheck: checklistSchema }),
  topics: z.strictObject({
    fluid: topicSchema,
    confirm_airway: topicSchema,
    access: topicSchema,
    roles: topicSchema,
    quality: topicSchema,
    surface: topicSchema,
    airway: topicSchema,
    causes_h: causeTopicSchema,
    causes_t: causeTopicSchema,
    ecpr: topicSchema,
    etco2: topicSchema,
    ventilation: topicSchema,
    review: topicSchema.omit({ dialogue: true }),
  }),
  phrases: z.strictObject({
    cycleEndTitle: createTextSchema('cycleCount'),
    firstShockEnergy: plainTextSchema,
    laterShockEnergy: plainTextSchema,
    setEnergy: createTextSchema('joules'),
    disarm: plainTextSchema,
    pregnancy: plainTextSchema,
    arrestAfterAnaphylaxis: plainTextSchema,
    roscAfterAnaphylaxis: plainTextSchema,
    ifNoPulse: createTextSchema('text'),
    dueDrugs: createTextSchema('drugs'),
    noRhythmLogged: plainTextSchema,
    noDoseLogged: drugTextSchema,
    meanwhile: createTextSchema('topic'),
    nextShock: createTextSchema('nextShockNumber'),
    nextShockWithDrug: createTextSchema('nextShockNumber', 'drug'),
    nextDose: createTextSchema('drug', 'time'),
    firstRhythmReminder: plainTextSchema,
    rhythmCheckReminder: plainTextSchema,
    shockReminder: plainTextSchema,
  }),
  causes: z.array(
    z.strictObject({
      id: z.string().min(1),
      group: z.enum(['h', 't']),
      name: plainTextSchema,
      clue: plainTextSchema,
      response: plainTextSchema,
    }),
  ),
});

export const anaphylaxisFileSchema = protocolSchema.extend({
  id: z.literal('anaphylaxis'),
  name: z.literal('Anaphylaxis'),
  startStepId: z.literal('treat'),
  steps: z.array(
    stepSchema.extend({
      /** Small print, shown in both modes. */
      detail: plainTextSchema.optional(),
      /** Replaces the step's own message while a dose is due. */
      doseDue: doseMessageSchema.optional(),
    }),
  ),
  messages: z.strictObject({
    ...doseMessages,
    repeatDoseNotLogged: doseMessageSchema,
    infusionRunning: messageSchema,
  }),
  weightCaution: z.strictObject({ kg: plainTextSchema, lb: plainTextSchema }),
});

export type Message = z.infer<typeof messageSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
type AclsFile = z.infer<typeof aclsFileSchema>;
type AnaphylaxisFile = z.infer<typeof anaphylaxisFileSchema>;
export type ProtocolFile = AclsFile | AnaphylaxisFile;
export type Cause = AclsFile['causes'][number];
export type TopicId = keyof AclsFile['topics'];

/** A validated protocol file, joined with the drugs of its actions in prompt priority order. */
export type AclsProtocol = AclsFile & { drugs: PromptedDrug[] };
export type AnaphylaxisProtocol = AnaphylaxisFile & { drugs: PromptedDrug[] };
export type Protocol = AclsProtocol | AnaphylaxisProtocol;
