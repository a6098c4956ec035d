import { router } from 'expo-router';
import HeartOff from 'lucide-react-native/icons/heart-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useHasActiveSession, useSessionActions } from '@/hooks/use-session';
import { findPulseLostAction } from '@/lib/commands/lifecycle-commands';
import { getSessionTimeMs } from '@/lib/commands/session-time';
import { canReopenSession } from '@/lib/session/lifecycle';
import type { SessionRecord } from '@/lib/session/record';
import { SECOND_MS } from '@/lib/time';
import { t } from '@/translations';

interface ReopenButtonProps {
  record: SessionRecord;
}

export function ReopenButton({ record }: ReopenButtonProps): ReactNode {
  const {
    services: { clock },
    content,
  } = useApp();
  const { dispatchToInactive } = useSessionActions();
  const hasActiveSession = useHasActiveSession();
  const [wallMs, setWallMs] = useState(() => clock.getWallTimeMs());
  const isOffered =
    !hasActiveSession && canReopenSession(record.state, getSessionTimeMs(record, wallMs));

  useEffect(() => {
    if (!isOffered) return;
    const interval = setInterval(() => setWallMs(clock.getWallTimeMs()), SECOND_MS);
    return () => clearInterval(interval);
  }, [clock, isOffered]);

  function reopenSession(isPulseLost: boolean): void {
    const reopened = dispatchToInactive(record, { type: 'reopen', isPulseLost });
    if (reopened.state.endedAtMs === null) router.replace('/session');
  }

  if (!isOffered) return null;
  return (
    <>
      {findPulseLostAction(content, record.state) && (
        <Button
          label={t('log.pulseLost')}
          caption={t('log.pulseLostCaption')}
          icon={HeartOff}
          variant="danger"
          onPress={() => reopenSession(true)}
        />
      )}
      <Button
        label={t('log.reopen')}
        caption={t('log.reopenCaption')}
        icon={RotateCcw}
        variant="neutral"
        onPress={() => reopenSession(false)}
      />
    </>
  );
}
