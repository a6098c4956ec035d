import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { format } from 'date-fns/format';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteSessionSheet } from '@/components/common/delete-session-sheet';
import { ListCell, SectionTitle } from '@/components/ui/card';
import { groupByMonth, type HistoryRow } from '@/lib/report/history-rows';
import type { HistoryItem } from '@/stores/storage/session-repository';

import { type DeleteRequest, HistoryRowView } from './history-row-view';

const LIST_PADDING = { paddingHorizontal: 16, paddingBottom: 16 };
/** By default the list holds its position, which would hide a new session above the top. */
const NO_POSITION_ANCHOR = { disabled: true };

interface HistoryListProps {
  items: HistoryItem[];
}

export function HistoryList({ items }: HistoryListProps): ReactNode {
  const { t } = useTranslation();
  const rows = useMemo(() => groupByMonth(items), [items]);
  const [deleteRequest, setDeleteRequest] = useState<DeleteRequest | null>(null);
  const closeSheet = (): void => setDeleteRequest(null);

  const renderRow = useCallback<ListRenderItem<HistoryRow>>(
    ({ item: row }) =>
      row.type === 'heading' ? (
        <SectionTitle
          title={
            row.monthStartMs === null
              ? t('history.unreadableHeading')
              : format(row.monthStartMs, 'MMMM yyyy')
          }
          className="px-1 pb-2 pt-4"
        />
      ) : (
        <ListCell isFirst={row.isFirst} isLast={row.isLast}>
          <HistoryRowView id={row.key} session={row.session} onDelete={setDeleteRequest} />
        </ListCell>
      ),
    [t],
  );

  return (
    <>
      <FlashList
        testID="history-list"
        data={rows}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        renderItem={renderRow}
      />
      {deleteRequest && (
        <DeleteSessionSheet
          sessionId={deleteRequest.id}
          sessionLabel={deleteRequest.label}
          onDeleted={closeSheet}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
