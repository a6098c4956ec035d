import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useSessionActions } from '@/hooks/use-session';
import type { ChecklistRow } from '@/lib/prompts/checklist';
import { preventDoseWrapping } from '@/lib/text';

import type { ChecklistGrid } from './prompt-fit';

const checklistStyle = tva({
  slots: {
    row: 'flex-1 flex-row items-center gap-2 border-t border-line pr-1',
    box: 'h-6 w-6 items-center justify-center rounded-md border-2 border-muted',
  },
  variants: {
    isRowReduced: { true: { row: 'border-t-0', box: 'h-4 w-4 rounded' } },
    // Leaves room for the count of hidden items.
    hasHiddenItems: { true: { row: 'pr-6' } },
    isChecked: { true: { box: 'border-green bg-green' } },
  },
});

interface ChecklistProps {
  rows: ChecklistRow[];
  grid: ChecklistGrid;
}

export function Checklist({ rows, grid }: ChecklistProps): ReactNode {
  const { columnCount, rowHeight, textScale, maxLineCount, isRowReduced, hiddenCount } = grid;
  const { dispatch } = useSessionActions();
  const styles = checklistStyle({ isRowReduced });

  return (
    <View className="flex-row flex-wrap">
      {rows.map(({ id, label, isChecked }, index) => (
        <View key={id} style={{ width: `${100 / columnCount}%`, height: rowHeight }}>
          <Pressable
            role="checkbox"
            aria-checked={isChecked}
            aria-label={label}
            className={styles.row({
              hasHiddenItems: hiddenCount > 0 && index % columnCount === columnCount - 1,
            })}
            onPress={() => dispatch({ type: 'toggle_checklist_item', itemId: id })}
          >
            <View className={styles.box({ isChecked })}>
              {isChecked && <Icon icon={Check} color="card" size={16} />}
            </View>
            <Text
              scale={textScale}
              numberOfLines={maxLineCount}
              className="flex-1 font-semibold text-base leading-[19px]"
            >
              {preventDoseWrapping(label)}
            </Text>
          </Pressable>
        </View>
      ))}
    </View>
  );
}

interface HiddenItemCountProps {
  count: number;
}

/** Drawn over the bottom right corner of the checklist's viewport. */
export function HiddenItemCount({ count }: HiddenItemCountProps): ReactNode {
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute bottom-0 right-1 flex-row items-center"
    >
      <Text scale={1} className="font-bold text-[13px] leading-4 text-blue">
        {count}
      </Text>
      <Icon icon={ChevronsDown} color="blue" size={14} />
    </View>
  );
}
