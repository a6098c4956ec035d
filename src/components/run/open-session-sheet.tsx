import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OutcomeSheet } from '@/components/common/outcome';
import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useActiveRecord, useSessionActions } from '@/hooks/use-session';
import { getOutcomeChoices } from '@/lib/session/corrections';
import type { Outcome } from '@/models/clinical';

interface OpenSessionSheetProps {
  onEnded: () => void;
  onClose: () => void;
}

/** The "end or resume" choice, for a start while another session is open. */
export function OpenSessionSheet({ onEnded, onClose }: OpenSessionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { sessionStore } = useApp();
  const record = useActiveRecord();
  const { endSession } = useSessionActions();
  const [isAskingOutcome, setAskingOutcome] = useState(false);
  if (!record) return null;
  const { isPractice } = record.state;

  function handleEnd(outcome: Outcome | null): void {
    // The second tap of a double tap would end the session that the first one started.
    if (sessionStore.getState().active?.id !== record?.id) return;
    endSession(outcome);
    onEnded();
  }

  function handleResume(): void {
    onClose();
    router.navigate('/session');
  }

  if (isAskingOutcome) {
    return (
      <OutcomeSheet
        title={t('openSession.outcomeTitle')}
        outcomes={getOutcomeChoices(record.state)}
        onSelect={handleEnd}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet label={t('openSession.title')} onClose={onClose}>
      <SheetHeader icon={Timer} tint="amber" title={t('openSession.title')} onClose={onClose} />
      <Text className="text-lg text-body">
        {t(isPractice ? 'openSession.practiceDescription' : 'openSession.description')}
      </Text>
      <Button
        label={t('common.resumeSession')}
        variant={isPractice ? 'neutral' : 'primary'}
        onPress={handleResume}
      />
      <Button
        label={t('openSession.endAndStart')}
        variant={isPractice ? 'primary' : 'neutral'}
        onPress={() => (isPractice ? handleEnd(null) : setAskingOutcome(true))}
      />
    </Sheet>
  );
}
