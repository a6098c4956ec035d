import * as fc from 'fast-check';

import { getChecklist } from '@/lib/prompts/checklist';
import { getPromptLines } from '@/lib/prompts/get-prompt';
import type { Prompt } from '@/lib/prompts/types';
import { expandForSpeech } from '@/lib/speech';
import { situationIdSchema } from '@/models/findings';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

import { type SessionDriver, startAnaphylaxis, startArrest } from '../support/session-driver';
import { codeArbitrary } from './code-generator';
import { runCode } from './code-runner';

const CYCLE_COUNT = 8;
const CYCLE_SEC = 135;
const SAMPLE_INTERVAL_SEC = 15;

const RHYTHM_PRESSES = [
  ['shockable', 'shock_delivered'],
  ['shockable', 'resume_cpr'],
  ['nonshockable'],
];
/** The buttons that a team presses when they are due or still enabled. Other drugs go overdue. */
const TREATMENTS = [
  [],
  ['amiodarone'],
  ['lidocaine'],
  ['epinephrine_iv', 'amiodarone'],
  ['epinephrine_iv', 'lidocaine', 'airway', 'access'],
];

const prompts = new Map<string, Prompt>();
const utterances = new Set<string>();
const checklistLabels = new Set<string>();

function collectPrompt(driver: SessionDriver) {
  if (!driver.store.active) return;
  const { prompt, context, speech } = driver;
  prompts.set(JSON.stringify(prompt), prompt);
  if (speech) utterances.add(speech);
  for (const { text } of getPromptLines(context)) utterances.add(text);
  for (const { label } of getChecklist(context)) checklistLabels.add(label);
}

function simulateInterval(driver: SessionDriver, durationSec: number, treatmentIds: string[] = []) {
  for (let second = 0; second < durationSec; second += SAMPLE_INTERVAL_SEC) {
    collectPrompt(driver);
    for (const { id: actionId, urgency } of driver.buttons) {
      const isDrug = actionId !== 'access' && actionId !== 'airway';
      if (treatmentIds.includes(actionId) && (!isDrug || urgency !== 'none'))
        driver.tryPress(actionId);
    }
    collectPrompt(driver);
    driver.advanceTime(SAMPLE_INTERVAL_SEC * 1000);
  }
  collectPrompt(driver);
  return driver;
}

function simulateArrest(driver: SessionDriver, rhythmPresses: string[], treatmentIds: string[]) {
  simulateInterval(driver, 60);
  for (let cycle = 0; cycle < CYCLE_COUNT; cycle += 1) {
    for (const actionId of rhythmPresses) collectPrompt(driver.press(actionId));
    simulateInterval(driver, CYCLE_SEC, treatmentIds);
  }
  simulateInterval(simulateInterval(driver.press('rosc'), 15).press('pulse_lost'), 135);
}

function simulateAnaphylaxis() {
  const driver = startAnaphylaxis();
  const actionIds = ['epinephrine_im', 'epinephrine_im', 'not_improving', 'epinephrine_im'];
  for (const actionId of actionIds) simulateInterval(driver, 900).press(actionId);
  for (const actionId of ['infusion', 'improving', 'symptoms_returned'])
    simulateInterval(driver, 300).press(actionId);
  simulateInterval(driver, 420);
  simulateInterval(startAnaphylaxis().wait(20).press('improving'), 30);
}

function simulateFindings() {
  for (const situationId of situationIdSchema.options) {
    const driver = startArrest().markSituations(situationId);
    for (const actionIds of [...RHYTHM_PRESSES.slice(0, 1), ...RHYTHM_PRESSES])
      simulateInterval(driver.press(...actionIds.filter((id) => id !== 'resume_cpr')), CYCLE_SEC);
  }
  const driver = startArrest().press('nonshockable', 'epinephrine_iv');
  for (const value of [8, 25]) simulateInterval(driver.logEvent('etco2', 0, value), 30);
  driver.press('rosc');
  for (const spo2 of [85, 100])
    simulateInterval(driver.logVitals({ systolic: 78, diastolic: 40, spo2 }), 210);
  simulateInterval(
    driver.press('rosc_airway').logVitals({ systolic: 120, diastolic: 70, spo2: 95 }),
    15,
  );
  simulateInterval(driver.press('rosc_airway_confirmed', 'ecg'), 15);
  simulateInterval(startAnaphylaxis().press('epinephrine_im').wait(60).press('not_improving'), 30);
}

