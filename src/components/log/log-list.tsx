import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ListCell } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { LogRow } from '@/lib/report/log-rows';

import { LogRowView } from './log-row-view';

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };

interface LogListProps {
  rows: LogRow[];
  /** Shown above the entries, or beside them in two columns. */
  summary: ReactNode;
  hint: string;
  /** Returns undefined for a row that is not a button. */
  getPressHandler?: (row: LogRow) => (() => void) | undefined;
}

export function LogList({ rows, summary, hint, getPressHandler }: LogListProps): ReactNode {
  const { hasTwoColumns } = useLayout();
  const header = (
    <View className="gap-3 pb-2">
      {!hasTwoColumns && summary}
      <Text className="px-1 text-xs text-muted">{hint}</Text>
    </View>
  );

  return (
    <View className="flex-1 flex-row">
      {hasTwoColumns && (
        <View className="flex-1">
          <ScrollView contentContainerClassName="gap-3 pb-4 pl-4">{summary}</ScrollView>
        </View>
      )}
      <View className="flex-1">
        <FlashList
          testID="log-list"
          data={rows}
          keyExtractor={({ entry }) => entry.id}
          contentContainerStyle={LIST_PADDING}
          ListHeaderComponent={header}
          renderItem={({ item, index }) => (
            <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
              <LogRowView row={item} onPress={getPressHandler?.(item)} />
            </ListCell>
          )}
        />
      </View>
    </View>
  );
}
