import { type AudioMode, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { logFailure } from '@/services/log-failure';
import type { AudioCues, CueEvent } from '@/services/types';

import { createClipPlayer } from './clip-player';
import { createLoopGroup } from './loop-group';
import { BEAT_SOURCES, BREATH_SOURCE, SILENCE_SOURCE, TONE_SOURCES } from './sources';
import { createSpeaker } from './speaker';
import { getPlaybackRate } from './track-timing';

/**
 * App Review may object to the silent loop (guideline 2.5.4). Without it, iOS suspends a locked
 * app whose beat is paused, and reminders arrive as notifications.
 */
const IS_SILENT_LOOP_ENABLED_ON_IOS = true;

const LOCK_SCREEN_TITLE = 'Systole session in progress';

// Every field is set, because the native module resets an omitted one to its default.
const AUDIO_MODE: AudioMode = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Under doNotMix, a loss of audio focus pauses every player.
  interruptionMode: 'mixWithOthers',
  shouldRouteThroughEarpiece: false,
  allowsRecording: false,
  allowsBackgroundRecording: false,
};

export function createAudioCues(): AudioCues {
  const loops = createLoopGroup();
  const tickPlayer = createClipPlayer();
  const cueListeners = new Set<(event: CueEvent) => void>();
  const publishCue = (event: CueEvent): void => cueListeners.forEach((listener) => listener(event));
  const tonePlayer = createClipPlayer((outcome) => publishCue({ cue: 'tone', outcome }));
  const speaker = createSpeaker(tonePlayer.waitUntilIdle, (outcome) =>
    publishCue({ cue: 'speech', outcome }),
  );

  return {
    prepare() {
      setAudioModeAsync(AUDIO_MODE).catch((error: unknown) =>
        logFailure('Setting the audio mode', error),
      );
      speaker.prepare();
    },
    tick: (sound) => tickPlayer.play(BEAT_SOURCES[sound].single),
    reminder: (tone) => tonePlayer.play(TONE_SOURCES[tone]),
    speak: (text) => speaker.replaceUtterance(text),
    stopSpeech: () => speaker.replaceUtterance(null),
    startMetronome({ sound, bpm, breathPattern }) {
      const { continuous, thirtyToTwo } = BEAT_SOURCES[sound];
      loops.start('beat', {
        source: breathPattern === 'thirty_to_two' ? thirtyToTwo : continuous,
        initialRate: getPlaybackRate(bpm),
      });
      // A running breath loop continues, or a restart could cue two breaths within 6 s.
      if (breathPattern !== 'every_six_seconds') loops.stop('breath');
      else if (!loops.get('breath')) loops.start('breath', { source: BREATH_SOURCE });
    },
    setMetronomeRate: (bpm) => loops.get('beat')?.setRate(getPlaybackRate(bpm)),
    stopMetronome: () => loops.stop('beat', 'breath'),
    startBackgroundPlayback() {
      if (loops.get('silence') !== undefined) return;
      if (Platform.OS === 'ios' && !IS_SILENT_LOOP_ENABLED_ON_IOS) return;
      // Android ends background audio after about 3 minutes unless a player has the lock screen's
      // controls. The silent loop has them, so that their pause button cannot stop the beat.
      loops.start('silence', { source: SILENCE_SOURCE, lockScreenTitle: LOCK_SCREEN_TITLE });
    },
    repairPlayback: loops.repair,
    stop() {
      speaker.replaceUtterance(null);
      tickPlayer.stop();
      tonePlayer.stop();
      loops.stop('beat', 'breath', 'silence');
    },
    subscribe: loops.subscribe,
    subscribeToCues(listener) {
      cueListeners.add(listener);
      return () => void cueListeners.delete(listener);
    },
  };
}
