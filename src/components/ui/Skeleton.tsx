import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { RADII, SPACING } from '../../constants/theme';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column, Row } from './Stack';

const LINE_WIDTHS = ['65%', '90%', '45%'] as const;
const PULSE_MS = 700;

/** The placeholder for cards that are loading. */
export function Skeleton({ cardCount = 4 }: { cardCount?: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    const steps = [0.55, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: PULSE_MS, useNativeDriver: true }),
    );
    const pulse = Animated.loop(Animated.sequence(steps));
    pulse.start();
    return (): void => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column fill gap="sm">
              {LINE_WIDTHS.map((width) => (
                <View key={width} style={[styles.line, { width }]} />
              ))}
            </Column>
          </Row>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  tile: { width: 56, height: 56, borderRadius: RADII.button, backgroundColor: colors.inset },
  line: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.inset },
}));
