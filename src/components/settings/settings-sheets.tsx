import Play from 'lucide-react-native/icons/play';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { DisclaimerPoints } from '@/components/common/disclaimer-points';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp, useSetting } from '@/hooks/use-app';
import { MODE_LABELS } from '@/lib/session/labels';
import { antiarrhythmicIdSchema } from '@/models/clinical';
import { metronomeSoundSchema, modeSchema } from '@/models/settings';
import { t } from '@/translations';

import { ChoiceSheet } from './choice-sheet';

interface SettingsSheetProps {
  onClose: () => void;
}

export function DefaultModeSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { updateSettings } = useApp().settingsStore.getState();
  return (
    <ChoiceSheet
      title={t('settings.defaultMode')}
      choices={modeSchema.options.map((value) => ({
        value,
        label: MODE_LABELS[value],
        description: t(`mode.${value}`),
      }))}
      selectedValue={useSetting('defaultMode')}
      onSelect={(defaultMode) => {
        updateSettings({ defaultMode });
        onClose();
      }}
      onClose={onClose}
    />
  );
}

export function AntiarrhythmicSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { updateSettings } = useApp().settingsStore.getState();
  return (
    <ChoiceSheet
      title={t('settings.antiarrhythmic.title')}
      choices={antiarrhythmicIdSchema.options.map((value) => ({
        value,
        label: t(`settings.antiarrhythmic.${value}`),
      }))}
      selectedValue={useSetting('preferredAntiarrhythmic')}
      footnote={t('settings.antiarrhythmic.description')}
      onSelect={(preferredAntiarrhythmic) => {
        updateSettings({ preferredAntiarrhythmic });
        onClose();
      }}
      onClose={onClose}
    />
  );
}

/** Stays open after a choice, so that the sounds can be compared. */
export function MetronomeSoundSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { settingsStore, services } = useApp();
  return (
    <ChoiceSheet
      title={t('settings.metronomeSound')}
      choices={metronomeSoundSchema.options.map((value) => ({
        value,
        label: t(`settings.sounds.${value}`),
        icon: Play,
      }))}
      selectedValue={useSetting('metronomeSound')}
      footnote={t('settings.previewHint')}
      onSelect={(metronomeSound) => {
        settingsStore.getState().updateSettings({ metronomeSound });
        services.audioCues.tick(metronomeSound);
      }}
      onClose={onClose}
    />
  );
}

export function DisclaimerSheet({ onClose }: SettingsSheetProps): ReactNode {
  return (
    <Sheet label={t('settings.disclaimer')} onClose={onClose}>
      <SheetHeader
        icon={ShieldAlert}
        tint="red"
        title={t('settings.disclaimer')}
        onClose={onClose}
      />
      <Text className="text-lg text-body">{t('disclaimer.statement')}</Text>
      <DisclaimerPoints />
    </Sheet>
  );
}
