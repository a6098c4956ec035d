import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

const tabStyle = tva({
  slots: {
    thumb: 'flex-1 items-center justify-center rounded-full border border-transparent',
    label: 'text-center font-semibold text-sm tracking-tight text-muted',
  },
  variants: {
    isSelected: { true: { thumb: 'border-line bg-raised', label: 'text-ink' } },
    isTight: { true: { label: 'text-[13px] leading-4' } },
  },
});

interface TabBarProps<Value extends string> {
  label: string;
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Switches what a page shows. Unlike a segmented control, it sets no value of the session. */
export function TabBar<Value extends string>({
  label,
  tabs,
  value,
  onChange,
}: TabBarProps<Value>): ReactNode {
  const styles = tabStyle({ isTight: useLayout().size === 'tight' });
  return (
    <View role="tablist" aria-label={label} className="flex-1 flex-row rounded-full bg-well">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            className="h-11 flex-1 p-0.5"
            onPress={() => onChange(tab.value)}
          >
            <View className={styles.thumb({ isSelected })}>
              <Text scale={1} className={styles.label({ isSelected })}>
                {tab.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
