import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { OutcomeSheet } from '@/components/common/outcome';
import { Button } from '@/components/ui/button';
import { TextScale } from '@/components/ui/text';
import type { Command } from '@/lib/session/commands';
import { getOutcomeChoices } from '@/lib/session/lifecycle';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

import { HandoverSheet } from './handover-sheet';
import { LogView } from './log-view';
import { MissedEntrySheet } from './missed-entry-sheet';
import { NoteCard } from './note-card';
import { RecordBanners } from './record-banners';
import { ReopenButton } from './reopen-button';
import { SummaryCard } from './summary-card';

interface SessionLogProps {
  record: SessionRecord;
  endedAtMs: number;
  onCommand: (command: Command) => void;
}

export function SessionLog({ record, endedAtMs, onCommand }: SessionLogProps): ReactNode {
  const [sheet, setSheet] = useState<'outcome' | 'missed_entry' | 'handover' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function submitCommand(command: Command): void {
    onCommand(command);
    closeSheet();
  }

  const summary = (
    <>
      <RecordBanners record={record} />
      <SummaryCard
        record={record}
        endedAtMs={endedAtMs}
        onChangeOutcome={() => setSheet('outcome')}
      />
      <ReopenButton record={record} />
      <TextScale limit="fixed">
        <View className="flex-row gap-2">
          <Button
            label={t('missedEntry.title')}
            icon={Plus}
            sizeClassName="min-h-12 shrink grow px-2"
            labelClassName="text-md"
            onPress={() => setSheet('missed_entry')}
          />
          <Button
            label={t('liveLog.handover')}
            icon={ClipboardList}
            sizeClassName="min-h-12 grow px-2"
            labelClassName="text-md"
            onPress={() => setSheet('handover')}
          />
        </View>
      </TextScale>
      <NoteCard
        sessionId={record.id}
        note={record.metadata.note}
        onSave={(note) => onCommand({ type: 'set_note', note })}
      />
    </>
  );

  return (
    <>
      <LogView record={record} summary={summary} onCorrect={onCommand} />
      {sheet === 'outcome' && (
        <OutcomeSheet
          title={t('outcome.correctTitle')}
          outcomes={getOutcomeChoices(record.state)}
          onSelect={(outcome) => submitCommand({ type: 'outcome', outcome })}
          onClose={closeSheet}
        />
      )}
      {sheet === 'missed_entry' && (
        <MissedEntrySheet
          record={record}
          endedAtMs={endedAtMs}
          onLog={submitCommand}
          onClose={closeSheet}
        />
      )}
      {sheet === 'handover' && (
        <HandoverSheet record={record} endedAtMs={endedAtMs} onClose={closeSheet} />
      )}
    </>
  );
}
