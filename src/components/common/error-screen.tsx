import { type ErrorBoundaryProps, router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { TextScale } from '@/components/ui/text';
import { useActiveRecord } from '@/hooks/use-session';
import { t } from '@/translations';

import { CopyLogButton } from './copy-log-button';
import { MessageState } from './message-state';
import { Screen } from './screen';
import { ToastHost } from './toast-host';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const record = useActiveRecord();

  async function handleRetry(): Promise<void> {
    await retry();
    if (record) router.navigate('/session');
  }

  return (
    <TextScale limit="reading">
      <Screen>
        <MessageState
          icon={TriangleAlert}
          tint="amber"
          title={t('error.title')}
          description={t(record ? 'error.sessionSafe' : 'error.recordsSafe')}
        >
          <Button
            label={t(record ? 'common.resumeSession' : 'common.retry')}
            variant="primary"
            onPress={handleRetry}
          />
          {record && <CopyLogButton record={record} />}
        </MessageState>
        <ToastHost />
      </Screen>
    </TextScale>
  );
}
