import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { useLayout } from '@/hooks/use-layout';
import type { KeypadKey } from '@/lib/keypad';
import { t } from '@/translations';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const keypadStyle = tva({
  slots: { keys: 'gap-2', row: 'h-[52px] flex-row gap-2' },
  variants: { isTight: { true: { keys: 'gap-1', row: 'h-11 gap-1' } } },
});

interface KeypadProps {
  hasDecimal?: boolean;
  submitLabel: string;
  canSubmit: boolean;
  onKeyPress: (key: KeypadKey) => void;
  onSubmit: () => void;
}

/** Its keys are large enough for gloves, and unlike the system's it leaves the timer visible. */
export function Keypad({
  hasDecimal,
  submitLabel,
  canSubmit,
  onKeyPress,
  onSubmit,
}: KeypadProps): ReactNode {
  const styles = keypadStyle({ isTight: useLayout().size === 'tight' });

  const renderKey = (key: KeypadKey): ReactNode => (
    <Button
      key={key}
      aria-label={key === '.' ? t('decimalPoint') : key}
      label={key}
      sizeClassName="flex-1"
      labelClassName="text-xl"
      onPress={() => onKeyPress(key)}
    />
  );

  return (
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
          onPress={() => onKeyPress('backspace')}
        >
          <Icon icon={Delete} size={24} />
        </Pressable>
        {hasDecimal && renderKey('.')}
        {renderKey('0')}
        <Button
          label={submitLabel}
          variant="primary"
          sizeClassName="flex-1"
          disabled={!canSubmit}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}
