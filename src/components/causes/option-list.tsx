import { tva } from '@gluestack-ui/utils/nativewind-utils';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getOptionProgress } from '@/lib/display/option-progress';
import { preventDoseWrapping } from '@/lib/text';
import type { TreatmentOption } from '@/models/patient-guidance';
import { t } from '@/translations';

import { FINDING_TAP_RADIUS } from './detail-page';
import { useIsSheetSpacious } from './use-sheet-size';

const optionStyle = tva({
  slots: {
    row: 'flex-row items-center gap-2 border-t border-line',
    label: 'font-bold',
    detail: 'text-muted',
  },
  variants: {
    isSpacious: {
      true: { row: 'min-h-[58px] py-1', label: 'text-base', detail: 'text-md' },
      false: { row: 'min-h-[50px] py-0.5', label: 'text-md', detail: 'text-[13px] leading-4' },
    },
  },
});

interface OptionRowProps {
  option: TreatmentOption;
}

function OptionRow({ option }: OptionRowProps): ReactNode {
  const { dispatch } = useSessionActions();
  const progress = useSessionValue(({ state }, nowMs) => getOptionProgress(state, option, nowMs));
  const buttonLabel = progress ? t('causes.again') : t(`causes.verb.${option.verb}`);
  const loggedAt = progress ? t('causes.loggedAt', { time: progress.time }) : undefined;
  const styles = optionStyle({ isSpacious: useIsSheetSpacious() });

  return (
    <View className={styles.row()}>
      <View accessible className="flex-1">
        <Text className={styles.label()}>{preventDoseWrapping(option.label)}</Text>
        {option.detail && (
          <Text className={styles.detail()}>{preventDoseWrapping(option.detail)}</Text>
        )}
      </View>
      <TextScale limit="fixed">
        {progress && !progress.canRepeat && (
          <View className="w-[76px] flex-row items-center justify-center gap-1">
            <Icon icon={Check} color="green" size={16} />
            <Text isNumeric aria-label={loggedAt} className="font-bold text-md text-green">
              {progress.time}
            </Text>
          </View>
        )}
        {(!progress || progress.canRepeat) && (
          <Button
            aria-label={[`${buttonLabel}: ${option.label}`, loggedAt].filter(Boolean).join('. ')}
            label={buttonLabel}
            caption={progress && `✓ ${progress.time}`}
            captionClassName="text-[13px] leading-4 text-green"
            sizeClassName="h-11 w-[76px]"
            labelClassName="text-md"
            doubleTapRadius={FINDING_TAP_RADIUS}
            onPress={() => dispatch({ type: 'give_option', optionId: option.id })}
          />
        )}
      </TextScale>
    </View>
  );
}

interface OptionListProps {
  options: TreatmentOption[];
}

export function OptionList({ options }: OptionListProps): ReactNode {
  return (
    <View>
      {options.map((option) => (
        <OptionRow key={option.id} option={option} />
      ))}
    </View>
  );
}
