import type { ScriptStep, SessionScript } from '../../dev/run-script';

/** A stored open session, and its elapsed time when the app opens. */
export type StoredSession = SessionScript & { elapsedSec: number };

export function createArrest(elapsedSec: number, ...presses: ScriptStep[]): StoredSession {
  return { protocolId: 'acls', elapsedSec, presses };
}

export function createReaction(elapsedSec: number, ...presses: ScriptStep[]): StoredSession {
  return { protocolId: 'anaphylaxis', elapsedSec, presses };
}

/** A shock at each of `timesSec`, 4 s after its rhythm. */
export function createShocks(...timesSec: number[]): ScriptStep[] {
  return timesSec.flatMap((timeSec): ScriptStep[] => [
    [timeSec - 4, 'shockable'],
    [timeSec, 'shock_delivered'],
  ]);
}
