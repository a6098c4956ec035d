import { getDeviceSupport } from '@/services/device-support';
import { createVolume } from '@/services/volume';

jest.mock('@/services/device-support');
jest.mock('@/services/log-failure');

it.each([0, 0.5])('returns a media volume of %d', (volume) => {
  jest.mocked(getDeviceSupport).mockReturnValue({ getOutputVolume: () => volume });

  expect(createVolume().getOutputVolume()).toBe(volume);
});

it('returns null without the native module', () => {
  jest.mocked(getDeviceSupport).mockReturnValue(null);

  expect(createVolume().getOutputVolume()).toBeNull();
});

it('returns null when the native module throws', () => {
  jest.mocked(getDeviceSupport).mockReturnValue({
    getOutputVolume() {
      throw new Error('React context lost');
    },
  });

  expect(createVolume().getOutputVolume()).toBeNull();
});
