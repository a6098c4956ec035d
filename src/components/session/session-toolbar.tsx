import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import FastForward from 'lucide-react-native/icons/fast-forward';
import PenLine from 'lucide-react-native/icons/pen-line';
import Square from 'lucide-react-native/icons/square';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useRule, useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getReminderSchedule } from '@/lib/rules/reminders';
import { getUndoTarget } from '@/lib/session/corrections';
import { getSecondsUntil } from '@/lib/time';

import type { SessionSheetName } from './session-sheets';

const TEXT_COLORS = { ink: 'text-ink', blue: 'text-blue', red: 'text-red' };

interface ToolbarButtonProps {
  icon: LucideIcon;
  label: string;
  color?: keyof typeof TEXT_COLORS;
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
  return (
    <Pressable aria-label={label} disabled={isDisabled} className="h-12 flex-1" onPress={onPress}>
      <View className={`flex-1 items-center justify-center ${isDisabled ? 'opacity-40' : ''}`}>
        <View className="h-6 flex-row items-center gap-1">
          <Icon icon={icon} color={color} />
          {countdownSec ? (
            <Text
              isNumeric
              testID="undo-countdown"
              className={`font-bold text-sm ${TEXT_COLORS[color]}`}
            >
              {countdownSec}
            </Text>
          ) : null}
        </View>
        <Text numberOfLines={1} className={`font-semibold text-xs ${TEXT_COLORS[color]}`}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

function UndoButton(): ReactNode {
  const { t } = useTranslation();
  const { undoLast } = useSessionActions();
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
      onPress={undoLast}
    />
  );
}

function SkipButton(): ReactNode {
  const { t } = useTranslation();
  const { skipAhead } = useSessionActions();
  const hasReminder = useRule((context) => getReminderSchedule(context).length > 0);
  return (
    <ToolbarButton
      icon={FastForward}
      label={t('session.skipAhead')}
      color="blue"
      isDisabled={!hasReminder}
      onPress={skipAhead}
    />
  );
}

interface SessionToolbarProps {
  onOpenSheet: (name: SessionSheetName) => void;
}

export const SessionToolbar = memo(function SessionToolbar({
  onOpenSheet,
}: SessionToolbarProps): ReactNode {
  const { t } = useTranslation();
  const isPractice = useSessionValue(({ state }) => state.isPractice);
  return (
    <View className="flex-row">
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
      {isPractice && <SkipButton />}
      <ToolbarButton
        icon={Square}
        label={t('session.endCode')}
        color="red"
        onPress={() => onOpenSheet('end')}
      />
    </View>
  );
});
