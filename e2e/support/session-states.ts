import type { ScriptStep } from '../../dev/run-script';
import { DETAIL_STATES } from './detail-states';
import { GUIDANCE_SESSION_STATES } from './guidance-states';
import { createArrest, createReaction, createShocks, type StoredSession } from './stored-sessions';

const TWO_SHOCKS = createShocks(14, 140);
const THREE_SHOCKS = createShocks(14, 140, 266);
const TREATED_VF: ScriptStep[] = [
  ...THREE_SHOCKS,
  [52, 'access'],
  [160, 'epinephrine_iv'],
  [285, 'amiodarone'],
  [310, 'airway'],
  [348, 'epinephrine_iv'],
];
const ASYSTOLE: ScriptStep[] = [
  [12, 'nonshockable'],
  [52, 'access'],
  [60, 'epinephrine_iv'],
  [136, 'nonshockable'],
];
const FIRST_IM_DOSE: ScriptStep[] = [[20, 'epinephrine_im']];
const REFRACTORY: ScriptStep[] = [
  ...FIRST_IM_DOSE,
  [130, 'fluid'],
  [330, 'epinephrine_im'],
  [400, 'not_improving'],
];

/** Every step of both algorithms, with each prompt that changes the layout. */
export const SESSION_STATES = {
  'start-cpr': createArrest(4),
  'check-first-rhythm': createArrest(64),
  shock: createArrest(138, ...createShocks(14), [136, 'shockable']),
  'shock-deferred': createArrest(16, [10, 'shockable'], [14, 'resume_cpr']),
  'shock-unanswered': createArrest(45, [10, 'shockable']),
  'shock-unanswered-drugs-due': createArrest(425, ...THREE_SHOCKS, [388, 'shockable']),
  'shock-question': createArrest(20, ...createShocks(14), [19, 'shockable']),
  'after-first-shock': createArrest(16, ...createShocks(14)),
  'after-second-shock': createArrest(142, ...TWO_SHOCKS),
  'look-ahead': createArrest(170, ...TWO_SHOCKS, [160, 'epinephrine_iv']),
  'amiodarone-due': createArrest(284, ...THREE_SHOCKS, [160, 'epinephrine_iv']),
  'both-drugs-due': createArrest(268, ...THREE_SHOCKS),
  'both-drugs-due-mid-cycle': createArrest(345, ...THREE_SHOCKS, [160, 'epinephrine_iv']),
  'precharge-drugs-due': createArrest(374, ...THREE_SHOCKS),
  'confirm-airway': createArrest(314, ...TREATED_VF.slice(0, -1)),
  'rhythm-check': createArrest(389, ...TREATED_VF),
  'resume-compressions': createArrest(399, ...TREATED_VF),
  'no-rhythm-logged': createArrest(175, [12, 'nonshockable']),
  'airway-confirmed': createArrest(360, ...TREATED_VF, [330, 'airway_confirmed']),
  'max-reached': createArrest(
    560,
    ...TREATED_VF,
    ...createShocks(392, 518),
    [535, 'epinephrine_iv'],
    [545, 'amiodarone'],
  ),
  'nonshockable-first': createArrest(14, [12, 'nonshockable']),
  'nonshockable-causes': createArrest(140, ...ASYSTOLE),
  'epinephrine-overdue': createArrest(362, ...ASYSTOLE, [280, 'nonshockable']),
  'post-arrest': createArrest(450, ...TREATED_VF, [392, 'rosc']),
  're-arrest': createArrest(702, ...TREATED_VF, [392, 'rosc'], [700, 'pulse_lost']),
  practice: { ...createArrest(14, [12, 'nonshockable']), isPractice: true },
  treat: createReaction(6),
  support: createReaction(185, ...FIRST_IM_DOSE, [45, 'oxygen'], [130, 'fluid']),
  reassess: createReaction(324, ...FIRST_IM_DOSE),
  refractory: createReaction(404, ...REFRACTORY),
  'refractory-dose-due': createReaction(635, ...REFRACTORY),
  infusion: createReaction(520, ...REFRACTORY, [480, 'infusion']),
  observe: createReaction(900, ...FIRST_IM_DOSE, [240, 'improving']),
  'observe-without-dose': createReaction(60, [20, 'improving']),
  'anaphylaxis-arrest': createReaction(203, ...FIRST_IM_DOSE, [200, 'cardiac_arrest']),
  ...DETAIL_STATES,
  ...GUIDANCE_SESSION_STATES,
} satisfies Record<string, StoredSession>;
