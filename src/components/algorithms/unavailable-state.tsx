import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageState } from '@/components/common/message-state';

export function UnavailableState(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon={TriangleAlert}
      tint="amber"
      title={t('common.protocolUnavailable')}
      description={t('run.protocolFailed')}
    />
  );
}
