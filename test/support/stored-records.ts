import { parseLog } from '@/lib/storage-format';

import type { FakeStorage } from './fake-storage';

export function getSessionKeys({ areas }: FakeStorage) {
  return [...areas.active.keys(), ...areas.history.keys()];
}

/** Every stored log: the active one first. */
export function getStoredLogs({ areas }: FakeStorage) {
  return [...areas.active, ...areas.history]
    .filter(([key]) => key.startsWith('log:'))
    .map(([, text]) => parseLog(text).value!.entries);
}

/** The text of each stored entry that is not struck out, in recorded order. */
export function getStoredTexts(storage: FakeStorage) {
  return getStoredLogs(storage)
    .flat()
    .filter(({ undone }) => !undone)
    .map(({ text }) => text);
}
