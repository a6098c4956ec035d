import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Syringe from 'lucide-react-native/icons/syringe';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TINTS } from '@/components/ui/variants';
import { useSetting } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import { useRule } from '@/hooks/use-session';
import { getPrompt } from '@/lib/prompts/get-prompt';
import { preventDoseWrapping } from '@/lib/text';

const HINT_STYLES = {
  look_ahead: { icon: CornerDownRight, tint: TINTS.blue },
  due: { icon: Syringe, tint: TINTS.amber },
  caution: { icon: TriangleAlert, tint: TINTS.amber },
};

const SIZES = {
  compact: { padding: 'py-[3px]', text: 'text-xs leading-[15px]' },
  regular: { padding: 'py-1.5', text: 'text-xs' },
  large: { padding: 'py-2', text: 'text-base' },
};

export type HintPosition = 'body_top' | 'body_bottom' | 'pinned' | 'beside_button';

interface HintLineProps {
  /** Beside a button there is room for the first line only, and none for the icon. */
  isBesideButton?: boolean;
}

/** Reads the prompt itself, because its countdown is the only part of the card that ticks. */
export function HintLine({ isBesideButton }: HintLineProps): ReactNode {
  const weightUnit = useSetting('weightUnit');
  const sizes = SIZES[useLayout().size];
  const hint = useRule((context) => getPrompt(context, weightUnit).hint);
  if (!hint) return null;
  const { icon, tint } = HINT_STYLES[hint.variant];

  return (
    <View
      testID="prompt-hint"
      className={`flex-row items-center gap-2 px-2.5 ${isBesideButton ? 'flex-1 rounded-xl' : `rounded-lg ${sizes.padding}`} ${tint.fill}`}
    >
      {!isBesideButton && <Icon icon={icon} color={tint.color} size={14} />}
      <View className="flex-1">
        {hint.lines.slice(0, isBesideButton ? 1 : undefined).map((line, index) => (
          <Text key={index} className={`font-semibold ${sizes.text} ${tint.text}`}>
            {preventDoseWrapping(line)}
          </Text>
        ))}
      </View>
    </View>
  );
}
