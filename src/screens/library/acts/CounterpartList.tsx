import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { ListRow } from '../../../components/ui/ListRow';
import { Column, Row } from '../../../components/ui/Stack';
import { RADII, SPACING } from '../../../constants/theme';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { createThemedStyles } from '../../../hooks/useTheme';
import type { ActSection } from '../../../services/acts/types';
import { formatCitation } from '../../../utils/formatCitation';
import { useReaderNavigation } from './useReaderNavigation';

type Counterpart = ActSection['counterparts'][number];

function CounterpartRow({
  section,
  counterpart,
}: {
  section: ActSection;
  counterpart: Counterpart;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { openSection } = useReaderNavigation();
  const { actId, sectionId, provision, ownProvision, paragraphIndex } = counterpart;
  const partLabel = ownProvision
    ? `${t('acts.counterpartOfPart', { provision: ownProvision })}: `
    : '';

  if (!provision)
    return (
      <AppText style={styles.absence}>
        {partLabel + t('acts.noCounterpart', { act: counterpart.actTitle })}
      </AppText>
    );

  const citation = formatCitation(counterpart.actShortName, provision);
  if (!actId || !sectionId)
    return <ListRow title={citation} subtitle={partLabel + t('acts.notInLibrary')} />;

  const own = { actId: section.actId, sectionId: section.id };
  const other = { actId, sectionId, actTitle: counterpart.actTitle };
  const sides =
    counterpart.direction === 'new' ? { old: own, new: other } : { old: other, new: own };
  return (
    <Row isStacked={hasLargeText} style={hasLargeText && styles.stacked}>
      <Column fill={!hasLargeText}>
        <ListRow
          title={citation}
          subtitle={partLabel + (counterpart.heading ?? '')}
          onPress={() => openSection({ ...other, paragraphIndex, provision })}
        />
      </Column>
      <Button
        isCompact
        variant="tonal"
        label={t('acts.compare')}
        accessibilityLabel={t('acts.compareWith', { citation })}
        onPress={() => navigation.navigate('CompareSections', sides)}
      />
    </Row>
  );
}

interface CounterpartListProps {
  section: ActSection;
  direction: Counterpart['direction'];
}

export function CounterpartList({ section, direction }: CounterpartListProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const counterparts = section.counterparts.filter(
    (counterpart) => counterpart.direction === direction,
  );
  if (counterparts.length === 0) return null;
  return (
    <Column style={styles.frame}>
      <AppText role="heading" variant="tag" color="textSecondary">
        {t(`acts.counterparts.${direction}`)}
      </AppText>
      {counterparts.map((counterpart, index) => (
        <CounterpartRow key={index} section={section} counterpart={counterpart} />
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  stacked: { paddingBottom: SPACING.lg },
  absence: { paddingVertical: SPACING.md },
}));
