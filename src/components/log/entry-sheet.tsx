import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NumberSheet } from '@/components/common/number-sheet';
import { Card, RowGroup } from '@/components/ui/card';
import { LinkRow, RadioRow } from '@/components/ui/row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { getSessionTimeMs } from '@/lib/commands/session-time';
import { formatEntryText, type LogRow } from '@/lib/report/log-rows';
import type { Correction } from '@/lib/session/commands';
import {
  canRestoreEntry,
  canStrikeEntry,
  getDetailInput,
  getRetimeRange,
} from '@/lib/session/corrections';
import type { SessionRecord } from '@/lib/session/record';

import { LogRowView } from './log-row-view';
import { RetimeSheet } from './retime-sheet';

interface EntrySheetProps {
  record: SessionRecord;
  row: LogRow;
  onCorrect: (correction: Correction) => void;
  onClose: () => void;
}

export function EntrySheet({ record, row, onCorrect, onClose }: EntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { clock } = useApp().services;
  const [editor, setEditor] = useState<'time' | 'number' | null>(null);
  const { entry } = row;
  const entryId = entry.id;
  const range = getRetimeRange(record, entry, getSessionTimeMs(record, clock.getWallTimeMs()));
  const detailInput = getDetailInput(entry);
  const canStrike = canStrikeEntry(record, entry);
  const canRestore = canRestoreEntry(record, entry);

  function submitCorrection(correction: Correction): void {
    onCorrect(correction);
    onClose();
  }

  const saveDetail = (detail: string | undefined): void =>
    submitCorrection({ type: 'detail', entryId, detail });

  if (editor === 'time' && range) {
    return (
      <RetimeSheet
        entryText={formatEntryText(entry)}
        initialAtMs={row.atMs}
        range={range}
        onSave={(atMs) => submitCorrection({ type: 'retime', entryId, atMs })}
        onClose={() => setEditor(null)}
      />
    );
  }
  if (editor === 'number' && detailInput?.type === 'number') {
    return (
      <NumberSheet
        title={t('correction.addDetail')}
        range={detailInput}
        submitLabel={t('common.save')}
        onSubmit={(value) => saveDetail(`${value} ${detailInput.unit}`)}
        onClose={() => setEditor(null)}
      />
    );
  }
  return (
    <Sheet label={t('correction.title')} onClose={onClose}>
      <SheetHeader title={t('correction.title')} onClose={onClose} />
      <Card className="bg-page">
        <LogRowView row={row} />
      </Card>
      {(range || canRestore) && (
        <RowGroup>
          {detailInput?.type === 'choice' &&
            detailInput.choices.map((choice) => (
              <RadioRow
                key={choice}
                label={choice}
                isSelected={entry.detail === choice}
                onPress={() => saveDetail(choice)}
              />
            ))}
          {detailInput?.type === 'number' && (
            <LinkRow
              icon={PenLine}
              label={t('correction.addDetail')}
              description={t(
                detailInput.unit === 'J' ? 'correction.detailUnit.J' : 'correction.detailUnit.mg',
              )}
              value={entry.detail}
              onPress={() => setEditor('number')}
            />
          )}
          {detailInput && entry.detail !== undefined && (
            <LinkRow
              icon={Eraser}
              label={t('correction.removeDetail')}
              onPress={() => saveDetail(undefined)}
            />
          )}
          {range && (
            <LinkRow
              icon={Clock}
              label={t('correction.changeTime')}
              onPress={() => setEditor('time')}
            />
          )}
          {canStrike && (
            <LinkRow
              icon={Strikethrough}
              tint="red"
              label={t('correction.strike')}
              onPress={() => submitCorrection({ type: 'strike', entryId })}
            />
          )}
          {canRestore && (
            <LinkRow
              icon={RotateCcw}
              tint="blue"
              label={t('correction.restore')}
              onPress={() => submitCorrection({ type: 'restore', entryId })}
            />
          )}
        </RowGroup>
      )}
      {entry.kind === 'action' && !canStrike && !canRestore && (
        <Text className="text-sm text-muted">
          {t(entry.undone ? 'correction.cannotRestore' : 'correction.cannotStrike')}
        </Text>
      )}
    </Sheet>
  );
}
