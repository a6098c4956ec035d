import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useApp } from '@/hooks/use-app';

import { DamagedLog } from './damaged-log';
import { EndedSession, type ViewName } from './ended-session';
import { UnopenedLog } from './unopened-log';

interface StoredSessionProps {
  id: string;
  initialView: ViewName;
}

/** Reads a session, and shows it or why it cannot be shown. */
export function StoredSession({ id, initialView }: StoredSessionProps): ReactNode {
  const { openSession } = useApp().historyStore.getState();
  const [result, setResult] = useState(() => openSession(id));

  if (result.status === 'unreadable' && result.damaged)
    return <DamagedLog sessionId={id} damaged={result.damaged} />;
  if (result.status !== 'found')
    return (
      <UnopenedLog
        sessionId={id}
        status={result.status}
        onRetry={() => setResult(openSession(id))}
      />
    );
  if (result.record.state.endedAtMs === null) return <Redirect href="/session" />;
  return <EndedSession initialRecord={result.record} initialView={initialView} />;
}
