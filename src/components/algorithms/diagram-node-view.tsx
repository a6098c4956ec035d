import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { LucideIcon } from 'lucide-react-native';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { DiagramNode } from '@/lib/reference/types';
import { preventDoseWrapping } from '@/lib/text';
import type { ColorToken } from '@/theme';
import { t } from '@/translations';

const nodeStyle = tva({
  slots: {
    node: 'items-center justify-center gap-1 rounded-xl border px-2 py-2',
    title: 'shrink text-center font-bold text-md',
    line: 'text-center text-sm text-body',
  },
  variants: {
    variant: {
      step: { node: 'border-line bg-card' },
      question: { node: 'border-line bg-well' },
      path: { node: 'border-primary bg-primary', title: 'text-on-primary' },
      shock: { node: 'border-red/20 bg-red-tint', title: 'text-red' },
      drug: { node: 'border-amber/30 bg-amber-tint', title: 'text-amber' },
      pulse: { node: 'border-green/20 bg-green-tint', title: 'text-green' },
      no_pulse: { node: 'border-red/20 bg-red-tint', title: 'text-red' },
    },
    isCurrent: { true: { node: 'border-2 border-blue px-[7px]' } },
  },
});

const ICONS: Partial<Record<DiagramNode['variant'], { icon: LucideIcon; color: ColorToken }>> = {
  shock: { icon: Zap, color: 'red' },
  pulse: { icon: HeartPulse, color: 'green' },
  no_pulse: { icon: HeartOff, color: 'red' },
};

interface DiagramNodeViewProps {
  node: DiagramNode;
  isCurrent: boolean;
  ref?: Ref<View>;
}

export function DiagramNodeView({ node, isCurrent, ref }: DiagramNodeViewProps): ReactNode {
  const styles = nodeStyle({ variant: node.variant, isCurrent });
  const icon = ICONS[node.variant];
  return (
    <View
      accessible
      ref={ref}
      testID={isCurrent ? 'current-step' : undefined}
      className={styles.node()}
    >
      {isCurrent && (
        <View className="rounded-full bg-blue px-2 py-px">
          <Text className="font-bold text-xs text-card">{t('algorithms.current')}</Text>
        </View>
      )}
      <View className="max-w-full flex-row items-center gap-1">
        {icon && <Icon {...icon} size={16} />}
        <Text className={styles.title()}>{preventDoseWrapping(node.title)}</Text>
      </View>
      {node.lines?.map((line) => (
        <Text key={line} className={styles.line()}>
          {preventDoseWrapping(line)}
        </Text>
      ))}
    </View>
  );
}
