import { requireNativeModule } from 'expo';

/** The native module in modules/device-support. */
export interface DeviceSupportModule {
  /** Media volume from 0 to 1. */
  getOutputVolume(): number;
  isOutputExternal(): boolean;
  /** Includes the time spent asleep. */
  getTimeSinceBootMs(): number;
  getBootId(): string | null;
  /** Android only: iOS has no such permission. */
  canScheduleExactAlarms?(): boolean;
  /** iOS only: Android's backup rules are in its manifest. `path` is relative to Documents. */
  excludeFromBackup?(path: string): Promise<void>;
}

export function getDeviceSupport(): DeviceSupportModule {
  return requireNativeModule<DeviceSupportModule>('DeviceSupport');
}
