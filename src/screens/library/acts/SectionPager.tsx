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
import type { ActOutline } from '../../../services/acts/types';

const DIRECTIONS = {
  previous: { step: -1, icon: 'chevron-back', flexDirection: 'row' },
  next: { step: 1, icon: 'chevron-forward', flexDirection: 'row-reverse' },
} as const;

interface NeighbourProps {
  outline: ActOutline;
  sectionIndex: number;
  onOpenSection: (sectionId: string) => void;
}

function NeighbourButton({
  direction,
  outline,
  sectionIndex,
  onOpenSection,
}: NeighbourProps & { direction: keyof typeof DIRECTIONS }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { step, icon, flexDirection } = DIRECTIONS[direction];
  const section = outline.sections[sectionIndex + step];
  if (!section) return <View style={styles.neighbour} />;

  const name = t(`acts.unit.${outline.act.unitName}`, { number: section.number });
  return (
    <Touchable
      label={t(`acts.${direction}`, { name })}
      onPress={() => onOpenSection(section.id)}
      style={[styles.button, styles.neighbour, { flexDirection }]}
    >
      <Icon name={icon} size={18} color={colors.primary} />
      <AppText variant="label" color="primary" isCentered maxFontSizeMultiplier={1.4}>
        {name}
      </AppText>
    </Touchable>
  );
}

export function SectionPager({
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
}));
