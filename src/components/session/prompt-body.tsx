import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Text, TextScale } from '@/components/ui/text';
import { useApp } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import type { Prompt } from '@/lib/prompts/types';
import { preventDoseWrapping } from '@/lib/text';
import type { Mode } from '@/models/settings';
import { repeatPrompt } from '@/subscriptions/connect-speech';

import { Checklist } from './checklist';
import { HintLine, type HintPosition } from './hint-line';

const DIALOGUE_SIZES = {
  compact: 'text-md leading-[19px]',
  regular: 'text-base leading-[21px]',
  large: 'text-2xl leading-8',
};

interface PromptBodyProps {
  prompt: Omit<Prompt, 'hint'>;
  mode: Mode;
  hintPosition: HintPosition | undefined;
}

/** The text under the headline: the only part of the screen that can scroll. */
export function PromptBody({ prompt, mode, hintPosition }: PromptBodyProps): ReactNode {
  const { t } = useTranslation();
  const app = useApp();
  const scrollView = useRef<ScrollView>(null);
  const { size } = useLayout();
  const targetSize = size === 'large' ? 'text-lg' : 'text-sm';
  const detail = prompt.detail && (
    <Text className={`text-muted ${size === 'large' ? 'text-base' : 'text-xs leading-[15px]'}`}>
      {preventDoseWrapping(prompt.detail)}
    </Text>
  );

  return (
    <TextScale limit="reading">
      {/* The key returns a new prompt to the top. */}
      <ScrollView
        key={prompt.headline}
        testID="prompt-body"
        ref={scrollView}
        // These show that the text overflows: the first on Android, the second on iOS.
        persistentScrollbar
        onContentSizeChange={() => scrollView.current?.flashScrollIndicators()}
        className="flex-1"
        contentContainerClassName="grow gap-1"
      >
        {hintPosition === 'body_top' && <HintLine />}
        {mode === 'guided' ? (
          <Pressable
            accessibilityHint={t('session.repeatHint')}
            className={`min-h-11 gap-0.5 ${prompt.targets.length > 0 ? '' : 'grow'}`}
            onPress={() => repeatPrompt(app)}
          >
            <Text testID="prompt-dialogue" className={`text-body ${DIALOGUE_SIZES[size]}`}>
              “{preventDoseWrapping(prompt.dialogue)}”
            </Text>
            {detail}
          </Pressable>
        ) : (
          <View className="grow gap-1">
            {detail}
            <Checklist items={prompt.checklist} />
          </View>
        )}
        {mode === 'guided' && prompt.targets.length > 0 && (
          <View>
            {prompt.targets.map(({ label, value }) => (
              <View
                key={label}
                accessible
                className={`flex-row items-center gap-3 border-t border-line ${size === 'compact' ? 'py-[3px]' : 'py-2'}`}
              >
                <Text className={`max-w-[34%] text-muted ${targetSize}`}>{label}</Text>
                <Text className={`flex-1 text-right font-semibold ${targetSize}`}>
                  {preventDoseWrapping(value)}
                </Text>
              </View>
            ))}
          </View>
        )}
        {hintPosition === 'body_bottom' && <HintLine />}
      </ScrollView>
    </TextScale>
  );
}
