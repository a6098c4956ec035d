import Syringe from 'lucide-react-native/icons/syringe';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useRule, useSessionActions } from '@/hooks/use-session';
import { type DoseWarning, getDoseWarning, getPendingDose } from '@/lib/rules/actions';
import { formatDoseWithRoute } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { capitalizeText, joinSentences } from '@/lib/text';
import { formatTimer, getSecondsSince } from '@/lib/time';
import type { ReducedDose } from '@/models/patient-guidance';
import { t } from '@/translations';

import { DoseAmountSheet } from './dose-amount-sheet';

const ICONS = {
  excluded: TriangleAlert,
  early: Timer,
  second_antiarrhythmic: TriangleAlert,
  on_time: Syringe,
};

function formatInterval(status: DrugStatus, nowMs: number): string {
  const { name, minIntervalSec, maxIntervalSec } = status.drug;
  const dose = capitalizeText(formatDoseWithRoute(status));
  const minMinutes = minIntervalSec / 60;
  return joinSentences(
    status.lastDoseAtMs === null
      ? null
      : t('doseWarning.lastDose', {
          drug: name.toLowerCase(),
          time: formatTimer(getSecondsSince(status.lastDoseAtMs, nowMs)),
        }),
    maxIntervalSec === null
      ? t('doseWarning.minInterval', { dose, minMinutes })
      : t('doseWarning.interval', { dose, minMinutes, maxMinutes: maxIntervalSec / 60 }),
  );
}

interface Question {
  reason: DoseWarning | 'on_time';
  title: string;
  description: string;
  number: number;
  drugName: string;
  reducedDose: ReducedDose | undefined;
}

function createQuestion(status: DrugStatus, nowMs: number): Question {
  const { drug, doseCount, excludedBy, reducedDose } = status;
  const reason = getDoseWarning(status, nowMs) ?? 'on_time';
  const fields = { number: doseCount + 1, drugName: drug.name, reducedDose };
  if (reason === 'excluded') {
    const values = { drug: drug.name.toLowerCase(), situation: excludedBy };
    const title = t('doseCaution.excludedTitle', values);
    return { ...fields, reason, title, description: t('doseCaution.excluded', values) };
  }
  const description =
    reason === 'second_antiarrhythmic'
      ? t('doseWarning.otherAntiarrhythmic', { dose: capitalizeText(formatDoseWithRoute(status)) })
      : formatInterval(status, nowMs);
  const title = t(`doseWarning.title.${reason}`, { number: fields.number });
  return { ...fields, reason, title, description };
}

interface QuestionSheetProps {
  question: Question;
}

function QuestionSheet({ question }: QuestionSheetProps): ReactNode {
  const { dispatch } = useSessionActions();
  const { reason, title, description, number, drugName, reducedDose } = question;
  const [isConfirmed, setConfirmed] = useState(reason === 'on_time');
  if (reducedDose && isConfirmed)
    return <DoseAmountSheet drugName={drugName} range={reducedDose.range} />;

  return (
    <ConfirmSheet
      icon={ICONS[reason]}
      variant="due"
      title={title}
      description={description}
      confirmLabel={t('doseWarning.confirm', { number })}
      onConfirm={() => (reducedDose ? setConfirmed(true) : dispatch({ type: 'confirm_dose' }))}
      onCancel={() => dispatch({ type: 'cancel_dose' })}
    />
  );
}

/** Follows the clock: once the dose is no longer early, it asks only whether it was given. */
export function DoseWarningSheet(): ReactNode {
  const question = useRule((context) => {
    const status = getPendingDose(context);
    return status ? createQuestion(status, context.nowMs) : null;
  });
  return question && <QuestionSheet question={question} />;
}
