import type { Alert } from '@/lib/rules/alerts';
import { expandForSpeech } from '@/lib/speech';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { subscribeToSession } from './subscribe-to-session';

/** Outlives a connection, because the store still holds its last alert when the root remounts. */
const handledAlerts = new WeakSet<Alert>();

/** Gives each alert one tone, one haptic and one screen reader announcement. */
export function connectAlerts(app: App): Unsubscribe {
  const { audioCues, haptics, screenReader } = app.services;

  return subscribeToSession(app, ({ record, settings }) => {
    const { alert } = app.sessionStore.getState();
    if (!alert || handledAlerts.has(alert)) return;
    handledAlerts.add(alert);
    if (!record) return;
    if (settings.reminderSoundOn) audioCues.reminder(alert.tone);
    haptics.signalReminder();
    screenReader.announce(expandForSpeech(alert.text));
  });
}
