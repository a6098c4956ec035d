import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import Headphones from 'lucide-react-native/icons/headphones';
import Hourglass from 'lucide-react-native/icons/hourglass';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useApp, useSetting } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { isSessionIdle } from '@/lib/session/lifecycle';
import { t } from '@/translations';

const noticeStyle = tva({
  slots: {
    notice: 'flex-row items-center justify-center gap-1.5 rounded-xl bg-due px-2 py-1',
    text: 'shrink font-semibold text-on-due',
  },
  variants: {
    // A `tight` banner can take its height from the card, so it is as low as it can be.
    size: {
      tight: { text: 'text-xs' },
      compact: { notice: 'min-h-11', text: 'text-sm' },
      regular: { notice: 'min-h-11', text: 'text-sm' },
      large: { notice: 'min-h-16 gap-2.5 px-3', text: 'text-lg' },
    },
    isPressable: { true: {} },
  },
  compoundVariants: [{ size: 'tight', isPressable: true, class: { notice: 'min-h-11' } }],
});

interface AudioNoticeProps {
  text: string;
  icon?: LucideIcon;
  onPress?: () => void;
}

function AudioNotice({ text, icon = VolumeX, onPress }: AudioNoticeProps): ReactNode {
  const { size } = useLayout();
  const styles = noticeStyle({ size, isPressable: onPress !== undefined });
  const notice = (
    <View role="alert" className={styles.notice()}>
      <Icon icon={icon} color="on-due" size={16} />
      <Text className={styles.text()}>{text}</Text>
    </View>
  );
  return onPress ? <Pressable onPress={onPress}>{notice}</Pressable> : notice;
}

/** Shows one audio problem at most. Those that silence every sound come first. */
export function AudioBanner(): ReactNode {
  const app = useApp();
  const isStalled = useStore(app.deviceStore, (state) => state.isPlaybackStalled);
  const isMuted = useStore(app.deviceStore, (state) => state.isMuted);
  const isOutputExternal = useStore(app.deviceStore, (state) => state.isOutputExternal);
  const isSpeechFailing = useStore(app.deviceStore, (state) => state.isSpeechFailing);
  const isSpeechOn = useSetting('speechOn');
  const isGuided = useSessionValue(({ state }) => state.mode === 'guided');
  const isIdle = useSessionValue(({ state }, nowMs) => isSessionIdle(state, nowMs));
  const { dispatch } = useSessionActions();

  if (isIdle) {
    return (
      <AudioNotice
        text={t('idle.notice')}
        icon={Hourglass}
        onPress={() => dispatch({ type: 'wake' })}
      />
    );
  }
  if (isStalled) {
    return (
      <AudioNotice
        text={t('session.playbackStopped')}
        onPress={() => app.services.audioCues.repairPlayback()}
      />
    );
  }
  if (isMuted) return <AudioNotice text={t('session.muted')} />;
  if (isSpeechFailing && isSpeechOn && isGuided) {
    return (
      <AudioNotice
        text={t('audio.speechStopped')}
        onPress={() => dispatch({ type: 'repeat_prompt' })}
      />
    );
  }
  if (isOutputExternal) return <AudioNotice text={t('audio.externalOutput')} icon={Headphones} />;
  return null;
}
