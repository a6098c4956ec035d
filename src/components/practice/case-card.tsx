import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/row';
import { Text, TextScale } from '@/components/ui/text';
import { formatAlgorithms } from '@/lib/session/labels';
import type { PracticeCase } from '@/models/practice-case';
import { t } from '@/translations';

interface CaseCardProps {
  practiceCase: PracticeCase;
  number: number;
  onPress: () => void;
}

export function CaseCard({ practiceCase, number, onPress }: CaseCardProps): ReactNode {
  const { title, story, level, protocolId } = practiceCase;
  const caption = `${formatAlgorithms([protocolId])} · ${t(`practice.level.${level}`)}`;
  return (
    <TextScale limit="row">
      <Pressable
        testID="practice-case"
        aria-label={`${title}. ${caption}. ${story}`}
        className="shrink grow basis-[340px] gap-2 rounded-2xl border border-line bg-card p-3"
        onPress={onPress}
      >
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 items-center justify-center rounded-xl bg-blue-tint">
            <Text scale={1} className="font-extrabold text-xl text-blue">
              {number}
            </Text>
          </View>
          <View className="flex-1">
            <Text className="font-bold tracking-tight">{title}</Text>
            <Text className="font-semibold text-[13px] leading-4 text-muted">{caption}</Text>
          </View>
          <Icon icon={ChevronRight} color="muted" size={18} />
        </View>
        <Text className="text-md text-body">{story}</Text>
      </Pressable>
    </TextScale>
  );
}

export function UnavailableCaseCard({ number }: Pick<CaseCardProps, 'number'>): ReactNode {
  return (
    <Card className="shrink grow basis-[340px] justify-center">
      <Row
        icon={TriangleAlert}
        tint="amber"
        label={t('practice.unavailable', { number })}
        description={t('practice.unavailableDescription')}
      />
    </Card>
  );
}
