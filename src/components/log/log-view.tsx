import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ListCell } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { getLogRows } from '@/lib/report/log-rows';
import type { Correction } from '@/lib/session/corrections';
import type { SessionRecord } from '@/lib/session/record';

import { EntrySheet } from './entry-sheet';
import { LogRowView } from './log-row-view';

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };

interface LogViewProps {
  record: SessionRecord;
  /** Shown above the entries, or beside them in two columns. */
  summary: ReactNode;
  isNewestFirst?: boolean;
  onCorrect: (correction: Correction) => void;
}

export function LogView({ record, summary, isNewestFirst, onCorrect }: LogViewProps): ReactNode {
  const { t } = useTranslation();
  const { hasTwoColumns } = useLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const rows = useMemo(
    () => (isNewestFirst ? getLogRows(record).reverse() : getLogRows(record)),
    [isNewestFirst, record],
  );
  const selectedRow = rows.find(({ entry }) => entry.id === selectedId);
  const header = (
    <View className="gap-3 pb-2">
      {!hasTwoColumns && summary}
      <Text className="px-1 text-xs text-muted">
        {t(isNewestFirst ? 'log.newestFirstHint' : 'log.correctionHint')}
      </Text>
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
          renderItem={({ item, index }) => {
            const { id, kind, effects } = item.entry;
            const isCorrectable =
              kind === 'action' || kind === 'note' || effects?.stepId || effects?.end;
            return (
              <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
                <LogRowView
                  row={item}
                  onPress={isCorrectable ? () => setSelectedId(id) : undefined}
                />
              </ListCell>
            );
          }}
        />
      </View>
      {selectedRow && (
        <EntrySheet
          record={record}
          row={selectedRow}
          onCorrect={onCorrect}
          onClose={() => setSelectedId(null)}
        />
      )}
    </View>
  );
}
