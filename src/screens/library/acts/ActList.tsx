import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';

import { ActCard } from '../../../components/acts/ActCard';
import { ContinueReadingCard } from '../../../components/acts/ContinueReadingCard';
import { Button } from '../../../components/ui/Button';
import { CardList, NextPagePlaceholder } from '../../../components/ui/PagedList';
import { QueryPlaceholder } from '../../../components/ui/QueryPlaceholder';
import { SectionTitle } from '../../../components/ui/SectionTitle';
import { Column } from '../../../components/ui/Stack';
import { StateCard } from '../../../components/ui/StateCard';
import { removeActFromPhone, useActList, useSavedActs } from '../../../hooks/useActs';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { listPageItems, loadNextPage } from '../../../hooks/usePagedQuery';
import { showError, showSuccess } from '../../../stores/feedbackStore';
import { clearReadingPositions, useReadingPositionStore } from '../../../stores/readingStore';
import type { ActListing } from '../../../stores/savedActStore';
import { FindInSavedButton } from './FindInSavedButton';

interface ActListProps {
  /** The query whose results had not loaded when the connection dropped. */
  searchText: string;
}

/** The last text read, the saved acts, and then the server's other acts. */
export function ActList({ searchText }: ActListProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useActList();
  const savedActs = useSavedActs();
  const lastPosition = useReadingPositionStore((state) => state.positions[0]);
  const listRef = useRef<FlatList<ActListing>>(null);
  useScrollToTop(listRef);

  const savedIds = new Set(savedActs.map(({ id }) => id));
  const otherActs = listPageItems(query.data).filter(({ id }) => !savedIds.has(id));
  const onlineTitle = t(savedActs.length > 0 ? 'acts.moreActs' : 'acts.allActs');

  /** Opening an act saved it, so the list would still show what was read. */
  function clearHistory(): void {
    const actIds = useReadingPositionStore.getState().positions.map(({ actId }) => actId);
    clearReadingPositions();
    showSuccess(t('acts.historyCleared'), {
      label: t('acts.removeReadActs'),
      onPress: () => void Promise.all(actIds.map(removeActFromPhone)).catch(showError),
    });
  }

  function renderAct({ item, index }: { item: ActListing; index: number }): ReactElement {
    return (
      <Column gap="md">
        {index === 0 && savedActs.length > 0 && (
          <>
            <SectionTitle title={t('acts.onThisPhone')} />
            <FindInSavedButton searchText={searchText} />
          </>
        )}
        {index === savedActs.length && (
          <SectionTitle title={isOnline ? onlineTitle : t('acts.needsConnection')} />
        )}
        <ActCard act={item} />
      </Column>
    );
  }

  function renderFooter(): ReactElement | null {
    if (!isOnline && savedActs.length > 0) return null;
    if (!query.data) return <QueryPlaceholder query={query} />;
    return query.hasNextPage ? <NextPagePlaceholder query={query} /> : null;
  }

  return (
    <CardList
      ref={listRef}
      data={[...savedActs, ...otherActs]}
      renderItem={renderAct}
      onRefresh={query.refetch}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={
        lastPosition && (
          <Column gap="md">
            <SectionTitle
              title={t('acts.continueReading')}
              trailing={
                <Button
                  isCompact
                  variant="text"
                  label={t('common.clear')}
                  accessibilityLabel={t('acts.clearPositions')}
                  onPress={clearHistory}
                />
              }
            />
            <ContinueReadingCard position={lastPosition} caption={lastPosition.actTitle} />
          </Column>
        )
      }
      ListEmptyComponent={
        query.data && (
          <StateCard
            icon="library-outline"
            title={t('acts.emptyTitle')}
            message={t('acts.emptyMessage')}
          />
        )
      }
      ListFooterComponent={renderFooter()}
    />
  );
}
