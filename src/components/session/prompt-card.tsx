import { tva } from '@gluestack-ui/utils/nativewind-utils';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { MessageState } from '@/components/common/message-state';
import { ModeSwitch } from '@/components/common/mode-switch';
import { CaseBody } from '@/components/practice/case-body';
import { Card, SectionTitle } from '@/components/ui/card';
import { Text, TextScale } from '@/components/ui/text';
import { selectButtons, selectPrompt } from '@/hooks/shared-rules';
import { useDetailOffer } from '@/hooks/use-detail-offer';
import { useLayout } from '@/hooks/use-layout';
import { useRule, useSessionActions } from '@/hooks/use-session';
import { type ButtonModel } from '@/lib/display/buttons';
import { getChecklist } from '@/lib/prompts/checklist';
import type { Hint } from '@/lib/prompts/types';
import { preventDoseWrapping } from '@/lib/text';
import { CARD_ROW } from '@/models/action';
import { t } from '@/translations';

import { ActionButton } from './action-button';
import { CardTitle } from './card-title';
import { DetailChoices } from './detail-choices';
import { HintLine } from './hint-line';
import { PromptBody } from './prompt-body';
import type { SessionSheetName } from './session-sheets';

/** The grid columns of the card's button row that a hint takes, if no button does. */
const HINT_COLUMN_COUNT = 4;

const cardStyle = tva({
  slots: {
    card: 'flex-1',
    // The mode switch's touch target extends below its track, over the top of the headline.
    header: 'z-10 flex-row items-center gap-1',
    title: 'flex-1 font-bold text-xs uppercase tracking-wider text-muted',
    headline: 'font-extrabold tracking-tight',
    cue: 'pb-0.5 font-semibold text-body',
    detail: 'font-semibold text-muted',
    footer: 'gap-1 pt-0.5',
    // The row grows with a hint beside the buttons, which keep their height and position.
    buttonRow: '',
    buttons: 'absolute -inset-x-0.5 bottom-0',
  },
  variants: {
    size: {
      tight: {
        card: 'px-2 pb-1',
        header: '-mb-2.5 -mt-px',
        title: 'normal-case tracking-normal',
        headline: 'text-[19px] leading-[22px]',
        detail: 'text-[13px] leading-4',
        cue: 'pb-0 text-sm leading-4',
        footer: 'gap-0.5 pt-0',
        buttonRow: 'min-h-11',
        buttons: 'h-11',
      },
      compact: {
        card: 'px-2.5 pb-1.5',
        header: '-mb-2',
        headline: 'mb-0.5 text-[23px] leading-[26px]',
        detail: 'text-[13px] leading-4',
        cue: 'text-md leading-[18px]',
        footer: 'gap-0.5',
        buttonRow: 'min-h-12',
        buttons: 'h-12',
      },
      regular: {
        card: 'px-3 pb-2.5',
        header: '-mb-2',
        headline: 'mb-0.5 text-[27px] leading-[30px]',
        cue: 'pb-1 text-[17px] leading-5',
        detail: 'text-md leading-[18px]',
        buttonRow: 'min-h-[52px]',
        buttons: 'h-[52px]',
      },
      large: {
        card: 'gap-2 px-5 pb-5 pt-2',
        headline: 'text-4xl',
        cue: 'pb-2 text-2xl',
        detail: 'text-[19px] leading-6',
        footer: 'gap-2',
        buttonRow: 'min-h-24',
        buttons: 'h-24',
      },
    },
    isOverdue: { true: { title: 'text-red' } },
    /** The card has both a row of buttons and a `due` hint. */
    isCrowded: { true: {} },
  },
  compoundVariants: [
    { size: 'compact', isCrowded: true, class: { headline: 'text-xl' } },
    {
      size: 'regular',
      isCrowded: true,
      class: { card: 'pb-2', headline: 'text-[23px] leading-[26px]' },
    },
  ],
});

type HintPosition = 'beside_button' | 'footer' | 'body';

