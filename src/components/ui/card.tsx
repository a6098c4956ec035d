import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './text';

const cardStyle = tva({ base: 'overflow-hidden rounded-2xl border border-line bg-card' });
const titleStyle = tva({ base: 'font-bold text-xs uppercase tracking-wider text-muted' });
const cellStyle = tva({
  base: 'overflow-hidden border-x border-b border-line bg-card',
  variants: { isFirst: { true: 'rounded-t-2xl border-t' }, isLast: { true: 'rounded-b-2xl' } },
});

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={cardStyle({ class: className })} {...props} />;
}

interface SectionTitleProps {
  title: string;
  className?: string;
}

export function SectionTitle({ title, className }: SectionTitleProps): ReactNode {
  return (
    <Text role="heading" className={titleStyle({ class: className })}>
      {title}
    </Text>
  );
}

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  return (
    <View className="gap-2">
      {title ? <SectionTitle title={title} className="px-1" /> : null}
      <Card>
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, which cannot wrap its rows in one view. */
export function ListCell({ isFirst, isLast, children }: ListCellProps): ReactNode {
  return <View className={cellStyle({ isFirst, isLast })}>{children}</View>;
}
