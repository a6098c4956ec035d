import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TWO_COLUMN_MIN_WIDTH = 680;
const COMPACT_MIN_HEIGHT = 630;
const REGULAR_MIN_WIDTH = 390;
const REGULAR_MIN_HEIGHT = 750;
const LARGE_MIN_HEIGHT = 640;

/** For example, `tight` is 360×592 and any phone in landscape, `compact` 375×667, `regular` 390×844. */
export type LayoutSize = 'tight' | 'compact' | 'regular' | 'large';

export function useLayout(): { hasTwoColumns: boolean; size: LayoutSize } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const safeHeight = height - top - bottom;
  if (width > height || width >= TWO_COLUMN_MIN_WIDTH) {
    return { hasTwoColumns: true, size: safeHeight >= LARGE_MIN_HEIGHT ? 'large' : 'tight' };
  }
  if (safeHeight < COMPACT_MIN_HEIGHT) return { hasTwoColumns: false, size: 'tight' };
  const isRegular = width >= REGULAR_MIN_WIDTH && safeHeight >= REGULAR_MIN_HEIGHT;
  return { hasTwoColumns: false, size: isRegular ? 'regular' : 'compact' };
}
