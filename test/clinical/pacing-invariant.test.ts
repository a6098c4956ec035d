import type { SessionDriver } from '../support/session-driver';
import { checkEveryCode } from './check-codes';
import type { Code, Command } from './code-generator';
import { runCode } from './code-runner';

// This reads only the tones and the text of the log, and no rule or reference model.

const STEP_MS = 10_000;
const CYCLE_START = /^(Shockable|Non-shockable|Shock \d|CPR resumed)/;

/** Splits each wait, so that the app is observed at least every 10 s. */
function splitWaits({ protocolId, commands }: Code): Code {
  const splitWait = (durationMs: number): Command[] =>
    Array.from({ length: Math.ceil(durationMs / STEP_MS) }, (_, index) => ({
      type: 'wait',
      durationMs: Math.min(STEP_MS, durationMs - index * STEP_MS),
    }));
  return {
    protocolId,
    commands: commands.flatMap((command) => {
      if (command.type === 'relaunch')
        return [{ ...command, durationMs: 1000 }, ...splitWait(command.durationMs)];
      return command.type === 'wait' ? splitWait(command.durationMs) : command;
    }),
  };
}

function getLastCycleStartMs({ record }: SessionDriver) {
  const starts = record.log.filter(({ text, undone }) => !undone && CYCLE_START.test(text));
  return Math.max(...starts.map(({ at }) => Date.parse(at)));
}

test('10. in an arrest, a rhythm check sounds at least every 130 s after the last cycle start', () => {
  checkEveryCode((code) => {
    let lastCheckMs = -Infinity;
    let arrestSinceMs: number | null = null;

    runCode(splitWaits(code), (driver) => {
      const { nowMs } = driver;
      if (driver.services.audioCues.tones.splice(0).includes('rhythm_check')) lastCheckMs = nowMs;
      const isArrest = driver.store.active !== null && driver.getButton('rosc') !== undefined;
      arrestSinceMs = isArrest ? (arrestSinceMs ?? nowMs) : null;
      if (arrestSinceMs === null) return;

      const quietSinceMs = Math.max(lastCheckMs, getLastCycleStartMs(driver), arrestSinceMs);
      expect(nowMs - quietSinceMs).toBeLessThanOrEqual(130_000);
    });
  });
});
