import * as fc from 'fast-check';

import { type Code, codeArbitrary } from './code-generator';
import { type Guidance, type Observation, observeCode } from './observe-code';

// For a longer search: INVARIANT_RUNS=2000 INVARIANT_SEED=7 npx jest test/clinical
export const PARAMETERS = {
  numRuns: Number(process.env.INVARIANT_RUNS ?? 24),
  seed: Number(process.env.INVARIANT_SEED ?? 2025),
  // The default bias favors short codes, which reach few states.
  unbiased: true,
};

export function checkEveryCode(check: (code: Code) => void) {
  fc.assert(fc.property(codeArbitrary, check), PARAMETERS);
}

export type ReferenceLog = Observation['log'];
export type ActiveState = Guidance & Observation;

/** Runs `check` after each command, whether the session is active or has ended. */
export function checkEveryLog(check: (observation: Observation) => void) {
  checkEveryCode((code) => observeCode(code).forEach((observation) => check(observation)));
}

/** Runs `check` after each command, while the session is active. */
export function checkEveryState(check: (session: ActiveState, log: ReferenceLog) => void) {
  checkEveryLog((observation) => {
    const { guidance, log } = observation;
    if (guidance) check({ ...observation, ...guidance }, log);
  });
}
