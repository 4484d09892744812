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

/** A number is unique only among the verified profiles of one bar council. */
export function blocksApproval(
  duplicate: ProfileReview['duplicates'][number],
  review: ProfileReview,
): boolean {
  return (
    review.status === 'pending' &&
    duplicate.status === 'verified' &&
    duplicate.barCouncil === review.barCouncil
  );
}

export function DuplicateNotices({ review }: { review: ProfileReview }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return review.duplicates.map((duplicate) => {
    const { accountId, displayName, enrolmentNo, city, status } = duplicate;
    const facts = t('verification.duplicate', {
      enrolmentNo,
      city,
      status: t(`profile.status.${status}`),
    });
    return (
      <Notice
        key={accountId}
        tone={review.status === 'rejected' ? 'neutral' : DUPLICATE_TONES[status]}
        title={t('verification.duplicateTitle', { name: displayName })}
        message={
          blocksApproval(duplicate, review) ? `${facts}\n${t('verification.numberTaken')}` : facts
        }
        onPress={() => navigation.dispatch(StackActions.push('ProfileReview', { accountId }))}
      />
    );
  });
}
