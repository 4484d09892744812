import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { RequestCard } from '../../components/requests/RequestCard';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { PagedList } from '../../components/ui/PagedList';
import { StateCard } from '../../components/ui/StateCard';
import { useInbox, type InboxFilter } from '../../hooks/useRequests';
import type { ScreenProps } from '../../navigation/types';

const FILTERS: InboxFilter[] = [undefined, 'unread', 'pending', 'accepted'];

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<InboxFilter>();
  const query = useInbox(filter);

  const emptyState = filter ? (
    <StateCard
      icon="checkmark-done-outline"
      title={t(`requests.list.noMatches.${filter}`)}
      action={{ label: t('requests.list.showAll'), onPress: () => setFilter(undefined) }}
    />
  ) : (
    <StateCard
      icon="file-tray-outline"
      title={t('requests.list.emptyInboxTitle')}
      message={t('requests.list.emptyInboxMessage')}
      action={{
        label: t('requests.list.checkVisibility'),
        onPress: () => navigation.navigate('Visibility'),
      }}
    />
  );

  return (
    <Screen>
      <GradientHeader hasBackButton title={t('requests.inbox')} />
      <ChoiceBar
        options={FILTERS}
        value={filter}
        getLabel={(option) => t(`requests.list.filters.${option ?? 'all'}`)}
        onChange={setFilter}
      />
      <PagedList
        key={filter}
        query={query}
        renderItem={({ item }) => <RequestCard request={item} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}
