import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { selectMainTimer } from '@/hooks/shared-rules';
import type { LayoutSize } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { formatMainTimer } from '@/lib/display/main-timer';

import { formatTimerLabel } from './panel-display';

/** The length of "1:31". Longer text, such as "+12:06", is scaled down to the same width. */
const FULL_SIZE_LENGTH = 4;

const timerStyle = tva({
  slots: {
    digits: 'font-extrabold tracking-tight text-on-panel',
    track: 'h-1.5 overflow-hidden rounded-full',
    bar: 'h-full rounded-full bg-pulse',
  },
  variants: {
    size: {
      tight: { digits: 'text-5xl' },
      compact: { digits: 'text-6xl' },
      regular: { digits: 'text-7xl' },
      large: { digits: 'text-7xl' },
    },
    hasBar: { true: { track: 'bg-on-panel/15' } },
    isAlert: { true: { bar: 'bg-on-panel' } },
  },
});

interface MainTimerViewProps {
  size: LayoutSize;
}

export function MainTimerView({ size }: MainTimerViewProps): ReactNode {
  const timer = useRule(selectMainTimer);
  const hasBar = timer?.remainingFraction !== undefined;
  const isAlert = timer?.variant === 'alert';
  const classNames = useMemo(() => {
    const { digits, track, bar } = timerStyle({ size, hasBar, isAlert });
    return { digits: digits(), track: track(), bar: bar() };
  }, [size, hasBar, isAlert]);
  if (!timer) return null;
  const digits = formatMainTimer(timer);

  return (
    <View accessible className="flex-1 justify-between">
      <Text
        isNumeric
        scale={1}
        numberOfLines={1}
        className="font-bold text-[13px] leading-4 uppercase tracking-wide text-on-panel-muted"
      >
        {formatTimerLabel(timer)}
      </Text>
      <Text
        isNumeric
        testID="cpr-timer"
        numberOfLines={1}
        scale={Math.min(1, FULL_SIZE_LENGTH / digits.length)}
        className={classNames.digits}
      >
        {digits}
      </Text>
      <View className={classNames.track}>
        <View
          className={classNames.bar}
          style={{ width: `${(timer.remainingFraction ?? 0) * 100}%` }}
        />
      </View>
    </View>
  );
}
