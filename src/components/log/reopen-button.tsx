import { router } from 'expo-router';
import HeartOff from 'lucide-react-native/icons/heart-off';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useHasActiveSession, useSessionActions } from '@/hooks/use-session';
import { canReopenSession } from '@/lib/session/corrections';
import type { SessionRecord } from '@/lib/session/record';
import { SECOND_MS } from '@/lib/time';

interface ReopenButtonProps {
  record: SessionRecord;
}

export function ReopenButton({ record }: ReopenButtonProps): ReactNode {
  const { t } = useTranslation();
  const {
    services: { clock },
    content,
  } = useApp();
  const { reopenSession } = useSessionActions();
  const hasActiveSession = useHasActiveSession();
  const [wallMs, setWallMs] = useState(() => clock.getWallTimeMs());
  const isOffered =
    !hasActiveSession &&
    content.protocols.acls !== null &&
    canReopenSession(record.state, wallMs + record.state.clockOffsetMs);

  useEffect(() => {
    if (!isOffered) return;
    const interval = setInterval(() => setWallMs(clock.getWallTimeMs()), SECOND_MS);
    return () => clearInterval(interval);
  }, [clock, isOffered]);

  function handlePress(): void {
    if (reopenSession(record) === 'logged') router.replace('/session');
  }

  if (!isOffered) return null;
  return (
    <Button
      label={t('log.pulseLost')}
      caption={t('log.pulseLostCaption')}
      icon={HeartOff}
      variant="danger"
      onPress={handlePress}
    />
  );
}
