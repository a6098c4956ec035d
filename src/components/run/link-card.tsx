import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';

const cardStyle = tva({
  base: 'flex-1 rounded-2xl border border-line bg-card',
  variants: {
    size: {
      tight: 'flex-row items-center gap-1.5 px-2 py-2',
      compact: 'gap-1 px-3 py-2.5',
      regular: 'gap-1.5 p-3.5',
      large: 'gap-3 p-5',
    },
  },
});

interface LinkCardProps {
  icon: LucideIcon;
  label: string;
  caption: string;
  onPress: () => void;
}

export function LinkCard({ icon, label, caption, onPress }: LinkCardProps): ReactNode {
  const { size } = useLayout();
  return (
    <TextScale limit="fixed">
      <Pressable
        aria-label={`${label}. ${caption}`}
        className={cardStyle({ size })}
        onPress={onPress}
      >
        <Icon icon={icon} color="blue" size={size === 'tight' ? 18 : 22} />
        <View className="shrink">
          <Text className={size === 'tight' ? 'font-bold text-sm' : 'font-bold'}>{label}</Text>
          <Text className="text-[13px] leading-4 text-muted">{caption}</Text>
        </View>
      </Pressable>
    </TextScale>
  );
}
