import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from '@/services/keep-awake';
import { logFailure } from '@/services/log-failure';

jest.mock('expo-keep-awake');
jest.mock('@/services/log-failure');

beforeEach(() => {
  jest.resetAllMocks();
});

describe.each([
  [true, jest.mocked(activateKeepAwakeAsync)],
  [false, jest.mocked(deactivateKeepAwake)],
])('setEnabled(%s)', (isEnabled, libraryFunction) => {
  it('repeats the request on every call, under one tag', () => {
    libraryFunction.mockResolvedValue();
    const keepAwake = createKeepAwake();

    keepAwake.setEnabled(isEnabled);
    keepAwake.setEnabled(isEnabled);

    expect(libraryFunction.mock.calls).toEqual([['session'], ['session']]);
  });

  it('handles a rejection', async () => {
    const error = new Error('No current activity');
    libraryFunction.mockRejectedValue(error);

    createKeepAwake().setEnabled(isEnabled);
    await Promise.resolve();

    expect(logFailure).toHaveBeenCalledWith(expect.any(String), error);
  });
});
