import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/ui/Notice';
import { MAX_TITLE_SEARCH_LENGTH } from '../../../constants/publishing';
import { useDebouncedSearch } from '../../../hooks/useDebouncedSearch';
import { useEditorFormList } from '../../../hooks/useEditorForms';
import { listPageItems } from '../../../hooks/usePagedQuery';
import type { ScreenProps } from '../../../navigation/types';
import type { LegalFormValues } from '../../../validation/publishing';

/** Leads to a stored form with the same title, which readers could not tell from the new one. */
export function DuplicateFormNotice({
  form,
}: {
  form: UseFormReturn<LegalFormValues>;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'EditorForm'>['navigation']>();
  const [typedTitle, file] = useWatch({ control: form.control, name: ['title', 'file'] });
  const title = typedTitle.trim().toLowerCase();
  const [searchText, setSearchText] = useState('');
  useDebouncedSearch(title.slice(0, MAX_TITLE_SEARCH_LENGTH), setSearchText);
  const query = useEditorFormList(searchText, { enabled: file !== null && searchText !== '' });
  const duplicate = listPageItems(query.data).find(
    (stored) => stored.title.toLowerCase() === title,
  );
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      title={t('forms.duplicateTitle', {
        title: duplicate.title,
        category: duplicate.category,
      })}
      message={t('forms.duplicateMessage')}
      onPress={() => navigation.replace('EditorForm', { formId: duplicate.id })}
    />
  );
}
