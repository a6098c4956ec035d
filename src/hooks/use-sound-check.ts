import { useEffect, useState } from 'react';

import { formatDoseWithRoute } from '@/lib/rules/drugs';
import { expandForSpeech } from '@/lib/speech';
import { SECOND_MS } from '@/lib/time';
import type { AudioCues, CueEvent, Unsubscribe } from '@/services/types';
import { t } from '@/translations';

import { useApp, useSetting } from './use-app';

export const SOUND_CHECK_STAGES = ['beat', 'tone', 'speech'] as const;
export type SoundCheckStage = (typeof SOUND_CHECK_STAGES)[number];
export type StageStatus = 'off' | 'starting' | 'playing' | 'failed';

const STAGE_DURATIONS_MS: Record<SoundCheckStage, number> = {
  beat: 3000,
  tone: 1500,
  speech: 4500,
};

type Outcomes = Partial<Record<SoundCheckStage, CueEvent['outcome']>>;

interface SoundCheck {
  isRunning: boolean;
  /** Null for a stage that is waiting, or that has played. */
  getStageStatus(stage: SoundCheckStage): StageStatus | null;
  toggleCheck(): void;
}

/** Reads the volume and the output route each second, while mounted. */
function useAudioOutputPolling(): void {
  const { deviceStore } = useApp();
  useEffect(() => {
    const { readAudioOutput } = deviceStore.getState();
    readAudioOutput();
    const interval = setInterval(readAudioOutput, SECOND_MS);
    return () => clearInterval(interval);
  }, [deviceStore]);
}

/** Calls `listener` with each report from the device on whether `stage` is playing. */
function subscribeToStage(
  audioCues: AudioCues,
  stage: SoundCheckStage,
  listener: (outcome: CueEvent['outcome']) => void,
): Unsubscribe {
  if (stage !== 'beat') {
    return audioCues.subscribeToCues(({ cue, outcome }) => {
      if (cue === stage) listener(outcome);
    });
  }
  return audioCues.subscribe(({ isStalled, beatPosition }) => {
    if (isStalled) listener('failed');
    else if (beatPosition !== null) listener('started');
  });
}

/** Plays the beat, a tone and a spoken dose in turn, except those that the settings turn off. */
export function useSoundCheck(): SoundCheck {
  const { services, content, settingsStore } = useApp();
  const [stage, setStage] = useState<SoundCheckStage | null>(null);
  const [outcomes, setOutcomes] = useState<Outcomes>({});
  const isEnabled = {
    beat: true,
    tone: useSetting('reminderSoundOn'),
    speech: useSetting('speechOn'),
  };
  const nextStage =
    SOUND_CHECK_STAGES.slice(stage ? SOUND_CHECK_STAGES.indexOf(stage) + 1 : 0).find(
      (name) => isEnabled[name],
    ) ?? null;

  useAudioOutputPolling();

  useEffect(() => {
    if (!stage) return;
    const { audioCues, haptics } = services;
    const { metronomeSound, metronomeBpm } = settingsStore.getState().settings;
    const unsubscribe = subscribeToStage(audioCues, stage, (outcome) =>
      setOutcomes((previous) => ({ ...previous, [stage]: outcome })),
    );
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
    const timeout = setTimeout(() => {
      // A stage that has reported nothing by its end did not play.
      setOutcomes((previous) => ({ ...previous, [stage]: previous[stage] ?? 'failed' }));
      setStage(nextStage);
    }, STAGE_DURATIONS_MS[stage]);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      if (stage === 'beat') audioCues.stopMetronome();
      if (stage === 'speech') audioCues.stopSpeech();
    };
  }, [content, nextStage, services, settingsStore, stage]);

  return {
    isRunning: stage !== null,
    getStageStatus(name) {
      if (!isEnabled[name]) return 'off';
      if (outcomes[name] === 'failed') return 'failed';
      if (name !== stage) return null;
      return outcomes[name] === 'started' ? 'playing' : 'starting';
    },
    toggleCheck() {
      if (!stage) setOutcomes({});
      setStage(stage ? null : nextStage);
    },
  };
}