/** Only a hint in the body can scroll out of view, so a `due` hint is never there. */
function getHintPosition(variant: Hint['variant'], buttons: ButtonModel[]): HintPosition {
  const isRowFull = buttons.some(({ position }) => position.column < HINT_COLUMN_COUNT);
  if (buttons.length > 0 && !isRowFull) return 'beside_button';
  return variant === 'due' ? 'footer' : 'body';
}

interface PromptCardProps {
  onOpenSheet: (name: SessionSheetName) => void;
}

export const PromptCard = memo(function PromptCard({ onOpenSheet }: PromptCardProps): ReactNode {
  const { size } = useLayout();
  const { dispatch } = useSessionActions();
  const detailOffer = useDetailOffer('card');
  const card = useRule((context) => {
    const { hint, ...prompt } = selectPrompt(context);
    const buttons = selectButtons(context).filter(({ position }) => position.row === CARD_ROW);
    const { mode } = context.state;
    const checklist = mode === 'guided' ? null : getChecklist(context);
    return { prompt, hintVariant: hint?.variant, buttons, mode, checklist };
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

  const { prompt, hintVariant, buttons, mode, checklist } = card;
  const isOverdue = prompt.urgency === 'overdue';
  const styles = cardStyle({
    size,
    isOverdue,
    isCrowded: buttons.length > 0 && hintVariant === 'due',
  });
  const hintPosition = hintVariant && !detailOffer && getHintPosition(hintVariant, buttons);
  const detail = prompt.detail && (
    <Text testID="prompt-detail" className={styles.detail()}>
      {preventDoseWrapping(prompt.detail)}
    </Text>
  );

  const cue = checklist && prompt.cue && (
    <TextScale limit={size === 'large' ? 'fixed' : 'none'}>
      <Text testID="prompt-cue" className={styles.cue()}>
        {preventDoseWrapping(prompt.cue)}
      </Text>
    </TextScale>
  );

  return (
    <Card testID="prompt-card" className={styles.card()}>
      <View className={styles.header()}>
        <CardTitle
          title={isOverdue ? t('tile.status.overdue') : prompt.title}
          className={styles.title()}
        />
        <ModeSwitch
          mode={mode}
          size="small"
          onChange={(nextMode) => dispatch({ type: 'set_mode', mode: nextMode })}
        />
      </View>
      <TextScale limit={size === 'large' ? 'fixed' : 'none'}>
        <Text role="heading" testID="prompt-headline" className={styles.headline()}>
          {preventDoseWrapping(prompt.headline)}
        </Text>
      </TextScale>
      <CaseBody>
        <PromptBody
          prompt={prompt}
          onOpenSheet={onOpenSheet}
          checklist={checklist}
          cue={cue}
          detail={detail}
          hint={hintPosition === 'body' && <HintLine />}
        />
      </CaseBody>
      <TextScale limit={size === 'large' ? 'fixed' : 'none'}>
        <View className={styles.footer()}>
          {hintPosition === 'footer' && <HintLine />}
          {detailOffer && buttons.length > 0 && size === 'regular' && prompt.kind !== 'drug' && (
            <SectionTitle
              title={t('detail.optional', { subject: t(`detail.subject.${detailOffer.subject}`) })}
            />
          )}
          {detailOffer && buttons.length === 0 && (
            <DetailChoices hasLabel offer={detailOffer} position="card" />
          )}
          {buttons.length > 0 && (
            <View className={styles.buttonRow()}>
              {detailOffer && (
                <View className="z-10 w-2/3 grow pr-0.5">
                  <DetailChoices offer={detailOffer} position="card" />
                </View>
              )}
              {hintPosition === 'beside_button' && (
                <View className="w-2/3 grow pr-0.5">
                  <HintLine isBesideButton />
                </View>
              )}
              <View className={styles.buttons()}>
                {buttons.map((button) => (
                  <ActionButton key={button.id} button={button} onOpenSheet={onOpenSheet} />
                ))}
              </View>
            </View>
          )}
        </View>
      </TextScale>
    </Card>
  );
});
