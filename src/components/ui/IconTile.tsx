import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon?: IconName;
  /** A few characters in place of the icon, such as a year or a file type. */
  text?: string;
  tone?: Tone;
}

export function IconTile({ icon, text, tone = 'primary' }: IconTileProps): ReactElement {
  const toneColors = useTheme().tones[tone];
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
