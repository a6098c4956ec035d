import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
} from 'react-native';

import { useTouchGuard } from '@/hooks/use-touch-guard';

export interface PressableProps extends Omit<NativePressableProps, 'onPress' | 'style'> {
  onPress: () => void;
}

export function Pressable({ className = '', onPress, ...props }: PressableProps): ReactNode {
  const acceptTouch = useTouchGuard();
  return (
    <NativePressable
      role="button"
      className={`select-none active:opacity-70 ${className}`}
      onPress={(event) => {
        if (acceptTouch(event)) onPress();
      }}
      {...props}
    />
  );
}
