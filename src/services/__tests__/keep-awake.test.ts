import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { createKeepAwake } from '@/services/keep-awake';
import { logFailure } from '@/services/log-failure';
import type { KeepAwake } from '@/services/types';

jest.mock('expo-keep-awake');
jest.mock('@/services/log-failure');

let activity: { keepsScreenOn: boolean } | null;
let keepAwake: KeepAwake;

function requireActivity() {
  if (!activity) throw new Error('No current activity');
  return activity;
}

async function applyRequests(...requests: boolean[]) {
  requests.forEach((isEnabled) => keepAwake.setEnabled(isEnabled));
  await jest.advanceTimersByTimeAsync(0);
}

// Models Android's ExpoKeepAwakeManager, whose tags outlive the activity.
beforeEach(() => {
  const tags = new Set<string | undefined>();
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(activateKeepAwakeAsync).mockImplementation(async (tag) => {
    requireActivity().keepsScreenOn ||= tags.size === 0;
    tags.add(tag);
  });
  jest.mocked(deactivateKeepAwake).mockImplementation(async (tag) => {
    requireActivity().keepsScreenOn &&= !tags.has(tag);
    tags.delete(tag);
  });
  activity = { keepsScreenOn: false };
  keepAwake = createKeepAwake();
});

it.each([
  [[true], true],
  [[true, true], true],
  [[true, false], false],
  [[true, false, true], true],
])('after the requests %j in one tick, keepsScreenOn is %s', async (requests, expected) => {
  await applyRequests(...requests);

  expect(activity).toEqual({ keepsScreenOn: expected });
});

it('sets the flag on a recreated activity', async () => {
  await applyRequests(true);
  activity = { keepsScreenOn: false };

  await applyRequests(true);

  expect(activity).toEqual({ keepsScreenOn: true });
});

it('logs an activation with no activity', async () => {
  activity = null;

  await applyRequests(true);

  expect(logFailure).toHaveBeenCalledTimes(1);
});

it('applies a request that follows a rejected one', async () => {
  activity = null;
  await applyRequests(true);
  activity = { keepsScreenOn: false };

  await applyRequests(true);

  expect(activity).toEqual({ keepsScreenOn: true });
});
