import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getFormLabel } from '../../../components/publishing/FileTypeTile';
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
import type { EditorForm } from '../../../validation/publishing';

interface FormPickerSheetProps {
  selectedForms: EditorForm[];
  onToggle: (form: EditorForm) => void;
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
  const forms = query.data && listPageItems(query.data);
  const selectedIds = new Set(selectedForms.map((form) => form.id));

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
        {forms?.map((form) => (
          <OptionRow
            key={form.id}
            role="checkbox"
            label={getFormLabel(form)}
            isSelected={selectedIds.has(form.id)}
            disabled={selectedIds.size >= MAX_LINK_COUNT && !selectedIds.has(form.id)}
            onPress={() => onToggle(form)}
          />
        ))}
        {query.hasNextPage && (
          <AppText color="textSecondary">{t('blogs.editor.moreForms')}</AppText>
        )}
      </Column>
    </Sheet>
  );
}
