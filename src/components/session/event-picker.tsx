import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { TextScale } from '@/components/ui/text';
import type { EventOption } from '@/lib/rules/events';
import type { ProtocolId } from '@/models/clinical';

const AGO_OPTIONS_SEC = [0, 30, 60, 120, 180, 240, 300, 360, 480, 600];

const GROUP_ORDER: Record<ProtocolId, EventOption['group'][]> = {
  acls: ['arrest', 'procedure', 'other_drug', 'anaphylaxis'],
  anaphylaxis: ['anaphylaxis', 'procedure', 'other_drug', 'arrest'],
};

interface AgoPickerProps {
  agoSec: number;
  onChange: (agoSec: number) => void;
}

export function AgoPicker({ agoSec, onChange }: AgoPickerProps): ReactNode {
  const { t } = useTranslation();
  const formatOption = (seconds: number): string =>
    seconds < 60
      ? t('events.seconds', { seconds })
      : t('events.minutes', { minutes: seconds / 60 });

  return (
    <TextScale limit="fixed">
      <View role="radiogroup" aria-label={t('events.when')} className="-m-[3px] flex-row flex-wrap">
        {AGO_OPTIONS_SEC.map((seconds) => (
          <View key={seconds} className="w-1/5 p-[3px]">
            <Button
              role="radio"
              aria-checked={seconds === agoSec}
              aria-label={
                seconds === 0 ? t('events.now') : `${formatOption(seconds)} ${t('events.ago')}`
              }
              label={seconds === 0 ? t('events.now') : formatOption(seconds)}
              caption={seconds === 0 ? null : t('events.ago')}
              variant={seconds === agoSec ? 'primary' : 'neutral'}
              sizeClassName="h-11"
              labelClassName="text-sm leading-4"
              captionClassName="text-xs leading-[14px]"
              onPress={() => onChange(seconds)}
            />
          </View>
        ))}
      </View>
    </TextScale>
  );
}

interface EventPickerProps {
  options: EventOption[];
  protocolId: ProtocolId;
  onSelect: (option: EventOption) => void;
}

export function EventPicker({ options, protocolId, onSelect }: EventPickerProps): ReactNode {
  const { t } = useTranslation();
  if (options.length === 0) return <Banner text={t('events.unavailable')} />;

  return GROUP_ORDER[protocolId].map((group) => {
    const groupOptions = options.filter((option) => option.group === group);
    if (groupOptions.length === 0) return null;
    const isAlreadyGiven = groupOptions.some(({ needsConfirmation }) => needsConfirmation);
    return (
      <TextScale limit="fixed" key={group}>
        <View className="gap-1.5">
          <SectionTitle
            title={t(isAlreadyGiven ? 'events.alreadyGiven' : `events.group.${group}`)}
          />
          <View className="-m-[3px] flex-row flex-wrap">
            {groupOptions.map((option) => (
              <View key={option.id} className="w-1/3 p-[3px]">
                <Button
                  label={option.label}
                  caption={option.caption}
                  sizeClassName="h-12 px-0.5"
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
