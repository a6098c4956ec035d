import { format } from 'date-fns/format';

import { formatAlgorithms, formatOutcome, PRACTICE_LABEL } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import type { SessionState } from '@/lib/session/state';
import { joinSentences, splitLines } from '@/lib/text';
import { formatClockTime, formatElapsed } from '@/lib/time';

import { getHandoverItems } from './handover';
import { formatEntryText, formatTimingRemark, getLogRows, type LogRow } from './log-rows';
import { getDurationSec } from './summary';

function getHeaderLines(state: SessionState, nowMs: number): string[] {
  return [
    ...(state.isPractice ? [PRACTICE_LABEL] : []),
    `Algorithm: ${formatAlgorithms(state.protocolIds)}`,
    `Start time: ${format(state.startedAtMs, 'yyyy-MM-dd HH:mm:ss')}`,
    `Duration: ${formatElapsed(getDurationSec(state, nowMs))}`,
    `Outcome: ${state.endedAtMs === null ? 'In progress' : formatOutcome(state.outcome)}`,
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

export function formatSessionLog(record: SessionRecord, nowMs: number): string {
  const logLines = getLogRows(record)
    .filter(({ entry }) => !entry.undone)
    .map(formatLogLine);
  return joinSections(
    getHeaderLines(record.state, nowMs),
    logLines,
    getNoteLines(record.metadata.note),
  );
}

export function formatHandover(state: SessionState, nowMs: number): string {
  const itemLines = getHandoverItems(state, nowMs).map(({ label, value }) => `${label}: ${value}`);
  return joinSections(getHeaderLines(state, nowMs), [
    `Handover at ${formatClockTime(nowMs)}`,
    ...itemLines,
  ]);
}
