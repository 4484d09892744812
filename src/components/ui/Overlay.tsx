import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { changeOverlayCount, dismissSnackbar } from '../../stores/feedbackStore';

const TRANSITION_MS = 180;

interface OverlayProps {
  label: string;
  position: 'center' | 'flex-end';
  /** Hides the overlay from screen readers while another one is above it. */
  isCovered?: boolean;
  onClose: () => void;
  panelStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The backdrop and panel of a sheet or dialog. A tap outside or Android's back button closes it. */
export function Overlay({
  label,
  position,
  isCovered = false,
  onClose,
  panelStyle,
  children,
}: OverlayProps): ReactElement {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [SPACING.xxxl, 0] });

  useAnnouncement(label);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    dismissSnackbar();
    changeOverlayCount(1);
    Animated.timing(progress, {
      toValue: 1,
      duration: TRANSITION_MS,
      useNativeDriver: true,
    }).start();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return (): void => {
      subscription.remove();
      changeOverlayCount(-1);
    };
  }, [progress]);

  return (
    <Portal>
      <Animated.View
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={[
          StyleSheet.absoluteFill,
          { justifyContent: position, paddingTop: top + SPACING.lg, opacity: progress },
          position === 'center' && { paddingBottom: bottom },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={label}
          style={[
            { flexShrink: 1, backgroundColor: colors.surface, transform: [{ translateY }] },
            panelStyle,
          ]}
        >
          {children}
        </Animated.View>
      </Animated.View>
    </Portal>
  );
}
