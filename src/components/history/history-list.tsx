import type { ListRenderItem } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { type ReactNode, useState } from 'react';

import { DeleteSessionSheet } from '@/components/common/delete-session-sheet';
import { ListCell, SectionTitle } from '@/components/ui/card';
import {
  getItemIdentity,
  groupByMonth,
  type HistoryItem,
  type HistoryRow,
} from '@/lib/report/history-rows';
import { t } from '@/translations';

import { HistoryRowView } from './history-row-view';
import { PositionKeepingList } from './position-keeping-list';
import { useTodayMs } from './use-today';

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
/** The default anchors the first visible row, which would put a new first row off screen. */
const NO_POSITION_ANCHOR = { disabled: true };

interface HistoryListProps {
  items: HistoryItem[];
}

export function HistoryList({ items }: HistoryListProps): ReactNode {
  const rows = groupByMonth(items);
  const todayMs = useTodayMs();
  const [itemToDelete, setItemToDelete] = useState<HistoryItem | null>(null);
  const closeSheet = (): void => setItemToDelete(null);

  const renderRow: ListRenderItem<HistoryRow> = ({ item: row }) =>
    row.type === 'heading' ? (
      <SectionTitle
        title={
          row.monthStartMs === null
            ? t('history.attentionHeading')
            : format(row.monthStartMs, 'MMMM yyyy')
        }
        className="px-1 pb-2 pt-4"
      />
    ) : (
      <ListCell isFirst={row.isFirst} isLast={row.isLast}>
        <HistoryRowView item={row.item} todayMs={todayMs} onDelete={setItemToDelete} />
      </ListCell>
    );

  return (
    <>
      <PositionKeepingList
        testID="history-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        renderItem={renderRow}
      />
      {itemToDelete && (
        <DeleteSessionSheet
          sessionId={itemToDelete.id}
          identity={getItemIdentity(itemToDelete)}
          onDeleted={closeSheet}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
