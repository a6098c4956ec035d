import { tva } from '@gluestack-ui/utils/nativewind-utils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text, TextScale } from '@/components/ui/text';
import type { DetailPosition } from '@/hooks/use-detail-offer';
import { useIsFirstRender } from '@/hooks/use-first-render';
import { useLayout } from '@/hooks/use-layout';
import { useSessionActions } from '@/hooks/use-session';
import { CHOICE_COLUMN_COUNT, type DetailOffer } from '@/lib/display/detail-offer';
import type { Command } from '@/lib/session/commands';
import { joinSentences } from '@/lib/text';
import { CARD_ROW } from '@/models/action';
import { t } from '@/translations';

const CARD_POSITION = { row: CARD_ROW, column: 0, span: CHOICE_COLUMN_COUNT };

const choicesStyle = tva({
  slots: {
    row: 'min-h-11 flex-row gap-1',
    choice: 'min-w-11',
    label: 'text-md leading-[18px]',
  },
  variants: {
    position: {
      card: { row: 'grow', choice: 'flex-1 px-0' },
      mini_log: { row: 'pl-1', choice: 'px-2', label: 'text-sm' },
    },
    isLarge: { true: { row: 'min-h-14', label: 'text-lg leading-5' } },
    // The tint tells a choice from a button that logs an entry.
    isSelected: { false: { choice: 'border-blue/30 bg-blue-tint' } },
  },
});

interface DetailChoicesProps {
  offer: DetailOffer;
  position: DetailPosition;
  /** Names the detail before its choices. */
  hasLabel?: boolean;
}

export function DetailChoices({ offer, position, hasLabel }: DetailChoicesProps): ReactNode {
  const { dispatch, isPositionLocked } = useSessionActions();
  const { size } = useLayout();
  const subject = t(`detail.subject.${offer.subject}`);
  const styles = choicesStyle({ position, isLarge: size === 'large' && position === 'card' });
  // The press that offers them shows its own result first.
  const choices = useIsFirstRender() ? [] : offer.choices;

  function handleSelect(command: Command): void {
    // The joules appear where "Shock delivered" was.
    if (position !== 'card' || !isPositionLocked(CARD_POSITION)) dispatch(command);
  }

  return (
    <TextScale limit="none">
      <View
        testID="detail-choices"
        role="radiogroup"
        aria-label={t('detail.optional', { subject })}
        className={styles.row()}
      >
        {hasLabel && (
          <View aria-hidden className="justify-center pr-1.5">
            <Text className="font-bold text-[13px] leading-4 text-body">{subject}</Text>
            <Text className="text-[13px] leading-4 text-muted">{t('detail.optionalLabel')}</Text>
          </View>
        )}
        {choices.map(({ label, unit, isSelected, command }) => (
          <Button
            key={label}
            role="radio"
            aria-checked={isSelected}
            aria-label={joinSentences(label, unit)}
            label={label}
            caption={unit}
            variant={isSelected ? 'primary' : 'neutral'}
            sizeClassName={styles.choice({ isSelected })}
            labelClassName={styles.label()}
            captionClassName="text-[13px] leading-[14px]"
            onPress={() => handleSelect(command)}
          />
        ))}
      </View>
    </TextScale>
  );
}
