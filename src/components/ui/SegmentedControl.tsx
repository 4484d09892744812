import type { ReactElement } from 'react';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { getServices } from '../../services/registry';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Id extends string> {
  label: string;
  options: readonly { id: Id; label: string; icon?: IconName }[];
  value: Id;
  onChange: (id: Id) => void;
}

/** One choice among two to four options. */
export function SegmentedControl<Id extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Id>): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  function selectOption(id: Id): void {
    getServices().playHaptic('selection');
    onChange(id);
  }

  return (
    <Row wrap gap="xs" role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.id === value;
        const colorName = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.id}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => selectOption(option.id)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={colors[colorName]} />}
            <AppText variant="label" color={colorName} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { padding: SPACING.xs, borderRadius: RADII.button, backgroundColor: colors.inset },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button - SPACING.xs,
  },
  selected: { backgroundColor: colors.primary },
}));
