import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, useColors } from '@/theme';

import { getTintColor, type Tint, tintStyle } from './variants';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
  isFilled?: boolean;
}

/** Lucide icons ignore `className`, so the color is passed as a value. */
export function Icon({ icon: Glyph, color = 'ink', size = 20, isFilled }: IconProps): ReactNode {
  const value = useColors()[color];
  return (
    <View aria-hidden>
      <Glyph color={value} size={size} fill={isFilled ? value : 'none'} />
    </View>
  );
}

const tileStyle = tva({
  base: 'items-center justify-center',
  variants: {
    size: {
      small: 'h-9 w-9 rounded-lg',
      medium: 'h-11 w-11 rounded-xl',
      large: 'h-20 w-20 rounded-3xl',
    },
  },
});
const TILE_ICON_SIZES = { small: 18, medium: 22, large: 38 };

interface IconTileProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: keyof typeof TILE_ICON_SIZES;
}

export function IconTile({ icon, tint = 'neutral', size = 'medium' }: IconTileProps): ReactNode {
  return (
    <View className={tileStyle({ size, class: tintStyle({ tint }).fill() })}>
      <Icon icon={icon} color={getTintColor(tint)} size={TILE_ICON_SIZES[size]} />
    </View>
  );
}
