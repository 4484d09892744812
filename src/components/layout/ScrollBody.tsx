import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { HEADER_GRADIENT, SPACING } from '../../constants/theme';
import { useScrollEndPadding, useTopInset } from '../../hooks/useInsets';
import { useIsKeyboardOpen } from '../../hooks/useIsKeyboardOpen';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useHasOverlay } from '../../stores/feedbackStore';
import { HERO_OVERLAP } from './GradientHeader';

const FIELD_CAPTION_HEIGHT = 40;

export interface ScrollBodyHandle {
  scrollToOffset: (offset: number) => void;
}

interface ScrollBodyProps {
  /** A GradientHeader with `isHero`, which scrolls with the content. */
  hero?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** The height to keep in view under the focused field. The default shows its error or hint. */
  fieldClearance?: number;
  ref?: Ref<ScrollBodyHandle>;
  children: ReactNode;
}

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({
  hero,
  onRefresh,
  fieldClearance = FIELD_CAPTION_HEIGHT,
  ref,
  children,
}: ScrollBodyProps): ReactElement {
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [focusCount, setFocusCount] = useState(0);
  const isFocused = useIsFocused();
  const hasOverlay = useHasOverlay();
  const isEditing = useIsKeyboardOpen() && isFocused && !hasOverlay;
  const topInset = useTopInset();
  const paddingBottom = useScrollEndPadding();

  useImperativeHandle(ref, () => ({
    scrollToOffset: (offset): void => scrollRef.current?.scrollTo({ y: offset }),
  }));

  // The keyboard shrinks the viewport, which can leave the focused field below its lower edge.
  useEffect(() => {
    if (!isEditing) return;
    viewportRef.current?.measureInWindow((_viewportLeft, viewportTop) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, top, _width, height) => {
        const overflow = top + height + fieldClearance - (viewportTop + viewportHeight);
        // A field that is taller than the viewport keeps its label and first line in view.
        const distance = Math.min(overflow, top - viewportTop - SPACING.md);
        if (distance > 0) scrollRef.current?.scrollTo({ y: scrollOffset.current + distance });
      });
    });
  }, [isEditing, focusCount, viewportHeight, fieldClearance]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffset.current = nativeEvent.contentOffset.y;
    setIsScrolled(nativeEvent.contentOffset.y > SPACING.md);
  }

  return (
    <View
      ref={viewportRef}
      style={styles.viewport}
      onFocus={() => setFocusCount((count) => count + 1)}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        // On iOS, a bounce uncovers the light background behind the hero's light status bar.
        bounces={!hero || Boolean(onRefresh)}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        refreshControl={useRefreshControl(onRefresh)}
      >
        {hero}
        <View style={[styles.content, Boolean(hero) && styles.overlapping, { paddingBottom }]}>
          {children}
        </View>
      </ScrollView>
      {hero && isScrolled ? <View style={[styles.statusBarCover, { height: topInset }]} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  overlapping: { marginTop: -HERO_OVERLAP, paddingTop: 0 },
  // Keeps the light status bar icons on a dark ground once the hero has scrolled away.
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: HEADER_GRADIENT[0],
  },
});
