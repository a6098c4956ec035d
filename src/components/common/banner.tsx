import type { LucideIcon } from 'lucide-react-native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getTintColor, type Tint, tintStyle } from '@/components/ui/variants';
import { useApp } from '@/hooks/use-app';
import { t } from '@/translations';

interface BannerProps {
  text: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** A button at the end. */
  children?: ReactNode;
}

export function Banner({
  text,
  icon = TriangleAlert,
  tint = 'amber',
  children,
}: BannerProps): ReactNode {
  const styles = tintStyle({ tint });
  return (
    <View className={styles.fill({ class: 'flex-row items-center gap-2.5 rounded-xl px-3' })}>
      <Icon icon={icon} color={getTintColor(tint)} size={18} />
      <Text className={styles.text({ class: 'flex-1 py-2.5 font-semibold text-sm' })}>{text}</Text>
      {children}
    </View>
  );
}

export function StorageBanner(): ReactNode {
  const isFailing = useStore(useApp().storageStore, (state) => state.isFailing);
  return isFailing ? <Banner text={t('common.storageFailing')} /> : null;
}
