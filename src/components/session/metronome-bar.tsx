import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { RateStepper } from '@/components/common/rate-stepper';
import { DeferredView } from '@/components/ui/deferred-view';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import type { LayoutSize } from '@/hooks/use-layout';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getBreathRatio, getMetronomeConfig } from '@/lib/metronome';
import { isSessionIdle } from '@/lib/session/lifecycle';
import { isInArrest } from '@/lib/session/state';
import { t } from '@/translations';

import { BeatPulse } from './beat-pulse';

const toggleStyle = tva({
  base: 'h-7 w-7 items-center justify-center rounded-full bg-on-panel/20',
  variants: { isPaused: { true: 'bg-on-panel' } },
});
const ratioStyle = tva({
  base: 'h-7 min-w-11 flex-row items-center justify-center gap-1 rounded-full border border-on-panel/40 px-2',
  variants: { isTight: { true: 'px-1.5' } },
});

interface MetronomeBarProps {
  size: LayoutSize;
  onOpenSheet: () => void;
}

export function MetronomeBar({ size, onOpenSheet }: MetronomeBarProps): ReactNode {
  const settings = useStore(useApp().settingsStore, (state) => state.settings);
  const { dispatch } = useSessionActions();
  const metronome = useSessionValue((record, nowMs) =>
    isInArrest(record.state)
      ? {
          bpm: record.metadata.metronome.bpm,
          config: isSessionIdle(record.state, nowMs) ? null : getMetronomeConfig(record, settings),
          ratio: getBreathRatio(record.state),
        }
      : null,
  );
  if (!metronome) return null;
  const isPaused = metronome.config === null;
  const ratioLabel = t(`metronome.${metronome.ratio}`);

  return (
    <DeferredView className="h-11 flex-row items-center rounded-xl bg-on-panel/10">
      <Pressable
        aria-label={t(isPaused ? 'metronome.playLabel' : 'metronome.pauseLabel')}
        className="h-11 flex-row items-center gap-1.5 pl-2 pr-1"
        onPress={() => dispatch({ type: 'toggle_metronome' })}
      >
        <View className={toggleStyle({ isPaused })}>
          <Icon
            icon={isPaused ? Play : Pause}
            color={isPaused ? 'panel' : 'on-panel'}
            size={14}
            isFilled
          />
        </View>
        <Text className="font-bold text-sm text-on-panel">{t('metronome.beat')}</Text>
        <BeatPulse config={metronome.config} />
      </Pressable>
      <View className="flex-1 items-start">
        <Pressable
          aria-label={t('metronome.openSheet', { ratio: ratioLabel })}
          className="h-11 justify-center"
          onPress={onOpenSheet}
        >
          <View className={ratioStyle({ isTight: size === 'tight' })}>
            {size !== 'tight' && <Icon icon={Wind} color="on-panel" size={14} />}
            <Text numberOfLines={1} className="font-semibold text-[13px] leading-4 text-on-panel">
              {ratioLabel}
            </Text>
          </View>
        </Pressable>
      </View>
      <RateStepper
        bpm={metronome.bpm}
        isOnPanel
        onStep={(deltaBpm) => dispatch({ type: 'adjust_metronome_rate', deltaBpm })}
      />
    </DeferredView>
  );
}
