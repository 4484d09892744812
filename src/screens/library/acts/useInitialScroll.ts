import { useRef, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const SCREEN_ROW_COUNT = 10;
const MAX_INITIAL_ROW_COUNT = 150;

type ScrollProps<Item> = Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'onContentSizeChange' | 'onScrollToIndexFailed'
> & { ref?: Ref<FlatList<Item>> };

/** Returns list props that open it at row `index`. `initialScrollIndex` needs fixed row heights. */
export function useInitialScroll<Item>(index: number): ScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const isPendingRef = useRef(true);
  if (index < 0) return {};

  function scrollToRow(): void {
    if (!isPendingRef.current) return;
    isPendingRef.current = false;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.3, animated: false });
  }

  return {
    ref: listRef,
    initialNumToRender: Math.min(index + SCREEN_ROW_COUNT, MAX_INITIAL_ROW_COUNT),
    // The rows report their layouts after the content does.
    onContentSizeChange: () => requestAnimationFrame(scrollToRow),
    // Scrolling to the last measured row renders more rows, which changes the content size again.
    onScrollToIndexFailed: ({ averageItemLength }): void => {
      isPendingRef.current = true;
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
    },
  };
}
