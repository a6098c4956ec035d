import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextScale } from '@/components/ui/text';
import { useIsFirstRender } from '@/hooks/use-first-render';
import { t } from '@/translations';

const AGO_OPTIONS_SEC = [0, 30, 60, 120, 180, 240, 300, 360, 480, 600, 900, 1200];
/** About as many as a phone shows before the row is scrolled. */
const EAGER_OPTION_COUNT = 6;

interface AgoPickerProps {
  agoSec: number;
  onChange: (agoSec: number) => void;
}

/** One row, which scrolls sideways to the earlier times. */
export function AgoPicker({ agoSec, onChange }: AgoPickerProps): ReactNode {
  const optionsSec = useIsFirstRender()
    ? AGO_OPTIONS_SEC.slice(0, EAGER_OPTION_COUNT)
    : AGO_OPTIONS_SEC;
  const formatOption = (seconds: number): string =>
    seconds < 60
      ? t('events.seconds', { seconds })
      : t('events.minutes', { minutes: seconds / 60 });

  return (
    <TextScale limit="fixed">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} className="-mx-4 grow-0">
        <View role="radiogroup" aria-label={t('events.when')} className="flex-row gap-1.5 px-4">
          {optionsSec.map((seconds) => (
            <Button
              key={seconds}
              role="radio"
              aria-checked={seconds === agoSec}
              aria-label={
                seconds === 0 ? t('events.now') : `${formatOption(seconds)} ${t('events.ago')}`
              }
              label={seconds === 0 ? t('events.now') : formatOption(seconds)}
              caption={seconds === 0 ? null : t('events.ago')}
              variant={seconds === agoSec ? 'primary' : 'neutral'}
              sizeClassName="h-11 min-w-[58px] px-1"
              labelClassName="text-sm leading-4"
              captionClassName="text-xs leading-[14px]"
              onPress={() => onChange(seconds)}
            />
          ))}
        </View>
      </ScrollView>
    </TextScale>
  );
}
