import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Headphones from 'lucide-react-native/icons/headphones';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { LinkButton } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { useApp } from '@/hooks/use-app';
import { useHasActiveSession } from '@/hooks/use-session';
import { t } from '@/translations';

const LOW_VOLUME = 0.5;

const VOLUME_STYLES = {
  unknown: { icon: Volume2, tint: 'neutral' },
  muted: { icon: VolumeX, tint: 'red' },
  low: { icon: Volume1, tint: 'amber' },
  good: { icon: Volume2, tint: 'green' },
} as const;

function getVolumeLevel(volume: number | null): keyof typeof VOLUME_STYLES {
  if (volume === null) return 'unknown';
  if (volume === 0) return 'muted';
  return volume < LOW_VOLUME ? 'low' : 'good';
}

export function AlertStatus(): ReactNode {
  const {
    deviceStore,
    services: { notifications },
  } = useApp();
  const volume = useStore(deviceStore, (state) => state.volume);
  const permission =
    useStore(deviceStore, (state) => state.notificationPermission) ?? 'undetermined';
  const isOutputExternal = useStore(deviceStore, (state) => state.isOutputExternal);
  const canScheduleExactAlarms = useStore(deviceStore, (state) => state.canScheduleExactAlarms);
  const hasActiveSession = useHasActiveSession();
  const level = getVolumeLevel(volume);
  const isGranted = permission === 'granted';
  // The system's question is never asked during a session.
  const notificationStatus =
    permission === 'undetermined' && hasActiveSession ? 'undeterminedInSession' : permission;

  return (
    <RowGroup title={t('soundCheck.statusGroup')}>
      <Row
        {...VOLUME_STYLES[level]}
        label={t('soundCheck.volumeLabel')}
        description={t(`soundCheck.volume.${level}`, { percent: Math.round((volume ?? 0) * 100) })}
      />
      {isOutputExternal && (
        <Row
          icon={Headphones}
          tint="amber"
          label={t('soundCheck.outputLabel')}
          description={t('soundCheck.output')}
        />
      )}
      <Row
        icon={isGranted ? Bell : BellOff}
        tint={isGranted ? 'green' : 'amber'}
        label={t('soundCheck.notificationsLabel')}
        description={t(`soundCheck.notifications.${notificationStatus}`)}
      >
        {notificationStatus === 'undetermined' && (
          <LinkButton
            label={t('soundCheck.allow')}
            onPress={deviceStore.getState().requestNotificationPermission}
          />
        )}
        {permission === 'denied' && (
          <LinkButton
            label={t('soundCheck.turnOn')}
            onPress={() => notifications.openSystemSettings()}
          />
        )}
      </Row>
      {notifications.openExactAlarmSettings && (
        <Row
          icon={AlarmClock}
          tint={canScheduleExactAlarms ? 'green' : 'amber'}
          label={t('soundCheck.exactAlarmLabel')}
          description={t(`soundCheck.exactAlarm.${canScheduleExactAlarms ? 'granted' : 'denied'}`)}
        >
          {!canScheduleExactAlarms && (
            <LinkButton
              label={t('soundCheck.open')}
              onPress={notifications.openExactAlarmSettings}
            />
          )}
        </Row>
      )}
    </RowGroup>
  );
}
