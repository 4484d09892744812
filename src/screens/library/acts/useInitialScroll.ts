import { useRef, type Ref } from 'react';
import type { FlatList, FlatListProps } from 'react-native';

const SCREEN_ROW_COUNT = 10;
const MAX_INITIAL_ROW_COUNT = 150;
/** Leaves the preceding row in view. */
const TOP_OFFSET = 120;
const MAX_ATTEMPT_COUNT = 20;
const RETRY_DELAY_MS = 100;

type ScrollProps<Item> = Pick<
  FlatListProps<Item>,
  'initialNumToRender' | 'onContentSizeChange' | 'onScrollToIndexFailed'
> & { ref?: Ref<FlatList<Item>> };

/** Returns list props that open it at row `index`. `initialScrollIndex` needs fixed row heights. */
export function useInitialScroll<Item>(index: number): ScrollProps<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const attemptCountRef = useRef(0);
  if (index < 0) return {};

  function scrollToRow(): void {
    attemptCountRef.current += 1;
    listRef.current?.scrollToIndex({ index, viewOffset: TOP_OFFSET, animated: false });
  }

  return {
    ref: listRef,
    initialNumToRender: Math.min(index + SCREEN_ROW_COUNT, MAX_INITIAL_ROW_COUNT),
    onContentSizeChange: (): void => {
      if (attemptCountRef.current === 0) scrollToRow();
    },
    // The row has no layout yet. Scrolling towards it makes the list render and measure more rows.
    onScrollToIndexFailed: ({ averageItemLength }): void => {
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      if (attemptCountRef.current < MAX_ATTEMPT_COUNT) setTimeout(scrollToRow, RETRY_DELAY_MS);
    },
  };
}
