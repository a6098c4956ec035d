import type { ReminderNotification } from '@/services/types';

import { mockDeviceSupport } from './mock-device-support';
import {
  applySchedule,
  createResponse,
  getNotifications,
  launchAdapter,
  library,
  NOW_MS,
  pendingRequests,
} from './notifications-harness';

jest.mock('@/services/device-support');

const RHYTHM_CHECK: ReminderNotification = {
  id: 'rhythm-check',
  dueAtMs: NOW_MS + 120_000,
  title: 'Rhythm check',
  body: 'Switch compressor',
  isAudible: true,
};
const EPINEPHRINE: ReminderNotification = { ...RHYTHM_CHECK, id: 'epinephrine' };

const getPendingIds = () => [...pendingRequests.keys()];

function createLongSchedule(prefix: string) {
  return Array.from({ length: 60 }, (_, index) => ({
    ...RHYTHM_CHECK,
    id: `${prefix}-${index}`,
    dueAtMs: NOW_MS + (index + 1) * 60_000,
  }));
}

describe('replaceSchedule', () => {
  it('schedules a time-sensitive notification 2 s after the due time', async () => {
    await applySchedule(RHYTHM_CHECK);

    expect(pendingRequests.get('rhythm-check')).toMatchObject({
      content: {
        title: 'Rhythm check',
        body: 'Switch compressor',
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: NOW_MS + 122_000, channelId: 'reminders-audible' },
    });
  });

  it('only vibrates for an inaudible reminder', async () => {
    await applySchedule({ ...RHYTHM_CHECK, isAudible: false });

    expect(pendingRequests.get('rhythm-check')).toMatchObject({
      content: { sound: false, vibrate: expect.any(Array) },
      trigger: { channelId: 'reminders-silent' },
    });
  });

  it('skips a trigger that is less than 2 s away', async () => {
    await applySchedule({ ...RHYTHM_CHECK, dueAtMs: NOW_MS - 1 }, EPINEPHRINE);

    expect(getPendingIds()).toEqual(['epinephrine']);
  });

  it('does not reschedule an unchanged notification', async () => {
    await applySchedule(RHYTHM_CHECK);
    await applySchedule({ ...RHYTHM_CHECK });

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(getPendingIds()).toEqual(['rhythm-check']);
  });

  it('moves a notification whose due time changed', async () => {
    await applySchedule(RHYTHM_CHECK);
    await applySchedule({ ...RHYTHM_CHECK, dueAtMs: NOW_MS + 60_000 });

    expect(pendingRequests.get('rhythm-check')?.trigger).toMatchObject({ date: NOW_MS + 62_000 });
  });

  it('cancels a notification whose due time moved into the past', async () => {
    await applySchedule(RHYTHM_CHECK);
    await applySchedule({ ...RHYTHM_CHECK, dueAtMs: NOW_MS - 60_000 });

    expect(getPendingIds()).toEqual([]);
  });

  it('cancels and dismisses a notification that left the list', async () => {
    await applySchedule(RHYTHM_CHECK, EPINEPHRINE);
    await applySchedule(EPINEPHRINE);

    expect(getPendingIds()).toEqual(['epinephrine']);
    expect(library.dismissNotificationAsync.mock.calls).toEqual([['rhythm-check']]);
  });

  it('removes the notifications of an earlier launch', async () => {
    await applySchedule(RHYTHM_CHECK);
    library.dismissAllNotificationsAsync.mockClear();

    launchAdapter();
    await applySchedule();

    expect(getPendingIds()).toEqual([]);
    expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  it('cancels a notification that was still being scheduled', async () => {
    getNotifications().replaceSchedule([RHYTHM_CHECK]);
    await jest.advanceTimersByTimeAsync(5);

    await applySchedule();

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(getPendingIds()).toEqual([]);
  });

  it('schedules the nearest notification first', async () => {
    await applySchedule(RHYTHM_CHECK, { ...EPINEPHRINE, dueAtMs: NOW_MS + 60_000 });

    expect(getPendingIds()).toEqual(['epinephrine', 'rhythm-check']);
  });

  it('abandons a superseded update after the request in progress', async () => {
    getNotifications().replaceSchedule(createLongSchedule('first'));
    await jest.advanceTimersByTimeAsync(5);

    await applySchedule(RHYTHM_CHECK);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it("stays within iOS's 64 pending requests while it replaces 60", async () => {
    await applySchedule(...createLongSchedule('first'));

    getNotifications().replaceSchedule(createLongSchedule('second'));
    await jest.advanceTimersByTimeAsync(15);

    expect(getPendingIds()).toEqual(['second-0']);
  });

  it('schedules an inexact notification again once exact alarms are allowed', async () => {
    mockDeviceSupport({ canScheduleExactAlarms: () => false });
    await applySchedule(RHYTHM_CHECK);

    mockDeviceSupport({ canScheduleExactAlarms: () => true });
    await applySchedule(RHYTHM_CHECK);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });

  it('schedules the remaining notifications when one fails', async () => {
    library.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Scheduling failed'));

    await applySchedule(RHYTHM_CHECK, EPINEPHRINE);

    expect(getPendingIds()).toEqual(['epinephrine']);
  });

  it.each([
    'getPermissionsAsync',
    'cancelAllScheduledNotificationsAsync',
    'scheduleNotificationAsync',
  ] as const)('recovers on the next call after %s rejects', async (functionName) => {
    library[functionName].mockRejectedValueOnce(new Error('Native call failed'));

    await applySchedule(RHYTHM_CHECK);
    await applySchedule(RHYTHM_CHECK);

    expect(getPendingIds()).toEqual(['rhythm-check']);
  });

  it('retries a failed cancellation on the next call', async () => {
    await applySchedule(RHYTHM_CHECK);
    library.cancelScheduledNotificationAsync.mockRejectedValueOnce(new Error('Cancel failed'));

    await applySchedule();
    await applySchedule();

    expect(getPendingIds()).toEqual([]);
  });

  it('neither schedules nor prompts without permission', async () => {
    library.getPermissionsAsync.mockResolvedValue(createResponse('undetermined', false, true));

    await applySchedule(RHYTHM_CHECK);

    expect(getPendingIds()).toEqual([]);
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});
