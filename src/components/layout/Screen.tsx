import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';

import { SPACING } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useInsets';
import { createThemedStyles, useTheme } from '../../hooks/useTheme';
import { setFooterHeight } from '../../stores/feedbackStore';
import { Column } from '../ui/Stack';

interface ScreenProps {
  /** `surface` is for long reading. */
  background?: 'background' | 'surface';
  /** A header, a scrolling body, and optionally a Footer. */
  children: ReactNode;
}

export function Screen({ background = 'background', children }: ScreenProps): ReactElement {
  return (
    <Column fill style={{ backgroundColor: useTheme().colors[background] }}>
      {children}
    </Column>
  );
}

/** Keeps a screen's main action in view, above the keyboard and the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return (): void => setFooterHeight(0);
    }, [height]),
  );

  return (
    <Column
      gap="sm"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[useStyles().footer, { paddingBottom: useBottomInset() + SPACING.md }]}
    >
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