/** Every string in `value` that is stored under `key`. */
function findTexts(value: unknown, key: string): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, item]) =>
    name === key && typeof item === 'string' ? item : findTexts(item, key),
  );
}

const listUtterances = () => [...utterances];
const listCardTexts = () => [
  ...checklistLabels,
  ...[...prompts.values()].map(({ title, headline, dialogue, cue, detail, hint }) =>
    [title, headline, dialogue, cue, detail, hint?.lines].join(' '),
  ),
];

beforeAll(() => {
  for (const rhythmPresses of RHYTHM_PRESSES) {
    for (const treatmentIds of TREATMENTS)
      simulateArrest(startArrest(), rhythmPresses, treatmentIds);
    simulateArrest(startAnaphylaxis().press('cardiac_arrest'), rhythmPresses, ['epinephrine_iv']);
  }
  simulateAnaphylaxis();
  simulateFindings();
  const confirming = startArrest().press('epinephrine_iv').wait(177);
  confirming.tryPress('epinephrine_iv');
  simulateInterval(confirming, 30);
  for (const code of fc.sample(codeArbitrary, { seed: 1, numRuns: 20, unbiased: true }))
    runCode(code, collectPrompt);
});

it('the simulation reaches every dialogue in the protocols', () => {
  const texts = [...listUtterances(), ...listCardTexts()].join('\n');
  const fragments = findTexts(BUNDLED_PROTOCOL_FILES, 'dialogue').flatMap((text) =>
    text.split(/\{\w+\}/),
  );

  expect(fragments.filter((fragment) => !texts.includes(fragment))).toEqual([]);
});

describe('speech', () => {
  const findUtterances = (isMatch: (text: string) => boolean) =>
    listUtterances().map(expandForSpeech).filter(isMatch);

  it('holds no digit, symbol or placeholder', () => {
    expect(findUtterances((text) => /[^A-Za-z ,.:?’-]/.test(text))).toEqual([]);
  });

  it('holds no abbreviation', () => {
    const pattern = /[A-Za-z][A-Z]|\b(mg|mcg|kg|lb|cm|mm|Hg|J|min|sec|max)\b/;

    expect(findUtterances((text) => pattern.test(text))).toEqual([]);
  });

  it('is at most 25 words long, counting each spelled letter', () => {
    expect(findUtterances((text) => text.split(' ').length > 25)).toEqual([]);
  });
});

// "1 dose of calcium" is the team review's account of what was given.
it.each([
  ['holds a placeholder', /[{}]/],
  ['names an unrecommended drug', /(?<!of )(calcium|bicarb|magnesium)|vasopressin|endotracheal/i],
  ['names an unrecommended technique', /double|sequential|mechanical/i],
  ['advises stopping', /\b(stop|terminate|cease|futile)/i],
  ['writes a dose as .5, 1.0 or a ratio', /(^|\D)\.\d|\d\.0\b|1:10+,?0{2}/],
  [
    'asks for epinephrine without dose and route',
    /(?<!nebulize )\bepinephrine(?! (1 mg IV\/IO|0\.5 mg IM|IM,|infusion|2–10 mcg\/min|1 mcg\/kg or less IV\/IO|(reduced dose )?IV\/IO( due: reduced|,)))/i,
  ],
])('no prompt %s', (_name, pattern) => {
  expect(listCardTexts().filter((text) => pattern.test(text))).toEqual([]);
});

it('the arrest protocol gives no pediatric dose', () => {
  expect(JSON.stringify(BUNDLED_PROTOCOL_FILES.acls)).not.toMatch(
    /mg\/kg|J\/kg|child|infant|pediatric/i,
  );
});
