import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { t } from '@/translations';

/** Marks a practice on the timer panel's colors. */
export function PracticeBadge(): ReactNode {
  return (
    <View className="self-start rounded-full bg-pulse px-1.5">
      <Text scale={1} className="font-extrabold text-xs text-panel">
        {t('common.practice')}
      </Text>
    </View>
  );
}
