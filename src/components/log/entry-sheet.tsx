import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import PenLine from 'lucide-react-native/icons/pen-line';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Syringe from 'lucide-react-native/icons/syringe';
import { type ReactNode, useState } from 'react';

import { ActionRow } from '@/components/common/action-row';
import { ChoiceGroup } from '@/components/common/choice-group';
import { DoseSheet } from '@/components/common/dose-sheet';
import { NumberSheet } from '@/components/common/number-sheet';
import { Card, RowGroup } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp, useSetting } from '@/hooks/use-app';
import { getSessionTimeMs } from '@/lib/commands/session-time';
import { getDetailChoices } from '@/lib/display/detail-offer';
import { formatEntryText, type LogRow } from '@/lib/report/log-rows';
import { createEntryDraft } from '@/lib/rules/dose-form';
import { getEntrySubject } from '@/lib/rules/dose-subjects';
import type { Command } from '@/lib/session/commands';
import { canRestoreEntry, canStrikeEntry, getRetimeRange } from '@/lib/session/corrections';
import { getDetailInput } from '@/lib/session/entry-details';
import type { SessionRecord } from '@/lib/session/record';
import { joinSentences } from '@/lib/text';
import { t } from '@/translations';

import { LogRowView } from './log-row-view';
import { TimeSheet } from './time-sheet';

/** Keeps the corrections in view under a long note. */
const MAX_LINE_COUNT = 3;

interface EntrySheetProps {
  record: SessionRecord;
  row: LogRow;
  onCorrect: (command: Command) => void;
  onClose: () => void;
}

export function EntrySheet({ record, row, onCorrect, onClose }: EntrySheetProps): ReactNode {
  // It reads the time as it renders, which the compiler would cache.
  'use no memo';
  const { services, content } = useApp();
  const shockEnergiesJ = useSetting('shockEnergiesJ');
  const [editor, setEditor] = useState<'time' | 'number' | 'dose' | null>(null);
  const { entry } = row;
  const entryId = entry.id;
  const range = getRetimeRange(
    record,
    entry,
    getSessionTimeMs(record, services.clock.getWallTimeMs()),
  );
  const detailInput = getDetailInput(entry);
  const detailOffer = getDetailChoices(entry, shockEnergiesJ);
  const subject = getEntrySubject(content, entry);
  const canStrike = canStrikeEntry(record, entry);
  const canRestore = canRestoreEntry(record, entry);
  const closeEditor = (): void => setEditor(null);

  function submitCorrection(command: Command): void {
    onCorrect(command);
    onClose();
  }

  if (editor === 'time' && range) {
    return (
      <TimeSheet
        requiresChange
        title={t('correction.changeTime')}
        description={formatEntryText(entry)}
        initialAtMs={row.atMs}
        range={range}
        timeZone={row.timeZone}
        submitLabel={t('common.save')}
        onSubmit={(atMs) => submitCorrection({ type: 'retime', entryId, atMs })}
        onClose={closeEditor}
      />
    );
  }
  if (editor === 'number' && detailInput?.type === 'number') {
    return (
      <NumberSheet
        title={t(`detail.subject.${detailInput.subject}`)}
        range={detailInput}
        submitLabel={t('common.save')}
        onSubmit={(detail) => submitCorrection({ type: 'detail', entryId, detail })}
        onClose={closeEditor}
      />
    );
  }
  if (editor === 'dose' && subject) {
    return (
      <DoseSheet
        title={subject.isInfusion ? t('dose.infusionTitle', { name: subject.name }) : subject.name}
        submitLabel={t('common.save')}
        initialDraft={createEntryDraft(subject, entry)}
        getSubject={() => subject}
        onSubmit={(dose) => submitCorrection({ type: 'set_dose', entryId, dose })}
        onClose={closeEditor}
      />
    );
  }
  return (
    <Sheet label={t('correction.title')} onClose={onClose}>
      <SheetHeader title={t('correction.title')} onClose={onClose} />
      <Card className="bg-page">
        <LogRowView row={row} maxLineCount={MAX_LINE_COUNT} />
      </Card>
      {detailOffer && (
        <ChoiceGroup
          fillsRow
          label={t(`detail.subject.${detailOffer.subject}`)}
          choices={detailOffer.choices.map(({ label, unit, isSelected, command }) => ({
            value: command,
            label: joinSentences(label, unit),
            isSelected,
          }))}
          onSelect={submitCorrection}
        />
      )}
      {(range || canRestore) && (
        <RowGroup>
          {subject && (
            <LinkRow
              icon={Syringe}
              label={t(subject.isInfusion ? 'correction.rate' : 'correction.amountAndRoute')}
              onPress={() => setEditor('dose')}
            />
          )}
          {detailInput?.type === 'number' && (
            <LinkRow
              icon={PenLine}
              label={t('correction.addDetail')}
              description={t('correction.otherValue')}
              onPress={() => setEditor('number')}
            />
          )}
          {detailInput && entry.detail !== undefined && (
            <ActionRow
              icon={Eraser}
              label={t('correction.removeDetail')}
              onPress={() => submitCorrection({ type: 'detail', entryId, detail: undefined })}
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
            <ActionRow
              icon={Strikethrough}
              tint="red"
              label={t('correction.strike')}
              onPress={() => submitCorrection({ type: 'strike', entryId })}
            />
          )}
          {canRestore && (
            <ActionRow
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
