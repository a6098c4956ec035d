import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';

import { EndSheet } from '@/components/session/end-sheet';
import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useActiveRecord, useSessionActions } from '@/hooks/use-session';
import type { CommandOf } from '@/lib/session/commands';
import { t } from '@/translations';

interface OpenSessionSheetProps {
  isPracticeRequested: boolean;
  onEnded: () => void;
  onClose: () => void;
}

/** The "end or resume" choice, for a start while another session is open. A practice never ends a real code. */
export function OpenSessionSheet({
  isPracticeRequested,
  onEnded,
  onClose,
}: OpenSessionSheetProps): ReactNode {
  const { sessionStore } = useApp();
  const record = useActiveRecord();
  const { dispatch } = useSessionActions();
  const [isAskingOutcome, setAskingOutcome] = useState(false);
  if (!record) return null;
  const { isPractice } = record.state;
  const canEnd = isPractice || !isPracticeRequested;
  const realCodeDescription = canEnd ? 'openSession.description' : 'openSession.practiceRefused';

  function handleEnd(command: CommandOf<'end'>): void {
    // The second tap of a double tap would end the session that the first one started.
    if (sessionStore.getState().active?.id !== record?.id) return;
    dispatch(command);
    onEnded();
  }

  function handleResume(): void {
    onClose();
    router.navigate('/session');
  }

  if (isAskingOutcome) {
    return <EndSheet title={t('openSession.outcomeTitle')} onEnd={handleEnd} onClose={onClose} />;
  }
  return (
    <Sheet label={t('openSession.title')} onClose={onClose}>
      <SheetHeader icon={Timer} tint="amber" title={t('openSession.title')} onClose={onClose} />
      <Text className="text-lg text-body">
        {t(isPractice ? 'openSession.practiceDescription' : realCodeDescription)}
      </Text>
      <Button
        label={t('common.resumeSession')}
        variant={isPractice ? 'neutral' : 'primary'}
        onPress={handleResume}
      />
      {canEnd && (
        <Button
          label={t('openSession.endAndStart')}
          variant={isPractice ? 'primary' : 'neutral'}
          onPress={() =>
            isPractice ? handleEnd({ type: 'end', outcome: null }) : setAskingOutcome(true)
          }
        />
      )}
    </Sheet>
  );
}
