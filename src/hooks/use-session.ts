import isEqual from 'fast-deep-equal';
import { useStore } from 'zustand';
import { useStoreWithEqualityFn } from 'zustand/traditional';

import type { RuleContext } from '@/lib/rules/context';
import { createRuleContext } from '@/lib/rules/transition';
import type { SessionRecord } from '@/lib/session/record';
import type { ControlActions, EntryActions, LifecycleActions } from '@/stores/session/types';

import { useApp } from './use-app';

export function useSessionActions(): LifecycleActions & EntryActions & ControlActions {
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
  const { content } = useApp();
  return useSessionValue((record, nowMs) => {
    const context = createRuleContext(record, content, nowMs);
    return context && rule(context);
  });
}
