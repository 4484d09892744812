import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlaceholderScreen } from '../../../components/layout/PlaceholderScreen';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { TopBar } from '../../../components/layout/TopBar';
import { StateCard } from '../../../components/ui/StateCard';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { ActCopy } from '../../../services/acts/types';

interface ActPlaceholderProps {
  title: string;
  actTitle: string | undefined;
  query: UseQueryResult<ActCopy>;
}

/** The screen of an act that has not opened. Offline, it names the act as not saved. */
export function ActPlaceholder({ title, actTitle, query }: ActPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (useIsOnline() || query.isFetching) return <PlaceholderScreen title={title} query={query} />;
  return (
    <Screen>
      <TopBar title={title} />
      <ScrollBody>
        <StateCard
          tone="warning"
          icon="cloud-offline-outline"
          title={
            actTitle ? t('acts.unsavedTitle', { title: actTitle }) : t('acts.unsavedUnnamedTitle')
          }
          message={t('acts.unsavedMessage')}
          action={{ label: t('common.retry'), onPress: () => query.refetch() }}
        />
      </ScrollBody>
    </Screen>
  );
}
