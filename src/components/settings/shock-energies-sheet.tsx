import Eraser from 'lucide-react-native/icons/eraser';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';

import { ActionRow } from '@/components/common/action-row';
import { NumberSheet } from '@/components/common/number-sheet';
import { RowGroup } from '@/components/ui/card';
import { LinkRow } from '@/components/ui/row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp, useSetting } from '@/hooks/use-app';
import { MAX_SHOCK_JOULES, MIN_SHOCK_JOULES } from '@/models/settings';
import { t } from '@/translations';

const SHOCK_NAMES = ['first', 'second', 'later'] as const;

interface ShockEnergiesSheetProps {
  onClose: () => void;
}

export function ShockEnergiesSheet({ onClose }: ShockEnergiesSheetProps): ReactNode {
  const { updateSettings } = useApp().settingsStore.getState();
  const energiesJ = useSetting('shockEnergiesJ');
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const title = t('settings.energies.title');
  const labels = SHOCK_NAMES.map((name) => t(`settings.energies.${name}`));

  /** A later shock is never weaker, so it rises with `joules`. */
  function saveEnergy(index: number, joules: number): void {
    const laterEnergiesJ = SHOCK_NAMES.map((_name, other) =>
      Math.max(energiesJ[other] ?? 0, joules),
    ).slice(index + 1);
    updateSettings({ shockEnergiesJ: [...energiesJ.slice(0, index), joules, ...laterEnergiesJ] });
    setEditedIndex(null);
  }

  if (editedIndex !== null) {
    const min = energiesJ[editedIndex - 1] ?? MIN_SHOCK_JOULES;
    return (
      <NumberSheet
        title={labels[editedIndex] ?? title}
        range={{ unit: 'J', min, max: MAX_SHOCK_JOULES }}
        submitLabel={t('common.save')}
        onSubmit={(joules) => saveEnergy(editedIndex, joules)}
        onClose={() => setEditedIndex(null)}
      />
    );
  }
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} onClose={onClose} />
      <Text className="text-sm text-muted">{t('settings.energies.description')}</Text>
      <RowGroup>
        {labels.slice(0, energiesJ.length + 1).map((label, index) => (
          <LinkRow
            key={label}
            icon={Zap}
            label={label}
            value={energiesJ[index] ? `${energiesJ[index]} J` : t('settings.energies.notSet')}
            onPress={() => setEditedIndex(index)}
          />
        ))}
        {energiesJ.length > 0 && (
          <ActionRow
            icon={Eraser}
            label={t('settings.energies.clear')}
            onPress={() => updateSettings({ shockEnergiesJ: [] })}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
