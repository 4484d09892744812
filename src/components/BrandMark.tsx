import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII } from '../constants/theme';
import { createThemedStyles } from '../hooks/useTheme';
import { AppText } from './ui/AppText';

/** The app's mark: the first syllable of its name. */
export function BrandMark(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="display" color="onAccent" allowFontScaling={false} style={styles.letter}>
        पै
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    width: 56,
    height: 56,
    alignItems: 'center',
    borderRadius: RADII.button,
    backgroundColor: colors.accent,
  },
  letter: { marginTop: 8, fontSize: 32, lineHeight: 48 },
}));
