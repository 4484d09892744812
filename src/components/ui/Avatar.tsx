import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIGHT_THEME, RADII } from '../../constants/theme';
import { createThemedStyles } from '../../hooks/useTheme';
import { getAvatarColors, getInitials } from '../../utils/avatar';
import { ApiImage } from './ApiImage';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface AvatarProps {
  name: string;
  /** Relative to the API's address. The initials show until it loads. */
  photoUrl?: string | null;
  size?: number;
  isVerified?: boolean;
}

export function Avatar({
  name,
  photoUrl,
  size = 56,
  isVerified = false,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  const { text, tint } = getAvatarColors(name);
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: tint }]}>
      <AppText
        variant="heading"
        allowFontScaling={false}
        style={{ color: text, fontSize: size * 0.34, lineHeight: size * 0.55 }}
      >
        {getInitials(name)}
      </AppText>
      {photoUrl ? <ApiImage url={photoUrl} style={[StyleSheet.absoluteFill, shape]} /> : null}
      {isVerified && (
        <View style={styles.check}>
          <Icon name="checkmark-sharp" size={13} color={LIGHT_THEME.colors.onPrimary} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center' },
  check: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 23,
    height: 23,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: LIGHT_THEME.colors.success,
  },
}));
