import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TWO_COLUMN_MIN_WIDTH = 680;
const REGULAR_MIN_WIDTH = 390;
const REGULAR_MIN_HEIGHT = 750;
const LARGE_MIN_HEIGHT = 640;

export type LayoutSize = 'compact' | 'regular' | 'large';

export function useLayout(): { hasTwoColumns: boolean; size: LayoutSize } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  if (width >= TWO_COLUMN_MIN_WIDTH) {
    return { hasTwoColumns: true, size: safeHeight >= LARGE_MIN_HEIGHT ? 'large' : 'compact' };
  }
  const isRegular = width >= REGULAR_MIN_WIDTH && safeHeight >= REGULAR_MIN_HEIGHT;
  return { hasTwoColumns: false, size: isRegular ? 'regular' : 'compact' };
}
