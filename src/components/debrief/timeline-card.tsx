import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text, TextScale } from '@/components/ui/text';
import type { Debrief } from '@/lib/report/debrief';
import { formatTimer } from '@/lib/time';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';

import { getSpanStyle, Lane, MarkLane, SpanLane } from './timeline-lanes';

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

interface TimelineCardProps {
  debrief: Debrief;
}

export function TimelineCard({ debrief }: TimelineCardProps): ReactNode {
  const { t } = useTranslation();
  const { axisMinutes, periods, drugs, infusions } = debrief;
  const lastMinute = axisMinutes.at(-1) ?? 1;
  const axisSec = lastMinute * 60;
  const kinds = [...new Set(periods.map(({ kind }) => kind))];
  const labelledPeriods = periods.map((period) => ({
    ...period,
    label: period.detail ?? t(`debrief.period.${period.kind}`),
  }));

  return (
    <Card testID="debrief-timeline" className="gap-0.5 py-3 pl-3.5 pr-5">
      <TextScale limit="none">
        <Lane
          label={t(kinds.includes('reaction') ? 'debrief.course' : 'debrief.rhythm')}
          description={labelledPeriods
            .map(({ label, fromSec }) => `${label} ${formatTimer(fromSec)}`)
            .join(', ')}
        >
          {labelledPeriods.map(({ kind, label, ...span }, index) => (
            <View
              key={index}
              className={periodStyle({ kind }).fill({
                class:
                  'absolute h-[22px] min-w-1.5 items-center justify-center rounded-md border-r border-card',
              })}
              style={getSpanStyle(span, axisSec)}
            >
              {(span.toSec - span.fromSec) / axisSec >= (label.length + 0.5) * CHARACTER_SHARE && (
                <Text numberOfLines={1} className={periodStyle({ kind }).label()}>
                  {label}
                </Text>
              )}
            </View>
          ))}
        </Lane>
        <MarkLane
          label={t('debrief.pulseLost')}
          timesSec={debrief.reArrestTimesSec}
          axisSec={axisSec}
          variant="pulse_lost"
        />
        <MarkLane
          label={t('debrief.shocks')}
          timesSec={debrief.shockTimesSec}
          axisSec={axisSec}
          variant="shock"
        />
        {drugs.map(({ drugId, name, timesSec }) => (
          <MarkLane
            key={drugId}
            label={name}
            timesSec={timesSec}
            axisSec={axisSec}
            variant={
              [IV_EPINEPHRINE_ID, IM_EPINEPHRINE_ID].includes(drugId) ? 'epinephrine' : 'drug'
            }
          />
        ))}
        {infusions.map(({ drugId, name, spans }) => (
          <SpanLane
            key={drugId}
            label={t('debrief.infusion', { name })}
            spans={spans}
            axisSec={axisSec}
          />
        ))}
        <View aria-hidden className="h-6 flex-row items-end">
          <Text className="w-[104px] font-semibold text-xs text-muted">{t('debrief.minutes')}</Text>
          <View className="h-6 flex-1">
            {axisMinutes.map((minute) => (
              <View
                key={minute}
                className="absolute -ml-5 w-10 items-center gap-0.5"
                style={{ left: `${(100 * minute) / lastMinute}%` }}
              >
                <View className="h-1.5 w-px bg-muted" />
                <Text className="text-xs text-muted">{minute}</Text>
              </View>
            ))}
          </View>
        </View>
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
      </TextScale>
    </Card>
  );
}
