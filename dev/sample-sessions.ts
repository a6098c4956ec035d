import { loadContent } from '@/lib/protocols/load-content';
import { createActionInput, getOfferedActions } from '@/lib/rules/actions';
import { advanceSession, createRuleContext } from '@/lib/rules/transition';
import { createEndInput, createStartInput } from '@/lib/session/entry-inputs';
import {
  appendEntries,
  createEntry,
  createMetadata,
  createRecord,
  type SessionRecord,
} from '@/lib/session/record';
import { SECOND_MS } from '@/lib/time';
import type { Outcome, ProtocolId } from '@/models/clinical';
import { DEFAULT_SETTINGS } from '@/models/settings';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';

export interface SessionScript {
  protocolId: ProtocolId;
  /** Elapsed seconds and the id of the action pressed then. */
  presses: [number, string][];
  /** Absent for a session that is left open. */
  end?: [number, Outcome];
  isPractice?: boolean;
  note?: string;
}

function createShockPresses(...timesSec: number[]): [number, string][] {
  return timesSec.flatMap((timeSec): [number, string][] => [
    [timeSec, 'shockable'],
    [timeSec + 4, 'shock_delivered'],
  ]);
}

const REFRACTORY_VF: SessionScript = {
  protocolId: 'acls',
  presses: [
    ...createShockPresses(10, 136, 262, 388),
    [52, 'access'],
    [160, 'epinephrine_iv'],
    [285, 'amiodarone'],
    [310, 'airway'],
    [352, 'epinephrine_iv'],
    [503, 'rosc'],
  ],
  end: [662, 'rosc'],
  note: 'Witnessed, monitored. To cath lab.',
};

export const SAMPLE_SCRIPTS: SessionScript[] = [
  REFRACTORY_VF,
  {
    protocolId: 'anaphylaxis',
    presses: [
      [20, 'first_epinephrine_im'],
      [45, 'oxygen'],
      [130, 'fluid'],
      [335, 'epinephrine_im'],
      [560, 'improving'],
    ],
    end: [1440, 'stabilized'],
  },
  {
    protocolId: 'acls',
    presses: Array.from({ length: 8 }).flatMap((_, index): [number, string][] => [
      [15 + index * 246, 'nonshockable'],
      [60 + index * 246, 'epinephrine_iv'],
      [138 + index * 246, 'nonshockable'],
    ]),
    end: [1985, 'terminated'],
  },
  {
    protocolId: 'anaphylaxis',
    presses: [
      [30, 'first_epinephrine_im'],
      [200, 'cardiac_arrest'],
      [215, 'nonshockable'],
      [250, 'epinephrine_iv'],
      [338, 'rosc'],
    ],
    end: [1150, 'transferred'],
  },
  { ...REFRACTORY_VF, isPractice: true, note: '' },
];

export function loadBundledContent(): ReturnType<typeof loadContent> {
  return loadContent(BUNDLED_PROTOCOL_FILES);
}

/** Runs `script` through the app's own rules, so that the log holds the reminders that would fire. */
export function runScript(
  script: SessionScript,
  id: string,
  startedAtMs: number,
  content = loadBundledContent(),
): SessionRecord {
  const protocol = content.protocols[script.protocolId];
  if (!protocol) throw new Error(`Invalid protocol: protocolId=${script.protocolId}`);
  let entryCount = 0;
  const createId = (): string => `${id}-${(entryCount += 1)}`;
  const startDraft = createStartInput(protocol, 'guided', script.isPractice ?? false);
  const startEntry = createEntry(startDraft, { id: createId(), sessionId: id, nowMs: startedAtMs });
  let record = createRecord(id, [startEntry], {
    ...createMetadata(DEFAULT_SETTINGS.metronomeBpm),
    note: script.note ?? '',
  });

  function advanceTo(elapsedSec: number): number {
    const wallMs = startedAtMs + elapsedSec * SECOND_MS;
    record = advanceSession(record, { wallMs, clockChangeMs: 0 }, { content, createId }).record;
    return wallMs;
  }

  for (const [elapsedSec, actionId] of [...script.presses].sort(
    ([left], [right]) => left - right,
  )) {
    const nowMs = advanceTo(elapsedSec);
    const context = createRuleContext(record, content, nowMs);
    const offered =
      context && getOfferedActions(context).find(({ action }) => action.id === actionId);
    if (!offered)
      throw new Error(`Action not offered: actionId=${actionId}, elapsedSec=${elapsedSec}`);
    record = appendEntries(
      record,
      [createActionInput(record.state, offered.action, offered.drugStatus)],
      nowMs,
      createId,
    );
  }
  if (!script.end) return record;
  const endedAtMs = advanceTo(script.end[0]);
  return appendEntries(record, [createEndInput(script.end[1])], endedAtMs, createId);
}
