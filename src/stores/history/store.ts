import { createStore, type StoreApi } from 'zustand/vanilla';

import { projectSession, type SessionRecord } from '@/lib/session/record';
import type {
  HistoryItem,
  ReadResult,
  SessionRepository,
} from '@/stores/storage/session-repository';

type OpenResult = ReadResult | { status: 'unavailable' };

export interface HistoryState {
  /** Newest first, with unreadable records on top. Null until History is first opened. */
  items: HistoryItem[] | null;
  /** True if storage could not be read, so that `items` holds only what is in memory. */
  isIncomplete: boolean;
  loadItems(): void;
  openSession(id: string): OpenResult;
  /** Saves a session in either state. Only an ended one is listed. */
  saveSession(record: SessionRecord): void;
  deleteSession(id: string): void;
}

function sortItems(items: HistoryItem[]): HistoryItem[] {
  const getSortTimeMs = ({ session }: HistoryItem): number =>
    session ? Date.parse(session.startedAt) : Number.MAX_SAFE_INTEGER;
  return items
    .map((item) => ({ item, timeMs: getSortTimeMs(item) }))
    .sort((left, right) => right.timeMs - left.timeMs)
    .map(({ item }) => item);
}

export function createHistoryStore(
  repository: SessionRepository,
  onDeleted: () => void,
): StoreApi<HistoryState> {
  return createStore<HistoryState>((set, get) => {
    function replaceItem(id: string, item: HistoryItem | null): void {
      const { items } = get();
      if (!items) return;
      const otherItems = items.filter((other) => other.id !== id);
      if (item) set({ items: sortItems([item, ...otherItems]) });
      else if (otherItems.length < items.length) set({ items: otherItems });
    }

    return {
      items: null,
      isIncomplete: false,
      loadItems() {
        if (get().items && !get().isIncomplete) return;
        try {
          set({ items: sortItems(repository.readHistory()), isIncomplete: false });
        } catch {
          set({ items: sortItems(repository.listUnsavedItems()), isIncomplete: true });
        }
      },
      openSession(id) {
        try {
          return repository.readSession(id);
        } catch {
          return { status: 'unavailable' };
        }
      },
      saveSession(record) {
        repository.saveSession(record);
        const isEnded = record.state.endedAtMs !== null;
        replaceItem(record.id, isEnded ? { id: record.id, session: projectSession(record) } : null);
      },
      deleteSession(id) {
        repository.deleteSession(id);
        replaceItem(id, null);
        onDeleted();
      },
    };
  });
}
