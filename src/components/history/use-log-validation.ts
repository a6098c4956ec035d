import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useApp } from '@/hooks/use-app';
import type { HistoryItem } from '@/lib/report/history-rows';

/** A batch runs between two frames. A typical log takes about 1 ms when interpreted. */
const LOGS_PER_BATCH = 4;
const BATCH_INTERVAL_MS = 16;

/** Validates the logs of `items` after they are drawn, and only while the screen has the focus. */
export function useLogValidation(items: HistoryItem[] | null): void {
  const { validateNextLog } = useApp().historyStore.getState();
  useFocusEffect(
    useCallback(() => {
      if (!items) return;
      const interval = setInterval(() => {
        for (let count = 0; count < LOGS_PER_BATCH; count += 1) {
          if (!validateNextLog()) return clearInterval(interval);
        }
      }, BATCH_INTERVAL_MS);
      return () => clearInterval(interval);
    }, [items, validateNextLog]),
  );
}
