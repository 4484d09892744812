import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/ui/Button';
import { StateCard } from '../../../components/ui/StateCard';
import type { QueueStatus } from '../../../hooks/useVerification';

interface NoMatchCardProps {
  /** The other statuses under which the search finds a profile. */
  matchingStatuses: QueueStatus[] | undefined;
  onSelectStatus: (status: QueueStatus) => void;
}

export function NoMatchCard({ matchingStatuses, onSelectStatus }: NoMatchCardProps): ReactElement {
  const { t } = useTranslation();
  if (!matchingStatuses?.length) {
    return (
      <StateCard
        icon="search-outline"
        title={t('verification.emptyTitle')}
        message={t('verification.emptyMessage')}
      />
    );
  }
  return (
    <StateCard icon="search-outline" title={t('verification.otherStatusTitle')}>
      {matchingStatuses.map((status) => (
        <Button
          key={status}
          variant="tonal"
          label={t('verification.showStatus', { status: t(`profile.status.${status}`) })}
          onPress={() => onSelectStatus(status)}
        />
      ))}
    </StateCard>
  );
}
