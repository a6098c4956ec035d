import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logFailure } from './log-failure';
import type { KeepAwake } from './types';

const KEEP_AWAKE_TAG = 'session';

export function createKeepAwake(): KeepAwake {
  return {
    setEnabled(isEnabled) {
      const request = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
      request(KEEP_AWAKE_TAG).catch((error: unknown) => logFailure('Keep-awake request', error));
    },
  };
}
