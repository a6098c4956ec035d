import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { preventDoseWrapping } from '@/lib/text';

interface GuidanceListProps {
  lines: string[];
}

export function GuidanceList({ lines }: GuidanceListProps): ReactNode {
  return (
    <View className="gap-1">
      {lines.map((line) => (
        <View key={line} className="flex-row gap-2">
          <Text aria-hidden className="text-md text-muted">
            •
          </Text>
          <Text className="flex-1 font-semibold text-md">{preventDoseWrapping(line)}</Text>
        </View>
      ))}
    </View>
  );
}
