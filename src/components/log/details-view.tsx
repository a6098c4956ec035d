import Clock from 'lucide-react-native/icons/clock';
import Eraser from 'lucide-react-native/icons/eraser';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionRow } from '@/components/common/action-row';
import { ChoiceGroup } from '@/components/common/choice-group';
import { RowGroup } from '@/components/ui/card';
import { LinkRow, Row } from '@/components/ui/row';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { getSessionTimeMs } from '@/lib/commands/session-time';
import {
  CHOICE_LABELS,
  DETAIL_LABELS,
  type DetailField,
  getEndFields,
  getOnsetFields,
  getTimeOfDeathMs,
  getTimeOfDeathRange,
} from '@/lib/report/details';
import type { Command } from '@/lib/session/commands';
import type { SessionRecord } from '@/lib/session/record';
import { formatClockTime } from '@/lib/time';
import { detailChoicesSchema, type SessionDetails } from '@/models/session-details';
import { t } from '@/translations';

import { RecordBanners } from './record-banners';
import { TimeSheet } from './time-sheet';

interface DetailRowProps {
  field: DetailField;
  details: SessionDetails | undefined;
  onChange: (details: SessionDetails) => void;
}

function DetailRow({ field, details, onChange }: DetailRowProps): ReactNode {
  const label = DETAIL_LABELS[field];
  const { options } = detailChoicesSchema.entries[field];
  const answer = details?.[field];
  const isYesOrNo = options.length === 2;
  const choices = (
    <ChoiceGroup
      fillsRow={!isYesOrNo}
      label={label}
      choices={options.map((value) => ({
        value,
        label: CHOICE_LABELS[value],
        isSelected: value === answer,
      }))}
      onSelect={(value) => onChange({ [field]: value === answer ? undefined : value })}
    />
  );
  if (isYesOrNo) return <Row label={label}>{choices}</Row>;
  return (
    <View className="gap-2 p-3">
      <TextScale limit="row">
        <Text className="font-semibold text-md">{label}</Text>
      </TextScale>
      {choices}
    </View>
  );
}

interface DetailsViewProps {
  record: SessionRecord;
  endedAtMs: number;
  onCommand: (command: Command) => void;
}

export function DetailsView({ record, endedAtMs, onCommand }: DetailsViewProps): ReactNode {
  // It reads the time as it renders, which the compiler would cache.
  'use no memo';
  const { clock } = useApp().services;
  const [isEditingTime, setEditingTime] = useState(false);
  const { state, metadata } = record;
  const deathAtMs = getTimeOfDeathMs(record);
  const endEntryId = state.phaseChanges.at(-1)?.entryId;
  const saveDetails = (details: SessionDetails): void =>
    onCommand({ type: 'set_details', details });

  function handleTimeSubmit(atMs: number): void {
    if (endEntryId) saveDetails({ timeOfDeath: { atMs, endEntryId } });
    setEditingTime(false);
  }

  const renderRow = (field: DetailField): ReactNode => (
    <DetailRow key={field} field={field} details={metadata.details} onChange={saveDetails} />
  );

  return (
    <ScrollView
      testID="details"
      contentContainerClassName="w-full max-w-[592px] gap-3 self-center px-4 pb-4"
    >
      <RecordBanners record={record} />
      <Text className="px-1 text-sm text-muted">{t('details.hint')}</Text>
      <RowGroup title={t('details.onset')}>{getOnsetFields(state).map(renderRow)}</RowGroup>
      <RowGroup title={t('details.end')}>
        {state.outcome === 'terminated' && (
          <LinkRow
            icon={Clock}
            label={DETAIL_LABELS.timeOfDeath}
            value={
              deathAtMs === null
                ? t('details.notGiven')
                : formatClockTime(deathAtMs, metadata.timeZone)
            }
            onPress={() => setEditingTime(true)}
          />
        )}
        {deathAtMs !== null && (
          <ActionRow
            icon={Eraser}
            label={t('details.clearTime')}
            onPress={() => saveDetails({ timeOfDeath: undefined })}
          />
        )}
        {getEndFields(state).map(renderRow)}
      </RowGroup>
      {isEditingTime && (
        <TimeSheet
          title={DETAIL_LABELS.timeOfDeath}
          description={t('details.endedAt', {
            time: formatClockTime(endedAtMs, metadata.timeZone),
          })}
          initialAtMs={deathAtMs ?? endedAtMs}
          range={getTimeOfDeathRange(record, getSessionTimeMs(record, clock.getWallTimeMs()))}
          timeZone={metadata.timeZone}
          submitLabel={t('common.save')}
          onSubmit={handleTimeSubmit}
          onClose={() => setEditingTime(false)}
        />
      )}
    </ScrollView>
  );
}
