import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Footer } from '../../../components/layout/Screen';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Stack';
import { Touchable } from '../../../components/ui/Touchable';
import { RADII, SPACING } from '../../../constants/theme';
import { createThemedStyles, useTheme } from '../../../hooks/useTheme';

const DIRECTIONS = {
  previous: { step: -1, icon: 'chevron-back', flexDirection: 'row' },
  next: { step: 1, icon: 'chevron-forward', flexDirection: 'row-reverse' },
} as const;

interface NeighbourProps {
  /** The index of the open section or schedule. */
  index: number;
  /** Returns undefined past either end. */
  getName: (index: number) => string | undefined;
  onOpen: (index: number) => void;
}

function NeighbourButton({
  direction,
  index,
  getName,
  onOpen,
}: NeighbourProps & { direction: keyof typeof DIRECTIONS }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { step, icon, flexDirection } = DIRECTIONS[direction];
  const name = getName(index + step);
  if (!name) return <View style={styles.neighbour} />;

  return (
    <Touchable
      label={t(`acts.${direction}`, { name })}
      isRepeatable
      onPress={() => onOpen(index + step)}
      style={[styles.button, styles.neighbour, { flexDirection }]}
    >
      <Icon name={icon} size={18} color={colors.primary} />
      <AppText
        variant="label"
        color="primary"
        isCentered
        numberOfLines={2}
        style={styles.name}
        maxFontSizeMultiplier={1.4}
      >
        {name}
      </AppText>
    </Touchable>
  );
}

export function ReaderPager({
  onOpenContents,
  ...props
}: NeighbourProps & { onOpenContents: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Footer>
      <Row>
        <NeighbourButton direction="previous" {...props} />
        <Touchable label={t('acts.contents')} onPress={onOpenContents} style={styles.button}>
          <Icon name="list-outline" color={colors.primary} />
        </Touchable>
        <NeighbourButton direction="next" {...props} />
      </Row>
    </Footer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    gap: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.primaryTint,
  },
  neighbour: { flex: 1, paddingHorizontal: SPACING.xs },
  name: { flexShrink: 1 },
}));
