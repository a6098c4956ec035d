import * as fc from 'fast-check';

import { getLogRows } from '@/lib/report/log-rows';

import type { SessionDriver } from '../support/session-driver';
import { type Code, codeArbitrary } from './code-generator';
import { runCode } from './code-runner';
import { readLog } from './reference-model';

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

export type ReferenceLog = ReturnType<typeof readLog>;

export function readReferenceLog({ record, nowMs }: SessionDriver) {
  return readLog(getLogRows(record), nowMs);
}

/** Runs `check` after each command, while the session is active. */
export function checkEveryState(check: (driver: SessionDriver, log: ReferenceLog) => void) {
  checkEveryCode((code) =>
    runCode(code, (driver) => {
      if (driver.store.active) check(driver, readReferenceLog(driver));
    }),
  );
}
