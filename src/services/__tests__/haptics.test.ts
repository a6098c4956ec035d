import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Vibration } from 'react-native';

import { createHaptics } from '@/services/haptics';
import { logFailure } from '@/services/log-failure';

jest.mock('expo-haptics');
jest.mock('@/services/log-failure');

async function signalReminder() {
  createHaptics().signalReminder();
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.mocked(notificationAsync).mockResolvedValue();
});

it('signals a reminder with the warning pattern', async () => {
  await signalReminder();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});

it('vibrates for a duration, which needs no JS timer on iOS', async () => {
  await signalReminder();

  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Number));
});

it('vibrates although the haptic is rejected', async () => {
  jest.mocked(notificationAsync).mockRejectedValue(new Error('No haptic engine'));

  await signalReminder();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});

it('logs a rejection', async () => {
  const error = new Error('No vibrator');
  jest.mocked(notificationAsync).mockRejectedValue(error);

  await signalReminder();

  expect(logFailure).toHaveBeenCalledWith(expect.any(String), error);
});
