import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { RequestList } from '../../components/requests/RequestList';
import { ChoiceBar } from '../../components/ui/ChoiceBar';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { useInbox, type InboxFilter } from '../../hooks/useRequestLists';
import type { ScreenProps } from '../../navigation/types';
import { isInInbox } from '../../services/requests/listRules';
import { listCachedMessages } from '../../services/requests/requestCopies';

const FILTERS: InboxFilter[] = [undefined, 'unread', 'pending', 'accepted', 'archived'];

interface EmptyInboxProps {
  filter: InboxFilter;
  searchText: string;
  onClearFilter: () => void;
}

function EmptyInbox({ filter, searchText, onClearFilter }: EmptyInboxProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (searchText) {
    return (
      <StateCard
        icon="search-outline"
        title={t('requests.list.noSearchMatches')}
        message={t('requests.list.searchHint')}
        action={filter && { label: t('requests.list.searchAll'), onPress: onClearFilter }}
      />
    );
  }
  if (filter) {
    return (
      <StateCard
        icon="checkmark-done-outline"
        title={t(`requests.list.noMatches.${filter}`)}
        action={{ label: t('requests.list.showAll'), onPress: onClearFilter }}
      />
    );
  }
  return (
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
}

export function InboxScreen({ route }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(route.params?.filter);
  const [searchText, setSearchText] = useState('');
  const query = useInbox(filter, searchText);

  return (
    <Screen>
      <GradientHeader hasBackButton title={t('requests.inbox')}>
        <SearchField placeholder={t('requests.list.searchPlaceholder')} onSearch={setSearchText} />
      </GradientHeader>
      <ChoiceBar
        options={FILTERS}
        value={filter}
        getLabel={(option) => t(`requests.list.filters.${option ?? 'all'}`)}
        onChange={setFilter}
      />
      <RequestList
        key={`${filter}/${searchText}`}
        query={query}
        isListed={(request) =>
          isInInbox(request, listCachedMessages(request.id), { filter, q: searchText })
        }
        emptyState={
          <EmptyInbox
            filter={filter}
            searchText={searchText}
            onClearFilter={() => setFilter(undefined)}
          />
        }
      />
    </Screen>
  );
}
