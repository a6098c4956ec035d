import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

interface ChoiceSheetProps<Value extends string> {
  title: string;
  choices: { value: Value; label: string; description?: string; icon?: LucideIcon }[];
  selectedValue: Value;
  footnote?: string;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value extends string>({
  title,
  choices,
  selectedValue,
  footnote,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <RowGroup>
        {choices.map(({ value, ...row }) => (
          <RadioRow
            key={value}
            {...row}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </RowGroup>
      {footnote && <Text className="text-sm text-muted">{footnote}</Text>}
    </Sheet>
  );
}
