import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconTile } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/variants';

interface MessageStateProps {
  icon: LucideIcon;
  tint?: Tint;
  title: string;
  description: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or question state that fills its parent. */
export function MessageState({
  icon,
  tint,
  title,
  description,
  children,
}: MessageStateProps): ReactNode {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 p-6">
      <IconTile icon={icon} tint={tint} size="large" />
      <Text role="heading" className="mt-3 text-center font-extrabold text-xl tracking-tight">
        {title}
      </Text>
      <Text className="max-w-[340px] text-center text-muted">{description}</Text>
      {children ? <View className="mt-4 w-full max-w-[340px] gap-2">{children}</View> : null}
    </ScrollView>
  );
}
