import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useScrollEndPadding } from '../../hooks/useInsets';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  listPageItems,
  loadNextPage,
  type ListPage,
  type PagedQuery,
} from '../../hooks/usePagedQuery';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Notice } from './Notice';
import { QueryPlaceholder } from './QueryPlaceholder';

interface CardListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh'> {
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlatList<Item>>;
}

/** A virtualised list with a screen's padding. */
export function CardList<Item>({
  onRefresh,
  contentContainerStyle,
  ...props
}: CardListProps<Item>): ReactElement {
  const paddingBottom = useScrollEndPadding();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      windowSize={7}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...props}
    />
  );
}

/** The loading or error state of the next page. Retry requests only that page. */
export function NextPagePlaceholder({ query }: { query: PagedQuery<ListPage> }): ReactElement {
  const { error, isFetching, fetchNextPage } = query;
  return (
    <QueryPlaceholder skeletonCount={1} query={{ error, isFetching, refetch: fetchNextPage }} />
  );
}

function StaleListNotice({ query }: { query: PagedQuery<ListPage> }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.isRefetchError || !isOnline) return null;
  return (
    <View style={styles.content}>
      <Notice
        tone="warning"
        message={t('common.refreshFailed')}
        onPress={() => void query.refetch()}
      />
    </View>
  );
}

interface PagedRowsProps<Row> extends CardListProps<Row> {
  query: PagedQuery<ListPage>;
  emptyState: ReactElement;
}

/** Rows made from a server list, with paging, pull to refresh, and each state of its query. */
export function PagedRows<Row>({ query, emptyState, ...props }: PagedRowsProps<Row>): ReactElement {
  return (
    <>
      <StaleListNotice query={query} />
      <CardList
        onRefresh={query.refetch}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        ListEmptyComponent={
          query.data && !query.isPlaceholderData ? emptyState : <QueryPlaceholder query={query} />
        }
        ListFooterComponent={query.hasNextPage ? <NextPagePlaceholder query={query} /> : null}
        {...props}
      />
    </>
  );
}

interface PagedListProps<Page extends ListPage> extends Omit<
  PagedRowsProps<Page['items'][number]>,
  'data' | 'query'
> {
  query: PagedQuery<Page>;
}

/** PagedRows with one row for each item. */
export function PagedList<Page extends ListPage>(props: PagedListProps<Page>): ReactElement {
  const { data } = props.query;
  return <PagedRows data={useMemo(() => listPageItems(data), [data])} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
