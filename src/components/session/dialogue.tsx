import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ValueTable } from '@/components/common/value-table';
import { Pressable } from '@/components/ui/pressable';
import { Text, useTextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions } from '@/hooks/use-session';
import type { Prompt } from '@/lib/prompts/types';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

import { type DialogueRoom, getDialogueScale } from './prompt-fit';

interface DialogueProps extends Pick<Prompt, 'dialogue' | 'targets'> {
  room: DialogueRoom;
  /** Follows the text inside the touch target, whose minimum height would otherwise displace it. */
  children?: ReactNode;
}

export function Dialogue({ dialogue, targets, room, children }: DialogueProps): ReactNode {
  const { dispatch } = useSessionActions();
  const { size } = useLayout();
  const text = `“${preventDoseWrapping(dialogue)}”`;
  const scale = getDialogueScale(text, room, size, useTextScale());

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
          {text}
        </Text>
        {children}
      </Pressable>
      {targets.length > 0 && (
        <View className="pt-1">
          <ValueTable
            items={targets}
            size={size === 'regular' || size === 'large' ? 'medium' : 'small'}
          />
        </View>
      )}
    </>
  );
}
