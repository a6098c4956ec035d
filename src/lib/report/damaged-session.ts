import { formatOutcome } from '@/lib/session/labels';
import { formatElapsed, getElapsedSec, SECOND_MS } from '@/lib/time';
import { STEP_TRAITS } from '@/models/clinical';
import type { LogEntry } from '@/models/log-entry';
import type { Session } from '@/models/session';

import { formatLog } from './copy-text';
import type { LogRow } from './log-rows';
import { formatSessionTitle, getSessionIdentity, type SessionIdentity } from './session-identity';

const INCOMPLETE_LABEL =
  'INCOMPLETE RECORD: entries are missing, because the stored log is damaged';
const UNKNOWN_LABEL = 'Unknown';

/**
 * The intact parts of a session whose log failed validation. It has no `SessionState`: a state
 * derived from an incomplete log would renumber shocks and doses, and prompt the wrong ones.
 */
export interface DamagedSession {
  identity: SessionIdentity;
  entries: LogEntry[];
  /** The session record, which was saved from the complete log. Null if it is unreadable too. */
  session: Session | null;
}

function inferIdentity(entries: LogEntry[]): SessionIdentity | null {
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  const protocolIds = entries.flatMap(({ effects, undone }) =>
    effects?.stepId && !undone ? STEP_TRAITS[effects.stepId].protocolId : [],
  );
  return {
    isPractice: entries.some(({ effects }) => effects?.isPractice),
    protocolIds: [...new Set(protocolIds)],
    startedAtMs: Date.parse(firstEntry.at) - firstEntry.elapsedSec * SECOND_MS,
  };
}

/** Returns null if neither an entry nor the session record is intact. */
export function createDamagedSession(
  entries: LogEntry[],
  session: Session | null,
): DamagedSession | null {
  const identity = session ? getSessionIdentity(session) : inferIdentity(entries);
  return identity && { identity, entries, session };
}

/** The intact entries in time order, each with its stored text and elapsed time. */
export function getIntactRows({ entries, identity }: DamagedSession): LogRow[] {
  return entries
    .map((entry) => ({
      entry,
      atMs: Date.parse(entry.at),
      elapsedSec: entry.elapsedSec,
      isBackdated: entry.timing !== undefined,
      timeZone: identity.timeZone,
    }))
    .sort((left, right) => left.atMs - right.atMs);
}

export function getRecordedResult({ identity, session }: DamagedSession): {
  duration: string;
  outcome: string;
} {
  if (!session?.endedAt) return { duration: UNKNOWN_LABEL, outcome: UNKNOWN_LABEL };
  return {
    duration: formatElapsed(getElapsedSec(identity.startedAtMs, Date.parse(session.endedAt))),
    outcome: formatOutcome(session.outcome),
  };
}

/** The format of `formatSessionLog`, with `INCOMPLETE_LABEL` above the header. */
export function formatDamagedLog(damaged: DamagedSession): string {
  const { identity, session } = damaged;
  const header = {
    ...identity,
    ...getRecordedResult(damaged),
    warning: INCOMPLETE_LABEL,
    algorithm: formatSessionTitle(identity),
  };
  return formatLog(header, getIntactRows(damaged), session?.note ?? '');
}
