import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { TextScale } from '@/components/ui/text';
import type { Debrief } from '@/lib/report/debrief';
import { IM_EPINEPHRINE_ID, IV_EPINEPHRINE_ID } from '@/models/clinical';
import { t } from '@/translations';

import { MarkLane, MinuteAxis, SpanLane } from './timeline-lanes';
import { PeriodLane, PeriodLegend } from './timeline-periods';

const EPINEPHRINE_IDS = [IV_EPINEPHRINE_ID, IM_EPINEPHRINE_ID];

interface TimelineCardProps {
  debrief: Debrief;
}

export function TimelineCard({ debrief }: TimelineCardProps): ReactNode {
  const { axisMinutes, periods, drugs, infusions } = debrief;
  const axisSec = (axisMinutes.at(-1) ?? 1) * 60;

  return (
    <Card testID="debrief-timeline" className="gap-0.5 py-3 pl-3.5 pr-5">
      <TextScale limit="none">
        <PeriodLane periods={periods} axisSec={axisSec} />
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
            variant={EPINEPHRINE_IDS.includes(drugId) ? 'epinephrine' : 'drug'}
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
        <MinuteAxis axisMinutes={axisMinutes} axisSec={axisSec} />
        <PeriodLegend periods={periods} />
      </TextScale>
    </Card>
  );
}
