import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { RequestCard } from '../../components/requests/RequestCard';
import { PagedList } from '../../components/ui/PagedList';
import { StateCard } from '../../components/ui/StateCard';
import { useOwnRequests } from '../../hooks/useRequestLists';
import { openTab } from '../../navigation/actions';

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRequests();
  return (
    <Screen>
      <GradientHeader hasBackButton title={t('requests.myRequests')} />
      <PagedList
        query={query}
        renderItem={({ item }) => <RequestCard request={item} />}
        emptyState={
          <StateCard
            icon="chatbubbles-outline"
            title={t('requests.list.noRequestsTitle')}
            message={t('requests.list.noRequestsMessage')}
            action={{ label: t('requests.findAdvocate'), onPress: () => openTab('Advocates') }}
          />
        }
      />
    </Screen>
  );
}
