import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { useTouchGuard } from '@/hooks/use-touch-guard';

const pressableStyle = tva({ base: 'select-none active:opacity-70' });

export interface PressableProps extends Omit<NativePressableProps, 'onPress' | 'style'> {
  /** Widens the area in which the second tap of a double tap is ignored, in points. */
  doubleTapRadius?: number;
  onPress: () => void;
}

export function Pressable({
  className,
  doubleTapRadius,
  onPress,
  ...props
}: PressableProps): ReactNode {
  const acceptTouch = useTouchGuard(doubleTapRadius);
  return (
    <NativePressable
      role="button"
      className={pressableStyle({ class: className })}
      onPress={(event) => {
        if (acceptTouch(event)) onPress();
      }}
      {...props}
    />
  );
}
