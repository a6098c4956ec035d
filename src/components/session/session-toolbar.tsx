import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FastForward from 'lucide-react-native/icons/fast-forward';
import List from 'lucide-react-native/icons/list';
import PenLine from 'lucide-react-native/icons/pen-line';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { DeferredView } from '@/components/ui/deferred-view';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useCase } from '@/hooks/use-case';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getCaseOutcome } from '@/lib/practice/case-view';
import { getSkipTargetMs } from '@/lib/practice/skip-target';
import { getUndoTarget } from '@/lib/session/corrections';
import { getSecondsUntil } from '@/lib/time';
import { t } from '@/translations';

import type { SessionSheetName } from './session-sheets';

const toolStyle = tva({
  slots: {
    toolbar: 'h-12 flex-row',
    content: 'flex-1 items-center justify-center',
    iconRow: 'h-6 flex-row items-center gap-1',
    text: 'text-center font-semibold text-xs',
  },
  variants: {
    color: { ink: { text: 'text-ink' }, blue: { text: 'text-blue' }, red: { text: 'text-red' } },
    isDisabled: { true: { content: 'opacity-40' } },
    // Leaves room for a label of two lines in a narrow column.
    isTight: { true: { toolbar: 'h-11', iconRow: 'h-[18px]', text: 'leading-[13px]' } },
  },
});

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: 'ink' | 'blue' | 'red';
  countdownSec?: number | null;
  isDisabled?: boolean;
  onPress: () => void;
}

function ToolbarButton({
  icon,
  label,
  color = 'ink',
  countdownSec,
  isDisabled,
  onPress,
}: ToolbarButtonProps): ReactNode {
  const isTight = useLayout().size === 'tight';
  const styles = toolStyle({ color, isDisabled, isTight });
  return (
    <Pressable aria-label={label} disabled={isDisabled} className="flex-1" onPress={onPress}>
      <View className={styles.content()}>
        <View className={styles.iconRow()}>
          <Icon icon={icon} color={color} size={isTight ? 17 : 20} />
          {countdownSec ? (
            <Text
              isNumeric
              testID="undo-countdown"
              className={styles.text({ class: 'font-bold text-sm' })}
            >
              {countdownSec}
            </Text>
          ) : null}
        </View>
        <Text scale={1} className={styles.text()}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function UndoButton(): ReactNode {
  const { dispatch } = useSessionActions();
  const remainingSec = useSessionValue((record, nowMs) => {
    const target = getUndoTarget(record, nowMs);
    return target && getSecondsUntil(target.expiresAtMs, nowMs);
  });
  return (
    <ToolbarButton
      icon={Undo2}
      label={t('session.undo')}
      color={remainingSec ? 'blue' : 'ink'}
      countdownSec={remainingSec}
      isDisabled={!remainingSec}
      onPress={() => dispatch({ type: 'undo' })}
    />
  );
}

function SkipButton(): ReactNode {
  const { dispatch } = useSessionActions();
  const { content, settingsStore } = useApp();
  const canSkip = useSessionValue((record, nowMs) => {
    const { settings } = settingsStore.getState();
    return getSkipTargetMs(record, { content, settings }, nowMs) !== null;
  });
  return (
    <ToolbarButton
      icon={FastForward}
      label={t('session.skipAhead')}
      color="blue"
      isDisabled={!canSkip}
      onPress={() => dispatch({ type: 'skip_ahead' })}
    />
  );
}

/** "Skip ahead", until a case is complete and "Debrief" ends it. */
function PracticeButton(): ReactNode {
  const { dispatch } = useSessionActions();
  const outcome = useCase(getCaseOutcome);
  if (!outcome) return <SkipButton />;
  return (
    <ToolbarButton
      icon={ClipboardCheck}
      label={t('practice.debrief')}
      color="blue"
      onPress={() => dispatch({ type: 'end', outcome })}
    />
  );
}

interface SessionToolbarProps {
  /** For a screen with no room for the mini-log. */
  hasLogButton: boolean;
  onOpenSheet: (name: SessionSheetName) => void;
}

export const SessionToolbar = memo(function SessionToolbar({
  hasLogButton,
  onOpenSheet,
}: SessionToolbarProps): ReactNode {
  const isPractice = useSessionValue(({ state }) => state.isPractice);
  const styles = toolStyle({ isTight: useLayout().size === 'tight' });
  return (
    <DeferredView className={styles.toolbar()}>
      <UndoButton />
      <ToolbarButton
        icon={PenLine}
        label={t('session.addNote')}
        onPress={() => onOpenSheet('note')}
      />
      <ToolbarButton
        icon={CirclePlus}
        label={t('events.title')}
        onPress={() => onOpenSheet('event')}
      />
      {hasLogButton && (
        <ToolbarButton
          icon={List}
          label={t('liveLog.title')}
          onPress={() => router.navigate('/session/log')}
        />
      )}
      {isPractice && <PracticeButton />}
      <ToolbarButton
        icon={Square}
        label={t('session.endCode')}
        color="red"
        onPress={() => onOpenSheet('end')}
      />
    </DeferredView>
  );
});
