import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsFirstRender } from '@/hooks/use-first-render';

interface DeferredViewProps {
  /** Must give the view its final size, so that the children move nothing when they appear. */
  className: string;
  children: ReactNode;
}

/** Renders its children just after the rest of the screen, which is then drawn sooner. */
export function DeferredView({ className, children }: DeferredViewProps): ReactNode {
  const isFirstRender = useIsFirstRender();
  return <View className={className}>{!isFirstRender && children}</View>;
}
