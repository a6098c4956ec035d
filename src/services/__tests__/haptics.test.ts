import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { createHaptics } from '@/services/haptics';
import { logFailure } from '@/services/log-failure';

jest.mock('expo-haptics');
jest.mock('@/services/log-failure');

it('signals a reminder with the warning pattern', () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  createHaptics().signalReminder();

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Warning);
});

it('handles a rejection', async () => {
  const error = new Error('No vibrator');
  jest.mocked(notificationAsync).mockRejectedValue(error);

  createHaptics().signalReminder();
  await Promise.resolve();

  expect(logFailure).toHaveBeenCalledWith(expect.any(String), error);
});
