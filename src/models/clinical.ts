import * as v from 'valibot';

export const protocolIdSchema = v.picklist(['acls', 'anaphylaxis']);
export const stepIdSchema = v.picklist([
  'start_cpr',
  'shock',
  'cpr_shockable',
  'cpr_nonshockable',
  'post_arrest',
  'treat',
  'support',
  'refractory',
  'observe',
]);
export const antiarrhythmicIdSchema = v.picklist(['amiodarone', 'lidocaine']);
export const rhythmSchema = v.picklist(['shockable', 'nonshockable', 'unknown']);
export const outcomeSchema = v.picklist(['rosc', 'terminated', 'transferred', 'stabilized']);

/** An intervention whose presence in the log changes a prompt or a button. */
export const interventionSchema = v.picklist([
  'access',
  'airway',
  'airway_confirmed',
  'fluid',
  'oxygen',
  'trigger_removed',
  'infusion',
  'pads',
  'backboard',
  'delivered',
  'chest_reopened',
  'airway_adequate',
  'ecg',
]);

/** Actions drive the CPR timer only. Drug timers follow the times of the logged doses. */
export const timerEffectSchema = v.strictObject({
  timerId: v.literal('cpr'),
  op: v.picklist(['start', 'reset', 'stop']),
});

export type ProtocolId = v.InferOutput<typeof protocolIdSchema>;
export type StepId = v.InferOutput<typeof stepIdSchema>;
export type Rhythm = v.InferOutput<typeof rhythmSchema>;
export type Outcome = v.InferOutput<typeof outcomeSchema>;
export type Intervention = v.InferOutput<typeof interventionSchema>;

export const IV_EPINEPHRINE_ID = 'epinephrine_iv';
export const IM_EPINEPHRINE_ID = 'epinephrine_im';

export type Phase = 'arrest' | 'post_arrest' | 'reaction' | 'observation';

/** Fixed in code, so that a stored log is interpreted without a protocol file. */
export const STEP_TRAITS: Record<StepId, { protocolId: ProtocolId; phase: Phase }> = {
  start_cpr: { protocolId: 'acls', phase: 'arrest' },
  shock: { protocolId: 'acls', phase: 'arrest' },
  cpr_shockable: { protocolId: 'acls', phase: 'arrest' },
  cpr_nonshockable: { protocolId: 'acls', phase: 'arrest' },
  post_arrest: { protocolId: 'acls', phase: 'post_arrest' },
  treat: { protocolId: 'anaphylaxis', phase: 'reaction' },
  support: { protocolId: 'anaphylaxis', phase: 'reaction' },
  refractory: { protocolId: 'anaphylaxis', phase: 'reaction' },
  observe: { protocolId: 'anaphylaxis', phase: 'observation' },
};

/** Only a phase change enters one of these steps. */
export const FIRST_STEP_IDS: Record<Phase, StepId> = {
  arrest: 'start_cpr',
  post_arrest: 'post_arrest',
  reaction: 'treat',
  observation: 'observe',
};
