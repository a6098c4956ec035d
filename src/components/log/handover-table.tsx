import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { ReportItem } from '@/lib/report/types';
import { preventDoseWrapping } from '@/lib/text';

interface HandoverTableProps {
  items: ReportItem[];
}

export function HandoverTable({ items }: HandoverTableProps): ReactNode {
  return (
    <View>
      {items.map(({ label, value }, index) => (
        <View key={index} accessible className="flex-row gap-3 border-t border-line py-1.5">
          <Text className="max-w-[45%] text-sm text-muted">{label}</Text>
          <Text
            className="flex-1 text-right font-semibold text-sm"
            isNumeric={/^[\d:]+$/.test(value)}
          >
            {preventDoseWrapping(value)}
          </Text>
        </View>
      ))}
    </View>
  );
}
