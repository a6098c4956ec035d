import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card, RowGroup } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { createCaseContext } from '@/lib/practice/case-context';
import { type ActionResult, getCaseResults } from '@/lib/practice/case-results';
import { getLastChangedAtMs, type SessionRecord } from '@/lib/session/record';
import { formatElapsed, formatTimer } from '@/lib/time';
import { t } from '@/translations';

import { formatMistake } from './case-line';

const STATUS_STYLES = {
  done: { icon: CircleCheck, tint: 'green' },
  late: { icon: Clock, tint: 'amber' },
  missed: { icon: CircleX, tint: 'red' },
} as const;

function formatReason(action: ActionResult): string {
  if (!('seconds' in action)) return t(`practice.reason.${action.reason}`);
  const times = { time: formatTimer(action.seconds), target: formatTimer(action.targetSec) };
  return t(`practice.reason.${action.reason}`, times);
}

interface CaseResultsCardProps {
  record: SessionRecord;
}

/** The answer to a practice case, its critical actions and the mistakes. Null with no case. */
export function CaseResultsCard({ record }: CaseResultsCardProps): ReactNode {
  const { content } = useApp();
  const results = useMemo(() => {
    const context = createCaseContext(record, content, getLastChangedAtMs(record));
    return context && { ...getCaseResults(context), practiceCase: context.practiceCase };
  }, [record, content]);
  if (!results) return null;
  const { practiceCase, actions, mistakes } = results;

  return (
    <View testID="case-results" className="gap-4">
      <Card className="gap-2 p-3">
        <View className="flex-row items-center gap-3">
          <IconTile icon={GraduationCap} tint="blue" />
          <View className="flex-1">
            <Text className="font-semibold text-[13px] leading-4 text-muted">
              {t('practice.resultsTitle', { title: practiceCase.title })}
            </Text>
            <Text role="heading" className="font-extrabold text-lg tracking-tight">
              {practiceCase.diagnosis}
            </Text>
          </View>
        </View>
        <Text className="text-md text-body">{practiceCase.lesson}</Text>
      </Card>
      <RowGroup title={t('practice.criticalActions')}>
        {actions.map((action) => (
          <View key={action.label} accessible testID="critical-action">
            <Row
              {...STATUS_STYLES[action.status]}
              label={action.label}
              description={formatReason(action)}
            >
              <Badge
                label={t(`practice.status.${action.status}`)}
                tint={STATUS_STYLES[action.status].tint}
              />
            </Row>
          </View>
        ))}
      </RowGroup>
      {mistakes.length > 0 && (
        <RowGroup title={t('practice.mistakes')}>
          {mistakes.map((mistake) => (
            <View key={mistake.entryId} accessible className="flex-row gap-3 px-3 py-2.5">
              <Text isNumeric className="font-bold text-md text-red">
                {formatElapsed(mistake.elapsedSec)}
              </Text>
              <Text className="flex-1 text-md">{formatMistake(mistake)}</Text>
            </View>
          ))}
        </RowGroup>
      )}
      <Text className="px-1 text-sm text-muted">{t('practice.provenance')}</Text>
    </View>
  );
}
