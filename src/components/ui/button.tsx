import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme';

import { Icon } from './icon';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';
import { BUTTON_VARIANTS, type ButtonVariant } from './variants';

interface ButtonProps extends Omit<PressableProps, 'children'> {
  label: string;
  caption?: string | null;
  icon?: LucideIcon;
  variant?: ButtonVariant;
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
  className = '',
  sizeClassName = 'min-h-[52px] px-3 py-1.5',
  labelClassName = 'text-lg',
  captionClassName = 'text-xs',
  ...props
}: ButtonProps): ReactNode {
  const { fill, text, color } = BUTTON_VARIANTS[props.disabled ? 'disabled' : variant];
  const captionColor = variant === 'neutral' ? 'text-muted' : text;
  return (
    <Pressable
      aria-label={caption ? `${label}, ${caption}` : label}
      className={`items-center justify-center rounded-xl border ${sizeClassName} ${fill} ${className}`}
      {...props}
    >
      <View className="max-w-full flex-row items-center gap-2">
        {icon && <Icon icon={icon} color={color} />}
        <Text className={`shrink text-center font-bold ${labelClassName} ${text}`}>{label}</Text>
      </View>
      {caption ? (
        <Text className={`text-center font-semibold ${captionClassName} ${captionColor}`}>
          {caption}
        </Text>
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

export function IconButton({
  icon,
  label,
  color,
  className = '',
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Pressable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-xl ${className}`}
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
