import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, Services } from '@/services/types';

/** iOS can report 0 once while its audio session activates. */
const MUTED_READING_COUNT = 2;

export interface DeviceState {
  volume: number | null;
  isMuted: boolean;
  isPlaybackStalled: boolean;
  /** Null until the system has answered. */
  notificationPermission: NotificationPermission | null;
  readVolume(): void;
  setPlaybackStalled(isPlaybackStalled: boolean): void;
  readNotificationPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

export function createDeviceStore(services: Services): StoreApi<DeviceState> {
  let zeroReadingCount = 0;
  return createStore<DeviceState>((set) => ({
    volume: null,
    isMuted: false,
    isPlaybackStalled: false,
    notificationPermission: null,
    readVolume() {
      const volume = services.volume.getOutputVolume();
      zeroReadingCount = volume === 0 ? zeroReadingCount + 1 : 0;
      set({ volume, isMuted: zeroReadingCount >= MUTED_READING_COUNT });
    },
    setPlaybackStalled: (isPlaybackStalled) => set({ isPlaybackStalled }),
    async readNotificationPermission() {
      set({ notificationPermission: await services.notifications.getPermission() });
    },
    async requestNotificationPermission() {
      set({ notificationPermission: await services.notifications.requestPermission() });
    },
  }));
}
