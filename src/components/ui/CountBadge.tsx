import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from './AppText';

interface CountBadgeProps {
  count: number;
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, style }: CountBadgeProps): ReactElement | null {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="tag" color="onAccent" isCentered maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    minWidth: 21,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
