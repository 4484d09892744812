import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getServices } from '../../services/registry';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  ...props
}: ChipProps): ReactElement {
  const styles = useStyles();
  const colorName = isSelected ? 'onPrimary' : 'text';
  const iconColor = useTheme().colors[colorName];

  function handlePress(): void {
    getServices().playHaptic('selection');
    props.onPress();
  }

  return (
    <Touchable
      role={role}
      label={props.accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={props.disabled}
      onPress={handlePress}
      style={styles.target}
    >
      <Row style={[styles.chip, isSelected && styles.selected]}>
        {props.icon && <Icon name={props.icon} size={15} color={iconColor} />}
        <AppText variant="label" color={colorName}>
          {label}
        </AppText>
        {props.trailingIcon && <Icon name={props.trailingIcon} size={15} color={iconColor} />}
      </Row>
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from screen edge to screen edge. */
export function ChipBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { flexShrink: 1 },
  chip: {
    gap: 6,
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  bar: { flexGrow: 0, flexShrink: 0 },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
}));
