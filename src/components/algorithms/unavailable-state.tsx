import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { MessageState } from '@/components/common/message-state';
import { t } from '@/translations';

export function UnavailableState(): ReactNode {
  return (
    <MessageState
      icon={TriangleAlert}
      tint="amber"
      title={t('common.protocolUnavailable')}
      description={t('run.protocolFailed')}
    />
  );
}
