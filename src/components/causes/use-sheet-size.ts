import { useLayout } from '@/hooks/use-layout';

/** True for a phone in landscape, where a sheet has only the column beside the timers. */
export function useIsSheetNarrow(): boolean {
  const { hasTwoColumns, size } = useLayout();
  return hasTwoColumns && size === 'tight';
}

/** True where a cause's or a situation's page has room for larger type and wider gaps. */
export function useIsSheetSpacious(): boolean {
  const { size } = useLayout();
  return size === 'regular' || size === 'large';
}
