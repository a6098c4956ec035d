import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from './pressable';
import { Text, TextScale } from './text';

const SIZES = {
  small: { track: 'inset-y-2', segment: 'px-0.5', thumb: 'h-6 px-2', label: 'text-xs' },
  medium: { track: 'inset-y-1', segment: 'px-0.5', thumb: 'h-8 min-w-10 px-1', label: 'text-sm' },
  large: { track: 'inset-y-0', segment: 'flex-1 px-0.5', thumb: 'h-10', label: 'text-md' },
};

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  size: keyof typeof SIZES;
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
  const styles = SIZES[size];
  return (
    <TextScale limit="fixed">
      <View role="radiogroup" aria-label={label} className="flex-row">
        <View className={`absolute inset-x-0 rounded-full bg-well ${styles.track}`} />
        {options.map((option) => {
          const isSelected = option.value === value;
          const thumbFill = isSelected ? 'border-line bg-raised' : 'border-transparent';
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              className={`h-11 justify-center ${styles.segment}`}
              onPress={() => onChange(option.value)}
            >
              <View
                className={`items-center justify-center rounded-full border ${styles.thumb} ${thumbFill}`}
              >
                <Text
                  className={`font-semibold ${styles.label} ${isSelected ? 'text-ink' : 'text-muted'}`}
                >
                  {option.label}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </TextScale>
  );
}
