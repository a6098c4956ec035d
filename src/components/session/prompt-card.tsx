import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageState } from '@/components/common/message-state';
import { ModeSwitch } from '@/components/common/mode-switch';
import { Card } from '@/components/ui/card';
import { Text, TextScale } from '@/components/ui/text';
import { useSetting } from '@/hooks/use-app';
import { useLayout } from '@/hooks/use-layout';
import { useRule, useSessionActions } from '@/hooks/use-session';
import { type ActionButtonModel, getActionButtons } from '@/lib/display/buttons';
import { getPrompt } from '@/lib/prompts/get-prompt';
import type { Hint } from '@/lib/prompts/types';
import { preventDoseWrapping } from '@/lib/text';
import { CARD_ROW, type Position } from '@/models/protocol';
import type { Mode } from '@/models/settings';

import { ActionButton, GridCell } from './action-button';
import { HintLine, type HintPosition } from './hint-line';
import { PromptBody } from './prompt-body';

const HINT_POSITION: Position = { row: CARD_ROW, column: 0, span: 4 };

const SIZES = {
  compact: { card: 'px-3 pb-2', header: '-mb-2', headline: 'text-xl', buttons: 'mt-1 h-12' },
  regular: {
    card: 'px-3.5 pb-3 pt-0.5',
    header: '-mb-1.5',
    headline: 'text-[22px] leading-7',
    buttons: 'mt-1.5 h-14',
  },
  large: { card: 'gap-2 px-5 pb-5 pt-2', header: '', headline: 'text-3xl', buttons: 'h-24' },
};

function getHintPosition(
  variant: Hint['variant'],
  mode: Mode,
  buttons: ActionButtonModel[],
): HintPosition {
  if (buttons.some(({ position }) => position.column < HINT_POSITION.span)) return 'body_top';
  if (buttons.length > 0) return 'beside_button';
  // Only the dialogue outranks a hint for room, and only a look-ahead.
  return variant === 'look_ahead' && mode === 'guided' ? 'body_bottom' : 'pinned';
}

export const PromptCard = memo(function PromptCard(): ReactNode {
  const { t } = useTranslation();
  const weightUnit = useSetting('weightUnit');
  const { size } = useLayout();
  const sizes = SIZES[size];
  const { setMode } = useSessionActions();
  const card = useRule((context) => {
    const { hint, ...prompt } = getPrompt(context, weightUnit);
    const buttons = getActionButtons(context).filter(({ position }) => position.row === CARD_ROW);
    return { prompt, hintVariant: hint?.variant, buttons, mode: context.state.mode };
  });

  if (!card) {
    return (
      <Card testID="prompt-card" className="flex-1">
        <MessageState
          icon={TriangleAlert}
          tint="amber"
          title={t('common.protocolUnavailable')}
          description={t('session.unavailable')}
        />
      </Card>
    );
  }

  const { prompt, hintVariant, buttons, mode } = card;
  const isOverdue = prompt.urgency === 'overdue';
  const hintPosition = hintVariant && getHintPosition(hintVariant, mode, buttons);

  return (
    <Card testID="prompt-card" className={`flex-1 ${sizes.card}`}>
      <View className={`z-10 flex-row items-center gap-2 ${sizes.header}`}>
        <Text
          numberOfLines={1}
          className={`flex-1 font-bold text-xs uppercase tracking-wider ${isOverdue ? 'text-red' : 'text-muted'}`}
        >
          {isOverdue ? t('tile.status.overdue') : prompt.title}
        </Text>
        <ModeSwitch mode={mode} size="small" onChange={setMode} />
      </View>
      <TextScale limit={size === 'large' ? 'fixed' : 'none'}>
        <Text
          role="heading"
          testID="prompt-headline"
          className={`mb-0.5 font-extrabold ${sizes.headline}`}
        >
          {preventDoseWrapping(prompt.headline)}
        </Text>
      </TextScale>
      <PromptBody prompt={prompt} mode={mode} hintPosition={hintPosition} />
      {hintPosition === 'pinned' && <HintLine />}
      {buttons.length > 0 && (
        <View className={`-mx-[3px] ${sizes.buttons}`}>
          {hintPosition === 'beside_button' && (
            <GridCell position={HINT_POSITION}>
              <HintLine isBesideButton />
            </GridCell>
          )}
          {buttons.map((button) => (
            <ActionButton key={button.actionId} button={button} />
          ))}
        </View>
      )}
    </Card>
  );
});
