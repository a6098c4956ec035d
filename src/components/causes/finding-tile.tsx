import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { ColorToken } from '@/theme';

import { useIsSheetNarrow } from './use-sheet-size';

const tileStyle = tva({
  slots: {
    tile: 'min-h-11 flex-1 justify-center rounded-xl border px-2.5 py-0.5',
    name: 'font-bold',
    caption: 'shrink text-[13px] leading-4',
  },
  variants: {
    variant: {
      open: { tile: 'border-line bg-card', caption: 'text-muted' },
      ruled_out: { tile: 'border-well bg-well', name: 'text-muted', caption: 'text-muted' },
      marked: { tile: 'border-amber bg-amber-tint', caption: 'font-semibold text-amber' },
      treated: {
        tile: 'border-green/40 bg-green-tint',
        name: 'text-green',
        caption: 'font-semibold text-green',
      },
    },
    size: {
      narrow: {
        tile: 'px-1.5',
        name: 'text-[13px] leading-[15px] tracking-tight',
        caption: 'tracking-tight',
      },
      tight: { tile: 'px-2', name: 'text-sm leading-4', caption: 'tracking-tight' },
      compact: { name: 'text-md leading-[18px]', caption: 'tracking-tight' },
      regular: { tile: 'gap-0.5', name: 'text-base leading-5' },
      large: { tile: 'gap-0.5 px-4', name: 'text-lg', caption: 'text-md' },
    },
  },
});

const ICON_COLORS = {
  open: 'muted',
  ruled_out: 'muted',
  marked: 'amber',
  treated: 'green',
} satisfies Record<string, ColorToken>;

export interface FindingTileProps {
  name: string;
  caption: string;
  variant: keyof typeof ICON_COLORS;
  /** Shown above the name. */
  icon?: LucideIcon;
  /** Shown before the caption. */
  statusIcon?: LucideIcon;
  onPress: () => void;
}

/** Opens a cause or a situation. It logs nothing, so a stray tap does no harm. */
export function FindingTile({
  name,
  caption,
  variant,
  icon,
  statusIcon,
  onPress,
}: FindingTileProps): ReactNode {
  const { size } = useLayout();
  const isNarrow = useIsSheetNarrow();
  const styles = tileStyle({ variant, size: isNarrow ? 'narrow' : size });
  return (
    <Pressable aria-label={`${name}, ${caption}`} className={styles.tile()} onPress={onPress}>
      {icon && !isNarrow && (
        <View className="pb-1">
          <Icon icon={icon} size={22} />
        </View>
      )}
      <Text className={styles.name()}>{name}</Text>
      {!(isNarrow && variant === 'open') && (
        <View className="flex-row items-center gap-1">
          {statusIcon && <Icon icon={statusIcon} color={ICON_COLORS[variant]} size={14} />}
          <Text className={styles.caption()}>{caption}</Text>
        </View>
      )}
    </Pressable>
  );
}
