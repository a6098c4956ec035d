import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsFirstRender } from '@/hooks/use-first-render';
import type { MetronomeConfig } from '@/models/cues';

import { BeatHalo } from './beat-halo';

const dotStyle = tva({
  base: 'h-3 w-3 rounded-full bg-pulse',
  variants: { isPaused: { true: 'bg-on-panel/40' } },
});

interface BeatPulseProps {
  /** Null while the metronome is paused. */
  config: MetronomeConfig | null;
}

export function BeatPulse({ config }: BeatPulseProps): ReactNode {
  // The halo loads Reanimated, which must not delay the first prompt.
  const isFirstRender = useIsFirstRender();
  return (
    <View aria-hidden testID="beat-pulse" className="h-6 w-6 items-center justify-center">
      {!isFirstRender && <BeatHalo config={config} />}
      <View className={dotStyle({ isPaused: config === null })} />
    </View>
  );
}
