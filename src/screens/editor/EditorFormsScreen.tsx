import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { IconTile } from '../../components/ui/IconTile';
import { StateCard } from '../../components/ui/StateCard';
import { useEditorFormList } from '../../hooks/useEditorForms';
import { listPageItems } from '../../hooks/usePagedQuery';
import type { ScreenProps } from '../../navigation/types';
import { formatFormCaption, listFormGroups } from '../../utils/formGroups';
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
      items={listFormGroups(listPageItems(query.data))}
      renderCard={(form) => (
        <EditorialCard
          item={form}
          tile={<IconTile icon="document-text-outline" tone="warning" />}
          caption={formatFormCaption(form)}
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
