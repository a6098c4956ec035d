import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { useIsSheetOpen } from '@/hooks/use-open-sheets';
import { t } from '@/translations';

const TABS = [
  { name: 'index', icon: HeartPulse, labelKey: 'tabs.run' },
  { name: 'history', icon: RotateCcwClock, labelKey: 'tabs.history' },
  { name: 'settings', icon: Settings, labelKey: 'tabs.settings' },
] as const;

// iOS has no trait for `tab` or `tablist`. Its own tab bar is a `tabbar` of buttons.
const BAR_ROLE_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const labelStyle = tva({
  base: 'font-semibold text-xs text-muted',
  variants: { isSelected: { true: 'font-bold text-red' } },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const isSheetOpen = useIsSheetOpen();
  return (
    <TextScale limit="fixed">
      <View
        {...BAR_ROLE_PROPS}
        aria-hidden={isSheetOpen}
        className="flex-row justify-center border-t border-line bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, icon, labelKey }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <Pressable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              className="min-h-[54px] max-w-[180px] flex-1 items-center justify-center gap-0.5"
              onPress={() => navigation.navigate(name)}
            >
              <Icon icon={icon} color={isSelected ? 'red' : 'muted'} size={22} />
              <Text className={labelStyle({ isSelected })}>{t(labelKey)}</Text>
            </Pressable>
          );
        })}
      </View>
    </TextScale>
  );
}
