import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../../components/layout/GradientHeader';
import { Footer, Screen } from '../../../components/layout/Screen';
import { PagedRows } from '../../../components/ui/PagedList';
import { SearchField } from '../../../components/ui/SearchField';
import { Row } from '../../../components/ui/Stack';
import { StateCard } from '../../../components/ui/StateCard';
import { MAX_TITLE_SEARCH_LENGTH } from '../../../constants/publishing';
import type { ListPage, PagedQuery } from '../../../hooks/usePagedQuery';

interface EditorListScreenProps<Item> {
  title: string;
  search: { text: string; placeholder: string; onChange: (text: string) => void };
  query: PagedQuery<ListPage>;
  items: Item[];
  renderCard: (item: Item) => ReactElement;
  /** Shown when the list is empty with no search. */
  emptyState: ReactElement;
  /** The footer's buttons. */
  children: ReactNode;
}

/** An editor's searchable list of blogs, forms or acts. */
export function EditorListScreen<Item>({
  title,
  search,
  query,
  items,
  renderCard,
  emptyState,
  children,
}: EditorListScreenProps<Item>): ReactElement {
  const { t } = useTranslation();
  const noMatchState = (
    <StateCard
      icon="search-outline"
      title={t('acts.noResultsTitle')}
      message={t('forms.noMatchHint')}
    />
  );
  return (
    <Screen>
      <GradientHeader hasBackButton title={title}>
        <SearchField
          needsConnection
          placeholder={search.placeholder}
          maxLength={MAX_TITLE_SEARCH_LENGTH}
          onSearch={search.onChange}
        />
      </GradientHeader>
      <PagedRows
        data={items}
        query={query}
        emptyState={search.text ? noMatchState : emptyState}
        renderItem={({ item }) => renderCard(item)}
      />
      <Footer>
        <Row wrap>{children}</Row>
      </Footer>
    </Screen>
  );
}
