import { z } from 'zod';

import {
  drugIdSchema,
  interventionSchema,
  protocolIdSchema,
  rhythmSchema,
  stepIdSchema,
  timerEffectSchema,
} from './clinical';
import type { Drug } from './drug';
import { createTextSchema, plainTextSchema } from './text';

export const GRID_COLUMN_COUNT = 6;
/** Rows 0 to 3 count up from the bottom of the button grid. This row is inside the prompt card. */
export const CARD_ROW = 4;

const idSchema = z.string().min(1);
const secondsSchema = z.int().positive();
const checklistSchema = z.array(plainTextSchema).min(1);
const messageSchema = z.object({ headline: plainTextSchema, dialogue: plainTextSchema });
const drugTextSchema = createTextSchema('drug');

const positionSchema = z.object({
  row: z.int().min(0).max(CARD_ROW),
  column: z
    .int()
    .min(0)
    .max(GRID_COLUMN_COUNT - 1),
  span: z.int().min(1).max(GRID_COLUMN_COUNT),
});

const actionSchema = z.object({
  id: idSchema,
  label: plainTextSchema,
  caption: plainTextSchema.optional(),
  /** Present on an action that is done once: its button then shows this label and the time. */
  doneLabel: plainTextSchema.optional(),
  position: positionSchema,
  nextStepId: stepIdSchema.nullable(),
  /** `nextStepId` applies only once the log holds this many doses of the drug. */
  requiredDoses: z.object({ drugId: drugIdSchema, count: z.int().positive() }).optional(),
  /** The protocol that holds `nextStepId`, if it is another one. */
  protocolId: protocolIdSchema.optional(),
  logText: createTextSchema('drug', 'number'),
  timerEffects: z.array(timerEffectSchema),
  drugId: drugIdSchema.nullable(),
  increments: z.literal('shock').nullable(),
  rhythm: rhythmSchema.optional(),
  intervention: interventionSchema.optional(),
  clearsIntervention: interventionSchema.optional(),
});

const stepSchema = messageSchema.extend({
  id: stepIdSchema,
  title: createTextSchema('shockCount', 'nextShockNumber'),
  /** Small print, shown in both modes. */
  detail: plainTextSchema.optional(),
  targets: z.array(z.object({ label: plainTextSchema, value: plainTextSchema })).optional(),
  checklist: checklistSchema,
  actions: z.array(actionSchema),
});

const protocolSchema = z.object({
  name: plainTextSchema,
  guidelineVersion: plainTextSchema,
  startStepId: stepIdSchema,
  /** Actions that several steps offer, in addition to their own. */
  sharedActions: z.array(actionSchema.extend({ stepIds: z.array(stepIdSchema).min(1) })),
});

const aclsStepSchema = stepSchema.extend({
  /** Opens the dialogue at the start of a CPR cycle, before any drug. */
  leadIn: plainTextSchema.optional(),
  /** One item for each cycle in turn. The last two alternate afterwards. */
  cycles: z
    .array(z.object({ topicIds: z.array(idSchema), checklist: checklistSchema }))
    .min(2)
    .optional(),
  afterAnaphylaxis: z
    .object({ dialogue: plainTextSchema, checklistItem: plainTextSchema })
    .optional(),
});

export const aclsFileSchema = protocolSchema.extend({
  id: z.literal('acls'),
  steps: z.array(aclsStepSchema),
  timing: z.object({
    cycleSec: secondsSchema,
    prechargeSec: secondsSchema,
    maxPauseSec: secondsSchema,
    firstRhythmRepeatSec: secondsSchema,
    shockTimeoutSec: secondsSchema,
    resumeCprSec: secondsSchema,
    topicSec: secondsSchema,
  }),
  messages: z.object({
    shockDeferred: messageSchema,
    shockUnanswered: messageSchema,
    precharge: messageSchema,
    rhythmCheck: messageSchema,
    rhythmCheckLate: messageSchema,
    firstRhythm: messageSchema,
    roles: messageSchema,
    confirmAirway: messageSchema,
    anaphylaxisFluids: messageSchema,
  }),
  topics: z.array(
    messageSchema.extend({ id: idSchema, skippedAfter: interventionSchema.optional() }),
  ),
  phrases: z.object({
    cycleEndTitle: createTextSchema('cycleCount'),
    firstShockEnergy: plainTextSchema,
    laterShockEnergy: plainTextSchema,
    pregnancy: plainTextSchema,
    pulseCheck: plainTextSchema,
    giveDrug: drugTextSchema,
    closeLoop: plainTextSchema,
    nextShock: createTextSchema('nextShockNumber'),
    firstRhythmReminder: plainTextSchema,
    rhythmCheckReminder: plainTextSchema,
    shockReminder: plainTextSchema,
  }),
  causes: z.array(
    z.object({
      id: idSchema,
      name: plainTextSchema,
      clue: plainTextSchema,
      response: plainTextSchema,
    }),
  ),
});

export const anaphylaxisFileSchema = protocolSchema.extend({
  id: z.literal('anaphylaxis'),
  steps: z.array(
    stepSchema.extend({
      /** Replaces the step's own message while a dose is due. */
      doseDue: z.object({ headline: drugTextSchema, dialogue: drugTextSchema }).optional(),
    }),
  ),
  messages: z.object({ infusionRunning: messageSchema }),
  weightCaution: z.object({ kg: plainTextSchema, lb: plainTextSchema }),
});

export type Message = z.infer<typeof messageSchema>;
export type Position = z.infer<typeof positionSchema>;
export type Action = z.infer<typeof actionSchema>;
export type AclsStep = z.infer<typeof aclsStepSchema>;
type AclsFile = z.infer<typeof aclsFileSchema>;
type AnaphylaxisFile = z.infer<typeof anaphylaxisFileSchema>;
export type ProtocolFile = AclsFile | AnaphylaxisFile;
export type Cause = AclsFile['causes'][number];

/** A validated protocol file, joined with its drugs in prompt priority order. */
export type AclsProtocol = AclsFile & { drugs: Drug[] };
export type AnaphylaxisProtocol = AnaphylaxisFile & { drugs: Drug[] };
export type Protocol = AclsProtocol | AnaphylaxisProtocol;
