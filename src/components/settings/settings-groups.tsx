import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Gauge from 'lucide-react-native/icons/gauge';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Music from 'lucide-react-native/icons/music';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Speech from 'lucide-react-native/icons/speech';
import Sun from 'lucide-react-native/icons/sun';
import Syringe from 'lucide-react-native/icons/syringe';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { RateStepper } from '@/components/common/rate-stepper';
import { RowGroup } from '@/components/ui/card';
import { LinkRow, Row, SwitchRow } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useApp, useSetting } from '@/hooks/use-app';
import { clampBpm } from '@/lib/metronome';
import { formatAlgorithms, MODE_LABELS } from '@/lib/session/labels';
import { protocolIdSchema } from '@/models/clinical';
import { weightUnitSchema } from '@/models/settings';
import { t } from '@/translations';

import {
  AntiarrhythmicSheet,
  DefaultModeSheet,
  DisclaimerSheet,
  MetronomeSoundSheet,
} from './settings-sheets';
import { ShockEnergiesSheet } from './shock-energies-sheet';

const WEIGHT_OPTIONS = weightUnitSchema.options.map((value) => ({ value, label: value }));

interface SettingSwitchProps {
  name: 'keepAwake' | 'breathCuesOn' | 'speechOn' | 'reminderSoundOn';
  icon: LucideIcon;
  description?: string;
}

function SettingSwitch({ name, icon, description }: SettingSwitchProps): ReactNode {
  const { updateSettings } = useApp().settingsStore.getState();
  const isOn = useSetting(name);
  return (
    <SwitchRow
      icon={icon}
      label={t(`settings.${name}`)}
      description={description}
      isOn={isOn}
      onPress={() => updateSettings({ [name]: !isOn })}
    />
  );
}

export function CodeSettings(): ReactNode {
  const { updateSettings } = useApp().settingsStore.getState();
  const defaultMode = useSetting('defaultMode');
  const weightUnit = useSetting('weightUnit');
  const antiarrhythmicId = useSetting('preferredAntiarrhythmic');
  const energiesJ = useSetting('shockEnergiesJ');
  const [sheet, setSheet] = useState<'mode' | 'antiarrhythmic' | 'energies' | null>(null);
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <RowGroup title={t('settings.codeGroup')}>
        <LinkRow
          icon={MessageSquareQuote}
          label={t('settings.defaultMode')}
          value={MODE_LABELS[defaultMode]}
          onPress={() => setSheet('mode')}
        />
        <LinkRow
          icon={Syringe}
          label={t('settings.antiarrhythmic.title')}
          description={t(`settings.antiarrhythmic.${antiarrhythmicId}`)}
          onPress={() => setSheet('antiarrhythmic')}
        />
        <LinkRow
          icon={Zap}
          label={t('settings.energies.title')}
          description={
            energiesJ.length > 0 ? `${energiesJ.join(', ')} J` : t('settings.energies.notSet')
          }
          onPress={() => setSheet('energies')}
        />
        <SettingSwitch name="keepAwake" icon={Sun} />
        <Row
          icon={Weight}
          label={t('settings.weightUnit')}
          description={t('settings.weightUnitDescription')}
        >
          <SegmentedControl
            label={t('settings.weightUnit')}
            size="medium"
            options={WEIGHT_OPTIONS}
            value={weightUnit}
            onChange={(value) => updateSettings({ weightUnit: value })}
          />
        </Row>
      </RowGroup>
      {sheet === 'mode' && <DefaultModeSheet onClose={closeSheet} />}
      {sheet === 'antiarrhythmic' && <AntiarrhythmicSheet onClose={closeSheet} />}
      {sheet === 'energies' && <ShockEnergiesSheet onClose={closeSheet} />}
    </>
  );
}

export function SoundSettings(): ReactNode {
  const { settingsStore, deviceStore } = useApp();
  const bpm = useSetting('metronomeBpm');
  const sound = useSetting('metronomeSound');
  const isDenied = useStore(deviceStore, (state) => state.notificationPermission === 'denied');
  const [isSheetOpen, setSheetOpen] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.soundGroup')}>
        <Row icon={Gauge} label={t('settings.metronomeRate')}>
          <RateStepper
            bpm={bpm}
            onStep={(deltaBpm) =>
              settingsStore.getState().updateSettings({ metronomeBpm: clampBpm(bpm + deltaBpm) })
            }
          />
        </Row>
        <LinkRow
          icon={Music}
          label={t('settings.metronomeSound')}
          value={t(`settings.sounds.${sound}`)}
          onPress={() => setSheetOpen(true)}
        />
        <SettingSwitch
          name="breathCuesOn"
          icon={Wind}
          description={t('settings.breathCuesDescription')}
        />
        <SettingSwitch name="speechOn" icon={Speech} />
        <SettingSwitch name="reminderSoundOn" icon={Bell} />
        <LinkRow
          icon={Volume2}
          label={t('soundCheck.title')}
          description={isDenied ? t('settings.notificationsOff') : undefined}
          onPress={() => router.navigate('/sound-check')}
        />
      </RowGroup>
      {isSheetOpen && <MetronomeSoundSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}

export function AboutSettings(): ReactNode {
  const { protocols } = useApp().content;
  const [isSheetOpen, setSheetOpen] = useState(false);
  const versions = protocolIdSchema.options.map(
    (id) =>
      `${formatAlgorithms([id])}: ${protocols[id]?.guidelineVersion ?? t('common.protocolUnavailable')}`,
  );
  return (
    <>
      <RowGroup title={t('settings.aboutGroup')}>
        <Row
          icon={BookOpen}
          label={t('settings.guidelineVersion')}
          description={versions.join('\n')}
        />
        <LinkRow
          icon={ShieldAlert}
          label={t('settings.disclaimer')}
          onPress={() => setSheetOpen(true)}
        />
      </RowGroup>
      {isSheetOpen && <DisclaimerSheet onClose={() => setSheetOpen(false)} />}
    </>
  );
}
