import { useEffect } from 'react';
import { create } from 'zustand';

const useSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useSheetRegistration(): void {
  useEffect(() => {
    useSheetCount.setState((count) => count + 1);
    return () => useSheetCount.setState((count) => count - 1);
  }, []);
}

/** Android has no modal view, so the content under a sheet hides itself from the screen reader. */
export function useIsSheetOpen(): boolean {
  return useSheetCount((count) => count > 0);
}
