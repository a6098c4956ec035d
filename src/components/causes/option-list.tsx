import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text, TextScale } from '@/components/ui/text';
import { useSessionActions, useSessionValue } from '@/hooks/use-session';
import { getOptionProgress } from '@/lib/display/option-progress';
import { preventDoseWrapping } from '@/lib/text';
import type { TreatmentOption } from '@/models/patient-guidance';

import { FINDING_TAP_RADIUS } from './detail-page';

interface OptionRowProps {
  option: TreatmentOption;
}

function OptionRow({ option }: OptionRowProps): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useSessionActions();
  const progress = useSessionValue(({ state }, nowMs) => getOptionProgress(state, option, nowMs));
  const buttonLabel = progress ? t('causes.again') : t(`causes.verb.${option.verb}`);

  return (
    <View className="min-h-[50px] flex-row items-center gap-2 border-t border-line py-0.5">
      <View accessible className="flex-1">
        <Text className="font-bold text-md">{preventDoseWrapping(option.label)}</Text>
        {option.detail && (
          <Text className="text-[13px] leading-4 text-muted">
            {preventDoseWrapping(option.detail)}
          </Text>
        )}
      </View>
      <TextScale limit="fixed">
        {progress && (
          <View className="flex-row items-center gap-1">
            <Icon icon={Check} color="green" size={16} />
            <Text
              isNumeric
              aria-label={t('causes.loggedAt', { time: progress.time })}
              className="font-bold text-md text-green"
            >
              {progress.time}
            </Text>
          </View>
        )}
        {(!progress || progress.canRepeat) && (
          <Button
            aria-label={`${buttonLabel}: ${option.label}`}
            label={buttonLabel}
            sizeClassName="h-11 min-w-[72px] px-2"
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
