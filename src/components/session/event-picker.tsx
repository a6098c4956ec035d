import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { TextScale } from '@/components/ui/text';
import { useIsFirstRender } from '@/hooks/use-first-render';
import { useLayout } from '@/hooks/use-layout';
import type { EventOption } from '@/lib/rules/events';
import type { Phase } from '@/models/clinical';
import { t } from '@/translations';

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

/** With more groups than this, all but the first are rendered while the sheet opens. */
const MAX_EAGER_GROUP_COUNT = 2;

const cellStyle = tva({ base: 'w-1/3 p-[3px]', variants: { isWide: { true: 'w-1/2' } } });

interface EventPickerProps {
  options: EventOption[];
  /** Decides the order of the groups. */
  phase: Phase;
  onSelect: (option: EventOption) => void;
}

export function EventPicker({ options, phase, onSelect }: EventPickerProps): ReactNode {
  const isFirstRender = useIsFirstRender();
  const { size } = useLayout();
  if (options.length === 0) return <Banner text={t('events.unavailable')} />;

  const groups = GROUP_ORDER[phase].filter((group) =>
    options.some((option) => option.group === group),
  );
  // A tablet can show every group, so its sheet takes its height from them.
  const isPartial = isFirstRender && size !== 'large' && groups.length > MAX_EAGER_GROUP_COUNT;
  return (
    <>
      {(isPartial ? groups.slice(0, 1) : groups).map((group) => (
        <EventGroup key={group} group={group} options={options} onSelect={onSelect} />
      ))}
      {/* Opens the sheet at its full height, so that the other groups move no button. */}
      {isPartial && <View className="h-screen" />}
    </>
  );
}

interface EventGroupProps extends Omit<EventPickerProps, 'phase'> {
  group: Group;
}

const EventGroup = memo(function EventGroup({
  group,
  options,
  onSelect,
}: EventGroupProps): ReactNode {
  const groupOptions = options.filter((option) => option.group === group);
  const hasPulse = groupOptions.some(({ needsConfirmation }) => needsConfirmation);
  return (
    <TextScale limit="fixed">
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
