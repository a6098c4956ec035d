import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import type { RuleContext } from '@/lib/rules/context';
import type { SessionRecord } from '@/lib/session/record';
import type { SessionActions } from '@/stores/session/types';

import { selectContext } from './shared-rules';
import { useApp } from './use-app';

export function useSessionActions(): SessionActions {
  return useApp().sessionStore.getState();
}

export function useHasActiveSession(): boolean {
  return useStore(useApp().sessionStore, ({ active }) => active !== null);
}

/** Re-renders on every entry, and never on a tick. */
export function useActiveRecord(): SessionRecord | null {
  return useStore(useApp().sessionStore, ({ active }) => active);
}

/** Runs `select` on each tick and re-renders only if its result differs. Null with no session. */
export function useSessionValue<Value>(
  select: (record: SessionRecord, nowMs: number) => Value,
): Value | null {
  return useStoreWithEqualityFn(
    useApp().sessionStore,
    ({ active, nowMs }) => active && select(active, nowMs),
    isEqual,
  );
}

/** As `useSessionValue`, and also null if the session's protocol failed validation. */
export function useRule<Value>(rule: (context: RuleContext) => Value): Value | null {
  const { content, settingsStore } = useApp();
  const settings = useStore(settingsStore, (state) => state.settings);
  return useSessionValue((record, nowMs) => {
    const context = selectContext(record, content, settings, nowMs);
    return context && rule(context);
  });
}
