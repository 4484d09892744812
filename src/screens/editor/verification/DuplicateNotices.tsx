import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import type { ProfileReview } from '../../../hooks/useVerification';

const DUPLICATE_TONES = {
  verified: 'error',
  pending: 'warning',
  rejected: 'neutral',
  draft: 'neutral',
} as const;

export function DuplicateNotices({ review }: { review: ProfileReview }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return review.duplicates.map(({ accountId, displayName, enrolmentNo, city, status }) => {
    const facts = t('verification.duplicate', {
      enrolmentNo,
      city,
      status: t(`profile.status.${status}`),
    });
    const blocksApproval = review.status === 'pending' && status === 'verified';
    return (
      <Notice
        key={accountId}
        tone={review.status === 'rejected' ? 'neutral' : DUPLICATE_TONES[status]}
        title={t('verification.duplicateTitle', { name: displayName })}
        message={blocksApproval ? `${facts}\n${t('verification.numberTaken')}` : facts}
        onPress={() => navigation.dispatch(StackActions.push('ProfileReview', { accountId }))}
      />
    );
  });
}
