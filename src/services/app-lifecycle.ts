import { reloadAppAsync } from 'expo';
import { AppState, Platform } from 'react-native';

import { logFailure } from './log-failure';
import type { AppLifecycle } from './types';

export function createAppLifecycle(): AppLifecycle {
  return {
    isActive: () => AppState.currentState === 'active',
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
    // expo-speech shuts its engine down with the Android activity, and never creates another.
    recoverFromRemount() {
      if (Platform.OS !== 'android') return;
      reloadAppAsync('The activity was recreated').catch((error: unknown) =>
        logFailure('Reloading the app', error),
      );
    },
  };
}
