import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { type LayoutSize, useLayout } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { getActionButtons } from '@/lib/display/buttons';
import { isInArrest } from '@/lib/session/state';
import { CARD_ROW, type Position } from '@/models/protocol';

import { ActionButton, GridButton } from './action-button';
import type { SessionSheetName } from './session-sheets';

const CAUSES_POSITION: Position = { row: 0, column: 2, span: 2 };
/** In an arrest this row holds the drug buttons, which have three lines. */
const DRUG_ROW = 1;

function getRowHeights(size: LayoutSize, windowHeight: number): { standard: number; tall: number } {
  if (size === 'large') return { standard: windowHeight / 10, tall: windowHeight / 9 };
  return size === 'regular' ? { standard: 50, tall: 60 } : { standard: 44, tall: 56 };
}

interface ActionGridProps {
  onOpenSheet: (name: SessionSheetName) => void;
}

export const ActionGrid = memo(function ActionGrid({ onOpenSheet }: ActionGridProps): ReactNode {
  const { t } = useTranslation();
  const heights = getRowHeights(useLayout().size, useWindowDimensions().height);
  const grid = useRule((context) => ({
    buttons: getActionButtons(context)
      .filter(({ position }) => position.row !== CARD_ROW)
      .sort(
        (left, right) =>
          right.position.row - left.position.row || left.position.column - right.position.column,
      ),
    isArrest: isInArrest(context.state),
  }));
  if (!grid) return null;
  const rows = [...new Set(grid.buttons.map(({ position }) => position.row))];
  const causesLabel = t('causes.title');

  return (
    <View className="-mx-[3px] gap-1.5">
      {rows.map((row) => (
        <View
          key={row}
          style={{
            height:
              (grid.isArrest && row === DRUG_ROW) || rows.length < 3
                ? heights.tall
                : heights.standard,
          }}
        >
          {grid.buttons
            .filter(({ position }) => position.row === row)
            .map((button) => (
              <ActionButton key={button.actionId} button={button} />
            ))}
          {grid.isArrest && row === CAUSES_POSITION.row && (
            <GridButton
              button={{
                name: causesLabel,
                label: causesLabel,
                caption: null,
                position: CAUSES_POSITION,
                variant: 'neutral',
                icon: null,
                urgency: 'none',
                isMaxReached: false,
              }}
              onPress={() => onOpenSheet('causes')}
            />
          )}
        </View>
      ))}
    </View>
  );
});
