import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OutcomeBadge } from '@/components/common/outcome';
import { Card } from '@/components/ui/card';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { measureFirstShock } from '@/lib/report/measures';
import { getSummary } from '@/lib/report/summary';
import { formatOutcome } from '@/lib/session/labels';
import type { SessionRecord } from '@/lib/session/record';
import { groupByEpisode } from '@/lib/session/rhythm-periods';
import { hasArrested } from '@/lib/session/state';
import { formatElapsed, formatTimer } from '@/lib/time';
import { t } from '@/translations';

interface StatisticProps {
  label: string;
  value: string | number;
}

function Statistic({ label, value }: StatisticProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="w-1/3 pr-1">
      <Text isNumeric className="font-extrabold text-xl tracking-tight">
        {value}
      </Text>
      <Text className="text-xs text-muted">{label}</Text>
    </View>
  );
}

interface SummaryCardProps {
  record: SessionRecord;
  endedAtMs: number;
  onChangeOutcome: () => void;
}

export function SummaryCard({ record, endedAtMs, onChangeOutcome }: SummaryCardProps): ReactNode {
  const { log, state } = record;
  const { durationSec, drugs, shockTimesSec, roscTimesSec, firstEpinephrineSec } = getSummary(
    state,
    endedAtMs,
  );
  const firstShock = measureFirstShock(groupByEpisode(log, state));
  const formatOptionalTimer = (timeSec: number | null | undefined): string =>
    typeof timeSec === 'number' ? formatTimer(timeSec) : t('summary.none');

  return (
    <Card testID="session-summary" className="px-3.5">
      <TextScale limit="fixed">
        <View className="flex-row items-center py-2.5">
          <Statistic label={t('summary.duration')} value={formatElapsed(durationSec)} />
          <Pressable
            aria-label={t('log.changeOutcome', { outcome: formatOutcome(state.outcome) })}
            className="min-h-11 flex-1 flex-row items-center justify-between gap-2"
            onPress={onChangeOutcome}
          >
            <View className="shrink items-start gap-0.5">
              <OutcomeBadge outcome={state.outcome} />
              <Text className="text-xs text-muted">{t('summary.outcome')}</Text>
            </View>
            <Text className="font-semibold text-md text-blue">{t('summary.change')}</Text>
          </Pressable>
        </View>
        {(hasArrested(state) || drugs.length > 0) && (
          <View className="flex-row flex-wrap gap-y-2.5 border-t border-line py-2.5">
            {hasArrested(state) && (
              <Statistic label={t('summary.shocks')} value={shockTimesSec.length} />
            )}
            {drugs.map(({ drugId, name, count }) => (
              <Statistic key={drugId} label={name} value={count} />
            ))}
          </View>
        )}
        <View className="flex-row border-t border-line py-2.5">
          {firstShock && (
            <Statistic
              label={t(
                firstShock.id === 'onset_to_shock' ? 'summary.firstShock' : 'summary.shockDelay',
              )}
              value={formatOptionalTimer(firstShock.valuesSec[0])}
            />
          )}
          <Statistic
            label={t('summary.firstEpinephrine')}
            value={formatOptionalTimer(firstEpinephrineSec)}
          />
          {hasArrested(state) && (
            <Statistic label={t('summary.rosc')} value={formatOptionalTimer(roscTimesSec[0])} />
          )}
        </View>
      </TextScale>
    </Card>
  );
}
