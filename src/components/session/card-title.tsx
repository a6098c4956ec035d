import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';

interface CardTitleProps {
  title: string;
  className: string;
}

export function CardTitle({ title, className }: CardTitleProps): ReactNode {
  return (
    <Text numberOfLines={1} className={className}>
      {title}
    </Text>
  );
}
