import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutcomeBadge } from '@/components/common/outcome';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { getSummary } from '@/lib/report/summary';
import { formatOutcome } from '@/lib/session/labels';
import type { SessionState } from '@/lib/session/state';
import { formatElapsed, formatTimer } from '@/lib/time';

interface StatisticProps {
  label: string;
  value: string | number;
}

function Statistic({ label, value }: StatisticProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="grow border-l border-line pl-1.5">
      <Text isNumeric className="font-extrabold text-[22px] leading-7 tracking-tight">
        {value}
      </Text>
      <Text className="text-xs text-muted">{label}</Text>
    </View>
  );
}

const markStyle = tva({
  base: 'absolute -top-[5px] -ml-1.5 h-3 w-3 rounded-full border border-card',
  variants: { variant: { shock: 'bg-danger', dose: 'bg-due', rosc: 'bg-green' } },
});

interface TimelineLaneProps {
  label: string;
  timesSec: number[];
  durationSec: number;
  variant: 'shock' | 'dose' | 'rosc';
}

function TimelineLane({ label, timesSec, durationSec, variant }: TimelineLaneProps): ReactNode {
  // Marks closer than 1% overlap, so a long log draws each position once.
  const percents = new Set(
    timesSec.map((timeSec) => Math.round((100 * timeSec) / Math.max(1, durationSec))),
  );
  return (
    <View aria-hidden className="flex-row items-center">
      <Text className="w-16 text-xs text-muted">{label}</Text>
      <View className="mx-1.5 h-0.5 flex-1 bg-line">
        {[...percents].map((percent) => (
          <View key={percent} className={markStyle({ variant })} style={{ left: `${percent}%` }} />
        ))}
      </View>
    </View>
  );
}

interface SummaryCardProps {
  state: SessionState;
  endedAtMs: number;
  onChangeOutcome: () => void;
}

export function SummaryCard({ state, endedAtMs, onChangeOutcome }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { durationSec, drugs, shockTimesSec, doseTimesSec, roscTimesSec, firstEpinephrineSec } =
    getSummary(state, endedAtMs);
  const hasArrested = state.protocolIds.includes('acls') || shockTimesSec.length > 0;
  const milestones = [
    { label: t('summary.firstShock'), timeSec: shockTimesSec[0], isShown: hasArrested },
    {
      label: t('summary.firstEpinephrine'),
      timeSec: firstEpinephrineSec ?? undefined,
      isShown: true,
    },
    { label: t('summary.rosc'), timeSec: roscTimesSec[0], isShown: hasArrested },
  ].filter(({ isShown }) => isShown);

  return (
    <Card testID="session-summary" className="gap-2.5 px-3.5 pb-3">
      <Pressable
        aria-label={t('log.changeOutcome', { outcome: formatOutcome(state.outcome) })}
        className="min-h-11 flex-row flex-wrap content-center items-center gap-2 border-b border-line"
        onPress={onChangeOutcome}
      >
        <Text className="text-sm text-muted">{t('summary.outcome')}</Text>
        <OutcomeBadge outcome={state.outcome} />
        <Text className="grow text-right font-semibold text-md text-blue">
          {t('summary.change')}
        </Text>
      </Pressable>
      <View className="flex-row flex-wrap gap-2">
        <Statistic label={t('summary.duration')} value={formatElapsed(durationSec)} />
        {hasArrested && <Statistic label={t('summary.shocks')} value={shockTimesSec.length} />}
        {drugs.map(({ drugId, name, count }) => (
          <Statistic key={drugId} label={name} value={count} />
        ))}
      </View>
      <TextScale limit="fixed">
        <View className="gap-1">
          {hasArrested && (
            <TimelineLane
              label={t('summary.shocks')}
              timesSec={shockTimesSec}
              durationSec={durationSec}
              variant="shock"
            />
          )}
          <TimelineLane
            label={t('summary.drugs')}
            timesSec={doseTimesSec}
            durationSec={durationSec}
            variant="dose"
          />
          {hasArrested && (
            <TimelineLane
              label={t('summary.rosc')}
              timesSec={roscTimesSec}
              durationSec={durationSec}
              variant="rosc"
            />
          )}
        </View>
      </TextScale>
      <View className="flex-row flex-wrap justify-between gap-x-3 border-t border-line pt-2.5">
        {milestones.map(({ label, timeSec }) => (
          <Text key={label} className="text-[13px] text-muted">
            {label}{' '}
            <Text className="font-bold text-[13px]">
              {timeSec === undefined ? t('summary.none') : formatTimer(timeSec)}
            </Text>
          </Text>
        ))}
      </View>
    </Card>
  );
}
