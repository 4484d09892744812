import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../../constants/theme';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Act, SectionEntry } from '../../services/acts/types';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';
import { SectionNoticePill } from './SectionNotice';

interface SectionRowProps {
  unitName: Act['unitName'];
  section: SectionEntry;
  onPress: () => void;
  /** Pills that follow the heading. */
  children?: ReactNode;
}

export function SectionRow({
  unitName,
  section,
  onPress,
  children,
}: SectionRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { number, heading, isRepealed, notice } = section;
  const labelParts = [
    t(`acts.unit.${unitName}`, { number }),
    heading,
    notice && t(`acts.notices.${notice.kind}`),
  ];
  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Row isStacked={hasLargeText} style={styles.row}>
        <AppText variant="label" color="primary" style={styles.number}>
          {number}
        </AppText>
        <Row fill={!hasLargeText} wrap>
          <AppText color={isRepealed ? 'textSecondary' : 'text'}>{heading}</AppText>
          <SectionNoticePill notice={notice} />
          {children}
        </Row>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    alignItems: 'flex-start',
    marginHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  number: { minWidth: 40, marginTop: 2 },
}));
