import { type ReactNode, useMemo } from 'react';
import { ScrollView } from 'react-native';

import { RecordBanners } from '@/components/log/record-banners';
import { CaseResultsCard } from '@/components/practice/case-results-card';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { getDebrief } from '@/lib/report/debrief';
import type { SessionRecord } from '@/lib/session/record';
import { t } from '@/translations';

import { MeasureRow } from './measure-row';
import { TimelineCard } from './timeline-card';

const QUESTION_IDS = ['well', 'change', 'next'] as const;

interface DebriefViewProps {
  record: SessionRecord;
  endedAtMs: number;
}

export function DebriefView({ record, endedAtMs }: DebriefViewProps): ReactNode {
  const debrief = useMemo(() => getDebrief(record, endedAtMs), [record, endedAtMs]);
  return (
    <ScrollView
      testID="debrief"
      contentContainerClassName="w-full max-w-[592px] gap-3 self-center px-4 pb-4"
    >
      <RecordBanners record={record} />
      <CaseResultsCard record={record} />
      <TimelineCard debrief={debrief} />
      {debrief.measures.length > 0 && (
        <RowGroup title={t('debrief.measures')}>
          {debrief.measures.map((measure) => (
            <MeasureRow key={measure.id} measure={measure} />
          ))}
        </RowGroup>
      )}
      <RowGroup title={t('debrief.questions')}>
        {QUESTION_IDS.map((id) => (
          <Row key={id} label={t(`debrief.question.${id}`)} />
        ))}
      </RowGroup>
      <Text className="px-1 text-xs text-muted">{t('debrief.source')}</Text>
    </ScrollView>
  );
}
