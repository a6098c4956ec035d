import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import type { Measure } from '@/lib/report/measures';
import { formatTimer } from '@/lib/time';
import type { ColorToken } from '@/theme';
import { t } from '@/translations';

/** More values than this take a line of their own. */
const MAX_INLINE_VALUE_COUNT = 2;

const STATUS_ICONS: Record<Measure['status'], { icon: LucideIcon; color: ColorToken }> = {
  within_target: { icon: CircleCheck, color: 'green' },
  outside_target: { icon: CircleAlert, color: 'amber' },
  no_target: { icon: Timer, color: 'muted' },
  not_logged: { icon: CircleDashed, color: 'muted' },
};

const valueStyle = tva({
  base: 'font-extrabold text-lg',
  variants: {
    isInline: { false: 'pt-1 font-bold text-md' },
    isMissing: { true: 'font-semibold text-md text-muted' },
  },
});

interface MeasureRowProps {
  measure: Measure;
}

export function MeasureRow({ measure: { id, status, valuesSec } }: MeasureRowProps): ReactNode {
  const isMissing = status === 'not_logged';
  const isConfirmation = id === 'airway_confirmed' && !isMissing;
  const times = valuesSec.map(formatTimer).join(' · ');
  const label = t(`debrief.measure.${id}.label`);
  const caption = isConfirmation
    ? t('debrief.confirmedAfter', { time: times })
    : t(`debrief.measure.${id}.caption`);
  const value = isConfirmation ? t('debrief.yes') : times || t('debrief.notLogged');
  const hasTarget = status === 'within_target' || status === 'outside_target';
  const spokenParts = [
    `${label}: ${value}`,
    caption,
    ...(hasTarget ? [t(`debrief.status.${status}`)] : []),
  ];
  const isInline = valuesSec.length <= MAX_INLINE_VALUE_COUNT;
  const valueText = <Text className={valueStyle({ isInline, isMissing })}>{value}</Text>;

  return (
    <TextScale limit="fixed">
      <View
        accessible
        aria-label={spokenParts.join('. ')}
        className="min-h-14 flex-row items-center gap-3 px-3.5 py-2"
      >
        <Icon {...STATUS_ICONS[status]} size={22} />
        <View className="flex-1">
          <Text className="font-semibold text-md">{label}</Text>
          <Text className="text-[13px] leading-4 text-muted">{caption}</Text>
          {!isInline && valueText}
        </View>
        {isInline && valueText}
      </View>
    </TextScale>
  );
}
