import type { DoseFields } from '@/lib/session/commands';

import type { ScriptStep, SessionScript } from './run-script';

function createShockPresses(...timesSec: number[]): ScriptStep[] {
  return timesSec.flatMap((timeSec): ScriptStep[] => [
    [timeSec, 'shockable'],
    [timeSec + 4, 'shock_delivered'],
  ]);
}

const REFRACTORY_VF: SessionScript = {
  protocolId: 'acls',
  presses: [
    ...createShockPresses(10, 136, 262, 388),
    [52, 'access'],
    [160, 'epinephrine_iv'],
    [285, 'amiodarone'],
    [310, 'airway'],
    [352, 'epinephrine_iv'],
    [503, 'rosc'],
  ],
  end: [662, 'rosc'],
  note: 'Witnessed, monitored. To cath lab.',
};

function logEvent(atSec: number, optionId: string, dose?: DoseFields): ScriptStep {
  return [atSec, { type: 'log_event', optionId, agoSec: 0, dose }];
}

const RE_ARREST: SessionScript = {
  protocolId: 'acls',
  presses: [
    [15, 'nonshockable'],
    [50, 'access'],
    [86, 'epinephrine_iv'],
    [140, 'nonshockable'],
    [200, 'airway'],
    [222, 'airway_confirmed'],
    logEvent(240, 'calcium', { quantity: { value: 1, unit: 'g' }, route: 'IV' }),
    [266, 'nonshockable'],
    [297, 'epinephrine_iv'],
    ...createShockPresses(395, 524, 650),
    [633, 'epinephrine_iv'],
    [680, 'amiodarone'],
    [775, 'rosc'],
    [
      810,
      { type: 'log_vitals', measurements: { systolic: 78, diastolic: 44, spo2: 93 }, agoSec: 0 },
    ],
    logEvent(830, 'norepinephrine_infusion', { quantity: { value: 0.1, unit: 'mcg/kg/min' } }),
    [930, 'pulse_lost'],
    ...createShockPresses(940),
    [960, 'epinephrine_iv'],
    [1070, 'rosc'],
  ],
  end: [1200, 'transferred'],
};

export const SAMPLE_SCRIPTS: SessionScript[] = [
  REFRACTORY_VF,
  {
    protocolId: 'anaphylaxis',
    presses: [
      [20, 'epinephrine_im'],
      [45, 'oxygen'],
      [130, 'fluid'],
      [335, 'epinephrine_im'],
      [560, 'improving'],
    ],
    end: [1440, 'stabilized'],
  },
  {
    protocolId: 'acls',
    presses: Array.from({ length: 8 }).flatMap((_, index): ScriptStep[] => [
      [15 + index * 246, 'nonshockable'],
      [60 + index * 246, 'epinephrine_iv'],
      [138 + index * 246, 'nonshockable'],
    ]),
    end: [1985, 'terminated'],
  },
  {
    protocolId: 'anaphylaxis',
    presses: [
      [30, 'epinephrine_im'],
      [200, 'cardiac_arrest'],
      [215, 'nonshockable'],
      [250, 'epinephrine_iv'],
      [338, 'rosc'],
    ],
    end: [1150, 'transferred'],
  },
  { ...REFRACTORY_VF, isPractice: true, note: '' },
  RE_ARREST,
];
