import { MAX_FINDING_LENGTH } from '@/models/practice-case';
import { BUNDLED_CASE_FILES } from '@/protocols/cases';
import vf from '@/protocols/cases/vf.json';

import { findCase, getBundledCases, loadCases } from '../load-cases';

const [firstStage, ...laterStages] = vf.stages;
const changeFirstStage = (changes: object) => ({
  stages: [{ ...firstStage, ...changes }, ...laterStages],
});
const changeFirstAction = (changes: object) => ({
  criticalActions: [{ ...vf.criticalActions[0], ...changes }],
});

test('the six bundled cases are valid', () => {
  expect(getBundledCases().map(({ errors }) => errors)).toEqual([[], [], [], [], [], []]);
});

test('no title or story names a rhythm', () => {
  const texts = getBundledCases().map(
    ({ practiceCase }) => `${practiceCase!.title} ${practiceCase!.story}`,
  );

  expect(texts.filter((text) => /\b(VF|p?VT|PEA|asystole)\b/i.test(text))).toEqual([]);
});

test('an invalid file blocks only its own case', () => {
  const cases = loadCases({ ...BUNDLED_CASE_FILES, asystole: null });

  expect(cases.filter(({ practiceCase }) => !practiceCase).map(({ id }) => id)).toEqual([
    'asystole',
  ]);
});

test('an unknown caseId has no case', () => {
  expect(findCase('no_such_case')).toBeNull();
});

test.each([
  ['an unknown field', { hint: 'Shock' }, /hint/],
  ['another id', { id: 'other' }, /must be vf/],
  ['no stage', { stages: [] }, /stages/],
  ['a first stage of another protocol', { protocolId: 'anaphylaxis' }, /condition=reaction/],
  ['a loop', changeFirstStage({ transitions: [{ stageId: 'vf' }] }), /not a later stage/],
  ['a dead end', changeFirstStage({ transitions: [] }), /transitions or an outcome/],
  ['a pulse in VF', changeFirstStage({ condition: 'rosc' }), /has a pulse/],
  [
    'a shock that converts asystole',
    changeFirstStage({ waveformId: 'asystole' }),
    /waits for a shock/,
  ],
  [
    'a long finding',
    changeFirstStage({ findings: ['a'.repeat(MAX_FINDING_LENGTH + 1)] }),
    /findings/,
  ],
  ['an action in an unknown stage', changeFirstAction({ stageId: 'other' }), /unknown stageId/],
  ['an action with two starts', changeFirstAction({ stageId: 'vf', shockNumber: 1 }), /both/],
])('a case with %s is rejected', (_name, changes, reason) => {
  const [{ practiceCase, errors }] = loadCases({ vf: { ...vf, ...changes } });

  expect(practiceCase).toBeNull();
  expect(errors.join()).toMatch(reason);
});
