import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getCheckedItems } from '@/lib/prompts/checklist';
import { preventDoseWrapping } from '@/lib/text';

/** A longer item takes a whole row. */
const HALF_ROW_MAX_LENGTH = 17;

interface ChecklistProps {
  items: string[];
}

export function Checklist({ items }: ChecklistProps): ReactNode {
  const { toggleChecklistItem } = useSessionActions();
  const checkedItems = useSessionValue(getCheckedItems) ?? [];
  const isLarge = useLayout().size === 'large';

  return (
    <View className="flex-row flex-wrap">
      {items.map((item) => {
        const isChecked = checkedItems.includes(item);
        const width = item.length > HALF_ROW_MAX_LENGTH || isLarge ? 'w-full' : 'min-w-[50%] grow';
        return (
          <Pressable
            key={item}
            role="checkbox"
            aria-checked={isChecked}
            aria-label={item}
            className={`max-w-full flex-row items-center gap-2 border-t border-line py-0.5 ${isLarge ? 'min-h-14' : 'min-h-11'} ${width}`}
            onPress={() => toggleChecklistItem(item)}
          >
            <View
              className={`h-6 w-6 items-center justify-center rounded-md border-2 ${isChecked ? 'border-green bg-green' : 'border-muted'}`}
            >
              {isChecked && <Icon icon={Check} color="card" size={16} />}
            </View>
            <Text className={`shrink font-semibold ${isLarge ? 'text-lg' : 'text-md'}`}>
              {preventDoseWrapping(item)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
