import { type ReactNode, useMemo, useState } from 'react';

import { getLogRows, type LogRow } from '@/lib/report/log-rows';
import type { Command } from '@/lib/session/commands';
import { isCorrectable } from '@/lib/session/corrections';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

import { EntrySheet } from './entry-sheet';
import { LogList } from './log-list';

interface LogViewProps {
  record: SessionRecord;
  /** Shown above the entries, or beside them in two columns. */
  summary: ReactNode;
  isNewestFirst?: boolean;
  onCorrect: (command: Command) => void;
}

export function LogView({ record, summary, isNewestFirst, onCorrect }: LogViewProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const rows = useMemo(
    () => (isNewestFirst ? getLogRows(record).reverse() : getLogRows(record)),
    [isNewestFirst, record],
  );
  const selectedRow = rows.find(({ entry }) => entry.id === selectedId);

  function getPressHandler({ entry }: LogRow): (() => void) | undefined {
    return isCorrectable(entry) ? () => setSelectedId(entry.id) : undefined;
  }

  return (
    <>
      <LogList
        rows={rows}
        summary={summary}
        hint={t(isNewestFirst ? 'log.newestFirstHint' : 'log.correctionHint')}
        getPressHandler={getPressHandler}
      />
      {selectedRow && (
        <EntrySheet
          record={record}
          row={selectedRow}
          onCorrect={onCorrect}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
