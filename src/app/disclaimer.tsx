import { router, useLocalSearchParams } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { DisclaimerPoints } from '@/components/common/disclaimer-points';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { showStartedSession } from '@/components/run/use-session-start';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useSessionActions } from '@/hooks/use-session';
import { toIsoTime } from '@/lib/time';
import { protocolIdSchema } from '@/models/clinical';
import { t } from '@/translations';

export default function DisclaimerScreen(): ReactNode {
  const { settingsStore, services } = useApp();
  const { startSession } = useSessionActions();
  const params = useLocalSearchParams<{
    protocolId?: string;
    isPractice?: string;
    caseId?: string;
  }>();

  function handleAccept(): void {
    settingsStore
      .getState()
      .updateSettings({ disclaimerAcceptedAt: toIsoTime(services.clock.getWallTimeMs()) });
    const protocolId = protocolIdSchema.options.find((id) => id === params.protocolId);
    const isPractice = params.isPractice === 'true';
    const caseId = isPractice ? params.caseId : undefined;
    const result = protocolId && startSession({ protocolId, isPractice, caseId });
    if (result === 'started') showStartedSession();
    else if (result !== 'ignored') router.dismissTo('/');
  }

  return (
    <Screen
      footer={
        <Button
          label={t('disclaimer.accept')}
          variant="primary"
          sizeClassName="min-h-14"
          onPress={handleAccept}
        />
      }
    >
      <ScreenHeader title={t('disclaimer.title')} />
      <ScrollView contentContainerClassName="w-full max-w-[592px] grow justify-center gap-4 self-center px-4 pb-4">
        <View className="items-center gap-3">
          <IconTile icon={ShieldAlert} tint="red" size="large" />
          <Text className="text-center font-extrabold text-xl tracking-tight">
            {t('disclaimer.statement')}
          </Text>
        </View>
        <DisclaimerPoints />
      </ScrollView>
    </Screen>
  );
}
