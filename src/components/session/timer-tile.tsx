import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { selectTiles } from '@/hooks/shared-rules';
import type { LayoutSize } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import type { Tile } from '@/lib/rules/drugs/types';
import { formatTimer } from '@/lib/time';
import { t } from '@/translations';

const tileStyle = tva({
  slots: {
    tile: 'flex-1 justify-center rounded-xl border px-2',
    label: 'font-semibold text-[13px] leading-[15px]',
    value: 'font-bold text-[18px] leading-5',
    status: 'shrink font-bold',
  },
  variants: {
    urgency: {
      none: { tile: 'border-transparent bg-on-panel/10' },
      due: { tile: 'border-due bg-due' },
      // The border keeps the tile distinct on the red panel of a rhythm check.
      overdue: { tile: 'border-on-panel bg-danger' },
    },
    hasValue: {
      true: { status: 'text-[13px] leading-4' },
      false: { status: 'text-md leading-[17px]' },
    },
    size: {
      tight: { tile: 'rounded-[10px]', value: 'text-base leading-[17px]' },
      compact: {},
      regular: { tile: 'px-2.5', label: 'leading-4', value: 'text-[20px] leading-6' },
      large: { tile: 'px-3', label: 'text-sm', value: 'text-xl' },
    },
  },
  compoundSlots: [
    { slots: ['label', 'value', 'status'], urgency: 'none', class: 'text-on-panel' },
    { slots: ['label', 'value', 'status'], urgency: 'due', class: 'text-on-due' },
    { slots: ['label', 'value', 'status'], urgency: 'overdue', class: 'text-on-danger' },
  ],
});

const TEST_IDS: Partial<Record<Tile['label'], string>> = {
  epinephrine: 'epinephrine-timer',
  epinephrineIm: 'epinephrine-timer',
  lastEpinephrine: 'epinephrine-timer',
  antiarrhythmic: 'antiarrhythmic-status',
};

interface TimerTileProps {
  index: number;
  size: LayoutSize;
}

export function TimerTile({ index, size }: TimerTileProps): ReactNode {
  const tile = useRule((context) => selectTiles(context)[index]);
  const urgency = tile?.urgency;
  const value = tile?.seconds === undefined ? tile?.value : formatTimer(tile.seconds);
  const hasValue = value !== undefined;
  const classNames = useMemo(() => {
    const styles = tileStyle({ size, urgency, hasValue });
    return {
      tile: styles.tile(),
      label: styles.label(),
      value: styles.value(),
      status: styles.status(),
    };
  }, [size, urgency, hasValue]);
  if (!tile) return null;
  // A blood pressure and its MAP already fill the tile's width.
  const scale = tile.label === 'bloodPressure' ? 1 : undefined;
  const label = tile.labelText ?? t(`tile.label.${tile.label}`);
  const status =
    tile.statusText ?? (tile.status && t(`tile.status.${tile.status}`, { number: tile.count }));

  return (
    <View accessible className={classNames.tile}>
      <Text isNumeric={tile.ageSec !== undefined} numberOfLines={1} className={classNames.label}>
        {tile.ageSec === undefined
          ? label
          : t('tile.aged', { label, age: formatTimer(tile.ageSec) })}
      </Text>
      <View testID={TEST_IDS[tile.label]} className="flex-row items-baseline justify-between gap-1">
        {hasValue && (
          <Text isNumeric scale={scale} className={classNames.value}>
            {value}
          </Text>
        )}
        {status && (
          <Text numberOfLines={1} scale={scale} className={classNames.status}>
            {status}
          </Text>
        )}
      </View>
    </View>
  );
}
