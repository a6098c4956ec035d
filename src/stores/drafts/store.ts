import { createStore, type StoreApi } from 'zustand/vanilla';

/** Text that has been typed and not saved. It outlives the sheet in which it was typed. */
export interface DraftsState {
  textByKey: Record<string, string | undefined>;
  setDraft(key: string, text: string | undefined): void;
}

export function getEntryDraftKey(sessionId: string): string {
  return `entry:${sessionId}`;
}

export function getNoteDraftKey(sessionId: string): string {
  return `note:${sessionId}`;
}

export function createDraftsStore(): StoreApi<DraftsState> {
  return createStore<DraftsState>((set) => ({
    textByKey: {},
    setDraft: (key, text) => set(({ textByKey }) => ({ textByKey: { ...textByKey, [key]: text } })),
  }));
}
