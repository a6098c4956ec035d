import type { ComponentProps, ReactNode } from 'react';

import { Pressable } from '@/components/ui/pressable';
import { Row } from '@/components/ui/row';

interface ActionRowProps extends Pick<ComponentProps<typeof Row>, 'label' | 'icon' | 'tint'> {
  onPress: () => void;
}

/** A row that acts at once. It has no chevron, which would promise a further step. */
export function ActionRow({ onPress, ...props }: ActionRowProps): ReactNode {
  return (
    <Pressable onPress={onPress}>
      <Row {...props} />
    </Pressable>
  );
}
