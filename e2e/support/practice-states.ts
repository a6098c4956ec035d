import type { Page } from '@playwright/test';

import type { ScriptStep } from '../../dev/run-script';
import type { OpenOptions } from './app';
import type { ScreenState } from './screen-states';
import { SESSION_STATES } from './session-states';

type StoredSession = NonNullable<OpenOptions['session']>;

const createCase = (
  caseId: string,
  elapsedSec: number,
  ...presses: ScriptStep[][]
): StoredSession => ({
  protocolId: caseId === 'anaphylaxis' ? 'anaphylaxis' : 'acls',
  isPractice: true,
  caseId,
  elapsedSec,
  presses: presses.flat(),
});
const createShock = (timeSec: number): ScriptStep[] => [
  [timeSec - 4, 'shockable'],
  [timeSec, 'shock_delivered'],
];

const TWO_SHOCKS = [...createShock(14), ...createShock(140)];
const FOUR_SHOCKS: ScriptStep[] = [
  ...TWO_SHOCKS,
  [160, 'epinephrine_iv'],
  ...createShock(266),
  [285, 'amiodarone'],
  ...createShock(392),
];

/** Each strip, and each prompt that leaves a case the least room. */
export const CASE_STATES = {
  'coarse-vf': createCase('vf', 4),
  'fine-vf': createCase('refractory_vf', 262, TWO_SHOCKS, [[160, 'epinephrine_iv']]),
  pvt: createCase('refractory_vf', 524, FOUR_SHOCKS),
  pulse: createCase('vf', 262, TWO_SHOCKS),
  'wide-pea': createCase('high_potassium', 134, [
    [12, 'nonshockable'],
    [40, 'epinephrine_iv'],
  ]),
  'narrow-pea': createCase('pregnancy', 4),
  misread: createCase('asystole', 14, [[12, 'shockable']]),
  finding: createCase('high_potassium', 45, [[12, 'nonshockable']]),
  'shock-drug-due': createCase('refractory_vf', 264, TWO_SHOCKS, [[262, 'shockable']]),
  'early-dose': createCase('vf', 42, createShock(14), [[40, 'epinephrine_iv']]),
  reaction: createCase('anaphylaxis', 6),
  complete: createCase('vf', 290, TWO_SHOCKS, [[265, 'rosc']]),
} satisfies Record<string, StoredSession>;

const openPage = (name: string) => (page: Page) => page.getByRole('radio', { name }).click();
const openAlgorithm = (page: Page) => page.getByTestId('card-title').click();

export const PRACTICE_SCREEN_STATES: Record<string, ScreenState> = {
  algorithms: { path: '/algorithms' },
  'algorithms-after-rosc': { path: '/algorithms', prepare: openPage('After ROSC') },
  'algorithms-anaphylaxis': { path: '/algorithms', prepare: openPage('Anaphylaxis') },
  'algorithms-drugs': { path: '/algorithms', prepare: openPage('Drugs') },
  'algorithms-causes': { path: '/algorithms/causes' },
  'algorithms-unavailable': { path: '/algorithms?invalid-protocol' },
  'algorithms-in-arrest': { session: SESSION_STATES['amiodarone-due'], prepare: openAlgorithm },
  'algorithms-in-practice': { session: CASE_STATES.reaction, prepare: openAlgorithm },
  'practice-list': { path: '/practice' },
  'practice-list-unavailable': { path: '/practice?invalid-protocol=anaphylaxis' },
  'practice-end': { session: CASE_STATES.finding, presses: ['End code'] },
  'practice-debrief': {
    session: createCase(
      'vf',
      400,
      [
        [10, 'nonshockable'],
        [30, 'epinephrine_iv'],
      ],
      createShock(130),
      createShock(256),
      [[380, 'rosc']],
    ),
    presses: ['Debrief'],
  },
  'case-experienced': { session: CASE_STATES['fine-vf'], mode: 'experienced' },
  'case-muted': {
    path: '/session?muted',
    session: CASE_STATES.misread,
    prepare: (page) => page.getByRole('alert').waitFor(),
  },
  ...Object.fromEntries(
    Object.entries(CASE_STATES).map(([name, session]) => [`case-${name}`, { session }]),
  ),
};
