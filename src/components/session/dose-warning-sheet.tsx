import type { TFunction } from 'i18next';
import Syringe from 'lucide-react-native/icons/syringe';
import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useRule, useSessionActions } from '@/hooks/use-session';
import { getDoseWarning, getPendingDose } from '@/lib/rules/actions';
import { formatDoseWithRoute } from '@/lib/rules/drugs';
import type { DrugStatus } from '@/lib/rules/drugs/types';
import { capitalizeText, joinSentences } from '@/lib/text';
import { formatTimer, getSecondsSince } from '@/lib/time';

const ICONS = { early: Timer, second_antiarrhythmic: TriangleAlert, on_time: Syringe };

function formatInterval(t: TFunction, status: DrugStatus, nowMs: number): string {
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

/** Follows the clock: once the dose is no longer early, it asks only whether it was given. */
export function DoseWarningSheet(): ReactNode {
  const { t } = useTranslation();
  const { dispatch } = useSessionActions();
  const question = useRule((context) => {
    const status = getPendingDose(context);
    if (!status) return null;
    const reason = getDoseWarning(status, context.nowMs) ?? ('on_time' as const);
    const description =
      reason === 'second_antiarrhythmic'
        ? t('doseWarning.otherAntiarrhythmic', {
            dose: capitalizeText(formatDoseWithRoute(status)),
          })
        : formatInterval(t, status, context.nowMs);
    return { reason, description, number: status.doseCount + 1 };
  });
  if (!question) return null;
  const { reason, description, number } = question;

  return (
    <ConfirmSheet
      icon={ICONS[reason]}
      variant="due"
      title={t(`doseWarning.title.${reason}`, { number })}
      description={description}
      confirmLabel={t('doseWarning.confirm', { number })}
      onConfirm={() => dispatch({ type: 'confirm_dose' })}
      onCancel={() => dispatch({ type: 'cancel_dose' })}
    />
  );
}
