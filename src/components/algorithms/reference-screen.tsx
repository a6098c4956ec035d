import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenHeader } from '@/components/common/screen';
import { TimerStrip } from '@/components/session/timer-strip';
import { selectHeadline } from '@/hooks/shared-rules';
import { useHasActiveSession, useRule } from '@/hooks/use-session';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

function SessionStrip(): ReactNode {
  const headline = useRule(selectHeadline);
  return (
    <TimerStrip
      title={preventDoseWrapping(headline ?? t('common.resumeSession'))}
      subtitle={t('liveLog.backToCode')}
      onPress={() => router.dismissTo('/session')}
    />
  );
}

interface ReferenceScreenProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** A screen for reading, which keeps an open session's timer in view. */
export function ReferenceScreen({ title, subtitle, children }: ReferenceScreenProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const hasActiveSession = useHasActiveSession();
  const isLandscape = width > height;
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={subtitle}>
        {hasActiveSession && isLandscape && (
          <View className="w-3/5 max-w-[480px] pr-1.5">
            <SessionStrip />
          </View>
        )}
      </ScreenHeader>
      {hasActiveSession && !isLandscape && (
        <View className="w-full max-w-[720px] self-center px-3 pb-2">
          <SessionStrip />
        </View>
      )}
      <View className="flex-1" style={{ paddingBottom: bottom }}>
        {children}
      </View>
    </Screen>
  );
}
