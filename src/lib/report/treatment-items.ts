import { isTypedDrugId } from '@/lib/session/drug-names';
import { getInfusions } from '@/lib/session/infusions';
import type { SessionRecord } from '@/lib/session/record';
import { buildTimeline, type TimedEntry } from '@/lib/session/timeline';
import { decapitalizeText, joinSentences } from '@/lib/text';
import { formatClockTime } from '@/lib/time';
import type { Effects } from '@/models/log-entry';

import { formatEntryText } from './log-rows';
import type { ReportItem } from './types';

export const NONE = 'None';

/** What every line of the handover and the summary reads. */
export interface ReportSource extends SessionRecord {
  timeline: TimedEntry[];
  formatTime(timeMs: number): string;
}

export function createReportSource(record: SessionRecord): ReportSource {
  return {
    ...record,
    timeline: buildTimeline(record.log),
    formatTime: (timeMs) => formatClockTime(timeMs, record.metadata.timeZone),
  };
}

export function filterEntries(
  { timeline }: ReportSource,
  predicate: (effects: Effects) => unknown,
): TimedEntry[] {
  return timeline.filter(({ entry }) => entry.effects && predicate(entry.effects));
}

/** Returns no item for an empty list. */
export function createListItem(label: string, values: string[]): ReportItem[] {
  return values.length > 0 ? [{ label, value: values.join('; ') }] : [];
}

/** "14:00:30 (200 J)" */
export function formatTimeAndDetail(source: ReportSource, { entry, atMs }: TimedEntry): string {
  return joinSentences(source.formatTime(atMs), entry.detail && `(${entry.detail})`);
}

/** "Pacing started at 14:00:30" */
function formatTextAndTime(source: ReportSource, { entry, atMs }: TimedEntry): string {
  return `${formatEntryText(entry)} at ${source.formatTime(atMs)}`;
}

export function getAccessItems(source: ReportSource): ReportItem[] {
  const entries = filterEntries(source, ({ intervention }) => intervention === 'access');
  return createListItem(
    'IV/IO access',
    entries.map((timed) => formatTimeAndDetail(source, timed)),
  );
}

/** The last airway, and a confirmation that followed it. */
export function findAirway(timeline: TimedEntry[]): {
  placed?: TimedEntry;
  confirmed?: TimedEntry;
} {
  const listEntries = (intervention: Effects['intervention']): TimedEntry[] =>
    timeline.filter(({ entry }) => entry.effects?.intervention === intervention);
  const placed = listEntries('airway').at(-1);
  const confirmed = listEntries('airway_confirmed').find(
    ({ atMs }) => atMs >= (placed?.atMs ?? -Infinity),
  );
  return { placed, confirmed };
}

export function getAirwayItem(source: ReportSource): ReportItem {
  const label = 'Advanced airway';
  const { placed, confirmed } = findAirway(source.timeline);
  const placement = placed ? formatTimeAndDetail(source, placed) : 'Placement not logged';
  if (!confirmed) return { label, value: placed ? placement : NONE };
  const method = confirmed.entry.detail && `by ${decapitalizeText(confirmed.entry.detail)}`;
  return { label, value: joinSentences(`${placement}, confirmed`, method) };
}

export function getInfusionItems({ log, formatTime }: ReportSource): ReportItem[] {
  return getInfusions(log).map(({ drugId, name, startedAtMs, stoppedAtMs, rate }) => {
    const times =
      stoppedAtMs === null
        ? `Since ${formatTime(startedAtMs)}`
        : `Stopped at ${formatTime(stoppedAtMs)}, from ${formatTime(startedAtMs)}`;
    return {
      label: isTypedDrugId(drugId) ? `Other infusion, ${name}` : `${name} infusion`,
      value: rate ? `${times}, last rate ${rate}` : times,
    };
  });
}

export function getProcedureItems(source: ReportSource): ReportItem[] {
  const entries = filterEntries(
    source,
    ({ procedureId, intervention }) => procedureId ?? intervention === 'delivered',
  );
  return createListItem(
    'Procedures',
    entries.map((timed) => formatTextAndTime(source, timed)),
  );
}

/** The latest entry of each kind of measurement. */
export function getMeasurementItems(source: ReportSource): ReportItem[] {
  const entries = filterEntries(source, ({ measurements }) => measurements);
  const latestByField = new Map(
    entries.flatMap((timed) =>
      Object.keys(timed.entry.effects?.measurements ?? {}).map((field) => [field, timed] as const),
    ),
  );
  const latestEntries = new Set(latestByField.values());
  return createListItem(
    'Last values',
    entries
      .filter((timed) => latestEntries.has(timed))
      .map((timed) => formatTextAndTime(source, timed)),
  );
}
