import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileStatusPill } from '../../../components/directory/ProfileStatusPill';
import { AppText } from '../../../components/ui/AppText';
import { Avatar } from '../../../components/ui/Avatar';
import { PressableCard } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconLine } from '../../../components/ui/IconLine';
import { Pill } from '../../../components/ui/Pill';
import { Column, Row } from '../../../components/ui/Stack';
import { useReferenceLabel } from '../../../hooks/useReferenceData';
import type { ProfileReview, QueuedProfile } from '../../../hooks/useVerification';
import { formatDate } from '../../../utils/formatDate';
import { formatLocation } from '../../../utils/formatLocation';

interface ProfileSummaryProps {
  profile: QueuedProfile | ProfileReview;
  warnings?: string[];
  hasChevron?: boolean;
}

/** Who the profile belongs to and where it stands. It fills a card. */
export function ProfileSummary({
  profile,
  warnings = [],
  hasChevron,
}: ProfileSummaryProps): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const { displayName, status, submittedAt } = profile;
  return (
    <>
      <Row gap="md">
        <Avatar
          name={displayName}
          photoUrl={profile.thumbnailUrl}
          isVerified={status === 'verified'}
        />
        <Column fill>
          <AppText variant="subheading">{displayName}</AppText>
          <IconLine icon="ribbon-outline" text={profile.enrolmentNo} />
          <IconLine
            icon="location-outline"
            text={formatLocation(profile.city, getLabel('states', profile.state))}
          />
        </Column>
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </Row>
      <Row wrap>
        {status === 'pending' && submittedAt ? (
          <Pill
            tone="pending"
            icon="time-outline"
            label={t('verification.submittedOn', { date: formatDate(submittedAt) })}
          />
        ) : (
          <ProfileStatusPill status={status} />
        )}
        {profile.certificate && <Pill icon="attach" label={t('verification.hasCertificate')} />}
        {warnings.map((warning) => (
          <Pill key={warning} tone="warning" icon="warning-outline" label={warning} />
        ))}
      </Row>
    </>
  );
}

function listWarnings(profile: QueuedProfile, t: TFunction): string[] {
  if (profile.status !== 'pending') return [];
  return [
    profile.isResubmission && t('verification.resubmitted'),
    profile.hasDuplicate && t('verification.commonReasons.duplicate.label'),
    profile.conflictingYear !== null && t('verification.commonReasons.years.label'),
    Boolean(profile.conflictingBarCouncil) && t('verification.commonReasons.councils.label'),
  ].filter((warning) => warning !== false);
}

export function QueuedProfileCard({
  profile,
  onPress,
}: {
  profile: QueuedProfile;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const warnings = listWarnings(profile, t);
  return (
    <PressableCard
      label={[profile.displayName, profile.enrolmentNo, profile.city, ...warnings].join(', ')}
      onPress={onPress}
    >
      <ProfileSummary profile={profile} warnings={warnings} hasChevron />
    </PressableCard>
  );
}
