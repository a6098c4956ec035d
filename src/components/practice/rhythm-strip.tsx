import { memo, type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createGridPath, createTracePath, POINTS_PER_SEC } from '@/lib/practice/trace-path';
import { WAVEFORM_PERIOD_SEC } from '@/lib/practice/waveforms';
import { SECOND_MS } from '@/lib/time';
import type { WaveformId } from '@/models/practice-case';
import { useColors } from '@/theme';
import { t } from '@/translations';

const PERIOD_WIDTH = WAVEFORM_PERIOD_SEC * POINTS_PER_SEC;

interface RhythmStripProps {
  waveformId: WaveformId;
  width: number;
  height: number;
}

/**
 * The trace is drawn once, a period wider than the strip, and the UI thread slides it, so a frame
 * renders nothing. With reduced motion it stands still.
 */
export const RhythmStrip = memo(function RhythmStrip({
  waveformId,
  width,
  height,
}: RhythmStripProps): ReactNode {
  const colors = useColors();
  const isAnimated = !useReducedMotion();
  const offset = useSharedValue(0);
  const traceWidth = width + PERIOD_WIDTH;
  const paths = useMemo(
    () => ({
      grid: createGridPath(traceWidth, height),
      trace: createTracePath(waveformId, traceWidth, height),
    }),
    [waveformId, traceWidth, height],
  );

  useEffect(() => {
    if (!isAnimated) return;
    const duration = WAVEFORM_PERIOD_SEC * SECOND_MS;
    offset.set(0);
    offset.set(withRepeat(withTiming(-PERIOD_WIDTH, { duration, easing: Easing.linear }), -1));
    return () => cancelAnimation(offset);
  }, [isAnimated, offset]);
  const traceStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View
      accessible
      role="img"
      testID="rhythm-strip"
      aria-label={t('practice.strip', { description: t(`practice.waveform.${waveformId}`) })}
      className="overflow-hidden rounded-xl bg-monitor"
      style={{ height }}
    >
      <Animated.View
        testID="rhythm-trace"
        style={[{ position: 'absolute', width: traceWidth, height }, traceStyle]}
      >
        <Svg width={traceWidth} height={height}>
          <Path d={paths.grid} stroke={colors.trace} strokeOpacity={0.12} strokeWidth={1} />
          <Path
            d={paths.trace}
            fill="none"
            stroke={colors.trace}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
});
