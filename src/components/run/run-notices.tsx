import { router } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner, StorageBanner } from '@/components/common/banner';
import { LinkButton } from '@/components/ui/button';
import { useApp } from '@/hooks/use-app';
import { useHasActiveSession } from '@/hooks/use-session';
import { t } from '@/translations';

export function RunNotices(): ReactNode {
  const { sessionStore, deviceStore, content, services } = useApp();
  const hasUnreadableSession = useStore(sessionStore, (state) => state.hasUnreadableSession);
  const permission = useStore(deviceStore, (state) => state.notificationPermission);
  const canScheduleExactAlarms = useStore(deviceStore, (state) => state.canScheduleExactAlarms);
  const hasActiveSession = useHasActiveSession();
  const hasInvalidEvents = content.errors.events.length + content.errors.drugs.length > 0;

  return (
    <>
      <StorageBanner />
      {Object.values(content.protocols).includes(null) && <Banner text={t('run.protocolFailed')} />}
      {hasInvalidEvents && <Banner text={t('run.eventsFailed')} />}
      {hasUnreadableSession && (
        <Banner text={t('run.unreadableSession')}>
          <LinkButton label={t('run.view')} onPress={() => router.navigate('/history')} />
        </Banner>
      )}
      {permission === 'undetermined' && !hasActiveSession && (
        <Banner icon={Bell} tint="blue" text={t('run.notificationOffer')}>
          <LinkButton
            label={t('soundCheck.allow')}
            onPress={deviceStore.getState().requestNotificationPermission}
          />
        </Banner>
      )}
      {permission === 'granted' && !canScheduleExactAlarms && !hasActiveSession && (
        <Banner icon={AlarmClock} text={t('notification.exactAlarmsDenied')}>
          <LinkButton
            label={t('soundCheck.turnOn')}
            onPress={() => services.notifications.openExactAlarmSettings?.()}
          />
        </Banner>
      )}
    </>
  );
}
