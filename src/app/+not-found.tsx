import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';

import { MessageState } from '@/components/common/message-state';
import { Screen } from '@/components/common/screen';
import { Button } from '@/components/ui/button';
import { t } from '@/translations';

export default function NotFoundScreen(): ReactNode {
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
