import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';

import { ActiveSession } from '@/components/session/active-session';
import { useApp } from '@/hooks/use-app';
import { useSessionValue } from '@/hooks/use-session';

export default function SessionScreen(): ReactNode {
  const { sessionStore } = useApp();
  const isCase = useSessionValue(({ metadata }) => metadata.caseId !== undefined);
  const hasActiveSession = isCase !== null;
  const wasCase = useRef(false);

  useEffect(() => {
    if (isCase !== null) wasCase.current = isCase;
  }, [isCase]);

  useFocusEffect(
    useCallback(() => {
      if (hasActiveSession) return;
      const id = sessionStore.getState().lastEndedId;
      const pathname = wasCase.current ? '/debrief/[id]' : '/log/[id]';
      if (id) router.replace({ pathname, params: { id } });
      else router.dismissTo('/');
    }, [sessionStore, hasActiveSession]),
  );

  return hasActiveSession ? <ActiveSession /> : null;
}
