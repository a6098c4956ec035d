import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useBeatPosition } from '@/hooks/use-beat-position';
import { getTrackLayout } from '@/lib/metronome';
import type { MetronomeConfig } from '@/models/cues';

interface BeatHaloProps {
  /** Null while the metronome is paused. */
  config: MetronomeConfig | null;
}

/** Peaks on each beat, except during the breaths of 30:2. Not animated with reduced motion. */
export function BeatHalo({ config }: BeatHaloProps): ReactNode {
  const isAnimated = !useReducedMotion() && config !== null;
  const { slotCount, beatCount } = getTrackLayout(config?.breathPattern ?? 'none');
  const position = useBeatPosition(isAnimated ? config.bpm : null, slotCount);
  const haloStyle = useAnimatedStyle(() => {
    const slot = ((position.get() % slotCount) + slotCount) % slotCount;
    const strength = isAnimated && slot < beatCount ? (1 - (slot % 1)) ** 2 : 0;
    return { opacity: strength, transform: [{ scale: 0.45 + 0.55 * strength }] };
  });

  return (
    <Animated.View style={[{ position: 'absolute' }, haloStyle]}>
      <View className="h-6 w-6 rounded-full bg-pulse" />
    </Animated.View>
  );
}
