import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { useApp } from '@/hooks/use-app';
import { useSessionActions } from '@/hooks/use-session';
import { formatDoseWithRoute } from '@/lib/rules/drug-text';
import { capitalizeText, joinSentences } from '@/lib/text';
import { formatTimer } from '@/lib/time';

export function DoseWarningSheet(): ReactNode {
  const { t } = useTranslation();
  const pendingDose = useStore(useApp().sessionStore, (state) => state.pendingDose);
  const { confirmDose, cancelDose } = useSessionActions();
  if (!pendingDose) return null;

  const { warning, status } = pendingDose;
  const { name, minIntervalSec, maxIntervalSec } = status.drug;
  const dose = capitalizeText(formatDoseWithRoute(status));
  const minMinutes = minIntervalSec / 60;
  const description =
    warning.reason === 'early'
      ? joinSentences(
          t('doseWarning.lastDose', {
            drug: name.toLowerCase(),
            time: formatTimer(warning.secondsSinceLast),
          }),
          maxIntervalSec === null
            ? t('doseWarning.minInterval', { dose, minMinutes })
            : t('doseWarning.interval', { dose, minMinutes, maxMinutes: maxIntervalSec / 60 }),
        )
      : t('doseWarning.otherAntiarrhythmic', { dose });

  return (
    <ConfirmSheet
      icon={warning.reason === 'early' ? Timer : TriangleAlert}
      variant="due"
      title={t(`doseWarning.title.${warning.reason}`)}
      description={description}
      confirmLabel={t('doseWarning.confirm', { number: status.doseCount + 1 })}
      onConfirm={confirmDose}
      onCancel={cancelDose}
    />
  );
}
