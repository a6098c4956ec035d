import { router } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, StorageBanner } from '@/components/common/banner';
import { CopyLogButton } from '@/components/common/copy-log-button';
import { DeleteSessionSheet } from '@/components/common/delete-session-sheet';
import { OutcomeSheet } from '@/components/common/outcome';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { IconButton } from '@/components/ui/button';
import { useSessionActions } from '@/hooks/use-session';
import { formatSessionTitle, formatStartTime } from '@/lib/report/session-identity';
import type { Command } from '@/lib/session/commands';
import { getOutcomeChoices } from '@/lib/session/lifecycle';
import type { SessionRecord } from '@/lib/session/record';

import { LogView } from './log-view';
import { NoteCard } from './note-card';
import { ReopenButton } from './reopen-button';
import { SummaryCard } from './summary-card';

interface SessionLogProps {
  initialRecord: SessionRecord;
}

export function SessionLog({ initialRecord }: SessionLogProps): ReactNode {
  const { t } = useTranslation();
  const { dispatchToInactive } = useSessionActions();
  const [record, setRecord] = useState(initialRecord);
  const [sheet, setSheet] = useState<'outcome' | 'delete' | null>(null);
  const { state, metadata } = record;
  const endedAtMs = state.endedAtMs ?? state.lastActivityAtMs;

  function dispatch(command: Command): void {
    setRecord(dispatchToInactive(record, command));
    setSheet(null);
  }

  const summary = (
    <>
      <StorageBanner />
      {state.isPractice && <Banner icon={GraduationCap} tint="blue" text={t('log.practice')} />}
      {metadata.unreadableRecord !== undefined && <Banner text={t('log.partlyUnreadable')} />}
      <SummaryCard
        state={state}
        endedAtMs={endedAtMs}
        onChangeOutcome={() => setSheet('outcome')}
      />
      <ReopenButton record={record} />
      <NoteCard
        sessionId={record.id}
        note={metadata.note}
        onSave={(note) => dispatch({ type: 'set_note', note })}
      />
    </>
  );

  return (
    <Screen footer={<CopyLogButton record={record} />}>
      <ScreenHeader title={formatSessionTitle(state)} subtitle={formatStartTime(state)}>
        <IconButton
          icon={Trash}
          color="red"
          label={t('deletion.button')}
          onPress={() => setSheet('delete')}
        />
      </ScreenHeader>
      <LogView record={record} summary={summary} onCorrect={dispatch} />
      {sheet === 'outcome' && (
        <OutcomeSheet
          title={t('outcome.correctTitle')}
          outcomes={getOutcomeChoices(state)}
          onSelect={(outcome) => dispatch({ type: 'outcome', outcome })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'delete' && (
        <DeleteSessionSheet
          sessionId={record.id}
          identity={state}
          onDeleted={() => {
            setSheet(null);
            router.back();
          }}
          onCancel={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
