import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/button';

interface CloseButtonProps {
  onPress: () => void;
}

export function CloseButton({ onPress }: CloseButtonProps): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={X}
      label={t('common.close')}
      color="muted"
      className="bg-well"
      onPress={onPress}
    />
  );
}
