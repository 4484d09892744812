import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon?: IconName;
  /** A few characters in place of the icon, such as a year or a file type. */
  text?: string;
  tone?: Tone;
}

/** An `icon` is decoration, so its tile is omitted when large text needs the width. */
export function IconTile({ icon, text, tone = 'primary' }: IconTileProps): ReactElement | null {
  const toneColors = useTheme().tones[tone];
  if (useHasLargeText() && icon) return null;
  return (
    <View style={[styles.tile, { backgroundColor: toneColors.tint }]}>
      {icon ? (
        <Icon name={icon} color={toneColors.text} />
      ) : (
        <AppText
          variant="heading"
          maxFontSizeMultiplier={1.3}
          style={[styles.text, { color: toneColors.text }]}
        >
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 46,
    height: 46,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { fontSize: 12 },
});
