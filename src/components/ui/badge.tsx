import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, TextScale } from './text';
import { type Tint, tintStyle } from './variants';

interface BadgeProps {
  label: string;
  tint?: Tint;
}

export function Badge({ label, tint = 'neutral' }: BadgeProps): ReactNode {
  const styles = tintStyle({ tint });
  return (
    <View className={styles.fill({ class: 'rounded-full px-2.5 py-1' })}>
      <TextScale limit="fixed">
        <Text className={styles.text({ class: 'font-semibold text-xs' })}>{label}</Text>
      </TextScale>
    </View>
  );
}
