import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { getMainTimer } from '@/lib/display/panel';

import { MainTimerView } from './main-timer-view';
import { MetronomeBar } from './metronome-bar';
import { PANEL_FILLS } from './panel-display';
import { SessionHeader } from './session-header';
import { TimerTile } from './timer-tile';

const SPACING = {
  compact: { panel: 'gap-1.5 pb-2', tiles: 'gap-1' },
  regular: { panel: 'gap-2 pb-3', tiles: 'min-h-[104px] gap-1.5' },
  large: { panel: 'gap-4 pb-4 pt-2', tiles: 'min-h-[120px] gap-2' },
};

interface TimerPanelProps {
  onHeightChange: (height: number) => void;
}

export const TimerPanel = memo(function TimerPanel({ onHeightChange }: TimerPanelProps): ReactNode {
  const { size, hasTwoColumns } = useLayout();
  const { top } = useSafeAreaInsets();
  const variant = useRule((context) => getMainTimer(context).variant);
  const spacing = SPACING[size];

  return (
    <View
      className={`${hasTwoColumns ? 'rounded-3xl' : 'rounded-b-3xl'} ${PANEL_FILLS[variant ?? 'running']}`}
      style={{ paddingTop: hasTwoColumns ? 4 : top }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View className={`px-3.5 ${spacing.panel}`}>
        <SessionHeader />
        {variant && (
          <View className={`flex-row gap-3 ${size === 'compact' ? '-mt-1' : ''}`}>
            <MainTimerView size={size} />
            <View className={`w-[45%] ${spacing.tiles}`}>
              <TimerTile index={0} />
              <TimerTile index={1} />
            </View>
          </View>
        )}
        <MetronomeBar />
      </View>
    </View>
  );
});
