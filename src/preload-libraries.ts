import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle } from 'react-native-reanimated';

/** With inline requires, the first read of a named import evaluates its module. */
const LIBRARY_READERS: (() => unknown)[] = [
  () => useAnimatedStyle,
  () => Gesture,
  () => BottomSheetScrollView,
  () => FlashList,
];
const PRELOAD_INTERVAL_MS = 50;

/**
 * Evaluates the large libraries that the Run tab does not need, so that no first tap waits for them.
 * Each has its own timer, so that a tap in the meantime waits for one at most.
 */
export function preloadLibraries(index = 0): void {
  const readLibrary = LIBRARY_READERS[index];
  if (!readLibrary) return;
  setTimeout(() => {
    readLibrary();
    preloadLibraries(index + 1);
  }, PRELOAD_INTERVAL_MS);
}
