import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { type SituationId, situationIdSchema } from '@/models/findings';
import type { Situation, TreatmentOption } from '@/models/patient-guidance';
import type { Cause } from '@/models/protocol';

import { GuidanceList } from './guidance-list';
import { SITUATION_ICONS } from './situation-icons';
import { SourceNote } from './source-note';

function formatOption({ label, detail }: TreatmentOption): string {
  return detail ? `${label}. ${detail}` : label;
}

interface HeadingProps {
  title: string;
  subtitle: string;
}

function Heading({ title, subtitle }: HeadingProps): ReactNode {
  return (
    <View className="shrink">
      <Text role="heading" className="font-bold text-lg">
        {title}
      </Text>
      <Text className="text-sm text-muted">{subtitle}</Text>
    </View>
  );
}

function CauseEntry({ name, clue, response, optionGroups }: Cause): ReactNode {
  return (
    <View className="gap-1.5 p-3.5">
      <Heading title={name} subtitle={clue} />
      {response && <Text className="text-md text-body">{response}</Text>}
      {optionGroups.map(({ variant, caution, options, source }) => (
        <View key={variant ?? name} className="gap-1">
          {(variant ?? caution) && (
            <Text className="font-bold text-xs uppercase tracking-wider text-muted">
              {[variant, caution].filter(Boolean).join(' · ')}
            </Text>
          )}
          <GuidanceList lines={options.map(formatOption)} />
          <SourceNote source={source} />
        </View>
      ))}
    </View>
  );
}

interface SituationEntryProps {
  id: SituationId;
  situation: Situation;
}

function SituationEntry({ id, situation }: SituationEntryProps): ReactNode {
  const { t } = useTranslation();
  const { name, criterion, guidance, options, changes, source } = situation;
  const drugLines = options
    .filter(({ dose }) => dose)
    .map((option) => t('situations.option', { option: formatOption(option) }));
  return (
    <View className="gap-1.5 p-3.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={SITUATION_ICONS[id]} tint="blue" size="small" />
        <Heading title={name} subtitle={criterion} />
      </View>
      <GuidanceList lines={[...guidance, ...drugLines]} />
      <Text className="text-sm text-body">{`${t('situations.changes')}: ${changes}`}</Text>
      <SourceNote source={source} />
    </View>
  );
}

/** The causes and the special situations, for reading. It needs no session and does not scroll. */
export function CausesReference(): ReactNode {
  const { t } = useTranslation();
  const { acls } = useApp().content.protocols;
  if (!acls) return <Text className="text-muted">{t('common.protocolUnavailable')}</Text>;
  return (
    <View className="gap-5">
      <RowGroup title={t('causes.title')}>
        {acls.causes.map((cause) => (
          <CauseEntry key={cause.id} {...cause} />
        ))}
      </RowGroup>
      <RowGroup title={t('situations.title')}>
        {situationIdSchema.options.map((id) => (
          <SituationEntry key={id} id={id} situation={acls.situations[id]} />
        ))}
      </RowGroup>
    </View>
  );
}
