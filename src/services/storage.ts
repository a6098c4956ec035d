import { createMMKV } from 'react-native-mmkv';

import { getDeviceSupport } from './device-support';
import { logFailure } from './log-failure';
import type { KeyValueStore, Storage, StorageArea } from './types';

/** Where react-native-mmkv keeps every instance on iOS, relative to Documents. */
const MMKV_DIRECTORY = 'mmkv';

function openInstance(area: StorageArea): KeyValueStore {
  // The default strategy discards the whole instance when one byte is corrupt.
  const instance = createMMKV({ id: area, recoveryStrategy: 'recover-on-error' });
  // The directory exists only after createMMKV.
  getDeviceSupport()
    .excludeFromBackup?.(MMKV_DIRECTORY)
    .catch((error: unknown) => logFailure('Excluding storage from backup', error));
  return instance;
}

/** One MMKV instance per area, so that an interrupted write to one cannot corrupt another. */
export function createStorage(): Storage {
  const instances: Partial<Record<StorageArea, KeyValueStore>> = {};
  return { openArea: (area) => (instances[area] ??= openInstance(area)) };
}
