import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/ui/Notice';
import type { ProfileReview } from '../../../hooks/useVerification';
import { translatePresets } from '../../../i18n/translatePresets';
import { formatDate } from '../../../utils/formatDate';
import { ProfileChanges } from './ProfileChanges';

const REFUSAL_TONES = { reject: 'warning', revoke: 'error' } as const;

/** The profile's refusals, oldest first, then what has changed since the last refusal and approval. */
export function DecisionHistory({ review }: { review: ProfileReview }): ReactElement {
  const { t } = useTranslation();
  const { status, refusals, changes, changesSinceRefusal } = review;
  // They are equal if the profile did not change between its approval and its revocation.
  const areListsEqual = JSON.stringify(changes) === JSON.stringify(changesSinceRefusal);
  return (
    <>
      {[...refusals].reverse().map(({ action, decidedAt, reason }) => (
        <Notice
          key={decidedAt}
          tone={status === 'verified' ? 'neutral' : REFUSAL_TONES[action]}
          icon="close-circle-outline"
          title={t(`verification.${action}.decidedOn`, { date: formatDate(decidedAt) })}
          message={translatePresets(reason)}
        />
      ))}
      {status === 'pending' && changesSinceRefusal?.length === 0 && (
        <Notice tone="warning" message={t('verification.unchangedSinceRefusal')} />
      )}
      <ProfileChanges title={t('verification.changesSinceRefusal')} changes={changesSinceRefusal} />
      {!areListsEqual && (
        <ProfileChanges title={t('verification.changesTitle')} changes={changes} />
      )}
    </>
  );
}
