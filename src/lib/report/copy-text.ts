import { format } from 'date-fns/format';

import { formatAlgorithms, formatOutcome, PRACTICE_LABEL } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import { getDurationSec, type SessionState } from '@/lib/session/state';
import { joinSentences, splitLines } from '@/lib/text';
import { formatClockTime, formatElapsed } from '@/lib/time';

import { getHandoverItems } from './handover';
import { formatEntryText, formatTimingRemark, getLogRows, type LogRow } from './log-rows';

interface Header {
  isPractice: boolean;
  /** A line under the practice label. */
  warning?: string;
  algorithm: string;
  startedAtMs: number;
  duration: string;
  outcome: string;
}

function getHeader(state: SessionState, nowMs: number): Header {
  return {
    isPractice: state.isPractice,
    algorithm: formatAlgorithms(state.protocolIds),
    startedAtMs: state.startedAtMs,
    duration: formatElapsed(getDurationSec(state, nowMs)),
    outcome: state.endedAtMs === null ? 'In progress' : formatOutcome(state.outcome),
  };
}

function getHeaderLines(header: Header): string[] {
  return [
    ...(header.isPractice ? [PRACTICE_LABEL] : []),
    ...(header.warning ? [header.warning] : []),
    `Algorithm: ${header.algorithm}`,
    `Start time: ${format(header.startedAtMs, 'yyyy-MM-dd HH:mm:ss')}`,
    `Duration: ${header.duration}`,
    `Outcome: ${header.outcome}`,
  ];
}

function formatLogLine(row: LogRow): string {
  return joinSentences(
    `${formatClockTime(row.atMs)} (+${formatElapsed(row.elapsedSec)})`,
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
  return formatLog(getHeader(record.state, nowMs), getLogRows(record), record.metadata.note);
}

export function formatHandover(state: SessionState, nowMs: number): string {
  const itemLines = getHandoverItems(state, nowMs).map(({ label, value }) => `${label}: ${value}`);
  return joinSections(getHeaderLines(getHeader(state, nowMs)), [
    `Handover at ${formatClockTime(nowMs)}`,
    ...itemLines,
  ]);
}
