import type { Content } from '@/lib/protocols/load-content';
import { projectTimerStates } from '@/lib/rules/timer-states';
import { createMetadata, projectSession, type SessionRecord } from '@/lib/session/record';
import { parseSession, serializeRecord } from '@/lib/storage-format';
import type { SessionMetadata } from '@/models/session';
import { DEFAULT_SETTINGS } from '@/models/settings';
import type { KeyValueStore } from '@/services/types';

const SESSION_ID_PATTERN = /^(?:log|session):(.+)$/;

export function listSessionIds(area: KeyValueStore): string[] {
  return [...new Set(area.getAllKeys().flatMap((key) => SESSION_ID_PATTERN.exec(key)?.[1] ?? []))];
}

export function readLogText(area: KeyValueStore, id: string): string | undefined {
  return area.getString(`log:${id}`);
}

export function readSessionText(area: KeyValueStore, id: string): string | undefined {
  return area.getString(`session:${id}`);
}

/** A session record is missing after a kill that followed the first log write. */
export function parseMetadata(sessionText: string | undefined): SessionMetadata {
  const defaults = createMetadata(DEFAULT_SETTINGS.metronomeBpm);
  if (sessionText === undefined) return defaults;
  const session = parseSession(sessionText);
  if (!session) return { ...defaults, unreadableRecord: sessionText };
  const { note, metronome, checklist, unreadableRecord } = session;
  return { note, metronome, checklist, unreadableRecord };
}

/** The log is written first and removed last, since it alone is enough to open the session. */
export function writeSessionKeys(
  area: KeyValueStore,
  record: SessionRecord,
  content: Content,
): void {
  const { id, log, state } = record;
  const protocol = content.protocols[state.protocolId];
  area.set(`log:${id}`, serializeRecord({ entries: log }));
  area.set(`session:${id}`, serializeRecord(projectSession(record)));
  area.set(
    `timers:${id}`,
    serializeRecord({ timers: protocol ? projectTimerStates(id, state, protocol) : [] }),
  );
}

export function removeSessionKeys(area: KeyValueStore, id: string): void {
  area.remove(`timers:${id}`);
  area.remove(`session:${id}`);
  area.remove(`log:${id}`);
}
