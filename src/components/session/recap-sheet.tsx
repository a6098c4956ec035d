import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useRule } from '@/hooks/use-session';
import { getRecapLines } from '@/lib/prompts/recap';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

interface RecapSheetProps {
  onClose: () => void;
}

export function RecapSheet({ onClose }: RecapSheetProps): ReactNode {
  const lines = useRule(getRecapLines) ?? [t('session.unavailable')];
  return (
    <Sheet label={t('session.recap')} onClose={onClose}>
      <SheetHeader icon={ListChecks} tint="blue" title={t('session.recap')} onClose={onClose} />
      <View testID="recap">
        {lines.map((line, index) => (
          <Text key={index} className="border-t border-line py-2.5 font-semibold text-lg">
            {preventDoseWrapping(line)}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}
