import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen, ScreenTitle } from '@/components/common/screen';
import { LinkCard } from '@/components/run/link-card';
import { ModeCard } from '@/components/run/mode-card';
import { ResumeBanner } from '@/components/run/resume-banner';
import { RunNotices } from '@/components/run/run-notices';
import { StartCard } from '@/components/run/start-card';
import { useSessionStart } from '@/components/run/use-session-start';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import { protocolIdSchema } from '@/models/clinical';
import { t } from '@/translations';

export default function RunScreen(): ReactNode {
  const { content, sessionStore } = useApp();
  const { acls } = content.protocols;
  const { size, hasTwoColumns } = useLayout();
  const { requestStart, openSessionSheet } = useSessionStart();

  function handlePractice(): void {
    const state = sessionStore.getState().active?.state;
    // During a real code the request is refused, which leads back to that code.
    if (state && !state.isPractice)
      requestStart({ protocolId: state.protocolId, isPractice: true });
    else router.navigate('/practice');
  }

  const header = (
    <View className="flex-row items-center gap-2.5">
      <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-brand">
        <Icon icon={Activity} color="on-brand" size={22} />
      </View>
      <View className="flex-1">
        <ScreenTitle title={t('common.appName')} />
      </View>
      {acls && <Badge label={acls.guidelineVersion} />}
    </View>
  );
  const [arrestCard, anaphylaxisCard] = protocolIdSchema.options.map((protocolId) => (
    <StartCard
      key={protocolId}
      protocolId={protocolId}
      onPress={() => requestStart({ protocolId, isPractice: false })}
    />
  ));
  const otherCards = (
    <>
      {anaphylaxisCard}
      <RunNotices />
      <ModeCard />
      <View className="flex-row gap-2.5">
        <LinkCard
          icon={Route}
          label={t('run.algorithms')}
          caption={t('run.algorithmsCaption')}
          onPress={() => router.navigate('/algorithms')}
        />
        <LinkCard
          icon={GraduationCap}
          label={t('run.practice')}
          caption={t('run.practiceCaption')}
          onPress={handlePractice}
        />
      </View>
    </>
  );

  return (
    <Screen>
      {hasTwoColumns && size === 'tight' ? (
        // On a phone in landscape, "Cardiac arrest" stays in view while the rest scrolls.
        <View className="flex-1 flex-row gap-2.5 px-2.5">
          <View className="flex-1 gap-2.5 py-2.5">
            {header}
            {arrestCard}
          </View>
          <ScrollView className="flex-1" contentContainerClassName="grow gap-2.5 py-2.5">
            <ResumeBanner />
            {otherCards}
          </ScrollView>
        </View>
      ) : (
        <ScrollView contentContainerClassName="w-full max-w-[760px] grow gap-2.5 self-center px-4 py-2.5">
          {header}
          <ResumeBanner />
          {arrestCard}
          {otherCards}
        </ScrollView>
      )}
      {openSessionSheet}
    </Screen>
  );
}
