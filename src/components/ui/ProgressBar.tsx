import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADII, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  color?: ColorName;
  height?: number;
}

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
  height = 6,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  const shape = { height, borderRadius: RADII.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, { backgroundColor: colors.inset }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
