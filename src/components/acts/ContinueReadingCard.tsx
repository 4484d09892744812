import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingPosition } from '../../stores/readingStore';
import { formatSectionTitle } from '../../utils/sectionLinks';
import { AppText } from '../ui/AppText';
import { PressableCard } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Column } from '../ui/Stack';

interface ContinueReadingCardProps {
  position: ReadingPosition;
  caption: string;
}

export function ContinueReadingCard({ position, caption }: ContinueReadingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { actId, actTitle, sectionId, number } = position;
  const title = formatSectionTitle(position.unitName, number, position.heading);
  return (
    <PressableCard
      label={`${t('acts.continueReading')}: ${title}`}
      onPress={() => navigation.navigate('SectionReader', { actId, actTitle, sectionId })}
    >
      <Column>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        <AppText variant="subheading" numberOfLines={2}>
          {title}
        </AppText>
      </Column>
      <ProgressBar color="accent" fraction={position.fraction} label={t('acts.readingProgress')} />
    </PressableCard>
  );
}
