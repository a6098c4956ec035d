import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import { type ReactNode, useState } from 'react';

import { DeleteSessionSheet } from '@/components/common/delete-session-sheet';
import { MessageState } from '@/components/common/message-state';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { t } from '@/translations';

interface UnopenedLogProps {
  sessionId: string;
  status: 'missing' | 'unreadable' | 'unavailable';
  onRetry: () => void;
}

export function UnopenedLog({ sessionId, status, onRetry }: UnopenedLogProps): ReactNode {
  const [isDeleting, setDeleting] = useState(false);

  function handleDeleted(): void {
    setDeleting(false);
    router.back();
  }

  return (
    <Screen>
      <ScreenHeader title={t('log.title')} />
      <MessageState
        icon={FileX}
        tint="amber"
        title={t(`log.${status}.title`)}
        description={t(`log.${status}.description`)}
      >
        {status === 'unavailable' ? (
          <Button label={t('common.retry')} variant="primary" onPress={onRetry} />
        ) : (
          <Button
            label={t('log.toHistory')}
            variant="primary"
            onPress={() => router.dismissTo('/history')}
          />
        )}
        {status === 'unreadable' && (
          <Button label={t('deletion.button')} onPress={() => setDeleting(true)} />
        )}
      </MessageState>
      {isDeleting && (
        <DeleteSessionSheet
          sessionId={sessionId}
          identity={null}
          onDeleted={handleDeleted}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
