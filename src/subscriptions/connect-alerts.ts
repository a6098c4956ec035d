import type { Alert } from '@/lib/rules/transition';
import { expandForSpeech } from '@/lib/speech';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

import { subscribeToSession } from './subscribe-to-session';

/** Gives each alert one tone, one haptic and one screen reader announcement. */
export function connectAlerts(app: App): Unsubscribe {
  const { audioCues, haptics, screenReader } = app.services;
  let lastAlert: Alert | null = null;

  return subscribeToSession(app, ({ record, settings }) => {
    const { alert } = app.sessionStore.getState();
    if (alert === lastAlert) return;
    lastAlert = alert;
    if (!alert || !record) return;
    if (settings.reminderSoundOn) audioCues.reminder(alert.tone);
    haptics.signalReminder();
    screenReader.announce(expandForSpeech(alert.text));
  });
}
