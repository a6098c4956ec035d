import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSessionActions } from '@/hooks/use-session';
import type { StartRequest } from '@/stores/session/types';

import { OpenSessionSheet } from './open-session-sheet';

/** Shows the live screen directly above the tabs, so that leaving a session never returns to a list. */
export function showStartedSession(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/session');
}

interface SessionStart {
  /** Starts a session, by way of the disclaimer or the "end or resume" choice if either is needed. */
  requestStart: (request: StartRequest) => void;
  /** That choice, for the caller to render. */
  openSessionSheet: ReactNode;
}

export function useSessionStart(): SessionStart {
  const { startSession } = useSessionActions();
  const [blockedRequest, setBlockedRequest] = useState<StartRequest | null>(null);

  function requestStart(request: StartRequest): void {
    const result = startSession(request);
    setBlockedRequest(result === 'session_open' ? request : null);
    if (result === 'started') showStartedSession();
    if (result === 'needs_disclaimer') {
      router.navigate({
        pathname: '/disclaimer',
        params: { ...request, isPractice: String(request.isPractice) },
      });
    }
  }

  const openSessionSheet = blockedRequest && (
    <OpenSessionSheet
      isPracticeRequested={blockedRequest.isPractice}
      onEnded={() => requestStart(blockedRequest)}
      onClose={() => setBlockedRequest(null)}
    />
  );
  return { requestStart, openSessionSheet };
}
