import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { TimeRange } from '@/lib/session/corrections';
import { formatClockTime, SECOND_MS } from '@/lib/time';
import type { TimeZone } from '@/models/time-zone';
import { t } from '@/translations';

const STEPS_SEC = [300, 60, 10, 1];

interface TimeSheetProps {
  title: string;
  /** What the time belongs to. */
  description: string;
  initialAtMs: number;
  range: TimeRange;
  timeZone: TimeZone | undefined;
  submitLabel: string;
  /** Disables submitting until the time differs from `initialAtMs`. */
  requiresChange?: boolean;
  onSubmit: (atMs: number) => void;
  onClose: () => void;
}

export function TimeSheet({
  title,
  description,
  initialAtMs,
  range,
  timeZone,
  submitLabel,
  requiresChange,
  onSubmit,
  onClose,
}: TimeSheetProps): ReactNode {
  const [atMs, setAtMs] = useState(initialAtMs);
  const clockTime = formatClockTime(atMs, timeZone);
  useAnnouncement(clockTime);
  const bounds = {
    min: Number.isFinite(range.minMs) ? formatClockTime(range.minMs, timeZone) : null,
    max: formatClockTime(range.maxMs, timeZone),
  };

  const renderSteps = (direction: 1 | -1): ReactNode => (
    <View className="flex-row gap-1.5">
      {STEPS_SEC.map((seconds) => {
        const amount =
          seconds < 60
            ? t('events.seconds', { seconds })
            : t('events.minutes', { minutes: seconds / 60 });
        const nextAtMs = Math.min(
          range.maxMs,
          Math.max(range.minMs, atMs + direction * seconds * SECOND_MS),
        );
        return (
          <Button
            key={seconds}
            aria-label={t(direction < 0 ? 'correction.earlier' : 'correction.later', { amount })}
            label={`${direction < 0 ? '−' : '+'} ${amount}`}
            sizeClassName="min-h-[52px] flex-1"
            labelClassName="text-md"
            disabled={nextAtMs === atMs}
            onPress={() => setAtMs(nextAtMs)}
          />
        );
      })}
    </View>
  );

  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <TextScale limit="fixed">
        <View accessible className="items-center rounded-xl bg-well px-3 py-2.5">
          <Text numberOfLines={1} className="text-sm text-body">
            {description}
          </Text>
          <Text isNumeric className="font-extrabold text-4xl">
            {clockTime}
          </Text>
          <Text className="text-center text-xs text-muted">
            {t(bounds.min ? 'correction.between' : 'correction.notAfter', bounds)}
          </Text>
        </View>
        <View className="gap-1.5">
          {renderSteps(-1)}
          {renderSteps(1)}
        </View>
        <Button
          label={submitLabel}
          variant="primary"
          disabled={requiresChange && atMs === initialAtMs}
          onPress={() => onSubmit(atMs)}
        />
      </TextScale>
    </Sheet>
  );
}
