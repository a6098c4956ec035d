import { type ErrorBoundaryProps, router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useCopyText } from '@/hooks/use-copy-text';
import { useActiveRecord } from '@/hooks/use-session';
import { formatSessionLog } from '@/lib/record/copy-text';

import { MessageState } from './message-state';
import { Screen } from './screen';
import { ToastHost } from './toast-host';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { sessionStore } = useApp();
  const record = useActiveRecord();
  const copyText = useCopyText();

  async function handleRetry(): Promise<void> {
    await retry();
    if (record) router.navigate('/session');
  }

  return (
    <Screen>
      <MessageState
        icon={TriangleAlert}
        tint="amber"
        title={t('error.title')}
        description={t(record ? 'error.sessionSafe' : 'error.recordsSafe')}
      >
        <Button
          label={t(record ? 'common.resumeSession' : 'common.retry')}
          tone="primary"
          onPress={handleRetry}
        />
        {record && (
          <Button
            label={t('log.copy')}
            icon={Copy}
            onPress={() => copyText(formatSessionLog(record, sessionStore.getState().nowMs))}
          />
        )}
      </MessageState>
      <ToastHost />
    </Screen>
  );
}
