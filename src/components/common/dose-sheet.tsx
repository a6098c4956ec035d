import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { SectionTitle } from '@/components/ui/card';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { SheetTextInput } from '@/components/ui/sheet-text-input';
import { Text, TextScale } from '@/components/ui/text';
import { formatQuantity } from '@/lib/quantity';
import {
  type DoseDraft,
  type DoseFormError,
  getDraftUnit,
  readDoseDraft,
} from '@/lib/rules/dose-form';
import type { DoseSubject } from '@/lib/rules/dose-subjects';
import type { DoseFields } from '@/lib/session/commands';
import { MAX_DRUG_NAME_LENGTH } from '@/lib/session/drug-names';
import { preventDoseWrapping } from '@/lib/text';
import { t } from '@/translations';

import { ChoiceGroup } from './choice-group';

type Field = 'name' | 'amount' | 'route';

const FIELD_BY_ERROR: Partial<Record<DoseFormError, Field>> = {
  name_missing: 'name',
  name_too_long: 'name',
  name_is_infusion: 'name',
  route_missing: 'route',
};

const inputStyle = tva({
  base: 'min-h-11 border-line',
  variants: {
    isAmount: { true: 'font-bold' },
    isNarrow: { true: 'w-24' },
    isInvalid: { true: 'border-red' },
  },
});

interface DoseSheetProps {
  title: string;
  submitLabel: string;
  /** With a `name`, the form asks for the drug's name. */
  initialDraft: DoseDraft;
  getSubject: (draft: DoseDraft) => DoseSubject;
  onChange?: (draft: DoseDraft) => void;
  onSubmit: (fields: DoseFields) => void;
  onClose: () => void;
}

/** Holds the draft inside the sheet's portal, where a late re-render cannot move the cursor. */
function DoseForm({
  title,
  submitLabel,
  initialDraft,
  getSubject,
  onChange,
  onSubmit,
  onClose,
}: DoseSheetProps): ReactNode {
  const [draft, setDraft] = useState(initialDraft);
  const [error, setError] = useState<DoseFormError | null>(null);
  const subject = getSubject(draft);
  const { promptedDrug, commonAmounts, ranges, routes } = subject;
  const unit = getDraftUnit(subject, draft);
  const isTyped = draft.name !== undefined;
  const invalidField = error && (FIELD_BY_ERROR[error] ?? 'amount');
  const amountLabel = t(subject.isInfusion ? 'dose.rate' : 'dose.amount');
  const formatLabel = (label: string): string =>
    promptedDrug ? label : t('dose.optional', { label });

  function updateDraft(changes: Partial<DoseDraft>): void {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    setError(null);
    onChange?.(nextDraft);
  }

  function handleSubmit(): void {
    const result = readDoseDraft(subject, draft);
    if (typeof result === 'string') setError(result);
    else onSubmit(result);
  }

  const renderError = (field: Field): ReactNode =>
    error &&
    invalidField === field && (
      <Text aria-live="polite" className="font-semibold text-sm text-red">
        {preventDoseWrapping(
          t(`dose.error.${error}`, {
            ...ranges.find((range) => range.unit === unit),
            maxLength: MAX_DRUG_NAME_LENGTH,
          }),
        )}
      </Text>
    );

  return (
    <View className="gap-2.5">
      <SheetHeader title={title} onClose={onClose}>
        <Button
          label={submitLabel}
          variant="primary"
          sizeClassName="h-11 px-5"
          onPress={handleSubmit}
        />
      </SheetHeader>
      <TextScale limit="fixed">
        {isTyped && (
          <View className="gap-1.5">
            <SectionTitle title={t('dose.name')} />
            <SheetTextInput
              aria-label={t('dose.name')}
              autoFocus
              autoCorrect={false}
              textAlignVertical="center"
              className={inputStyle({ isInvalid: invalidField === 'name' })}
              value={draft.name}
              onChangeText={(name) => updateDraft({ name })}
            />
            {renderError('name')}
            {promptedDrug && (
              <Text className="font-semibold text-sm text-blue">
                {t('dose.countsAs', {
                  drug: `${promptedDrug.name.toLowerCase()} ${promptedDrug.route}`,
                })}
              </Text>
            )}
          </View>
        )}
        <View className="gap-1.5">
          <SectionTitle title={formatLabel(amountLabel)} />
          {/* The units of a rate are too long to stand beside the field. */}
          <View className={subject.isInfusion ? 'gap-1.5' : 'flex-row items-start gap-2'}>
            <SheetTextInput
              aria-label={amountLabel}
              inputMode="decimal"
              selectTextOnFocus
              textAlignVertical="center"
              className={inputStyle({
                isAmount: true,
                isNarrow: !subject.isInfusion,
                isInvalid: invalidField === 'amount',
              })}
              value={draft.amount}
              // The unit is fixed with the number, so that a change of name cannot reinterpret it.
              onChangeText={(amount) => updateDraft({ amount, unit })}
            />
            <ChoiceGroup
              fillsRow={subject.isInfusion}
              label={t('dose.unit')}
              choices={ranges.map((range) => ({
                value: range.unit,
                label: range.unit,
                isSelected: range.unit === unit,
              }))}
              onSelect={(value) => updateDraft({ unit: value })}
            />
          </View>
          {renderError('amount')}
          {commonAmounts.length > 0 && (
            <ChoiceGroup
              fillsRow
              label={t('dose.commonAmounts')}
              choices={commonAmounts.map((quantity) => ({
                value: quantity,
                label: formatQuantity(quantity),
                isSelected: `${draft.amount} ${unit}` === formatQuantity(quantity),
              }))}
              onSelect={(quantity) =>
                updateDraft({ amount: String(quantity.value), unit: quantity.unit })
              }
            />
          )}
        </View>
        {routes.length > 1 && (
          <View className="gap-1.5">
            <SectionTitle title={formatLabel(t('dose.route'))} />
            <ChoiceGroup
              fillsRow
              label={t('dose.route')}
              choices={routes.map((route) => ({
                value: route,
                label: t(`dose.routes.${route}`),
                isSelected: route === draft.route,
              }))}
              onSelect={(route) =>
                updateDraft({ route: route === draft.route ? undefined : route })
              }
            />
            {renderError('route')}
          </View>
        )}
      </TextScale>
    </View>
  );
}

export function DoseSheet(props: DoseSheetProps): ReactNode {
  return (
    <Sheet label={props.title} onClose={props.onClose}>
      <DoseForm {...props} />
    </Sheet>
  );
}
