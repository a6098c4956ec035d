import { startOfDay } from 'date-fns/startOfDay';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useApp } from '@/hooks/use-app';
import { MINUTE_MS } from '@/lib/time';

/** The start of the local day. Updated on focus, on a return to the foreground and each minute. */
export function useTodayMs(): number {
  const { clock, appLifecycle } = useApp().services;
  const readTodayMs = useCallback(() => startOfDay(clock.getWallTimeMs()).getTime(), [clock]);
  const [todayMs, setTodayMs] = useState(readTodayMs);
  useFocusEffect(
    useCallback(() => {
      const updateToday = (): void => setTodayMs(readTodayMs());
      updateToday();
      const interval = setInterval(updateToday, MINUTE_MS);
      const unsubscribe = appLifecycle.subscribe(updateToday);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    }, [appLifecycle, readTodayMs]),
  );
  return todayMs;
}
