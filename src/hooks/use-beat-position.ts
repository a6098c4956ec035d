import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { MINUTE_MS } from '@/lib/time';

import { useApp } from './use-app';

/**
 * Counts beat intervals on the UI thread, at `bpm`, or stays still if that is null. Each playback
 * status event corrects its phase. It runs without those events too, so the cue survives lost audio.
 */
export function useBeatPosition(bpm: number | null, slotCount: number): SharedValue<number> {
  const { audioCues, appLifecycle } = useApp().services;
  const position = useSharedValue(0);

  useEffect(() => {
    if (bpm === null) return;
    const duration = (slotCount * MINUTE_MS) / bpm;
    const runFrom = (start: number): void => {
      position.set(start);
      position.set(
        withRepeat(withTiming(start + slotCount, { duration, easing: Easing.linear }), -1),
      );
    };
    runFrom(0);
    const unsubscribe = audioCues.subscribe(({ beatPosition }) => {
      if (beatPosition !== null && appLifecycle.isActive()) runFrom(beatPosition);
    });
    return () => {
      unsubscribe();
      cancelAnimation(position);
    };
  }, [appLifecycle, audioCues, bpm, position, slotCount]);

  return position;
}
