import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { t } from '@/translations';

interface CardTitleProps {
  title: string;
  className: string;
}

/** Opens the algorithm at the current step. */
export function CardTitle({ title, className }: CardTitleProps): ReactNode {
  const { size, hasTwoColumns } = useLayout();
  // On a phone in landscape the longest title needs the icon's width.
  const hasIcon = !(hasTwoColumns && size === 'tight');
  return (
    <Pressable
      testID="card-title"
      aria-label={t('algorithms.open', { title })}
      className="h-11 flex-1 flex-row items-center gap-1"
      onPress={() => router.navigate('/algorithms')}
    >
      {hasIcon && <Icon icon={Route} color="blue" size={14} />}
      <Text scale={1} numberOfLines={1} className={className}>
        {title}
      </Text>
    </Pressable>
  );
}
