import type { Page } from '@playwright/test';

import type { SituationId } from '@/models/findings';
import type { Measurements } from '@/models/measurements';

import type { ScriptStep } from '../../dev/run-script';
import { createArrest, createReaction, createShocks, type StoredSession } from './stored-sessions';

const createMark = (situationId: SituationId): ScriptStep => [
  5,
  { type: 'mark_situation', situationId, isPresent: true },
];
const createVitals = (timeSec: number, measurements: Measurements): ScriptStep => [
  timeSec,
  { type: 'log_vitals', measurements, agoSec: 0 },
];

const FIRST_IM_DOSE: ScriptStep = [20, 'epinephrine_im'];
const PEA: ScriptStep[] = [
  [12, 'nonshockable'],
  [60, 'epinephrine_iv'],
  [136, 'nonshockable'],
];
const ROSC: ScriptStep[] = [...PEA, [200, 'rosc']];

/** The live screen with a situation, a value or a later stage of anaphylaxis. */
export const GUIDANCE_SESSION_STATES = {
  pregnancy: createArrest(168, createMark('pregnancy'), ...PEA),
  'pregnancy-deadline': createArrest(243, createMark('pregnancy'), ...PEA),
  'shock-held': createArrest(138, createMark('hypothermia'), ...createShocks(14), [
    136,
    'shockable',
  ]),
  'stacked-shock': createArrest(32, createMark('heart_surgery'), ...createShocks(14, 30)),
  'senior-order': createArrest(40, createMark('heart_surgery'), [12, 'nonshockable']),
  'reduced-dose': createArrest(40, createMark('local_anesthetic'), [12, 'nonshockable']),
  'lidocaine-due': createArrest(284, createMark('torsades'), ...createShocks(14, 140, 266), [
    160,
    'epinephrine_iv',
  ]),
  'two-situations': createArrest(
    268,
    createMark('heart_surgery'),
    createMark('pregnancy'),
    ...createShocks(14, 140, 266),
  ),
  'low-etco2': createArrest(
    172,
    ...PEA,
    [100, 'airway'],
    [110, 'airway_confirmed'],
    [168, { type: 'log_event', optionId: 'etco2', agoSec: 0, value: 8 }],
  ),
  'rosc-airway': createArrest(215, ...ROSC),
  'rosc-low-pressure': createArrest(
    272,
    ...ROSC,
    [220, 'airway_adequate'],
    createVitals(267, { systolic: 78, diastolic: 40, spo2: 96 }),
  ),
  'rosc-ecg': createArrest(
    242,
    ...ROSC,
    [220, 'airway_adequate'],
    createVitals(240, { systolic: 128, diastolic: 104, spo2: 96 }),
  ),
  'rosc-after-anaphylaxis': createReaction(
    383,
    FIRST_IM_DOSE,
    [200, 'cardiac_arrest'],
    [210, 'nonshockable'],
    [380, 'rosc'],
  ),
  'not-improving': createReaction(124, FIRST_IM_DOSE, [120, 'not_improving']),
  'second-im-dose': createReaction(334, FIRST_IM_DOSE, [330, 'epinephrine_im']),
} satisfies Record<string, StoredSession>;

const session = createArrest(
  190,
  createMark('pregnancy'),
  ...PEA,
  [140, { type: 'mark_cause', causeId: 'hypoxia', status: 'ruled_out' }],
  [143, { type: 'mark_cause', causeId: 'tension_pneumothorax', status: 'ruled_out' }],
  [146, { type: 'mark_cause', causeId: 'toxins', status: 'considered' }],
  [170, { type: 'give_option', optionId: 'calcium' }],
);
const presses = ['Reversible causes'];

const openSituation = (name?: string) => async (page: Page) => {
  await page.getByRole('tab', { name: 'Special situations' }).click();
  await page.clock.fastForward(1000);
  if (name) await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
};

/** The sheets of causes, situations and targets. */
export const GUIDANCE_SHEET_STATES = {
  'session-causes': { session, presses },
  'session-cause-potassium': { session, presses: [...presses, 'Potassium'] },
  'session-cause-toxins': { session, presses: [...presses, 'Toxins'] },
  'session-situations': { session, presses, prepare: openSituation() },
  'session-situation-pregnancy': { session, presses, prepare: openSituation('Pregnancy') },
  'session-situation-anesthetic': { session, presses, prepare: openSituation('Local anesthetic') },
  'session-dose-amount': {
    session: GUIDANCE_SESSION_STATES['reduced-dose'],
    presses: ['Epinephrine given', '5', '0'],
  },
  'session-dose-without-amount': {
    session: GUIDANCE_SESSION_STATES['reduced-dose'],
    presses: ['Epinephrine given', 'Close'],
  },
  'session-excluded-drug': {
    session: GUIDANCE_SESSION_STATES['lidocaine-due'],
    presses: ['Amiodarone given'],
  },
  'session-targets': {
    session: GUIDANCE_SESSION_STATES['rosc-airway'],
    presses: ['Targets and handover'],
  },
};
