import { createAppLifecycle } from '@/services/app-lifecycle';
import { createAudioCues } from '@/services/audio-cues';
import { createClipboard } from '@/services/clipboard';
import { createKeepAwake } from '@/services/keep-awake';
import { createScreenReader } from '@/services/screen-reader';
import type {
  AudioCues,
  KeyValueStore,
  NotificationPermission,
  Notifications,
  Services,
} from '@/services/types';

function openLocalStorageArea(area: string): KeyValueStore {
  const prefix = `${area}/`;
  return {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
  };
}

/** Grants permission on request, and writes what a phone would do to the console. */
function createConsoleNotifications(): Notifications {
  const permissionKey = 'notification-permission';
  const getPermission = async (): Promise<NotificationPermission> =>
    localStorage.getItem(permissionKey) ? 'granted' : 'undetermined';
  return {
    getPermission,
    requestPermission() {
      localStorage.setItem(permissionKey, 'granted');
      return getPermission();
    },
    canScheduleExactAlarms: () => true,
    replaceSchedule: (notifications) => console.debug('Scheduled notifications', notifications),
    openSystemSettings: () => console.debug('Open the system settings'),
    openExactAlarmSettings: null,
  };
}

/** A browser with no voices, such as a headless one, would show the speech banner in every session. */
function createBrowserAudioCues(): AudioCues {
  const audioCues = createAudioCues();
  return {
    ...audioCues,
    subscribeToCues: (listener) =>
      audioCues.subscribeToCues((event) => {
        if (event.cue !== 'speech' || speechSynthesis.getVoices().length > 0) listener(event);
      }),
  };
}

/** The real audio, speech and clipboard adapters, with stand-ins for what a browser lacks. */
export function createBrowserServices(): Services {
  // expo-audio's web player drops the promise of play(), which rejects if it is blocked or stopped.
  window.addEventListener(
    'unhandledrejection',
    (event) => {
      if (!['NotAllowedError', 'AbortError'].includes(event.reason?.name)) return;
      event.preventDefault();
      event.stopImmediatePropagation();
    },
    { capture: true },
  );
  return {
    clock: {
      getWallTimeMs: () => Date.now(),
      getMonotonicTimeMs: () => performance.now(),
      getBootId: () => null,
      getUtcOffsetMin: (timeMs) => -new Date(timeMs).getTimezoneOffset(),
    },
    appLifecycle: createAppLifecycle(),
    audioCues: createBrowserAudioCues(),
    clipboard: createClipboard(),
    screenReader: createScreenReader(),
    keepAwake: createKeepAwake(),
    storage: { openArea: openLocalStorageArea },
    notifications: createConsoleNotifications(),
    haptics: { signalReminder: () => console.debug('Haptic') },
    volume: { getOutputVolume: () => null, isOutputExternal: () => false },
    createId: () => crypto.randomUUID(),
  };
}
