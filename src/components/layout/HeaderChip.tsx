import type { ReactElement } from 'react';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

interface HeaderChipProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** A small labelled button on a GradientHeader. */
export function HeaderChip({ icon, label, onPress }: HeaderChipProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress}>
      <Row gap="xs" style={useStyles().chip}>
        <Icon name={icon} size={15} color={colors.onHeader} />
        <AppText variant="label" color="onHeader" maxFontSizeMultiplier={1.3}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.field,
    backgroundColor: colors.headerControl,
  },
}));
