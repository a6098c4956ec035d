import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import { useBeatPosition } from '@/hooks/use-beat-position';
import { getTrackLayout } from '@/lib/metronome';
import type { MetronomeConfig } from '@/models/cues';

interface BeatPulseProps {
  /** Null while the metronome is paused. */
  config: MetronomeConfig | null;
}

/** Peaks on each beat, and rests during the breaths of 30:2. With reduced motion it stays still. */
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
    <View aria-hidden testID="beat-pulse" className="h-7 w-7 items-center justify-center">
      <Animated.View style={[{ position: 'absolute' }, haloStyle]}>
        <View className="h-7 w-7 rounded-full bg-pulse" />
      </Animated.View>
      <View className={`h-3 w-3 rounded-full ${config ? 'bg-pulse' : 'bg-on-panel/40'}`} />
    </View>
  );
}
