import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING, type ColorPair, type Theme } from '../../constants/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'text' | 'danger' | 'dangerTonal' | 'successTonal';

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** Disables the button while offline. A primary button then says why. */
  needsConnection?: boolean;
  isCompact?: boolean;
  /** Grows to share the width of a Row. */
  fill?: boolean;
  /** Replaces `label` for screen readers when the visible text needs its context. */
  accessibilityLabel?: string;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors({ colors, tones }: Theme, variant: ButtonVariant): ColorPair {
  return {
    primary: { text: colors.onPrimary, tint: colors.primary },
    tonal: tones.primary,
    text: { text: colors.primary, tint: 'transparent' },
    danger: { text: colors.onError, tint: colors.error },
    dangerTonal: tones.error,
    successTonal: tones.success,
  }[variant];
}

export function Button({
  variant = 'primary',
  isLoading = false,
  ...props
}: ButtonProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  // On a narrow phone, compact buttons keep a footer to one row above the keyboard.
  const isCompact = useIsNarrowScreen() || (props.isCompact ?? variant === 'text');
  const isBlocked = !useIsOnline() && Boolean(props.needsConnection);
  const showsOfflineLabel = isBlocked && variant === 'primary';
  const { text, tint } = showsOfflineLabel ? theme.tones.neutral : getButtonColors(theme, variant);
  const label = showsOfflineLabel ? t('common.offline') : props.label;
  const icon = showsOfflineLabel ? 'cloud-offline-outline' : props.icon;

  return (
    <Touchable
      label={props.accessibilityLabel ?? label}
      accessibilityHint={props.accessibilityHint}
      aria-busy={isLoading}
      disabled={props.disabled || isLoading || isBlocked}
      onPress={() => void props.onPress()}
      style={[
        styles.button,
        !isCompact && styles.regular,
        props.fill && styles.fill,
        (showsOfflineLabel || isLoading) && styles.undimmed,
        { backgroundColor: tint },
        props.style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={text} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <AppText variant={isCompact ? 'label' : 'subheading'} isCentered style={{ color: text }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    borderRadius: RADII.button,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  regular: { minHeight: 52, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  undimmed: { opacity: 1 },
  fill: { flexGrow: 1, flexShrink: 1 },
});
