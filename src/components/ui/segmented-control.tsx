import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text, TextScale } from './text';

const controlStyle = tva({
  slots: {
    track: 'absolute inset-x-0 rounded-full bg-well',
    segment: 'h-11 justify-center px-0.5',
    thumb: 'items-center justify-center rounded-full border border-transparent',
    label: 'font-semibold text-muted',
  },
  variants: {
    size: {
      small: { track: 'inset-y-2', thumb: 'h-6 px-1.5', label: 'text-xs' },
      medium: { track: 'inset-y-1', thumb: 'h-8 min-w-10 px-1', label: 'text-sm' },
      large: { track: 'inset-y-0', segment: 'flex-1', thumb: 'h-10', label: 'text-md' },
      wide: { track: 'inset-y-0', segment: 'grow', thumb: 'h-10 px-1', label: 'text-sm' },
    },
    isSelected: { true: { thumb: 'border-line bg-raised', label: 'text-ink' } },
  },
});

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  size: 'small' | 'medium' | 'large' | 'wide';
  onChange: (value: Value) => void;
}

/** Each segment is a 44-point target at every size. Only the drawn track is smaller. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  size,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = controlStyle({ size });
  return (
    <TextScale limit={size === 'small' ? 'none' : 'fixed'}>
      <View role="radiogroup" aria-label={label} className="flex-row">
        <View className={styles.track()} />
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              className={styles.segment()}
              onPress={() => onChange(option.value)}
            >
              <View className={styles.thumb({ isSelected })}>
                <Text className={styles.label({ isSelected })}>{option.label}</Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </TextScale>
  );
}
