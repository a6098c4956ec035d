import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

/** The first visible row, and how far it is scrolled past the top of the list. */
interface ScrollPosition {
  index: number;
  viewOffset: number;
}

/**
 * A FlashList that keeps its scroll position while its screen has `display: none`. FlashList would
 * cache a height of 0 for each row and lose its offset, so it is unmounted for that time.
 */
export function PositionKeepingList<Item>(
  props: Omit<FlashListProps<Item>, 'onScroll' | 'onCommitLayoutEffect' | 'onLoad'>,
): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const positionRef = useRef<ScrollPosition | null>(null);
  /** False from the time the screen is hidden until the position is restored. */
  const isRecordingRef = useRef(false);
  const [isHidden, setHidden] = useState(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const hasNoHeight = nativeEvent.layout.height === 0;
    if (hasNoHeight) isRecordingRef.current = false;
    setHidden(hasNoHeight);
  }

  function recordPosition(): void {
    const list = listRef.current;
    if (!isRecordingRef.current || !list?.getWindowSize().height) return;
    const index = list.getFirstVisibleIndex();
    const rowTop = list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0);
    positionRef.current = { index, viewOffset: list.getAbsoluteLastScrollOffset() - rowTop };
  }

  async function restorePosition(): Promise<void> {
    const position = positionRef.current;
    if (position) await listRef.current?.scrollToIndex({ ...position, animated: false });
    isRecordingRef.current = true;
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {!isHidden && (
        <FlashList
          {...props}
          ref={listRef}
          onScroll={recordPosition}
          // Measuring the rows after a scroll can change which one is first.
          onCommitLayoutEffect={recordPosition}
          onLoad={restorePosition}
        />
      )}
    </View>
  );
}
