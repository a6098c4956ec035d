import { type DeviceSupportModule, getDeviceSupport } from '@/services/device-support';

/** Gives the native module only `functions`. The test file must mock '@/services/device-support'. */
export function mockDeviceSupport(functions: Partial<DeviceSupportModule>) {
  jest.mocked(getDeviceSupport).mockReturnValue(functions as DeviceSupportModule);
}
