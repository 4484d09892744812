import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { HEADER_GRADIENT, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useTopInset } from '../../hooks/useInsets';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { createThemedStyles } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Stack';
import { BackButton } from './BackButton';
import { ScreenStatusBar } from './ScreenStatusBar';

/** How far the first card of a ScrollBody overlaps its `hero` header. */
export const HERO_OVERLAP = 36;

interface GradientHeaderProps {
  title?: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** IconButtons of the `onHeader` variant. */
  actions?: ReactNode;
  /** Leaves room for the overlapping card, when used as a ScrollBody's `hero`. */
  isHero?: boolean;
  children?: ReactNode;
}

export function GradientHeader({
  title,
  subtitle,
  hasBackButton,
  actions,
  isHero,
  children,
}: GradientHeaderProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const padding = {
    paddingTop: useTopInset() + SPACING.md,
    paddingBottom: SPACING.xl + (isHero ? HERO_OVERLAP : 0),
  };
  return (
    <LinearGradient
      colors={HEADER_GRADIENT}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.header, padding]}
    >
      <ScreenStatusBar hasDarkHeader />
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      {title || hasBackButton ? (
        <Row style={styles.titleRow}>
          {hasBackButton && <BackButton variant="onHeader" />}
          <Column fill>
            {title ? (
              <AppText
                role="heading"
                variant={hasBackButton || isNarrow ? 'title' : 'display'}
                color="onHeader"
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
            ) : null}
            {subtitle && !isNarrow ? (
              <AppText variant="caption" color="onHeaderSecondary" maxFontSizeMultiplier={1.3}>
                {subtitle}
              </AppText>
            ) : null}
          </Column>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
      ) : null}
      {children}
    </LinearGradient>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
    overflow: 'hidden',
  },
  titleRow: { minHeight: MIN_TOUCH_SIZE },
  actions: { gap: 0 },
  circle: { position: 'absolute', borderRadius: RADII.pill, backgroundColor: colors.headerCircle },
  upperCircle: { top: -70, right: -70, width: 220, height: 220 },
  lowerCircle: { bottom: -60, left: -50, width: 130, height: 130 },
}));
