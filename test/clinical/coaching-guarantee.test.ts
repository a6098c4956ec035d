import * as fc from 'fast-check';

import { type SessionDriver, startArrest } from '../support/session-driver';
import { PARAMETERS } from './check-codes';
import { recordSpeech } from './transcript';

const CAUSES = [
  'hypovolemia',
  'hypoxia',
  'acidosis',
  'potassium',
  'hypothermia',
  'tension pneumothorax',
  'tamponade',
  'toxins',
  'pulmonary thrombosis',
  'coronary thrombosis',
];
/** What must be heard, unless the log holds what follows it. */
const REQUIRED: [spoken: RegExp, logged?: RegExp][] = [
  [/You compress/],
  [/need access|I O access/, /access placed|IV\/IO given/],
  [/full recoil/],
  [/advanced airway/, /airway placed/],
  ...CAUSES.map((cause): [RegExp] => [new RegExp(cause)]),
];

/** What the leader does after one rhythm check. Each press can be late or missing. */
const cycleArbitrary = fc.record({
  rhythm: fc.constantFrom('shockable', 'nonshockable', null),
  delaySec: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 100 })),
  shockDelaySec: fc.option(fc.integer({ min: 1, max: 50 }), { freq: 4 }),
  presses: fc.array(
    fc.tuple(
      fc.integer({ min: 1, max: 100 }),
      fc.constantFrom('epinephrine_iv', 'amiodarone', 'access', 'airway'),
    ),
    { maxLength: 3 },
  ),
});
const codeArbitrary = fc.array(cycleArbitrary, { minLength: 6, maxLength: 6 });

/** Runs `cycles` for 10 minutes, and returns the utterances. */
function simulateArrest(driver: SessionDriver, cycles) {
  const utterances = recordSpeech(driver);
  const presses: [number, string][] = [];
  let startSec = 0;
  for (const { rhythm, delaySec, shockDelaySec, presses: others } of cycles) {
    if (rhythm) presses.push([(startSec += delaySec), rhythm]);
    if (rhythm === 'shockable' && shockDelaySec)
      presses.push([(startSec += shockDelaySec), 'shock_delivered']);
    presses.push(...others.map(([offsetSec, actionId]) => [startSec + offsetSec, actionId]));
    startSec += 120;
  }
  for (let second = 1; second <= 600; second += 1) {
    driver.advanceTime(1000);
    for (const [, actionId] of presses.filter(([atSec]) => atSec === second)) {
      if (driver.tryPress(actionId) === 'needs_confirmation')
        driver.runCommand({ type: 'confirm_dose' });
    }
  }
  // Closing the driver stops the current utterance, which the app would have completed.
  const copies = utterances.map((utterance) => ({ ...utterance }));
  driver.close();
  return copies;
}

describe('in the first 10 minutes of a generated arrest', () => {
  let runs;

  beforeAll(() => {
    runs = fc.sample(codeArbitrary, PARAMETERS).map((cycles) => {
      const driver = startArrest();
      return { cycles, utterances: simulateArrest(driver, cycles), logText: driver.copiedText };
    });
  });

  test('roles, access, CPR quality, the airway and all ten causes are heard or logged', () => {
    for (const { cycles, utterances, logText } of runs) {
      const heardText = utterances
        .filter(({ stoppedBy }) => !stoppedBy)
        .map(({ text }) => text)
        .join(' ');
      const missing = REQUIRED.filter(
        ([spoken, logged]) => !spoken.test(heardText) && !logged?.test(logText),
      );

      expect(missing.length > 0 && { cycles, missing }).toBe(false);
    }
  });

  test('only a press, a shock or a rhythm check stops an utterance', () => {
    const stopped = runs
      .flatMap(({ utterances }) => utterances)
      .filter(({ stoppedBy }) => stoppedBy === 'prompt');

    expect(
      stopped.filter(
        ({ nextText }) =>
          !/^(Rhythm check|Check rhythm|If no pulse: resume|No shock logged)/.test(nextText),
      ),
    ).toEqual([]);
  });

  test('no utterance has over 25 words', () => {
    const texts = runs.flatMap(({ utterances }) => utterances.map(({ text }) => text));

    expect(texts.filter((text) => text.split(' ').length > 25)).toEqual([]);
  });
});
