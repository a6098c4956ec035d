import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '@/theme';

const MIN_HEIGHT = 28;
const MAX_BEAT_HEIGHT = 150;
/** The corners of one beat, in beat heights from its start and from the baseline. */
const BEAT_POINTS = [
  [0, 0],
  [0.1, -0.13],
  [0.2, 0],
  [0.42, 0],
  [0.56, -0.48],
  [0.74, 0.42],
  [0.84, 0],
  [1.06, 0],
  [1.22, -0.17],
  [1.38, 0],
] as const;

function createPath(width: number, height: number): string {
  const beatHeight = Math.min(height - 4, MAX_BEAT_HEIGHT, width / 3);
  const startX = width * 0.64 - beatHeight * 0.7;
  const points = BEAT_POINTS.map(
    ([x, y]) => `L${startX + x * beatHeight} ${height / 2 + y * beatHeight}`,
  );
  return `M0 ${height / 2}${points.join('')}H${width}`;
}

/** A decoration that fills its parent, and is left out where that is too low. */
export function HeartbeatLine(): ReactNode {
  const color = useColors()['on-brand'];
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {height >= MIN_HEIGHT && (
        <Svg width={width} height={height}>
          <Path
            d={createPath(width, height)}
            fill="none"
            stroke={color}
            strokeOpacity={0.4}
            strokeWidth={3}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
