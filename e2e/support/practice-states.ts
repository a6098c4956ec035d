import type { Page } from '@playwright/test';

import type { ScriptStep } from '../../dev/run-script';
import type { ScreenState } from './screen-states';
import { SESSION_STATES } from './session-states';
import { createShocks, type StoredSession } from './stored-sessions';

const createCase = (
  caseId: string,
  elapsedSec: number,
  ...presses: ScriptStep[]
): StoredSession => ({
  protocolId: caseId === 'anaphylaxis' ? 'anaphylaxis' : 'acls',
  isPractice: true,
  caseId,
  elapsedSec,
  presses,
});

const TWO_SHOCKS = createShocks(14, 140);
const FOUR_SHOCKS: ScriptStep[] = [
  ...TWO_SHOCKS,
  [160, 'epinephrine_iv'],
  ...createShocks(266),
  [285, 'amiodarone'],
  ...createShocks(392),
];

/** Each strip, and each prompt that leaves a case the least room. */
export const CASE_STATES = {
  'coarse-vf': createCase('vf', 4),
  'fine-vf': createCase('refractory_vf', 262, ...TWO_SHOCKS, [160, 'epinephrine_iv']),
  pvt: createCase('refractory_vf', 524, ...FOUR_SHOCKS),
  pulse: createCase('vf', 262, ...TWO_SHOCKS),
  'wide-pea': createCase('high_potassium', 134, [12, 'nonshockable'], [40, 'epinephrine_iv']),
  'narrow-pea': createCase('pregnancy', 4),
  misread: createCase('asystole', 14, [12, 'shockable']),
  finding: createCase('high_potassium', 45, [12, 'nonshockable']),
  'shock-drug-due': createCase('refractory_vf', 264, ...TWO_SHOCKS, [262, 'shockable']),
  'early-dose': createCase('vf', 42, ...createShocks(14), [40, 'epinephrine_iv']),
  reaction: createCase('anaphylaxis', 6),
  complete: createCase('vf', 290, ...TWO_SHOCKS, [265, 'rosc']),
} satisfies Record<string, StoredSession>;

const openPage = (name: string) => (page: Page) => page.getByRole('radio', { name }).click();
const scrollToText = (text: string) => (page: Page) =>
  page.getByText(text).last().scrollIntoViewIfNeeded();
const openAlgorithm = (page: Page) => page.getByTestId('card-title').click();

export const PRACTICE_SCREEN_STATES: Record<string, ScreenState> = {
  algorithms: { path: '/algorithms' },
  'algorithms-after-rosc': { path: '/algorithms', prepare: openPage('After ROSC') },
  'algorithms-anaphylaxis': { path: '/algorithms', prepare: openPage('Anaphylaxis') },
  'algorithms-drugs': { path: '/algorithms', prepare: openPage('Drugs') },
  'algorithms-causes': { path: '/algorithms/causes' },
  'algorithms-situations': { path: '/algorithms/causes', prepare: scrollToText('Naloxone 2') },
  'algorithms-unavailable': { path: '/algorithms?invalid-protocol' },
  'algorithms-in-arrest': { session: SESSION_STATES['amiodarone-due'], prepare: openAlgorithm },
  'algorithms-in-practice': { session: CASE_STATES.reaction, prepare: openAlgorithm },
  'practice-list': { path: '/practice' },
  'practice-list-unavailable': {
    path: '/practice?invalid-protocol=anaphylaxis',
    prepare: scrollToText('Case 6 is unavailable'),
  },
  'practice-list-session-open': { path: '/practice', session: CASE_STATES.finding },
  'practice-replaced': { path: '/', session: CASE_STATES.finding, presses: ['Anaphylaxis'] },
  'practice-end': { session: CASE_STATES.finding, presses: ['End code'] },
  'practice-debrief': {
    session: createCase(
      'vf',
      400,
      [10, 'nonshockable'],
      [30, 'epinephrine_iv'],
      ...createShocks(130, 256),
      [380, 'rosc'],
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
