import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList, type ListRenderItemInfo } from 'react-native';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { Notice } from '../../components/ui/Notice';
import { CardList, PagedRows } from '../../components/ui/PagedList';
import { QueryPlaceholder } from '../../components/ui/QueryPlaceholder';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { MAX_TITLE_SEARCH_LENGTH } from '../../constants/publishing';
import { SPACING } from '../../constants/theme';
import { useDownloads, useFormList } from '../../hooks/useForms';
import { listPageItems, useShowsSavedItems } from '../../hooks/usePagedQuery';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { openTab } from '../../navigation/actions';
import type { TabScreenProps } from '../../navigation/types';
import { groupFormFiles, type FormFiles } from '../../utils/groupFormFiles';
import { FormListItem } from './forms/FormListItem';

export function FormsScreen({ navigation }: TabScreenProps<'Forms'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useFormList(searchText);
  const forms = groupFormFiles(listPageItems(query.data));
  const downloads = groupFormFiles(useDownloads().map(({ form }) => form));
  const showsDownloads = useShowsSavedItems(query, searchText !== '');
  const listRef = useRef<FlatList<FormFiles>>(null);
  useScrollToTop(listRef);
  useRefetchOnFocus(query.refetch);

  function searchForms(text: string): void {
    if (text !== searchText) listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setSearchText(text);
  }

  function renderForm({ item, index }: ListRenderItemInfo<FormFiles>): ReactElement {
    const [{ category }] = item;
    return (
      <FormListItem
        files={item}
        groupTitle={forms[index - 1]?.[0].category === category ? undefined : category}
        isLastInGroup={forms[index + 1]?.[0].category !== category}
      />
    );
  }

  function renderDownload({ item, index }: ListRenderItemInfo<FormFiles>): ReactElement {
    return (
      <FormListItem
        files={item}
        groupTitle={index === 0 ? t('forms.onThisPhone') : undefined}
        isLastInGroup={index === downloads.length - 1}
      />
    );
  }

  const disclaimer = <Notice tone="neutral" message={t('forms.disclaimer')} />;
  const emptyState = searchText ? (
    <StateCard
      icon="search-outline"
      title={t('forms.noMatchTitle')}
      message={t('forms.noMatchHint')}
      action={{
        label: t('forms.searchElsewhere'),
        onPress: () => openTab('Advocates', { q: searchText }),
      }}
    />
  ) : (
    <StateCard
      icon="document-text-outline"
      title={t('forms.emptyTitle')}
      message={t('forms.emptyHint')}
    />
  );

  return (
    <Screen>
      <GradientHeader
        title={t('common.tabs.Forms')}
        actions={
          <IconButton
            variant="onHeader"
            icon="folder-open-outline"
            label={t('forms.downloads.title')}
            onPress={() => navigation.navigate('Downloads')}
          />
        }
      >
        <SearchField
          needsConnection
          placeholder={t('forms.search')}
          maxLength={MAX_TITLE_SEARCH_LENGTH}
          onSearch={searchForms}
        />
      </GradientHeader>
      {!showsDownloads ? (
        <PagedRows
          ref={listRef}
          query={query}
          data={forms}
          renderItem={renderForm}
          emptyState={emptyState}
          {...(forms.length > 0 && !query.hasNextPage && { ListFooterComponent: disclaimer })}
          contentContainerStyle={styles.list}
        />
      ) : (
        <CardList
          data={downloads}
          renderItem={renderDownload}
          ListFooterComponent={<QueryPlaceholder query={query} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: 0, paddingTop: SPACING.lg } });
