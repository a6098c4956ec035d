import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDoseWithRoute } from '@/lib/rules/drug-text';
import { expandForSpeech } from '@/lib/speech';
import { SECOND_MS } from '@/lib/time';

import { useApp } from './use-app';

export const SOUND_CHECK_STAGES = ['beat', 'tone', 'speech'] as const;
type SoundCheckStage = (typeof SOUND_CHECK_STAGES)[number];

const STAGE_DURATIONS_MS: Record<SoundCheckStage, number> = {
  beat: 3000,
  tone: 1500,
  speech: 4500,
};

interface SoundCheck {
  /** Null while nothing plays. */
  stage: SoundCheckStage | null;
  toggleCheck(): void;
}

/** Plays the beat, a tone and a spoken dose in turn, and reads the volume while mounted. */
export function useSoundCheck(): SoundCheck {
  const { t } = useTranslation();
  const { services, content, settingsStore, deviceStore } = useApp();
  const [stage, setStage] = useState<SoundCheckStage | null>(null);

  useEffect(() => {
    const { readVolume } = deviceStore.getState();
    readVolume();
    const interval = setInterval(readVolume, SECOND_MS);
    return () => clearInterval(interval);
  }, [deviceStore]);

  useEffect(() => {
    if (!stage) return;
    const { audioCues, haptics } = services;
    const { metronomeSound, metronomeBpm } = settingsStore.getState().settings;
    if (stage === 'beat') {
      audioCues.startMetronome({ sound: metronomeSound, bpm: metronomeBpm, breathPattern: 'none' });
    } else if (stage === 'tone') {
      audioCues.reminder('drug_due');
      haptics.signalReminder();
    } else {
      const [drug] = content.drugs;
      const dose = drug ? formatDoseWithRoute({ drug, amount: drug.doseText[0] }) : '';
      audioCues.speak(expandForSpeech(t('soundCheck.utterance', { dose })));
    }
    const nextStage = SOUND_CHECK_STAGES[SOUND_CHECK_STAGES.indexOf(stage) + 1] ?? null;
    const timeout = setTimeout(() => setStage(nextStage), STAGE_DURATIONS_MS[stage]);
    return () => {
      clearTimeout(timeout);
      if (stage === 'beat') audioCues.stopMetronome();
      if (stage === 'speech') audioCues.stopSpeech();
    };
  }, [content, services, settingsStore, stage, t]);

  return { stage, toggleCheck: () => setStage(stage ? null : 'beat') };
}
