import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { Text, TextScale, useTextScale } from '@/components/ui/text';
import type { ReferenceTable } from '@/lib/reference/types';
import { preventDoseWrapping } from '@/lib/text';

const rowStyle = tva({
  slots: { row: 'px-3 py-2.5', label: 'text-sm text-muted', value: 'text-md' },
  variants: {
    isStacked: {
      false: { row: 'flex-row items-center gap-2', label: 'w-[104px]', value: 'flex-1' },
    },
    isDose: { true: { value: 'font-extrabold text-xl tracking-tight' } },
  },
});

interface TableViewProps {
  table: ReferenceTable;
}

export function TableView({ table: { title, rows } }: TableViewProps): ReactNode {
  const isStacked = useTextScale() > 1;
  if (rows.length === 0) return null;
  return (
    <TextScale limit="row">
      <RowGroup>
        <Text role="heading" className="bg-well px-3 py-2.5 font-bold text-lg">
          {title}
        </Text>
        {rows.map(({ label, value, isDose }) => {
          const styles = rowStyle({ isStacked, isDose });
          return (
            <View key={label} accessible className={styles.row()}>
              <Text className={styles.label()}>{label}</Text>
              <Text className={styles.value()}>{preventDoseWrapping(value)}</Text>
            </View>
          );
        })}
      </RowGroup>
    </TextScale>
  );
}
