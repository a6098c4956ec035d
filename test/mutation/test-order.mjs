// A mutant's run ends at its first failing test, and neighboring mutants tend to fail the same tests.
// So the tests run in order of their cost per recent failure. The order changes no result.

import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** Outlives the process, which Stryker restarts for each static mutant. */
const STATISTICS_PATH = 'build/mutation/test-statistics.json';
const BASE_WEIGHT = 0.001;
const WEIGHT_DECAY = 0.9;

const statistics = existsSync(STATISTICS_PATH) ? JSON.parse(readFileSync(STATISTICS_PATH)) : {};

function getCost({ title }) {
  const { durationMs = 0, failureWeight = 0 } = statistics[title] ?? {};
  return (durationMs + 1) / (failureWeight + BASE_WEIGHT);
}

export const mochaHooks = {
  beforeAll() {
    this.test.parent.tests.sort((left, right) => getCost(left) - getCost(right));
  },
  afterEach() {
    const { title, duration, state } = this.currentTest;
    const entry = (statistics[title] ??= { durationMs: duration, failureWeight: 0 });
    entry.failureWeight = state === 'failed' ? 1 : entry.failureWeight * WEIGHT_DECAY;
  },
  afterAll() {
    writeFileSync(STATISTICS_PATH, JSON.stringify(statistics));
  },
};
