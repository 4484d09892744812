import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { RequestList } from '../../components/requests/RequestList';
import { StateCard } from '../../components/ui/StateCard';
import { useOwnRequests } from '../../hooks/useRequestLists';
import { openTab } from '../../navigation/actions';
import { isInOwnRequests } from '../../services/requests/listRules';

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRequests();
  return (
    <Screen>
      <GradientHeader hasBackButton title={t('requests.myRequests')} />
      <RequestList
        query={query}
        isListed={isInOwnRequests}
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
