import { useRef, type Ref } from 'react';
import { useWindowDimensions, type FlatList, type View } from 'react-native';

/** A row that starts within this fraction of the window shows a few lines above the footer. */
const MAX_TOP_FRACTION = 2 / 3;

interface TargetScroll<Item> {
  listRef: Ref<FlatList<Item>>;
  /** Props for a View around the target row. */
  targetProps: { ref: Ref<View>; onLayout: () => void };
}

/** Scrolls a list once, by the least distance that shows the first lines of its target row. */
export function useTargetScroll<Item>(): TargetScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const targetRef = useRef<View>(null);
  const hasMeasuredRef = useRef(false);
  const maxTop = useWindowDimensions().height * MAX_TOP_FRACTION;

  function revealTarget(): void {
    if (hasMeasuredRef.current) return;
    hasMeasuredRef.current = true;
    targetRef.current?.measureInWindow((_left, top) => {
      if (top > maxTop) listRef.current?.scrollToOffset({ offset: top - maxTop, animated: false });
    });
  }

  return { listRef, targetProps: { ref: targetRef, onLayout: revealTarget } };
}
