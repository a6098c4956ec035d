import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { CopyLogButton } from '@/components/common/copy-log-button';
import { DeleteSessionSheet } from '@/components/common/delete-session-sheet';
import { OutcomeBadge } from '@/components/common/outcome';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { DebriefView } from '@/components/debrief/debrief-view';
import { Button, IconButton } from '@/components/ui/button';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useApp } from '@/hooks/use-app';
import { useCopyText } from '@/hooks/use-copy-text';
import { useSessionActions } from '@/hooks/use-session';
import { formatSummary } from '@/lib/report/copy-text';
import {
  formatSessionTitle,
  formatStartTime,
  getRecordIdentity,
} from '@/lib/report/session-identity';
import type { Command } from '@/lib/session/commands';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

import { DetailsView } from './details-view';
import { SessionLog } from './session-log';

const VIEW_NAMES = ['log', 'debrief', 'details'] as const;

export type ViewName = (typeof VIEW_NAMES)[number];

interface EndedSessionProps {
  initialRecord: SessionRecord;
  initialView: ViewName;
}

/** The log, the debrief and the details of one record. */
export function EndedSession({ initialRecord, initialView }: EndedSessionProps): ReactNode {
  const { dispatchToInactive } = useSessionActions();
  const { toastStore } = useApp();
  const copyText = useCopyText();
  const [record, setRecord] = useState(initialRecord);
  const [view, setView] = useState(initialView);
  const [isDeleting, setDeleting] = useState(false);
  const { state } = record;
  const identity = getRecordIdentity(record);
  const endedAtMs = state.endedAtMs ?? state.lastActivityAtMs;

  function dispatch(command: Command): void {
    const changed = dispatchToInactive(record, command);
    setRecord(changed);
    // The new entry is usually out of view.
    if (changed.log.length > record.log.length) toastStore.getState().showToast('entryAdded');
  }

  function handleDeleted(): void {
    setDeleting(false);
    router.back();
  }

  const footer = (
    <View className="flex-row gap-2">
      <CopyLogButton record={record} />
      <Button
        label={t('record.copySummary')}
        sizeClassName="min-h-[52px] shrink grow px-2 py-1.5"
        labelClassName="text-md"
        onPress={() => copyText(formatSummary(record, endedAtMs))}
      />
    </View>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title={formatSessionTitle(state)} subtitle={formatStartTime(identity)}>
        {view === 'log' ? (
          <IconButton
            icon={Trash}
            color="red"
            label={t('deletion.button')}
            onPress={() => setDeleting(true)}
          />
        ) : (
          <View className="pr-2.5">
            <OutcomeBadge outcome={state.outcome} />
          </View>
        )}
      </ScreenHeader>
      <View className="w-full max-w-[592px] self-center px-4 pb-2.5">
        <SegmentedControl
          size="large"
          label={t('record.views')}
          options={VIEW_NAMES.map((value) => ({ value, label: t(`record.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </View>
      {view === 'log' && <SessionLog record={record} endedAtMs={endedAtMs} onCommand={dispatch} />}
      {view === 'debrief' && <DebriefView record={record} endedAtMs={endedAtMs} />}
      {view === 'details' && (
        <DetailsView record={record} endedAtMs={endedAtMs} onCommand={dispatch} />
      )}
      {isDeleting && (
        <DeleteSessionSheet
          sessionId={record.id}
          identity={identity}
          onDeleted={handleDeleted}
          onCancel={() => setDeleting(false)}
        />
      )}
    </Screen>
  );
}
