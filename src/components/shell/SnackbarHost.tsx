import { useEffect, type ReactElement } from 'react';

import { DARK_THEME, RADII, SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useBottomInset } from '../../hooks/useInsets';
import { createThemedStyles } from '../../hooks/useTheme';
import { dismissSnackbar, useFeedbackStore } from '../../stores/feedbackStore';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;
/** Clears the tab bar. */
const BOTTOM_OFFSET = 88;

// The snackbar is dark in both themes.
const KIND_ICONS = {
  success: { name: 'checkmark-circle', color: DARK_THEME.colors.success },
  error: { name: 'alert-circle', color: DARK_THEME.colors.error },
} as const;

export function SnackbarHost(): ReactElement | null {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const snackbar = useFeedbackStore((feedback) => feedback.snackbar);
  const footerHeight = useFeedbackStore((feedback) => feedback.footerHeight);
  const bottom = Math.max(useBottomInset() + BOTTOM_OFFSET, footerHeight + SPACING.sm);

  useEffect(() => {
    if (!snackbar) return undefined;
    const needsAttention = snackbar.action || snackbar.kind === 'error';
    const timer = setTimeout(
      dismissSnackbar,
      needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return (): void => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  const { kind, text, action } = snackbar;

  function runAction(): void {
    dismissSnackbar();
    action?.onPress();
  }

  return (
    <Row
      role="status"
      isStacked={hasLargeText}
      style={[styles.snackbar, { bottom, pointerEvents: action ? 'auto' : 'none' }]}
    >
      <Row fill={!hasLargeText}>
        <Icon {...KIND_ICONS[kind]} />
        <AppText color="onHeader" style={styles.text}>
          {text}
        </AppText>
      </Row>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={!hasLargeText && styles.action}>
          <AppText variant="label" color="snackbarAction" isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.button,
    backgroundColor: colors.snackbar,
    boxShadow: shadows.floating,
  },
  text: { flex: 1, paddingVertical: SPACING.md },
  action: { maxWidth: '45%' },
}));
