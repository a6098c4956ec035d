import { z } from 'zod';

import { actionSchema, sharedActionSchema, sheetButtonSchema } from './action';
import { interventionSchema, stepIdSchema } from './clinical';
import type { PromptedDrug } from './drug';
import {
  createMessageSchema,
  detailedMessageSchema,
  doseMessageSchema,
  messageSchema,
} from './message';
import {
  capnographySchema,
  causeSchema,
  postArrestSchema,
  postArrestTopicIdSchema,
  situationsSchema,
} from './patient-guidance';
import { createTextSchema, drugTextSchema, plainTextSchema } from './text';

const secondsSchema = z.int().positive();

/** Ticking an item that has an `intervention` logs it. */
const checklistItemSchema = z.strictObject({
  label: createTextSchema('openCount', 'totalCount'),
  intervention: interventionSchema.optional(),
  /** The item is listed only while this topic of post-arrest care is open. */
  topicId: postArrestTopicIdSchema.optional(),
});
const checklistSchema = z.array(checklistItemSchema).min(1);

const targetSchema = z.strictObject({
  label: plainTextSchema,
  value: plainTextSchema,
  /** Left off the card, whose message gives the value that applies to this patient. */
  isOverview: z.literal(true).optional(),
});

const stepSchema = messageSchema.extend({
  id: stepIdSchema,
  title: createTextSchema('shockCount', 'nextShockNumber'),
  targets: z.array(targetSchema).optional(),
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
const conditionalDoseSchema = createMessageSchema(createTextSchema('drug', 'condition'));
const valueTopicSchema = topicSchema.extend({ dialogue: createTextSchema('value') });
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
    conditionalDoseOrder: conditionalDoseSchema,
    conditionalDoseNotLogged: conditionalDoseSchema,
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
    etco2_rise: valueTopicSchema,
    etco2_low: valueTopicSchema,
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
    situationsPointer: plainTextSchema,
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
  /** The first and the later lidocaine dose in mg, for three body weights. */
  lidocaineAmounts: z.tuple([plainTextSchema, plainTextSchema]),
  capnography: capnographySchema,
  postArrest: postArrestSchema,
  causes: z.array(causeSchema),
  situations: situationsSchema,
});

export const anaphylaxisFileSchema = protocolSchema.extend({
  id: z.literal('anaphylaxis'),
  name: z.literal('Anaphylaxis'),
  startStepId: z.literal('treat'),
  timing: z.strictObject({ infusionReassessSec: secondsSchema, reassessPromptSec: secondsSchema }),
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
    notImproving: createMessageSchema(createTextSchema('drug', 'time')),
    afterSecondDose: messageSchema,
    infusionRunning: detailedMessageSchema,
    infusionReassess: detailedMessageSchema,
    observeProlonged: detailedMessageSchema,
    observeStandard: detailedMessageSchema,
    observeSingleDose: detailedMessageSchema,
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
export type AclsProtocol = AclsFile & {
  drugs: PromptedDrug[];
  /** IM epinephrine, whose button returns after a ROSC in anaphylaxis. Absent if it is invalid. */
  imEpinephrine?: PromptedDrug;
};
export type AnaphylaxisProtocol = AnaphylaxisFile & { drugs: PromptedDrug[] };
export type Protocol = AclsProtocol | AnaphylaxisProtocol;
