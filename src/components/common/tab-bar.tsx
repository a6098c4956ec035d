import type { BottomTabBarProps } from 'expo-router/js-tabs';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';

const TABS = [
  { name: 'index', icon: HeartPulse, labelKey: 'tabs.run' },
  { name: 'history', icon: RotateCcwClock, labelKey: 'tabs.history' },
  { name: 'settings', icon: Settings, labelKey: 'tabs.settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextScale limit="fixed">
      <View
        role="tablist"
        className="flex-row justify-center border-t border-line bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ name, icon, labelKey }) => {
          const isSelected = state.routes[state.index]?.name === name;
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={isSelected}
              className="min-h-[54px] max-w-[180px] flex-1 items-center justify-center gap-0.5"
              onPress={() => navigation.navigate(name)}
            >
              <Icon icon={icon} color={isSelected ? 'red' : 'muted'} size={22} />
              <Text
                className={`text-xs ${isSelected ? 'font-bold text-red' : 'font-semibold text-muted'}`}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </TextScale>
  );
}
