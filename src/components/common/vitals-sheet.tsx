import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Pressable } from '@/components/ui/pressable';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text, TextScale } from '@/components/ui/text';
import { useLayout } from '@/hooks/use-layout';
import { applyKey, type KeypadKey } from '@/lib/keypad';
import {
  findVitalsError,
  VITAL_FIELDS,
  VITAL_RANGES,
  type VitalField,
  type VitalsError,
} from '@/lib/rules/vitals';
import type { Measurements } from '@/models/measurements';
import { t } from '@/translations';

import { Keypad } from './keypad';

const vitalsStyle = tva({
  slots: {
    field: 'flex-1 items-center rounded-xl border-2 border-well bg-well px-2.5 py-0.5',
    value: 'font-extrabold text-2xl',
    message: 'text-[13px] leading-4 text-muted',
  },
  variants: {
    isTight: { true: { field: 'py-0', value: 'text-xl leading-6' } },
    isSelected: { true: { field: 'border-primary bg-card' } },
    isInvalid: { true: { field: 'border-red', message: 'font-semibold text-red' } },
  },
});

interface VitalsSheetProps {
  onSubmit: (measurements: Measurements) => void;
  onClose: () => void;
}

export function VitalsSheet({ onSubmit, onClose }: VitalsSheetProps): ReactNode {
  const [digitsByField, setDigitsByField] = useState({ systolic: '', diastolic: '', spo2: '' });
  const [selectedField, setSelectedField] = useState<VitalField>('systolic');
  const [error, setError] = useState<VitalsError | null>(null);
  const isTight = useLayout().size === 'tight';
  const styles = vitalsStyle({ isTight });
  const title = t('vitals.title');

  function handleKeyPress(key: KeypadKey): void {
    setError(null);
    setDigitsByField((current) => ({
      ...current,
      [selectedField]: applyKey(current[selectedField], key, VITAL_RANGES[selectedField]),
    }));
  }

  function handleSubmit(): void {
    const filledFields = VITAL_FIELDS.filter((field) => digitsByField[field] !== '');
    const measurements = Object.fromEntries(
      filledFields.map((field) => [field, Number(digitsByField[field])]),
    );
    const nextError = findVitalsError(measurements);
    if (!nextError) return onSubmit(measurements);
    setError(nextError);
    setSelectedField(nextError.field);
  }

  return (
    <Sheet label={title} onClose={onClose}>
      <View className="gap-1.5">
        <SheetHeader title={title} onClose={onClose} />
        <TextScale limit={isTight ? 'none' : 'fixed'}>
          <View role="radiogroup" aria-label={title} className="flex-row gap-2">
            {VITAL_FIELDS.map((field) => {
              const label = t(`vitals.field.${field}`);
              const isSelected = field === selectedField;
              return (
                <Pressable
                  key={field}
                  role="radio"
                  aria-checked={isSelected}
                  aria-label={`${label}, ${digitsByField[field] || t('vitals.empty')}`}
                  className={styles.field({ isSelected, isInvalid: field === error?.field })}
                  onPress={() => setSelectedField(field)}
                >
                  <Text className="font-semibold text-[13px] leading-4 text-muted">{label}</Text>
                  <Text isNumeric className={styles.value()}>
                    {digitsByField[field] || '–'}
                  </Text>
                  {!isTight && (
                    <Text className="text-xs text-muted">{VITAL_RANGES[field].unit}</Text>
                  )}
                </Pressable>
              );
            })}
          </View>
          <Text aria-live="polite" className={styles.message({ isInvalid: error !== null })}>
            {error
              ? t(`vitals.error.${error.code}`, {
                  ...VITAL_RANGES[error.field],
                  field: t(`vitals.field.${error.field}`),
                })
              : t('vitals.hint')}
          </Text>
          <Keypad
            canSubmit
            submitLabel={t('events.log')}
            onKeyPress={handleKeyPress}
            onSubmit={handleSubmit}
          />
        </TextScale>
      </View>
    </Sheet>
  );
}
