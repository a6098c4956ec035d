import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { type SituationId, situationIdSchema } from '@/models/findings';
import type { Situation } from '@/models/patient-guidance';
import type { AclsProtocol, Cause } from '@/models/protocol';
import { t } from '@/translations';

import { GuidanceList } from './guidance-list';
import { SITUATION_ICONS } from './situation-icons';
import { SourceNote } from './source-note';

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
            <Text className="pt-1.5 font-bold text-xs uppercase tracking-wider text-muted">
              {[variant, caution].filter(Boolean).join(' · ')}
            </Text>
          )}
          <GuidanceList items={options} />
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
  const { name, criterion, guidance, options, changes, source } = situation;
  const drugItems = options
    .filter(({ dose }) => dose)
    .map(({ label, detail }) => ({ label: t('situations.option', { option: label }), detail }));
  return (
    <View className="gap-1.5 p-3.5">
      <View className="flex-row items-center gap-2.5">
        <IconTile icon={SITUATION_ICONS[id]} tint="blue" size="small" />
        <Heading title={name} subtitle={criterion} />
      </View>
      <GuidanceList items={[...guidance.map((label) => ({ label })), ...drugItems]} />
      <Text className="text-sm text-body">{`${t('situations.changes')}: ${changes}`}</Text>
      <SourceNote source={source} />
    </View>
  );
}

interface CausesReferenceProps {
  protocol: AclsProtocol;
}

/** The causes and the special situations, for reading. It needs no session and does not scroll. */
export function CausesReference({ protocol }: CausesReferenceProps): ReactNode {
  return (
    <View className="gap-5">
      <RowGroup title={t('causes.title')}>
        {protocol.causes.map((cause) => (
          <CauseEntry key={cause.id} {...cause} />
        ))}
      </RowGroup>
      <RowGroup title={t('situations.title')}>
        {situationIdSchema.options.map((id) => (
          <SituationEntry key={id} id={id} situation={protocol.situations[id]} />
        ))}
      </RowGroup>
    </View>
  );
}
