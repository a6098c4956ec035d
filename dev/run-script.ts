import { advanceTime, applyCommand } from '@/lib/commands/apply-command';
import { type Content, loadContent } from '@/lib/protocols/load-content';
import type { Command } from '@/lib/session/commands';
import { createStartInput } from '@/lib/session/entry-inputs';
import { type SessionRecord, startRecord, updateMetadata } from '@/lib/session/record';
import { addSeconds } from '@/lib/time';
import type { ActionId } from '@/models/action';
import type { Outcome, ProtocolId } from '@/models/clinical';
import { DEFAULT_SETTINGS, type Mode } from '@/models/settings';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

/** Elapsed seconds, and the button that is pressed or the command that is given then. */
export type ScriptStep = [number, ActionId | Command];

export interface SessionScript {
  protocolId: ProtocolId;
  presses: ScriptStep[];
  /** Absent for a session that is left open. */
  end?: [number, Outcome];
  /** For an open session, the elapsed time up to which it runs, second by second. */
  elapsedSec?: number;
  mode?: Mode;
  isPractice?: boolean;
  /** The practice case that the session plays. */
  caseId?: string;
  note?: string;
}

/** Coaching depends on what was said, so only this much of an open session's end is simulated. */
const NARRATED_SEC = 120;

export function loadBundledContent(): Content {
  return loadContent(BUNDLED_PROTOCOL_FILES);
}

function listSteps({ presses, end, note }: SessionScript): ScriptStep[] {
  const steps = [...presses].sort(([left], [right]) => left - right);
  if (end) steps.push([end[0], { type: 'end', outcome: end[1] }]);
  if (end && note) steps.push([end[0], { type: 'set_note', note }]);
  return steps;
}

/** Runs `script` through the app's own commands, so that its log is what a user would get. */
export function runScript(
  script: SessionScript,
  id: string,
  startedAtMs: number,
  content = loadBundledContent(),
): SessionRecord {
  const { protocolId, mode = 'guided', isPractice = false, elapsedSec = 0 } = script;
  const protocol = content.protocols[protocolId];
  if (!protocol) throw new Error(`Invalid protocol: protocolId=${protocolId}`);
  let idCount = 0;
  const createId = (): string => ((idCount += 1) === 1 ? id : `${id}-${idCount}`);
  const dependencies = { content, createId, settings: DEFAULT_SETTINGS };
  const input = createStartInput(protocol, mode, isPractice);
  let record = startRecord(input, DEFAULT_SETTINGS.metronomeBpm, startedAtMs, createId);
  if (script.caseId) record = updateMetadata(record, { caseId: script.caseId });
  let tickSec = Math.max(0, elapsedSec - NARRATED_SEC);

  function tickUntil(untilSec: number): void {
    for (; tickSec < Math.min(untilSec, elapsedSec); tickSec += 1)
      record = advanceTime(record, addSeconds(startedAtMs, tickSec), dependencies);
  }

  for (const [atSec, step] of listSteps(script)) {
    tickUntil(atSec);
    const command: Command = typeof step === 'string' ? { type: 'press', actionId: step } : step;
    const applied = applyCommand(record, command, addSeconds(startedAtMs, atSec), dependencies);
    if (applied.result !== 'applied')
      throw new Error(
        `result=${applied.result} for command=${JSON.stringify(command)} at atSec=${atSec}`,
      );
    record = applied.record;
  }
  tickUntil(elapsedSec);
  return record;
}
