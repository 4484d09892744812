import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Profile } from '../../hooks/useOwnProfile';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import type { ContactRequest } from '../../hooks/useRequests';
import { STATUS_APPEARANCE } from '../requests/statusPills';
import { AppText } from '../ui/AppText';
import { Avatar } from '../ui/Avatar';
import { Card, PressableCard } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconLine } from '../ui/IconLine';
import { Pill } from '../ui/Pill';
import { Column, Row } from '../ui/Stack';
import { PracticeAreaPills } from './PracticeAreaPills';

const SHOWN_AREA_COUNT = 2;

interface AdvocateCardProps {
  advocate: Pick<
    Profile,
    | 'displayName'
    | 'status'
    | 'thumbnailUrl'
    | 'practiceAreas'
    | 'languages'
    | 'city'
    | 'yearsOfPractice'
  >;
  /** The areas that the person searched for. The card shows them first. */
  searchedAreas?: string[];
  /** The status of the person's unanswered or accepted request to this advocate. */
  requestStatus?: ContactRequest['status'];
  onPress?: () => void;
}

export function AdvocateCard({
  advocate,
  searchedAreas = [],
  requestStatus,
  onPress,
}: AdvocateCardProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const { displayName, yearsOfPractice } = advocate;
  const practiceAreas = [
    ...advocate.practiceAreas.filter((area) => searchedAreas.includes(area)),
    ...advocate.practiceAreas.filter((area) => !searchedAreas.includes(area)),
  ];
  const isVerified = advocate.status === 'verified';
  const years =
    yearsOfPractice !== null && t('directory.yearsOfPractice', { count: yearsOfPractice });
  const summary = [advocate.city, years].filter(Boolean).join(' · ');
  const requestPill = requestStatus && {
    label: t(`requests.history.${requestStatus}`),
    ...STATUS_APPEARANCE[requestStatus],
  };

  const content = (
    <>
      <Row gap="md">
        <Avatar name={displayName} photoUrl={advocate.thumbnailUrl} isVerified={isVerified} />
        <Column fill>
          <AppText variant="subheading" numberOfLines={2}>
            {displayName}
          </AppText>
          <IconLine icon="location-outline" text={summary} />
          <IconLine icon="language-outline" text={getLabel('languages', advocate.languages)} />
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} />}
      </Row>
      <PracticeAreaPills areaIds={practiceAreas} maxCount={SHOWN_AREA_COUNT} />
      {requestPill && (
        <Row>
          <Pill {...requestPill} />
        </Row>
      )}
    </>
  );
  if (!onPress) return <Card>{content}</Card>;

  const label = [
    displayName,
    isVerified && t('directory.verified'),
    summary,
    getLabel('practiceAreas', practiceAreas),
    requestPill?.label,
  ];
  return (
    <PressableCard label={label.filter(Boolean).join(', ')} onPress={onPress}>
      {content}
    </PressableCard>
  );
}
