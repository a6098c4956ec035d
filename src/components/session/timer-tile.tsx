import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useRule } from '@/hooks/use-session';
import { getTiles, type Tile } from '@/lib/display/panel';
import type { Urgency } from '@/lib/rules/drug-status';
import { formatTimer } from '@/lib/time';

const URGENCY_STYLES: Record<Urgency, { fill: string; text: string }> = {
  none: { fill: 'border-transparent bg-on-panel/10', text: 'text-on-panel' },
  due: { fill: 'border-due bg-due', text: 'text-on-due' },
  // The border keeps the tile distinct on the red panel of a rhythm check.
  overdue: { fill: 'border-on-panel bg-danger', text: 'text-on-danger' },
};

const TEST_IDS: Partial<Record<Tile['label'], string>> = {
  epinephrine: 'epinephrine-timer',
  epinephrineIm: 'epinephrine-timer',
  lastEpinephrine: 'epinephrine-timer',
  antiarrhythmic: 'antiarrhythmic-status',
};

interface TimerTileProps {
  index: number;
}

export function TimerTile({ index }: TimerTileProps): ReactNode {
  const { t } = useTranslation();
  const tile = useRule((context) => getTiles(context)[index]);
  if (!tile) return null;
  const { fill, text } = URGENCY_STYLES[tile.urgency];
  const hasTime = tile.seconds !== undefined;

  return (
    <View accessible className={`grow justify-center rounded-xl border px-2.5 ${fill}`}>
      <Text numberOfLines={1} className={`font-semibold text-xs ${text}`}>
        {t(`tile.label.${tile.label}`)}
      </Text>
      <View testID={TEST_IDS[tile.label]} className="flex-row items-baseline justify-between gap-1">
        {tile.seconds !== undefined && (
          <Text isNumeric className={`font-bold text-[18px] leading-5 ${text}`}>
            {formatTimer(tile.seconds)}
          </Text>
        )}
        {tile.status && (
          <Text
            numberOfLines={1}
            className={`shrink font-bold ${hasTime ? 'text-xs' : 'text-md'} ${text}`}
          >
            {t(`tile.status.${tile.status}`, { number: tile.count })}
          </Text>
        )}
      </View>
    </View>
  );
}
