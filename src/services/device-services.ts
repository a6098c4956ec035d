import { randomUUID } from 'expo-crypto';

import { createAppLifecycle } from './app-lifecycle';
import { createAudioCues } from './audio-cues';
import { createClipboard } from './clipboard';
import { createClock } from './clock';
import { createHaptics } from './haptics';
import { createKeepAwake } from './keep-awake';
import { createNotifications } from './notifications';
import { createScreenReader } from './screen-reader';
import { createStorage } from './storage';
import type { Services } from './types';
import { createVolume } from './volume';

export function createDeviceServices(): Services {
  return {
    clock: createClock(),
    appLifecycle: createAppLifecycle(),
    storage: createStorage(),
    audioCues: createAudioCues(),
    notifications: createNotifications(),
    haptics: createHaptics(),
    screenReader: createScreenReader(),
    keepAwake: createKeepAwake(),
    volume: createVolume(),
    clipboard: createClipboard(),
    createId: randomUUID,
  };
}
