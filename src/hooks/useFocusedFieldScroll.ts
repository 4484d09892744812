import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type Ref } from 'react';
import {
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type View,
  type ViewProps,
} from 'react-native';

import { SPACING } from '../constants/theme';
import { useHasOverlay } from '../stores/feedbackStore';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useReducedMotion } from './useReducedMotion';

const FIELD_CAPTION_HEIGHT = 40;

interface FieldScrollOptions {
  scrollTo: (position: { y: number; animated: boolean }) => void;
  /** The height to keep in view under the focused field. The default shows its error or hint. */
  fieldClearance?: number;
  isInOverlay?: boolean;
}

interface FieldScroll {
  /** Props for a View that has the bounds of the scroll view and contains it. */
  viewportProps: Pick<ViewProps, 'onFocus' | 'onLayout'> & { ref: Ref<View> };
  /** The scroll view's `onScroll` handler. */
  recordOffset: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** The keyboard shrinks a scroll view. This scrolls the focused field back into it. */
export function useFocusedFieldScroll({
  scrollTo,
  fieldClearance = FIELD_CAPTION_HEIGHT,
  isInOverlay = false,
}: FieldScrollOptions): FieldScroll {
  const viewportRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [focusCount, setFocusCount] = useState(0);
  const animated = !useReducedMotion();
  const isScreenFocused = useIsFocused();
  const isCovered = useHasOverlay() && !isInOverlay;
  const isEditing = useIsKeyboardOpen() && isScreenFocused && !isCovered;

  const scrollBy = useEffectEvent((distance: number) =>
    scrollTo({ y: scrollOffset.current + distance, animated }),
  );

  useEffect(() => {
    if (!isEditing) return;
    viewportRef.current?.measureInWindow((_viewportLeft, viewportTop) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, top, _width, height) => {
        const overflow = top + height + fieldClearance - (viewportTop + viewportHeight);
        // A field that is taller than the viewport keeps its label and first line in view.
        const distance = Math.min(overflow, top - viewportTop - SPACING.md);
        if (distance > 0) scrollBy(distance);
      });
    });
  }, [isEditing, focusCount, viewportHeight, fieldClearance]);

  return {
    viewportProps: {
      ref: viewportRef,
      onFocus: () => setFocusCount((count) => count + 1),
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    },
    recordOffset({ nativeEvent }): void {
      scrollOffset.current = nativeEvent.contentOffset.y;
    },
  };
}
