import { joinSentences } from '@/lib/text';
import type { ReminderTone } from '@/models/cues';
import type { Message } from '@/models/protocol';

/** One thing that the log leaves unanswered, and when it sounds. */
export interface AlertSeries {
  kind: string;
  /** Tells the series from another of the same kind, so that a change sounds only a new one. */
  subject: number;
  firstAtMs: number;
  repeatSec: number | null;
  /** From this time the series is no longer current. */
  endsAtMs: number;
  tone: ReminderTone;
  /** The reminder that the first occurrence logs. Null for a cue, or a dose that a press made due. */
  logText: string | null;
  /** What a notification or a screen reader says for the occurrence at `atMs`. */
  formatText(atMs: number): string;
}

type SeriesFields = Pick<AlertSeries, 'kind' | 'firstAtMs' | 'tone'> & Partial<AlertSeries>;

export function createCue(text: string, fields: SeriesFields): AlertSeries {
  return {
    subject: fields.firstAtMs,
    repeatSec: null,
    endsAtMs: Infinity,
    logText: null,
    formatText: () => text,
    ...fields,
  };
}

export function createReminder(text: string, fields: SeriesFields): AlertSeries {
  return createCue(text, { logText: text, ...fields });
}

export function formatMessage({ headline, cue }: Message): string {
  return joinSentences(`${headline}.`, cue);
}
