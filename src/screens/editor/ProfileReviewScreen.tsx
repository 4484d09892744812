import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticeCard } from '../../components/directory/PracticeCard';
import { PlaceholderScreen } from '../../components/layout/PlaceholderScreen';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TopBar } from '../../components/layout/TopBar';
import { Card } from '../../components/ui/Card';
import { FactRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { useAccount } from '../../hooks/useAuth';
import { useReferenceLabel } from '../../hooks/useReferenceData';
import { useProfileReview } from '../../hooks/useVerification';
import type { ScreenProps } from '../../navigation/types';
import { DecisionFooter } from './verification/DecisionFooter';
import { EnrolmentFacts } from './verification/EnrolmentFacts';
import { ProfileChanges } from './verification/ProfileChanges';
import { ProfileSummary } from './verification/QueuedProfileCard';

export function ProfileReviewScreen({
  navigation,
  route,
}: ScreenProps<'ProfileReview'>): ReactElement {
  const { t } = useTranslation();
  const getLabel = useReferenceLabel();
  const query = useProfileReview(route.params.accountId);
  const isOwnProfile = useAccount()?.id === route.params.accountId;
  if (!query.data) return <PlaceholderScreen title={t('verification.reviewTitle')} query={query} />;

  const review = query.data;
  const { conflictingYear, enrolmentYear, rejectionReason } = review;

  return (
    <Screen>
      <TopBar title={t('verification.reviewTitle')} />
      <ScrollBody onRefresh={query.refetch}>
        <Card>
          <ProfileSummary profile={review} />
        </Card>
        {isOwnProfile && <Notice message={t('verification.ownProfile')} />}
        {rejectionReason ? (
          <Notice tone="error" title={t('profile.rejectionTitle')} message={rejectionReason} />
        ) : null}
        {review.duplicates.map(({ accountId, displayName, enrolmentNo, city, status }) => (
          <Notice
            key={accountId}
            tone="error"
            title={t('verification.duplicateTitle', { name: displayName })}
            message={t('verification.duplicate', {
              enrolmentNo,
              city,
              status: t(`profile.status.${status}`),
            })}
            onPress={() => navigation.push('ProfileReview', { accountId })}
          />
        ))}
        {conflictingYear !== null && (
          <Notice
            tone="warning"
            title={t('verification.yearConflictTitle')}
            message={t('verification.yearConflict', { numberYear: conflictingYear, enrolmentYear })}
          />
        )}
        <ProfileChanges changes={review.changes} />
        <EnrolmentFacts review={review} />
        <PracticeCard bio={review.bio} areaIds={review.practiceAreas} />
        <Card>
          <FactRow
            icon="person-outline"
            label={t('verification.account')}
            value={`${review.accountName}\n${review.accountEmail}`}
          />
          <FactRow
            icon="business-outline"
            label={t('profile.fields.courts')}
            value={review.courts.join('\n')}
          />
          <FactRow
            icon="language-outline"
            label={t('profile.fields.languages')}
            value={getLabel('languages', review.languages)}
          />
          <FactRow icon="call-outline" label={t('profile.fields.phone')} value={review.phone} />
          <FactRow
            icon="mail-outline"
            label={t('profile.fields.officeEmail')}
            value={review.officeEmail}
          />
        </Card>
      </ScrollBody>
      {!isOwnProfile && <DecisionFooter review={review} onDecided={() => navigation.goBack()} />}
    </Screen>
  );
}
