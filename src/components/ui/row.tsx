import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile } from './icon';
import { Pressable } from './pressable';
import { Text, TextScale } from './text';
import type { Tint } from './variants';

const switchStyle = tva({
  base: 'h-8 w-[52px] justify-center rounded-full bg-muted px-1',
  variants: { isOn: { true: 'items-end bg-green' } },
});
const radioStyle = tva({
  base: 'h-6 w-6 items-center justify-center rounded-full border-2 border-muted',
  variants: { isSelected: { true: 'border-primary' } },
});

interface RowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  tint?: Tint;
  /** The control or value at the end of the row. */
  children?: ReactNode;
}

export function Row({ label, description, icon, tint, children }: RowProps): ReactNode {
  return (
    <TextScale limit="row">
      <View className="min-h-14 flex-row items-center gap-2.5 px-3 py-1.5">
        {icon && <IconTile icon={icon} tint={tint} size="small" />}
        <View className="flex-1 py-1">
          <Text className="font-semibold text-md">{label}</Text>
          {description ? <Text className="text-sm text-muted">{description}</Text> : null}
        </View>
        {children}
      </View>
    </TextScale>
  );
}

type PressableRowProps = Omit<RowProps, 'children'> & { onPress: () => void };

export function LinkRow({
  value,
  onPress,
  ...props
}: PressableRowProps & { value?: string }): ReactNode {
  return (
    <Pressable onPress={onPress}>
      <Row {...props}>
        {value ? <Text className="max-w-[40%] text-md text-muted">{value}</Text> : null}
        <Icon icon={ChevronRight} color="muted" size={18} />
      </Row>
    </Pressable>
  );
}

/** The whole row is the switch, since a native one is too small for a gloved finger. */
export function SwitchRow({
  isOn,
  onPress,
  ...props
}: PressableRowProps & { isOn: boolean }): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      aria-label={props.label}
      accessibilityHint={props.description}
      onPress={onPress}
    >
      <Row {...props}>
        <View className={switchStyle({ isOn })}>
          <View className="h-6 w-6 items-center justify-center rounded-full bg-card">
            {isOn && <Icon icon={Check} color="green" size={14} />}
          </View>
        </View>
      </Row>
    </Pressable>
  );
}

export function RadioRow({
  isSelected,
  onPress,
  ...props
}: PressableRowProps & { isSelected: boolean }): ReactNode {
  return (
    <Pressable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Row {...props}>
        <View className={radioStyle({ isSelected })}>
          {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
        </View>
      </Row>
    </Pressable>
  );
}
