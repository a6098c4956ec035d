import { format } from 'date-fns/format';
import { router, usePathname } from 'expo-router';
import { type ReactNode, useDeferredValue } from 'react';

import { TimerStrip } from '@/components/session/timer-strip';
import { useSessionValue } from '@/hooks/use-session';
import { formatAlgorithms } from '@/lib/session/labels';
import { t } from '@/translations';

export function ResumeBanner(): ReactNode {
  const session = useSessionValue(({ state: { protocolId, startedAtMs } }) => ({
    protocolId,
    startedAtMs,
  }));
  // Under the live screen its timer would render every second, unseen.
  const isCovered = usePathname().startsWith('/session');
  // A start changes the store just before the route, and must not wait for this to render.
  const hasSession = useDeferredValue(session !== null);
  if (!session || !hasSession || isCovered) return null;
  const name = formatAlgorithms([session.protocolId]);
  return (
    <TimerStrip
      title={t('common.resumeSession')}
      subtitle={t('run.started', { name, time: format(session.startedAtMs, 'HH:mm') })}
      onPress={() => router.navigate('/session')}
    />
  );
}
