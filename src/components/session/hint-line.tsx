import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Bell from 'lucide-react-native/icons/bell';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { selectPrompt } from '@/hooks/shared-rules';
import { useLayout } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { preventDoseWrapping } from '@/lib/text';

const ICONS = { look_ahead: CornerDownRight, due: Bell, caution: TriangleAlert };

const hintStyle = tva({
  slots: { box: 'flex-row items-center gap-1.5 rounded-lg px-2', text: 'font-semibold' },
  variants: {
    tint: {
      blue: { box: 'bg-blue-tint', text: 'text-blue' },
      amber: { box: 'bg-amber-tint', text: 'text-amber' },
    },
    size: {
      tight: { box: 'py-px', text: 'text-[13px] leading-[15px]' },
      compact: { box: 'py-[3px]', text: 'text-[13px] leading-4' },
      regular: { box: 'py-[5px]', text: 'text-md leading-[18px]' },
      large: { box: 'gap-2 px-3 py-2', text: 'text-lg' },
    },
    isBesideButton: { true: { box: 'grow rounded-xl py-0' } },
  },
});

interface HintLineProps {
  /** Omits the icon, and all but the first line of a look-ahead. */
  isBesideButton?: boolean;
}

/** Reads the prompt itself, because its countdown is the only part of the card that ticks. */
export function HintLine({ isBesideButton }: HintLineProps): ReactNode {
  const { size } = useLayout();
  const hint = useRule((context) => selectPrompt(context).hint);
  const isLookAhead = hint?.variant === 'look_ahead';
  const tint = isLookAhead ? 'blue' : 'amber';
  const classNames = useMemo(() => {
    const { box, text } = hintStyle({ tint, size, isBesideButton });
    return { box: box(), text: text() };
  }, [tint, size, isBesideButton]);
  if (!hint) return null;
  const lines = isBesideButton && isLookAhead ? hint.lines.slice(0, 1) : hint.lines;

  return (
    <View testID="prompt-hint" className={classNames.box}>
      {!isBesideButton && <Icon icon={ICONS[hint.variant]} color={tint} size={15} />}
      <View className="flex-1">
        {lines.map((line, index) => (
          <Text key={index} className={classNames.text}>
            {preventDoseWrapping(line)}
          </Text>
        ))}
      </View>
    </View>
  );
}
