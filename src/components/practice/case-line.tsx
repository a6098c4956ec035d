import { tva } from '@gluestack-ui/utils/nativewind-utils';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import type { CaseMessage } from '@/lib/practice/case-view';
import type { Mistake } from '@/lib/practice/mistakes';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

const lineStyle = tva({
  slots: { box: 'flex-row items-center gap-1.5 rounded-lg px-2', text: 'flex-1 font-semibold' },
  variants: {
    isFeedback: {
      true: { box: 'bg-red-tint', text: 'text-red' },
      false: { box: 'bg-blue-tint', text: 'text-blue' },
    },
    size: {
      tight: { box: 'px-1.5', text: 'text-[13px] leading-[15px]' },
      compact: { text: 'text-[13px] leading-[15px]' },
      regular: { text: 'text-md leading-[17px]' },
      large: { box: 'gap-2 rounded-xl px-3', text: 'text-lg' },
    },
  },
});

export function formatMistake({ kind, drug, amount }: Mistake): string {
  return t(`practice.mistake.${kind}`, { drug, amount });
}

function formatMessage(message: CaseMessage): string {
  if (message.type !== 'feedback') return t(`practice.${message.type}`, { text: message.text });
  const { mistake } = message;
  const remedy = t(`practice.remedy.${mistake.kind}`, { amount: mistake.amount });
  return `${formatMistake(mistake)} ${remedy}`;
}

interface CaseLineProps {
  message: CaseMessage;
  height: number;
}

/** What the team reports, or the feedback on a mistake. Its height is fixed, so that it moves nothing. */
export function CaseLine({ message, height }: CaseLineProps): ReactNode {
  const { size } = useLayout();
  const isFeedback = message.type === 'feedback';
  const styles = lineStyle({ size, isFeedback });
  return (
    <View className={styles.box()} style={{ height }}>
      {size !== 'tight' && (
        <Icon
          icon={isFeedback ? TriangleAlert : GraduationCap}
          color={isFeedback ? 'red' : 'blue'}
          size={16}
        />
      )}
      <Text aria-live="polite" scale={1} testID="case-message" className={styles.text()}>
        {preventDoseWrapping(formatMessage(message))}
      </Text>
    </View>
  );
}
