import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Storage } from '@/services/types';
import { readDrafts, writeDraft } from '@/stores/storage/draft-records';
import type { StorageState } from '@/stores/storage/store';

/** Text that has been typed and not saved as a note. Each change is stored. */
export interface DraftsState {
  textByKey: Record<string, string | undefined>;
  loadDrafts(): void;
  /** Removes the draft if `text` is undefined. */
  setDraft(key: string, text: string | undefined): void;
  /** Throws if storage fails, so that the session's deletion is retried as a whole. */
  deleteSessionDrafts(sessionId: string): void;
}

export function getEntryDraftKey(sessionId: string): string {
  return `entry:${sessionId}`;
}

export function getNoteDraftKey(sessionId: string): string {
  return `note:${sessionId}`;
}

export function createDraftsStore(
  storage: Storage,
  runJob: StorageState['runJob'],
): StoreApi<DraftsState> {
  return createStore<DraftsState>((set, get) => {
    function setText(key: string, text: string | undefined): void {
      set({ textByKey: { ...get().textByKey, [key]: text } });
    }

    return {
      textByKey: {},
      loadDrafts() {
        // Text that was typed before a retry succeeds is newer than the stored text.
        runJob('drafts', () => set({ textByKey: { ...readDrafts(storage), ...get().textByKey } }));
      },
      setDraft(key, text) {
        setText(key, text);
        runJob(`draft:${key}`, () => writeDraft(storage, key, get().textByKey[key]));
      },
      deleteSessionDrafts(sessionId) {
        for (const key of [getEntryDraftKey(sessionId), getNoteDraftKey(sessionId)]) {
          setText(key, undefined);
          writeDraft(storage, key, undefined);
        }
      },
    };
  });
}
