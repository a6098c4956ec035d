import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { connectAlerts } from './connect-alerts';
import { connectClock } from './connect-clock';
import { connectKeepAwake } from './connect-keep-awake';
import { connectNotifications } from './connect-notifications';
import { connectPlayback } from './connect-playback';
import { connectSpeech } from './connect-speech';
import { combineSubscriptions } from './subscribe-to-session';

/** Drives every device service from the stores, whichever screen is shown. */
export function connectDevice(app: App): Unsubscribe {
  return combineSubscriptions(
    connectPlayback(app),
    connectAlerts(app),
    connectSpeech(app),
    connectNotifications(app),
    connectKeepAwake(app),
    connectClock(app),
  );
}
