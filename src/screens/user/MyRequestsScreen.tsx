import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { RequestList } from '../../components/requests/RequestList';
import { StateCard } from '../../components/ui/StateCard';
import { useOwnRequests } from '../../hooks/useRequestLists';
import { openTab } from '../../navigation/actions';
import { isRequestDraftKey } from '../../services/requests/draftKeys';
import { isInOwnRequests } from '../../services/requests/listRules';
import { useDraftStore } from '../../stores/draftStore';
import { RequestDraftRow } from './myRequests/RequestDraftRow';

export function MyRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useOwnRequests();
  const draftKeys = useDraftStore(
    useShallow(({ drafts }) => Object.keys(drafts).filter(isRequestDraftKey)),
  );
  return (
    <Screen>
      <GradientHeader hasBackButton title={t('requests.myRequests')} />
      <RequestList
        query={query}
        isListed={isInOwnRequests}
        header={
          draftKeys.length > 0 &&
          draftKeys.map((key) => <RequestDraftRow key={key} draftKey={key} />)
        }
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
