import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../hooks/useIsOnline';
import { ApiError, getErrorMessage } from '../../services/api/ApiError';
import { getServices } from '../../services/registry';
import type { ButtonProps } from './Button';
import { Skeleton } from './Skeleton';
import { StateCard } from './StateCard';

interface QueryPlaceholderProps {
  query: { error: unknown; isFetching: boolean; refetch: () => unknown };
  skeletonCount?: number;
  /** Offered when the resource does not exist, where Retry cannot help. */
  notFoundAction?: ButtonProps;
}

/** The placeholder for a query that has no data: its offline, loading or error state. */
export function QueryPlaceholder({
  query,
  skeletonCount,
  notFoundAction,
}: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const error = query.isFetching ? null : query.error;
  const apiError = error instanceof ApiError ? error : null;

  function retryQuery(): void {
    getServices().network.refreshState();
    query.refetch();
  }
  const action = { label: t('common.retry'), onPress: retryQuery };

  // A read from the phone's own storage keeps fetching while offline.
  if ((!isOnline && !query.isFetching) || apiError?.code === 'unreachable') {
    return (
      <StateCard
        tone="warning"
        icon="cloud-offline-outline"
        title={t('common.offline')}
        message={t('common.offlineHint')}
        action={action}
      />
    );
  }
  if (!error) return <Skeleton cardCount={skeletonCount} />;
  if (apiError?.status === 404) {
    return (
      <StateCard
        tone="neutral"
        icon="eye-off-outline"
        title={t('common.unavailableTitle')}
        message={apiError.message}
        action={notFoundAction}
      />
    );
  }
  const isTimeout = apiError?.code === 'timeout';
  return (
    <StateCard
      tone="error"
      icon="alert-circle-outline"
      title={t(isTimeout ? 'common.timeoutTitle' : 'common.errorTitle')}
      message={isTimeout ? t('common.timeoutHint') : getErrorMessage(error)}
      action={action}
    />
  );
}
