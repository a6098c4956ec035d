import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';

import { getElapsedSec } from '@/lib/time';
import type { Session } from '@/models/session';

export type HistoryRow =
  /** `monthStartMs` is null above the unreadable records. */
  | { type: 'heading'; key: string; monthStartMs: number | null }
  | { type: 'session'; key: string; session: Session | null; isFirst: boolean; isLast: boolean };

function getMonthStartMs(session: Session | null): number | null {
  if (!session) return null;
  const startedAt = new Date(session.startedAt);
  return new Date(startedAt.getFullYear(), startedAt.getMonth()).getTime();
}

/** Inserts a heading before each local month of `items`, which are in display order. */
export function groupByMonth(items: { id: string; session: Session | null }[]): HistoryRow[] {
  const months = items.map(({ session }) => getMonthStartMs(session));
  return items.flatMap(({ id, session }, index): HistoryRow[] => {
    const monthStartMs = months[index] ?? null;
    const isFirst = months[index - 1] !== monthStartMs;
    const row = {
      type: 'session',
      key: id,
      session,
      isFirst,
      isLast: months[index + 1] !== monthStartMs,
    } as const;
    return isFirst ? [{ type: 'heading', key: `month:${monthStartMs}`, monthStartMs }, row] : [row];
  });
}

/** "Today, 13:58 · 11 min" */
export function formatSessionTimes({ startedAt, endedAt }: Session, nowMs: number): string {
  const startedAtMs = Date.parse(startedAt);
  const day = isSameDay(startedAtMs, nowMs) ? 'Today' : format(startedAtMs, 'EEE d');
  const seconds = getElapsedSec(startedAtMs, Date.parse(endedAt ?? startedAt));
  const duration = seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
  return `${day}, ${format(startedAtMs, 'HH:mm')} · ${duration}`;
}
