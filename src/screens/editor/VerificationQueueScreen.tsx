import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { MAX_NAME_LENGTH } from '../../constants/limits';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useVerificationQueue, type QueueStatus } from '../../hooks/useVerification';
import type { ScreenProps } from '../../navigation/types';
import { NoMatchCard } from './verification/NoMatchCard';
import { QueuedProfileCard } from './verification/QueuedProfileCard';

const QUEUE_STATUSES: QueueStatus[] = ['pending', 'verified', 'rejected'];

export function VerificationQueueScreen({
  navigation,
}: ScreenProps<'VerificationQueue'>): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<QueueStatus>('pending');
  const [searchText, setSearchText] = useState('');
  const queue = useVerificationQueue(status, searchText);
  useRefetchOnFocus(queue.refetch);
  const isWholeQueue = status === 'pending' && !searchText;

  const emptyState = isWholeQueue ? (
    <StateCard
      tone="success"
      icon="checkmark-done"
      title={t('verification.emptyPendingTitle')}
      message={t('verification.emptyPendingMessage')}
    />
  ) : (
    <NoMatchCard
      matchingStatuses={queue.data?.pages[0]?.matchingStatuses}
      onSelectStatus={setStatus}
    />
  );

  return (
    <Screen>
      <GradientHeader hasBackButton title={t('verification.destinations.VerificationQueue.title')}>
        <SearchField
          needsConnection
          maxLength={MAX_NAME_LENGTH}
          placeholder={t('verification.searchPlaceholder')}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <ChoiceBar
        options={QUEUE_STATUSES}
        value={status}
        getLabel={(option) => t(`profile.status.${option}`)}
        onChange={setStatus}
      />
      <PagedList
        query={queue}
        emptyState={emptyState}
        keyExtractor={(profile) => profile.accountId}
        renderItem={({ item }) => (
          <QueuedProfileCard
            profile={item}
            onPress={() =>
              navigation.navigate('ProfileReview', {
                accountId: item.accountId,
                opensNext: isWholeQueue,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
