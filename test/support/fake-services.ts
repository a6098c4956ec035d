import { randomUUID } from 'node:crypto';

import type { NotificationPermission, ReminderNotification, Services } from '@/services/types';

import { FakeAudioCues } from './fake-audio-cues';
import { FakeStorage } from './fake-storage';

/** 13:58:10 local time. */
export const START_TIME_MS = new Date(2027, 0, 10, 13, 58, 10).getTime();

/** Moves only when a test moves it, independently of Jest's timers. */
function createFakeClock(wallMs: number) {
  const clock = {
    wallMs,
    monotonicMs: 0,
    /** Null makes every relaunch behave as one after a reboot. */
    bootId: null as string | null,
    getWallTimeMs: () => clock.wallMs,
    getMonotonicTimeMs: () => clock.monotonicMs,
    getBootId: () => clock.bootId,
    // A negation would give -0 in UTC, which does not survive JSON.
    getUtcOffsetMin: (timeMs: number) => 0 - new Date(timeMs).getTimezoneOffset(),
    advanceTime(durationMs: number) {
      clock.wallMs += durationMs;
      clock.monotonicMs += durationMs;
    },
  };
  return clock;
}

function createFakeAppLifecycle() {
  const listeners = new Set<(isActive: boolean) => void>();
  let isAppActive = true;
  return {
    isActive: () => isAppActive,
    subscribe(listener: (isActive: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    recoverFromRemount: () => undefined,
    setActive(isActive: boolean) {
      isAppActive = isActive;
      listeners.forEach((listener) => listener(isActive));
    },
  };
}

function createFakeNotifications() {
  const notifications = {
    permission: 'granted' as NotificationPermission,
    /** What the user answers to the system's question. */
    requestResult: 'granted' as NotificationPermission,
    requestCount: 0,
    areExactAlarmsAllowed: true,
    openedPages: [] as string[],
    scheduled: [] as readonly ReminderNotification[],
    getPermission: async () => notifications.permission,
    async requestPermission() {
      notifications.requestCount += 1;
      notifications.permission = notifications.requestResult;
      return notifications.permission;
    },
    canScheduleExactAlarms: () => notifications.areExactAlarmsAllowed,
    replaceSchedule(scheduled: readonly ReminderNotification[]) {
      notifications.scheduled = scheduled;
    },
    openSystemSettings: () => void notifications.openedPages.push('app'),
    openExactAlarmSettings: () => void notifications.openedPages.push('exact-alarm'),
  };
  return notifications;
}

export function createFakeServices({ storage = new FakeStorage(), wallMs = START_TIME_MS } = {}) {
  const haptics = { signalCount: 0, signalReminder: () => void (haptics.signalCount += 1) };
  const screenReader = {
    announcements: [] as string[],
    announce: (text: string) => void screenReader.announcements.push(text),
  };
  const keepAwake = {
    requests: [] as boolean[],
    setEnabled: (isEnabled: boolean) => void keepAwake.requests.push(isEnabled),
  };
  const volume = {
    level: 1 as number | null,
    hasEarbuds: false,
    getOutputVolume: () => volume.level,
    isOutputExternal: () => volume.hasEarbuds,
  };
  const clipboard = {
    text: null as string | null,
    isFailing: false,
    async copyText(text: string) {
      if (!clipboard.isFailing) clipboard.text = text;
      return !clipboard.isFailing;
    },
  };
  return {
    clock: createFakeClock(wallMs),
    appLifecycle: createFakeAppLifecycle(),
    storage,
    audioCues: new FakeAudioCues(),
    notifications: createFakeNotifications(),
    haptics,
    screenReader,
    keepAwake,
    volume,
    clipboard,
    createId: (): string => randomUUID(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
