import { z } from 'zod';

import { type LogEntry, logSchema } from '@/models/log-entry';
import { type Session, sessionSchema, type TimerState } from '@/models/session';
import { type Settings, settingsSchema } from '@/models/settings';

/** Raise this, with a migration, whenever an earlier release's records would not validate. */
const FORMAT_VERSION = 1;

const versionField = { formatVersion: z.literal(FORMAT_VERSION) };
const storedLogSchema = z.object({ ...versionField, entries: logSchema });
const storedSessionSchema = sessionSchema.extend(versionField);
const storedSettingsSchema = settingsSchema.extend(versionField);

/** Returns null for text that is corrupt, truncated or of another format version. */
function parseRecord<Value>(schema: z.ZodType<Value>, text: string): Value | null {
  try {
    return schema.safeParse(JSON.parse(text)).data ?? null;
  } catch {
    return null;
  }
}

export function serializeRecord(
  record: Session | Settings | { entries: LogEntry[] } | { timers: TimerState[] },
): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, ...record });
}

export function parseLog(text: string): LogEntry[] | null {
  return parseRecord(storedLogSchema, text)?.entries ?? null;
}

export function parseSession(text: string): Session | null {
  return parseRecord(storedSessionSchema, text);
}

export function parseSettings(text: string): Settings | null {
  const stored = parseRecord(storedSettingsSchema, text);
  return stored && settingsSchema.parse(stored);
}
