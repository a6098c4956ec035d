import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';

export function AudioBanner(): ReactNode {
  const { t } = useTranslation();
  const { deviceStore, services } = useApp();
  const isMuted = useStore(deviceStore, (state) => state.isMuted);
  const isStalled = useStore(deviceStore, (state) => state.isPlaybackStalled);
  if (!isMuted && !isStalled) return null;

  const banner = (
    <View
      role="alert"
      className={`flex-row items-center justify-center gap-1.5 rounded-xl bg-due px-2 py-1 ${isStalled ? 'min-h-11' : ''}`}
    >
      <Icon icon={VolumeX} color="on-due" size={16} />
      <Text className="shrink font-semibold text-xs text-on-due">
        {t(isStalled ? 'session.playbackStopped' : 'session.muted')}
      </Text>
    </View>
  );
  return isStalled ? (
    <Pressable onPress={() => services.audioCues.repairPlayback()}>{banner}</Pressable>
  ) : (
    banner
  );
}
