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
  const isSection = 'sectionId' in position;
  const title = isSection
    ? formatSectionTitle(position.unitName, position.number, position.heading)
    : position.scheduleTitle;

  function openPosition(): void {
    const { actId, actTitle } = position;
    if (isSection)
      navigation.navigate('SectionReader', { actId, actTitle, sectionId: position.sectionId });
    else navigation.navigate('ScheduleReader', position);
  }

  return (
    <PressableCard label={`${t('acts.continueReading')}: ${title}`} onPress={openPosition}>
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
