import { formatAlgorithms, formatOutcome, PRACTICE_LABEL } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import { getDurationSec } from '@/lib/session/state';
import { joinSentences, splitLines } from '@/lib/text';
import { formatClockTime, formatDateTime, formatElapsed } from '@/lib/time';
import type { TimeZone } from '@/models/time-zone';

import { getSummaryItems } from './code-summary';
import { getHandoverItems } from './handover';
import { formatEntryText, formatTimingRemark, getLogRows, type LogRow } from './log-rows';
import type { ReportItem } from './types';

interface Header {
  isPractice: boolean;
  /** A line under the practice label. */
  warning?: string;
  algorithm: string;
  startedAtMs: number;
  timeZone?: TimeZone;
  duration: string;
  outcome: string;
}

function getHeader({ state, metadata }: SessionRecord, nowMs: number): Header {
  return {
    isPractice: state.isPractice,
    algorithm: formatAlgorithms(state.protocolIds),
    startedAtMs: state.startedAtMs,
    timeZone: metadata.timeZone,
    duration: formatElapsed(getDurationSec(state, nowMs)),
    outcome: state.endedAtMs === null ? 'In progress' : formatOutcome(state.outcome),
  };
}

function getHeaderLines(header: Header): string[] {
  return [
    ...(header.isPractice ? [PRACTICE_LABEL] : []),
    ...(header.warning ? [header.warning] : []),
    `Algorithm: ${header.algorithm}`,
    `Start time: ${formatDateTime(header.startedAtMs, header.timeZone)}`,
    `Duration: ${header.duration}`,
    `Outcome: ${header.outcome}`,
  ];
}

function formatLogLine(row: LogRow): string {
  return joinSentences(
    `${formatClockTime(row.atMs, row.timeZone)} (+${formatElapsed(row.elapsedSec)})`,
    row.entry.kind === 'reminder' && 'Reminder:',
    formatEntryText(row.entry),
    formatTimingRemark(row),
  );
}

/** Further lines are indented, so that none can pass for a log line. */
function getNoteLines(note: string): string[] {
  if (note === '') return [];
  return splitLines(note).map((line, index) => (index === 0 ? `Note: ${line}` : `  ${line}`));
}

function joinSections(...sections: string[][]): string {
  return sections
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}

export function formatLog(header: Header, rows: LogRow[], note: string): string {
  const logLines = rows.filter(({ entry }) => !entry.undone).map(formatLogLine);
  return joinSections(getHeaderLines(header), logLines, getNoteLines(note));
}

export function formatSessionLog(record: SessionRecord, nowMs: number): string {
  return formatLog(getHeader(record, nowMs), getLogRows(record), record.metadata.note);
}

function formatItem({ label, value }: ReportItem): string {
  return `${label}: ${value}`;
}

/** The handover of an ended session is that of its end. */
export function formatHandover(record: SessionRecord, nowMs: number): string {
  const atMs = record.state.endedAtMs ?? nowMs;
  return joinSections(getHeaderLines(getHeader(record, atMs)), [
    `Handover at ${formatClockTime(atMs, record.metadata.timeZone)}`,
    ...getHandoverItems(record, atMs).map(formatItem),
  ]);
}

export function formatSummary(record: SessionRecord, nowMs: number): string {
  return joinSections(
    getHeaderLines(getHeader(record, nowMs)),
    getSummaryItems(record, nowMs).map(formatItem),
  );
}
