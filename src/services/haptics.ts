import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { logFailure } from './log-failure';
import type { Haptics } from './types';

export function createHaptics(): Haptics {
  return {
    signalReminder() {
      notificationAsync(NotificationFeedbackType.Warning).catch((error: unknown) =>
        logFailure('Haptic feedback', error),
      );
    },
  };
}
