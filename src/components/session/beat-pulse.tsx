import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useBeatPosition } from '@/hooks/use-beat-position';
import { getTrackLayout } from '@/lib/metronome';
import type { MetronomeConfig } from '@/models/cues';

const dotStyle = tva({
  base: 'h-3 w-3 rounded-full bg-pulse',
  variants: { isPaused: { true: 'bg-on-panel/40' } },
});

interface BeatPulseProps {
  /** Null while the metronome is paused. */
  config: MetronomeConfig | null;
}

/** Peaks on each beat, except during the breaths of 30:2. Not animated with reduced motion. */
export function BeatPulse({ config }: BeatPulseProps): ReactNode {
  const isAnimated = !useReducedMotion() && config !== null;
  const { slotCount, beatCount } = getTrackLayout(config?.breathPattern ?? 'none');
  const position = useBeatPosition(isAnimated ? config.bpm : null, slotCount);
  const haloStyle = useAnimatedStyle(() => {
    const slot = ((position.get() % slotCount) + slotCount) % slotCount;
    const strength = isAnimated && slot < beatCount ? (1 - (slot % 1)) ** 2 : 0;
    return { opacity: strength, transform: [{ scale: 0.45 + 0.55 * strength }] };
  });

  return (
    <View aria-hidden testID="beat-pulse" className="h-6 w-6 items-center justify-center">
      <Animated.View style={[{ position: 'absolute' }, haloStyle]}>
        <View className="h-6 w-6 rounded-full bg-pulse" />
      </Animated.View>
      <View className={dotStyle({ isPaused: config === null })} />
    </View>
  );
}
