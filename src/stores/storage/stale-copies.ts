// The active area takes precedence at launch. If a session's keys cannot be removed from it, a marker
// in the settings area says that they are out of date. A launch opens that area in any case.
import type { Storage } from '@/services/types';

import { hasLog, removeSessionKeys } from './session-records';

const getMarkerKey = (id: string): string => `stale:${id}`;

export function isActiveCopyStale(storage: Storage, id: string): boolean {
  try {
    return storage.openArea('settings').getString(getMarkerKey(id)) !== undefined;
  } catch (error) {
    // A session that has never ended has no newer copy, and must resume without the settings area.
    if (hasLog(storage.openArea('history'), id)) throw error;
    return false;
  }
}

export function clearStaleMarker(storage: Storage, id: string): void {
  if (isActiveCopyStale(storage, id)) storage.openArea('settings').remove(getMarkerKey(id));
}

/** Throws only if the active copy can be neither removed nor marked. */
export function discardActiveCopy(storage: Storage, id: string): void {
  try {
    removeSessionKeys(storage.openArea('active'), id);
  } catch {
    if (!isActiveCopyStale(storage, id)) storage.openArea('settings').set(getMarkerKey(id), '1');
    return;
  }
  try {
    clearStaleMarker(storage, id);
  } catch {
    // A marker without a copy has no effect, and reopening the session clears it.
  }
}
