import { createStore, type StoreApi } from 'zustand/vanilla';

import { type HistoryItem, sortHistoryItems } from '@/lib/report/history-rows';
import { getRecordIdentity, type SessionIdentity } from '@/lib/report/session-identity';
import { projectSession, type SessionRecord } from '@/lib/session/record';
import { createDamagedItem } from '@/stores/storage/session-reader';
import type { ReadResult, SessionRepository } from '@/stores/storage/session-repository';

type OpenResult = ReadResult | { status: 'unavailable' };

export interface HistoryState {
  /** In the order of `sortHistoryItems`. Null until History is first opened. */
  items: HistoryItem[] | null;
  /** True if a storage area could not be read, so that `items` may lack sessions. */
  isIncomplete: boolean;
  /** Reads the session records only. `validateNextLog` finds the damaged logs afterward. */
  loadItems(): void;
  /** Validates the newest log that has not been validated since the listing. False if none is left. */
  validateNextLog(): boolean;
  openSession(id: string): OpenResult;
  /** Saves a session in either state. Only an ended one is listed. */
  saveSession(record: SessionRecord): void;
  /** Returns false if the deletion awaits a retry. */
  deleteSession(id: string): boolean;
}

function getIdentity(result: OpenResult): SessionIdentity | null {
  if (result.status === 'found') return getRecordIdentity(result.record);
  return result.status === 'unreadable' ? (result.damaged?.identity ?? null) : null;
}

export function createHistoryStore(
  repository: SessionRepository,
  onDeleted: () => void,
): StoreApi<HistoryState> {
  /** The items whose write awaits a retry, which `readHistory` omits. */
  const pendingItemsById = new Map<string, HistoryItem>();
  /** Oldest first. */
  let unvalidatedIds: string[] = [];

  return createStore<HistoryState>((set, get) => {
    function replaceItem(id: string, item: HistoryItem | null): void {
      if (item && repository.hasPendingWrite(id)) pendingItemsById.set(id, item);
      else pendingItemsById.delete(id);

      const { items } = get();
      if (!items) return;
      const otherItems = items.filter((other) => other.id !== id);
      if (item) set({ items: sortHistoryItems([item, ...otherItems]) });
      else if (otherItems.length < items.length) set({ items: otherItems });
    }

    function listRecord(record: SessionRecord, status: 'saved' | 'unsaved'): void {
      const { id, state } = record;
      const isEnded = state.endedAtMs !== null;
      replaceItem(id, isEnded ? { id, status, session: projectSession(record) } : null);
    }

    /** True for a session record that was stored without the field. */
    function lacksFirstRhythm(id: string): boolean {
      const item = get().items?.find((other) => other.id === id);
      return item?.status === 'saved' && item.session.firstRhythm === undefined;
    }

    return {
      items: null,
      isIncomplete: false,
      loadItems() {
        if (get().items && !get().isIncomplete) return;
        const { items: storedItems, isIncomplete } = repository.readHistory();
        const items = sortHistoryItems([...pendingItemsById.values(), ...storedItems]);
        unvalidatedIds = items
          .filter(({ status }) => status === 'saved')
          .map(({ id }) => id)
          .reverse();
        set({ items, isIncomplete });
      },
      validateNextLog() {
        const id = unvalidatedIds.pop();
        if (id === undefined) return false;
        const result = get().openSession(id);
        if (result.status === 'unreadable') replaceItem(id, createDamagedItem(id, result.damaged));
        if (result.status === 'unavailable') set({ isIncomplete: true });
        if (result.status === 'found' && lacksFirstRhythm(id)) listRecord(result.record, 'saved');
        return true;
      },
      openSession(id) {
        try {
          return repository.readSession(id);
        } catch {
          return { status: 'unavailable' };
        }
      },
      saveSession(record) {
        repository.saveSession(record, () => listRecord(record, 'saved'));
        if (repository.hasPendingWrite(record.id)) listRecord(record, 'unsaved');
      },
      deleteSession(id) {
        const identity = getIdentity(get().openSession(id));
        repository.deleteSession(id, () => {
          replaceItem(id, null);
          onDeleted();
        });
        if (!repository.hasPendingWrite(id)) return true;
        replaceItem(id, { id, status: 'undeleted', session: null, identity });
        return false;
      },
    };
  });
}
