import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

interface ConfirmSheetProps {
  icon: LucideIcon;
  title: string;
  description: string;
  confirmLabel: string;
  variant: 'due' | 'danger';
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  icon,
  title,
  description,
  confirmLabel,
  variant,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet label={title} onClose={onCancel}>
      <SheetHeader icon={icon} tint={variant === 'due' ? 'amber' : 'red'} title={title} />
      <TextScale limit="row">
        <Text className="text-lg text-body">{preventDoseWrapping(description)}</Text>
      </TextScale>
      <TextScale limit="fixed">
        <View className="mt-1 flex-row gap-2">
          <Button label={t('common.cancel')} className="flex-1" onPress={onCancel} />
          <Button label={confirmLabel} variant={variant} className="flex-1" onPress={onConfirm} />
        </View>
      </TextScale>
    </Sheet>
  );
}
