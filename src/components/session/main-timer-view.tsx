import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { LayoutSize } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { getMainTimer } from '@/lib/display/panel';
import { formatTimer } from '@/lib/time';

import { formatTimerLabel } from './panel-display';

/** A long time, such as 125:00 of observation, uses the second size. */
const DIGIT_SIZES: Record<LayoutSize, [string, string]> = {
  compact: ['text-6xl', 'text-[44px] leading-[58px]'],
  regular: ['text-7xl', 'text-[48px] leading-[74px]'],
  large: ['text-7xl', 'text-[48px] leading-[74px]'],
};

interface MainTimerViewProps {
  size: LayoutSize;
}

export function MainTimerView({ size }: MainTimerViewProps): ReactNode {
  const { t } = useTranslation();
  const timer = useRule(getMainTimer);
  if (!timer) return null;
  const { remainingFraction } = timer;
  const digits = formatTimer(timer.seconds);

  return (
    <View accessible className="flex-1 justify-between">
      <Text
        isNumeric
        numberOfLines={1}
        className="font-bold text-xs uppercase tracking-wider text-on-panel-muted"
      >
        {formatTimerLabel(t, timer)}
      </Text>
      <Text
        isNumeric
        testID="cpr-timer"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        className={`font-extrabold tracking-tight text-on-panel ${DIGIT_SIZES[size][digits.length > 4 ? 1 : 0]}`}
      >
        {digits}
      </Text>
      <View
        className={`h-1.5 overflow-hidden rounded-full ${remainingFraction === undefined ? '' : 'bg-on-panel/15'}`}
      >
        <View
          className="h-full rounded-full bg-pulse"
          style={{ width: `${(remainingFraction ?? 0) * 100}%` }}
        />
      </View>
    </View>
  );
}
