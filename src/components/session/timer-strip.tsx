import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PracticeBadge } from '@/components/practice/practice-badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { selectMainTimer } from '@/hooks/shared-rules';
import { useRule, useSessionValue } from '@/hooks/use-session';
import { formatMainTimer } from '@/lib/display/main-timer';
import { isSessionIdle } from '@/lib/session/lifecycle';

import { formatTimerLabel, panelFillStyle } from './panel-display';

interface TimerStripProps {
  title: string;
  subtitle: string;
  onPress: () => void;
}

/** The running session in one line, for the screens that cover it. */
export function TimerStrip({ title, subtitle, onPress }: TimerStripProps): ReactNode {
  const timer = useRule((context) =>
    isSessionIdle(context.state, context.nowMs) ? null : selectMainTimer(context),
  );
  const isPractice = useSessionValue(({ state }) => state.isPractice);
  return (
    <TextScale limit="fixed">
      <Pressable
        className={panelFillStyle({
          variant: timer?.variant,
          class: 'min-h-16 flex-row items-center gap-2.5 rounded-2xl py-2 pl-4 pr-2',
        })}
        onPress={onPress}
      >
        <View className="h-2.5 w-2.5 rounded-full bg-pulse" />
        <View className="flex-1">
          <Text className="font-bold text-on-panel">{title}</Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5">
            {isPractice && <PracticeBadge />}
            <Text className="shrink text-xs text-on-panel-muted">{subtitle}</Text>
          </View>
        </View>
        {timer && (
          <View className="items-end">
            <Text isNumeric testID="strip-timer" className="font-extrabold text-2xl text-on-panel">
              {formatMainTimer(timer)}
            </Text>
            <Text isNumeric className="text-xs text-on-panel-muted">
              {formatTimerLabel(timer)}
            </Text>
          </View>
        )}
        <Icon icon={ChevronRight} color="on-panel" />
      </Pressable>
    </TextScale>
  );
}
