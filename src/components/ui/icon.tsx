import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, useColors } from '@/theme';

import { type Tint, TINTS } from './variants';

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

const TILE_SIZES = {
  small: { className: 'h-9 w-9 rounded-lg', iconSize: 18 },
  medium: { className: 'h-11 w-11 rounded-xl', iconSize: 22 },
  large: { className: 'h-20 w-20 rounded-3xl', iconSize: 38 },
};

interface IconTileProps {
  icon: LucideIcon;
  tint?: Tint;
  size?: keyof typeof TILE_SIZES;
}

export function IconTile({ icon, tint = 'neutral', size = 'medium' }: IconTileProps): ReactNode {
  const { className, iconSize } = TILE_SIZES[size];
  return (
    <View className={`items-center justify-center ${className} ${TINTS[tint].fill}`}>
      <Icon icon={icon} color={TINTS[tint].color} size={iconSize} />
    </View>
  );
}
