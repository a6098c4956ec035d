import { getPromptLines } from '@/lib/prompts/get-prompt';
import { getLogRows } from '@/lib/report/log-rows';

import type { SessionDriver } from '../support/session-driver';
import type { Code } from './code-generator';
import { runCode } from './code-runner';
import { readLog } from './reference-model';

/** Bounds the memory of a longer search, and of the shrinking of a counterexample. */
const MAX_CACHED_CODE_COUNT = 50;

/** What an active session shows, says and has scheduled. */
function observeGuidance(driver: SessionDriver) {
  const { state, prompt, buttons, mainTimer, tiles } = driver;
  return {
    state,
    prompt,
    promptLines: getPromptLines(driver.context),
    buttons,
    getButton: (actionId: string) => buttons.find(({ id }) => id === actionId),
    mainTimer,
    tiles,
    notifications: driver.services.notifications.scheduled,
  };
}

function observeSession(driver: SessionDriver) {
  const { nowMs } = driver;
  const rows = getLogRows(driver.record);
  const guidance = driver.store.active && observeGuidance(driver);
  return { nowMs, rows, log: readLog(rows, nowMs), guidance };
}

export type Guidance = ReturnType<typeof observeGuidance>;
export type Observation = ReturnType<typeof observeSession>;

const observationsByCode = new Map<string, Observation[]>();

/**
 * The session at the start of `code` and after each command. The invariants of a file only read
 * these, so they share one run of each code.
 */
export function observeCode(code: Code): Observation[] {
  const key = JSON.stringify(code);
  if (observationsByCode.has(key)) return observationsByCode.get(key)!;
  const observations: Observation[] = [];
  runCode(code, (driver) => observations.push(observeSession(driver)));
  if (observationsByCode.size < MAX_CACHED_CODE_COUNT) observationsByCode.set(key, observations);
  return observations;
}
