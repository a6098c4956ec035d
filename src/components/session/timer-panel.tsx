import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextScale } from '@/components/ui/text';
import { selectMainTimer } from '@/hooks/shared-rules';
import { useLayout } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';

import { MainTimerView } from './main-timer-view';
import { MetronomeBar } from './metronome-bar';
import { panelFillStyle } from './panel-display';
import { SessionHeader } from './session-header';
import type { SessionSheetName } from './session-sheets';
import { TimerTile } from './timer-tile';

const panelStyle = tva({
  slots: { panel: 'rounded-b-3xl', content: 'px-3', timers: 'flex-row gap-2.5', tiles: 'w-[47%]' },
  variants: {
    size: {
      tight: {
        panel: 'rounded-b-2xl',
        content: 'gap-0.5 px-2 pb-1',
        timers: '-mt-0.5 h-[70px]',
        tiles: 'gap-0.5',
      },
      compact: { content: 'gap-1 pb-1.5', timers: '-mt-0.5 h-20', tiles: 'gap-1' },
      regular: { content: 'gap-1.5 px-3.5 pb-2.5', timers: 'h-[102px]', tiles: 'gap-1.5' },
      large: { content: 'gap-4 px-3.5 pb-4 pt-2', timers: 'h-[120px]', tiles: 'gap-2' },
    },
    hasTwoColumns: { true: { panel: 'rounded-2xl' } },
  },
});

interface TimerPanelProps {
  onHeightChange: (height: number) => void;
  onOpenSheet: (name: SessionSheetName) => void;
}

export const TimerPanel = memo(function TimerPanel({
  onHeightChange,
  onOpenSheet,
}: TimerPanelProps): ReactNode {
  const { size, hasTwoColumns } = useLayout();
  const { top } = useSafeAreaInsets();
  const variant = useRule((context) => selectMainTimer(context).variant);
  const styles = panelStyle({ size, hasTwoColumns });

  return (
    <View
      className={panelFillStyle({ variant: variant ?? undefined, class: styles.panel() })}
      style={{ paddingTop: hasTwoColumns ? 0 : top }}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View className={styles.content()}>
        <SessionHeader size={size} onOpenRecap={() => onOpenSheet('recap')} />
        {variant && (
          <View className={styles.timers()}>
            <MainTimerView size={size} />
            <View className={styles.tiles()}>
              <TextScale limit={size === 'regular' || size === 'large' ? 'fixed' : 'none'}>
                <TimerTile size={size} index={0} />
                <TimerTile size={size} index={1} />
              </TextScale>
            </View>
          </View>
        )}
        <TextScale limit="none">
          <MetronomeBar size={size} onOpenSheet={() => onOpenSheet('metronome')} />
        </TextScale>
      </View>
    </View>
  );
});
