import { format } from 'date-fns/format';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/message-state';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { useActiveRecord, useSessionActions } from '@/hooks/use-session';
import { formatAlgorithms } from '@/lib/session/labels';

import { SessionSheet } from './session-sheets';

export function IdleSession(): ReactNode {
  const { t } = useTranslation();
  const record = useActiveRecord();
  const { resumeIdleSession } = useSessionActions();
  const [isEnding, setEnding] = useState(false);
  if (!record) return null;

  return (
    <Screen>
      <ScreenHeader title={formatAlgorithms(record.state.protocolIds)} />
      <MessageState
        icon={Hourglass}
        tint="amber"
        title={t('idle.title')}
        description={t('idle.description', {
          time: format(record.state.lastActivityAtMs, 'EEE d MMM, HH:mm'),
        })}
      >
        <Button label={t('session.endCode')} variant="primary" onPress={() => setEnding(true)} />
        <Button label={t('common.resumeSession')} onPress={resumeIdleSession} />
      </MessageState>
      {isEnding && <SessionSheet name="end" onClose={() => setEnding(false)} />}
    </Screen>
  );
}
