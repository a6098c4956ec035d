import * as v from 'valibot';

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
import { positiveIntegerSchema } from './primitives';
import { createTextSchema, drugTextSchema, plainTextSchema } from './text';

/** Ticking an item that has an `intervention` logs it. */
const checklistItemSchema = v.strictObject({
  label: createTextSchema('openCount', 'totalCount'),
  intervention: v.optional(interventionSchema),
  /** The item is listed only while this topic of post-arrest care is open. */
  topicId: v.optional(postArrestTopicIdSchema),
});
const checklistSchema = v.pipe(v.array(checklistItemSchema), v.nonEmpty());

const targetSchema = v.strictObject({
  label: plainTextSchema,
  value: plainTextSchema,
  /** Left off the card, whose message gives the value that applies to this patient. */
  isOverview: v.optional(v.literal(true)),
});

const stepSchema = v.strictObject({
  ...messageSchema.entries,
  id: stepIdSchema,
  title: createTextSchema('shockCount', 'nextShockNumber'),
  targets: v.optional(v.array(targetSchema)),
  /** Absent on the CPR steps, whose checklist is the open coaching topics. */
  checklist: v.optional(checklistSchema),
  actions: v.array(actionSchema),
});

const protocolSchema = v.strictObject({
  guidelineVersion: plainTextSchema,
  /** Actions that several steps offer, in addition to their own. */
  sharedActions: v.array(sharedActionSchema),
  sheetButtons: v.array(sheetButtonSchema),
  recap: v.strictObject({
    totals: createTextSchema('minutes', 'shocks'),
    drug: createTextSchema('doses', 'drug', 'minutes'),
    noDrugs: plainTextSchema,
    question: createTextSchema('openCount'),
  }),
});

const doseMessages = { doseNotLogged: doseMessageSchema, doseQuestion: doseMessageSchema };

const topicSchema = v.strictObject({
  headline: plainTextSchema,
  dialogue: plainTextSchema,
  item: v.optional(checklistItemSchema),
});
const conditionalDoseSchema = createMessageSchema(createTextSchema('drug', 'condition'));
const valueTopicSchema = v.strictObject({
  ...topicSchema.entries,
  dialogue: createTextSchema('value'),
});
const causeTopicSchema = v.strictObject({
  ...topicSchema.entries,
  dialogue: createTextSchema('causes'),
});

// `name` is pinned because it is part of the copied log's format.

export const aclsFileSchema = v.strictObject({
  ...protocolSchema.entries,
  id: v.literal('acls'),
  name: v.literal('Cardiac arrest'),
  startStepId: v.literal('start_cpr'),
  steps: v.array(stepSchema),
  timing: v.pipe(
    v.strictObject({
      cycleSec: positiveIntegerSchema,
      prechargeSec: positiveIntegerSchema,
      maxPauseSec: positiveIntegerSchema,
      rhythmCheckTimeoutSec: positiveIntegerSchema,
      firstRhythmRepeatSec: positiveIntegerSchema,
      shockTimeoutSec: positiveIntegerSchema,
      resumeCprSec: positiveIntegerSchema,
      topicSec: positiveIntegerSchema,
      earlyTopicsSec: positiveIntegerSchema,
      lateTopicsSec: positiveIntegerSchema,
    }),
    v.check(
      ({ cycleSec, prechargeSec, maxPauseSec, rhythmCheckTimeoutSec, shockTimeoutSec }) =>
        maxPauseSec < rhythmCheckTimeoutSec &&
        Math.max(rhythmCheckTimeoutSec, shockTimeoutSec) + prechargeSec < cycleSec,
      'maxPauseSec, each timeout and prechargeSec must fit within cycleSec, in that order',
    ),
  ),
  messages: v.strictObject({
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
  checklists: v.strictObject({ precharge: checklistSchema, rhythmCheck: checklistSchema }),
  topics: v.strictObject({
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
    review: v.omit(topicSchema, ['dialogue']),
  }),
  phrases: v.strictObject({
    cycleEndTitle: createTextSchema('cycleCount'),
    firstShockEnergy: plainTextSchema,
    laterShockEnergy: plainTextSchema,
    setEnergy: createTextSchema('joules'),
    disarm: plainTextSchema,
    situationsPointer: plainTextSchema,
    arrestAfterAnaphylaxis: plainTextSchema,
    roscAfterAnaphylaxis: plainTextSchema,
    ifNoPulse: createTextSchema('text'),
    aboutDrug: createTextSchema('text'),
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
  lidocaineAmounts: v.strictTuple([plainTextSchema, plainTextSchema]),
  capnography: capnographySchema,
  postArrest: postArrestSchema,
  causes: v.array(causeSchema),
  situations: situationsSchema,
});

export const anaphylaxisFileSchema = v.strictObject({
  ...protocolSchema.entries,
  id: v.literal('anaphylaxis'),
  name: v.literal('Anaphylaxis'),
  startStepId: v.literal('treat'),
  timing: v.strictObject({
    infusionReassessSec: positiveIntegerSchema,
    reassessPromptSec: positiveIntegerSchema,
  }),
  steps: v.array(
    v.strictObject({
      ...stepSchema.entries,
      /** Small print, shown in both modes. */
      detail: v.optional(plainTextSchema),
      /** Replaces the step's own message while a dose is due. */
      doseDue: v.optional(doseMessageSchema),
    }),
  ),
  messages: v.strictObject({
    ...doseMessages,
    repeatDoseNotLogged: doseMessageSchema,
    notImproving: createMessageSchema(createTextSchema('drug', 'time')),
    afterSecondDose: messageSchema,
    infusionRunning: detailedMessageSchema,
    infusionReassess: detailedMessageSchema,
    observeProlonged: detailedMessageSchema,
    observeStandard: detailedMessageSchema,
    observeSingleDose: detailedMessageSchema,
    observeWithoutDose: doseMessageSchema,
  }),
  weightCaution: v.strictObject({ kg: plainTextSchema, lb: plainTextSchema }),
});

export type Message = v.InferOutput<typeof messageSchema>;
export type ChecklistItem = v.InferOutput<typeof checklistItemSchema>;
type AclsFile = v.InferOutput<typeof aclsFileSchema>;
type AnaphylaxisFile = v.InferOutput<typeof anaphylaxisFileSchema>;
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
