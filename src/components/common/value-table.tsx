import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text, useTextScale } from '@/components/ui/text';
import { preventDoseWrapping } from '@/lib/text';

const CLOCK_PATTERN = /^[\d:]+$/;
/** Above this text scale, a drug's name is wider than the column of labels. */
const MAX_COLUMNS_TEXT_SCALE = 1.15;

const tableStyle = tva({
  slots: {
    row: 'border-t border-line',
    label: 'text-muted',
    value: 'font-semibold',
  },
  variants: {
    hasColumns: {
      true: {
        row: 'flex-row gap-3',
        label: 'w-[38%] min-w-[116px] max-w-[180px]',
        value: 'flex-1',
      },
    },
    size: {
      small: { row: 'py-1.5', label: 'text-sm', value: 'text-sm' },
      medium: { row: 'py-2', label: 'text-md', value: 'text-md' },
    },
  },
});

interface ValueTableProps {
  items: { label: string; value: string }[];
  size?: 'small' | 'medium';
}

export function ValueTable({ items, size = 'small' }: ValueTableProps): ReactNode {
  const hasColumns = useTextScale() <= MAX_COLUMNS_TEXT_SCALE;
  const { row, label, value } = tableStyle({ size, hasColumns });
  const classNames = { row: row(), label: label(), value: value() };
  return (
    <View>
      {items.map((item, index) => (
        <View key={index} accessible className={classNames.row}>
          <Text className={classNames.label}>{item.label}</Text>
          <Text className={classNames.value} isNumeric={CLOCK_PATTERN.test(item.value)}>
            {preventDoseWrapping(item.value)}
          </Text>
        </View>
      ))}
    </View>
  );
}
