import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { SPACING } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap, fill = false, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[gap && { gap: SPACING[gap] }, fill && { flex: 1 }, style]} />;
}

/** Lays out its children side by side, centred vertically, or with `isStacked` one below another. */
export function Row({
  wrap = false,
  isStacked = false,
  style,
  ...props
}: StackProps & { wrap?: boolean; isStacked?: boolean }): ReactElement {
  return (
    <Column
      gap="sm"
      {...props}
      style={[
        { flexDirection: 'row', alignItems: 'center' },
        wrap && { flexWrap: 'wrap' },
        style,
        isStacked && { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
      ]}
    />
  );
}
