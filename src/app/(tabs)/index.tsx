import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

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

const screenStyle = tva({
  slots: { columns: 'grow gap-2.5', primary: 'grow-[6]', secondary: 'grow gap-2.5' },
  variants: {
    isLandscape: {
      true: { columns: 'flex-row', primary: 'flex-1', secondary: 'flex-1' },
    },
  },
});

export default function RunScreen(): ReactNode {
  const { t } = useTranslation();
  const { acls } = useApp().content.protocols;
  const { width, height } = useWindowDimensions();
  const styles = screenStyle({ isLandscape: width > height });
  const { requestStart, openSessionSheet } = useSessionStart();

  return (
    <Screen>
      <ScrollView contentContainerClassName="w-full max-w-[1000px] grow gap-2.5 self-center px-4 py-2.5">
        <View className="flex-row items-center gap-2.5">
          <View className="h-9 w-9 items-center justify-center rounded-[10px] bg-brand">
            <Icon icon={Activity} color="on-brand" size={22} />
          </View>
          <View className="flex-1">
            <ScreenTitle title={t('common.appName')} />
          </View>
          {acls && <Badge label={acls.guidelineVersion} />}
        </View>
        <ResumeBanner />
        <View className={styles.columns()}>
          <View className={styles.primary()}>
            <StartCard
              protocolId="acls"
              onPress={() => requestStart({ protocolId: 'acls', isPractice: false })}
            />
          </View>
          <View className={styles.secondary()}>
            <StartCard
              protocolId="anaphylaxis"
              onPress={() => requestStart({ protocolId: 'anaphylaxis', isPractice: false })}
            />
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
                onPress={() => router.navigate('/practice')}
              />
            </View>
          </View>
        </View>
      </ScrollView>
      {openSessionSheet}
    </Screen>
  );
}
