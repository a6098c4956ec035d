import { requireOptionalNativeModule } from 'expo';

/** The native module in modules/device-support. */
interface DeviceSupportModule {
  /** Media volume from 0 to 1. */
  getOutputVolume(): number;
  /** iOS only: Android's backup rules are in its manifest. `path` is relative to Documents. */
  excludeFromBackup?(path: string): Promise<void>;
}

/** Returns null in a build that excludes the module from autolinking. */
export function getDeviceSupport(): DeviceSupportModule | null {
  return requireOptionalNativeModule<DeviceSupportModule>('DeviceSupport');
}
