import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { TextScale } from '@/components/ui/text';
import type { EventOption } from '@/lib/rules/events';
import type { Phase } from '@/models/clinical';

type Group = EventOption['group'];

const LESS_COMMON_GROUPS: Group[] = ['other_procedure', 'measurement'];
const GROUP_ORDER: Record<Phase, Group[]> = {
  arrest: [
    'arrest',
    'procedure',
    'other_drug',
    'infusion',
    ...LESS_COMMON_GROUPS,
    'rhythm',
    'anaphylaxis',
  ],
  post_arrest: [
    'procedure',
    'infusion',
    'other_drug',
    ...LESS_COMMON_GROUPS,
    'arrest',
    'anaphylaxis',
  ],
  reaction: ['anaphylaxis', 'procedure', 'other_drug', 'infusion', ...LESS_COMMON_GROUPS, 'arrest'],
  observation: [
    'anaphylaxis',
    'procedure',
    'other_drug',
    'infusion',
    ...LESS_COMMON_GROUPS,
    'arrest',
  ],
};

const cellStyle = tva({ base: 'w-1/3 p-[3px]', variants: { isWide: { true: 'w-1/2' } } });

interface EventPickerProps {
  options: EventOption[];
  /** Decides the order of the groups. */
  phase: Phase;
  onSelect: (option: EventOption) => void;
}

export function EventPicker({ options, phase, onSelect }: EventPickerProps): ReactNode {
  const { t } = useTranslation();
  if (options.length === 0) return <Banner text={t('events.unavailable')} />;

  return GROUP_ORDER[phase].map((group) => {
    const groupOptions = options.filter((option) => option.group === group);
    if (groupOptions.length === 0) return null;
    const hasPulse = groupOptions.some(({ needsConfirmation }) => needsConfirmation);
    return (
      <TextScale limit="fixed" key={group}>
        <View className="gap-1.5">
          <SectionTitle title={t(hasPulse ? 'events.withPulse' : `events.group.${group}`)} />
          <View className="-m-[3px] flex-row flex-wrap">
            {groupOptions.map((option) => (
              <View key={option.id} className={cellStyle({ isWide: group === 'infusion' })}>
                <Button
                  label={option.label}
                  caption={option.caption}
                  sizeClassName="min-h-11 grow px-0.5"
                  labelClassName="text-sm leading-4"
                  onPress={() => onSelect(option)}
                />
              </View>
            ))}
          </View>
        </View>
      </TextScale>
    );
  });
}
