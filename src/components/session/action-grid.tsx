import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { selectButtons } from '@/hooks/shared-rules';
import { useLayout } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { isInArrest } from '@/lib/session/state';
import { CARD_ROW } from '@/models/action';

import { ActionButton } from './action-button';
import type { SessionSheetName } from './session-sheets';

/** The rows of the drug buttons, which have up to three lines. */
const DRUG_ROWS = { arrest: 1, anaphylaxis: 3 };

const gridStyle = tva({
  slots: { grid: '-mx-0.5 justify-end gap-1', row: '' },
  variants: {
    size: {
      tight: { row: 'h-11' },
      compact: { row: 'h-11' },
      regular: { grid: 'gap-[5px]', row: 'h-[50px]' },
      large: { grid: 'gap-1.5', row: 'h-20' },
    },
    isTall: { true: {} },
    fillsColumn: { true: { grid: 'grow', row: 'max-h-20 grow' } },
  },
  compoundVariants: [
    { size: 'tight', isTall: true, class: { row: 'h-12' } },
    { size: 'compact', isTall: true, class: { row: 'h-[54px]' } },
    { size: 'regular', isTall: true, class: { row: 'h-[62px]' } },
    { size: 'large', isTall: true, class: { row: 'h-24' } },
  ],
});

interface ActionGridProps {
  onOpenSheet: (name: SessionSheetName) => void;
}

export const ActionGrid = memo(function ActionGrid({ onOpenSheet }: ActionGridProps): ReactNode {
  const { size, hasTwoColumns } = useLayout();
  const styles = gridStyle({ size, fillsColumn: hasTwoColumns && size === 'tight' });
  const grid = useRule((context) => ({
    buttons: selectButtons(context)
      .filter(({ position }) => position.row !== CARD_ROW)
      .sort(
        (left, right) =>
          right.position.row - left.position.row || left.position.column - right.position.column,
      ),
    isArrest: isInArrest(context.state),
  }));
  if (!grid) return null;
  const rows = [...new Set(grid.buttons.map(({ position }) => position.row))];
  const drugRow = DRUG_ROWS[grid.isArrest ? 'arrest' : 'anaphylaxis'];

  return (
    <View className={styles.grid()}>
      {rows.map((row) => (
        <View key={row} className={styles.row({ isTall: row === drugRow || rows.length < 3 })}>
          {grid.buttons
            .filter(({ position }) => position.row === row)
            .map((button) => (
              <ActionButton key={button.id} button={button} onOpenSheet={onOpenSheet} />
            ))}
        </View>
      ))}
    </View>
  );
});
