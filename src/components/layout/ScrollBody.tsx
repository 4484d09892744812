import {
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
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import { HEADER_GRADIENT, SPACING } from '../../constants/theme';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { useScrollEndPadding, useTopInset } from '../../hooks/useInsets';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { HERO_OVERLAP } from './GradientHeader';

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
  fieldClearance,
  ref,
  children,
}: ScrollBodyProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const animated = !useReducedMotion();
  const topInset = useTopInset();
  const paddingBottom = useScrollEndPadding();

  useImperativeHandle(ref, () => ({
    scrollToOffset: (offset): void => scrollRef.current?.scrollTo({ y: offset, animated }),
  }));

  const { viewportProps, recordOffset } = useFocusedFieldScroll({
    fieldClearance,
    scrollTo: (position) => scrollRef.current?.scrollTo(position),
  });

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    recordOffset(event);
    setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.md);
  }

  return (
    <View {...viewportProps} style={styles.viewport}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        // On iOS, a bounce uncovers the light background behind the hero's light status bar.
        bounces={!hero || Boolean(onRefresh)}
        onScroll={handleScroll}
        scrollEventThrottle={32}
        refreshControl={useRefreshControl(onRefresh, hero ? topInset : 0)}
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
  // Keeps the light status bar icons on a dark background once the hero has scrolled away.
  statusBarCover: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: HEADER_GRADIENT[0],
  },
});
