import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Syringe from 'lucide-react-native/icons/syringe';
import { type ReactNode, useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '@/components/common/screen';
import { CaseCard, UnavailableCaseCard } from '@/components/practice/case-card';
import { ResumeBanner } from '@/components/run/resume-banner';
import { useSessionStart } from '@/components/run/use-session-start';
import { RowGroup, SectionTitle } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useHasActiveSession } from '@/hooks/use-session';
import { isCasePlayable } from '@/lib/practice/case-context';
import { getBundledCases } from '@/lib/practice/load-cases';
import { protocolIdSchema } from '@/models/clinical';
import { logFailure } from '@/services/log-failure';
import { t } from '@/translations';

const PROTOCOL_ICONS = { acls: HeartPulse, anaphylaxis: Syringe };

function logInvalidCases(): void {
  for (const { id, errors } of getBundledCases()) {
    if (errors.length > 0) logFailure(`Validating the case with id=${id}`, errors.join('\n'));
  }
}

export default function PracticeScreen(): ReactNode {
  const { content } = useApp();
  const { bottom } = useSafeAreaInsets();
  const hasActiveSession = useHasActiveSession();
  const { requestStart, openSessionSheet } = useSessionStart();
  const protocolIds = protocolIdSchema.options.filter((id) => content.protocols[id]);
  useEffect(logInvalidCases, []);

  return (
    <Screen>
      <ScreenHeader title={t('run.practice')} subtitle={t('practice.subtitle')} />
      {hasActiveSession && (
        <View className="w-full max-w-[1000px] self-center px-4 pb-2.5">
          <ResumeBanner />
        </View>
      )}
      <ScrollView contentContainerClassName="w-full max-w-[1000px] gap-4 self-center px-4 pt-1">
        <Text className="px-1 text-md text-body">{t('practice.introduction')}</Text>
        <View className="gap-2">
          <SectionTitle title={t('practice.cases')} className="px-1" />
          <View className="flex-row flex-wrap gap-2.5">
            {getBundledCases().map(({ id, practiceCase }, index) =>
              practiceCase && isCasePlayable(practiceCase, content) ? (
                <CaseCard
                  key={id}
                  practiceCase={practiceCase}
                  number={index + 1}
                  onPress={() =>
                    requestStart({
                      protocolId: practiceCase.protocolId,
                      isPractice: true,
                      caseId: id,
                    })
                  }
                />
              ) : (
                <UnavailableCaseCard key={id} number={index + 1} />
              ),
            )}
          </View>
        </View>
        {protocolIds.length > 0 && (
          <RowGroup title={t('practice.free')}>
            {protocolIds.map((protocolId) => (
              <LinkRow
                key={protocolId}
                icon={PROTOCOL_ICONS[protocolId]}
                tint="blue"
                label={t(`practice.freeLabel.${protocolId}`)}
                description={t('practice.freeDescription')}
                onPress={() => requestStart({ protocolId, isPractice: true })}
              />
            ))}
          </RowGroup>
        )}
        <View className="px-1" style={{ paddingBottom: bottom + 16 }}>
          <Text className="text-sm text-muted">{t('practice.provenance')}</Text>
        </View>
      </ScrollView>
      {openSessionSheet}
    </Screen>
  );
}
