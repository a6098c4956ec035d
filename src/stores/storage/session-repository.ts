import type { Content } from '@/lib/protocols/load-content';
import type { HistoryItem } from '@/lib/report/history-rows';
import type { SessionRecord } from '@/lib/session/record';
import type { Storage } from '@/services/types';

import {
  createDamagedItem,
  readFromArea,
  readHistoryItem,
  type ReadResult,
} from './session-reader';
import { listSessionIds, removeSessionKeys, writeSessionKeys } from './session-records';
import { clearStaleMarker, discardActiveCopy, isActiveCopyStale } from './stale-copies';
import type { StorageState } from './store';

export type { ReadResult };

/**
 * `readActiveArea` and `readSession` throw while storage is unavailable. Writes never throw: they are
 * retried, and call `onStored` once they succeed.
 */
export interface SessionRepository {
  readActiveArea(): ReadResult[];
  readSession(id: string): ReadResult;
  /** Omits the sessions with a pending write. `isIncomplete` is true if an area was unavailable. */
  readHistory(): { items: HistoryItem[]; isIncomplete: boolean };
  hasPendingWrite(id: string): boolean;
  saveSession(record: SessionRecord, onStored: () => void): void;
  deleteSession(id: string, onStored: () => void): void;
}

interface RepositoryDependencies {
  storage: Storage;
  content: Content;
  runJob: StorageState['runJob'];
  deleteDrafts(sessionId: string): void;
}

export function createSessionRepository({
  storage,
  content,
  runJob,
  deleteDrafts,
}: RepositoryDependencies): SessionRepository {
  /** Changes that storage does not hold yet. Null is a deletion. */
  const unsavedById = new Map<string, SessionRecord | null>();
  /** The sessions that may have a copy in the history area, which reopening must remove. */
  const archivedIds = new Set<string>();

  function writeOpenSession(record: SessionRecord): void {
    writeSessionKeys(storage.openArea('active'), record, content);
    if (!archivedIds.has(record.id)) return;
    clearStaleMarker(storage, record.id);
    removeSessionKeys(storage.openArea('history'), record.id);
    archivedIds.delete(record.id);
  }

  /** The active area is written first, so that a launch completes a change that a kill interrupted. */
  function writeEndedSession(record: SessionRecord): void {
    try {
      writeSessionKeys(storage.openArea('active'), record, content);
    } catch {
      // The history area is a separate instance, and may still accept the session.
    }
    archivedIds.add(record.id);
    writeSessionKeys(storage.openArea('history'), record, content);
    discardActiveCopy(storage, record.id);
  }

  function runWrite(
    id: string,
    record: SessionRecord | null,
    write: () => void,
    onStored: () => void,
  ): void {
    unsavedById.set(id, record);
    runJob(`session:${id}`, () => {
      write();
      unsavedById.delete(id);
      onStored();
    });
  }

  /** Also removes the stale copies, if the active area accepts that. */
  function listActiveIds(): string[] {
    const ids = listSessionIds(storage.openArea('active')).filter((id) => !unsavedById.has(id));
    const staleIds = ids.filter((id) => isActiveCopyStale(storage, id));
    for (const id of staleIds) discardActiveCopy(storage, id);
    return ids.filter((id) => !staleIds.includes(id));
  }

  function readActiveCopy(id: string): ReadResult {
    if (isActiveCopyStale(storage, id)) return { status: 'missing' };
    return readFromArea(storage, 'active', id);
  }

  function readArchivedCopy(id: string): ReadResult {
    const result = readFromArea(storage, 'history', id);
    if (result.status === 'found') archivedIds.add(id);
    return result;
  }

  function readSession(id: string): ReadResult {
    const unsaved = unsavedById.get(id);
    if (unsaved) return { status: 'found', record: unsaved };
    if (unsaved === null) return { status: 'missing' };
    let activeResult: ReadResult;
    try {
      activeResult = readActiveCopy(id);
    } catch (error) {
      const result = readArchivedCopy(id);
      if (result.status === 'missing') throw error;
      return result;
    }
    return activeResult.status === 'missing' ? readArchivedCopy(id) : activeResult;
  }

  function readHistory(): ReturnType<SessionRepository['readHistory']> {
    const items: HistoryItem[] = [];
    const skippedIds = new Set(unsavedById.keys());
    let isIncomplete = false;
    try {
      for (const id of listActiveIds()) {
        const result = readFromArea(storage, 'active', id);
        if (result.status === 'unreadable') items.push(createDamagedItem(id, result.damaged));
        skippedIds.add(id);
      }
    } catch {
      isIncomplete = true;
    }
    try {
      for (const id of listSessionIds(storage.openArea('history'))) {
        if (!skippedIds.has(id)) items.push(readHistoryItem(storage, id));
      }
    } catch {
      isIncomplete = true;
    }
    return { items, isIncomplete };
  }

  return {
    readActiveArea: () => listActiveIds().map((id) => readFromArea(storage, 'active', id)),
    readSession,
    readHistory,
    hasPendingWrite: (id) => unsavedById.has(id),
    saveSession(record, onStored) {
      const writeSession = record.state.endedAtMs === null ? writeOpenSession : writeEndedSession;
      runWrite(record.id, record, () => writeSession(record), onStored);
    },
    deleteSession(id, onStored) {
      const removeSession = (): void => {
        deleteDrafts(id);
        discardActiveCopy(storage, id);
        removeSessionKeys(storage.openArea('history'), id);
      };
      runWrite(id, null, removeSession, onStored);
    },
  };
}
