import isEqual from 'fast-deep-equal';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextScale } from '@/components/ui/text';
import { type LayoutSize, useLayout } from '@/hooks/use-layout';
import { useSessionActions } from '@/hooks/use-session';
import type { ActionButtonModel } from '@/lib/display/buttons';
import { GRID_COLUMN_COUNT, type Position } from '@/models/protocol';

const ICON_BY_NAME = { shock: Zap, no_pulse: HeartOff };

const LABEL_SIZES: Record<
  LayoutSize,
  { narrow: string; medium: string; wide: string; caption: string }
> = {
  compact: {
    narrow: 'text-sm leading-4',
    medium: 'text-md',
    wide: 'text-lg',
    caption: 'text-xs leading-[14px]',
  },
  regular: {
    narrow: 'text-sm leading-4',
    medium: 'text-base',
    wide: 'text-xl',
    caption: 'text-xs',
  },
  large: { narrow: 'text-lg', medium: 'text-xl', wide: 'text-2xl', caption: 'text-sm' },
};

interface GridCellProps {
  position: Position;
  children: ReactNode;
}

/** Positioned absolutely in its row, so that no button moves when a neighbor appears. */
export function GridCell({ position, children }: GridCellProps): ReactNode {
  const toPercent = (columnCount: number): `${number}%` =>
    `${(columnCount * 100) / GRID_COLUMN_COUNT}%`;
  return (
    <View
      className="absolute inset-y-0 px-[3px]"
      style={{ left: toPercent(position.column), width: toPercent(position.span) }}
    >
      {children}
    </View>
  );
}

interface GridButtonProps {
  button: Omit<ActionButtonModel, 'actionId'>;
  onPress: () => void;
}

export function GridButton({ button, onPress }: GridButtonProps): ReactNode {
  const { t } = useTranslation();
  const { size } = useLayout();
  const sizes = LABEL_SIZES[size];
  const { name, position, urgency, icon } = button;
  const caption = button.isMaxReached ? t('session.maxReached') : button.caption;
  const isNarrow = position.span <= 2 && button.label.includes(' ');
  const labelSize = icon ? sizes.wide : sizes.medium;
  const status = urgency === 'none' ? null : t(`tile.status.${urgency}`);

  return (
    <GridCell position={position}>
      <TextScale limit="none">
        <Button
          aria-label={[name, caption, status].filter(Boolean).join(', ')}
          label={button.label}
          caption={caption}
          icon={icon ? ICON_BY_NAME[icon] : undefined}
          variant={button.variant}
          disabled={button.variant === 'disabled'}
          sizeClassName={size === 'regular' && isNarrow ? 'flex-1 px-2' : 'flex-1 px-1'}
          labelClassName={isNarrow ? sizes.narrow : labelSize}
          captionClassName={sizes.caption}
          onPress={onPress}
        />
      </TextScale>
    </GridCell>
  );
}

interface ActionButtonProps {
  button: ActionButtonModel;
}

/** Compared by value, because the rules return new models and most presses change few buttons. */
export const ActionButton = memo(function ActionButton({ button }: ActionButtonProps): ReactNode {
  const { pressAction } = useSessionActions();
  return <GridButton button={button} onPress={() => pressAction(button.actionId)} />;
}, isEqual);
