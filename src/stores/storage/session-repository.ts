import type { Content } from '@/lib/protocols/load-content';
import { createRecord, projectSession, type SessionRecord } from '@/lib/session/record';
import { parseLog, parseSession } from '@/lib/storage-format';
import type { Session } from '@/models/session';
import type { Storage, StorageArea } from '@/services/types';

import {
  listSessionIds,
  parseMetadata,
  readLogText,
  readSessionText,
  removeSessionKeys,
  writeSessionKeys,
} from './session-records';
import type { StorageState } from './store';

export type ReadResult =
  { status: 'found'; record: SessionRecord } | { status: 'missing' } | { status: 'unreadable' };

/** `session` is null for a record that failed validation. */
export interface HistoryItem {
  id: string;
  session: Session | null;
}

/** Reads throw while storage is unavailable. Writes never throw: they are retried. */
export interface SessionRepository {
  readActiveArea(): ReadResult[];
  readSession(id: string): ReadResult;
  readHistory(): HistoryItem[];
  /** The ended sessions that are waiting for a retry. */
  listUnsavedItems(): HistoryItem[];
  saveSession(record: SessionRecord): void;
  deleteSession(id: string): void;
}

export function createSessionRepository(
  storage: Storage,
  runJob: StorageState['runJob'],
  content: Content,
): SessionRepository {
  /** Changes that storage does not hold yet. Null is a deletion. */
  const unsavedById = new Map<string, SessionRecord | null>();
  /** The area in which each session was last read or completely written. */
  const areaById = new Map<string, StorageArea>();

  function readFromArea(areaName: StorageArea, id: string): ReadResult {
    const area = storage.openArea(areaName);
    const logText = readLogText(area, id);
    const sessionText = readSessionText(area, id);
    if (logText === undefined && sessionText === undefined) return { status: 'missing' };
    const log = parseLog(logText ?? '');
    if (!log) return { status: 'unreadable' };
    areaById.set(id, areaName);
    // After a kill during a move between the areas, the session record is in history only.
    const metadata = parseMetadata(sessionText ?? readSessionText(storage.openArea('history'), id));
    return { status: 'found', record: createRecord(id, log, metadata) };
  }

  /**
   * Every change goes to the active area first, even a correction in History. That area wins at
   * launch, which completes a change that a kill interrupted.
   */
  function writeSession(record: SessionRecord): void {
    const { id } = record;
    const isEnded = record.state.endedAtMs !== null;
    writeSessionKeys(storage.openArea('active'), record, content);
    if (isEnded) {
      writeSessionKeys(storage.openArea('history'), record, content);
      removeSessionKeys(storage.openArea('active'), id);
    } else if (areaById.get(id) === 'history') {
      removeSessionKeys(storage.openArea('history'), id);
    }
    areaById.set(id, isEnded ? 'history' : 'active');
  }

  function runChange(id: string, record: SessionRecord | null, write: () => void): void {
    unsavedById.set(id, record);
    runJob(`session:${id}`, () => {
      write();
      unsavedById.delete(id);
    });
  }

  function listSavedIds(areaName: StorageArea): string[] {
    return listSessionIds(storage.openArea(areaName)).filter((id) => !unsavedById.has(id));
  }

  function readHistoryItem(id: string): HistoryItem {
    const session = parseSession(readSessionText(storage.openArea('history'), id) ?? '');
    if (session) return { id, session };
    const result = readFromArea('history', id);
    return { id, session: result.status === 'found' ? projectSession(result.record) : null };
  }

  function listUnsavedItems(): HistoryItem[] {
    return [...unsavedById].flatMap(([id, record]) =>
      record && record.state.endedAtMs !== null ? { id, session: projectSession(record) } : [],
    );
  }

  return {
    readActiveArea: () => listSavedIds('active').map((id) => readFromArea('active', id)),
    readSession(id) {
      const unsaved = unsavedById.get(id);
      if (unsaved !== undefined)
        return unsaved ? { status: 'found', record: unsaved } : { status: 'missing' };
      const result = readFromArea('active', id);
      return result.status === 'missing' ? readFromArea('history', id) : result;
    },
    readHistory() {
      const activeIds = listSavedIds('active');
      const unreadableItems = activeIds
        .filter((id) => !areaById.has(id) && readFromArea('active', id).status === 'unreadable')
        .map((id) => ({ id, session: null }));
      const archivedIds = listSavedIds('history').filter((id) => !activeIds.includes(id));
      return [...listUnsavedItems(), ...unreadableItems, ...archivedIds.map(readHistoryItem)];
    },
    listUnsavedItems,
    saveSession: (record) => runChange(record.id, record, () => writeSession(record)),
    deleteSession: (id) =>
      runChange(id, null, () => {
        removeSessionKeys(storage.openArea('active'), id);
        removeSessionKeys(storage.openArea('history'), id);
        areaById.delete(id);
      }),
  };
}
