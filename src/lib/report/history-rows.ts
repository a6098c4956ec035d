import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { formatCount } from '@/lib/text';
import { formatClockMinute, getCalendarDay, getElapsedSec } from '@/lib/time';
import type { SessionSummary } from '@/models/session';

import { getSessionIdentity, type SessionIdentity } from './session-identity';

/**
 * `unsaved` and `undeleted` await a retry, and are lost at a restart. `identity` is null if no part
 * of the session is readable.
 */
export type HistoryItem =
  | { id: string; status: 'saved' | 'unsaved'; session: SessionSummary }
  | {
      id: string;
      status: 'damaged' | 'undeleted';
      session: null;
      identity: SessionIdentity | null;
    };

export type HistoryRow =
  /** `monthStartMs` is null above the items that have no `session`. */
  | { type: 'heading'; key: string; monthStartMs: number | null }
  | { type: 'session'; key: string; item: HistoryItem; isFirst: boolean; isLast: boolean };

export function getItemIdentity(item: HistoryItem): SessionIdentity | null {
  return item.session ? getSessionIdentity(item.session) : item.identity;
}

function getMonthStartMs(session: SessionSummary | null): number | null {
  if (!session) return null;
  const startedAt = getCalendarDay(Date.parse(session.startedAt), session.timeZone);
  return new Date(startedAt.getFullYear(), startedAt.getMonth()).getTime();
}

/** Newest first, with the items that have no `session` before all others. */
export function sortHistoryItems(items: HistoryItem[]): HistoryItem[] {
  const getSortTimeMs = ({ session }: HistoryItem): number =>
    session ? Date.parse(session.startedAt) : Number.MAX_SAFE_INTEGER;
  return items
    .map((item) => ({ item, timeMs: getSortTimeMs(item) }))
    .sort((left, right) => right.timeMs - left.timeMs)
    .map(({ item }) => item);
}

/** Inserts a heading before each local month of `items`, which are in display order. */
export function groupByMonth(items: HistoryItem[]): HistoryRow[] {
  const months = items.map(({ session }) => getMonthStartMs(session));
  return items.flatMap((item, index): HistoryRow[] => {
    const monthStartMs = months[index] ?? null;
    const isFirst = months[index - 1] !== monthStartMs;
    const isLast = months[index + 1] !== monthStartMs;
    const row = { type: 'session', key: item.id, item, isFirst, isLast } as const;
    return isFirst ? [{ type: 'heading', key: `month:${monthStartMs}`, monthStartMs }, row] : [row];
  });
}

/** "Today, 13:58 · 11 min" */
export function formatSessionTimes(
  { startedAt, endedAt, timeZone }: SessionSummary,
  todayMs: number,
): string {
  const startedAtMs = Date.parse(startedAt);
  const date = getCalendarDay(startedAtMs, timeZone);
  const day = isSameDay(date, todayMs) ? 'Today' : format(date, 'EEE d');
  const seconds = getElapsedSec(startedAtMs, Date.parse(endedAt ?? startedAt));
  const duration = seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
  return `${day}, ${formatClockMinute(startedAtMs, timeZone)} · ${duration}`;
}

/** "VF · 3 shocks", or null for a session with no arrest. */
export function formatArrestFacts({
  protocolIds,
  firstRhythm,
  shockCount,
}: SessionSummary): string | null {
  if (!protocolIds.includes('acls') && shockCount === 0) return null;
  const shocks = shockCount === 0 ? 'No shocks' : formatCount(shockCount, 'shock');
  return firstRhythm ? `${firstRhythm} · ${shocks}` : shocks;
}
