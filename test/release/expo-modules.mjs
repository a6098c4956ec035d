// The native side of the Expo modules. Those that the tests observe write to `device`.
import { randomUUID } from 'node:crypto';
import { EventEmitter as NodeEventEmitter } from 'node:events';

import { createStub, UNLINKED_MODULE_NAMES } from './stub.mjs';

const STATUS_INTERVAL_MS = 500;

class EventEmitter extends NodeEventEmitter {
  addListener(eventName, listener) {
    super.addListener(eventName, listener);
    return { remove: () => this.removeListener(eventName, listener) };
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

/** A player emits a status twice a second. One that does not loop finishes at its first status. */
function createAudioPlayerClass(device, clock) {
  return class AudioPlayer extends SharedObject {
    currentStatus = { playing: false, currentTime: 1, playbackRate: 1 };

    constructor({ uri }) {
      super();
      this.uri = uri;
    }

    play() {
      device.playedUris.push(this.uri);
      device.playingUris.add(this.uri);
      this.currentStatus.playing = true;
      this.interval ??= clock.setInterval(() => {
        this.emit('playbackStatusUpdate', { ...this.currentStatus, didJustFinish: !this.loop });
      }, STATUS_INTERVAL_MS);
    }

    pause() {
      device.playingUris.delete(this.uri);
      clock.clearInterval(this.interval);
    }

    setPlaybackRate(rate) {
      this.currentStatus.playbackRate = rate;
    }

    setActiveForLockScreen() {}

    remove() {}
  };
}

/** Returns the `expo` global. */
export function createExpoGlobal(device, clock) {
  const modules = {
    DeviceSupport: {
      getOutputVolume: () => 0.8,
      isOutputExternal: () => false,
      getTimeSinceBootMs: () => clock.performance.now(),
      getBootId: () => '1',
      canScheduleExactAlarms: () => true,
    },
    ExpoAsset: { downloadAsync: async (uri) => uri },
    ExpoAudio: { AudioPlayer: createAudioPlayerClass(device, clock) },
    ExpoClipboard: {
      async setStringAsync(text) {
        device.clipboardText = text;
        return true;
      },
    },
    ExpoCrypto: { randomUUID },
    ExpoFontLoader: { getLoadedFonts: () => [] },
    ExpoKeepAwake: {
      activate: async () => (device.isKeptAwake = true),
      deactivate: async () => (device.isKeptAwake = false),
    },
    ExpoLinking: { getLinkingURL: () => null },
    ExponentConstants: {
      manifest: JSON.stringify({ scheme: 'systole' }),
      executionEnvironment: 'bare',
    },
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
    },
    ExpoNotificationScheduler: {
      scheduleNotificationAsync: async (id) => device.notificationIds.add(id),
      cancelScheduledNotificationAsync: async (id) => device.notificationIds.delete(id),
    },
    ExpoSpeech: {
      async speak(id, text) {
        device.utterances.push(text);
        this.emit('Exponent.speakingStarted', { id });
      },
    },
  };
  const instances = {};
  const getModule = (name) =>
    UNLINKED_MODULE_NAMES.includes(name)
      ? undefined
      : (instances[name] ??= createStub(
          Object.assign(new EventEmitter(), { __expo_module_name__: name }, modules[name]),
          async () => null,
        ));

  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    modules: new Proxy({}, { get: (_target, name) => getModule(name) }),
    uuidv4: randomUUID,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    reloadAppAsync: async () => (device.reloadCount += 1),
  };
}
