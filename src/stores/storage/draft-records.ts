// Drafts are in the settings area, since they are read at launch and outlast a session's move to history.
import { parseDraft, serializeRecord } from '@/lib/storage-format';
import type { Storage } from '@/services/types';

import { validateRecord } from './validate-record';

const DRAFT_KEY_PREFIX = 'draft:';

export function readDrafts(storage: Storage): Record<string, string | undefined> {
  const area = storage.openArea('settings');
  const keys = area.getAllKeys().filter((key) => key.startsWith(DRAFT_KEY_PREFIX));
  return Object.fromEntries(
    keys.map((key) => [
      key.slice(DRAFT_KEY_PREFIX.length),
      validateRecord(key, area.getString(key) ?? '', parseDraft)?.text,
    ]),
  );
}

/** Removes the draft if `text` is undefined. */
export function writeDraft(storage: Storage, draftKey: string, text: string | undefined): void {
  const area = storage.openArea('settings');
  const key = DRAFT_KEY_PREFIX + draftKey;
  if (text !== undefined) area.set(key, serializeRecord({ text }));
  else if (area.getString(key) !== undefined) area.remove(key);
}
