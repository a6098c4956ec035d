import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { useApp, useSetting } from '@/hooks/use-app';
import { useSessionActions } from '@/hooks/use-session';
import { metronomeSoundSchema } from '@/models/settings';
import { t } from '@/translations';

import { TapPad } from './tap-pad';

interface MetronomeSheetProps {
  onClose: () => void;
}

export function MetronomeSheet({ onClose }: MetronomeSheetProps): ReactNode {
  const { updateSettings } = useApp().settingsStore.getState();
  const { dispatch } = useSessionActions();
  const breathCuesOn = useSetting('breathCuesOn');
  const sound = useSetting('metronomeSound');

  function handleLogRate(rate: number): void {
    dispatch({ type: 'log_event', optionId: 'compression_rate', agoSec: 0, value: rate });
    onClose();
  }

  return (
    <Sheet hasStickyHeader label={t('metronome.title')} onClose={onClose}>
      <SheetHeader title={t('metronome.title')} onClose={onClose} />
      <TapPad onLogRate={handleLogRate} />
      <Card>
        <SwitchRow
          label={t('settings.breathCuesOn')}
          description={t('settings.breathCuesDescription')}
          isOn={breathCuesOn}
          onPress={() => updateSettings({ breathCuesOn: !breathCuesOn })}
        />
      </Card>
      <SegmentedControl
        label={t('settings.metronomeSound')}
        size="large"
        options={metronomeSoundSchema.options.map((value) => ({
          value,
          label: t(`settings.sounds.${value}`),
        }))}
        value={sound}
        onChange={(metronomeSound) => updateSettings({ metronomeSound })}
      />
    </Sheet>
  );
}
