import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme';

import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

const buttonStyle = tva({
  slots: {
    root: 'items-center justify-center rounded-xl border',
    label: 'max-w-full text-center font-bold',
    caption: 'text-center font-semibold',
  },
  variants: {
    variant: {
      neutral: { root: 'border-line bg-card', label: 'text-ink', caption: 'text-muted' },
      primary: {
        root: 'border-primary bg-primary',
        label: 'text-on-primary',
        caption: 'text-on-primary',
      },
      danger: {
        root: 'border-danger bg-danger',
        label: 'text-on-danger',
        caption: 'text-on-danger',
      },
      outlined: { root: 'border-2 border-danger bg-card', label: 'text-red', caption: 'text-red' },
      due: { root: 'border-due bg-due', label: 'text-on-due', caption: 'text-on-due' },
      overdue: {
        root: 'border-[3px] border-panel-alert bg-due',
        label: 'text-on-due',
        caption: 'text-on-due',
      },
      green: { root: 'border-green/40 bg-green-tint', label: 'text-green', caption: 'text-green' },
      disabled: { root: 'border-well bg-well', label: 'text-muted', caption: 'text-muted' },
    },
  },
});
const iconButtonStyle = tva({ base: 'h-11 w-11 items-center justify-center rounded-xl' });

const ICON_COLORS = {
  neutral: 'ink',
  primary: 'on-primary',
  danger: 'on-danger',
  outlined: 'red',
  due: 'on-due',
  overdue: 'on-due',
  green: 'green',
  disabled: 'muted',
} satisfies Record<string, ColorToken>;

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  caption?: string | null;
  icon?: LucideIcon;
  variant?: keyof typeof ICON_COLORS;
  /** Replaces the default height and padding. */
  sizeClassName?: string;
  labelClassName?: string;
  captionClassName?: string;
}

export function Button({
  label,
  caption,
  icon,
  variant = 'neutral',
  className,
  sizeClassName = 'min-h-[52px] px-3 py-1.5',
  labelClassName = 'text-lg',
  captionClassName = 'text-xs',
  ...props
}: ButtonProps): ReactNode {
  const shownVariant = props.disabled ? 'disabled' : variant;
  const styles = buttonStyle({ variant: shownVariant });
  const labelText = (
    <Text className={styles.label({ class: [labelClassName, icon && 'shrink'] })}>{label}</Text>
  );
  return (
    <Pressable
      aria-label={caption ? `${label}, ${caption}` : label}
      className={styles.root({ class: [sizeClassName, className] })}
      {...props}
    >
      {icon ? (
        <View className="max-w-full flex-row items-center gap-2">
          <Icon icon={icon} color={ICON_COLORS[shownVariant]} />
          {labelText}
        </View>
      ) : (
        labelText
      )}
      {caption ? (
        <Text className={styles.caption({ class: captionClassName })}>{caption}</Text>
      ) : null}
    </Pressable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
  className?: string;
  onPress: () => void;
}

export function IconButton({ icon, label, color, className, onPress }: IconButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      className={iconButtonStyle({ class: className })}
      onPress={onPress}
    >
      <Icon icon={icon} color={color} size={22} />
    </Pressable>
  );
}

interface LinkButtonProps {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
}

export function LinkButton({ label, icon, onPress }: LinkButtonProps): ReactNode {
  return (
    <Pressable
      className="min-h-11 min-w-11 flex-row items-center justify-center gap-2"
      onPress={onPress}
    >
      {icon && <Icon icon={icon} color="blue" size={18} />}
      <Text className="shrink font-semibold text-md text-blue">{label}</Text>
    </Pressable>
  );
}
