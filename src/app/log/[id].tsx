import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { DamagedLog } from '@/components/log/damaged-log';
import { SessionLog } from '@/components/log/session-log';
import { UnopenedLog } from '@/components/log/unopened-log';
import { useApp } from '@/hooks/use-app';

export default function SessionLogScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { openSession } = useApp().historyStore.getState();
  const [result, setResult] = useState(() => openSession(id));

  if (result.status === 'unreadable' && result.damaged)
    return <DamagedLog sessionId={id} damaged={result.damaged} />;
  if (result.status !== 'found') {
    return (
      <UnopenedLog
        sessionId={id}
        status={result.status}
        onRetry={() => setResult(openSession(id))}
      />
    );
  }
  if (result.record.state.endedAtMs === null) return <Redirect href="/session" />;
  return <SessionLog initialRecord={result.record} />;
}
