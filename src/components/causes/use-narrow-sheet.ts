import { useLayout } from '@/hooks/use-layout';

/** True for a phone in landscape, where a sheet has only the column beside the timers. */
export function useIsSheetNarrow(): boolean {
  const { hasTwoColumns, size } = useLayout();
  return hasTwoColumns && size === 'tight';
}
