import { createRuleContext, type RuleContext } from '@/lib/rules/context';
import { isSessionIdle } from '@/lib/session/lifecycle';
import type { SessionRecord } from '@/lib/session/record';
import type { Settings } from '@/models/settings';
import type { Unsubscribe } from '@/services/types';
import type { App } from '@/stores/create-app';

export interface RunningSession {
  /** Null with no session, and while it is idle. */
  record: SessionRecord | null;
  /** Also null if the session's protocol failed validation. */
  context: RuleContext | null;
  settings: Settings;
}

export function getRunningSession({ sessionStore, settingsStore, content }: App): RunningSession {
  const { active, nowMs } = sessionStore.getState();
  const record = active && !isSessionIdle(active.state, nowMs) ? active : null;
  const { settings } = settingsStore.getState();
  const context = record && createRuleContext(record, { content, settings }, nowMs);
  return { record, context, settings };
}

export function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` now and after every change. No render is involved, so it runs in the background. */
export function subscribeToSession(
  app: App,
  listener: (session: RunningSession) => void,
): Unsubscribe {
  const notify = (): void => listener(getRunningSession(app));
  notify();
  return combineSubscriptions(
    app.sessionStore.subscribe(notify),
    app.settingsStore.subscribe(notify),
  );
}
