import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HandoverCard } from '@/components/log/handover-card';
import { CaseLineInCardContext } from '@/components/practice/case-body';
import { PracticeEndSheet } from '@/components/practice/practice-end-sheet';
import { Card } from '@/components/ui/card';
import { SheetBoundsContext } from '@/components/ui/sheet-bounds';
import { TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useIsSheetOpen } from '@/hooks/use-open-sheets';
import { useSessionValue } from '@/hooks/use-session';

import { ActionGrid } from './action-grid';
import { AudioBanner } from './audio-banner';
import { DoseWarningSheet } from './dose-warning-sheet';
import { LogStrip } from './log-strip';
import { PromptCard } from './prompt-card';
import { SessionSheet, type SessionSheetName } from './session-sheets';
import { SessionToolbar } from './session-toolbar';
import { TimerPanel } from './timer-panel';

/** The width that the panel's header and metronome bar need. */
const PANEL_MIN_WIDTH = 324;

const sessionStyle = tva({
  slots: {
    panelBackdrop: '',
    practiceEdge: 'absolute inset-x-0 -bottom-[3px] h-12 rounded-b-3xl bg-pulse',
    underPanel: 'flex-1',
    column: 'flex-1',
    stack: 'flex-1',
  },
  variants: {
    size: {
      tight: {
        practiceEdge: 'rounded-b-2xl',
        underPanel: 'pt-1',
        column: 'gap-0.5',
        stack: 'gap-[3px] px-2 py-[3px]',
      },
      compact: { stack: 'gap-1 px-2.5 pt-1' },
      regular: { stack: 'gap-1.5 px-3 pt-1.5' },
      large: { practiceEdge: 'rounded-b-2xl', underPanel: 'gap-2 pt-2', column: 'gap-2' },
    },
    isSheetOpen: {
      // `panelBackdrop` continues a sheet's backdrop behind the panel's rounded corners.
      true: { panelBackdrop: 'bg-scrim/50', underPanel: 'pointer-events-none opacity-40' },
      false: { panelBackdrop: 'bg-transparent' },
    },
  },
});

/** Its parts are memoized, so that opening a sheet or measuring the panel re-renders none of them. */
export function ActiveSession(): ReactNode {
  const { hasTwoColumns, size } = useLayout();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const isSheetOpen = useIsSheetOpen();
  const [sheetName, setSheetName] = useState<SessionSheetName | null>(null);
  const [panelHeight, setPanelHeight] = useState(0);
  const [hasBanner, setHasBanner] = useState(false);
  const isPractice = useSessionValue(({ state }) => state.isPractice);
  const styles = sessionStyle({ size, isSheetOpen });

  const gutter = size === 'large' ? 8 : 4;
  const columnsStyle = {
    gap: gutter,
    paddingTop: insets.top + gutter,
    paddingBottom: Math.max(insets.bottom, gutter),
    paddingLeft: Math.max(insets.left, gutter),
    paddingRight: Math.max(insets.right, gutter),
  };
  const panelWidth = Math.max(PANEL_MIN_WIDTH, (width - insets.left - insets.right) / 2 - gutter);
  const sheetBounds = hasTwoColumns
    ? { top: 0, left: columnsStyle.paddingLeft + panelWidth + gutter }
    : { top: panelHeight, left: 0 };

  const hasLogStrip = hasTwoColumns || size !== 'tight';
  const isCaseLineInCard = !hasLogStrip || hasBanner || size === 'large';
  const coveredProps = { 'aria-hidden': isSheetOpen, collapsable: false };
  const closeSheet = (): void => setSheetName(null);
  const panel = (
    <View>
      {isPractice && <View className={styles.practiceEdge()} />}
      <TimerPanel onHeightChange={setPanelHeight} onOpenSheet={setSheetName} />
    </View>
  );
  const grid = <ActionGrid onOpenSheet={setSheetName} />;
  const toolbar = <SessionToolbar hasLogButton={!hasLogStrip} onOpenSheet={setSheetName} />;
  const logStrip = <LogStrip hasBanner={hasBanner} onBannerChange={setHasBanner} />;
  const logAndToolbar = (
    <>
      {logStrip}
      <Card>{toolbar}</Card>
    </>
  );

  return (
    <View testID="active-session" className="flex-1 bg-page">
      {isFocused && !hasTwoColumns && <StatusBar style="light" />}
      <CaseLineInCardContext value={isCaseLineInCard}>
        <TextScale limit={size === 'tight' ? 'none' : 'fixed'}>
          {hasTwoColumns ? (
            <View className="flex-1 flex-row" style={columnsStyle}>
              <View style={{ width: panelWidth }}>
                {panel}
                <View {...coveredProps} className={styles.underPanel()}>
                  {size === 'large' && (
                    <ScrollView className="flex-1">
                      <HandoverCard />
                    </ScrollView>
                  )}
                  {size === 'large' ? logAndToolbar : grid}
                </View>
              </View>
              <View {...coveredProps} className={styles.column()}>
                <PromptCard onOpenSheet={setSheetName} />
                {size === 'large' ? grid : logAndToolbar}
              </View>
            </View>
          ) : (
            <>
              <View className={styles.panelBackdrop()}>{panel}</View>
              <View {...coveredProps} className="flex-1">
                <View className={styles.stack()}>
                  {!hasLogStrip && <AudioBanner />}
                  <PromptCard onOpenSheet={setSheetName} />
                  <View>
                    {grid}
                    {hasLogStrip && logStrip}
                  </View>
                </View>
                <View
                  className="border-t border-line bg-card"
                  style={{ paddingBottom: insets.bottom }}
                >
                  {toolbar}
                </View>
              </View>
            </>
          )}
        </TextScale>
      </CaseLineInCardContext>
      <SheetBoundsContext value={sheetBounds}>
        {sheetName === 'end' && isPractice ? (
          <PracticeEndSheet onClose={closeSheet} />
        ) : (
          sheetName && <SessionSheet name={sheetName} onClose={closeSheet} />
        )}
        <DoseWarningSheet />
      </SheetBoundsContext>
    </View>
  );
}
