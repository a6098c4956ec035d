import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { HandoverCard } from '@/components/log/handover-card';
import { Card } from '@/components/ui/card';
import { SheetBoundsContext } from '@/components/ui/sheet';
import { TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';

import { ActionGrid } from './action-grid';
import { AudioBanner } from './audio-banner';
import { DoseWarningSheet } from './dose-warning-sheet';
import { MiniLog } from './mini-log';
import { PromptCard } from './prompt-card';
import { SessionSheet, type SessionSheetName } from './session-sheets';
import { SessionToolbar } from './session-toolbar';
import { TimerPanel } from './timer-panel';

const GUTTER = 8;

/** Its parts are memoized, so that opening a sheet or measuring the panel re-renders none of them. */
export function ActiveSession(): ReactNode {
  const { hasTwoColumns, size } = useLayout();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [sheetName, setSheetName] = useState<SessionSheetName | null>(null);
  const hasPendingDose = useStore(useApp().sessionStore, (state) => state.pendingDose !== null);
  const isSheetOpen = sheetName !== null || hasPendingDose;
  const [panelHeight, setPanelHeight] = useState(0);

  const panel = <TimerPanel onHeightChange={setPanelHeight} />;
  const toolbar = <SessionToolbar onOpenSheet={setSheetName} />;
  const guidance = (
    <View className={`flex-1 gap-1.5 ${hasTwoColumns ? '' : 'px-3 pt-1.5'}`}>
      <AudioBanner />
      <PromptCard />
      <ActionGrid onOpenSheet={setSheetName} />
    </View>
  );
  const columnPadding = {
    paddingTop: insets.top + GUTTER,
    paddingBottom: Math.max(insets.bottom, GUTTER),
    paddingLeft: Math.max(insets.left, GUTTER),
    paddingRight: Math.max(insets.right, GUTTER),
  };

  return (
    <View className="flex-1 bg-page">
      {isFocused && !hasTwoColumns && <StatusBar style="light" />}
      <TextScale limit="fixed">
        {hasTwoColumns ? (
          <View className="flex-1 flex-row gap-2" style={columnPadding}>
            <View className="flex-1">
              {panel}
              <View
                aria-hidden={isSheetOpen}
                className={`flex-1 justify-end gap-2 pt-2 ${isSheetOpen ? 'pointer-events-none opacity-40' : ''}`}
              >
                {size === 'large' && (
                  <ScrollView className="flex-1">
                    <HandoverCard />
                  </ScrollView>
                )}
                <Card>
                  <MiniLog />
                </Card>
                <Card>{toolbar}</Card>
              </View>
            </View>
            {guidance}
          </View>
        ) : (
          <>
            {/* Continues a sheet's backdrop behind the panel's rounded corners. */}
            <View className={isSheetOpen ? 'bg-scrim/50' : 'bg-transparent'}>{panel}</View>
            {guidance}
            <MiniLog />
            <View className="border-t border-line bg-card" style={{ paddingBottom: insets.bottom }}>
              {toolbar}
            </View>
          </>
        )}
      </TextScale>
      <SheetBoundsContext
        value={hasTwoColumns ? { top: 0, left: width / 2 } : { top: panelHeight, left: 0 }}
      >
        {sheetName && <SessionSheet name={sheetName} onClose={() => setSheetName(null)} />}
        <DoseWarningSheet />
      </SheetBoundsContext>
    </View>
  );
}
