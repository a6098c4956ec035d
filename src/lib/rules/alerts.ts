import { getIdleDeadlineMs, isSessionIdle } from '@/lib/session/lifecycle';
import { addSeconds } from '@/lib/time';
import type { ReminderTone } from '@/models/cues';

import { getAlertSeries } from './alert-series';
import type { RuleContext } from './context';
import { getLastOccurrenceMs } from './pacing';
import type { AlertSeries } from './series';

export interface Alert {
  tone: ReminderTone;
  text: string;
}

export interface ScheduledAlert extends Alert {
  /** Kind and due time. */
  key: string;
  dueAtMs: number;
}

const TONE_PRIORITY: ReminderTone[] = ['rhythm_check', 'overdue', 'drug_due', 'cue'];

/** The last occurrence of `series`, or null before its first and after its end. */
export function getCurrentOccurrenceMs(series: AlertSeries, nowMs: number): number | null {
  const { firstAtMs, repeatSec, endsAtMs } = series;
  if (nowMs < firstAtMs || nowMs >= endsAtMs) return null;
  return repeatSec === null ? firstAtMs : getLastOccurrenceMs(firstAtMs, repeatSec, nowMs);
}

function getNextOccurrenceMs(series: AlertSeries, afterMs: number): number {
  if (afterMs < series.firstAtMs) return series.firstAtMs;
  const currentMs = getCurrentOccurrenceMs(series, afterMs);
  const nextMs = addSeconds(currentMs ?? Infinity, series.repeatSec ?? Infinity);
  return nextMs < series.endsAtMs ? nextMs : Infinity;
}

/** The next `count` alerts in time order, up to the time at which the session becomes idle. */
export function getUpcomingAlerts(context: RuleContext, count: number): ScheduledAlert[] {
  const idleDeadlineMs = getIdleDeadlineMs(context.state);
  const cursors = getAlertSeries(context).map((series) => ({
    series,
    nextMs: getNextOccurrenceMs(series, context.nowMs),
  }));
  const alerts: ScheduledAlert[] = [];
  while (alerts.length < count) {
    const dueAtMs = Math.min(...cursors.map(({ nextMs }) => nextMs));
    const cursor = cursors.find(({ nextMs }) => nextMs === dueAtMs);
    if (!cursor || dueAtMs >= idleDeadlineMs) break;
    const { kind, tone, formatText } = cursor.series;
    alerts.push({ key: `${kind}:${dueAtMs}`, dueAtMs, tone, text: formatText(dueAtMs) });
    cursor.nextMs = getNextOccurrenceMs(cursor.series, dueAtMs);
  }
  return alerts;
}

function listCurrentAlerts(context: RuleContext | null): { series: AlertSeries; atMs: number }[] {
  if (!context || isSessionIdle(context.state, context.nowMs)) return [];
  return getAlertSeries(context).flatMap((series) => {
    const atMs = getCurrentOccurrenceMs(series, context.nowMs);
    return atMs === null ? [] : { series, atMs };
  });
}

/**
 * The one alert to sound in going from `before` to `after`, whether time or a command led there.
 * Of several, as after an absence, it is the most urgent.
 */
export function selectAlert(before: RuleContext | null, after: RuleContext | null): Alert | null {
  const previous = listCurrentAlerts(before);
  const newAlerts = listCurrentAlerts(after).filter(
    ({ series, atMs }) =>
      !before ||
      atMs > before.nowMs ||
      !previous.some(
        (other) => other.series.kind === series.kind && other.series.subject === series.subject,
      ),
  );
  const [top] = TONE_PRIORITY.flatMap((tone) =>
    newAlerts.filter(({ series }) => series.tone === tone),
  );
  return top ? { tone: top.series.tone, text: top.series.formatText(top.atMs) } : null;
}
