import { createMMKV, type MMKV } from 'react-native-mmkv';

import { logFailure } from '@/services/log-failure';
import { createStorage } from '@/services/storage';

import { mockDeviceSupport } from './mock-device-support';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('@/services/device-support');
jest.mock('@/services/log-failure');

const excludeFromBackup = jest.fn<Promise<void>, [string]>();

beforeEach(() => {
  jest.resetAllMocks();
  excludeFromBackup.mockResolvedValue();
  jest
    .mocked(createMMKV)
    .mockImplementation((configuration) => ({ id: configuration?.id }) as MMKV);
  mockDeviceSupport({ excludeFromBackup });
});

it('opens no instance before first use', () => {
  createStorage();

  expect(createMMKV).not.toHaveBeenCalled();
});

it.each(['settings', 'active', 'history'] as const)(
  'opens %s as its own instance that recovers from corruption',
  (area) => {
    createStorage().openArea(area);

    expect(createMMKV).toHaveBeenCalledWith({ id: area, recoveryStrategy: 'recover-on-error' });
  },
);

it('reuses an open instance', () => {
  const storage = createStorage();

  expect(storage.openArea('active')).toBe(storage.openArea('active'));
});

it('throws when an area cannot open, and tries again on the next call', () => {
  const storage = createStorage();
  jest.mocked(createMMKV).mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  expect(() => storage.openArea('active')).toThrow('No space left on device');
  expect(storage.openArea('active')).toEqual({ id: 'active' });
});

it("excludes MMKV's directory from backup", () => {
  createStorage().openArea('history');

  expect(excludeFromBackup).toHaveBeenCalledWith('mmkv');
});

it('opens the area and logs the failure when the exclusion rejects', async () => {
  const error = new Error('Permission denied');
  excludeFromBackup.mockRejectedValue(error);

  const store = createStorage().openArea('history');
  await Promise.resolve();

  expect(store).toEqual({ id: 'history' });
  expect(logFailure).toHaveBeenCalledWith(expect.any(String), error);
});

it('opens an area on Android, where the module has no excludeFromBackup', () => {
  mockDeviceSupport({});

  expect(createStorage().openArea('history')).toEqual({ id: 'history' });
});
