import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { ValueRange } from '@/models/event-catalog';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const keypadStyle = tva({
  slots: {
    display: 'flex-row items-center gap-2 rounded-xl bg-well px-4 py-2',
    value: 'font-extrabold text-3xl',
    range: 'flex-1 text-right text-sm text-muted',
    keys: 'gap-2',
    row: 'h-[52px] flex-row gap-2',
  },
  variants: {
    isTight: {
      true: {
        display: 'h-9 px-3 py-0',
        value: 'text-2xl',
        range: 'text-xs',
        keys: 'gap-1',
        row: 'h-11 gap-1',
      },
    },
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

/** An integer keypad with keys large enough for gloves, which leaves the timer visible. */
export function NumberSheet({
  title,
  range,
  submitLabel,
  onSubmit,
  onClose,
}: NumberSheetProps): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const value = Number(digits);
  const isOutOfRange = digits !== '' && (value < range.min || value > range.max);
  const maxDigitCount = String(range.max).length;
  const isTight = useLayout().size === 'tight';
  const styles = keypadStyle({ isTight, isOutOfRange });

  const renderKey = (digit: string): ReactNode => (
    <Button
      key={digit}
      label={digit}
      sizeClassName="flex-1"
      labelClassName="text-xl"
      onPress={() =>
        setDigits((current) => String(Number(current + digit)).slice(0, maxDigitCount + 1))
      }
    />
  );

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
        <View className={styles.keys()}>
          {DIGIT_ROWS.map((row) => (
            <View key={row[0]} className={styles.row()}>
              {row.map(renderKey)}
            </View>
          ))}
          <View className={styles.row()}>
            <Pressable
              aria-label={t('keypad.backspace')}
              className="flex-1 items-center justify-center rounded-xl border border-well bg-well"
              onPress={() => setDigits((current) => current.slice(0, -1))}
            >
              <Icon icon={Delete} size={24} />
            </Pressable>
            {renderKey('0')}
            <Button
              label={submitLabel}
              variant="primary"
              sizeClassName="flex-1"
              disabled={digits === '' || isOutOfRange}
              onPress={() => onSubmit(value)}
            />
          </View>
        </View>
      </TextScale>
    </Sheet>
  );
}
