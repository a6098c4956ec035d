import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logFailure } from './log-failure';
import type { KeepAwake } from './types';

const KEEP_AWAKE_TAG = 'session';

async function applyRequest(isEnabled: boolean): Promise<void> {
  // Android sets the window's flag only while it holds no tag, and a tag outlives its activity.
  // Deactivation rejects when there is no activity, and so no flag to clear.
  await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
  if (isEnabled) await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
}

export function createKeepAwake(): KeepAwake {
  let requestQueue = Promise.resolve();
  return {
    setEnabled(isEnabled) {
      requestQueue = requestQueue
        .then(() => applyRequest(isEnabled))
        .catch((error: unknown) => logFailure('Keep-awake request', error));
    },
  };
}
