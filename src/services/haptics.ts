import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import { logFailure } from './log-failure';
import type { Haptics } from './types';

/** iOS ignores the duration. A pattern would need JS timers there. */
const VIBRATION_DURATION_MS = 600;

export function createHaptics(): Haptics {
  return {
    // iOS ignores haptics in the background, and Android's are faint. The vibration comes second,
    // because each Android request cancels the previous one.
    signalReminder() {
      notificationAsync(NotificationFeedbackType.Warning)
        .finally(() => Vibration.vibrate(VIBRATION_DURATION_MS))
        .catch((error: unknown) => logFailure('Haptic feedback', error));
    },
  };
}
