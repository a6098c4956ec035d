import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, TextScale } from './text';
import { type Tint, TINTS } from './variants';

interface BadgeProps {
  label: string;
  tint?: Tint;
}

export function Badge({ label, tint = 'neutral' }: BadgeProps): ReactNode {
  return (
    <View className={`rounded-full px-2.5 py-1 ${TINTS[tint].fill}`}>
      <TextScale limit="fixed">
        <Text className={`font-semibold text-xs ${TINTS[tint].text}`}>{label}</Text>
      </TextScale>
    </View>
  );
}
