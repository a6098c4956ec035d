import { format } from 'date-fns/format';

import { formatAlgorithms } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import type { SessionState } from '@/lib/session/state';
import { formatClockMinute, getCalendarDay } from '@/lib/time';
import type { SessionMetadata, SessionSummary } from '@/models/session';

/** The fields that name a session in a title or a question. */
export type SessionIdentity = Pick<SessionState, 'isPractice' | 'protocolIds' | 'startedAtMs'> &
  Pick<SessionMetadata, 'timeZone'>;

export function getSessionIdentity({
  isPractice,
  protocolIds,
  startedAt,
  timeZone,
}: SessionSummary): SessionIdentity {
  return { isPractice, protocolIds, startedAtMs: Date.parse(startedAt), timeZone };
}

export function getRecordIdentity({ state, metadata }: SessionRecord): SessionIdentity {
  const { isPractice, protocolIds, startedAtMs } = state;
  return { isPractice, protocolIds, startedAtMs, timeZone: metadata.timeZone };
}

/** `protocolIds` is empty for a damaged log that has lost every step change. */
export function formatSessionTitle({ protocolIds }: Pick<SessionIdentity, 'protocolIds'>): string {
  return formatAlgorithms(protocolIds) || 'Unknown algorithm';
}

/** "Sun 10 Jan 2027, 13:58" */
export function formatStartTime({ startedAtMs, timeZone }: SessionIdentity): string {
  const day = format(getCalendarDay(startedAtMs, timeZone), 'EEE d MMM yyyy');
  return `${day}, ${formatClockMinute(startedAtMs, timeZone)}`;
}
