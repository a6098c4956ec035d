import { format } from 'date-fns/format';

import { formatAlgorithms } from '@/lib/session/labels';
import type { SessionState } from '@/lib/session/state';
import type { Session } from '@/models/session';

/** The fields that name a session in a title or a question. */
export type SessionIdentity = Pick<SessionState, 'isPractice' | 'protocolIds' | 'startedAtMs'>;

export function getSessionIdentity({
  isPractice,
  protocolIds,
  startedAt,
}: Session): SessionIdentity {
  return { isPractice, protocolIds, startedAtMs: Date.parse(startedAt) };
}

/** `protocolIds` is empty for a damaged log that has lost every step change. */
export function formatSessionTitle({ protocolIds }: Pick<SessionIdentity, 'protocolIds'>): string {
  return formatAlgorithms(protocolIds) || 'Unknown algorithm';
}

/** "Sun 10 Jan 2027, 13:58" */
export function formatStartTime({ startedAtMs }: SessionIdentity): string {
  return format(startedAtMs, 'EEE d MMM yyyy, HH:mm');
}
