import { createStore, type StoreApi } from 'zustand/vanilla';

import { parseSettings, serializeRecord } from '@/lib/storage-format';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';
import type { Storage } from '@/services/types';
import type { StorageState } from '@/stores/storage/store';
import { validateRecord } from '@/stores/storage/validate-record';

const SETTINGS_KEY = 'settings';
const UNREADABLE_SETTINGS_KEY = 'settings:unreadable';

export interface SettingsState {
  settings: Settings;
  loadSettings(): void;
  updateSettings(changes: Partial<Settings>): void;
}

interface SettingsDependencies {
  storage: Storage;
  runJob: StorageState['runJob'];
  onUnreadable(): void;
}

export function createSettingsStore({
  storage,
  runJob,
  onUnreadable,
}: SettingsDependencies): StoreApi<SettingsState> {
  /** Separate from `settings`, so that defaults never overwrite settings that could not be read at launch. */
  let unsavedChanges: Partial<Settings> | null = null;

  return createStore<SettingsState>((set, get) => {
    function syncSettings(): void {
      const area = storage.openArea('settings');
      const text = area.getString(SETTINGS_KEY);
      const stored =
        text === undefined ? DEFAULT_SETTINGS : validateRecord(SETTINGS_KEY, text, parseSettings);
      if (!stored && text !== undefined) area.set(UNREADABLE_SETTINGS_KEY, text);

      const settings = { ...(stored ?? DEFAULT_SETTINGS), ...unsavedChanges };
      if (unsavedChanges || !stored) area.set(SETTINGS_KEY, serializeRecord(settings));
      unsavedChanges = null;
      set({ settings });
      if (!stored) onUnreadable();
    }

    return {
      settings: DEFAULT_SETTINGS,
      loadSettings: () => runJob(SETTINGS_KEY, syncSettings),
      updateSettings(changes) {
        unsavedChanges = { ...unsavedChanges, ...changes };
        set({ settings: { ...get().settings, ...changes } });
        runJob(SETTINGS_KEY, syncSettings);
      },
    };
  });
}
