import * as v from 'valibot';

import { type LogEntry, logSchema } from '@/models/log-entry';
import {
  type Session,
  sessionSchema,
  type SessionSummary,
  sessionSummarySchema,
  type TimerState,
} from '@/models/session';
import { type Settings, settingsSchema } from '@/models/settings';

import { validateInput, type ValidationResult } from './validation';

/** Raise this, with a migration, whenever an earlier release's records would not validate. */
const FORMAT_VERSION = 1;
const VERSION_PATTERN = /^\{"formatVersion":(\d+),/;
/** Cannot match inside a JSON string, where every quote is escaped. */
const ENTRY_START_PATTERN = /(?=\{"id":"[^"]*","sessionId":)/;
const STRING_OR_BRACE_PATTERN = /"(?:[^"\\]|\\.)*"|[{}]/g;

const versionField = { formatVersion: v.literal(FORMAT_VERSION) };
const storedLogSchema = v.object({ ...versionField, entries: logSchema });
const storedSessionSchema = v.object({ ...sessionSchema.entries, ...versionField });
const storedSummarySchema = v.object({ ...sessionSummarySchema.entries, ...versionField });
const storedSettingsSchema = v.object({ ...settingsSchema.entries, ...versionField });
const storedDraftSchema = v.object({ ...versionField, text: v.string() });

/** `value` is null for text that is corrupt, truncated or of another format version. */
function parseRecord<Value>(
  schema: v.GenericSchema<unknown, Value>,
  text: string,
): ValidationResult<Value> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    // The engine's message can quote `text`, which may hold a note.
    return { value: null, reason: `Invalid JSON: length=${text.length}` };
  }
  return validateInput(schema, json);
}

export function serializeRecord(
  record:
    Session | Settings | { entries: LogEntry[] } | { timers: TimerState[] } | { text: string },
): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...record });
}

export function parseLog(text: string): ValidationResult<{ entries: LogEntry[] }> {
  return parseRecord(storedLogSchema, text);
}

export function parseSession(text: string): ValidationResult<Session> {
  return parseRecord(storedSessionSchema, text);
}

export function parseSessionSummary(text: string): ValidationResult<SessionSummary> {
  return parseRecord(storedSummarySchema, text);
}

export function parseSettings(text: string): ValidationResult<Settings> {
  const result = parseRecord(storedSettingsSchema, text);
  return result.value ? { value: v.parse(settingsSchema, result.value), reason: null } : result;
}

export function parseDraft(text: string): ValidationResult<{ text: string }> {
  return parseRecord(storedDraftSchema, text);
}

/** `text` up to the brace that closes its first object, or all of `text` if there is none. */
function sliceFirstObject(text: string): string {
  let depth = 0;
  for (const match of text.matchAll(STRING_OR_BRACE_PATTERN)) {
    if (match[0] === '{') depth += 1;
    if (match[0] === '}') depth -= 1;
    if (depth === 0) return text.slice(0, match.index + 1);
  }
  return text;
}

/**
 * The valid entries of a log that `parseLog` rejects, which need not be valid JSON. Returns null for
 * a newer format version, whose fields may have another meaning.
 */
export function recoverLogEntries(text: string): LogEntry[] | null {
  if (Number(VERSION_PATTERN.exec(text)?.[1]) > FORMAT_VERSION) return null;
  return text
    .split(ENTRY_START_PATTERN)
    .flatMap((fragment) => parseRecord(logSchema.item, sliceFirstObject(fragment)).value ?? []);
}
