import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/ui/button';
import { t } from '@/translations';

interface CloseButtonProps {
  onPress: () => void;
}

export function CloseButton({ onPress }: CloseButtonProps): ReactNode {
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
