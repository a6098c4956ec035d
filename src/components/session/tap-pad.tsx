import { tva } from '@gluestack-ui/utils/nativewind-utils';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { addTap, getRateAdvice, measureRate, MIN_TAP_COUNT } from '@/lib/compression-rate';
import { MAX_BPM, MIN_BPM } from '@/models/settings';
import { t } from '@/translations';

const ICONS = {
  none: { icon: Pointer, color: 'blue' },
  faster: { icon: ArrowUp, color: 'amber' },
  slower: { icon: ArrowDown, color: 'amber' },
  right: { icon: Check, color: 'green' },
} as const;

const padStyle = tva({
  slots: {
    pad: 'h-36 select-none items-center justify-center gap-0.5 rounded-2xl border-2 px-2 active:opacity-70',
    text: 'text-center font-bold text-lg',
  },
  variants: {
    color: {
      blue: { pad: 'border-blue/30 bg-blue-tint', text: 'text-blue' },
      amber: { pad: 'border-due bg-amber-tint', text: 'text-amber' },
      green: { pad: 'border-green/40 bg-green-tint', text: 'text-green' },
    },
    isTight: { true: { pad: 'h-32', text: 'text-md' } },
  },
});

interface TapPadProps {
  onLogRate: (rate: number) => void;
}

/** Times each touch by its own timestamp, which a busy JS thread does not delay. */
export function TapPad({ onLogRate }: TapPadProps): ReactNode {
  const [tapTimesMs, setTapTimesMs] = useState<number[]>([]);
  const rate = measureRate(tapTimesMs);
  const advice = rate === null ? null : getRateAdvice(rate);
  const { icon, color } = ICONS[advice ?? 'none'];
  const styles = padStyle({ color, isTight: useLayout().size === 'tight' });
  const remainingCount = MIN_TAP_COUNT - tapTimesMs.length;

  function formatCaption(): string {
    if (rate !== null || tapTimesMs.length === 0)
      return t('metronome.tapPad.target', { min: MIN_BPM, max: MAX_BPM });
    return remainingCount > 0
      ? t('metronome.tapPad.remaining', { count: remainingCount })
      : t('metronome.tapPad.uneven');
  }

  return (
    <TextScale limit="none">
      <View className="gap-2">
        <Pressable
          role="button"
          testID="tap-pad"
          className={styles.pad()}
          onPressIn={({ timeStamp }) => setTapTimesMs((timesMs) => addTap(timesMs, timeStamp))}
        >
          <View className="h-11 flex-row items-center gap-2">
            <Icon icon={icon} color={color} size={30} />
            {rate !== null && (
              <Text
                isNumeric
                scale={1}
                className={styles.text({ class: 'font-extrabold text-4xl' })}
              >
                {t('metronome.tapPad.rate', { rate })}
              </Text>
            )}
          </View>
          <Text aria-live="polite" className={styles.text()}>
            {t(`metronome.tapPad.${advice ?? 'title'}`)}
          </Text>
          <Text className="text-center text-sm text-body">{formatCaption()}</Text>
        </Pressable>
        <Button
          label={t('metronome.tapPad.log')}
          variant="primary"
          sizeClassName="h-12"
          disabled={rate === null}
          onPress={() => rate !== null && onLogRate(rate)}
        />
      </View>
    </TextScale>
  );
}
