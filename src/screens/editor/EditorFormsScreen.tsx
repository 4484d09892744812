import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '../../components/layout/GradientHeader';
import { Footer, Screen } from '../../components/layout/Screen';
import { FileTypeTile } from '../../components/publishing/FileTypeTile';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { SearchField } from '../../components/ui/SearchField';
import { StateCard } from '../../components/ui/StateCard';
import { MAX_TITLE_SEARCH_LENGTH } from '../../constants/publishing';
import { useEditorFormList } from '../../hooks/useEditorForms';
import type { ScreenProps } from '../../navigation/types';
import { formatFileSize } from '../../utils/formatFileSize';
import { EditorialCard } from './publishing/EditorialCard';

export function EditorFormsScreen({ navigation }: ScreenProps<'EditorForms'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorFormList(searchText);

  const emptyState = searchText ? (
    <StateCard
      icon="search-outline"
      title={t('forms.noMatchTitle')}
      message={t('forms.noMatchHint')}
    />
  ) : (
    <StateCard
      icon="document-text-outline"
      title={t('forms.emptyTitle')}
      message={t('forms.editor.emptyHint')}
    />
  );

  return (
    <Screen>
      <GradientHeader hasBackButton title={t('common.tabs.Forms')}>
        <SearchField
          needsConnection
          placeholder={t('forms.search')}
          maxLength={MAX_TITLE_SEARCH_LENGTH}
          onSearch={setSearchText}
        />
      </GradientHeader>
      <PagedList
        query={query}
        emptyState={emptyState}
        renderItem={({ item }) => (
          <EditorialCard
            item={item}
            tile={<FileTypeTile fileType={item.fileType} />}
            caption={[
              item.category,
              item.fileType.toUpperCase(),
              formatFileSize(item.sizeBytes),
            ].join(' · ')}
            onPress={() => navigation.navigate('EditorForm', { formId: item.id })}
          />
        )}
      />
      <Footer>
        <Button
          icon="add"
          label={t('forms.editor.newTitle')}
          onPress={() => navigation.navigate('EditorForm')}
        />
      </Footer>
    </Screen>
  );
}
