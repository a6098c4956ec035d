import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextScale } from '@/components/ui/text';

const choiceStyle = tva({
  base: 'min-h-11 min-w-14 px-3',
  variants: { fillsRow: { true: 'min-w-11 grow px-2' } },
});

interface ChoiceGroupProps<Value> {
  label: string;
  choices: { value: Value; label: string; isSelected: boolean }[];
  /** Widens the choices to fill each row. */
  fillsRow?: boolean;
  onSelect: (value: Value) => void;
}

/** Radio buttons in rows that wrap. */
export function ChoiceGroup<Value>({
  label,
  choices,
  fillsRow,
  onSelect,
}: ChoiceGroupProps<Value>): ReactNode {
  return (
    <TextScale limit="fixed">
      <View role="radiogroup" aria-label={label} className="shrink flex-row flex-wrap gap-1.5">
        {choices.map((choice) => (
          <Button
            key={choice.label}
            role="radio"
            aria-checked={choice.isSelected}
            label={choice.label}
            variant={choice.isSelected ? 'primary' : 'neutral'}
            sizeClassName={choiceStyle({ fillsRow })}
            labelClassName="text-sm"
            onPress={() => onSelect(choice.value)}
          />
        ))}
      </View>
    </TextScale>
  );
}
