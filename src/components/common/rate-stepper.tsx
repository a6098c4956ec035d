import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Text, TextScale } from '@/components/ui/text';
import { t } from '@/translations';

const rateStyle = tva({
  base: 'px-0.5 font-bold text-lg',
  variants: { isOnPanel: { true: 'text-on-panel' } },
});

interface RateStepperProps {
  bpm: number;
  isOnPanel?: boolean;
  onStep: (deltaBpm: number) => void;
}

export function RateStepper({ bpm, isOnPanel, onStep }: RateStepperProps): ReactNode {
  const buttonProps = isOnPanel ? ({ color: 'on-panel' } as const) : { className: 'bg-well' };
  return (
    <TextScale limit={isOnPanel ? 'none' : 'fixed'}>
      <View className="flex-row items-center">
        <IconButton
          icon={Minus}
          label={t('metronome.decrease')}
          {...buttonProps}
          onPress={() => onStep(-1)}
        />
        <View accessible aria-label={t('metronome.rate', { bpm })} className="min-w-9 items-center">
          <Text
            isNumeric
            testID={isOnPanel ? 'metronome-rate' : 'default-metronome-rate'}
            className={rateStyle({ isOnPanel })}
          >
            {bpm}
          </Text>
        </View>
        <IconButton
          icon={Plus}
          label={t('metronome.increase')}
          {...buttonProps}
          onPress={() => onStep(1)}
        />
      </View>
    </TextScale>
  );
}
