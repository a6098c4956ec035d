import Syringe from 'lucide-react-native/icons/syringe';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/common/confirm-sheet';
import { NumberSheet } from '@/components/common/number-sheet';
import { useSessionActions } from '@/hooks/use-session';
import type { ReducedDose } from '@/models/patient-guidance';
import { t } from '@/translations';

interface DoseAmountSheetProps {
  drugName: string;
  range: ReducedDose['range'];
}

/** Asks for the amount of a reduced dose. Closing it offers to log the dose without one. */
export function DoseAmountSheet({ drugName, range }: DoseAmountSheetProps): ReactNode {
  const { dispatch } = useSessionActions();
  const [isKeypadClosed, setKeypadClosed] = useState(false);

  return isKeypadClosed ? (
    <ConfirmSheet
      icon={Syringe}
      variant="due"
      title={t('doseCaution.noAmountTitle')}
      description={t('doseCaution.noAmount')}
      confirmLabel={t('doseCaution.logDose')}
      onConfirm={() => dispatch({ type: 'confirm_dose' })}
      onCancel={() => dispatch({ type: 'cancel_dose' })}
    />
  ) : (
    <NumberSheet
      title={t('doseCaution.amountTitle', { drug: drugName })}
      range={range}
      submitLabel={t('doseCaution.log')}
      onSubmit={(amount) => dispatch({ type: 'confirm_dose', amount })}
      onClose={() => setKeypadClosed(true)}
    />
  );
}
