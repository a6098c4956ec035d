import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission, Services } from '@/services/types';

/** iOS can report 0 once while its audio session activates. */
const MUTED_READING_COUNT = 2;

export interface DeviceState {
  volume: number | null;
  isMuted: boolean;
  isOutputExternal: boolean;
  isPlaybackStalled: boolean;
  /** True from a failed utterance of this session until one starts. */
  isSpeechFailing: boolean;
  /** Null until the system has answered. */
  notificationPermission: NotificationPermission | null;
  canScheduleExactAlarms: boolean;
  /** Reads the volume and the output route. */
  readAudioOutput(): void;
  setPlaybackStalled(isPlaybackStalled: boolean): void;
  setSpeechFailing(isSpeechFailing: boolean): void;
  /** Also reads the exact alarm permission. */
  readNotificationPermission(): Promise<void>;
  requestNotificationPermission(): Promise<void>;
}

/** False if sound is known not to reach the phone's speaker. */
export function isSoundAudible(device: DeviceState): boolean {
  return !device.isMuted && !device.isOutputExternal && !device.isPlaybackStalled;
}

export function createDeviceStore(services: Services): StoreApi<DeviceState> {
  let zeroReadingCount = 0;
  return createStore<DeviceState>((set) => ({
    volume: null,
    isMuted: false,
    isOutputExternal: false,
    isPlaybackStalled: false,
    isSpeechFailing: false,
    notificationPermission: null,
    canScheduleExactAlarms: true,
    readAudioOutput() {
      const volume = services.volume.getOutputVolume();
      zeroReadingCount = volume === 0 ? zeroReadingCount + 1 : 0;
      set({
        volume,
        isMuted: zeroReadingCount >= MUTED_READING_COUNT,
        isOutputExternal: services.volume.isOutputExternal(),
      });
    },
    setPlaybackStalled: (isPlaybackStalled) => set({ isPlaybackStalled }),
    setSpeechFailing: (isSpeechFailing) => set({ isSpeechFailing }),
    async readNotificationPermission() {
      set({
        notificationPermission: await services.notifications.getPermission(),
        canScheduleExactAlarms: services.notifications.canScheduleExactAlarms(),
      });
    },
    async requestNotificationPermission() {
      set({ notificationPermission: await services.notifications.requestPermission() });
    },
  }));
}
