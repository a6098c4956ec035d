import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { ActiveSession } from '@/components/session/active-session';
import { IdleSession } from '@/components/session/idle-session';
import { useApp } from '@/hooks/use-app';
import { useSessionValue } from '@/hooks/use-session';
import { isSessionIdle } from '@/lib/rules/reminders';

export default function SessionScreen(): ReactNode {
  const { sessionStore } = useApp();
  const status = useSessionValue(({ state }, nowMs) =>
    isSessionIdle(state, nowMs) ? 'idle' : 'running',
  );

  useFocusEffect(
    useCallback(() => {
      if (status !== null) return;
      const id = sessionStore.getState().lastEndedId;
      if (id) router.replace({ pathname: '/log/[id]', params: { id } });
      else router.dismissTo('/');
    }, [sessionStore, status]),
  );

  if (status === null) return null;
  return status === 'idle' ? <IdleSession /> : <ActiveSession />;
}
