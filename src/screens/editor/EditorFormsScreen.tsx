import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FileTypeTile } from '../../components/publishing/FileTypeTile';
import { Button } from '../../components/ui/Button';
import { StateCard } from '../../components/ui/StateCard';
import { useEditorFormList } from '../../hooks/useEditorForms';
import type { ScreenProps } from '../../navigation/types';
import { formatFileSize } from '../../utils/formatFileSize';
import { EditorialCard } from './publishing/EditorialCard';
import { EditorListScreen } from './publishing/EditorListScreen';

export function EditorFormsScreen({ navigation }: ScreenProps<'EditorForms'>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorFormList(searchText);

  return (
    <EditorListScreen
      title={t('common.tabs.Forms')}
      search={{ text: searchText, placeholder: t('forms.search'), onChange: setSearchText }}
      query={query}
      renderCard={(form) => (
        <EditorialCard
          item={form}
          tile={<FileTypeTile fileType={form.fileType} />}
          caption={[
            form.category,
            form.fileType.toUpperCase(),
            formatFileSize(form.sizeBytes),
          ].join(' · ')}
          onPress={() => navigation.navigate('EditorForm', { formId: form.id })}
        />
      )}
      emptyState={
        <StateCard
          icon="document-text-outline"
          title={t('forms.emptyTitle')}
          message={t('forms.editor.emptyHint')}
        />
      }
    >
      <Button
        fill
        icon="add"
        label={t('forms.editor.newTitle')}
        onPress={() => navigation.navigate('EditorForm')}
      />
    </EditorListScreen>
  );
}
