import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CouncilConflictNotice } from '../../components/directory/CouncilConflictNotice';
import { PracticeCard } from '../../components/directory/PracticeCard';
import { YearConflictNotice } from '../../components/directory/YearConflictNotice';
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
import { ReportHistoryNotice } from './report/ReportHistoryNotice';
import { DecisionFooter } from './verification/DecisionFooter';
import { DecisionHistory } from './verification/DecisionHistory';
import { DuplicateNotices } from './verification/DuplicateNotices';
import { EnrolmentFacts } from './verification/EnrolmentFacts';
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

  function leaveReview(): void {
    if (route.params.opensNext && review.nextPendingId) {
      navigation.replace('ProfileReview', { accountId: review.nextPendingId, opensNext: true });
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <TopBar title={t('verification.reviewTitle')} />
      <ScrollBody onRefresh={query.refetch}>
        <Card>
          <ProfileSummary profile={review} />
        </Card>
        {isOwnProfile && <Notice message={t('verification.ownProfile')} />}
        <ReportHistoryNotice
          accountId={review.accountId}
          name={review.displayName}
          history={review.reportHistory}
        />
        <DuplicateNotices review={review} />
        <CouncilConflictNotice profile={review} />
        <YearConflictNotice profile={review} />
        <DecisionHistory review={review} />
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
      {!isOwnProfile && (
        <DecisionFooter
          review={review}
          opensNext={route.params.opensNext ?? false}
          onDone={leaveReview}
        />
      )}
    </Screen>
  );
}
