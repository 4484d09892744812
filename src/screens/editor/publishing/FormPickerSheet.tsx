import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { OptionRow } from '../../../components/ui/OptionSheet';
import { QueryPlaceholder } from '../../../components/ui/QueryPlaceholder';
import { SearchField } from '../../../components/ui/SearchField';
import { Sheet } from '../../../components/ui/Sheet';
import { Column } from '../../../components/ui/Stack';
import { MAX_LINK_COUNT, MAX_TITLE_SEARCH_LENGTH } from '../../../constants/publishing';
import { useEditorFormList } from '../../../hooks/useEditorForms';
import { listPageItems } from '../../../hooks/usePagedQuery';
import { isFileOf, listFormGroups, type FormGroup } from '../../../utils/formGroups';
import type { EditorForm } from '../../../validation/publishing';

interface FormPickerSheetProps {
  selectedForms: EditorForm[];
  onToggle: (form: FormGroup) => void;
  onClose: () => void;
}

export function FormPickerSheet({
  selectedForms,
  onToggle,
  onClose,
}: FormPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useEditorFormList(searchText);
  const forms = query.data && listFormGroups(listPageItems(query.data));

  function renderForm(form: FormGroup): ReactElement {
    const isSelected = selectedForms.some((file) => isFileOf(form, file));
    return (
      <OptionRow
        key={form.id}
        role="checkbox"
        label={`${form.title} · ${form.category}`}
        isSelected={isSelected}
        disabled={!isSelected && selectedForms.length + form.files.length > MAX_LINK_COUNT}
        onPress={() => onToggle(form)}
      />
    );
  }

  return (
    <Sheet
      isTall
      title={t('blogs.editor.addForms')}
      onClose={onClose}
      header={
        <SearchField
          needsConnection
          variant="inset"
          placeholder={t('forms.search')}
          maxLength={MAX_TITLE_SEARCH_LENGTH}
          onSearch={setSearchText}
        />
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Column>
        {!forms && <QueryPlaceholder query={query} />}
        {forms?.length === 0 && (
          <AppText color="textSecondary">
            {t(searchText ? 'common.noOptions' : 'forms.emptyTitle')}
          </AppText>
        )}
        {forms?.map(renderForm)}
        {query.hasNextPage && (
          <AppText color="textSecondary">{t('blogs.editor.moreForms')}</AppText>
        )}
      </Column>
    </Sheet>
  );
}
