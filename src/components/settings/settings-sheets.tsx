import Play from 'lucide-react-native/icons/play';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DisclaimerPoints } from '@/components/common/disclaimer-points';
import { RowGroup } from '@/components/ui/card';
import { RadioRow } from '@/components/ui/row';
import { Sheet, SheetHeader } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useApp, useSetting } from '@/hooks/use-app';
import { MODE_LABELS } from '@/lib/session/labels';
import { antiarrhythmicIdSchema } from '@/models/clinical';
import {
  type MetronomeSound,
  metronomeSoundSchema,
  type Mode,
  modeSchema,
  type Settings,
} from '@/models/settings';

interface SettingsSheetProps {
  onClose: () => void;
}

export function DefaultModeSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useApp().settingsStore.getState();
  const defaultMode = useSetting('defaultMode');

  function handleSelect(mode: Mode): void {
    updateSettings({ defaultMode: mode });
    onClose();
  }

  return (
    <Sheet label={t('settings.defaultMode')} onClose={onClose}>
      <SheetHeader title={t('settings.defaultMode')} onClose={onClose} />
      <RowGroup>
        {modeSchema.options.map((mode) => (
          <RadioRow
            key={mode}
            label={MODE_LABELS[mode]}
            description={t(`mode.${mode}`)}
            isSelected={mode === defaultMode}
            onPress={() => handleSelect(mode)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function AntiarrhythmicSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { updateSettings } = useApp().settingsStore.getState();
  const preferredId = useSetting('preferredAntiarrhythmic');

  function handleSelect(preferredAntiarrhythmic: Settings['preferredAntiarrhythmic']): void {
    updateSettings({ preferredAntiarrhythmic });
    onClose();
  }

  return (
    <Sheet label={t('settings.antiarrhythmic.title')} onClose={onClose}>
      <SheetHeader title={t('settings.antiarrhythmic.title')} onClose={onClose} />
      <RowGroup>
        {antiarrhythmicIdSchema.options.map((id) => (
          <RadioRow
            key={id}
            label={t(`settings.antiarrhythmic.${id}`)}
            isSelected={id === preferredId}
            onPress={() => handleSelect(id)}
          />
        ))}
      </RowGroup>
      <Text className="text-sm text-muted">{t('settings.antiarrhythmic.description')}</Text>
    </Sheet>
  );
}

export function MetronomeSoundSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { settingsStore, services } = useApp();
  const selectedSound = useSetting('metronomeSound');

  function handleSelect(sound: MetronomeSound): void {
    settingsStore.getState().updateSettings({ metronomeSound: sound });
    services.audioCues.tick(sound);
  }

  return (
    <Sheet label={t('settings.metronomeSound')} onClose={onClose}>
      <SheetHeader title={t('settings.metronomeSound')} onClose={onClose} />
      <RowGroup>
        {metronomeSoundSchema.options.map((sound) => (
          <RadioRow
            key={sound}
            icon={Play}
            label={t(`settings.sounds.${sound}`)}
            isSelected={sound === selectedSound}
            onPress={() => handleSelect(sound)}
          />
        ))}
      </RowGroup>
      <Text className="text-sm text-muted">{t('settings.previewHint')}</Text>
    </Sheet>
  );
}

export function DisclaimerSheet({ onClose }: SettingsSheetProps): ReactNode {
  const { t } = useTranslation();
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
