import { z } from 'zod';

export const protocolIdSchema = z.enum(['acls', 'anaphylaxis']);
export const stepIdSchema = z.enum([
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
export const antiarrhythmicIdSchema = z.enum(['amiodarone', 'lidocaine']);
export const rhythmSchema = z.enum(['shockable', 'nonshockable', 'unknown']);
export const outcomeSchema = z.enum(['rosc', 'terminated', 'transferred', 'stabilized']);

/** An intervention whose presence in the log changes a prompt or a button. */
export const interventionSchema = z.enum([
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
export const timerEffectSchema = z.strictObject({
  timerId: z.literal('cpr'),
  op: z.enum(['start', 'reset', 'stop']),
});

export type ProtocolId = z.infer<typeof protocolIdSchema>;
export type StepId = z.infer<typeof stepIdSchema>;
export type Rhythm = z.infer<typeof rhythmSchema>;
export type Outcome = z.infer<typeof outcomeSchema>;
export type Intervention = z.infer<typeof interventionSchema>;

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
