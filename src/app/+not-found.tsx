import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/message-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';

export default function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon={Compass}
        title={t('notFound.title')}
        description={t('notFound.description')}
      >
        <Button label={t('common.goToRun')} variant="primary" onPress={() => router.replace('/')} />
      </MessageState>
    </Screen>
  );
}
