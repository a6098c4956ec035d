import { tva } from '@gluestack-ui/utils/nativewind-utils';
import isEqual from 'fast-deep-equal';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Zap from 'lucide-react-native/icons/zap';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text, TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions } from '@/hooks/use-session';
import type { ButtonModel } from '@/lib/display/buttons';
import { GRID_COLUMN_COUNT, type Position } from '@/models/action';
import { t } from '@/translations';

import type { SessionSheetName } from './session-sheets';

const ICON_BY_NAME = { shock: Zap, no_pulse: HeartOff };

const gridButtonStyle = tva({
  slots: { button: 'flex-1 px-0.5', label: '', caption: '' },
  variants: {
    size: {
      tight: {
        label: 'text-sm leading-[18px]',
        caption: 'text-[13px] leading-[14px] tracking-tight',
      },
      compact: { label: 'text-md leading-[18px]', caption: 'text-[13px] leading-[15px]' },
      regular: { label: 'text-base leading-5', caption: 'text-md leading-[17px] tracking-tight' },
      large: { label: 'text-xl', caption: 'text-base leading-5' },
    },
    labelKind: { standard: {}, word: {}, wrapped: {}, prominent: {} },
  },
  compoundVariants: [
    { size: 'tight', labelKind: 'wrapped', class: { label: 'text-[13px] leading-[14px]' } },
    { size: 'compact', labelKind: 'wrapped', class: { label: 'text-sm leading-4' } },
    {
      size: 'regular',
      labelKind: 'wrapped',
      class: { button: 'px-1.5', label: 'text-md leading-[17px]' },
    },
    { size: 'large', labelKind: 'wrapped', class: { label: 'text-lg leading-5' } },
    { size: 'tight', labelKind: 'word', class: { label: 'text-md leading-[18px]' } },
    { size: 'compact', labelKind: 'word', class: { label: 'text-base leading-[18px]' } },
    { size: 'regular', labelKind: 'word', class: { label: 'text-[18px] leading-[21px]' } },
    { size: 'tight', labelKind: 'prominent', class: { label: 'text-md' } },
    { size: 'compact', labelKind: 'prominent', class: { label: 'text-lg' } },
    { size: 'regular', labelKind: 'prominent', class: { label: 'text-xl' } },
    { size: 'large', labelKind: 'prominent', class: { label: 'text-2xl' } },
  ],
});

interface GridCellProps {
  position: Position;
  children: ReactNode;
}

/** Positioned absolutely in its row, so that no button moves when a neighbor appears. */
function GridCell({ position, children }: GridCellProps): ReactNode {
  const toPercent = (columnCount: number): `${number}%` =>
    `${(columnCount * 100) / GRID_COLUMN_COUNT}%`;
  return (
    <View
      className="absolute inset-y-0 px-0.5"
      style={{ left: toPercent(position.column), width: toPercent(position.span) }}
    >
      {children}
    </View>
  );
}

function getLabelKind({
  label,
  position,
  icon,
}: ButtonModel): 'standard' | 'word' | 'wrapped' | 'prominent' {
  if (!label.includes(' ')) return 'word';
  if (position.span <= 2) return 'wrapped';
  return icon ? 'prominent' : 'standard';
}

interface ActionButtonProps {
  button: ButtonModel;
  onOpenSheet: (name: SessionSheetName) => void;
}

/** Compared by value, because the rules return new models and most presses change few buttons. */
export const ActionButton = memo(function ActionButton({
  button,
  onOpenSheet,
}: ActionButtonProps): ReactNode {
  const { size } = useLayout();
  const { dispatch, isPositionLocked } = useSessionActions();
  const { label, position, urgency, icon } = button;
  const caption = button.isMaxReached ? t('session.maxReached') : button.caption;
  const styles = gridButtonStyle({ size, labelKind: getLabelKind(button) });
  const isOverdue = urgency === 'overdue';
  const status = urgency === 'none' ? null : t(`tile.status.${urgency}`);

  function handlePress(): void {
    if (button.type === 'action') dispatch({ type: 'press', actionId: button.id });
    else if (!isPositionLocked(position)) onOpenSheet(button.id);
  }

  return (
    <GridCell position={position}>
      <TextScale limit="none">
        <Button
          aria-label={[label, caption, status].filter(Boolean).join(', ')}
          label={label}
          caption={caption}
          icon={icon ? ICON_BY_NAME[icon] : undefined}
          variant={isOverdue ? 'overdue' : button.variant}
          disabled={button.variant === 'disabled'}
          sizeClassName={styles.button()}
          labelClassName={styles.label()}
          captionClassName={styles.caption()}
          onPress={handlePress}
        />
        {isOverdue && (
          <View
            aria-hidden
            testID="overdue-badge"
            className="pointer-events-none absolute -top-2.5 self-center rounded-full bg-panel-alert px-2"
          >
            <Text className="font-bold text-[13px] leading-[14px] text-on-panel">{status}</Text>
          </View>
        )}
      </TextScale>
    </GridCell>
  );
}, isEqual);
