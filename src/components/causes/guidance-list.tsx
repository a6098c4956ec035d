import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { preventDoseWrapping } from '@/lib/text';

const listStyle = tva({
  slots: { list: 'gap-1', text: 'text-md' },
  variants: { isSpacious: { true: { list: 'gap-1.5', text: 'text-base' } } },
});

interface GuidanceListProps {
  items: { label: string; detail?: string }[];
  isSpacious?: boolean;
}

export function GuidanceList({ items, isSpacious }: GuidanceListProps): ReactNode {
  const styles = listStyle({ isSpacious });
  return (
    <View className={styles.list()}>
      {items.map(({ label, detail }) => (
        <View key={label} className="flex-row gap-2">
          <Text aria-hidden className={styles.text({ class: 'text-muted' })}>
            •
          </Text>
          <View accessible className="flex-1">
            <Text className={styles.text({ class: 'font-semibold' })}>
              {preventDoseWrapping(label)}
            </Text>
            {detail && <Text className="text-sm text-muted">{preventDoseWrapping(detail)}</Text>}
          </View>
        </View>
      ))}
    </View>
  );
}
