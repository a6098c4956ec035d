import type { ProtocolFiles } from '@/lib/protocols/load-content';
import { BUNDLED_PROTOCOL_FILES } from '@/protocols';
import type { AudioCues, Clock, CueEvent, Services, Storage } from '@/services/types';
import { combineSubscriptions } from '@/subscriptions/subscribe-to-session';

import { addSampleHistory } from './sample-history';

const DEFAULT_SAMPLE_COUNT = 6;
const DEFAULT_SPEED = 10;

function createFastClock(clock: Clock, speed: number): Clock {
  const originMs = clock.getMonotonicTimeMs();
  const getGainMs = (): number => Math.round((clock.getMonotonicTimeMs() - originMs) * (speed - 1));
  return {
    ...clock,
    getWallTimeMs: () => clock.getWallTimeMs() + getGainMs(),
    getMonotonicTimeMs: () => clock.getMonotonicTimeMs() + getGainMs(),
  };
}

function createFailingStorage(storage: Storage): Storage {
  const failWrite = (key: string): never => {
    throw new Error(`The failing-storage option refused a write: key=${key}`);
  };
  return { openArea: (area) => ({ ...storage.openArea(area), set: failWrite, remove: failWrite }) };
}

function createStalledAudio(audioCues: AudioCues): AudioCues {
  return {
    ...audioCues,
    subscribe: (listener) =>
      audioCues.subscribe(() => listener({ beatPosition: null, isStalled: true })),
  };
}

function createFailingSpeech(audioCues: AudioCues): AudioCues {
  const listeners = new Set<(event: CueEvent) => void>();
  return {
    ...audioCues,
    speak: () => listeners.forEach((listener) => listener({ cue: 'speech', outcome: 'failed' })),
    subscribeToCues(listener) {
      listeners.add(listener);
      return combineSubscriptions(
        audioCues.subscribeToCues(listener),
        () => void listeners.delete(listener),
      );
    },
  };
}

/** Each option is described in docs/development.md. */
export function applyDevOptions(original: Services, options: URLSearchParams): Services {
  const services = { ...original };
  const getNumber = (name: string, fallback: number): number =>
    Number(options.get(name)) || fallback;

  if (options.has('sample-history')) {
    services.storage = addSampleHistory(services.storage, {
      sessionCount: getNumber('sample-history', DEFAULT_SAMPLE_COUNT),
      hasUnreadableRecord: options.has('unreadable-record'),
      nowMs: services.clock.getWallTimeMs(),
    });
  }
  if (options.has('fast-clock'))
    services.clock = createFastClock(services.clock, getNumber('fast-clock', DEFAULT_SPEED));
  if (options.has('muted')) services.volume = { ...services.volume, getOutputVolume: () => 0 };
  if (options.has('earbuds'))
    services.volume = { ...services.volume, isOutputExternal: () => true };
  if (options.has('failing-speech')) services.audioCues = createFailingSpeech(services.audioCues);
  if (options.has('stalled-audio')) services.audioCues = createStalledAudio(services.audioCues);
  if (options.has('failing-storage')) services.storage = createFailingStorage(services.storage);
  if (options.has('failing-clipboard')) services.clipboard = { copyText: async () => false };
  if (options.has('notifications-denied')) {
    services.notifications = { ...services.notifications, getPermission: async () => 'denied' };
  }
  if (options.has('exact-alarms-denied')) {
    services.notifications = {
      ...services.notifications,
      canScheduleExactAlarms: () => false,
      openExactAlarmSettings: () => console.debug('Open the exact alarm settings'),
    };
  }
  if (options.has('render-error')) {
    services.notifications = Object.defineProperty(
      { ...services.notifications },
      'openExactAlarmSettings',
      {
        get() {
          throw new Error('The render-error option failed the sound check screen');
        },
      },
    );
  }
  return services;
}

export function getProtocolFiles(options: URLSearchParams): ProtocolFiles {
  if (!options.has('invalid-protocol')) return BUNDLED_PROTOCOL_FILES;
  return { ...BUNDLED_PROTOCOL_FILES, [options.get('invalid-protocol') || 'acls']: {} };
}
