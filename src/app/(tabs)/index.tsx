import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Screen, ScreenTitle } from '@/components/common/screen';
import { ModeCard } from '@/components/run/mode-card';
import { OpenSessionSheet } from '@/components/run/open-session-sheet';
import { ResumeBanner } from '@/components/run/resume-banner';
import { RunNotices } from '@/components/run/run-notices';
import { StartCard } from '@/components/run/start-card';
import { Badge } from '@/components/ui/badge';
import { LinkButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { useApp } from '@/hooks/use-app';
import { useSessionActions } from '@/hooks/use-session';
import type { StartRequest } from '@/stores/session/types';

const screenStyle = tva({
  slots: { cards: 'grow gap-2.5', footer: 'pb-0.5', mode: '', practice: '' },
  variants: {
    isLandscape: {
      true: {
        cards: 'flex-row',
        footer: 'flex-row items-center gap-2.5',
        mode: 'flex-[4]',
        practice: 'flex-[3]',
      },
      false: { cards: 'min-h-[280px]', practice: 'min-h-2' },
    },
  },
});

export default function RunScreen(): ReactNode {
  const { t } = useTranslation();
  const { acls } = useApp().content.protocols;
  const { width, height } = useWindowDimensions();
  const styles = screenStyle({ isLandscape: width > height });
  const { startSession } = useSessionActions();
  const [blockedRequest, setBlockedRequest] = useState<StartRequest | null>(null);

  function handleStart(request: StartRequest): void {
    const result = startSession(request);
    setBlockedRequest(result === 'session_open' ? request : null);
    if (result === 'started') router.navigate('/session');
    if (result === 'needs_disclaimer') {
      router.navigate({
        pathname: '/disclaimer',
        params: { protocolId: request.protocolId, isPractice: String(request.isPractice) },
      });
    }
  }

  return (
    <Screen>
      <ScrollView contentContainerClassName="w-full max-w-[1000px] grow gap-2.5 self-center px-4 pb-1 pt-3">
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
        <View className={styles.cards()}>
          <StartCard
            protocolId="acls"
            onPress={() => handleStart({ protocolId: 'acls', isPractice: false })}
          />
          <StartCard
            protocolId="anaphylaxis"
            onPress={() => handleStart({ protocolId: 'anaphylaxis', isPractice: false })}
          />
        </View>
        <RunNotices />
        <View className={styles.footer()}>
          <View className={styles.mode()}>
            <ModeCard />
          </View>
          <View className={styles.practice()}>
            {acls && (
              <LinkButton
                label={t('run.practice')}
                icon={GraduationCap}
                onPress={() => handleStart({ protocolId: 'acls', isPractice: true })}
              />
            )}
          </View>
        </View>
      </ScrollView>
      {blockedRequest && (
        <OpenSessionSheet
          isPracticeRequested={blockedRequest.isPractice}
          onEnded={() => handleStart(blockedRequest)}
          onClose={() => setBlockedRequest(null)}
        />
      )}
    </Screen>
  );
}
