import type { Content } from '@/lib/protocols/load-content';
import { createRuleContext } from '@/lib/rules/context';
import { projectTimerStates } from '@/lib/rules/timer-states';
import { projectSession, type SessionRecord } from '@/lib/session/record';
import { serializeRecord } from '@/lib/storage-format';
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

export function hasLog(area: KeyValueStore, id: string): boolean {
  return readLogText(area, id) !== undefined;
}

/** The log is written first and removed last, since it alone is enough to open the session. */
export function writeSessionKeys(
  area: KeyValueStore,
  record: SessionRecord,
  content: Content,
): void {
  const { id, log, state } = record;
  // No setting changes a stored timer.
  const context = createRuleContext(
    record,
    { content, settings: DEFAULT_SETTINGS },
    state.lastActivityAtMs,
  );
  area.set(`log:${id}`, serializeRecord({ entries: log }));
  area.set(`session:${id}`, serializeRecord(projectSession(record)));
  area.set(
    `timers:${id}`,
    serializeRecord({ timers: context ? projectTimerStates(id, context) : [] }),
  );
}

export function removeSessionKeys(area: KeyValueStore, id: string): void {
  area.remove(`timers:${id}`);
  area.remove(`session:${id}`);
  area.remove(`log:${id}`);
}
