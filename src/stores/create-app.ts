import type { StoreApi } from 'zustand/vanilla';

import { type Content, loadContent, type ProtocolFiles } from '@/lib/protocols/load-content';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';
import { logFailure } from '@/services/log-failure';
import type { Services } from '@/services/types';

import { createDeviceStore, type DeviceState } from './device/store';
import { createDraftsStore, type DraftsState } from './drafts/store';
import { createHistoryStore, type HistoryState } from './history/store';
import { createSessionStore } from './session/store';
import type { SessionStoreState } from './session/types';
import { createSettingsStore, type SettingsState } from './settings/store';
import { createSessionRepository } from './storage/session-repository';
import { createStorageStore, type StorageState } from './storage/store';
import { createToastStore, type ToastState } from './toast/store';

export interface App {
  services: Services;
  content: Content;
  deviceStore: StoreApi<DeviceState>;
  draftsStore: StoreApi<DraftsState>;
  historyStore: StoreApi<HistoryState>;
  sessionStore: StoreApi<SessionStoreState>;
  settingsStore: StoreApi<SettingsState>;
  storageStore: StoreApi<StorageState>;
  toastStore: StoreApi<ToastState>;
}

/** One launch: validates the protocols, then reads the settings, the drafts and the active session only. */
export function createApp(
  services: Services,
  protocolFiles: ProtocolFiles = BUNDLED_PROTOCOL_FILES,
): App {
  const content = loadContent(protocolFiles);
  for (const [fileName, errors] of Object.entries(content.errors)) {
    if (errors.length > 0) logFailure(`Validating ${fileName}.json`, errors.join('\n'));
  }
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const storageStore = createStorageStore(services.clock, () => showToast('saveFailed'));
  const { runJob } = storageStore.getState();
  const draftsStore = createDraftsStore(services.storage, runJob);
  const repository = createSessionRepository({
    storage: services.storage,
    content,
    runJob,
    deleteDrafts: draftsStore.getState().deleteSessionDrafts,
  });
  const historyStore = createHistoryStore(repository, () => {
    // The deleted record may be the unreadable session that the Run tab reports.
    const { hasUnreadableSession, loadActiveSession } = sessionStore.getState();
    if (hasUnreadableSession) loadActiveSession();
  });
  const settingsStore = createSettingsStore({
    storage: services.storage,
    runJob,
    onUnreadable: () => showToast('settingsUnreadable'),
  });
  const sessionStore = createSessionStore({
    services,
    content,
    runJob,
    getSettings: () => settingsStore.getState().settings,
    readActiveArea: repository.readActiveArea,
    saveSession: historyStore.getState().saveSession,
  });

  settingsStore.getState().loadSettings();
  draftsStore.getState().loadDrafts();
  sessionStore.getState().loadActiveSession();
  return {
    services,
    content,
    deviceStore: createDeviceStore(services),
    draftsStore,
    historyStore,
    sessionStore,
    settingsStore,
    storageStore,
    toastStore,
  };
}
