import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { combineSubscriptions, subscribeToSession } from './subscribe-to-session';

export function connectKeepAwake(app: App): Unsubscribe {
  const { keepAwake, appLifecycle } = app.services;
  let isEnabled = false;

  return combineSubscriptions(
    subscribeToSession(app, ({ record, settings }) => {
      const isNeeded = record !== null && settings.keepAwake;
      if (isNeeded === isEnabled) return;
      isEnabled = isNeeded;
      keepAwake.setEnabled(isEnabled);
    }),
    // The system rejects or drops a request while the app is in the background.
    appLifecycle.subscribe((isActive) => {
      if (isActive && isEnabled) keepAwake.setEnabled(true);
    }),
  );
}
