import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { TimeRange } from '@/lib/session/corrections';
import { formatClockTime, SECOND_MS } from '@/lib/time';

const STEPS_SEC = [60, 10, 1];

interface RetimeSheetProps {
  entryText: string;
  initialAtMs: number;
  range: TimeRange;
  onSave: (atMs: number) => void;
  onClose: () => void;
}

export function RetimeSheet({
  entryText,
  initialAtMs,
  range,
  onSave,
  onClose,
}: RetimeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [atMs, setAtMs] = useState(initialAtMs);
  useAnnouncement(formatClockTime(atMs));
  const title = t('correction.changeTime');
  const bounds = {
    min: Number.isFinite(range.minMs) ? formatClockTime(range.minMs) : null,
    max: formatClockTime(range.maxMs),
  };

  const renderSteps = (direction: 1 | -1): ReactNode => (
    <View className="flex-row gap-2">
      {STEPS_SEC.map((seconds) => {
        const amount =
          seconds === 60 ? t('events.minutes', { minutes: 1 }) : t('events.seconds', { seconds });
        const nextAtMs = Math.min(
          range.maxMs,
          Math.max(range.minMs, atMs + direction * seconds * SECOND_MS),
        );
        return (
          <Button
            key={seconds}
            aria-label={t(direction < 0 ? 'correction.earlier' : 'correction.later', { amount })}
            label={`${direction < 0 ? '−' : '+'} ${amount}`}
            className="flex-1"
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
            {entryText}
          </Text>
          <Text isNumeric className="font-extrabold text-4xl">
            {formatClockTime(atMs)}
          </Text>
          <Text className="text-center text-xs text-muted">
            {t(bounds.min ? 'correction.between' : 'correction.notAfter', bounds)}
          </Text>
        </View>
        <View className="gap-2">
          {renderSteps(-1)}
          {renderSteps(1)}
        </View>
        <Button
          label={t('common.save')}
          variant="primary"
          disabled={atMs === initialAtMs}
          onPress={() => onSave(atMs)}
        />
      </TextScale>
    </Sheet>
  );
}
