import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StorageBanner } from '@/components/common/banner';
import { CopyLogButton } from '@/components/common/copy-log-button';
import { Screen, ScreenHeader } from '@/components/common/screen';
import { HandoverCard } from '@/components/log/handover-card';
import { LogView } from '@/components/log/log-view';
import { TimerStrip } from '@/components/session/timer-strip';
import { SheetBoundsContext } from '@/components/ui/sheet-bounds';
import { selectHeadline } from '@/hooks/shared-rules';
import { useActiveRecord, useRule, useSessionActions } from '@/hooks/use-session';
import { formatAlgorithms } from '@/lib/session/labels';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

export default function LiveLogScreen(): ReactNode {
  const record = useActiveRecord();
  const headline = useRule(selectHeadline);
  const { dispatch } = useSessionActions();
  const { top } = useSafeAreaInsets();
  const [headerHeight, setHeaderHeight] = useState(0);

  const hasSession = record !== null;
  useFocusEffect(
    useCallback(() => {
      if (!hasSession) router.back();
    }, [hasSession]),
  );
  if (!record) return null;

  const summary = (
    <>
      <StorageBanner />
      <HandoverCard />
    </>
  );
  return (
    <Screen footer={<CopyLogButton record={record} />}>
      <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
        <ScreenHeader
          title={t('liveLog.title')}
          subtitle={
            record.state.isPractice ? t('log.practice') : formatAlgorithms(record.state.protocolIds)
          }
        />
        <View className="px-4 pb-2.5">
          <TimerStrip
            title={preventDoseWrapping(headline ?? t('common.resumeSession'))}
            subtitle={t('liveLog.backToCode')}
            onPress={() => router.dismissTo('/session')}
          />
        </View>
      </View>
      <SheetBoundsContext value={{ top: top + headerHeight, left: 0 }}>
        <LogView record={record} summary={summary} isNewestFirst onCorrect={dispatch} />
      </SheetBoundsContext>
    </Screen>
  );
}
