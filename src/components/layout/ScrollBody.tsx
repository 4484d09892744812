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

import { HEADER_GRADIENT, MIN_TOUCH_SIZE, SPACING } from '../../constants/theme';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { useScrollEndPadding, useTopInset } from '../../hooks/useInsets';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { BackButton } from './BackButton';
import { HERO_OVERLAP } from './GradientHeader';

export interface ScrollBodyHandle {
  scrollToOffset: (offset: number) => void;
}

interface ScrollBodyProps {
  /** A GradientHeader with `isHero`, which scrolls with the content. */
  hero?: ReactNode;
  /** Shown with a Back button once the hero has scrolled away. */
  compactTitle?: string;
  onRefresh?: () => Promise<unknown>;
  /** The height to keep in view under the focused field. The default shows its error or hint. */
  fieldClearance?: number;
  ref?: Ref<ScrollBodyHandle>;
  children: ReactNode;
}

function CompactHeader({ title }: { title: string }): ReactElement {
  return (
    <Row style={styles.compactHeader}>
      <BackButton variant="onHeader" />
      <AppText variant="heading" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </Row>
  );
}

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollBody({
  hero,
  compactTitle,
  onRefresh,
  fieldClearance,
  ref,
  children,
}: ScrollBodyProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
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
    const offset = event.nativeEvent.contentOffset.y;
    setIsScrolled(offset > SPACING.md);
    setIsHeroHidden(offset > SPACING.md + MIN_TOUCH_SIZE);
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
      {hero && isScrolled ? (
        <View style={[styles.statusBarCover, { paddingTop: topInset }]}>
          {compactTitle && isHeroHidden ? <CompactHeader title={compactTitle} /> : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  compactHeader: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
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
