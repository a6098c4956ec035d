import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { Debrief } from '@/lib/report/debrief';
import { formatTimer } from '@/lib/time';
import { t } from '@/translations';

import { getSpanStyle, Lane } from './timeline-lanes';

/** The share of the axis that one character of a period's label takes on the smallest phone. */
const CHARACTER_SHARE = 0.04;

const periodStyle = tva({
  slots: { fill: '', label: 'font-bold text-xs' },
  variants: {
    kind: {
      unknown: { fill: 'bg-line', label: 'text-body' },
      shockable: { fill: 'bg-danger', label: 'text-on-danger' },
      nonshockable: { fill: 'bg-body', label: 'text-card' },
      post_arrest: { fill: 'bg-green', label: 'text-card' },
      reaction: { fill: 'bg-due', label: 'text-on-due' },
      observation: { fill: 'bg-green', label: 'text-card' },
    },
  },
});

interface PeriodLaneProps {
  periods: Debrief['periods'];
  axisSec: number;
}

/** The rhythms of an arrest, or the course of a reaction. A period is named if its name fits. */
export function PeriodLane({ periods, axisSec }: PeriodLaneProps): ReactNode {
  const hasReaction = periods.some(({ kind }) => kind === 'reaction');
  const labelledPeriods = periods.map((period) => ({
    ...period,
    label: period.detail ?? t(`debrief.period.${period.kind}`),
  }));
  const times = labelledPeriods.map(({ label, fromSec }) => `${label} ${formatTimer(fromSec)}`);

  return (
    <Lane
      label={t(hasReaction ? 'debrief.course' : 'debrief.rhythm')}
      description={times.join(', ')}
    >
      {labelledPeriods.map(({ kind, label, ...span }, index) => {
        const styles = periodStyle({ kind });
        const axisShare = (span.toSec - span.fromSec) / axisSec;
        const hasLabelRoom = axisShare >= (label.length + 0.5) * CHARACTER_SHARE;
        return (
          <View
            key={index}
            className={styles.fill({
              class:
                'absolute h-[22px] min-w-1.5 items-center justify-center rounded-md border-r border-card',
            })}
            style={getSpanStyle(span, axisSec)}
          >
            {hasLabelRoom && (
              <Text numberOfLines={1} className={styles.label()}>
                {label}
              </Text>
            )}
          </View>
        );
      })}
    </Lane>
  );
}

export function PeriodLegend({ periods }: Pick<PeriodLaneProps, 'periods'>): ReactNode {
  const kinds = [...new Set(periods.map(({ kind }) => kind))];
  return (
    <View
      aria-hidden
      className="mt-2 flex-row flex-wrap gap-x-3 gap-y-1 border-t border-line pt-2.5"
    >
      {kinds.map((kind) => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <View className={periodStyle({ kind }).fill({ class: 'h-2.5 w-2.5 rounded-sm' })} />
          <Text className="text-xs text-muted">{t(`debrief.period.${kind}`)}</Text>
        </View>
      ))}
    </View>
  );
}
