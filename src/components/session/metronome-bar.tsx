import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RateStepper } from '@/components/common/rate-stepper';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getBreathRatio, getMetronomeConfig } from '@/lib/metronome';
import { isInArrest } from '@/lib/session/state';

import { BeatPulse } from './beat-pulse';

export function MetronomeBar(): ReactNode {
  const { t } = useTranslation();
  const settings = useStore(useApp().settingsStore, (state) => state.settings);
  const { toggleMetronome, adjustMetronomeRate } = useSessionActions();
  const metronome = useSessionValue((record) =>
    isInArrest(record.state)
      ? {
          ...record.metadata.metronome,
          config: getMetronomeConfig(record, settings),
          ratio: getBreathRatio(record.state),
        }
      : null,
  );
  if (!metronome) return null;
  const action = metronome.isPaused ? 'play' : 'pause';

  return (
    <View className="flex-row items-center gap-1.5 rounded-xl bg-on-panel/10">
      <Pressable
        aria-label={t(`metronome.${action}Label`)}
        className="h-11 w-[92px] flex-row items-center justify-center gap-1.5 rounded-xl bg-on-panel"
        onPress={toggleMetronome}
      >
        <Icon icon={metronome.isPaused ? Play : Pause} color="panel" size={16} isFilled />
        <Text className="font-bold text-sm text-panel">{t(`metronome.${action}`)}</Text>
      </Pressable>
      <BeatPulse config={metronome.config} />
      <TextScale limit="none">
        <Text numberOfLines={2} className="flex-1 font-semibold text-xs text-on-panel">
          {t(`metronome.${metronome.ratio}`)}
        </Text>
      </TextScale>
      <RateStepper bpm={metronome.bpm} isOnPanel onStep={adjustMetronomeRate} />
    </View>
  );
}
