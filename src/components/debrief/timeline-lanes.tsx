import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Span } from '@/lib/report/debrief';
import { formatTimer } from '@/lib/time';
import { t } from '@/translations';

const markStyle = tva({
  base: 'absolute -ml-[7px] h-3.5 w-3.5 rounded-full border border-card',
  variants: {
    variant: {
      shock: 'bg-danger',
      epinephrine: 'bg-due',
      drug: 'bg-blue',
      pulse_lost: '-ml-1.5 h-3 w-3 rotate-45 rounded-sm bg-ink',
    },
  },
});

/** Whole percents, since marks that are closer overlap. A long log then draws each position once. */
function getPercent(timeSec: number, axisSec: number): number {
  return Math.round((100 * timeSec) / axisSec);
}

export function getSpanStyle({ fromSec, toSec }: Span, axisSec: number): ViewStyle {
  const left = getPercent(fromSec, axisSec);
  return { left: `${left}%`, width: `${getPercent(toSec, axisSec) - left}%` };
}

interface LaneProps {
  label: string;
  /** What a screen reader says in place of the drawing. */
  description: string;
  children: ReactNode;
}

export function Lane({ label, description, children }: LaneProps): ReactNode {
  return (
    <View
      accessible
      role="img"
      aria-label={t('debrief.laneLabel', { label, times: description })}
      className="min-h-6 flex-row items-center"
    >
      <Text
        numberOfLines={2}
        className="w-[104px] pr-2 font-semibold text-xs leading-[14px] text-muted"
      >
        {label}
      </Text>
      <View className="h-6 flex-1 justify-center">
        <View className="h-0.5 bg-line" />
        {children}
      </View>
    </View>
  );
}

interface MarkLaneProps {
  label: string;
  timesSec: number[];
  axisSec: number;
  variant: 'shock' | 'epinephrine' | 'drug' | 'pulse_lost';
}

export function MarkLane({ label, timesSec, axisSec, variant }: MarkLaneProps): ReactNode {
  if (timesSec.length === 0) return null;
  const percents = new Set(timesSec.map((timeSec) => getPercent(timeSec, axisSec)));
  const className = markStyle({ variant });
  return (
    <Lane label={label} description={timesSec.map(formatTimer).join(', ')}>
      {[...percents].map((percent) => (
        <View key={percent} className={className} style={{ left: `${percent}%` }} />
      ))}
    </Lane>
  );
}

interface SpanLaneProps {
  label: string;
  spans: Span[];
  axisSec: number;
}

export function SpanLane({ label, spans, axisSec }: SpanLaneProps): ReactNode {
  const times = spans.map(({ fromSec, toSec }) =>
    t('debrief.span', { from: formatTimer(fromSec), to: formatTimer(toSec) }),
  );
  return (
    <Lane label={label} description={times.join(', ')}>
      {spans.map((span, index) => (
        <View
          key={index}
          className="absolute h-2 min-w-2 rounded-full bg-blue"
          style={getSpanStyle(span, axisSec)}
        />
      ))}
    </Lane>
  );
}

interface MinuteAxisProps {
  axisMinutes: number[];
  axisSec: number;
}

export function MinuteAxis({ axisMinutes, axisSec }: MinuteAxisProps): ReactNode {
  return (
    <View aria-hidden className="h-6 flex-row items-end">
      <Text className="w-[104px] font-semibold text-xs text-muted">{t('debrief.minutes')}</Text>
      <View className="h-6 flex-1">
        {axisMinutes.map((minute) => (
          <View
            key={minute}
            className="absolute -ml-5 w-10 items-center gap-0.5"
            style={{ left: `${getPercent(minute * 60, axisSec)}%` }}
          >
            <View className="h-1.5 w-px bg-muted" />
            <Text className="text-xs text-muted">{minute}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
