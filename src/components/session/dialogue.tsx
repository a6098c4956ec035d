import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text, useTextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions } from '@/hooks/use-session';
import type { Prompt } from '@/lib/prompts/types';
import { preventDoseWrapping } from '@/lib/text';

import { getDialogueScale, type Viewport } from './prompt-fit';

const targetStyle = tva({
  slots: {
    row: 'flex-row flex-wrap justify-between gap-x-3 border-t border-line',
    label: 'text-muted',
    value: 'font-semibold',
  },
  variants: {
    size: {
      tight: { row: 'py-[3px]', label: 'text-sm', value: 'text-sm' },
      compact: { row: 'py-[3px]', label: 'text-sm', value: 'text-sm' },
      regular: { row: 'py-1.5', label: 'text-md', value: 'text-md' },
      large: { row: 'py-2', label: 'text-lg', value: 'text-lg' },
    },
  },
});

interface DialogueProps extends Pick<Prompt, 'dialogue' | 'targets'> {
  viewport: Viewport;
  /** Follows the text inside the touch target, whose minimum height would otherwise displace it. */
  children?: ReactNode;
}

export function Dialogue({ dialogue, targets, viewport, children }: DialogueProps): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useSessionActions();
  const { size } = useLayout();
  const scale = getDialogueScale(dialogue.length, viewport, size, useTextScale());
  const styles = targetStyle({ size });

  return (
    <>
      <Pressable
        accessibilityHint={t('session.repeatHint')}
        className="min-h-11"
        onPress={() => dispatch({ type: 'repeat_prompt' })}
      >
        <Text
          testID="prompt-dialogue"
          scale={scale}
          className="text-[18px] leading-[22px] text-body"
        >
          “{preventDoseWrapping(dialogue)}”
        </Text>
        {children}
      </Pressable>
      {targets.length > 0 && (
        <View>
          {targets.map(({ label, value }) => (
            <View key={label} accessible className={styles.row()}>
              <Text className={styles.label()}>{label}</Text>
              <Text className={styles.value()}>{preventDoseWrapping(value)}</Text>
            </View>
          ))}
        </View>
      )}
    </>
  );
}
