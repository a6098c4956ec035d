import { createVolume } from '@/services/volume';

import { mockDeviceSupport } from './mock-device-support';

jest.mock('@/services/device-support');
jest.mock('@/services/log-failure');

function throwContextLost(): never {
  throw new Error('React context lost');
}

it.each([0, 0.5])('returns a media volume of %d', (volume) => {
  mockDeviceSupport({ getOutputVolume: () => volume });

  expect(createVolume().getOutputVolume()).toBe(volume);
});

it('returns null when the native module throws', () => {
  mockDeviceSupport({ getOutputVolume: throwContextLost });

  expect(createVolume().getOutputVolume()).toBeNull();
});

it('reports an external output', () => {
  mockDeviceSupport({ isOutputExternal: () => true });

  expect(createVolume().isOutputExternal()).toBe(true);
});

it('reports no external output when the native module throws', () => {
  mockDeviceSupport({ isOutputExternal: throwContextLost });

  expect(createVolume().isOutputExternal()).toBe(false);
});
