import { useRef, type Ref } from 'react';
import { useWindowDimensions, type FlatList, type View } from 'react-native';

/** A row that starts within this fraction of the window shows a few lines above the footer. */
const MAX_TOP_FRACTION = 2 / 3;

interface TargetScroll<Item> {
  listRef: Ref<FlatList<Item>>;
  /** For a direct child of the list's heading, which the scroll keeps in view. */
  noticesRef: Ref<View>;
  /** Props for a View around the target row. */
  targetProps: { ref: Ref<View>; onLayout: () => void };
}

/** Scrolls a list once, by the least distance that shows the first lines of its target row. */
export function useTargetScroll<Item>(): TargetScroll<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const targetRef = useRef<View>(null);
  const noticesRef = useRef<View>(null);
  const hasMeasuredRef = useRef(false);
  const maxTop = useWindowDimensions().height * MAX_TOP_FRACTION;

  function scrollToOffset(offset: number): void {
    if (offset > 0) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  function revealTarget(): void {
    if (hasMeasuredRef.current) return;
    hasMeasuredRef.current = true;
    targetRef.current?.measureInWindow((_left, top) => {
      const offset = top - maxTop;
      if (!noticesRef.current) return scrollToOffset(offset);
      noticesRef.current.measure((_x, noticesOffset) =>
        scrollToOffset(Math.min(offset, noticesOffset)),
      );
    });
  }

  return { listRef, noticesRef, targetProps: { ref: targetRef, onLayout: revealTarget } };
}
