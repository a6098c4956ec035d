import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import Play from 'lucide-react-native/icons/play';
import Syringe from 'lucide-react-native/icons/syringe';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { formatEntryText, formatTimingRemark, type LogRow } from '@/lib/report/log-rows';
import { getInfusionEffect } from '@/lib/session/infusions';
import { joinSentences, preventDoseWrapping } from '@/lib/text';
import { formatClockTime, formatElapsed } from '@/lib/time';
import type { LogEntry } from '@/models/log-entry';
import type { ColorToken } from '@/theme';
import { t } from '@/translations';

const entryStyle = tva({
  base: 'text-left text-md',
  variants: { isReminder: { true: 'text-muted' }, isUndone: { true: 'text-muted line-through' } },
});

function getEntryIcon({ kind, effects = {} }: LogEntry): [LucideIcon, ColorToken] {
  if (kind === 'reminder') return [Bell, 'muted'];
  if (kind === 'note') return [PenLine, 'blue'];
  if (effects.end) return [Flag, 'ink'];
  if (kind === 'system') return [effects.stepId ? Play : Info, 'muted'];
  if (effects.increments === 'shock') return [Zap, 'red'];
  if (effects.dose) return [Syringe, 'amber'];
  if (getInfusionEffect({ effects })) return [Droplet, 'blue'];
  if (effects.measurements) return [Gauge, 'ink'];
  if (effects.stepId === 'post_arrest') return [HeartPulse, 'green'];
  if (effects.stepId === 'start_cpr') return [HeartOff, 'red'];
  return [effects.rhythm ? Activity : CircleCheck, 'ink'];
}

interface LogRowViewProps {
  row: LogRow;
  maxLineCount?: number;
  /** Absent for an entry that cannot be corrected. */
  onPress?: () => void;
}

export function LogRowView({ row, maxLineCount, onPress }: LogRowViewProps): ReactNode {
  const { entry } = row;
  const [icon, color] = getEntryIcon(entry);
  const text = formatEntryText(entry);
  const remark = formatTimingRemark(row);
  const clockTime = formatClockTime(row.atMs, row.timeZone);
  const elapsed = `+${formatElapsed(row.elapsedSec)}`;
  const label = joinSentences(
    clockTime,
    elapsed,
    entry.undone ? t('log.struckLabel', { text }) : text,
    remark,
  );

  const content = (
    <View className="min-h-[50px] flex-row items-center gap-3 px-3.5 py-1.5">
      <TextScale limit="fixed">
        <View>
          <Text isNumeric className="font-bold text-[13px] leading-4">
            {clockTime}
          </Text>
          <Text isNumeric className="text-xs text-muted">
            {elapsed}
          </Text>
        </View>
      </TextScale>
      <Icon icon={icon} color={entry.undone ? 'muted' : color} size={18} />
      <TextScale limit="row">
        <View className="flex-1">
          <Text
            numberOfLines={maxLineCount}
            className={entryStyle({
              isReminder: entry.kind === 'reminder',
              isUndone: entry.undone,
            })}
          >
            {preventDoseWrapping(text)}
          </Text>
          {remark ? <Text className="font-semibold text-xs text-amber">{remark}</Text> : null}
        </View>
      </TextScale>
    </View>
  );
  return onPress ? (
    <Pressable aria-label={label} accessibilityHint={t('correction.hint')} onPress={onPress}>
      {content}
    </Pressable>
  ) : (
    <View accessible aria-label={label}>
      {content}
    </View>
  );
}
