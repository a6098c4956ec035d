import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';

import { ActiveSession } from '@/components/session/active-session';
import { useApp } from '@/hooks/use-app';
import { useHasActiveSession } from '@/hooks/use-session';

export default function SessionScreen(): ReactNode {
  const { sessionStore } = useApp();
  const hasActiveSession = useHasActiveSession();

  useFocusEffect(
    useCallback(() => {
      if (hasActiveSession) return;
      const id = sessionStore.getState().lastEndedId;
      if (id) router.replace({ pathname: '/log/[id]', params: { id } });
      else router.dismissTo('/');
    }, [sessionStore, hasActiveSession]),
  );

  return hasActiveSession ? <ActiveSession /> : null;
}
