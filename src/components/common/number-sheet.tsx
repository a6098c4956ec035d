import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { applyKey } from '@/lib/keypad';
import type { ValueRange } from '@/models/event-catalog';
import { t } from '@/translations';

import { Keypad } from './keypad';

const displayStyle = tva({
  slots: {
    display: 'flex-row items-center gap-2 rounded-xl bg-well px-4 py-2',
    value: 'font-extrabold text-3xl',
    range: 'flex-1 text-right text-sm text-muted',
  },
  variants: {
    isTight: { true: { display: 'h-9 px-3 py-0', value: 'text-2xl', range: 'text-xs' } },
    isOutOfRange: { true: { range: 'font-semibold text-red' } },
  },
});

interface NumberSheetProps {
  title: string;
  range: ValueRange;
  submitLabel: string;
  onSubmit: (value: number) => void;
  onClose: () => void;
}

export function NumberSheet({
  title,
  range,
  submitLabel,
  onSubmit,
  onClose,
}: NumberSheetProps): ReactNode {
  const [digits, setDigits] = useState('');
  const value = Number(digits);
  const isOutOfRange = digits !== '' && (value < range.min || value > range.max);
  const isTight = useLayout().size === 'tight';
  const styles = displayStyle({ isTight, isOutOfRange });

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <TextScale limit={isTight ? 'none' : 'fixed'}>
        <View className={styles.display()}>
          <Text isNumeric aria-live="polite" className={styles.value()}>
            {digits || '–'}
          </Text>
          <Text className="text-muted">{range.unit}</Text>
          <Text className={styles.range()}>
            {t(isOutOfRange ? 'keypad.outOfRange' : 'keypad.range', {
              min: range.min,
              max: range.max,
            })}
          </Text>
        </View>
        <Keypad
          hasDecimal={range.hasDecimal}
          submitLabel={submitLabel}
          canSubmit={digits !== '' && !isOutOfRange}
          onKeyPress={(key) => setDigits((current) => applyKey(current, key, range))}
          onSubmit={() => onSubmit(value)}
        />
      </TextScale>
    </Sheet>
  );
}
